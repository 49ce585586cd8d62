import {ALL_WORKFLOWS} from '../../dev/github';
import {start} from './fixtures';

test('the page takes a pull request from draft to merged, which closes its issue', async () => {
  const {github, submit, request, read} = await start();
  const issue = github.addIssue('mira/trailhead', {
    title: 'Escape <b> in names',
  });
  await submit('/pulls', {issue: issue.id, action: 'draft'});
  const [pull] = issue.linkedPulls;
  for (const action of ['merge', 'ready', 'approve', 'merge']) {
    await submit(`/pulls/${pull.id}`, {action});
  }

  const {timelineItems} = await read(
    pull,
    'timelineItems(first: 9) { nodes { __typename } }',
  );
  expect(timelineItems.nodes.map(({__typename}) => __typename)).toEqual([
    'PullRequestCommit',
    'ReadyForReviewEvent',
    'PullRequestReview',
    'MergedEvent',
    'ClosedEvent',
  ]);
  expect(issue.state).toBe('CLOSED');
  expect(await (await request('/pulls')).text()).toContain(
    'Escape &lt;b&gt; in names',
  );
});

test('built-in workflows act late, and only in projects that have them on', async () => {
  const {github, read} = await start({workflowDelay: 600_000});
  const automated = github.item('Side projects', 'mira/trailhead#7');
  const plain = github.addItem(
    github.addProject({title: 'Plain'}),
    automated.content,
    {Status: 'Todo'},
  );
  const statuses = () =>
    [automated, plain].map(item => github.fieldValue(item, 'Status'));

  github.merge('mira/trailhead#10');
  expect(statuses()).toEqual(['Todo', 'Todo']);
  github.advance(600_000);

  expect(statuses()).toEqual(['Done', 'Todo']);
  const {timelineItems} = await read(
    automated.content,
    'timelineItems(last: 1) { nodes { ... on ProjectV2ItemStatusChangedEvent { status actor { login } } } }',
  );
  expect(timelineItems.nodes).toEqual([
    {status: 'Done', actor: {login: 'github-project-automation'}},
  ]);
});

test('a workflow is stamped with its own time, however far the clock is moved', async () => {
  const {github} = await start({
    clock: () => Date.parse('2027-01-07T12:00:00Z'),
  });
  const project = github.addProject({
    title: 'New',
    enabledWorkflows: ALL_WORKFLOWS,
  });
  const item = github.addItem(project, 'mira/trailhead#8');
  github.advance(60_000);
  expect(github.fieldValue(item, 'Status')).toBe('Todo');
  expect(item.updatedAt - item.createdAt).toBe(3000);

  github.setValue(item, 'Status', 'Done');
  github.advance(60_000);
  expect(item.content.state).toBe('CLOSED');
});

test('checks and commit statuses roll up to the worst of them', async () => {
  const {github, read} = await start();
  const rollup = async seed =>
    (
      await read(
        github.addPullRequest('orbit/app', {title: 'Checked', ...seed}),
        'statusCheckRollup { state }',
      )
    ).statusCheckRollup?.state;
  expect(await rollup({})).toBeUndefined();
  expect(await rollup({checks: {a: 'SUCCESS', b: 'IN_PROGRESS'}})).toBe(
    'PENDING',
  );
  expect(
    await rollup({checks: {a: 'IN_PROGRESS'}, commitStatuses: {b: 'ERROR'}}),
  ).toBe('FAILURE');
});

test('changed files page by Link, with no patch for binary or oversized ones', async () => {
  const {github, request} = await start();
  const first = await request(
    '/api/v3/repos/orbit/api/pulls/91/files?per_page=3',
  );
  const [, next] = /<([^>]+)>; rel="next"/.exec(first.headers.get('link'));
  const second = await request(next.replace(github.url, ''));

  expect((await first.json())[0]).toMatchObject({
    additions: 8,
    deletions: 2,
    patch: expect.stringMatching(/^@@ -1,2 \+1,3 @@/),
  });
  expect(
    (await second.json()).map(({changes, patch}) => [changes, patch]),
  ).toEqual([
    [0, undefined],
    [24_000, undefined],
  ]);
  expect(second.headers.get('link')).not.toContain('next');
});
