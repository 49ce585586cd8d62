import {freeViewName} from '../../src/domain/projectView/names';
import {filterToSave} from '../../src/domain/projectView/savedFilter';
import {EMPTY_FILTER} from '../../src/domain/projectView/viewConfig';
import {
  currentFilter,
  entry,
  items,
  projectWith,
  run,
  select,
  source,
  workshop,
} from './fixtures';

const sourceOf = entries => ({
  ...source,
  entries,
  projects: [...new Set(entries.map(({project}) => project))],
});

const saved = (filter, entries = items, more = {}) =>
  filterToSave({...EMPTY_FILTER, ...filter}, {...sourceOf(entries), ...more});

/** A copy of the entries in which things have other names, and the same ids. */
function renamed(entries, names) {
  const copy = structuredClone(entries);
  for (const {project, content} of copy) {
    const options = project.fields.flatMap(field => field.options);
    for (const thing of [
      ...project.fields,
      ...options,
      ...(content?.labels ?? []),
    ]) {
      thing.name = names[thing.name] ?? thing.name;
    }
  }
  return copy;
}

test.each([
  [
    {query: 'is:issue -Status:Done'},
    {Done: 'All set'},
    'is:issue -status:"All set"',
  ],
  [
    {query: '-status:Done'},
    {Status: 'Work stage', Done: 'Shipped'},
    '-work-stage:Shipped',
  ],
  [{query: 'no:points OR points:>3'}, {Points: 'Size'}, 'no:size OR size:>3'],
  [{query: 'label:bug,docs'}, {bug: 'defect'}, 'label:defect,docs'],
  [{query: 'iteration:@current'}, {Sprint: 'Cycle'}, 'iteration:@current'],
  [{query: '-status:Done'}, {Done: '✅ Done'}, '-status:Done'],
  [{label: [{name: 'bug'}]}, {bug: '🐛 bug'}, ''],
  [{status: [{id: 'Todo', name: 'Todo'}]}, {Status: 'Stage'}, ''],
  [
    {fields: [{field: {name: 'Areas'}, choices: [{name: 'Wood'}]}]},
    {Areas: 'Crafts', Wood: 'Oak'},
    '',
  ],
])('%j finds the same after the renaming %j', (filter, names, query) => {
  const entries = renamed(items, names);

  const current = currentFilter(saved(filter), sourceOf(entries));

  expect(current.query).toBe(query);
  expect(run(current, {entries})).toMatchObject({
    found: run(filter).found,
    problems: [],
  });
  expect(currentFilter(current, sourceOf(entries))).toBe(current);
});

test.each([
  ['-status:Done', {Done: 'Shipped'}],
  ['-status:Done', {Status: 'Stage'}],
  ['no:status', {Status: 'Stage'}],
  ['-no:status', {Status: 'Stage'}],
])('%s finds the same when one of two projects renames %j', (query, names) => {
  const yard = projectWith('Yard', [
    {...select('Status', ['Todo', 'Done']), id: 'yard-status'},
  ]);
  const others = ['Todo', 'Done'].map(Status =>
    entry(yard, Status, {values: {Status}}),
  );
  const before = [...items, ...others];
  const entries = [...renamed(items, names), ...others];

  const current = currentFilter(saved({query}, before), sourceOf(entries));

  expect(run(current, {entries}).found).toBe(
    run(query, {entries: before}).found,
  );
});

test('a label is followed though no item had it for a while', () => {
  const meanwhile = currentFilter(saved({query: 'label:bug'}), {
    projects: [workshop],
    entries: [],
  });
  const entries = renamed(items, {bug: 'defect'});
  expect(currentFilter(meanwhile, sourceOf(entries)).query).toBe(
    'label:defect',
  );
});

test('a half-typed value is saved as what it found', () => {
  expect(saved({query: 'label:goo', isTyped: true}).query).toBe(
    'label:"good first issue"',
  );
});

test('a view from GitHub goes on asking GitHub once it is saved, and saved again', () => {
  const viewQuery = 'is:locked novelty:"a b" no:oddity label:bug';
  const {questions} = run('', {viewQuery});
  const answers = questions.map(question => ({
    projectId: workshop.id,
    question,
    itemIds: question.includes('oddity') ? [] : [items[0].item.id],
  }));

  const filter = saved(saved({}, items, {viewQuery}));

  expect(run(filter, {answers})).toMatchObject({
    found: 'Hinge',
    questions,
    problems: [],
  });
});

test('a name that is taken gets the next number, within 40 characters', () => {
  expect(freeViewName('Bugs', ['bugs', 'Bugs (2)'])).toBe('Bugs (3)');
  expect(freeViewName('x'.repeat(40), ['x'.repeat(40)])).toBe(
    `${'x'.repeat(36)} (2)`,
  );
});
