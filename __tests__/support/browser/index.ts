import {test as base, expect} from '@playwright/test';
import {servePreview} from '../../../dev/browser/preview';
import {startGitHub} from '../../../dev/github';
import {driveApp} from './driver';
import {driveFinding} from './finding';
import {driveDetail} from './itemDetail';
import {driveItems} from './items';

export {expect};
export {PHONE, TABLET} from '../../../dev/browser/chromium';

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
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) {
        errors.push(message.text());
      }
    });
    await provide(errors);
    expect(errors).toEqual([]);
  },

  app: async ({page, github, serviceUrl, consoleErrors: _watched}, provide) => {
    const preview = await servePreview({
      clientId: github.clientId,
      githubUrl: github.url,
      serviceUrl,
    });
    await provide(driveApp(page, github, preview.url));
    await page.context().unrouteAll({behavior: 'ignoreErrors'});
    await preview.stop();
  },

  items: ({page, app}, provide) => provide(driveItems(page, app)),
  find: ({page, app, items}, provide) =>
    provide(driveFinding(page, app, items)),
  detail: ({page, app}, provide) => provide(driveDetail(page, app)),
});
