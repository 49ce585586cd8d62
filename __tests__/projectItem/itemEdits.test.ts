import {ALL_WORKFLOWS} from '../../dev/github';
import {runStep} from '../../src/stores/edit';
import {runBulk} from '../../src/stores/edit/bulkStore';
import {intentOf} from '../../src/stores/projectItem/bulkIntents';
import {positionStep} from '../../src/stores/projectItem/itemEdits';
import {changeItem} from '../support/changeItem';
import {eventually, signedIn} from '../support/app';
import {test} from '../support/virtualTime';
import {expectSameAsGitHub} from './fixtures';

const PROJECT = 'Orbit 2.0';
const TITLE = 'Rate-limit the export endpoint';
const SET = 'updateProjectV2ItemFieldValue';

async function onBoard(options) {
  const phone = await signedIn(options);
  await phone.openProject(PROJECT);
  const field = phone.field(PROJECT, 'Status');
  const {item} = phone.entry(PROJECT, TITLE);
  const valueOf = name => ({
    type: 'single_select',
    optionId: field.options.find(option => option.name === name).id,
  });
  const statusIn = ({entry}) =>
    field.options.find(
      ({id}) =>
        id === entry(PROJECT, TITLE).item.fieldValues[field.id]?.optionId,
    )?.name;
  return {
    phone,
    item,
    field,
    valueOf,
    statusIn,
    github: phone.github,
    moveTo: name =>
      changeItem(phone.account, {item, field, value: name && valueOf(name)}),
  };
}

test('a move shows at once, reaches GitHub and survives a relaunch offline', async () => {
  const {phone, moveTo, statusIn} = await onBoard();

  const move = moveTo('Done');
  expect(statusIn(phone)).toBe('Done');
  await move;

  const offline = await phone.relaunch({online: false});
  await offline.openProject(PROJECT);
  expect(statusIn(offline)).toBe('Done');
  expectSameAsGitHub(offline, PROJECT);
});

test.each([
  [[], 'Done'],
  [[1], 'Done'],
  [[2], 'Doing'],
  [[1, 2], 'Todo'],
])(
  'of two overlapping moves, refusing %j leaves the item in %s',
  async (refused, expected) => {
    const {phone, github, moveTo, statusIn} = await onBoard();
    github.fail(
      ({kind}) =>
        kind === 'mutation' && refused.includes(github.requestsFor(SET).length),
      {type: 'FORBIDDEN'},
      {times: 2},
    );

    const second = github.hold(
      ({kind}) => kind === 'mutation' && github.requestsFor(SET).length === 2,
    );
    const moves = [moveTo('Doing'), moveTo('Done')];
    await moves[0];
    expect(statusIn(phone)).toBe('Done');
    second.release();
    await moves[1];

    expect(statusIn(phone)).toBe(expected);
    expectSameAsGitHub(phone, PROJECT);
  },
);

test('a refresh that was read before a move does not undo it', async () => {
  const {phone, github, moveTo, statusIn} = await onBoard();
  const stale = github.hold('ItemsPage');
  const refresh = phone.refreshProject(PROJECT);
  await stale.arrived;

  await moveTo(undefined);
  stale.release();
  await refresh;

  expect(statusIn(phone)).toBeUndefined();
});

test.each([
  [true, 'Done'],
  [false, 'Todo'],
])(
  'a move whose reply is lost is read back, not repeated (applied: %s)',
  async (afterApplying, expected) => {
    const {phone, github, moveTo, statusIn} = await onBoard();
    github.fail(SET, 'drop', {afterApplying});

    expect((await moveTo('Done')).ok).toBe(afterApplying);

    expect(statusIn(phone)).toBe(expected);
    expect(github.requestsFor(SET)).toHaveLength(1);
  },
);

test('a move to a deleted option rolls back, says why and reloads the options', async () => {
  const {phone, github, moveTo, statusIn} = await onBoard();
  github.deleteOption(PROJECT, 'Status', 'Doing');

  await moveTo('Doing');

  expect(statusIn(phone)).toBe('Todo');
  expect(phone.toasts()).toEqual([
    expect.stringContaining('“Doing” is no longer an option of Status'),
  ]);
  expect(phone.field(PROJECT, 'Status').options.map(({name}) => name)).toEqual([
    'Todo',
    'Done',
  ]);
});

test('offline, nothing is sent or queued', async () => {
  const {phone, github, moveTo, statusIn} = await onBoard();
  phone.device.connectivity.set(false);

  await moveTo('Done');

  expect(statusIn(phone)).toBe('Todo');
  expect(phone.toasts()).toEqual(['Offline. Editing needs a connection']);
  expect(github.requestsFor(SET)).toEqual([]);
});

test('five changes go in one request, each with its own outcome', async () => {
  const {phone, github, field, valueOf} = await onBoard();
  const intents = phone
    .entries(PROJECT)
    .slice(0, 5)
    .map(entry =>
      intentOf({
        entry,
        change: {item: entry.item, field, value: valueOf('Done')},
      }),
    );
  github.removeItem(github.project(PROJECT).items[2]);

  const {updated} = await runBulk(phone.account, intents);

  expect(
    intents.map(intent => updated.some(row => row.intent === intent)),
  ).toEqual([true, true, false, true, true]);
  expect(github.requestsFor(SET)).toHaveLength(1);
});

test('a new position and an archiving hold while the list lags', async () => {
  const {phone, item} = await onBoard({listLag: Infinity});

  const toTop = positionStep({item, afterId: null});
  expect((await runStep(phone.account, toTop)).ok).toBe(true);
  await changeItem(phone.account, {
    item: phone.entries(PROJECT)[5].item,
    archived: true,
  });
  await phone.refreshProject(PROJECT);

  expectSameAsGitHub(phone, PROJECT);
});

test('what a workflow does after a move shows by itself', async () => {
  const {phone, github, moveTo} = await onBoard({workflowDelay: 100});
  github.project(PROJECT).enabledWorkflows = ALL_WORKFLOWS;

  await moveTo('Done');

  await eventually(() =>
    expect(phone.entry(PROJECT, TITLE).content.state).toBe('closed'),
  );
});
