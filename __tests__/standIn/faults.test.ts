import {errorTypes, start, VIEWER} from './fixtures';

async function startCommenting() {
  const caller = await start();
  const issue = caller.github.issue('orbit/app#420');
  return {
    ...caller,
    issue,
    comment: () =>
      caller.mutate('addComment', {subjectId: issue.id, body: 'Hello'}),
    bodies: () => caller.github.comments(issue).map(({body}) => body),
  };
}

test.each([
  ['badGateway', 502, '<html>'],
  ['internal', 200, 'Something went wrong'],
  ['secondaryLimit', 403, 'secondary rate limit'],
  [{status: 401}, 401, 'Bad credentials'],
  [{type: 'RATE_LIMIT'}, 200, 'graphql_rate_limit'],
])(
  'the fault %j spoils one reply, which a browser may read',
  async (fault, status, text) => {
    const {github, send, ask} = await start();
    github.fail('Viewer', fault);
    const reply = await send(VIEWER);
    expect([
      reply.status,
      reply.headers.get('access-control-allow-origin'),
    ]).toEqual([status, '*']);
    expect(await reply.text()).toContain(text);
    expect((await ask(VIEWER)).data.viewer.login).toBe('mira');
  },
);

test('an injected GraphQL error carries the rate headers', async () => {
  const {github, send} = await start();
  github.fail('Viewer', {type: 'RATE_LIMITED'});
  const {headers} = await send(VIEWER);
  expect(headers.get('x-ratelimit-reset') * 1000).toBe(github.budget().resetAt);
});

test('a lasting fault spares other requests, and can be withdrawn', async () => {
  const {github, ask, as} = await start();
  const withdraw = github.fail(
    ({login}) => login === 'mira',
    {type: 'FORBIDDEN'},
    {times: Infinity},
  );
  const replies = [
    await ask(VIEWER),
    await as({login: 'ravi'}).ask(VIEWER),
    await ask(VIEWER),
  ];
  withdraw();
  replies.push(await ask(VIEWER));
  expect(replies.map(errorTypes)).toEqual([
    ['FORBIDDEN'],
    [],
    ['FORBIDDEN'],
    [],
  ]);
});

test.each([
  [false, []],
  [true, ['Hello']],
])(
  'a connection dropped with afterApplying %s leaves %j',
  async (afterApplying, left) => {
    const {github, comment, bodies} = await startCommenting();
    github.fail('addComment', 'drop', {afterApplying});
    await expect(comment()).rejects.toThrow('fetch failed');
    expect(bodies()).toEqual(left);
    expect(github.requestsFor('addComment')).toMatchObject([
      {status: 0, variables: {input: {body: 'Hello'}}},
    ]);
  },
);

test('a fault at one alias lets the other mutations through', async () => {
  const {github, issue, ask, bodies} = await startCommenting();
  github.fail('addComment', {type: 'FORBIDDEN', at: 'b'});
  const writes = ['a', 'b', 'c'].map(
    name =>
      `${name}: addComment(input: {subjectId: "${issue.id}", body: "${name}"}) { clientMutationId }`,
  );
  expect((await ask(`mutation { ${writes.join(' ')} }`)).errors).toMatchObject([
    {path: ['b']},
  ]);
  expect(bodies()).toEqual(['a', 'c']);
});

test('a fault at one row leaves a null in the list', async () => {
  const {github, askNode} = await start();
  github.fail('node', {type: 'FORBIDDEN', at: 'node.labels.nodes.1'});
  const {data} = await askNode(
    github.issue('orbit/app#412'),
    'labels(first: 5) { nodes { name } }',
  );
  expect(data.node.labels.nodes).toEqual([{name: 'bug'}, null]);
});

test('a held reply tells of the moment when its request arrived', async () => {
  const {github, issue, read} = await startCommenting();
  const held = github.hold('node');
  const late = read(issue, 'title');
  await held.arrived;
  github.edit(issue, {title: 'Renamed'});
  expect(await read(issue, 'title')).toEqual({title: 'Renamed'});
  held.release();
  expect(await late).toEqual({title: 'Remember the last opened folder'});
  expect(github.requests.map(({inFlight}) => inFlight)).toEqual([1, 2]);
});

test('a write can be held before it applies', async () => {
  const {github, comment, bodies} = await startCommenting();
  const held = github.hold('addComment', {beforeApplying: true});
  const sent = comment();
  await held.arrived;
  expect(bodies()).toEqual([]);
  held.release();
  await sent;
  expect(bodies()).toEqual(['Hello']);
});
