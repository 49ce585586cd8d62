import {
  planArchiving,
  planSharedWrite,
} from '../../src/domain/projectItem/plans';
import {runBulk, useBulk} from '../../src/stores/edit/bulkStore';
import {ARCHIVING, intentOf} from '../../src/stores/projectItem/bulkIntents';
import {moveEntry} from '../../src/stores/projectItem/itemMoves';
import {removeFromProject} from '../../src/stores/projectItem/membershipEdits';
import {finish} from '../faults/simulation/time';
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
