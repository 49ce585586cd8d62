import {anticipate, suggest} from '../../src/domain/query/suggestions';
import {items, namesOf, run, source} from './fixtures';

const labelsFor = query => suggest(query, source).map(({label}) => label);

test('an empty box suggests qualifiers, the project’s fields among them', () => {
  expect(labelsFor('')).toEqual(
    expect.arrayContaining(['status:', 'label:', 'sprint:', 'due-date:']),
  );
});

test.each([
  ['Lab', ['label:']],
  ['bug', ['label:bug', 'label:bugfix']],
  ['assignee:', ['@me', 'mira', 'ravi']],
  ['status:do', ['Done', 'Todo']],
  ['status:todo,', ['In Progress', 'Done']],
  ['no:du', ['due-date']],
  ['colour:', []],
])('%s suggests %j', (query, labels) => {
  expect(labelsFor(query)).toEqual(labels);
});

test.each([
  ['wick -sta', 'wick -status:'],
  ['(is:pr OR status:“in p', '(is:pr OR status:"In Progress" '],
  ['label:docs,goo', 'label:docs,"good first issue" '],
])('taking the suggestion for %s gives %s', (query, completed) => {
  expect(suggest(query, source)[0].query).toBe(completed);
});

test.each([
  ['status:"In Progress" assignee:@me', 'Wick'],
  ['is:issue has:milestone label:bug', 'Hinge'],
  ['due-date:>=2027-03-10', 'Wick'],
  ['due-date:@today..@today+7', 'Hinge'],
  ['sprint:<@current points:>=2.5', 'Kiln'],
  ['sprint:<"Lap 2"', 'Kiln'],
  ['last-updated:5days', 'Kiln'],
])(
  'typing %s never complains or goes blank on the way to %s',
  (query, wanted) => {
    for (let length = 1; length <= query.length; length += 1) {
      const typed = query.slice(0, length);
      const {found, problems} = run(anticipate(typed, source));
      expect({typed, problems, found}).toEqual({
        typed,
        problems: [],
        found: expect.stringMatching(typed === query ? wanted : /./),
      });
    }
  },
);

test.each([
  ['s', 'Hinge Shade Sketch'],
  ['zinc', ''],
  ['label:bu', 'Hinge Wick'],
  ['label:bug', 'Hinge'],
  ['updated:<@today-3', 'Kiln Polish Shade Sketch Hidden'],
  ['points:>', namesOf(items)],
])('while typing, %s finds %s', (query, found) => {
  expect(run(anticipate(query, source)).found).toBe(found);
});

test('a value that can lead nowhere is named at once', () => {
  expect(run(anticipate('is:ajar', source)).problems).toHaveLength(1);
});
