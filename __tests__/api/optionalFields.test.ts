import {failureLine} from '../../src/domain/failureText';
import {contentDetail} from '../../src/stores/content/contentDetail';
import {closeContent} from '../../src/stores/content/contentEdits';
import {myWork} from '../../src/stores/myWork/myWork';
import {projectDirectory} from '../../src/stores/project/projectDirectory';
import {reviewSummary} from '../../src/stores/review/review';
import {changeItem} from '../support/changeItem';
import {openDetail} from '../content/fixtures';
import {issueThread, pullThread} from '../conversation/fixtures';
import {signedIn} from '../support/app';
import {STALL} from '../support/sample';

const NEWER_THAN_THE_HOST = `
  Issue.issueType Issue.parent Issue.subIssues Issue.subIssuesSummary
  Issue.issueDependenciesSummary Issue.blockedBy Issue.blocking
  Issue.issueFieldValues Issue.viewerCanSetFields Issue.viewerCanType
  Issue.viewerCanAssign Issue.viewerCanSetMilestone PullRequest.viewerCanAssign
  IssueFields IssueFieldSingleSelect IssueFieldMultiSelect IssueFieldDateValue
  ProjectV2IssueFieldValues ProjectV2ItemIssueFieldValue ProjectV2Field.issueField
  ProjectV2SingleSelectField.issueField ProjectV2MultiSelectField
  ProjectV2ItemFieldMultiSelectValue ProjectV2.items.query
`.split(/\s+/);

describe('on a host with an older schema', () => {
  const onOlderHost = () => signedIn({absentFromSchema: NEWER_THAN_THE_HOST});

  test('My Work loads without complaint, and only the first request is repeated', async () => {
    const phone = await onOlderHost();

    const {data, notice} = await phone.open(myWork, 'assigned');
    await phone.open(myWork, 'authored_pr');

    expect(data.contentIds).toContain(phone.github.issue(STALL).id);
    expect(notice).toBeUndefined();
    expect(phone.github.requestsFor('SearchContent')).toHaveLength(3);
  });

  test('a project opens and its items move', async () => {
    const phone = await onOlderHost();
    await phone.openProject('Orbit 2.0');
    const {item} = phone.entries('Orbit 2.0')[0];
    const field = phone.field('Orbit 2.0', 'Status');
    const value = {type: 'single_select', optionId: field.options.at(-1).id};

    expect((await changeItem(phone.account, {item, field, value})).ok).toBe(
      true,
    );
  });

  test('an issue opens with its projects and pull requests, and closes', async () => {
    const phone = await onOlderHost();
    const issue = await openDetail(phone, STALL);

    await closeContent(phone.account, issue.content());

    expect(issue.projectTitles()).toContain('Orbit 2.0');
    expect(issue.related('linked')).not.toHaveLength(0);
    expect(issue.onGitHub.state).toBe('CLOSED');
  });

  test('a field that can’t be spared is named at once', async () => {
    const phone = await signedIn({absentFromSchema: ['Issue.url']});

    const {failure} = await phone.open(myWork, 'assigned');

    expect(failureLine(failure)).toMatch(/'url' doesn't exist/);
    expect(phone.github.requestsFor('SearchContent')).toHaveLength(1);
  });
});

describe('when a secondary field fails', () => {
  test('rows that it would have emptied show, and a notice names it', async () => {
    const phone = await signedIn({
      failingFields: [
        'Issue.subIssuesSummary',
        'Issue.issueDependenciesSummary',
      ],
    });

    const {data, notice} = await phone.open(myWork, 'assigned');

    expect(data.contentIds).toContain(phone.github.issue(STALL).id);
    expect(failureLine(notice)).toBe(
      'Some details are missing. GitHub couldn’t give sub-issues, dependencies.',
    );
  });

  test('it is asked for again a minute later', async () => {
    const phone = await signedIn({failingFields: ['ProjectV2.views']});
    const views = () => phone.entries('Orbit 2.0')[0].project.views;
    await phone.openProject('Orbit 2.0');
    expect(views()).toEqual([]);

    phone.github.settings.failingFields = [];
    const {now} = Date;
    const clock = jest
      .spyOn(Date, 'now')
      .mockImplementation(() => now() + 61_000);
    const {notice} = await phone.refreshProject('Orbit 2.0');
    clock.mockRestore();

    expect(views()).not.toEqual([]);
    expect(notice).toBeUndefined();
  });

  test('unknown rights bar nothing', async () => {
    const phone = await signedIn({
      failingFields: [
        'ProjectV2.viewerCanUpdate',
        'Issue.viewerCanLabel',
        'Issue.bodyHTML',
      ],
    });
    const issue = phone.github.issue(STALL);

    const {data} = await phone.open(contentDetail, issue.id);
    const {personal} = (await phone.open(projectDirectory, null)).data;

    expect(data.body).toBe(issue.body);
    expect(data.rights.labels).not.toBe(false);
    expect(personal[0].viewerCanUpdate).toBe(true);
  });

  test('one that empties only itself costs no second request', async () => {
    const {phone, github, issuable} = await pullThread();
    github.settings.failingFields = ['PullRequest.statusCheckRollup'];

    const {data, notice} = await phone.open(reviewSummary, issuable.id);

    expect(data.fileCount).toBe(1);
    expect(failureLine(notice)).toMatch(/couldn’t give checks/);
    expect(github.requestsFor('PullRequestStanding')).toHaveLength(1);
  });

  test('in the reply to a write, the write is found and not repeated', async () => {
    const thread = await issueThread();
    thread.github.settings.failingFields = ['IssueComment.bodyHTML'];
    await thread.type('Squeaks');

    expect((await thread.send()).failure).toBeUndefined();

    expect([thread.shown(), thread.onGitHub()]).toEqual([
      ['Squeaks'],
      ['Squeaks'],
    ]);
  });
});
