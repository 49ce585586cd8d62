/* eslint-env browser */
import {expect, freshTest, test} from '../support/browser';
import {addAwkwardNames, ARABIC_TITLE} from '../support/tour/awkwardNames';

/** Runs in the page. Notes where the next sheet ends as it first appears. Its top moves as it fills. */
function watchForSheet() {
  new MutationObserver(() => {
    const sheet = document.querySelector('[role=dialog]');
    window.firstSheetBottom ??= sheet?.getBoundingClientRect().bottom;
  }).observe(document.body, {childList: true, subtree: true});
}

for (const [reducedMotion, behaviour, rises] of [
  ['no-preference', 'a sheet rises into place', true],
  ['reduce', 'under reduced motion, a sheet appears in its place', false],
]) {
  freshTest(behaviour, async ({app, page}) => {
    await page.emulateMedia({reducedMotion});
    await app.signIn();
    await app.button('Settings').click();
    await page.evaluate(watchForSheet);
    await app.button(/^Grouping field/).click();
    // Hovering waits until the sheet stands still.
    await app.button('Close').hover();
    const firstBottom = await page.evaluate('window.firstSheetBottom');
    const hasRisen = async () => {
      const {y, height} = await page.getByRole('dialog').boundingBox();
      return y + height < firstBottom - 1;
    };
    await expect.poll(hasRisen).toBe(rises);
  });
}

test('a row shows its number however long the repository’s name is', async ({
  app,
  github,
  page,
}) => {
  addAwkwardNames(github);
  await page.setViewportSize({width: 320, height: 568});
  await app.signIn();
  await expect(app.text(/^ ?#2$/)).toBeInViewport({ratio: 1});
});

test('a right-to-left list has its bullets on the right', async ({
  app,
  github,
}) => {
  addAwkwardNames(github);
  await app.signIn();
  await app.text(ARABIC_TITLE).click();
  const bullet = await app.text('•').boundingBox();
  const entry = await app.text(ARABIC_TITLE).nth(2).boundingBox();
  expect(bullet.x).toBeGreaterThan(entry.x);
});
