/* eslint-env browser */
import {isDeepStrictEqual} from 'node:util';
import {test as base, expect} from '@playwright/test';
import {servePreview} from '../../../dev/browser/preview';
import {loadApp} from './launching';
import {enterTimeZone, resetDate, setDate} from './time';
import {endTouchSession} from './touchSession';

/** What the app reads once, as its page loads. */
const loadedWith = ({contextOptions, hasTouch, locale = 'en-US'}) => ({
  ...contextOptions,
  hasTouch,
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
  expect(hasRealClock, 'Only a `freshTest` may use `page.clock`').toBe(true);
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
  /** Asks for a page that no other test uses. Another locale or the like implies it. */
  fresh: [false, {option: true}],

  sharesPage: ({fresh, contextOptions, hasTouch, locale}, provide, {project}) =>
    provide(
      !fresh &&
        isDeepStrictEqual(
          loadedWith({contextOptions, hasTouch, locale}),
          loadedWith(project.use),
        ),
    ),

  preview: [
    async ({}, provide) => {
      const addresses = {githubUrl: 'http://127.0.0.1'};
      const {url, stop} = await servePreview(addresses);
      await provide({url, addresses});
      await stop();
    },
    {scope: 'worker'},
  ],

  sharedContext: [
    async ({playwright, launchOptions}, provide, {project}) => {
      // Without a profile on disk, each of SQLite's writes is a call to another process.
      const context = await playwright.chromium.launchPersistentContext('', {
        ...launchOptions,
        ...loadedWith(project.use),
        // Playwright would fill in that of the worker's first test, for good.
        timezoneId: undefined,
        permissions: project.use.permissions,
      });
      await provide(context);
      await context.close();
    },
    {scope: 'worker'},
  ],

  context: async ({sharedContext, sharesPage}, provide) => {
    const context = sharesPage
      ? sharedContext
      : await sharedContext.browser().newContext();
    await provide(context);
    await context.unrouteAll({behavior: 'ignoreErrors'});
    if (!sharesPage) {
      await context.close();
    }
  },

  page: async (
    {
      context,
      sharesPage,
      preview,
      viewport,
      colorScheme,
      timezoneId,
      actionTimeout,
    },
    provide,
  ) => {
    if (!sharesPage) {
      return provide(await context.newPage());
    }
    const [page] = context.pages();
    page.setDefaultTimeout(actionTimeout);
    await loadApp(page, preview.url);
    await page.setViewportSize(viewport);
    await page.emulateMedia({colorScheme});
    // The page hears of both with its next frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    const leaveTimeZone = timezoneId && (await enterTimeZone(page, timezoneId));
    await provide(page);
    await wipe(page);
    await leaveTimeZone?.();
  },

  /** Sets the page's date, which runs on. Unlike `page.clock`, it ends with the test. */
  setDate: async ({page, preview}, provide) => {
    await loadApp(page, preview.url);
    await provide(date => page.evaluate(setDate, Number(new Date(date))));
    await page.evaluate(resetDate);
  },
});
