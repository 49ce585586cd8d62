import {createItem, unsavedItems} from '../../src/stores/content/createItem';
import {eventually, signedIn} from '../support/app';
import {expectSameAsGitHub, withProjectOf} from './fixtures';

const pageSizeOf = ({variables: {first, last, ids}}) =>
  first ?? last ?? ids?.length;

const isLaterPage = ({operation, variables}) =>
  operation === 'ItemsPage' && !!variables.after;

test.each([0, 15, 16, 31, 120, 121, 260, 1_001, 2_050])(
  '%i items load whole and in order',
  async count => {
    const {phone, github, project} = await withProjectOf(count);

    const {data} = await phone.openProject(project);

    expect(data.isComplete).toBe(true);
    expectSameAsGitHub(phone, project);
    expect(
      Math.max(...github.requests.map(({inFlight}) => inFlight)),
    ).toBeLessThanOrEqual(4);
    expect(5_000 - github.budget().remaining).toBeLessThanOrEqual(
      5 + count * 0.055,
    );
  },
);

test('the first rows show while the rest is on its way', async () => {
  const {phone, github, project} = await withProjectOf(300);
  const held = github.hold(isLaterPage);
  const loading = phone.openProject(project);
  await held.arrived;

  expect(
    phone
      .entries(project)
      .slice(0, 15)
      .map(({item}) => item.id),
  ).toEqual(project.items.slice(0, 15).map(({id}) => id));
  held.release();
  await loading;
  expectSameAsGitHub(phone, project);
});

test.each([
  'badGateway',
  'internal',
  {type: 'RESOURCE_LIMITS_EXCEEDED'},
  {status: 200, body: {data: null, errors: [{message: 'Timed out'}]}},
])('pages shrink when large ones fail with %j', async fault => {
  const {phone, github, project} = await withProjectOf(260);
  github.fail(request => pageSizeOf(request) > 25, fault, {times: Infinity});

  expect((await phone.openProject(project)).failure).toBeUndefined();

  expectSameAsGitHub(phone, project);
});

test('pages grow back after a passing fault', async () => {
  const {phone, github, project} = await withProjectOf(2_100);
  github.fail(request => pageSizeOf(request) === 100, 'badGateway');

  await phone.openProject(project);

  expectSameAsGitHub(phone, project);
  expect(github.requestsFor('ItemsPage').slice(1, 8).map(pageSizeOf)).toEqual([
    100, 50, 50, 50, 50, 100, 100,
  ]);
});

test.each([
  ['added', (github, project) => github.fillProject(project, 3)],
  ['removed', (github, {items}) => github.removeItem(items[250])],
])('an item %s while the middle is read leaves no gap', async (_, change) => {
  const {phone, github, project} = await withProjectOf(500);
  const held = github.hold(isLaterPage, {beforeApplying: true});
  const loading = phone.openProject(project);
  await held.arrived;

  change(github, project);
  held.release();
  await loading;

  expectSameAsGitHub(phone, project);
});

test('an interrupted load resumes after a relaunch, where it stopped, and catches up on the rest', async () => {
  const {phone, github, project} = await withProjectOf(2_100);
  github.fail(() => github.requestsFor('ItemsPage').length === 15, 'drop');
  expect(await phone.openProject(project)).toMatchObject({
    failure: {kind: 'unreachable'},
    data: {isComplete: false},
  });
  expect(phone.entries(project)).toHaveLength(1_315);

  const again = await phone.relaunch();
  const [first, second] = project.items.filter(
    item => github.fieldValue(item, 'Status') === 'Todo',
  );
  github.setValue(first, 'Status', 'Doing');
  github.removeItem(second);
  await again.openProject(project);

  expectSameAsGitHub(again, project);
  expect(github.requestsFor('ItemsPage')).toHaveLength(23);
});

test('an item moved to the top during a load is not lost', async () => {
  const {phone, github, project} = await withProjectOf(110);
  const held = github.hold(({variables}) => Boolean(variables.last), {
    beforeApplying: true,
  });
  const loading = phone.openProject(project);
  await held.arrived;
  await eventually(() => expect(phone.entries(project)).toHaveLength(55));

  github.moveItem(project.items.at(-1), null);
  held.release();
  await loading;

  expectSameAsGitHub(phone, project);
});

test('items without content, and redacted ones, keep their rows', async () => {
  const {phone, github, project} = await withProjectOf(3);
  project.items[1].contentMissing = true;
  github.addRepository('ravi/secret');
  github.addItem(project, github.addIssue('ravi/secret', {title: 'Hidden'}));

  await phone.openProject(project);

  const entries = phone.entries(project);
  expect(entries.map(({content}) => Boolean(content))).toEqual([
    true,
    false,
    true,
    false,
  ]);
  expect(entries[3].item.type).toBe('redacted');
});

test('every kind of field value arrives', async () => {
  const phone = await signedIn();
  await phone.openProject('Orbit 2.0');

  const {item} = phone.entry(
    'Orbit 2.0',
    phone.github.issue('orbit/app#412').title,
  );
  const field = name => phone.field('Orbit 2.0', name);
  const value = name => item.fieldValues[field(name).id];
  const optionId = (name, option) =>
    field(name).options.find(found => found.name === option).id;

  expect(value('Priority')).toEqual({
    type: 'single_select',
    optionId: optionId('Priority', 'High'),
  });
  expect(value('Urgency')).toEqual({
    type: 'single_select',
    optionId: optionId('Urgency', 'Now'),
  });
  expect(value('Platforms').optionIds).toEqual(
    ['iOS', 'Android'].map(name => optionId('Platforms', name)),
  );
  expect(value('Iteration').iterationId).toBe(
    field('Iteration').iterations.find(({title}) => title === 'Sprint 14').id,
  );
  expect(value('Estimate')).toEqual({type: 'number', number: 5});
  expect(value('Notes')).toEqual({
    type: 'text',
    text: 'Three customer reports',
  });
  expect(value('Target date').date).toMatch(/^\d{4}-\d\d-\d\d$/);
});

test('after a short throttling, the load goes on one request at a time', async () => {
  const {phone, github, project} = await withProjectOf(400, {latency: 20});
  github.fail('ProjectMeta', {retryAfter: 1});

  await phone.openProject(project);

  await eventually(() => expectSameAsGitHub(phone, project));
  const [refused, repeated] = github.requestsFor('ProjectMeta');
  expect(repeated.startedAt - refused.startedAt).toBeGreaterThanOrEqual(1_000);
  expect(
    new Set(
      github
        .requestsFor(/Sweep|ItemsPage/)
        .slice(1)
        .map(({inFlight}) => inFlight),
    ),
  ).toEqual(new Set([1]));
});

test('reads that were throttled together are repeated one at a time', async () => {
  const {phone, github, project} = await withProjectOf(15, {latency: 200});
  github.fail(/ProjectMeta|ItemsPage/, {retryAfter: 1}, {times: 2});

  await phone.openProject(project);

  expectSameAsGitHub(phone, project);
  const repeated = github.requests.filter(({fault}) => !fault);
  expect(repeated.map(({inFlight}) => inFlight)).toEqual([1, 1]);
});

test('a draft added before the project was first opened takes its place at the end', async () => {
  const {phone, project} = await withProjectOf(30);
  await createItem(phone.account, unsavedItems.at(phone.account, 'form'), {
    projectId: project.id,
    title: 'Early',
    body: '',
  });

  await phone.openProject(project);

  expect(phone.entries(project).at(-1).content.title).toBe('Early');
});
