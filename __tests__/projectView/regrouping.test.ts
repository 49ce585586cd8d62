import fc from 'fast-check';
import {groupingsFor} from '../../src/domain/projectView/arrangement';
import {groupEntries} from '../../src/domain/projectView/grouping';
import {regroup} from '../../src/domain/projectView/regrouping';
import {items, TODAY, workshop} from './fixtures';

let made = 0;
function copyOf(index) {
  const entry = items[index % items.length];
  made += 1;
  return {...entry, item: {...entry.item, id: `copy-${made}`}};
}

const copies = length => Array.from({length}, (_, index) => copyOf(index));
const by = grouping => entries =>
  groupEntries(entries, [workshop], grouping, TODAY);
const outline = groups =>
  groups.map(
    ({key, title, entries}) =>
      `${key} ${title}: ${entries.map(({item}) => item.id)}`,
  );

test('after any edits, moves and removals, the groups are those of grouping anew', () => {
  const change = fc.record({
    from: fc.nat(300),
    count: fc.constantFrom(0, 1, 1, 2, 70),
    to: fc.option(fc.nat(300), {freq: 2}),
    fresh: fc.array(fc.nat(), {maxLength: 2}),
  });
  const size = fc.constantFrom(0, 5, 300);
  fc.assert(
    fc.property(size, fc.array(change, {maxLength: 3}), (length, changes) => {
      const before = copies(length);
      const after = [...before];
      for (const {from, count, to, fresh} of changes) {
        const start = from % (after.length + 1);
        const taken = after.splice(start, count, ...fresh.map(copyOf));
        if (to !== null) {
          after.splice(to % (after.length + 1), 0, ...taken);
        }
      }
      for (const grouping of groupingsFor([workshop], {kind: 'followed'})) {
        const group = by(grouping);
        const former = {entries: before, groups: group(before)};
        expect(outline(regroup(former, after, group))).toEqual(
          outline(group(after)),
        );
      }
    }),
    {seed: 9, numRuns: 150},
  );
});

test.each([
  [0, 999],
  [999, 0],
])(
  'a move from %i to %i reads a few entries, and changes one group',
  (from, to) => {
    const before = copies(1000);
    const former = {entries: before, groups: by({by: 'status'})(before)};
    const after = [...before];
    after.splice(to, 0, ...after.splice(from, 1));
    const group = jest.fn(by({by: 'status'}));

    const groups = regroup(former, after, group);

    expect(group.mock.calls.flat(2).length).toBeLessThan(10);
    expect(groups.filter(it => !former.groups.includes(it))).toHaveLength(1);
  },
);
