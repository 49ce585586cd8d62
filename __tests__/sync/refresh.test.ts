import {HOUR, MINUTE, SECOND} from '../../dev/github/world/time';
import {
  projectDirectory,
  projectIn,
} from '../../src/stores/project/projectDirectory';
import {itemCountOf} from '../../src/stores/projectItem/sync/itemCount';
import {entriesOf} from '../../src/stores/records/entries';
import {watchResource, watchRow} from '../../src/stores/resource';
import {latestCheckState} from '../../src/stores/review/checks';
import {changeItem} from '../support/changeItem';
import {expectSameAsGitHub} from '../faults/simulation/checks';
import {myWorkScreen} from '../faults/simulation/screens';
import {LONG_BACKLOG, setStage} from '../faults/simulation/stage';
import {delay, finish, pass} from '../faults/simulation/time';
import {load, open, openProjects, pointsSpent, stateOf} from './fixtures';

test('rows in view show a check’s end, a removed blocker and a merge within one refresh', async () => {
  const stage = await setStage({backlog: LONG_BACKLOG});
  const {github, phone, repository, large, small} = stage;
  const [blocked, fixed, blocker] = stage.issues;
  const [pull] = stage.pulls;
  const fix = github.earlier(HOUR, () =>
    github.addPullRequest(repository, {title: 'Fix', closes: [fixed]}),
  );
  blocked.blockedBy = [blocker];
  const run = github.addCheckRun(pull, 'build', 'IN_PROGRESS');
  await openProjects(stage, large, small);
  [...phone.entries().slice(0, 4), ...phone.entries().slice(-2)].forEach(
    ({item}) => watchRow(phone.account, item),
  );
  const facts = () => {
    const {contents} = phone.records();
    return [
      contents.get(pull.id).checks,
      contents.get(blocked.id).blockedBy,
      contents.get(fixed.id).linkedPullRequests[0].state,
    ];
  };
  expect(facts()).toEqual(['running', 1, 'open']);
  github.requests.length = 0;

  run.result = 'SUCCESS';
  blocked.blockedBy = [];
  fix.state = 'MERGED';
  await pass(2 * MINUTE);

  expect(facts()).toEqual(['passed', undefined, 'merged']);
  expect(pointsSpent(stage)).toBe(2);
});

test('a failed row follows a rerun within one refresh, and keeps its state while GitHub withholds it', async () => {
  const stage = await setStage();
  const {github, phone} = stage;
  const [pull] = stage.pulls;
  github.addCheckRun(pull, 'build', 'FAILURE');
  await openProjects(stage, stage.personal);
  const {id, updatedAt} = phone.records().contents.get(pull.id);
  watchResource(phone.account, latestCheckState, {id, updatedAt});
  const onRow = () => phone.data(latestCheckState, {id, updatedAt});
  await pass(SECOND);
  expect(onRow()).toBe('failed');

  github.addCheckRun(pull, 'build', 'SUCCESS');
  await pass(2 * MINUTE);
  expect(onRow()).toBe('passed');

  github.organization('kiln').isIpRestricted = true;
  await pass(4 * MINUTE);
  expect(onRow()).toBe('passed');
});

test('a colleague’s edit of one item renews that entry alone', async () => {
  const stage = await setStage();
  const {github, phone, small} = stage;
  await openProjects(stage, small);
  const before = phone.entries();
  await pass(MINUTE);
  github.setValue(small.items[1], 'Estimate', 21);

  await pass(2 * MINUTE);

  expectSameAsGitHub(stage);
  const renewed = phone.entries().filter(entry => !before.includes(entry));
  expect(renewed.map(({item}) => item.id)).toEqual([small.items[1].id]);
});

test('on a pull, edited values show within a second, ahead of the sweep', async () => {
  const stage = await setStage();
  const project = stage.github.addLargeProject(600);
  await openProjects(stage, project);
  stage.github.settings.paced = true;
  stage.github.setValue(project.items[300], 'Estimate', 21);

  await Promise.all([
    load(stage, 'pull'),
    delay(SECOND).then(() => expectSameAsGitHub(stage)),
  ]);
});

test('returning to the app refreshes only the screen in view', async () => {
  const stage = await setStage();
  const {phone, github, device} = stage;
  await openProjects(stage, stage.small);
  phone.show(phone.screen, myWorkScreen(stage.repository, 'assigned'));
  await pass(MINUTE);
  github.requests.length = 0;

  device.lifecycle.set(false);
  device.lifecycle.set(true);
  await pass(SECOND);

  expect(github.requests).toMatchObject([{operation: 'SearchContent'}]);
});

test.each([
  [5_000, 15],
  [1_000, 7],
  [300, 2],
  [90, 0],
])(
  'with %i points left, half an hour has %i refreshes',
  async (remaining, count) => {
    const stage = await setStage();
    stage.github.budget().remaining = remaining;
    await openProjects(stage, stage.small);

    await pass(30 * MINUTE);

    expect(stage.github.requestsFor('RecentChanges')).toHaveLength(count);
  },
);

test('a project’s count follows an archiving while GitHub’s lags', async () => {
  const stage = await setStage({listLag: MINUTE});
  const {phone, small} = stage;
  await openProjects(stage, small);
  const [{item}] = phone.entries();
  await finish(changeItem(phone.account, {item, archived: true}));

  await open(stage, {loads: [[projectDirectory, null]]});

  const listed = projectIn(phone.data(projectDirectory, null), small.id);
  expect([
    listed.itemCount,
    itemCountOf(
      listed,
      stateOf(stage, small),
      entriesOf(phone.records(), [small.id]).length,
    ),
  ]).toEqual([7, 6]);
});
