import fc from 'fast-check';
import {groupEntries} from '../../src/domain/projectView/grouping';
import {
  lostNames,
  unfollowedRenames,
  withCurrentNames,
} from '../../src/domain/projectView/renames';
import {filterToSave} from '../../src/domain/projectView/savedFilter';
import {summarizeView} from '../../src/domain/projectView/summary';
import {EMPTY_FILTER} from '../../src/domain/projectView/viewConfig';
import {
  currentFilter,
  entry,
  laps,
  projectWith,
  run,
  select,
  source,
} from './fixtures';

const STARTS = ['2027-03-01', '2027-03-08', '2027-03-15'];

const projectNamed = name =>
  projectWith(
    name,
    [
      select('Status', ['In work', 'In review', 'Done']),
      select('Size', ['<1d', '1d']),
      laps('Sprint', STARTS),
    ].map(field => ({...field, id: `${name}-${field.id}`})),
  );

const shop = projectNamed('shop');
const yard = projectNamed('yard');

const inShop = [
  entry(shop, 'Hinge', {
    number: 1,
    labels: ['bug'],
    assignees: ['mira'],
    milestone: 'Fair',
    issueType: 'Fault',
    issueTypeId: 'type-1',
    values: {Status: 'In work', Sprint: 'Lap 1', Size: '<1d'},
  }),
  entry(shop, 'Wick', {
    number: 2,
    labels: ['bug', 'docs'],
    assignees: ['ravi'],
    parent: {id: 'Hinge', repository: 'guild/lamps', number: 1},
    values: {Status: 'In review', Sprint: 'Lap 2', Size: '1d'},
  }),
  entry(shop, 'Kiln', {
    number: 1,
    labels: ['bugfix'],
    repo: 'guild/ovens',
    values: {Status: 'Done', Sprint: 'Lap 3'},
  }),
];
const inYard = ['In work', 'In review', 'Done'].map((Status, index) =>
  entry(yard, `Yard${index}`, {values: {Status, Sprint: `Lap ${index + 1}`}}),
);

const sourceOf = entries => ({
  ...source,
  entries,
  projects: [
    ...new Map(entries.map(it => [it.project.id, it.project])).values(),
  ],
});

const saved = (filter, entries = inShop) =>
  filterToSave(
    {
      ...EMPTY_FILTER,
      ...(typeof filter === 'string' ? {query: filter} : filter),
    },
    sourceOf(entries),
  );

/** A copy in which things have other names, and the same ids. */
const renamed = (entries, names) =>
  JSON.parse(JSON.stringify(entries), (key, value) =>
    typeof value === 'string' && !/id$/i.test(key)
      ? (names[value] ?? value)
      : value,
  );

function expectFollowed(filter, before, after) {
  const now = sourceOf(after);
  const current = currentFilter(filter, now);
  expect(run(current, now)).toMatchObject({
    found: run(filter, sourceOf(before)).found,
    problems: [],
  });
  expect(currentFilter(current, now)).toBe(current);
  expect([
    ...unfollowedRenames({filter: current}, now),
    ...lostNames(current, now),
  ]).toEqual([]);
  return current;
}

const LIGHTS = {'guild/lamps': 'guild/lights'};

test.each([
  ['sprint:>"Lap 1"', {'Lap 1': 'Warm up'}, 'sprint:>"Warm up"'],
  ['sprint:"Lap 2" .. "Lap 3"', {'Lap 2': 'Beta'}, 'sprint:Beta.."Lap 3"'],
  ['-sprint:*.."Lap 2"', {'Lap 2': 'B', Sprint: 'Run'}, '-run:*..B'],
  [
    'sprint:<="Lap 1"',
    {'Lap 1': 'Lap 0', 'Lap 2': 'Lap 1'},
    'sprint:<="Lap 0"',
  ],
  ['sprint:>"Lap 1"', {'Lap 1': '🏁 Lap 1'}, 'sprint:>"Lap 1"'],
  ['sprint:"Lap 1"', {'Lap 1': 'Alpha'}, 'sprint:Alpha'],
  ['size:<1d', {'1d': 'A day'}, 'size:<1d'],
  ['-type:fault', {Fault: 'Defect'}, '-type:Defect'],
  ['parent-issue:guild/lamps#1', LIGHTS, 'parent-issue:guild/lights#1'],
  ['repo:guild/lamps', LIGHTS, 'repo:guild/lights'],
  ['-guild/lamps', LIGHTS, '-guild/lights'],
  ['guild/lamps#1', LIGHTS, 'guild/lights#1'],
  [
    'github.com/guild/lamps/issues/1',
    LIGHTS,
    'github.com/guild/lights/issues/1',
  ],
  ['milestone:fair', {Fair: 'May fair'}, 'milestone:"May fair"'],
  ['assignee:@ravi,@me', {ravi: 'rk'}, 'assignee:rk,@me'],
  ['label:bug*', {bug: 'defect'}, 'label:bug*,defect'],
  ['-status:In*', {'In work': 'Doing'}, '-status:In*,Doing'],
  ['status:In*', {Status: 'Stage'}, 'stage:In*'],
])('%s follows the renaming %j', (query, names, expected) => {
  const current = expectFollowed(saved(query), inShop, renamed(inShop, names));
  expect(current.query).toBe(expected);
});

test.each([
  ['sprint:>"Lap 1"', {'Lap 1': 'A'}],
  ['sprint:"Lap 1".."Lap 2"', {'Lap 1': 'A'}],
  ['sprint:"Lap 1".."Lap 2"', {'Lap 1': 'A', 'Lap 2': 'B'}],
  ['-status:Done', {Done: 'Shipped'}],
])('%s follows %j in one project, and then in the other', (query, names) => {
  const before = [...inShop, ...inYard];
  const halfway = [...renamed(inShop, names), ...inYard];
  const filter = expectFollowed(saved(query, before), before, halfway);
  expectFollowed(filter, halfway, renamed(before, names));
});

test.each([
  ['label:bug', {bug: 'defect'}],
  [{label: [{name: 'bug'}]}, {bug: 'defect'}],
  ['label:bu*', {bug: 'defect'}],
  ['guild/lamps', LIGHTS],
])('%j keeps its rows while only some are read again', (filter, names) => {
  const [first, ...stale] = inShop;
  const halfway = [...renamed([first], names), ...stale];
  let current = currentFilter(saved(filter), sourceOf(halfway));
  expect(run(current, sourceOf(halfway)).found).toBe(
    run(filter, sourceOf(inShop)).found,
  );
  current = expectFollowed(current, halfway, halfway);
  expectFollowed(current, halfway, renamed(inShop, names));
});

test('@me finds the viewer after a change of login', () => {
  const entries = renamed(inShop, {mira: 'mira-k'});
  const context = {...sourceOf(entries), viewerId: 'mira'};
  expect(run('assignee:@me', context).found).toBe('Hinge');
});

test('a new name that something else has too is put to the person', () => {
  const now = sourceOf([
    ...renamed(inShop, {'In review': 'Done', Done: 'Shipped'}),
    ...inYard,
  ]);
  const filter = saved('status:"In review"', [...inShop, ...inYard]);

  const current = currentFilter(filter, now);

  expect(current).toBe(filter);
  expect(unfollowedRenames({filter: current}, now)).toEqual([
    '“In review” was renamed “Done”',
  ]);
  const followed = currentFilter(current, now, 'follow');
  expect(followed.query).toBe('status:"In review",Done');
  expect(unfollowedRenames({filter: followed}, now)).toEqual([]);
  const savedAgain = filterToSave(current, now);
  expect(savedAgain.query).toBe(filter.query);
  expect(unfollowedRenames({filter: savedAgain}, now)).toEqual([]);
});

test.each([
  [
    {status: [{name: 'Done'}]},
    {Status: 'Stage'},
    '“status” was renamed “Stage”',
  ],
  [
    `label:bug ${'x'.repeat(1012)}`,
    {bug: 'defect'},
    '“bug” was renamed “defect”',
  ],
])(
  'a rename that the filter has no room for is named (%#)',
  (filter, names, notice) => {
    const now = sourceOf([...renamed(inShop, names), ...inYard]);
    const current = currentFilter(saved(filter, [...inShop, ...inYard]), now);
    expect(unfollowedRenames({filter: current}, now)).toEqual([notice]);
    expect(run(current, now).problems).toEqual([]);
  },
);

test('a name is called lost only if no id can tell what became of it', () => {
  const now = sourceOf(inShop.slice(2));
  const query = 'label:docs parent-issue:guild/lamps#1 assignee:@me and/or';
  expect(lostNames(saved(query), now)).toEqual([
    'No item has the parent “guild/lamps#1”',
  ]);
  // A view from 1.0.0 has no ids.
  expect(lostNames({...EMPTY_FILTER, query: '-label:docs'}, now)).toEqual([
    'No item has the label “docs”',
  ]);
});

describe('a view that is arranged by the names of fields', () => {
  const both = [...inShop, ...inYard];
  const by = name => ({by: 'field', field: {name}});
  const arrangedBy = (size, sprint) => ({
    grouping: by(size),
    swimlanes: by(sprint),
    sort: [
      {...by(size), direction: 'desc'},
      {by: 'title', direction: 'asc'},
    ],
    shownFields: [{by: 'label'}, by(size), by(sprint)],
    sum: by(size),
    dateFields: {start: {name: sprint}, target: {name: sprint}},
  });
  const opened = (arrangement, entries = both) =>
    withCurrentNames(
      {...arrangement, filter: saved('-status:Done', entries)},
      sourceOf(entries),
    );

  test('names a rename in one project, and follows it once the other has too', () => {
    const names = {Size: 'Effort', Sprint: 'Cycle'};
    const halfway = sourceOf([...renamed(inShop, names), ...inYard]);
    const view = withCurrentNames(
      opened(arrangedBy('Size', 'Sprint')),
      halfway,
    );
    expect(view).toMatchObject(arrangedBy('Size', 'Sprint'));
    expect(unfollowedRenames(view, halfway)).toEqual([
      '“size” was renamed “Effort”',
      '“sprint” was renamed “Cycle”',
    ]);

    const now = sourceOf(renamed(both, names));
    const current = withCurrentNames(view, now);
    expect(current).toMatchObject(arrangedBy('Effort', 'Cycle'));
    expect(unfollowedRenames(current, now)).toEqual([]);
    expect(withCurrentNames(current, now)).toBe(current);
  });

  test.each(['Iteration', 'Constructor'])(
    'follows a field that was called %s',
    name => {
      const view = opened(
        arrangedBy('Size', name),
        renamed(both, {Sprint: name}),
      );
      expect(withCurrentNames(view, sourceOf(both))).toMatchObject(
        arrangedBy('Size', 'Sprint'),
      );
    },
  );

  test('moves the folds of a renamed field, and no others', () => {
    const foldsOf = (grouping, entries) =>
      groupEntries(entries, sourceOf(entries).projects, grouping).map(
        ({key}) => [key, true],
      );
    const folded = (name, entries) => ({
      collapsed: Object.fromEntries(
        [by(name), {by: 'status'}, {by: 'repository'}].flatMap(it =>
          foldsOf(it, entries),
        ),
      ),
    });
    const before = renamed(both, {Size: 'Size/effort'});
    const after = renamed(both, {Size: 'Effort', Status: 'Stage'});
    const view = opened(folded('Size/effort', before), before);

    const halfway = sourceOf([...inShop, ...before.slice(inShop.length)]);
    expect(unfollowedRenames(view, halfway)).toEqual([]);
    expect(withCurrentNames(view, sourceOf(after)).collapsed).toEqual(
      folded('Effort', renamed(both, {Size: 'Effort'})).collapsed,
    );
  });

  test('moves the folds of a field whose name ends in a slash and digits', () => {
    const [before, after] = ['Q1/2027', 'Q2/2027'].map(name => {
      const entries = renamed(both, {Size: name});
      const {projects} = sourceOf(entries);
      const groups = groupEntries(entries, projects, by(name));
      const collapsed = Object.fromEntries(groups.map(it => [it.key, true]));
      return {entries, collapsed};
    });

    const view = opened({collapsed: before.collapsed}, before.entries);

    expect(withCurrentNames(view, sourceOf(after.entries)).collapsed).toEqual(
      after.collapsed,
    );
  });

  test('shows a field once when it takes the name that another project uses', () => {
    const view = opened({shownFields: [by('Effort'), by('Size')]}, [
      ...renamed(inShop, {Size: 'Effort'}),
      ...inYard,
    ]);
    const now = sourceOf(renamed(both, {Done: 'Shipped'}));
    expect(withCurrentNames(view, now)).toMatchObject({
      shownFields: [by('Size')],
      filter: {query: '-status:Shipped'},
    });
  });
});

test('a view’s summary calls its fields what they are called now', () => {
  const size = {by: 'field', field: {id: 'shop-field-Size', name: 'Effort'}};
  const view = {filter: EMPTY_FILTER, grouping: size, sort: [size]};
  expect(summarizeView(view, [shop])).toBe(
    'All items · Grouped by Size · Sorted by Size',
  );
});

const QUERIES = [
  'status:Done',
  '-status:Done,"In work"',
  'status:"In review" OR sprint:"Lap 1"',
  'sprint:>"Lap 1"',
  '-sprint:"Lap 1".."Lap 2"',
  'no:size sprint:<="Lap 2"',
  {status: [{name: 'Done'}], iteration: [{name: 'Lap 3'}]},
];

/** Each gets a new name, another's, or its own again. */
const anyRenaming = (names, fresh) =>
  fc.oneof(
    fc.constant({}),
    fc
      .shuffledSubarray([...names, ...fresh], {minLength: names.length})
      .map(now => Object.fromEntries(names.map((name, at) => [name, now[at]]))),
  );
const anyRenames = fc
  .tuple(
    anyRenaming(['In work', 'In review', 'Done'], ['Shipped']),
    anyRenaming(['Lap 1', 'Lap 2', 'Lap 3'], ['A', 'B']),
    anyRenaming(['Status', 'Size', 'Sprint'], ['Stage']),
  )
  .map(parts => Object.assign({}, ...parts));

test('after any renames in two projects, a view finds the same or says why not', () => {
  const before = [...inShop, ...inYard];
  fc.assert(
    fc.property(
      fc.constantFrom(...QUERIES),
      anyRenames,
      anyRenames,
      (query, ofShop, ofYard) => {
        const now = sourceOf([
          ...renamed(inShop, ofShop),
          ...renamed(inYard, ofYard),
        ]);
        const current = currentFilter(saved(query, before), now);
        const {found, problems} = run(current, now);
        const notices = [
          ...problems,
          ...unfollowedRenames({filter: current}, now),
        ];
        expect(currentFilter(current, now)).toBe(current);
        return (
          notices.length > 0 || found === run(query, sourceOf(before)).found
        );
      },
    ),
    {seed: 14, numRuns: 300},
  );
});
