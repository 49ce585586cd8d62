import {ALL_WORKFLOWS} from '../../dev/github';
import {MINUTE} from '../../dev/github/world/time';
import {
  planArchiving,
  planSharedWrite,
} from '../../src/domain/projectItem/plans';
import {runBulk, useBulk} from '../../src/stores/edit/bulkStore';
import {addAllToProject} from '../../src/stores/projectItem/addToProject';
import {
  ARCHIVING,
  intentOf,
  propertyIntent,
} from '../../src/stores/projectItem/bulkIntents';
import {moveEntry} from '../../src/stores/projectItem/itemMoves';
import {removeFromProject} from '../../src/stores/projectItem/membershipEdits';
import {finish, pass} from '../faults/simulation/time';
import {REFUSAL} from '../support/requests';
import {HINGE, openShed} from './fixtures';

const drop = ({phone, entry, group}, name, behind) =>
  finish(
    moveEntry(phone.account, entry(HINGE), {
      group: name && group(name),
      position: {afterId: entry(behind).item.id},
    }),
  );

test.each([0, Infinity])(
  'Undo takes back a move’s column and place (list lag: %d)',
  async listLag => {
    const stage = await openShed({listLag});
    const {shed, takeUndo} = stage;
    await drop(stage, undefined, 'Trim the wick');
    const before = shed.titles();
    await drop(stage, 'Doing', 'Mend the roof');

    await takeUndo()();

    expect(shed.value(HINGE)).toBe('Todo');
    expect(shed.titles()).toEqual(before);
  },
);

test('Undo leaves alone a status and a place that someone has changed since', async () => {
  const stage = await openShed();
  const {github, shed, takeUndo, toasts} = stage;
  await drop(stage, 'Doing', 'Mend the roof');
  github.setValue(shed.item(HINGE), 'Status', 'Done');
  github.moveItem(shed.item(HINGE), shed.item('Ask jonas'));

  await takeUndo()();

  expect(shed.value(HINGE)).toBe('Done');
  expect(shed.titles().at(-1)).toBe(HINGE);
  expect(toasts()).toEqual(['Not undone. It has been changed since.']);
});

test('Undo of a bulk edit gives each item its own value back, with one read for five', async () => {
  const {github, phone, shed, field, choice, takeUndo} = await openShed();
  const write = {field: field('Status'), value: choice('Status', 'Done')};
  const entries = phone.entries().slice(1, 6);
  await finish(
    runBulk(
      phone.account,
      entries.map(entry => intentOf(planSharedWrite(entry, write))),
    ),
  );
  github.setValue(shed.item('Trim the wick'), 'Status', 'Doing');
  const readsBefore = github.requestsFor('Hydrate').length;

  await takeUndo()();

  expect(entries.map(({content}) => shed.value(content.title))).toEqual([
    'Doing',
    'Todo',
    'Doing',
    'Doing',
    null,
  ]);
  expect(useBulk.of(phone.account).getState().report.failed).toMatchObject([
    {
      intent: {title: 'Trim the wick'},
      reason: 'Not undone. It has been changed since.',
    },
  ]);
  expect(github.requestsFor('Hydrate')).toHaveLength(readsBefore + 1);
});

test('archived items return to their old places, although a refresh came between', async () => {
  const {phone, titles, refresh, toasts, takeUndo} = await openShed();
  const before = titles();
  const intents = [3, 0, 2].map(index =>
    intentOf(planArchiving(phone.entries()[index], true)),
  );
  await finish(runBulk(phone.account, intents, ARCHIVING));
  expect(toasts()).toEqual(['3 of 3 updated | Archived']);
  const undo = takeUndo();
  await refresh();

  await undo();

  expect(titles()).toEqual(before);
  expect(toasts()).toEqual(['3 of 3 updated | Restored']);
});

test('a deleted item is not kept as archived, and a lagging list doesn’t bring it back', async () => {
  const {phone, entry, open, refresh} = await openShed({listLag: Infinity});
  const {item} = entry(HINGE);

  await finish(removeFromProject(phone.account, item));
  expect(phone.records().items.has(item.id)).toBe(false);
  await finish(phone.account.cache.flushed());
  await phone.relaunch();
  await open();
  await refresh();

  expect(phone.records().items.has(item.id)).toBe(false);
  expect(await finish(phone.account.cache.read('item', [item.id]))).toEqual([]);
});

test('Undo of a handover leaves alone an issue that someone has handed on', async () => {
  const {github, shed, move, takeUndo, toasts} = await openShed();
  const issue = shed.item('Ask mira').content;
  await finish(move('Ask mira', 'ravi', 'assignee'));
  github.edit(issue, {assignees: ['jonas']});

  await takeUndo()();

  expect(issue.assignees.map(({login}) => login)).toEqual(['jonas']);
  expect(toasts()).toEqual(['Not undone. It has been changed since.']);
});

test('Undo of a handover that fails halfway is finished by Retry', async () => {
  const {github, phone, shed, entry, takeUndo} = await openShed();
  const {account} = phone;
  const edit = {
    property: 'assignees',
    added: [github.user('ravi')],
    removed: [github.user('mira')],
  };
  await finish(
    runBulk(account, [propertyIntent(account, entry('Ask mira'), edit)]),
  );
  github.fail('AddAssignees', REFUSAL);
  const {failed} = await takeUndo()();
  expect(failed).toHaveLength(1);

  await finish(runBulk(account, [failed[0].intent]));

  expect(
    shed.item('Ask mira').content.assignees.map(({login}) => login),
  ).toEqual(['mira']);
});

test('Undo of Add existing removes what it added, unless someone has begun on it', async () => {
  const {github, phone, shed, issues, takeUndo} = await openShed();
  shed.project.enabledWorkflows = ALL_WORKFLOWS;
  const before = shed.titles();
  const [plain, moved, phased] = issues;
  const contents = [plain, moved, phased, shed.item('Ask mira').content];
  await finish(addAllToProject(phone.account, shed.project, contents));
  const undo = takeUndo();
  await pass(4_000);
  expect(shed.value(plain.title)).toBe('Todo');
  github.setValue(shed.item(moved.title), 'Status', 'Doing', 'jonas');
  github.setValue(shed.item(phased.title), 'Phase', 'Build', 'jonas');

  await undo();

  expect(shed.titles()).toEqual([...before, moved.title, phased.title]);
});

describe('with GitHub’s workflows on', () => {
  const ASK = 'Ask mira';
  const close = ({phone: {account}, entry}) =>
    runBulk(account, [
      propertyIntent(account, entry(ASK), {
        property: 'state',
        state: 'completed',
      }),
    ]);
  const moveToDone = ({move}) => move(ASK, 'Done');

  async function finishAndUndo(edit, settings) {
    const stage = await openShed(settings);
    const {github, shed, refresh, takeUndo} = stage;
    github.earlier(MINUTE, () =>
      github.setValue(shed.item(ASK), 'Status', 'Doing'),
    );
    shed.project.enabledWorkflows = ALL_WORKFLOWS;
    await refresh();
    await finish(edit(stage));
    await takeUndo()();
    return stage;
  }

  async function outcomeIn({shed}) {
    await pass(MINUTE);
    return [shed.item(ASK).content.state, shed.value(ASK)];
  }

  test.each([
    ['closing', 'whole', close],
    ['closing', 'missing', close],
    ['a move to Done', 'whole', moveToDone],
    ['a move to Done', 'withoutProject', moveToDone],
  ])(
    'Undo of %s takes back what they did (status events: %s)',
    async (_, statusEvents, edit) => {
      const stage = await finishAndUndo(edit, {statusEvents});

      expect(await outcomeIn(stage)).toEqual(['OPEN', 'Doing']);
    },
  );

  test('a colleague’s closing after Undo stands', async () => {
    const stage = await finishAndUndo(moveToDone);
    stage.github.close(stage.shed.item(ASK).content, {by: 'jonas'});

    expect(await outcomeIn(stage)).toEqual(['CLOSED', 'Done']);
  });

  test('a second move to Done after Undo stands', async () => {
    const stage = await finishAndUndo(moveToDone, {statusEvents: 'missing'});
    await pass(100);
    await finish(moveToDone(stage));

    expect(await outcomeIn(stage)).toEqual(['CLOSED', 'Done']);
  });
});

test('Undo of a place leaves alone the person’s own later move, although the list lags', async () => {
  const stage = await openShed({listLag: Infinity});
  await drop(stage, undefined, 'Trim the wick');
  const undo = stage.takeUndo();
  await drop(stage, undefined, 'Ask jonas');

  await undo();

  expect(stage.shed.titles().at(-1)).toBe(HINGE);
});
