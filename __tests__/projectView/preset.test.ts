import {measureOf} from '../../src/domain/planning/figures';
import {valueText} from '../../src/domain/project/fieldValues';
import {propertiesForDraft} from '../../src/domain/projectItem/placement';
import {fixingTermsOf} from '../../src/domain/projectView/fixedValues';
import {groupEntries} from '../../src/domain/projectView/grouping';
import {presetOf} from '../../src/domain/projectView/preset';
import {EMPTY_FILTER} from '../../src/domain/projectView/viewConfig';

const field = (name, type, options = [], iterations = []) => ({
  id: name,
  name,
  type,
  iterations,
  options: options.map(option => ({id: option, name: option})),
});
const project = {
  id: 'shed',
  fields: [
    field('Status', 'single_select', ['In progress', 'Shipped', '✅ Done']),
    field('Tools', 'multi_select', ['Saw', 'Rake']),
    field('Estimate', 'number'),
    field('Due', 'date'),
    field(
      'Sprint',
      'iteration',
      [],
      [
        {id: 's1', title: 'One', startDate: '2027-01-04', duration: 7},
        {id: 's2', title: 'Two', startDate: '2027-01-11', duration: 7},
      ],
    ),
  ],
};
const content = {
  assignees: [{id: 'U2', login: 'Ravi'}],
  labels: [{id: 'L1', name: '🐛 Bug'}],
  repository: {id: 'R1', nameWithOwner: 'kiln/roof'},
  parent: {id: 'I1', repository: 'kiln/roof', number: 7},
};

const preset = (query, {sheet, done} = {}) =>
  presetOf({
    terms: fixingTermsOf({...EMPTY_FILTER, ...sheet}, query),
    project,
    entries: [{content}],
    measure: measureOf(project, {done}),
    viewer: {id: 'U1', login: 'mira'},
    today: '2027-01-08',
  });

function filledIn(query, options) {
  const {repository, properties} = preset(query, options);
  return [
    ...project.fields.map(it => valueText(it, properties.fieldValues[it.id])),
    ...properties.assignees.map(({id}) => id),
    ...properties.labels.map(({name}) => name),
    properties.milestone?.title,
    properties.issueType,
    properties.parent?.id,
    repository?.id,
  ].filter(Boolean);
}

test.each([
  ['', []],
  ['status:"in progress" sprint:@next', ['In progress', 'Two']],
  [
    'tools:saw tools:rake estimate:3 due:@today',
    ['Saw, Rake', '3', '2027-01-08'],
  ],
  [
    'assignee:@me assignee:ravi label:bug label:new',
    ['U1', 'U2', '🐛 Bug', 'new'],
  ],
  [
    'milestone:2.0 type:Bug parent-issue:kiln/roof#7 repo:kiln/roof',
    ['2.0', 'Bug', 'I1', 'R1'],
  ],
  ['status:done', []],
  [
    '-label:bug label:a,b no:assignee estimate:>3 sprint:>=@current label:b*',
    [],
  ],
  ['label:bug OR status:shipped', []],
  ['status:unknown sprint:@previous bug', []],
])('the filter “%s” fills in %j', (query, values) => {
  expect(filledIn(query)).toEqual(values);
});

test('the Filter sheet’s picks count too, but never the status chosen as done', () => {
  const sheet = {
    status: [{id: 'Shipped', name: 'Shipped'}],
    iteration: [{name: '', keyword: 'current'}],
  };
  expect(filledIn('', {sheet})).toEqual(['Shipped', 'One']);
  expect(filledIn('', {sheet, done: {optionId: 'Shipped'}})).toEqual(['One']);
});

test('in quick add the group’s value wins, even where it has none', () => {
  const {properties} = preset(
    'status:shipped estimate:3 assignee:@me label:bug',
  );
  const groups = groupEntries([], [project], {by: 'status'});
  const Estimate = {type: 'number', number: 3};
  const assignees = [{id: 'U1', login: 'mira'}];
  expect(
    [groups[0], groups.at(-1)].map(group =>
      propertiesForDraft(group, project, properties),
    ),
  ).toEqual([
    {
      assignees,
      fieldValues: {
        Estimate,
        Status: {type: 'single_select', optionId: 'In progress'},
      },
    },
    {assignees, fieldValues: {Estimate}},
  ]);
});
