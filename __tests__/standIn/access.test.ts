import {errorTypes, start} from './fixtures';

const OPEN_PULLS = `{ search(type: ISSUE, first: 10, query: "is:pr is:open author:@me") { nodes { ... on PullRequest { number } } } }`;

describe('scopes', () => {
  test.each([
    [['repo', 'read:org'], 'projectItems(first: 1) { nodes { id } }'],
    [['repo', 'project'], 'author { ... on Organization { login } }'],
  ])(
    'with only %j, selecting %s fails the whole query',
    async (scopes, selection) => {
      const {github, as} = await start();
      const reply = await as({scopes}).askNode(
        github.issue('orbit/app#412'),
        `title ${selection}`,
      );
      expect(errorTypes(reply)).toEqual(['INSUFFICIENT_SCOPES']);
      expect(reply.data).toBeUndefined();
    },
  );

  test('read:project reads a project and cannot change it', async () => {
    const {github, as} = await start();
    const {read, mutate} = as({scopes: ['repo', 'read:project']});
    const project = github.project('Side projects');
    expect(await read(project, 'title')).toEqual({title: 'Side projects'});
    expect(
      errorTypes(
        await mutate('addProjectV2DraftIssue', {
          projectId: project.id,
          title: 'Idea',
        }),
      ),
    ).toEqual(['INSUFFICIENT_SCOPES']);
  });
});

test('someone else’s private project is reported as missing', async () => {
  const {github, as} = await start();
  expect(
    await as({login: 'ravi'}).askNode(github.project('Side projects'), 'title'),
  ).toMatchObject({
    data: {node: null},
    errors: [{type: 'NOT_FOUND', path: ['node']}],
  });
});

test('a read-only project says so and refuses writes', async () => {
  const {github, read, mutate} = await start();
  const project = github.project('Community wishlist');
  expect(await read(project, 'viewerCanUpdate')).toEqual({
    viewerCanUpdate: false,
  });
  expect(
    errorTypes(
      await mutate('archiveProjectV2Item', {
        projectId: project.id,
        itemId: project.items[0].id,
      }),
    ),
  ).toEqual(['FORBIDDEN']);
});

test('an item from a repository out of reach is redacted, title and all', async () => {
  const {github, read} = await start();
  github.repository('orbit/app').roles.mira = 'NONE';
  expect(
    await read(
      github.item('Orbit 2.0', 'orbit/app#412'),
      'type content { __typename } fieldValueByName(name: "Title") { __typename }',
    ),
  ).toEqual({type: 'REDACTED', content: null, fieldValueByName: null});
});

test('single sign-on leaves nulls among the other results', async () => {
  const {github, ask} = await start();
  github.organization('orbit').samlRequired = true;
  expect(await ask(OPEN_PULLS)).toMatchObject({
    data: {search: {nodes: [null, {number: 10}]}},
    errors: [
      {
        type: 'FORBIDDEN',
        path: ['search', 'nodes', 0],
        extensions: {saml_failure: true},
      },
    ],
  });
});

test('an app that an organization has not approved only reads what is public', async () => {
  const {github, askNode, mutate, as} = await start();
  github.organization('orbit').restrictedApps = ['phone'];
  const [hidden, open] = ['orbit/app#412', 'orbit/docs#60'].map(name =>
    github.issue(name),
  );
  const restricted = /`orbit`.*OAuth App access restrictions/;

  expect((await askNode(hidden, 'title')).errors[0].message).toMatch(
    restricted,
  );
  expect(errorTypes(await askNode(open, 'title'))).toEqual([]);
  expect(
    (await mutate('updateIssue', {id: open.id, title: 'New'})).errors[0]
      .message,
  ).toMatch(restricted);
  expect(
    errorTypes(await as({app: 'automation'}).askNode(hidden, 'title')),
  ).toEqual([]);
});

test('an issue does not list projects of another owner', async () => {
  const {github, read} = await start();
  const {content} = github.addItem('Side projects', 'orbit/app#412');
  const {projectItems} = await read(
    content,
    'projectItems(first: 10) { nodes { project { title } } }',
  );
  expect(projectItems.nodes).toEqual([{project: {title: 'Orbit 2.0'}}]);
});

test('a pending review is seen by its author alone', async () => {
  const {github, read, as} = await start();
  const {issuable} = github.addReview('orbit/app#431', {
    by: 'jonas',
    state: 'PENDING',
  });
  const count = 'reviews { totalCount }';
  expect((await read(issuable, count)).reviews.totalCount).toBe(0);
  expect(
    (await as({login: 'jonas'}).read(issuable, count)).reviews.totalCount,
  ).toBe(1);
});

test('an item can omit issue fields that its issue still has', async () => {
  const {github, read} = await start();
  const item = github.item('Orbit 2.0', 'orbit/app#412');
  const urgency = 'value: fieldValueByName(name: "Urgency") { __typename }';
  expect((await read(item, urgency)).value).not.toBeNull();
  github.settings.omitsIssueFieldValues = true;
  expect((await read(item, urgency)).value).toBeNull();
  expect(await read(item.content, 'issueFieldValues { totalCount }')).toEqual({
    issueFieldValues: {totalCount: 1},
  });
});
