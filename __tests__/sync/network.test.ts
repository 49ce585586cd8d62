import {HOUR, MINUTE, SECOND} from '../../dev/github/world/time';
import {expectSameAsGitHub} from '../faults/simulation/checks';
import {projectsScreen} from '../faults/simulation/screens';
import {setStage} from '../faults/simulation/stage';
import {pass} from '../faults/simulation/time';
import {load, openProjects, pointsSpent, stateOf} from './fixtures';

test.each([
  [
    'time out',
    async ({network}) => {
      network.fateOf = () => ({downMs: HOUR});
      await pass(18 * SECOND);
      network.fateOf = () => ({});
    },
  ],
  [
    'are suspended with the app',
    async () => {
      jest.setSystemTime(Date.now() + 15 * SECOND);
      await pass(7 * SECOND);
    },
  ],
])('after reads %s, another project opens at once', async (_, stall) => {
  const stage = await setStage({paced: true});
  const [busy, next] = [1_000, 30].map(size =>
    stage.github.addLargeProject(size),
  );
  stage.phone.show(projectsScreen([busy]));
  await pass(1_500);
  await stall(stage);

  stage.phone.show(projectsScreen([next]));

  await pass(SECOND);
  expect(stage.phone.entries().length).toBeGreaterThanOrEqual(20);
  await pass(SECOND);
  expectSameAsGitHub(stage);
});

test('a slow network is not booked as GitHub’s processing', async () => {
  const stage = await setStage({paced: true});
  stage.network.fateOf = () => ({upMs: SECOND, downMs: SECOND});

  const took = await openProjects(stage, stage.github.addLargeProject(1_000));

  expect(took).toBeLessThan(25 * SECOND);
  expectSameAsGitHub(stage);
});

test('lanes come back after a throttling', async () => {
  const stage = await setStage({paced: true});
  const {github} = stage;
  github.fail('ProjectMeta', {retryAfter: 1});
  await openProjects(stage, stage.small);
  await pass(3 * MINUTE);

  await openProjects(stage, github.addLargeProject(600));

  expect(Math.max(...github.requests.map(({inFlight}) => inFlight))).toBe(4);
});

test('a pull on a connection that hangs fails within 20 seconds, however many projects wait', async () => {
  const stage = await setStage();
  const projects = Array.from({length: 8}, (_, seed) =>
    stage.github.addLargeProject(seed ? 20 : 300, {seed}),
  );
  await openProjects(stage, ...projects);
  stage.network.fateOf = () => ({upMs: HOUR});

  expect(await load(stage, 'pull')).toBeLessThan(20 * SECOND);

  for (const project of projects) {
    expect(stateOf(stage, project).failure.kind).toBe('timeout');
  }
  expectSameAsGitHub(stage);
});

test.each([
  ['notices', ({phone}, isUp) => phone.setOnline(isUp)],
  ['misses', ({network}, isUp) => (network.isUp = isUp) || network.cut()],
])(
  'a first load keeps its progress through outages that the device %s',
  async (_, setNetwork) => {
    const stage = await setStage({paced: true});
    const project = stage.github.addLargeProject(1_000);
    stage.phone.show(projectsScreen([project]));

    for (let cycle = 0; cycle < 30; cycle += 1) {
      await pass(3 * SECOND);
      setNetwork(stage, false);
      await pass(2 * SECOND);
      setNetwork(stage, true);
      if (stateOf(stage, project).data.isComplete) {
        break;
      }
    }

    expectSameAsGitHub(stage);
    expect(pointsSpent(stage)).toBeLessThan(200);
  },
);

test('timed refreshes go on after the clock is set back', async () => {
  let setBack = 0;
  const stage = await setStage({clock: () => Date.now() + setBack});
  await openProjects(stage, stage.small);
  setBack = 3 * HOUR;
  jest.setSystemTime(Date.now() - setBack);

  stage.github.setValue(stage.small.items[1], 'Status', 'Done', 'jonas');
  await pass(2 * MINUTE + SECOND);

  expectSameAsGitHub(stage);
});

test('a throttling ends on time after the clock is set back', async () => {
  const stage = await setStage();
  stage.github.fail('ProjectMeta', {retryAfter: 30});
  await openProjects(stage, stage.small);

  jest.setSystemTime(Date.now() - 3 * HOUR);
  await pass(35 * SECOND);

  expectSameAsGitHub(stage);
});

test('with 90 points left, a project opened offline loads on reconnecting', async () => {
  const stage = await setStage();
  stage.github.budget().remaining = 95;
  await openProjects(stage, stage.personal);
  stage.phone.setOnline(false);
  await openProjects(stage, stage.small);

  stage.phone.setOnline(true);
  await pass(SECOND);

  expectSameAsGitHub(stage);
});

test('an outage leaves no small pages behind', async () => {
  const stage = await setStage();
  const {github} = stage;
  await openProjects(stage, github.addLargeProject(100));
  const recover = github.fail('ItemsPage', 'badGateway', {times: Infinity});
  await load(stage, 'pull');
  recover();
  github.requests.length = 0;

  await load(stage, 'pull');

  expect(github.requestsFor('ItemsPage')).toHaveLength(1);
});
