import {expect, PHONE, TABLET, test} from '../support/browser';

test('signing out clears the token and cache, and keeps what is followed', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.openTab('Projects');
  await app.button('Follow Orbit 2.0').tap();
  await app.button('Settings').tap();
  await expect(app.text('not affiliated with GitHub')).toBeVisible();
  await app.expectAccessible();

  await app.button('Sign out').tap();
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Sign out'})
    .tap();
  await expect(app.button('Sign in')).toBeVisible();
  await app.relaunchInPlace();

  await app.button('Sign in').tap();
  await app.approve();
  await app.goOffline();
  await app.openTab('Projects');
  await expect(app.heading('Offline — no saved data')).toBeVisible();
  await app.goOnline();
  await expect(app.button('Unfollow Orbit 2.0')).toBeVisible();
});

test('the account links to the page where GitHub revokes the app', async ({
  app,
  context,
  github,
}) => {
  await app.signIn();
  await app.button('Settings').tap();
  await expect(app.text(/^mira$/)).toBeVisible();

  const opening = context.waitForEvent('page');
  await app.button('Review or revoke access').tap();
  await opening;
  expect(
    github.requestsFor(`/settings/connections/applications/${github.clientId}`),
  ).toHaveLength(1);
});

test('a dialog hides what is behind it, and closes by Escape or a tap outside', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.button('Settings').tap();
  const dialog = page.getByRole('alertdialog');

  await app.button('Sign out').tap();
  await expect(dialog).toBeVisible();
  await expect(app.heading('Settings')).toBeHidden();
  await app.expectAccessible();
  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();

  await app.button('Sign out').tap();
  await expect(dialog).toBeVisible();
  await page.touchscreen.tap(20, 30);
  await expect(app.heading('Settings')).toBeVisible();
});

test.describe('with motion', () => {
  test.use({contextOptions: {reducedMotion: 'no-preference'}});

  test('a sheet closes when it is pulled down by its head', async ({
    app,
    page,
  }) => {
    await app.signIn();
    await app.button('Settings').tap();
    await page.getByRole('button', {name: 'Grouping field'}).tap();

    await page.getByRole('dialog').getByRole('heading').hover();
    await page.mouse.down();
    await page.mouse.move(150, PHONE.viewport.height - 5, {steps: 10});
    await page.mouse.up();
    await expect(page.getByTestId('scrim')).toHaveCount(0);
    await app.button('Back').tap();
    await expect(app.heading('My Work')).toBeVisible();
  });
});

test.describe('on a tablet', () => {
  test.use(TABLET);

  test('the tabs form a rail, until the window narrows', async ({
    app,
    page,
  }) => {
    await app.signIn();
    const tabs = page.getByRole('tablist', {name: 'Sections'});
    const widthOfTabs = async () => (await tabs.boundingBox())?.width;
    expect(await widthOfTabs()).toBeLessThan(100);
    await app.button('Settings').tap();
    await app.button('Back').tap();

    await page.setViewportSize(PHONE.viewport);
    await expect.poll(widthOfTabs).toBe(PHONE.viewport.width);
    await expect(app.button('Settings')).toBeVisible();
  });
});
