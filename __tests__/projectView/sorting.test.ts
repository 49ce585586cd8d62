import {arrangementOf} from '../../src/domain/projectView/arrangement';
import {sortEntries} from '../../src/domain/projectView/sorting';
import {entry, items, namesOf, projectWith, select, workshop} from './fixtures';

const byField = (name, direction = 'asc') => ({
  by: 'field',
  field: {name},
  direction,
});
const sorted = (sort, entries = items, projects = [workshop]) =>
  namesOf(sortEntries(entries, projects, sort));

test.each([
  [[], 'Hinge Wick Kiln Polish Shade Sketch Hidden'],
  [
    [{by: 'updated', direction: 'asc'}],
    'Polish Shade Sketch Hidden Kiln Wick Hinge',
  ],
  [
    [{by: 'title', direction: 'desc'}],
    'Wick Sketch Shade Polish Kiln Hinge Hidden',
  ],
  [[byField('Points', 'desc')], 'Kiln Wick Hinge Polish Shade Sketch Hidden'],
  [[byField('Due date')], 'Kiln Hinge Wick Polish Shade Sketch Hidden'],
  [[byField('Sprint', 'desc')], 'Polish Wick Hinge Kiln Shade Sketch Hidden'],
  [[byField('Status', 'desc')], 'Kiln Polish Wick Hinge Shade Sketch Hidden'],
  [
    [byField('Status', 'desc'), {by: 'title', direction: 'desc'}],
    'Polish Kiln Wick Hinge Sketch Shade Hidden',
  ],
])(
  'sorting by %j keeps ties in place and empty values last',
  (sort, expected) => {
    expect(sorted(sort)).toBe(expected);
  },
);

test('titles sort without case or accents, and numbers by size', () => {
  const entries = ['zebra', 'v10', 'Écrou', 'v2', 'apple'].map(title =>
    entry(workshop, title),
  );
  expect(sorted([{by: 'title', direction: 'asc'}], entries)).toBe(
    'apple Écrou v2 v10 zebra',
  );
});

test('options of several projects sort in one order', () => {
  const brief = projectWith('Brief', [
    select('Status', ['Done'], {ids: 'brief-'}),
  ]);
  const entries = [
    entry(brief, 'Finished', {values: {Status: 'Done'}}),
    items[1],
    items[0],
  ];
  expect(sorted([byField('Status')], entries, [brief, workshop])).toBe(
    'Hinge Wick Finished',
  );
});

describe('a view from GitHub', () => {
  const column = (name, dataType) => ({id: `field-${name}`, name, dataType});

  test('brings its grouping and sort, and names what can’t be followed', () => {
    const view = {
      layout: 'table',
      groupBy: column('Assignees', 'ASSIGNEES'),
      sortBy: [
        {field: column('Points', 'NUMBER'), direction: 'desc'},
        {field: column('Reviewers', 'REVIEWERS'), direction: 'asc'},
      ],
    };
    expect(arrangementOf(view, workshop)).toMatchObject({
      grouping: {by: 'assignee'},
      sort: [byField('Points', 'desc')],
      unsupported: ['Reviewers'],
    });
  });

  test('that is a board brings its swimlanes and fields, and is a list on a phone', () => {
    const view = {
      layout: 'board',
      groupBy: column('Sprint', 'ITERATION'),
      swimlanesBy: column('Assignees', 'ASSIGNEES'),
      sortBy: [],
      visibleFields: [
        column('Title', 'TITLE'),
        column('Points', 'NUMBER'),
        column('Reviewers', 'REVIEWERS'),
        column('Labels', 'LABELS'),
      ],
    };
    expect(arrangementOf(view, workshop)).toMatchObject({
      layout: {narrow: 'list', wide: 'board'},
      grouping: {by: 'iteration'},
      swimlanes: {by: 'assignee'},
      shownFields: [{by: 'field', field: {name: 'Points'}}, {by: 'label'}],
    });
  });

  test.each([
    ['board', 'status'],
    ['table', 'none'],
  ])('that is a plain %s groups by %s', (layout, by) => {
    expect(arrangementOf({layout, sortBy: []}, workshop).grouping).toEqual({
      by,
    });
  });
});
