import {expect, freshTest} from '../support/browser';
import {pointIn} from '../support/browser/items';
import {STALL_TITLE} from '../support/sample';

freshTest(
  'a double tap on Switch opens nothing in the other account',
  async ({app, page}) => {
    await page.clock.install();
    await app.signIn();
    await expect(app.text(STALL_TITLE)).toBeVisible();
    await app.button('Settings').tap();
    await app.button('Add account').tap();
    await app.button('Sign in').tap();
    await app.approve({login: 'ravi'});
    await app.button('Settings').tap();
    const {x, y} = await pointIn(app.button(/^Switch to mira/));

    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 30_000);
    await page.touchscreen.tap(x, y);
    await expect(app.heading('My Work')).toBeVisible();
    await page.clock.runFor(100);
    await expect(app.text(STALL_TITLE)).toBeVisible();
    await page.touchscreen.tap(x, y);
    await page.clock.resume();

    await app.button('Settings').tap();
    await expect(app.button(/^Switch to ravi/)).toBeVisible();
  },
);
