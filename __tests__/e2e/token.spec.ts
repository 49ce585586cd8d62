import {launchOptions} from '../../dev/browser/chromium';
import {startGitHub} from '../../dev/github';
import {expect, test as base} from '../support/browser';
import {storedByBrowser} from '../support/browser/storage';
import {addShed, SHED} from '../support/shed';

const test = base.extend({
  /** A host that the preview was not configured for. */
  other: async ({githubOptions}, provide) => {
    const other = await startGitHub(githubOptions);
    await provide(other);
    await other.stop();
  },
});

// No name resolves, so a request that a route misses goes nowhere.
test.use({
  fresh: true,
  launchOptions: launchOptions(
    '--no-proxy-server',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ),
});

const ASSIGNED = 'Uploads stall when the network';
const field = (page, label) => page.getByLabel(label, {exact: true});

test('a pasted token opens a project on another host, and moves an item there', async ({
  app,
  context,
  github,
  items,
  other,
  page,
}) => {
  const shed = addShed(other);
  const {host} = new URL(other.url);
  await app.open();
  await app.button('Use a token').tap();
  await expect(field(page, 'Host')).toHaveValue(new URL(github.url).host);
  await field(page, 'Host').fill(` ${host}/orgs/orbit/projects/1 `);
  await expect(app.text(`The token goes only to ${host}.`)).toBeVisible();

  await field(page, 'Token').fill('github_pat_11AB_cd');
  await app.button('Sign in').tap();
  await expect(app.text('This is a fine-grained token')).toBeVisible();
  expect(other.requests).toEqual([]);

  const opening = context.waitForEvent('page');
  await app.button('Create a token').tap();
  const settings = await opening;
  await expect(field(settings, 'Scopes')).toHaveValue('repo project read:org');
  await field(settings, 'Scopes').fill('repo read:org');
  await settings.getByRole('button', {name: 'Generate token'}).click();
  const token = await field(settings, 'Token').inputValue();
  await field(page, 'Token').fill(`  ${token} `);
  await app.button('Sign in').tap();
  await expect(app.text('This token lacks project')).toBeVisible();
  await app.expectAccessible();
  await app.button('Continue anyway').tap();

  await app.openTab('Projects');
  await app.button('Grant project access').tap();
  await expect(field(page, 'Host')).not.toBeEditable();
  await field(settings, 'Scopes').fill('repo read:org project');
  await settings.getByRole('button', {name: 'Update token'}).click();
  await app.button('Sign in').tap();

  await app.openProject(SHED);
  await items.hold('Oil the hinge');
  await items.choose('Done');
  await expect.poll(() => shed.value('Oil the hinge')).toBe('Done');
  await app.relaunch();
  await app.openProject(SHED);
  await expect(app.button('Done, 1 item')).toBeVisible();
  expect(github.requests).toEqual([]);
});

// From GitHub's page on CORS. Its API allows more, but promises only these.
const DOCUMENTED_CORS = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers':
    'ETag, Link, x-ratelimit-limit, x-ratelimit-remaining, x-ratelimit-reset, X-OAuth-Scopes, X-Accepted-OAuth-Scopes, X-Poll-Interval',
};
const ALLOWED_BY_GITHUB =
  /^(authorization|content-type|x-requested-with|if-(none-)?match|if-(un)?modified-since)$/;
const NEEDS_NO_PREFLIGHT =
  /^(accept(-language)?|origin|referer|user-agent|sec-.*)$/;

/** Lets a stand-in answer for api.github.com. Gives the headers that a preflight would refuse. */
async function answerAsGitHubCom(context, standIn) {
  const refusedHeaders = new Set();
  await context.route('https://api.github.com/**', async route => {
    const {pathname, search} = new URL(route.request().url());
    // Playwright answers the preflights of routed requests itself.
    Object.keys(route.request().headers())
      .filter(name => !ALLOWED_BY_GITHUB.test(name))
      .filter(name => !NEEDS_NO_PREFLIGHT.test(name))
      .forEach(name => refusedHeaders.add(name));
    const prefix = pathname === '/graphql' ? '/api' : '/api/v3';
    const response = await route.fetch({
      url: standIn.url + prefix + pathname + search,
    });
    const headers = {...response.headers(), ...DOCUMENTED_CORS};
    await route.fulfill({response, headers});
  });
  return refusedHeaders;
}

test('github.com works within its CORS rules, and leaves no token or cache behind its tab', async ({
  app,
  context,
  other,
  page,
}) => {
  const refusedHeaders = await answerAsGitHubCom(context, other);
  const token = other.issueToken({app: 'personal'}).accessToken;
  await app.open();
  await app.button('Use a token').tap();
  await field(page, 'Token').fill(token);
  await field(page, 'Host').fill('github.com');
  await page.keyboard.press('Enter');
  await expect(app.text(ASSIGNED)).toBeVisible();

  await page.reload();
  await app.openProject('Side projects');
  await expect(app.text('Export a hike as GPX')).toBeVisible();
  await page.close();

  const laterPage = await context.newPage();
  const stored = await storedByBrowser(laterPage, app.url);
  const secrets = [token, ASSIGNED, 'Export a hike'];
  expect(secrets.filter(text => stored.includes(text))).toEqual([]);
  expect([...refusedHeaders]).toEqual([]);
  await laterPage.goto(app.url);
  await expect(laterPage.getByText('Welcome to Laneway')).toBeVisible();
});
