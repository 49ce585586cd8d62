import {expect, test} from '../support/browser';

test('projects are listed by owner with their item counts, closed ones folded away', async ({
  app,
  page,
  detail,
}) => {
  await app.signIn();
  await app.openTab('Projects');
  await expect
    .poll(() => detail.textsFromTop(page.getByRole('heading')))
    .toEqual(['Projects', 'Personal', 'open-atlas', 'orbit']);
  await expect(app.button('Reading list 4 items')).toBeVisible();
  await expect(
    app.button('Community wishlist 4 items · Read-only'),
  ).toBeVisible();
  await expect(app.text('Orbit 1.9')).toBeHidden();
  await app.expectAccessible();

  await app.button('1 closed').tap();
  await expect(app.text('Orbit 1.9')).toBeVisible();
});

test('a project keeps the tab bar, and its tab leads back to the list', async ({
  app,
}) => {
  await app.signIn();
  await app.openProject('Orbit 2.0');
  await app.button('Back').tap();
  await app.openProject('Orbit 2.0');

  await app.openTab('My Work');
  await app.openTab('Projects');
  await expect(app.heading('Orbit 2.0')).toBeVisible();
  await app.openTab('Projects');
  await expect(app.heading('Projects')).toBeVisible();
});

test('a search finds projects by name, closed ones too', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.openTab('Projects');
  const search = page.getByLabel('Search projects');

  await search.fill(' ÓRBIT ');
  await expect(app.text(/^Orbit \d/)).toHaveCount(2);
  await expect(app.text('Reading list')).toBeHidden();

  await search.fill('zeppelin');
  await expect(app.heading('No matching projects')).toBeVisible();
  await app.button('Clear search').tap();
  await expect(app.text('Reading list')).toBeVisible();
});

test('a star follows and unfollows, and is remembered', async ({app}) => {
  await app.signIn();
  await app.openTab('Projects');
  await app.button('Follow Orbit 2.0').tap();
  await app.button('Follow Roadmap').tap();
  await app.button('Unfollow Roadmap').tap();

  await app.relaunch();
  await app.openTab('Projects');
  await expect(app.button('Unfollow Orbit 2.0')).toBeVisible();
  await expect(app.button('Follow Roadmap')).toBeVisible();
});

test('without project scope, My Work loads and Projects restarts the sign-in', async ({
  app,
}) => {
  await app.signIn({scopes: ['repo', 'read:org']});
  await expect(app.text('Uploads stall when the network')).toBeVisible();

  await app.openTab('Projects');
  await app.button('Grant project access').tap();
  await app.approve({login: 'ravi', leadsTo: 'Switch accounts?'});
  await app.expectAccessible();
  await app.button('Stay as mira').tap();

  await app.button('Grant project access').tap();
  await app.approve({leadsTo: 'Projects'});
  await expect(app.text('Orbit 2.0')).toBeVisible();
  await expect(app.text('Side projects')).toBeVisible();
});

test('without repository scope, My Work says what is hidden and offers access', async ({
  app,
}) => {
  await app.signIn({scopes: ['project', 'read:org']});
  await expect(app.text('Private repositories are hidden')).toBeVisible();

  await app.button('Grant access').tap();
  await app.approve();

  await expect(app.text('Uploads stall when the network')).toBeVisible();
  await expect(app.text('Private repositories are hidden')).toBeHidden();
});

test('an organization that GitHub omits can be asked for, or reached with a token', async ({
  app,
  github,
  page,
  context,
}) => {
  Object.assign(github.organization('orbit'), {
    restrictedApps: ['phone'],
    isOmittedWhenRestricted: true,
  });
  await app.signIn();
  await app.openTab('Projects');
  await expect(app.heading('open-atlas')).toBeVisible();
  await expect(app.heading('orbit')).toBeHidden();

  await app.button('Missing an organization?').tap();
  await app.expectAccessible();
  const opening = context.waitForEvent('page');
  await app.button(/^Request approval/).tap();
  await (await opening).close();
  expect(
    github.requestsFor(`/settings/connections/applications/${github.clientId}`),
  ).toHaveLength(1);

  await app.button(/^Use a token/).tap();
  await page
    .getByLabel('Token', {exact: true})
    .fill(github.issueToken({app: 'personal'}).accessToken);
  await app.button('Sign in').tap();
  await expect(app.heading('orbit')).toBeVisible();
});

test('a request for more access that is cancelled or denied leaves the session as it was', async ({
  app,
  github,
  page,
}) => {
  await app.signIn({scopes: ['repo', 'read:org']});
  await expect(app.text('Uploads stall when the network')).toBeVisible();
  await app.openTab('Projects');

  await app.button('Grant project access').tap();
  await app.button('Cancel').tap();
  await app.button('Grant project access').tap();
  github.denyDevice(await page.getByTestId('user-code').innerText());
  await expect(app.heading('Access denied')).toBeVisible();
  await app.button('Cancel').tap();
  await expect(app.heading('Projects')).toBeVisible();

  await app.goOffline();
  await app.relaunch();
  await expect(app.text('Uploads stall when the network')).toBeVisible();
});

test('without organization scope, personal projects show with a notice', async ({
  app,
}) => {
  await app.signIn({scopes: ['repo', 'project']});
  await app.openTab('Projects');
  await expect(app.text('Side projects')).toBeVisible();
  await expect(app.text('Organization projects are hidden')).toBeVisible();
});

test.describe('for a new account', () => {
  test.use({githubOptions: {sample: false}});

  test('the list says where projects come from', async ({app}) => {
    await app.signIn();
    await app.openTab('Projects');
    await expect(app.heading('No projects yet')).toBeVisible();
  });
});
