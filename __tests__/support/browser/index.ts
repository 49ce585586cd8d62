import {expect} from '@playwright/test';
import {startGitHub} from '../../../dev/github';
import {driveApp} from './driver';
import {driveFinding} from './finding';
import {driveDetail} from './itemDetail';
import {driveItems} from './items';
import {test as base} from './pages';

export {expect};
export {PHONE, TABLET} from '../../../dev/browser/chromium';

/** For tests that bring their own projects: the app then has less to load and draw. */
export const WITHOUT_SAMPLE = {githubOptions: {sample: false}};

// Chromium logs every refused or dropped request, and tests cause many on purpose.
const NETWORK_NOISE = /^Failed to load resource|blocked by CORS policy/;

export const test = base.extend({
  githubOptions: [{}, {option: true}],

  /** A stand-in of the test's own. */
  github: async ({githubOptions}, provide) => {
    const github = await startGitHub({deviceInterval: 0.2, ...githubOptions});
    await provide(github);
    await github.stop();
  },

  /** Tests of automation override this with a fixture that starts a service. */
  serviceUrl: [undefined, {option: true}],

  /** Whatever is left in here when a test ends fails it. */
  consoleErrors: async ({page}, provide) => {
    const errors = [];
    const onError = error => errors.push(error.stack ?? error.message);
    function onMessage(message) {
      if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) {
        errors.push(message.text());
      }
    }
    page.on('pageerror', onError).on('console', onMessage);
    await provide(errors);
    page.off('pageerror', onError).off('console', onMessage);
    expect(errors).toEqual([]);
  },

  app: (
    {page, sharesPage, preview, github, serviceUrl, consoleErrors: _watched},
    provide,
  ) => {
    Object.assign(preview.addresses, {
      clientId: github.clientId,
      githubUrl: github.url,
      serviceUrl,
    });
    return provide(driveApp(page, github, preview.url, sharesPage));
  },

  items: ({page, app}, provide) => provide(driveItems(page, app)),
  find: ({page, app, items}, provide) =>
    provide(driveFinding(page, app, items)),
  detail: ({page, app}, provide) => provide(driveDetail(page, app)),
});

/** For a test that reloads or leaves its page, uses `page.clock`, or changes it in another lasting way. */
export const freshTest = test.extend({fresh: true});
