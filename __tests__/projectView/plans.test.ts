import {sharedFieldsOf} from '../../src/domain/project/sharedFields';
import {planMove, planSharedWrite} from '../../src/domain/projectItem/plans';
import {groupEntries} from '../../src/domain/projectView/grouping';
import {entryOf, fieldOf, projectOf, selectOf} from './boardFixtures';

const lapsOf = (id, ...titles) =>
  fieldOf('Lap', 'iteration', {
    id,
    iterations: titles.map(title => ({
      id: `${id} ${title}`,
      title,
      startDate: `2027-0${title}-01`,
      duration: 7,
    })),
  });

const shed = projectOf('Shed', [
  selectOf('shedStatus', 'Status', ['Todo', 'Done']),
  selectOf('shedTools', 'Tools', ['Saw', 'Rake'], 'multi_select'),
  lapsOf('shedLap', '2'),
  fieldOf('Cost', 'number'),
  fieldOf('Risk', 'text', {issueFieldId: 'risk'}),
]);
const garden = projectOf('Garden', [
  selectOf('gardenStatus', ' status', ['Sown', 'DONE', 'Todo']),
  selectOf('gardenTools', 'Tools', ['Rake', 'Hoe', 'Saw'], 'multi_select'),
  lapsOf('gardenLap', '1', '2'),
]);
const [status, tools, lap, cost, risk] = sharedFieldsOf([shed, garden]);

const idOf = (field, name) =>
  field.options.find(option => option.name === name).id;

function written(project, field, value, content) {
  const {change, refusal} = planSharedWrite(
    entryOf('a', project, {}, content),
    {field, value},
  );
  return refusal ?? (change && [change.field.id, change.value]);
}

test('fields and their choices merge by name, leaving the projects as they were', () => {
  expect(status.options.map(({name}) => name)).toEqual([
    'Todo',
    'Done',
    'Sown',
  ]);
  expect(lap.iterations.map(({title}) => title)).toEqual(['1', '2']);
  expect(shed.fields[0].options).toHaveLength(2);
});

test('each project gets its own option, though another of its options has the same id', () => {
  const todo = {type: 'single_select', optionId: idOf(status, 'Todo')};
  expect(written(shed, status, todo)).toEqual([
    'shedStatus',
    {type: 'single_select', optionId: 'option0'},
  ]);
  expect(written(garden, status, todo)).toEqual([
    'gardenStatus',
    {type: 'single_select', optionId: 'option2'},
  ]);
});

test('a project that lacks the choice or the field says so', () => {
  const sown = {type: 'single_select', optionId: idOf(status, 'Sown')};
  expect(written(garden, status, sown)).toEqual([
    'gardenStatus',
    {type: 'single_select', optionId: 'option0'},
  ]);
  expect(written(shed, status, sown)).toBe('Shed has no Status “Sown”.');
  expect(written(garden, cost, {type: 'number', number: 0})).toBe(
    'Garden has no Cost field.',
  );
});

test('multi-selects, iterations, zero and clearing all carry over', () => {
  const both = {
    type: 'multi_select',
    optionIds: [idOf(tools, 'Saw'), idOf(tools, 'Rake')],
  };
  expect(written(garden, tools, both)).toEqual([
    'gardenTools',
    {type: 'multi_select', optionIds: ['option2', 'option0']},
  ]);
  expect(
    written(garden, lap, {type: 'iteration', iterationId: 'shedLap 2'}),
  ).toEqual(['gardenLap', {type: 'iteration', iterationId: 'gardenLap 2'}]);
  expect(written(shed, cost, {type: 'number', number: 0})).toEqual([
    'Cost',
    {type: 'number', number: 0},
  ]);
  expect(written(garden, status, undefined)).toEqual([
    'gardenStatus',
    undefined,
  ]);
});

test('an issue field is refused for a draft, which has nothing to clear either', () => {
  expect(
    written(shed, risk, {type: 'text', text: 'Rot'}, {kind: 'draft'}),
  ).toBe('Only issues can have Risk.');
  expect(written(shed, risk, undefined, {kind: 'draft'})).toBeUndefined();
});

test('same-named iterations on other days stay apart, in groups and in bulk', () => {
  const later = lapsOf('yardLap', '2');
  later.iterations[0].startDate = '2027-03-01';
  const yard = projectOf('Yard', [later]);
  const value = {type: 'iteration', iterationId: 'yardLap 2'};
  const rake = entryOf('rake', yard, {yardLap: value});

  const [current, coming] = groupEntries(
    [rake],
    [shed, garden, yard],
    {by: 'iteration'},
    '2027-02-03',
  );

  expect(current).toMatchObject({
    title: expect.stringMatching(/^2 \(Feb 1.* – (Feb )?7/),
    entries: [],
  });
  expect(coming).toMatchObject({
    iteration: {startDate: '2027-03-01'},
    entries: [rake],
  });
  expect(planMove(rake, current).refusal).toBe(
    `Yard has no iteration “${current.title}”.`,
  );
  expect(
    planMove(entryOf('hoe', garden), current).change.value.iterationId,
  ).toBe('gardenLap 2');

  const shared = sharedFieldsOf([shed, yard]).find(({name}) => name === 'Lap');
  expect(
    shared.iterations.map(({id}) =>
      written(yard, shared, {type: 'iteration', iterationId: id}),
    ),
  ).toEqual([`Yard has no Lap “${current.title}”.`, ['yardLap', value]]);
});
