import {today} from '../../src/domain/calendar';
import {expect, test} from '../support/browser';
import {fingerOf, pointIn} from '../support/browser/items';
import {driveRoadmap} from '../support/browser/roadmap';

/** Runs in the page. */
function countOverlaps(rows, above = Infinity) {
  const boxes = rows
    .map(row => row.getBoundingClientRect())
    .filter(({top}) => top < above);
  return boxes.filter(({top}) =>
    boxes.some(other => other.top < top && top < other.bottom),
  ).length;
}

test('rows that are drawn late keep their lines, and a touch does nothing to the item that takes over its row', async ({
  page,
  app,
  github,
  items,
  find,
}) => {
  const roadmap = driveRoadmap(page, app);
  const project = github.addProject({
    title: 'Porch',
    fields: ['Start', 'Target'].map(name => ({name, type: 'DATE'})),
  });
  const drafts = ['Rail', 'Step'].map(title =>
    github.addDraft(project, {title}, {Start: today(), Target: today()}),
  );
  github.fillProject(project, 12);
  const starts = () => drafts.map(it => github.fieldValue(it, 'Start'));
  const [start] = starts();
  await app.signIn();
  await app.openProject('Porch');
  const finger = await fingerOf(page);

  async function touchAndSwap(target, touch) {
    await find.box.fill('Rail');
    await find.expectRows('Rail');
    const point = await pointIn(target);
    await touch(point);
    await find.box.fill('Step');
    await find.expectRows('Step');
    return point;
  }

  await app.openTab('Table');
  const rows = page.getByTestId('table').getByRole('group');
  await expect(rows.nth(8)).toBeVisible();
  await expect.poll(() => rows.evaluateAll(countOverlaps)).toBe(0);
  // As on a phone, a mouse's press stays with its element. Chromium aims a finger's anew.
  await touchAndSwap(app.button('Assignees, None'), ({x, y}) =>
    page.mouse.move(x, y).then(() => page.mouse.down()),
  );
  await page.mouse.up();

  // A picker would cover the switch.
  await app.openTab('Roadmap');
  const grip = await touchAndSwap(roadmap.bar('Rail'), finger.down);
  // Long enough to lift a bar.
  await page.waitForTimeout(400);
  await finger.moveTo({...grip, x: grip.x + 50});
  await finger.up();

  await find.box.fill('Rail');
  await expect(items.row('Step')).toBeHidden();
  await roadmap.drag('Rail', 2);
  await expect.poll(() => starts()[0]).not.toBe(start);
  expect(starts()[1]).toBe(start);
});

test('a row that becomes the first of its group keeps its line', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.openProject('Orbit 2.0');
  await expect(app.text('Rate-limit the export endpoint')).toBeVisible();
  await app.button(/^Todo, \d+ items/).tap();
  await expect(
    app.text('Retry webhook deliveries with back-off'),
  ).toBeInViewport();
  const rows = page.getByTestId('item');
  const {height} = page.viewportSize();
  await expect.poll(() => rows.evaluateAll(countOverlaps, height)).toBe(0);
});
