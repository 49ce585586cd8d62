import fc from 'fast-check';
import {
  cardsOf,
  columnAt,
  slotAt,
  wideGeometryOf,
} from '../../src/components/projectView/layouts/board/columnModel';
import {placeAfter} from '../../src/domain/lists';
import {
  nearestSlot,
  positionFor,
  slotsFor,
} from '../../src/domain/projectItem/slots';
import {entryOf, idsOf, projectOf} from './boardFixtures';

const projects = [projectOf('Shed'), projectOf('Garden')];
const [a, b, c, d] = [...'abcd'].map(id => entryOf(id, projects[0]));

test('a dragged card leaves its column for its gap, and other columns keep their array', () => {
  const gap = {entry: a, groupKey: 'doing', index: 1};
  const done = {key: 'done', entries: []};

  expect(cardsOf({key: 'todo', entries: [a, b]}, gap)).toEqual([b]);
  expect(cardsOf({key: 'doing', entries: [c, d]}, gap)).toEqual([c, a, d]);
  expect(cardsOf({key: 'doing', entries: [a, c, d]}, gap)).toEqual([c, a, d]);
  expect(cardsOf(done, undefined)).toBe(done.entries);
});

test.each([
  [-30, -1, 10],
  [49, -1, 10],
  [51, -1, 11],
  [900, -1, 13],
  [110, 11, 11],
  [190, 11, 11],
  [251, 11, 12],
  [51, 3, 10],
])('at %d points, with the gap at %d, the slot is %d', (y, gapIndex, slot) => {
  const frames = Array.from({length: 13}, (_, index) => ({
    y: (index - 10) * 100,
    height: 100,
  }));
  expect(slotAt(y, frames, gapIndex)).toBe(slot);
});

test('columns keep their chosen width, unless a little less makes them all fit', () => {
  const widthOf = count => wideGeometryOf(1120, 280, count).stride - 12;
  expect([2, 4, 5].map(widthOf)).toEqual([280, 263, 280]);
});

test('a point beside the board belongs to the nearest column', () => {
  const geometry = wideGeometryOf(1120, 280, 3);
  expect([-50, 301, 303, 5_000].map(x => columnAt(x, geometry, 3))).toEqual([
    0, 0, 1, 2,
  ]);
});

test('no position is written where a card lands anyway, or while the view is sorted', () => {
  const entries = [a, b, c, d];
  const byPosition = slotsFor(b, [a, d], {entries, sort: []});
  const sorted = slotsFor(b, [a, d], {entries, sort: [{by: 'title'}]});

  expect([0, 1, 2].map(slot => positionFor(byPosition, slot))).toEqual([
    {afterId: null},
    undefined,
    {afterId: 'd'},
  ]);
  expect([0, 1, 2].map(slot => positionFor(sorted, slot))).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test('a dropped card ends up exactly in its gap, also among several projects', () => {
  const cards = fc.array(
    fc.record({project: fc.nat(1), isInColumn: fc.boolean()}),
    {minLength: 1, maxLength: 12},
  );
  fc.assert(
    fc.property(cards, fc.nat(), fc.nat(12), (seeds, pick, wanted) => {
      const sorted = [...seeds].sort((x, y) => x.project - y.project);
      const entries = sorted.map(({project}, place) =>
        entryOf(`card${place}`, projects[project]),
      );
      const members = entries.filter((_, place) => sorted[place].isInColumn);
      const entry = entries[pick % entries.length];

      const slots = slotsFor(entry, members, {entries, sort: []});
      const gap = {
        entry,
        groupKey: 'column',
        index: nearestSlot(slots, wanted),
      };
      const shown = idsOf(cardsOf({key: 'column', entries: members}, gap));
      const position = positionFor(slots, wanted);
      const after = projects.flatMap(project => {
        const ids = idsOf(entries.filter(other => other.project === project));
        return position && project === entry.project
          ? placeAfter(ids, entry.item.id, position.afterId)
          : ids;
      });

      expect(after.filter(id => shown.includes(id))).toEqual(shown);
    }),
    {seed: 7, numRuns: 500},
  );
});
