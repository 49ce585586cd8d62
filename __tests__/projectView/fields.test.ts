import {factsOf} from '../../src/components/projectView/card/entryFacts';
import {
  sumsOf,
  weightFieldOf,
  weightText,
} from '../../src/domain/project/weight';
import {
  fixedValuesOf,
  fixingTermsOf,
} from '../../src/domain/projectView/fixedValues';
import {fieldLabel, fieldsFor} from '../../src/domain/projectView/shownFields';
import {EMPTY_FILTER} from '../../src/domain/projectView/viewConfig';
import {entry, field, items, projectWith, TODAY, workshop} from './fixtures';

const EVERY_FIELD = fieldsFor([workshop], {kind: 'followed'});
const withNumbers = (title, ...names) =>
  projectWith(
    title,
    names.map(name => field(name, 'number')),
  );

describe('the weight', () => {
  test.each([
    ['Estimate', true],
    ['Estimated hours', true],
    ['⚖️ Story Points', true],
    ['storypoints', true],
    ['Size (pts)', true],
    ['Endpoints', false],
    ['Budget', false],
  ])('is at first “%s”: %s', (name, isWeight) => {
    expect(Boolean(weightFieldOf(withNumbers('Shed', name)))).toBe(isWeight);
  });

  test.each([
    [{fieldId: 'field-Cost'}, 'Cost'],
    [{fieldId: 'deleted'}, 'Points'],
    [{}, undefined],
  ])('for the choice %j is %s', (choice, name) => {
    expect(
      weightFieldOf(withNumbers('Shed', 'Cost', 'Points'), choice)?.name,
    ).toBe(name);
  });

  test('adds up across projects only under one name', () => {
    const [shed, barn, loft, yard] = [
      withNumbers('Shed', 'Points'),
      withNumbers('Barn', 'points '),
      withNumbers('Loft', 'Estimate'),
      withNumbers('Yard', 'Budget'),
    ];
    const entries = [
      entry(shed, 'a', {values: {Points: 2}}),
      entry(shed, 'b'),
      entry(barn, 'c', {values: {'points ': 0.5}}),
      entry(loft, 'd', {values: {Estimate: 8}}),
      entry(yard, 'e', {values: {Budget: 900}}),
    ];
    const fields = Object.fromEntries(
      [shed, barn, loft, yard].map(it => [it.id, weightFieldOf(it)]),
    );
    expect(sumsOf(entries, fields)).toEqual([
      {name: 'Points', total: 2.5},
      {name: 'Estimate', total: 8},
    ]);
    expect(sumsOf([], fields)).toEqual([]);
  });

  test.each([
    [0.1 + 0.2, '0.3'],
    [-12345.6789, '-12,345.6789'],
  ])('%d reads %s', (weight, text) => {
    expect(weightText(weight)).toBe(text);
  });
});

test('a row words every kind of field, without the label that all rows have', () => {
  const facts = factsOf(
    items[0],
    {fields: EVERY_FIELD, omittedLabels: ['bug']},
    TODAY,
  );
  expect(facts.map(({label}) => label)).toEqual([
    'Todo',
    'Brass',
    'Wood',
    'Lap 2',
    'Points 0',
    'Mar 10',
    'Spring fair',
    'Bug',
    'good first issue',
    'Updated Mar 10',
  ]);
});

test.each([
  [{query: 'iteration:@current assignee:@me'}, ['Sprint', 'Assignees']],
  [{query: '(status:Todo points:3)'}, ['Status', 'Points']],
  [
    {iteration: [{name: 'Lap 1'}], label: [{name: 'bug'}]},
    ['Sprint', 'Labels'],
  ],
  [{query: 'status:Todo,Done'}, []],
  [{query: '-status:Todo'}, []],
  [{query: 'status:Todo OR label:bug'}, []],
  [{query: 'points:>3 note:par* due-date:@today..@today+7'}, []],
  [{query: 'hinge'}, []],
])('the filter %j gives every row the same %j', (filter, labels) => {
  const terms = fixingTermsOf({...EMPTY_FILTER, ...filter});
  const fixed = EVERY_FIELD.filter(
    shown => fixedValuesOf(shown, terms, [workshop]).length > 0,
  );
  expect(fixed.map(fieldLabel)).toEqual(labels);
});
