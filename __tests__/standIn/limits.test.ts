import {errorTypes, start, VIEWER} from './fixtures';

const NESTED = `items(first: 100) { nodes { fieldValues(first: 100) { nodes {
  ... on ProjectV2ItemFieldLabelValue { labels(first: SIZE) { nodes { name } } }
  ... on ProjectV2ItemFieldUserValue { users(first: SIZE) { nodes { login } } }
} } } }`;

const nested = size => NESTED.replaceAll('SIZE', size);

test.each([
  ['no page size', 'items { nodes { id } }', 'MISSING_PAGINATION_BOUNDARIES'],
  [
    'a page over 100',
    'items(first: 101) { nodes { id } }',
    'EXCESSIVE_PAGINATION',
  ],
  [
    'both ends',
    'items(first: 1, last: 1) { nodes { id } }',
    'INVALID_PAGINATION',
  ],
  [
    'a made-up cursor',
    'items(first: 1, after: "5") { totalCount }',
    'INVALID_CURSOR_ARGUMENTS',
  ],
  ['too many possible nodes', nested(50), 'MAX_NODE_LIMIT_EXCEEDED'],
  [
    'a field that is not implemented',
    'teams { totalCount }',
    'NOT_IMPLEMENTED',
  ],
])('a query with %s is an error', async (_, selection, type) => {
  const {github, askNode} = await start();
  expect(
    errorTypes(await askNode(github.project('Orbit 2.0'), selection)),
  ).toEqual([type]);
});

test('a union costs as much as its dearest branch', async () => {
  const {github, read, send} = await start();
  await read(github.project('Orbit 2.0'), nested(10));
  const {headers} = await send(VIEWER);
  expect(github.requests.map(({points}) => points)).toEqual([101, 1]);
  expect(headers.get('x-ratelimit-remaining')).toBe('4898');
});

test('the budget is shared by a user’s apps, and returns after an hour', async () => {
  const {github, ask, askNode, as} = await start();
  github.budget().remaining = 1;
  expect(
    errorTypes(await askNode(github.project('Orbit 2.0'), nested(10))),
  ).toEqual(['RATE_LIMITED']);
  expect(errorTypes(await as({app: 'automation'}).ask(VIEWER))).toEqual([]);
  expect(errorTypes(await ask(VIEWER))).toEqual(['RATE_LIMIT']);
  expect(errorTypes(await as({login: 'ravi'}).ask(VIEWER))).toEqual([]);
  github.advance(3600_000);
  expect(errorTypes(await ask(VIEWER))).toEqual([]);
});

test('paced pages count against sixty seconds of processing a minute', async () => {
  const now = Date.now();
  const {github, read, send} = await start({paced: true, clock: () => now});
  const project = github.addLargeProject(100);
  const page = selection =>
    read(project, `items(first: 100) { nodes { ${selection} } }`);

  await page('id');
  await Promise.all(
    Array.from({length: 32}, () => page('fieldValues { totalCount }')),
  );
  expect(github.requests.slice(0, 2).map(({processing}) => processing)).toEqual(
    [700, 1900],
  );

  const refused = await send(VIEWER);
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([
    403,
    '60',
  ]);
  github.advance(60_000);
  expect((await send(VIEWER)).status).toBe(200);
});

test('the eighty-first creation in a minute is throttled', async () => {
  const now = Date.now();
  const {github, mutate} = await start({clock: () => now});
  const issue = github.issue('orbit/app#420');
  for (let count = 0; count < 81; count++) {
    await mutate('addComment', {subjectId: issue.id, body: 'Again'});
  }
  expect(github.comments(issue)).toHaveLength(80);
  expect(github.requests.at(-1).status).toBe(403);
});

test('pages from either end meet without a gap, though items leave meanwhile', async () => {
  const {github, read} = await start();
  const project = github.addLargeProject(250);
  const ids = project.items.map(({id}) => id);
  const page = async range =>
    (
      await read(
        project,
        `items(${range}) { nodes { id } pageInfo { startCursor endCursor } }`,
      )
    ).items;

  const head = await page('first: 100');
  const tail = await page('last: 100');
  github.removeItem(project.items[3]);
  const middle = await page(
    `first: 100, after: "${head.pageInfo.endCursor}", before: "${tail.pageInfo.startCursor}"`,
  );

  expect(
    [head, middle, tail].flatMap(({nodes}) => nodes.map(({id}) => id)),
  ).toEqual(ids);
});

test('browsers may read the rate headers, and may not send Cache-Control', async () => {
  const {request, send} = await start();
  const preflight = await request('/api/graphql', {
    method: 'OPTIONS',
    headers: {
      origin: 'http://app.test',
      'access-control-request-method': 'POST',
      'access-control-request-headers': 'authorization,cache-control',
    },
  });
  const allowed = preflight.headers.get('access-control-allow-headers');
  expect(allowed).toMatch(/authorization/i);
  expect(allowed).not.toMatch(/cache-control/i);
  expect(
    (await send(VIEWER)).headers.get('access-control-expose-headers'),
  ).toContain('X-RateLimit-Remaining');
});
