import {createDragStore} from '../../src/components/projectView/layouts/board/dragStore';
import {groupEntries} from '../../src/domain/projectView/grouping';
import {entryOf, projectOf, selectOf} from './boardFixtures';

const SIZE = 100;
const at = (column, row) => ({x: column * SIZE + 10, y: row * SIZE + 10});

/** Cards a and b in Todo, c in Done. GitHub confirms no move. */
function withBoard() {
  const shed = projectOf('Shed', [
    selectOf('status', 'Status', ['Todo', 'Done']),
  ]);
  const entries = Object.entries({
    a: 'option0',
    b: 'option0',
    c: 'option1',
  }).map(([id, optionId]) =>
    entryOf(id, shed, {status: {type: 'single_select', optionId}}),
  );
  const groups = groupEntries(entries, [shed], {by: 'status'});
  const moves = [];
  const store = createDragStore(() => ({
    view: {entries, groups, sort: []},
    geometry: {stride: SIZE, gutter: 0, margin: 0},
    scrollX: () => 0,
    canMove: () => true,
    move({item}, {group, position}) {
      moves.push([item.id, group?.title, position?.afterId]);
      return new Promise(() => {});
    },
  }));
  for (const group of groups) {
    const slotAt = y => Math.floor(y / SIZE);
    const cardAt = y =>
      group.entries[slotAt(y)] && {
        entry: group.entries[slotAt(y)],
        index: slotAt(y),
        top: 0,
      };
    store.getState().probes.set(group.key, {slotAt, cardAt});
  }
  function drag(from, to, ending = 'dropped') {
    const {lift, aim, release} = store.getState();
    lift(from);
    aim(to);
    release(ending);
  }
  return {store, moves, drag};
}

test('a drag that the system cancels, or that began on no card, moves nothing', () => {
  const {store, moves, drag} = withBoard();

  drag(at(0, 0), at(1, 1), 'cancelled');
  drag(at(0, 5), at(1, 1));

  expect(moves).toEqual([]);
  expect(store.getState()).toMatchObject({
    lifted: undefined,
    gap: undefined,
    pendingDrops: [],
  });
});

test('a card dropped behind one that is still landing is placed after it', () => {
  const {moves, drag} = withBoard();

  drag(at(1, 0), at(0, 0));
  drag(at(0, 1), at(0, 1));

  expect(moves).toEqual([
    ['c', 'Todo', null],
    ['b', undefined, 'c'],
  ]);
});
