/* eslint-env browser */
import {isDeepStrictEqual} from 'node:util';
import {test as base, expect} from '@playwright/test';
import {endTouchSession} from './touchSession';

/** What the app reads once, as its page loads. */
const loadedWith = ({
  contextOptions,
  hasTouch,
  timezoneId,
  locale = 'en-US',
}) => ({
  ...contextOptions,
  hasTouch,
  timezoneId,
  locale,
});

/** Leaves nothing of a test in the page but the app's compiled code. */
async function wipe(page) {
  const context = page.context();
  const hasRealClock = await page.evaluate(async () => {
    window.device?.kill();
    await window.device?.erase();
    return String(setTimeout).includes('[native code]');
  });
  expect(hasRealClock, 'Only a `freshTest` may set the clock').toBe(true);
  page.removeAllListeners('request');
  for (const event of ['request', 'console', 'weberror']) {
    context.removeAllListeners(event);
  }
  await Promise.all([
    endTouchSession(page),
    page.mouse.up().then(() => page.mouse.move(-1, -1)),
    page.unrouteAll({behavior: 'ignoreErrors'}),
    context.setOffline(false),
    ...context.pages().map(other => other === page || other.close()),
  ]);
}

/**
 * Loading and compiling the app costs more than most tests do. So a worker's tests
 * take turns in one page, where each launches the app anew on empty storage.
 */
export const test = base.extend({
  /** Asks for a page that no other test uses. Another time zone or the like implies it. */
  fresh: [false, {option: true}],

  sharesPage: (
    {fresh, contextOptions, hasTouch, timezoneId, locale},
    provide,
    {project},
  ) =>
    provide(
      !fresh &&
        isDeepStrictEqual(
          loadedWith({contextOptions, hasTouch, timezoneId, locale}),
          loadedWith(project.use),
        ),
    ),

  sharedContext: [
    async ({playwright, launchOptions}, provide, {project}) => {
      // Without a profile on disk, each of SQLite's writes is a call to another process.
      const context = await playwright.chromium.launchPersistentContext('', {
        ...launchOptions,
        ...loadedWith(project.use),
        permissions: project.use.permissions,
      });
      await provide(context);
      await context.close();
    },
    {scope: 'worker'},
  ],

  context: async ({browser, sharedContext, sharesPage}, provide) => {
    const context = sharesPage ? sharedContext : await browser.newContext();
    await provide(context);
    await context.unrouteAll({behavior: 'ignoreErrors'});
    if (!sharesPage) {
      await context.close();
    }
  },

  page: async (
    {context, sharesPage, viewport, colorScheme, actionTimeout},
    provide,
  ) => {
    if (!sharesPage) {
      return provide(await context.newPage());
    }
    const [page] = context.pages();
    page.setDefaultTimeout(actionTimeout);
    await page.setViewportSize(viewport);
    await page.emulateMedia({colorScheme});
    // The page hears of both with its next frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await provide(page);
    await wipe(page);
  },
});
