import fc from 'fast-check';
import {
  placementForDraft,
  placementForMove,
} from '../../src/domain/projectItem/placement';
import {
  arrangementLabel,
  groupingsFor,
  resolveGrouping,
  sortsFor,
} from '../../src/domain/projectView/arrangement';
import {groupEntries} from '../../src/domain/projectView/grouping';
import {sortEntries} from '../../src/domain/projectView/sorting';
import {
  entry,
  items,
  namesOf,
  projectWith,
  select,
  TODAY,
  workshop,
} from './fixtures';

const STATUS = {by: 'status'};
const PHASE = {by: 'field', field: {name: 'Phase'}};
const FOLLOWED = {kind: 'followed'};

const garden = projectWith('Garden', [
  select(' status', ['Backlog', 'todo', 'Review', 'Done'], {ids: 'garden-'}),
  select('Phase', ['Sow', 'Reap']),
]);
const shed = projectWith('Shed', [select('Phase', ['Sow'], {ids: 'shed-'})]);

const outline = groups =>
  groups.map(({title, entries}) => `${title}: ${namesOf(entries)}`.trim());
const groupCalled = (name, projects, grouping, entries = []) =>
  groupEntries(entries, projects, grouping).find(({title}) => title === name);

test.each([
  [
    'status',
    [
      'Todo: Hinge',
      'In Progress: Wick',
      'Done: Kiln Polish',
      'No status: Shade Sketch Hidden',
    ],
  ],
  [
    'assignee',
    [
      'mira: Hinge',
      'mira, ravi: Wick',
      'ravi: Polish',
      'No assignee: Kiln Shade Sketch Hidden',
    ],
  ],
  [
    'milestone',
    [
      'Spring fair: Hinge',
      'No milestone: Wick Kiln Polish Shade Sketch Hidden',
    ],
  ],
  [
    'repository',
    [
      'guild/lamps: Hinge Wick Polish Shade',
      'guild/ovens: Kiln',
      'No repository: Sketch Hidden',
    ],
  ],
])('items group by %s, with the rest last', (by, expected) => {
  expect(outline(groupEntries(items, [workshop], {by}))).toEqual(expected);
});

test('an iteration that is over shows only while it has items', () => {
  const titles = entries =>
    groupEntries(entries, [workshop], {by: 'iteration'}, TODAY).map(
      it => it.title,
    );
  expect(titles([])).toEqual(['Lap 2', 'Lap 3', 'Lap 4', 'No iteration']);
  expect(titles(items)[0]).toBe('Lap 1');
});

test('several projects’ options merge by name, each keeping its order', () => {
  const entries = [
    items[0],
    entry(garden, 'Weed', {values: {' status': 'todo'}}),
    entry(shed, 'Tidy'),
  ];
  expect(
    outline(groupEntries(entries, [workshop, garden, shed], STATUS)),
  ).toEqual([
    'Backlog:',
    'Todo: Hinge Weed',
    'In Progress:',
    'Review:',
    'Done:',
    'No status: Tidy',
  ]);
});

test('an item whose option was deleted has no status', () => {
  const entries = [entry(workshop, 'Stray', {values: {Status: 'Parked'}})];
  expect(outline(groupEntries(entries, [workshop], STATUS)).at(-1)).toBe(
    'No status: Stray',
  );
});

test('a project without Status is one list, and offers its other selects', () => {
  expect(resolveGrouping([STATUS], [shed])).toEqual({by: 'none'});
  const offered = groupingsFor([shed], {kind: 'project'}).map(arrangementLabel);
  expect(offered[0]).toBe('Phase');
  expect(offered).not.toContain('Status');
});

test('a grouping that a project lacks gives way to status', () => {
  expect(resolveGrouping([PHASE], [workshop])).toEqual(STATUS);
});

describe('moving into a group', () => {
  const projects = [workshop, garden, shed];

  test('writes each project’s own option', () => {
    const done = groupCalled('Done', projects, STATUS);
    expect(placementForMove(done, workshop).write.value).toEqual({
      type: 'single_select',
      optionId: 'Done',
    });
    expect(placementForMove(done, garden).write.value).toEqual({
      type: 'single_select',
      optionId: 'garden-Done',
    });
  });

  test('writes only the field that items are grouped by', () => {
    expect(
      placementForMove(groupCalled('Reap', projects, PHASE), garden).write,
    ).toEqual({
      field: garden.fields[1],
      value: {type: 'single_select', optionId: 'Reap'},
    });
  });

  test('clears the field for “No status”', () => {
    expect(
      placementForMove(groupCalled('No status', projects, STATUS), workshop)
        .write,
    ).toEqual({
      field: workshop.fields[0],
      value: undefined,
    });
  });

  test('says why a project’s item can’t go there', () => {
    const review = groupCalled('Review', projects, STATUS);
    expect(placementForMove(review, workshop).reason).toBe(
      'Workshop has no status “Review”.',
    );
    expect(placementForMove(review, shed).reason).toBe(
      'Shed has no status field.',
    );
  });

  test('is refused for repositories, though a draft can start without one', () => {
    const [lamps, , none] = groupEntries(items, [workshop], {by: 'repository'});
    expect(placementForMove(none, workshop).ok).toBe(false);
    expect(placementForDraft(lamps, workshop).ok).toBe(false);
    expect(placementForDraft(none, workshop)).toEqual({ok: true});
  });
});

test('no grouping or sort loses or repeats an item', () => {
  const name = fc.constantFrom(
    'Todo',
    'todo',
    ' Todo',
    'Done',
    'No status',
    '',
    'constructor',
  );
  const facts = fc.record({
    kind: fc.constantFrom('issue', 'draft', 'redacted'),
    assignees: fc.subarray(['mira', 'Mira', 'ravi']),
    milestone: name,
    values: fc.record(
      {Status: name, Phase: name, Points: fc.constantFrom(0, -0, -2, 1.5)},
      {requiredKeys: []},
    ),
  });
  const plan = fc.record({
    field: fc.constantFrom('Status', 'Phase'),
    options: fc.uniqueArray(name),
    rows: fc.array(facts),
  });

  fc.assert(
    fc.property(fc.array(plan, {maxLength: 4}), plans => {
      const projects = plans.map(({field, options}, index) =>
        projectWith(`P${index}`, [select(field, options), workshop.fields[3]]),
      );
      const entries = plans.flatMap(({rows}, index) =>
        rows.map((row, place) =>
          entry(projects[index], `${index}-${place}`, row),
        ),
      );
      const idsOf = list => list.map(({item}) => item.id).sort();

      for (const grouping of groupingsFor(projects, FOLLOWED)) {
        const groups = groupEntries(entries, projects, grouping);
        expect(idsOf(groups.flatMap(group => group.entries))).toEqual(
          idsOf(entries),
        );
        expect(new Set(groups.map(({key}) => key)).size).toBe(groups.length);
      }
      for (const subject of sortsFor(projects, FOLLOWED)) {
        const sorted = sortEntries(entries, projects, [
          {...subject, direction: 'desc'},
        ]);
        expect(idsOf(sorted)).toEqual(idsOf(entries));
      }
    }),
    {seed: 4, numRuns: 150},
  );
});
