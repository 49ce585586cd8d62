import {startGitHub} from '../../dev/github';
import {expect, freshTest, test} from '../support/browser';

const MIRAS = 'Uploads stall when the network changes mid-transfer';
const RAVIS = 'Grease the winch';

const switchTo = (page, login) =>
  page.getByRole('button', {name: `Switch to ${login}`}).tap();

freshTest(
  'a second account is added, switched from offline, signed out and revoked',
  async ({app, github, page}) => {
    github.addIssue('orbit/app', {title: RAVIS, assignees: ['ravi']});
    async function addRavi() {
      await app.button('Settings').tap();
      await app.button('Add account').tap();
      await app.button('Sign in').tap();
      await app.approve({login: 'ravi'});
      await expect(app.text(RAVIS)).toBeVisible();
    }
    await app.signIn();
    await expect(app.text(MIRAS)).toBeVisible();
    await addRavi();

    await app.goOffline();
    await app.relaunch();
    await expect(app.text(RAVIS)).toBeVisible();
    await app.button('Settings').tap();
    await app.expectAccessible();
    await switchTo(page, 'mira');
    await expect(app.text(MIRAS)).toBeVisible();
    await expect(app.text(RAVIS)).toBeHidden();

    await app.button('Settings').tap();
    await switchTo(page, 'ravi');
    await app.button('Settings').tap();
    await app.button('Sign out').tap();
    await page
      .getByRole('alertdialog', {name: 'Sign out of ravi?'})
      .getByRole('button', {name: 'Sign out'})
      .tap();
    await expect(app.text(MIRAS)).toBeVisible();

    await app.goOnline();
    await addRavi();
    // Left running, the app might notice before it is launched again.
    await page.goto('about:blank');
    github.revokeTokens();
    await app.open();
    await expect(app.text('GitHub ended your session')).toBeVisible();
    await expect(page.getByRole('button', {name: 'Switch to'})).toHaveText(
      /mira/,
    );
  },
);

test('another host’s link offers that account, and opens there', async ({
  app,
  github,
  page,
}) => {
  const other = await startGitHub({sample: false});
  try {
    other.addRepository('mira/lamp');
    other.addIssue('mira/lamp', {title: 'Trim the wick'});
    await app.signIn();
    await app.button('Settings').tap();
    await app.button('Add account').tap();
    await app.button('Use a token').tap();
    await page
      .getByLabel('Token', {exact: true})
      .fill(other.issueToken({app: 'personal'}).accessToken);
    await page.getByLabel('Host', {exact: true}).fill(other.url);
    await app.button('Sign in').tap();
    await expect(app.heading('Nothing assigned to you')).toBeVisible();
    await app.button('Settings').tap();
    await switchTo(page, 'mira');

    await app.button('Search').tap();
    await page
      .getByRole('textbox', {name: 'Search or paste a link'})
      .fill(`${other.url}/mira/lamp/issues/1`);
    await app.text('Open with another account').tap();
    await expect(app.button('Open in browser')).toBeVisible();
    await switchTo(page, 'mira');

    await expect(app.heading('Trim the wick')).toBeVisible();
    const strangers = [...github.requests, ...other.requests].filter(
      ({path, login}) => path.endsWith('/graphql') && !login,
    );
    expect(strangers).toEqual([]);
  } finally {
    await other.stop();
  }
});

test('a link that this account can’t open offers the other on its host', async ({
  app,
  github,
}) => {
  const {number} = github.addProject({title: 'Diary', owner: 'mira'});
  github.addRepository('ravi/shed');
  github.addIssue('ravi/shed', {title: RAVIS, author: 'ravi'});
  const send = path =>
    app.open(`#laneway://open?url=${encodeURIComponent(github.url + path)}`);
  await app.signIn();
  await app.button('Settings').tap();
  await app.button('Add account').tap();
  await app.button('Sign in').tap();
  await app.approve({login: 'ravi'});

  await send(`/users/mira/projects/${number}`);
  await app.button('Try as mira').tap();
  await expect(app.heading('Diary')).toBeVisible();

  await send('/ravi/shed/issues/1');
  await app.button('Try as ravi').tap();
  await expect(app.heading(RAVIS)).toBeVisible();
});
