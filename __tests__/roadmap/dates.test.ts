import {dateFieldsOf} from '../../src/domain/roadmap/dateFields';
import {
  iterationTracksOf,
  milestoneMarksOf,
} from '../../src/domain/roadmap/markers';
import {movableEndsOf, planShift} from '../../src/domain/roadmap/shift';
import {A_WEEK_LATER, readAmount} from '../../src/domain/roadmap/shiftAmount';
import {spanOf, spanText} from '../../src/domain/roadmap/span';
import {
  extentOf,
  ticksIn,
  TIMELINE_WIDTH,
  timelineOf,
} from '../../src/domain/roadmap/timeline';

const TODAY = '2028-02-15';

const dateField = name => ({
  id: name,
  name,
  type: 'date',
  options: [],
  iterations: [],
});
const sprints = (...days) => ({
  ...dateField('Sprint'),
  type: 'iteration',
  iterations: days.map((startDate, index) => ({
    id: `s${index + 1}`,
    title: `Sprint ${index + 1}`,
    startDate,
    duration: 14,
  })),
});
const SPRINT = sprints('2028-02-07', '2028-02-21', '2028-03-13');
const projectWith = (...fields) => ({
  fields: fields.map(it => (it.id ? it : dateField(it))),
});
const PROJECT = projectWith('Start', 'Due', SPRINT);
const FIELDS = dateFieldsOf(PROJECT);

function entryWith(values, project = PROJECT) {
  const fieldValues = Object.fromEntries(
    Object.entries(values).map(([id, value]) => [
      id,
      id === 'Sprint'
        ? {type: 'iteration', iterationId: value}
        : {type: 'date', date: value},
    ]),
  );
  return {project, item: {type: 'draft', fieldValues}};
}

test.each([
  [['Reviewed', 'Due', 'Start date', SPRINT], 'Start date', 'Due'],
  [['Reviewed', 'Due', SPRINT], 'Due', 'Due'],
  [['Reviewed', SPRINT], 'Sprint', 'Sprint'],
  [['Beginn', 'Frist'], 'Beginn', 'Frist'],
  [[], undefined, undefined],
])('guess %#: the fields that bars come from', (fields, start, target) => {
  const guess = dateFieldsOf(projectWith(...fields));
  expect([guess?.start.name, guess?.target.name]).toEqual([start, target]);
});

test('a project that lacks the chosen fields uses its own', () => {
  const choice = {start: {name: 'sprint'}, target: {name: 'Due'}};

  expect(dateFieldsOf(PROJECT, choice).start.name).toBe('Sprint');
  expect(dateFieldsOf(projectWith('Start', 'Due'), choice).start.name).toBe(
    'Start',
  );
});

const DATED = {Start: '2028-02-21', Due: '2028-02-25'};

test.each([
  [DATED, 7, 'whole', 'Feb 28 – Mar 3', ['Start', 'Due']],
  [
    {...DATED, Sprint: 's1'},
    -53,
    'whole',
    'Dec 30, 2027 – Jan 3',
    ['Start', 'Due'],
  ],
  [DATED, -3, 'start', 'Feb 18 – 25', ['Start']],
  [DATED, 30, 'start', 'Feb 25', ['Start']],
  [DATED, -30, 'target', 'Feb 21', ['Due']],
  [{Due: '2028-02-25'}, 4, 'whole', 'Feb 29', ['Due']],
  [{Due: '2028-02-25'}, -4, 'start', 'Feb 21 – 25', ['Start']],
  [{Sprint: 's1'}, 7, 'whole', 'Sprint 1', []],
  [{Sprint: 's1'}, 8, 'whole', 'Sprint 2', ['Sprint']],
  [{Sprint: 's2'}, 14, 'whole', 'Sprint 3', ['Sprint']],
])('%j moved %i days by its %s is %s', (values, days, grip, text, written) => {
  const {after, writes} = planShift(entryWith(values), FIELDS, days, grip);

  expect(spanText(after, TODAY)).toBe(text);
  expect(writes.map(({field}) => field.name)).toEqual(written);
});

test('what can’t be shifted says why', () => {
  const refusalOf = (values, project = PROJECT) =>
    planShift(entryWith(values, project), dateFieldsOf(project), 14).refusal;
  const ofIssues = projectWith({...dateField('Due'), issueFieldId: 'due'});

  expect(refusalOf({})).toBe('It has no dates.');
  expect(refusalOf({Sprint: 's3'})).toBe('There is no iteration at that time.');
  expect(refusalOf({Due: TODAY}, ofIssues)).toBe('Only issues can have Due.');
});

test.each([
  [DATED, ['start', 'target']],
  [{Due: TODAY}, ['start']],
  [{Sprint: 's1'}, []],
  [{Start: DATED.Due, Due: DATED.Start}, []],
])('%j can be stretched at %j', (values, ends) => {
  expect(movableEndsOf(entryWith(values).item, FIELDS)).toEqual(ends);
});

test('a mistyped year makes no bar wider than the timeline', () => {
  const {item} = entryWith({Start: '0208-01-01', Due: '9999-12-31'});

  expect(extentOf(timelineOf('week', TODAY), spanOf(item, FIELDS))).toEqual({
    left: 0,
    width: TIMELINE_WIDTH,
  });
});

test.each([
  ['week', ['Su 27', 'Mo 28', 'Tu 29', 'We 1']],
  ['month', ['Feb 21', 'Feb 28']],
  ['quarter', ['Feb 2028', 'Mar 2028']],
])('a %s is labelled %j', (zoom, labels) => {
  const ticks = ticksIn({start: '2028-02-27', target: '2028-03-01'}, zoom);
  expect(ticks.map(({label}) => label)).toEqual(labels);
});

test('projects get a track each only if their iterations differ', () => {
  const named = (id, field) => ({...projectWith(field), id, title: id});
  const labelsOf = other =>
    iterationTracksOf([named('A', SPRINT), named('B', other)]).map(
      ({label}) => label,
    );

  expect(labelsOf(SPRINT)).toEqual(['Sprint']);
  expect(labelsOf(sprints('2028-03-06'))).toEqual(['A', 'B']);
});

test('milestones due on one day share a mark, by the date that was read last', () => {
  const entries = [
    ['a', 'Beta', '2028-02-01T00:00:00Z', '2028-01-01'],
    ['a', 'Beta', '2028-03-01T00:00:00Z', '2028-01-02'],
    ['b', 'Docs', '2028-03-01T08:00:00Z', '2028-01-01'],
    ['c', 'Someday', null, '2028-01-01'],
  ].map(([id, title, dueOn, updatedAt]) => ({
    content: {updatedAt, milestone: {id, title, dueOn}},
  }));

  expect(milestoneMarksOf(entries)).toEqual([
    {day: '2028-03-01', title: 'Beta, Docs'},
  ]);
});

test.each([
  [' 2 ', 14],
  ['٣', 21],
  ['1,5', undefined],
  ['0', undefined],
  ['1000', undefined],
  ['', undefined],
])('“%s” weeks are %s days', (typed, days) => {
  expect(readAmount({...A_WEEK_LATER, typed})?.days).toBe(days);
});
