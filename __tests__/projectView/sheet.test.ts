import {statusFieldOf} from '../../src/domain/project/fields';
import {
  goneChoices,
  offersFor,
  withReplacement,
} from '../../src/domain/projectView/choices';
import {choosing, fieldCriteria} from '../../src/domain/projectView/criteria';
import {activeChoices, viewFlaws} from '../../src/domain/projectView/summary';
import {EMPTY_FILTER} from '../../src/domain/projectView/viewConfig';
import {
  entry,
  items,
  laps,
  projectWith,
  run,
  select,
  TODAY,
  workshop,
} from './fixtures';

const inWorkshop = {
  scope: {kind: 'project', projectId: workshop.id},
  projects: [workshop],
  entries: items,
  today: TODAY,
};

const pick = (criterion, names, source = inWorkshop) =>
  choosing(
    EMPTY_FILTER,
    criterion,
    offersFor(criterion, source)
      .map(({choice}) => choice)
      .filter(({name}) => names.includes(name)),
  );

const [areas] = fieldCriteria([workshop], inWorkshop.scope);

test.each([
  [{types: ['draft']}, 'Sketch'],
  [{types: ['pull_request', 'draft'], states: ['open']}, 'Shade Sketch'],
  [{states: ['closed']}, 'Kiln Polish'],
  [pick('status', ['Todo', 'No status']), 'Hinge Shade Sketch Hidden'],
  [pick('assignee', ['Me']), 'Hinge Wick'],
  [{...pick('label', ['bug', 'docs']), query: 'burns'}, 'Wick'],
  [pick('milestone', ['Spring fair']), 'Hinge'],
  [pick('iteration', ['Current', 'Lap 1']), 'Hinge Kiln'],
  [pick('iteration', ['No iteration']), 'Shade Sketch Hidden'],
  [pick(areas, ['Wood', 'Glass']), 'Hinge Polish'],
  [{...pick(areas, ['No Areas']), types: ['issue']}, 'Wick Kiln'],
  [{flags: ['blocked']}, 'Wick'],
  [{updated: 'today'}, 'Hinge'],
  [{updated: 'week'}, 'Hinge Wick Kiln'],
  [{updated: 'notMonth'}, 'Polish Shade Sketch Hidden'],
])('the sheet’s %j finds %s', (filter, found) => {
  expect(run(filter)).toMatchObject({found, problems: []});
});

test('a picked name is never read as syntax', () => {
  const entries = [
    entry(workshop, 'Starred', {labels: ['a*']}),
    entry(workshop, 'Plain', {labels: ['ab']}),
  ];
  expect(run({label: [{name: 'a*'}]}, {entries}).found).toBe('Starred');
});

test('hidden closed items are counted, and come back when asked for by name', () => {
  const hiding = {showClosed: false};
  expect(run('status:done', hiding)).toMatchObject({
    found: '',
    hiddenClosedCount: 2,
  });
  expect(run('is:merged', hiding).found).toBe('Polish');
  expect(run({states: ['closed']}, hiding).found).toBe('Kiln Polish');
});

test('over several projects, statuses go by name', () => {
  const other = projectWith('Other', [
    select('status ', ['TODO'], {ids: 'other-'}),
  ]);
  const entries = [
    ...items,
    entry(other, 'Elsewhere', {values: {'status ': 'TODO'}}),
  ];
  const source = {
    ...inWorkshop,
    scope: {kind: 'followed'},
    projects: [workshop, other],
    entries,
  };
  expect(run(pick('status', ['Todo'], source), {entries}).found).toBe(
    'Hinge Elsewhere',
  );
});

test('a renamed option keeps its filter, under the new name', () => {
  const filter = {...EMPTY_FILTER, ...pick('status', ['Todo'])};
  const renamed = projectWith('Workshop', [select('Status', ['Todo'])]);
  const entries = [entry(renamed, 'Hinge', {values: {Status: 'Todo'}})];
  renamed.fields[0].options[0].name = 'Up next';

  expect(run(filter, {entries}).found).toBe('Hinge');
  expect(goneChoices(filter, [renamed])).toEqual([]);
  expect(activeChoices(filter, [renamed])).toMatchObject([
    {label: 'Status: Up next'},
  ]);
});

test('an iteration that came back with a new id is gone, and its namesake is offered', () => {
  const filter = {...EMPTY_FILTER, iteration: [{id: 'lap-a', name: 'Lap 2'}]};
  expect(run(filter).found).toBe('');

  const [gone] = goneChoices(filter, [workshop]);
  expect(run(withReplacement(filter, gone, [gone.namesake])).found).toBe(
    'Hinge',
  );
});

test('a view names the deleted options and fields that it relies on', () => {
  const view = {
    scope: inWorkshop.scope,
    filter: {
      ...EMPTY_FILTER,
      query: 'hinge areas:tin',
      status: [{id: 'parked', name: 'Parked'}],
    },
    grouping: {by: 'field', field: {id: 'phase', name: 'Phase'}},
    sort: [{by: 'field', field: {name: 'points'}, direction: 'asc'}],
  };
  expect(viewFlaws(view, [workshop])).toEqual([
    'The status “Parked” is gone',
    'The field “Phase” is gone',
    'Unknown value “tin”',
  ]);
});

test('iterations that are all over can be picked, and none is current', () => {
  const projects = [
    projectWith('Old', [laps('Lap', ['2026-01-01', '2026-01-08'])]),
  ];
  const offers = offersFor('iteration', {...inWorkshop, projects});
  expect(
    offers.map(({choice, iteration}) => [choice.name, iteration?.title]),
  ).toEqual([
    ['Current', undefined],
    ['Next', undefined],
    ['Previous', 'Lap 2'],
    ['Lap 2', 'Lap 2'],
    ['Lap 1', 'Lap 1'],
    ['No iteration', undefined],
  ]);
});

test('nothing finished is blocked or overdue, and nothing is overdue on its day', () => {
  const late = {'Due date': '2027-03-09'};
  const entries = [
    entry(workshop, 'Late', {values: late}),
    entry(workshop, 'Due', {values: {'Due date': TODAY}}),
    entry(workshop, 'Stuck', {blockedBy: 2}),
    entry(workshop, 'Closed', {state: 'closed', blockedBy: 1, values: late}),
    entry(workshop, 'Done', {kind: 'draft', values: {...late, Status: 'Done'}}),
  ];
  expect(run('is:overdue', {entries}).found).toBe('Late');
  expect(run({flags: ['blocked', 'overdue']}, {entries}).found).toBe(
    'Late Stuck',
  );
});

test('overdue goes by the status that was chosen as done', () => {
  const entries = ['Todo', 'Done'].map(Status =>
    entry(workshop, Status, {values: {'Due date': '2027-03-09', Status}}),
  );
  const {id} = statusFieldOf(workshop).options.find(
    ({name}) => name === 'Todo',
  );
  const doneChoices = {[workshop.id]: {optionId: id}};
  expect(run('is:overdue', {entries, doneChoices}).found).toBe('Done');
});

test('a view of Followed doesn’t blame GitHub for a status that no followed project has', () => {
  const view = {
    scope: {kind: 'followed'},
    filter: {...EMPTY_FILTER, status: [{name: 'Parked'}]},
  };
  expect(viewFlaws(view, [workshop])).toEqual([
    'No followed project has the status “Parked”',
  ]);
});

test('replacing a status with nothing leaves the filter as narrow as it was', () => {
  const filter = {...EMPTY_FILTER, status: [{id: 'parked', name: 'Parked'}]};
  const [gone] = goneChoices(filter, [workshop]);
  expect(withReplacement(filter, gone, [])).toEqual(filter);
});
