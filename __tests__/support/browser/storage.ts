/* eslint-env browser */
import {ADDRESSES_PATH} from '../../../dev/browser/paths';

/** All that another page on the preview's port can read, as one text. */
export async function storedByBrowser(page, previewUrl) {
  // Leaving the app lets go of SQLite's files.
  await page.goto(previewUrl + ADDRESSES_PATH);
  const files = await page.evaluate(async () => {
    async function read(entry) {
      if (entry.kind === 'file') {
        return (await entry.getFile()).text();
      }
      return (await Array.fromAsync(entry.values(), read)).join();
    }
    return (
      JSON.stringify(sessionStorage) +
      (await read(await navigator.storage.getDirectory()))
    );
  });
  const state = await page.context().storageState({indexedDB: true});
  return files + JSON.stringify(state);
}
