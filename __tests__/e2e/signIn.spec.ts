import {expect, freshTest, test} from '../support/browser';

const codeOn = page => page.getByTestId('user-code');

async function requestCode(app, page) {
  await app.open();
  await app.button('Sign in').tap();
  return codeOn(page).innerText();
}

test.describe('at GitHub’s own polling interval', () => {
  test.use({githubOptions: {deviceInterval: 5}});

  test('a code approved in the browser leads to My Work with the next poll', async ({
    app,
    page,
    context,
    github,
  }) => {
    await app.open();
    await expect(app.text('not affiliated with GitHub')).toBeVisible();
    await app.expectAccessible();
    await app.button('Sign in').tap();
    const code = await codeOn(page).innerText();
    await expect(
      app.text(`${new URL(github.url).host}/login/device`),
    ).toBeVisible();
    await app.button('Copy').tap();
    await expect(app.button('Copied')).toBeVisible();
    expect(await page.evaluate('navigator.clipboard.readText()')).toBe(code);
    await app.expectAccessible();

    const opening = context.waitForEvent('page');
    await app.button('Open verification page').tap();
    const verification = await opening;
    await verification.getByLabel('Code').fill(code);
    await verification.getByRole('button', {name: 'Authorize'}).click();
    await expect(verification.getByText('Device connected')).toBeVisible();
    const polls = () => github.requestsFor('/login/oauth/access_token').length;
    const pollsAtApproval = polls();

    await expect(app.text('Uploads stall when the network')).toBeVisible();
    expect(polls() - pollsAtApproval).toBeLessThanOrEqual(1);
  });
});

freshTest('a relaunch stays signed in', async ({app}) => {
  await app.signInByCode();
  await app.relaunchInPlace();
  await expect(app.heading('My Work')).toBeVisible();
});

test('an expired code can be replaced by one that works', async ({
  app,
  page,
  github,
}) => {
  const first = await requestCode(app, page);
  github.expireDevice(first);
  await expect(app.heading('Code expired')).toBeVisible();

  await app.button('Retry').tap();
  await expect(codeOn(page)).not.toHaveText(first);
  await app.approve();
});

test('a declined request says so, and leads back to the start', async ({
  app,
  page,
  github,
}) => {
  github.denyDevice(await requestCode(app, page));
  await expect(app.heading('Access denied')).toBeVisible();

  await app.button('Cancel').tap();
  await expect(app.button('Sign in')).toBeEnabled();
});

test('a failure before the code, or just after its approval, can be retried', async ({
  app,
  github,
}) => {
  github.fail('/login/device/code', {status: 500});
  await app.open();
  await app.button('Sign in').tap();
  await expect(app.heading('GitHub had a problem')).toBeVisible();

  const mend = github.fail('Viewer', {status: 500}, {times: Infinity});
  await app.button('Retry').tap();
  await app.approve({leadsTo: 'GitHub had a problem'});
  await expect(app.button('Cancel')).toBeVisible();

  mend();
  await app.button('Retry').tap();
  await expect(app.heading('My Work')).toBeVisible();
});

test('waiting for approval outlasts a lost connection', async ({app, page}) => {
  const code = await requestCode(app, page);
  const failedPoll = page.waitForEvent('requestfailed');
  await app.goOffline();
  await failedPoll;
  await expect(app.text('Signing in needs a connection')).toBeVisible();

  await app.goOnline();
  await expect(codeOn(page)).toHaveText(code);
  await app.approve();
});

test('a token revoked on the web returns to Sign-in, and preferences stay', async ({
  app,
  github,
}) => {
  await app.signIn();
  await app.openTab('Projects');
  await app.button('Follow Orbit 2.0').tap();

  await app.whenIdle();
  github.revokeTokens();
  await app.refresh();
  await expect(app.text('GitHub ended your session')).toBeVisible();

  await app.button('Sign in').tap();
  await app.approve();
  await app.openTab('Projects');
  await expect(app.button('Unfollow Orbit 2.0')).toBeVisible();
});
