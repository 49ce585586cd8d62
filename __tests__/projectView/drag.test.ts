import {
  createDragStore,
  isGap,
} from '../../src/components/projectView/layouts/board/dragStore';
import {groupEntries} from '../../src/domain/projectView/grouping';
import {entryOf, projectOf, selectOf} from './boardFixtures';

const SIZE = 100;
const at = (column, row) => ({x: column * SIZE + 10, y: row * SIZE + 10});

/** Cards a and b in Todo, c in Done. */
function withBoard(moveEnd = Promise.resolve()) {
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
  const felt = [];
  const store = createDragStore(() => ({
    view: {entries, groups, sort: []},
    geometry: {stride: SIZE, gutter: 0, margin: 0},
    haptics: {play: moment => felt.push(moment)},
    scrollX: () => 0,
    contains: ({x, y}) => x >= 0 && y >= 0,
    canMove: () => true,
    move({item}, {group, position}) {
      moves.push([item.id, group?.title, position?.afterId]);
      return moveEnd;
    },
  }));
  for (const group of groups) {
    store
      .getState()
      .slotFinders.set(group.key, y => ({index: Math.floor(y / SIZE)}));
  }
  function drag(itemId, to, ending = 'dropped') {
    const {touch, lift, aim, release} = store.getState();
    touch(itemId && {itemId, grip: at(0, 0)});
    lift();
    aim(to);
    release(ending);
  }
  return {store, groups, moves, felt, drag};
}

test('lifting is felt, and so is a drop that lands', () => {
  const {felt, drag} = withBoard();

  drag('a', at(1, 1));
  drag('a', at(1, -1));
  drag(undefined, at(1, 1));

  expect(felt).toEqual(['lift', 'drop', 'lift']);
});

test('a drag that the system cancels, that began on no card or that ends off the board moves nothing', () => {
  const {store, moves, drag} = withBoard();

  drag('a', at(1, 1), 'cancelled');
  drag(undefined, at(1, 1));
  drag('a', at(1, -1));
  drag('c', at(-1, 0));

  expect(moves).toEqual([]);
  expect(store.getState()).toMatchObject({
    lifted: undefined,
    gap: undefined,
  });
});

test('a card in hand follows the board, so leaving it shows the card where it is by then', () => {
  const {store, groups} = withBoard();
  const {touch, lift, aim, follow} = store.getState();

  touch({itemId: 'b', grip: at(0, 0)});
  lift();
  aim(at(0, 0));
  groups[1].entries.unshift(groups[0].entries.pop());
  follow();
  expect(store.getState()).toMatchObject({
    lifted: {groupKey: groups[1].key, index: 0, touchedKey: groups[0].key},
    gap: {groupKey: groups[0].key, index: 0},
  });

  aim(at(0, -1));
  expect(store.getState().gap).toMatchObject({groupKey: groups[1].key});
});

test('a drop names a column only if the card isn’t in it by then', () => {
  const {store, groups, moves, drag} = withBoard();
  const {touch, lift, aim, release} = store.getState();

  drag('c', at(0, 0));
  drag('b', at(0, 0));
  touch({itemId: 'b', grip: at(0, 0)});
  lift();
  aim(at(0, 0));
  groups[1].entries.unshift(groups[0].entries.pop());
  release('dropped');

  expect(moves).toEqual([
    ['c', 'Todo', null],
    ['b', undefined, null],
    ['b', 'Todo', null],
  ]);
});

test('a dropped card stays a gap where it came from, and nowhere else, until its move ends', async () => {
  let endMove;
  const moveEnd = new Promise(resolve => (endMove = resolve));
  const {store, groups, drag} = withBoard(moveEnd);
  const [a, b] = groups[0].entries;
  const isGapAt = (entry, column, index) =>
    isGap(store.getState(), entry, {groupKey: groups[column].key, index});

  drag('a', at(1, 0));
  expect(isGapAt(a, 0, 0)).toBe(true);
  expect(isGapAt(b, 0, 0)).toBe(false);
  expect(isGapAt(a, 0, 1)).toBe(false);
  expect(isGapAt(a, 1, 0)).toBe(false);
  const broughtBack = {...a, item: {...a.item}};
  expect(isGapAt(broughtBack, 0, 0)).toBe(false);

  endMove();
  await moveEnd;
  expect(isGapAt(a, 0, 0)).toBe(false);
});
