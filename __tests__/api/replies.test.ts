import {MINUTE} from '../../dev/github/world/time';
import {pollDeviceCode} from '../../src/api/github/auth/deviceFlow';
import {fetchItemsById} from '../../src/api/github/projectItem/items';
import {REQUESTED_SCOPES} from '../../src/domain/auth/scopes';
import {failureLine} from '../../src/domain/failureText';
import {oauthAppOf} from '../../src/stores/auth/oauthApp';
import {closeContent} from '../../src/stores/content/contentEdits';
import {createItem, unsavedItems} from '../../src/stores/content/createItem';
import {submitReview} from '../../src/stores/conversation/posting';
import {myWork} from '../../src/stores/myWork/myWork';
import {projectDirectory} from '../../src/stores/project/projectDirectory';
import {addToProject} from '../../src/stores/projectItem/addToProject';
import {reviewSummary} from '../../src/stores/review/review';
import {openDetail} from '../content/fixtures';
import {pullThread} from '../conversation/fixtures';
import {signedIn} from '../support/app';
import {issueSession} from '../support/session';
import {STALL} from '../support/sample';

test('a grant that lists no scopes has those that were requested', async () => {
  const {github, app} = await signedIn({sample: false});
  github.fail('/login/oauth/access_token', {
    status: 200,
    body: {access_token: 'opaque', refresh_token: null, expires_in: null},
  });

  const {grant} = await pollDeviceCode(oauthAppOf(app), {deviceCode: 'code'});

  expect(grant).toEqual({accessToken: 'opaque', scopes: REQUESTED_SCOPES});
});

test('organizations are listed whenever GitHub gives them, whatever the grant said', async () => {
  const phone = await signedIn();
  const session = issueSession(phone.github);
  session.grant.scopes = ['repo', 'project'];
  await phone.session().signIn(session);

  const {data} = await phone.open(projectDirectory, null);

  expect(data.organizations.map(({login}) => login)).toContain('orbit');
});

test.each([-180, 180])(
  'a spent budget resets on time by a clock that is %i minutes off',
  async minutesOff => {
    const phone = await signedIn({sample: false});
    const onGitHub = Date.now() - minutesOff * MINUTE;
    Object.assign(phone.github.budget(), {
      remaining: 0,
      resetAt: onGitHub + 20 * MINUTE,
    });
    phone.github.settings.clock = () => onGitHub;

    const {failure} = await phone.open(myWork, 'assigned');

    expect((failure.facts.retryAt - Date.now()) / MINUTE).toBeCloseTo(20, 0);
    expect(phone.account.github.isBudgetLow()).toBe(true);
  },
);

describe('on a device whose clock is a day ahead', () => {
  const withClockAhead = () =>
    signedIn({clock: () => Date.now() - 24 * 60 * MINUTE});

  test('an addition is not taken for a repeat', async () => {
    const {github, account} = await withClockAhead();

    const {value} = await addToProject(
      account,
      github.project('Reading list'),
      github.issue(STALL).id,
    );

    expect(value.wasPresent).toBe(false);
  });

  test('a draft whose reply was lost is found', async () => {
    const {github, account} = await withClockAhead();
    const projectId = github.project('Reading list').id;
    github.fail('AddDraft', 'badGateway', {afterApplying: true});

    const outcome = await createItem(
      account,
      unsavedItems.at(account, 'form'),
      {
        projectId,
        title: 'Knots',
        body: '',
      },
    );

    expect(outcome.failure).toBeUndefined();
  });
});

test('an issue is created even where the repository’s issues can’t be listed', async () => {
  const {github, account} = await signedIn({
    failingFields: ['Repository.issues'],
  });
  const {id, nameWithOwner} = github.repository('orbit/app');

  await createItem(account, unsavedItems.at(account, 'form'), {
    projectId: github.project('Orbit 2.0').id,
    repository: {id, nameWithOwner},
    title: 'Knots',
    body: '',
  });

  expect(github.item('Orbit 2.0', 'Knots').content.__typename).toBe('Issue');
});

test('an item emptied by a refusal inside it is not taken for deleted', async () => {
  const {github, account} = await signedIn();
  const {id, project} = github.item('Orbit 2.0', STALL);
  github.fail('Hydrate', {type: 'FORBIDDEN', at: 'nodes.0.fieldValues'});

  await expect(
    fetchItemsById(account.github, project.id, [id]),
  ).rejects.toMatchObject({kind: 'forbidden'});
});

test('a role gives its rights where GitHub doesn’t spell them out', async () => {
  const phone = await signedIn({absentFromSchema: ['Issue.viewerCanAssign']});
  phone.github.repository('orbit/app').roles.mira = 'TRIAGE';

  expect((await openDetail(phone, STALL)).detail().rights.assignees).toBe(true);
});

test('an issue closed as a duplicate says so', async () => {
  const phone = await signedIn();
  const issue = await openDetail(phone, STALL);

  await closeContent(phone.account, issue.content(), 'duplicate');

  expect(issue.content().stateReason).toBe('duplicate');
});

test('a bot that was asked to review is among the reviewers', async () => {
  const {phone, github, issuable} = await pullThread();
  issuable.reviewers = [github.bot];

  const {data} = await phone.open(reviewSummary, issuable.id);

  expect(data.reviewers).toMatchObject([
    {person: {login: github.bot.login}, stance: 'requested'},
  ]);
});

test('a review begun on GitHub is pointed out, and the new one’s text is kept', async () => {
  const thread = await pullThread();
  const {github, issuable, account} = thread;
  github.addReview(issuable, {by: 'mira', state: 'PENDING'});
  await thread.open();
  await thread.type('Fine by me', 'review');

  const {failure} = await submitReview(account, thread.content(), {
    verdict: 'approved',
    commit: issuable.headRefOid,
  });

  expect(failureLine(failure)).toMatch(/unfinished review/);
  expect(thread.unsent('review')).toBe('Fine by me');
});
