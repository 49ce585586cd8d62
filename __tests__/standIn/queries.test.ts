import {start} from './fixtures';

const NUMBER = '... on Issue { number } ... on PullRequest { number }';

async function startFinding(options = {}) {
  const noon = Date.parse('2027-01-07T12:00:00Z');
  const caller = await start({clock: () => noon, ...options});
  const {github, ask, read} = caller;
  const filter = async query => {
    const {items} = await read(
      github.project('Orbit 2.0'),
      `items(first: 100, query: ${JSON.stringify(query)}) { nodes { content { ${NUMBER} } } }`,
    );
    return items.nodes.map(({content}) => content.number ?? 'draft');
  };
  const search = async (query, type = 'ISSUE') => {
    const {data} = await ask(
      `query($query: String!) { search(type: ${type}, first: 100, query: $query) { nodes { ${NUMBER} } } }`,
      {query},
    );
    return data.search.nodes.map(({number}) => number);
  };
  return {...caller, filter, search};
}

test.each([
  ['label:bug label:p1', [412]],
  ['is:open label:docs,enhancement', [418, 60, 420]],
  ['status:Doing -assignee:@me', [88]],
  ['milestone:"2.0 beta" type:bug', [425, 412]],
  ["iteration:'Sprint 15'", [429, 402]],
  ['is:open (label:docs OR repo:orbit/api AND is:pr)', [60, 88]],
  ['is:draft', ['draft', 'draft']],
  ['is:merged', [409]],
  ['no:status', [420, 'draft']],
  ['-no:notes', [412]],
  ['has:linked-pull-requests', [412, 398]],
  ['parent-issue:orbit/app#398 -reason:completed', [402]],
  ['estimate:>5', [398]],
  ['estimate:*..0.5', [60]],
  ['target-date:<@today', [425]],
  ['target-date:@today..@today+1w', [412]],
  ['target-date:2027-01-28', [429]],
  ['iteration:@current', [425, 95, 412, 88]],
  ['iteration:>@current', [429, 402]],
  ['iteration:@current+1', [429, 402]],
  ['platforms:android urgency:now', [412]],
  ['title:*split*', [398]],
  ['title:split', []],
  ['uplo cust', [412]],
  ['ploads', []],
  ['#93', [93]],
  ['updated:>2020-01-01T00:00:00Z', []],
  ['-colour:red', []],
])('the item filter %s finds %j', async (query, numbers) => {
  const {filter} = await startFinding();
  expect(await filter(query)).toEqual(numbers);
});

test.each([
  ['is:pr is:open review-requested:@me sort:updated-desc', [91, 431, 57, 203]],
  ['is:pr user-review-requested:@me sort:updated-asc', [57, 431, 91]],
  ['is:issue is:open assignee:@me label:bug', [95, 412]],
  ['repo:orbit/docs repo:orbit/infra is:pr', [57, 203]],
  ['user:mira compass', [8]],
  ['compas', []],
  ['dashboards', [429]],
  ['dashboards in:title', []],
])('searching for %s finds %j', async (query, numbers) => {
  const {search} = await startFinding();
  expect(await search(query)).toEqual(numbers);
});

test('only advanced search understands alternatives in parentheses', async () => {
  const {search} = await startFinding();
  const query = 'is:pr (repo:orbit/docs OR repo:orbit/infra)';
  expect(await search(query)).toEqual([]);
  expect(await search(query, 'ISSUE_ADVANCED')).toEqual([57, 203]);
});

test('a lagging list shows each write later, while reads by id are current', async () => {
  const now = Date.now();
  const {github, filter, read} = await startFinding({
    listLag: 2000,
    clock: () => now,
  });
  const added = github.addItem('Orbit 2.0', 'orbit/app#435', {Status: 'Doing'});
  github.advance(1000);
  github.setValue(github.item('Orbit 2.0', 'orbit/app#412'), 'Status', 'Done');
  github.removeItem(github.item('Orbit 2.0', 'orbit/api#88'));

  expect(await filter('status:doing')).toEqual([412, 88, 398]);
  expect(await read(added, 'type')).toEqual({type: 'ISSUE'});
  github.advance(1000);
  expect(await filter('status:doing')).toEqual([412, 88, 398, 435]);
  github.advance(1000);
  expect(await filter('status:doing')).toEqual([398, 435]);
});

test('a lagging search misses a new issue that its repository lists', async () => {
  const {github, search, read} = await startFinding({searchLag: Infinity});
  const {repository, number} = github.addIssue('orbit/app', {
    title: 'Oil the hinge',
  });
  expect(await search('hinge')).toEqual([]);
  const {issues} = await read(
    repository,
    'issues(first: 1, orderBy: {field: CREATED_AT, direction: DESC}) { nodes { number } }',
  );
  expect(issues.nodes).toEqual([{number}]);
  github.catchUp();
  expect(await search('hinge')).toEqual([number]);
});
