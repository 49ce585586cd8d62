/* eslint-env browser */
import {expect} from '@playwright/test';
import {NO_LAUNCH} from '../../../dev/browser/paths';
import {FIRST_CACHE_FILE} from '../../../src/storage/cacheFiles';
import {whenDrawn} from './drawing';
import {cancelTouch, endTouchSession} from './touchSession';

export const storageIdle = page =>
  expect(page.locator('[data-database-busy]')).toHaveCount(0);

/** What a device code's approval leaves in the keychain. */
export function sessionOn(github, approval) {
  const {user, accessToken, refreshToken, scopes} = github.issueToken(approval);
  const {id, login} = user;
  return {
    tokenKind: 'oauth',
    clientId: github.clientId,
    webUrl: github.url,
    createdAt: new Date().toISOString(),
    cacheFile: FIRST_CACHE_FILE,
    viewer: {id, login, avatarUrl: `${github.url}/avatars/${login}`},
    grant: {accessToken, scopes, refreshToken: refreshToken ?? undefined},
  };
}

/** Gives the page the app's code, unless it has that. */
export async function loadApp(page, url) {
  if (!page.url().startsWith(url)) {
    await page.goto(`${url}/${NO_LAUNCH}`);
  }
}

/** Launches the app inside a shared page, and by loading any other. */
export function driveLaunches(page, url, sharesPage) {
  let hasLaunched = false;

  async function launchInPage(search, session) {
    hasLaunched = true;
    await loadApp(page, url);
    await page.evaluate(
      async ([address, stored]) => {
        window.device.kill();
        history.replaceState(null, '', address);
        if (stored) {
          await window.device.storeSession(stored);
        }
        await window.device.launch();
      },
      [`/${search}`, session],
    );
  }

  return {
    openWith: (session, search) => launchInPage(search, session),

    /** A link after a `#` goes to the running app, if there is one. */
    open: (search = '') =>
      sharesPage && !(hasLaunched && search.startsWith('#'))
        ? launchInPage(search)
        : page.goto(`${url}/${search}`),

    async relaunch() {
      // What was just done may have yet to begin its write.
      await whenDrawn(page);
      await storageIdle(page);
      if (sharesPage) {
        await cancelTouch(page);
        await page.evaluate(() => {
          window.device.kill();
          return window.device.launch();
        });
      } else {
        await endTouchSession(page);
        await page.reload();
      }
    },
  };
}
