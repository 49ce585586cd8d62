/* eslint-env browser */
import {storedByRelease} from '../storage/fixtures';
import {expect, freshTest, PHONE, TABLET, test} from '../support/browser';

/** Runs in the page, where the preview has its keychain and AsyncStorage. */
async function store({secureStore, keyValueStore}) {
  localStorage.setItem('laneway-keychain', secureStore);
  const opening = indexedDB.open('laneway');
  await new Promise(resolve => (opening.onsuccess = resolve));
  const writing = opening.result.transaction('entries', 'readwrite');
  for (const [key, value] of Object.entries(keyValueStore)) {
    writing.objectStore('entries').put(value, key);
  }
  await new Promise(resolve => (writing.oncomplete = resolve));
}

freshTest(
  'an update from 1.0.0, first opened offline, keeps the sign-in, follows, views and unsent text',
  async ({app, page, github, items, find}) => {
    await app.open();
    await expect(app.button('Sign in')).toBeVisible();
    await page.evaluate(store, storedByRelease(github));
    await app.goOffline();
    await page.reload();

    await app.openTab('Followed');
    await expect(
      app.heading('Earlier follows and views are waiting'),
    ).toBeVisible();
    await app.goOnline();
    await expect(app.text(/^2 projects/)).toBeVisible();

    await app.button('Saved Views').tap();
    await find.row('Bugs').tap();
    await expect(app.button('Remove Label: bug')).toBeVisible();
    await expect(items.section('High')).toBeVisible();
    await app.button('Add').tap();
    await app.text('New issue').tap();
    await expect(page.getByRole('textbox', {name: 'Title'})).toHaveValue(
      'Sharpen the saw',
    );
  },
);

test('layouts are remembered apart for narrow and wide windows, and a saved view keeps its own', async ({
  app,
  page,
  items,
  find,
}) => {
  await app.signIn();
  await app.openProject('Orbit 2.0');
  await find.saveView('Plain');
  await items.showAsBoard();
  await app.resize(TABLET.viewport);
  await app.openTab('List');

  await app.relaunch();
  await app.openProject('Orbit 2.0');
  await expect(items.section('Todo')).toBeVisible();
  await page.setViewportSize(PHONE.viewport);
  await expect(items.column('Todo')).toBeVisible();

  await app.text(/^Plain$/).click();
  await expect(items.section('Todo')).toBeVisible();
  await expect(items.column('Todo')).toBeHidden();
});
