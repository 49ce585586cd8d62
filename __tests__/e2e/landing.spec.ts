/* eslint-env browser */
import {addBarn, BARN, FRAME} from '../support/barn';
import {expect, freshTest as test, TABLET} from '../support/browser';
import {driveRoadmap} from '../support/browser/roadmap';
import {addShed, SHED} from '../support/shed';

test.use(TABLET);

/** Runs in the page. Notes, after every change, the labels of what matches and holds the text. */
function watchLabels([selector, text]) {
  const seen = new Set();
  new MutationObserver(() =>
    seen.add(
      [...document.querySelectorAll(selector)]
        .filter(it =>
          it.closest('[role=group], [role=region]').textContent.includes(text),
        )
        .map(it => it.ariaLabel)
        .join(),
    ),
  ).observe(document.body, {subtree: true, childList: true, attributes: true});
  return seen;
}

test('a dropped card never leaves its column while GitHub confirms', async ({
  page,
  app,
  items,
  github,
}) => {
  const title = 'Oil the hinge';
  addShed(github);
  await app.signIn();
  await app.openProject(SHED);
  const hand = await items.lift(title);
  await hand.moveOver(items.row('Mend the roof'), 0.1);
  await expect(items.column('Doing').getByTestId('gap')).toBeVisible();
  await expect(items.column('Todo')).not.toContainText(title);
  const seen = await page.evaluateHandle(watchLabels, ['[role=region]', title]);

  await hand.drop();
  await expect(app.toast('Moved to Doing')).toBeVisible();
  expect(await seen.evaluate(labels => [...labels])).toEqual(['Doing']);
});

test('a dropped bar never jumps back while GitHub confirms', async ({
  page,
  app,
  github,
}) => {
  await page.clock.setSystemTime('2031-01-15T12:00Z');
  addBarn(github);
  const roadmap = driveRoadmap(page, app);
  await app.signIn();
  await app.openProject(BARN);
  await app.openTab('Roadmap');
  await roadmap.expectDates(FRAME, 'Jan 13 – 22');
  github.settings.latency = 300;

  await roadmap.drag(FRAME, 7);
  const seen = await page.evaluateHandle(watchLabels, [
    '[data-testid=bar]',
    FRAME,
  ]);
  await roadmap.expectDates(FRAME, 'Jan 20 – 29');
  expect(await seen.evaluate(labels => [...labels])).toEqual([
    'Dates, Jan 20 – 29',
  ]);
});
