import {
  columnsAt,
  tableGeometryOf,
} from '../../src/components/projectView/layouts/table/columnModel';
import {nextSort} from '../../src/domain/projectView/headerSort';
import {nestSubIssues} from '../../src/domain/projectView/nesting';
import {fieldsFor} from '../../src/domain/projectView/shownFields';
import {entryOf, fieldOf, projectOf} from './boardFixtures';

describe('sub-issues', () => {
  /** "b<a" is b with the parent a. A capital letter is that issue in another project. */
  function issue(text) {
    const [id, parentId] = text.split('<');
    const contentId = id.toLowerCase();
    const project = projectOf(id === contentId ? 'Shed' : 'Barn');
    const entry = entryOf(
      id,
      project,
      {},
      {parent: parentId && {id: parentId}},
    );
    return {...entry, item: {...entry.item, contentId}};
  }

  test.each([
    ['follow their parent, in their own order', 'c<a x b<a a', 'x a -c -b'],
    ['nest several levels deep', 'c<b b<a a d<a', 'a -b --c -d'],
    ['stay put when the parent is in another group', 'x b<a | a', 'x b | a'],
    ['go under the parent in their own project', 'a A B<a b<a', 'a -b A -B'],
    ['are all listed when parents form a loop', 'a<b b<a x', 'x a -b'],
  ])('%s', (_, given, shown) => {
    const {groups, depths} = nestSubIssues(
      given.split(' | ').map(group => ({entries: group.split(' ').map(issue)})),
    );
    const drawn = ({item: {id}}) => '-'.repeat(depths.get(id) ?? 0) + id;
    expect(
      groups.map(({entries}) => entries.map(drawn).join(' ')).join(' | '),
    ).toBe(shown);
  });
});

test('taps on a header sort, reverse, then go back to position', () => {
  const cost = {by: 'field', field: {id: 'cost', name: 'Cost'}};
  const first = nextSort([{by: 'title', direction: 'desc'}], cost);
  const second = nextSort(first, cost);
  expect([first, second, nextSort(second, cost)]).toEqual([
    [{...cost, direction: 'asc'}],
    [{...cost, direction: 'desc'}],
    [],
  ]);
});

describe('columns', () => {
  const shed = projectOf(
    'Shed',
    Array.from({length: 50}, (_, index) => fieldOf(`N${index}`, 'number')),
  );
  const fields = fieldsFor([shed], {kind: 'followed'}).slice(0, 50);

  test('leave the title the room that they don’t need', () => {
    expect(tableGeometryOf(fields.slice(0, 2), [shed], 1000, 1)).toMatchObject({
      titleWidth: 824,
      totalWidth: 1000,
    });
  });

  test.each([
    [0, 'N0', 'N4'],
    [1760, 'N17', 'N24'],
    [99_999, 'N45', 'N49'],
  ])('at an offset of %d are mounted from %s to %s', (offset, first, last) => {
    const columns = columnsAt(tableGeometryOf(fields, [shed], 390, 1), offset);
    expect([columns[0].label, columns.at(-1).label]).toEqual([first, last]);
  });
});
