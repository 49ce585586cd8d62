import {MINUTE, SECOND} from '../../dev/github/world/time';
import {changeItem} from '../support/changeItem';
import {expectSameAsGitHub} from './simulation/checks';
import {myWorkScreen, projectsScreen} from './simulation/screens';
import {LONG_BACKLOG, setStage} from './simulation/stage';
import {finish, pass} from './simulation/time';

async function visit({phone}, ...projects) {
  for (const project of projects) {
    phone.show(projectsScreen([project]));
    await pass(5 * SECOND);
  }
}

test.each([
  ['small', 0],
  ['large', LONG_BACKLOG],
])(
  'a %s project catches up with a list that lags by minutes',
  async (_, backlog) => {
    const stage = await setStage({backlog, listLag: 3 * MINUTE});
    await visit(stage, stage.large);

    stage.github.setValue(stage.large.items[1], 'Status', 'Done', 'jonas');
    await pass(5 * MINUTE);

    expectSameAsGitHub(stage);
  },
);

test('a busy project that takes long to read is refreshed less often, and stays current', async () => {
  const stage = await setStage({backlog: 1_000});
  const {github, large} = stage;
  await visit(stage, large);
  stage.network.fateOf = () => ({downMs: 9 * SECOND});
  github.requests.length = 0;

  for (let minute = 0; minute < 20; minute += 1) {
    github.setValue(large.items[minute], 'Status', 'Done', 'jonas');
    await pass(MINUTE);
  }

  expect(github.requestsFor('ProjectMeta').length).toBeLessThanOrEqual(3);
  await pass(12 * MINUTE);
  expectSameAsGitHub(stage);
});

test('a project that leaves memory takes no row from the one that is opening', async () => {
  const stage = await setStage();
  const [large, small, automated, personal] = stage.projects;
  await visit(stage, automated);
  await stage.phone.relaunch();
  await visit(stage, large, small, personal);
  stage.phone.setOnline(false);

  stage.phone.show(stage.phone.screen, projectsScreen([automated]));
  await pass(7);
  stage.phone.show(stage.phone.screen);
  await pass(SECOND);

  expectSameAsGitHub(stage);
});

test('rows that were in memory when the cache was lost are cached again', async () => {
  const stage = await setStage();
  const {phone, device} = stage;
  device.database.fault = name => name === 'transact';
  phone.show(myWorkScreen(stage.repository, 'assigned'));
  await pass(SECOND);
  device.database.fault = undefined;
  await visit(stage, stage.small);

  phone.setOnline(false);
  await phone.relaunch();
  await visit(stage, stage.small);

  expectSameAsGitHub(stage);
});

test('an edit is not reported as saved on the word of an old row', async () => {
  const stage = await setStage();
  const {phone, github} = stage;
  await visit(stage, stage.small);
  const [{item, project}] = phone.entries();
  const field = project.fields.find(({name}) => name === 'Estimate');
  github.setValue(stage.small.items[0], 'Estimate', 8, 'jonas');
  github.fail(() => true, 'drop', {times: Infinity});

  const clearing = changeItem(phone.account, {item, field, value: undefined});

  expect(await finish(clearing)).toMatchObject({ok: false});
});

test('a hole that a fault left in a quiet project is filled by the next refresh', async () => {
  const stage = await setStage();
  stage.github.fail('ItemsPage', {
    type: 'INTERNAL',
    at: 'node.items.nodes.1.content',
  });
  await visit(stage, stage.small);

  await pass(3 * MINUTE);

  expectSameAsGitHub(stage);
});
