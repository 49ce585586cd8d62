/* eslint-env browser */
import {expect, TABLET, test as base, WITHOUT_SAMPLE} from '../support/browser';
import {isWrite} from '../support/requests';
import {addShed, SHED, TITLES} from '../support/shed';

const test = base.extend(WITHOUT_SAMPLE);
test.use(TABLET);

const [HINGE, WICK, SAW, , ROOF] = TITLES;

/** Runs in the page. Collects each cell that shows the card from now on. */
function watchCells(lanes, title) {
  const cells = new Set();
  const note = () =>
    [...lanes.querySelectorAll('[data-testid=item]')]
      .filter(card => card.textContent.includes(title))
      .filter(card => !card.closest('[data-testid=gap]'))
      .forEach(card => cells.add(card.closest('[role=group]').ariaLabel));
  new MutationObserver(note).observe(lanes, {
    subtree: true,
    attributes: true,
    childList: true,
  });
  return cells;
}

test('a card dropped in swimlanes doesn’t show again where it came from', async ({
  app,
  github,
  items,
  page,
}) => {
  const shed = addShed(github);
  github.setValue(shed.item(ROOF), 'Phase', 'Build');
  await app.signIn();
  await app.openProject(SHED);
  await items.arrange('Swimlanes', 'Phase');
  const write = github.hold(isWrite);
  const hand = await items.lift(HINGE);
  await hand.moveOver(items.row(ROOF), 0.9);
  const cells = await page
    .getByTestId('lanes')
    .evaluateHandle(watchCells, HINGE);

  await hand.drop();
  await expect(items.cell('Doing', 'Build').getByText(HINGE)).toBeVisible();
  write.release();

  await expect(app.button('Build, 2 items')).toBeVisible();
  expect(await cells.evaluate(seen => [...seen])).toEqual(['Doing, Build']);
});

test('Next follows a view that is sorted beside the open item', async ({
  app,
  detail,
  github,
  items,
}) => {
  addShed(github);
  await app.signIn();
  await app.openProject(SHED);
  await detail.open(HINGE);

  await items.arrange('Sort by', 'Title');
  await expect
    .poll(() => items.order(TITLES, items.column('Todo')))
    .toEqual([HINGE, SAW, WICK]);
  await app.button('Next item').tap();

  await expect(app.heading(SAW)).toBeVisible();
});
