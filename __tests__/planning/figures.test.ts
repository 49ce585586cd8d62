import {projectBurnUp, sprintBurnUp} from '../../src/domain/planning/burnUp';
import {
  capacityIn,
  excessOf,
  NO_CAPACITY,
  readCapacity,
  sprintLoadsOf,
  withCapacity,
} from '../../src/domain/planning/capacity';
import {
  finishedAtOf,
  measureOf,
  progressOf,
  tallyOf,
} from '../../src/domain/planning/figures';
import {
  backlogOf,
  scheduleText,
  sprintsAfter,
  sprintsOf,
  sprintsToMention,
  velocityOf,
  withUsefulMeasure,
} from '../../src/domain/planning/sprints';
import {
  DONE,
  entryWith,
  inZone,
  MEASURE,
  projectWith,
  SPRINTS,
  sprintsOn,
} from './fixtures';

const closedAt = '2027-03-12T12:00:00Z';
const statusAt = '2027-03-15T12:00:00Z';
const idsOf = sprints => sprints.map(({iteration}) => iteration.id);
const lineOf = ({points}) => points.map(({done, scope}) => `${done}/${scope}`);

// 5 + 3 + 2 are finished, of 5 + 3 + 2 + 8 + 1.5. The last three don't count.
const FIRST_SPRINT = [
  {points: 5, closedAt, logins: ['mira'], archived: true},
  {points: 3, status: DONE, statusAt, logins: ['mira', 'ravi']},
  {points: 2, closedAt, sprintAt: '2027-03-14T12:00:00Z', logins: ['ravi']},
  {points: 8, logins: ['mira', 'ravi', 'lena', 'Jonas']},
  {points: 1.5, sprintAt: '2027-03-16T12:00:00Z'},
  {},
  {points: 13, closedAt, stateReason: 'not_planned', status: DONE},
  {points: 13, closedAt, kind: 'pull_request'},
  {points: 13, archived: true},
].map(seed => ({sprint: '1', ...seed}));

test.each([
  [{closedAt, stateReason: 'completed', statusAt}, 'finished', closedAt],
  [{closedAt}, 'finished', closedAt],
  [{closedAt, kind: 'pull_request', state: 'merged'}, 'finished', closedAt],
  [{status: DONE, statusAt}, 'finished', statusAt],
  [
    {status: DONE, statusAt, kind: 'draft', state: 'draft'},
    'finished',
    statusAt,
  ],
  [{status: DONE, closedAt, stateReason: 'not_planned'}, 'dropped', undefined],
  [{status: DONE, closedAt, stateReason: 'duplicate'}, 'dropped', undefined],
  [{status: DONE, closedAt, kind: 'pull_request'}, 'dropped', undefined],
  [{status: 'Review', stateReason: 'reopened'}, 'unfinished', undefined],
])('%j is %s', (seed, progress, time) => {
  expect(progressOf(entryWith(seed), MEASURE)).toBe(progress);
  expect(finishedAtOf(entryWith(seed), MEASURE)).toBe(time);
});

test.each([
  [['Not done', ':tada: Done '], undefined, ':tada: Done '],
  [['Todo', 'Shipped'], undefined, undefined],
  [['Shipped', 'Done'], {optionId: 'Shipped'}, 'Shipped'],
  [['Todo', 'Done'], {optionId: 'deleted'}, 'Done'],
  [['Todo', 'Done'], {}, undefined],
])(
  'among %j with the choice %j, the done status is %s',
  (names, done, name) => {
    expect(measureOf(projectWith(names), {done}).doneOption?.name).toBe(name);
  },
);

test('a sprint’s figures match the sums made by hand', () => {
  const sprints = sprintsOn('2027-03-16', FIRST_SPRINT);
  const [sprint] = sprints;
  expect(sprint).toMatchObject({done: 10, scope: 19.5, timing: 'current'});
  expect(sprint.unweighted).toHaveLength(1);
  expect(
    sprintLoadsOf(sprint, sprints).map(it => [
      it.person?.login,
      it.done,
      it.scope,
    ]),
  ).toEqual([
    ['Jonas', 0, 2],
    ['lena', 0, 2],
    ['mira', 6.5, 8.5],
    ['ravi', 3.5, 5.5],
    [undefined, 0, 1.5],
  ]);
  expect(sprintLoadsOf(sprints[1], sprints).map(it => it.scope)).toEqual([
    0, 0, 0, 0,
  ]);
  expect(
    inZone('UTC', () => lineOf(sprintBurnUp(sprint, '2027-03-16'))),
  ).toEqual(['0/16', '5/16', '5/16', '7/18', '10/18', '10/19.5']);
});

test.each([
  // The night after the clocks went forward, and then the sprint's last minute.
  ['America/Los_Angeles', '2027-03-15T06:59:59Z', '2027-03-14'],
  ['America/Los_Angeles', '2027-03-15T07:00:00Z', '2027-03-15'],
  ['America/Los_Angeles', '2027-03-18T06:59:59Z', '2027-03-17'],
  ['America/Los_Angeles', '2027-03-18T07:00:00Z', undefined],
  ['Pacific/Kiritimati', '2027-03-12T10:00:00Z', '2027-03-13'],
  ['Etc/GMT+12', '2027-03-12T10:00:00Z', '2027-03-11'],
])('in %s, what was closed at %s is done on %s', (zone, time, day) => {
  const [sprint] = sprintsOn('2027-03-20', [
    {sprint: '1', points: 1, closedAt: time},
  ]);
  const {points} = inZone(zone, () => sprintBurnUp(sprint, '2027-03-20'));
  expect(points).toHaveLength(7);
  expect(points.find(({done}) => done > 0)?.day).toBe(day);
  expect(sprint.done).toBe(1);
});

test('in a break no sprint is current, and leftovers go to the one after it', () => {
  const today = '2027-03-28';
  const entries = [{title: 'Loose'}, {sprint: '2'}, ...FIRST_SPRINT].map(
    entryWith,
  );
  const sprints = sprintsOf(entries, SPRINTS, MEASURE, today);
  expect(sprints.map(sprint => scheduleText(sprint, today))).toEqual([
    'Mar 11 – 17 · Ended',
    'Apr 1 – 7 · Starts in 4 days',
    'Apr 8 – May 5 · Starts in 11 days',
  ]);
  expect(idsOf(sprintsToMention(sprints))).toEqual(['1', '2']);
  expect(idsOf(sprintsAfter(sprints, sprints[0]))).toEqual(['2', '3']);
  expect(backlogOf(tallyOf(entries, MEASURE), sprints)).toEqual([
    ...entries.slice(5, 8),
    entries[0],
  ]);
});

test.each([
  ['2027-03-10', 'Starts tomorrow'],
  ['2027-03-11', '7 days left'],
  ['2027-03-17', 'Last day'],
  ['2027-03-18', 'Ended'],
])('on %s the first sprint reads “%s”', (today, text) => {
  expect(scheduleText(sprintsOn(today, [])[0], today)).toBe(
    `Mar 11 – 17 · ${text}`,
  );
});

test('velocity averages the ended sprints that had items', () => {
  const seeds = [...FIRST_SPRINT, {sprint: '3', points: 5, closedAt}];
  expect(velocityOf(sprintsOn('2027-03-17', seeds))).toBeUndefined();
  expect(velocityOf(sprintsOn('2027-05-05', seeds)).average).toBe(10);
  expect(velocityOf(sprintsOn('2027-05-06', seeds)).average).toBe(7.5);
});

test('a sprint without estimates counts its items', () => {
  const [sprint] = sprintsOn('2027-03-16', [
    {sprint: '1', closedAt},
    {sprint: '1'},
  ]);
  expect(withUsefulMeasure(sprint)).toMatchObject({done: 1, scope: 2});
});

test('a project’s burn-up runs from its first item, in at most 60 points', () => {
  const seeds = [
    {points: 2, createdAt: '2027-03-09T12:00:00Z', closedAt},
    {points: 3, createdAt: '2027-03-13T12:00:00Z'},
  ];
  const burnUpOn = today =>
    inZone('UTC', () =>
      projectBurnUp(tallyOf(seeds.map(entryWith), MEASURE), MEASURE, today),
    );
  expect(lineOf(burnUpOn('2027-03-14')).join(' ')).toBe(
    '0/0 0/2 0/2 0/2 2/2 2/5 2/5',
  );
  const {points} = burnUpOn('2030-01-01');
  expect(points).toHaveLength(60);
  expect([points[0], points[59]]).toEqual([
    {day: '2027-03-09', done: 0, scope: 2},
    {day: '2030-01-01', done: 2, scope: 5},
  ]);
});

test('a capacity holds for every sprint but its exceptions', () => {
  const sprints = sprintsOn('2027-03-16', []);
  const amountsOf = capacity => sprints.map(it => capacityIn(capacity, it));
  const usual = withCapacity(NO_CAPACITY, sprints[0], {amount: 13});
  const onLeave = withCapacity(usual, sprints[1], {
    amount: 0,
    isException: true,
  });
  expect(amountsOf(onLeave)).toEqual([13, 0, 13]);
  expect(
    amountsOf(withCapacity(onLeave, sprints[1], {isException: true})),
  ).toEqual([13, 13, 13]);
  expect([' 7,5 ', ''].map(typed => readCapacity(typed).amount)).toEqual([
    7.5,
    undefined,
  ]);
  expect(readCapacity('-1').problem).toMatch('negative');
  expect(excessOf(0.1 + 0.2, 0.3)).toBe(0);
});
