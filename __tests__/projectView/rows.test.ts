import {factsOf} from '../../src/components/projectView/card/entryFacts';
import {titleOf} from '../../src/domain/project';
import {
  edgesAt,
  listModelOf,
  rowKeyOf,
} from '../../src/components/projectView/layouts/rowModel';
import {defaultFieldsOf} from '../../src/domain/projectView/shownFields';
import {entryOf, fieldOf, projectOf} from './boardFixtures';

const TODAY = '2027-01-07';
const shed = projectOf('Shed', [
  fieldOf('Due', 'date'),
  fieldOf('Lap', 'iteration', {
    iterations: [
      {id: 'lap2', title: 'Lap 2', startDate: '2026-01-01', duration: 7},
    ],
  }),
]);
const USUAL = {
  fields: defaultFieldsOf([shed], {kind: 'followed'}, {}, 'list'),
  omittedLabels: [],
};

test('sections flatten into headers and rows that know the edges of their card', () => {
  const group = (key, ...ids) => ({
    key,
    entries: ids.map(id => entryOf(id, shed)),
  });
  const groups = [
    group('todo', 'a', 'b', 'c'),
    group('doing', 'd'),
    group('done'),
    group('none', 'e'),
  ];

  const {rows, headerIndices} = listModelOf(groups, {doing: true});

  expect(
    rows.map((row, index) => ({
      ...row,
      ...edgesAt(rows, index),
      key: rowKeyOf(row),
    })),
  ).toMatchObject([
    {key: 'todo', isCollapsed: false},
    {key: 'a', first: true, last: false},
    {key: 'b', first: false, last: false},
    {key: 'c', first: false, last: true},
    {key: 'doing', isCollapsed: true},
    {key: 'done'},
    {key: 'none'},
    {key: 'e', first: true, last: true},
  ]);
  expect(headerIndices).toEqual([0, 4, 5, 6]);
});

test.each([
  ['2027-01-07', 'open', 'Jan 7', undefined],
  ['2027-01-06', 'open', 'Jan 6 · overdue', 'bad'],
  ['2027-01-06', 'closed', 'Jan 6', undefined],
  ['2028-02-29', 'open', 'Feb 29, 2028', undefined],
])(
  'a target of %s on an item that is %s reads "%s"',
  (date, state, label, tone) => {
    expect(
      factsOf(
        entryOf('a', shed, {Due: {type: 'date', date}}, {state}),
        USUAL,
        TODAY,
      ),
    ).toEqual([{icon: 'calendar', label, tone}]);
  },
);

test.each([
  [{blockedBy: 2}, ['Blocked']],
  [{blockedBy: 2, state: 'closed'}, []],
  [{subIssues: {completed: 0, total: 0}}, []],
  [{subIssues: {completed: 3, total: 5}}, ['3 of 5']],
  [{linkedPullRequests: [{number: 4}, {number: 9}]}, ['#4, #9']],
  [
    {linkedPullRequests: [{number: 4}], linkedPullRequestCount: 12},
    ['12 pull requests'],
  ],
  [{parent: {repository: 'mira/shed', number: 1}}, ['Part of #1']],
  [{parent: {repository: 'mira/house', number: 1}}, ['Part of mira/house#1']],
])('an issue with %j says %j', (content, labels) => {
  const entry = entryOf(
    'a',
    shed,
    {},
    {repository: {nameWithOwner: 'mira/shed'}, ...content},
  );
  expect(factsOf(entry, USUAL, TODAY).map(({label}) => label)).toEqual(labels);
});

test('a past iteration is named, and one that is gone is left out', () => {
  const factsIn = iterationId =>
    factsOf(
      entryOf('a', shed, {Lap: {type: 'iteration', iterationId}}),
      USUAL,
      TODAY,
    );
  expect(factsIn('lap2')).toMatchObject([{label: 'Lap 2'}]);
  expect(factsIn('gone')).toEqual([]);
});

test('an item without content is named by why it has none', () => {
  expect(titleOf({item: {type: 'redacted'}})).toBe('No access');
  expect(titleOf({item: {type: 'issue'}})).toBe('Item unavailable');
});
