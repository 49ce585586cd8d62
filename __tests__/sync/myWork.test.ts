import {DAY, HOUR, MINUTE} from '../../dev/github/world/time';
import {contentDetail} from '../../src/stores/content/contentDetail';
import {closeContent} from '../../src/stores/content/contentEdits';
import {correctMyWork, myWork} from '../../src/stores/myWork/myWork';
import {loaderOf, watchResource, watchRow} from '../../src/stores/resource';
import {expectSameAsGitHub} from '../faults/simulation/checks';
import {myWorkScreen} from '../faults/simulation/screens';
import {setStage} from '../faults/simulation/stage';
import {finish, pass} from '../faults/simulation/time';
import {load, open, pointsSpent, relaunchOffline, shownState} from './fixtures';

const assign = ({github, repository}, count) =>
  Array.from({length: count}, (_, index) =>
    github.earlier(2 * DAY + index * HOUR, () =>
      github.addIssue(repository, {title: `Pot ${index}`, assignees: ['mira']}),
    ),
  );

const openMyWork = (stage, bucket = 'assigned') =>
  open(stage, myWorkScreen(stage.repository, bucket));

test('a list whose second page failed stays marked as partial through a relaunch', async () => {
  const stage = await setStage();
  assign(stage, 123);
  stage.github.fail(({variables}) => Boolean(variables.after), 'drop');
  await openMyWork(stage);

  await relaunchOffline(stage);
  expect(shownState(stage).data.contentIds).toHaveLength(50);
  expect(shownState(stage).isPartial).toBe(true);

  stage.phone.setOnline(true);
  await load(stage, 'background');
  expect(shownState(stage).isPartial).toBe(false);
  expectSameAsGitHub(stage);
});

test('the cause of a list’s holes outlasts a relaunch', async () => {
  const stage = await setStage();
  stage.github.organization('kiln').restrictedApps = ['phone'];
  await openMyWork(stage);

  await relaunchOffline(stage);

  expect(shownState(stage).notice).toMatchObject({
    kind: 'appRestricted',
    facts: {organization: 'kiln'},
  });
});

describe.each([0, MINUTE])('while search lags by %i ms', searchLag => {
  test('an issue closed here and reopened at once is back after a refresh', async () => {
    const stage = await setStage({searchLag});
    const {phone, github, issues} = stage;
    await openMyWork(stage);
    const content = phone.records().contents.get(issues[0].id);
    await finish(closeContent(phone.account, content));
    await load(stage, 'pull');
    expectSameAsGitHub(stage);

    github.reopen(issues[0]);
    await load(stage, 'pull');

    expect(shownState(stage).data.contentIds).toContain(content.id);
  });

  test('a review given here and requested again is back after a refresh', async () => {
    const stage = await setStage({searchLag});
    const {phone, github} = stage;
    const [pull] = stage.pulls;
    const bucket = 'review_requested';
    await openMyWork(stage, bucket);
    github.addReview(pull, {by: 'mira', state: 'APPROVED'});
    await correctMyWork(phone.account, {
      bucket,
      contentId: pull.id,
      belongs: false,
    });
    await load(stage, 'pull');
    expect(shownState(stage).data.contentIds).not.toContain(pull.id);

    pull.reviewers = [github.viewer];
    await load(stage, 'pull');

    expect(shownState(stage).data.contentIds).toContain(pull.id);
  });

  test('an issue that a colleague closed leaves with the next refresh', async () => {
    const stage = await setStage({searchLag});
    await openMyWork(stage);

    stage.github.close(stage.issues[0]);
    await load(stage, 'background');

    expectSameAsGitHub(stage);
  });
});

test('an issue found deleted on opening it leaves at once', async () => {
  const stage = await setStage();
  const [issue, other] = stage.issues;
  await openMyWork(stage);
  stage.github.deleteIssue(issue);

  await finish(
    loaderOf(stage.phone.account, contentDetail, issue.id).load('open'),
  );

  expect(shownState(stage).data.contentIds).toEqual([other.id]);
});

test('a hidden segment follows its count within one refresh, and costs nothing while that stands', async () => {
  const stage = await setStage();
  const {github, phone, pulls} = stage;
  const bucket = 'review_requested';
  await openMyWork(stage, bucket);
  watchResource(phone.account, myWork, bucket, {isVisible: false});
  await openMyWork(stage);
  github.requests.length = 0;
  await pass(2 * MINUTE);
  expect(pointsSpent(stage)).toBe(1);

  const asked = github.addPullRequest(stage.repository, {
    title: 'Sweep the floor',
    author: 'jonas',
    reviewers: ['mira'],
  });
  await pass(2 * MINUTE);

  expect(phone.data(myWork, bucket).contentIds.toSorted()).toEqual(
    [...pulls, asked].map(({id}) => id).sort(),
  );
});

describe('in a list of 300', () => {
  async function opened() {
    const stage = await setStage();
    const assigned = assign(stage, 298);
    await openMyWork(stage);
    stage.github.requests.length = 0;
    return {...stage, assigned};
  }

  test('edits and new assignments anywhere cost one point', async () => {
    const stage = await opened();
    stage.github.edit(stage.assigned[250], {title: 'Retitled'});
    stage.github.edit(stage.issues[3], {assignees: ['mira']});

    await pass(2 * MINUTE);

    expectSameAsGitHub(stage);
    expect(pointsSpent(stage)).toBe(1);
  });

  test('a row that leaves far down is missed by no refresh, though another takes its place', async () => {
    const stage = await opened();
    stage.github.close(stage.assigned[200]);
    stage.github.edit(stage.issues[3], {assignees: ['mira']});

    await load(stage, 'background');

    expectSameAsGitHub(stage);
  });

  test('more edits than one page holds all arrive', async () => {
    const stage = await opened();
    stage.assigned
      .slice(0, 90)
      .forEach(issue => stage.github.edit(issue, {labels: ['bug']}));

    await load(stage, 'background');

    expectSameAsGitHub(stage);
  });

  test('a row in view shows a change that moves no stamp', async () => {
    const stage = await opened();
    const issue = stage.assigned[200];
    watchRow(stage.phone.account, {contentId: issue.id});

    issue.title = 'Changed quietly';
    await load(stage, 'background');

    expectSameAsGitHub(stage);
  });
});
