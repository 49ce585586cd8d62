import {
  expect,
  freshTest,
  TABLET,
  test,
  WITHOUT_SAMPLE,
} from '../support/browser';
import {pointIn} from '../support/browser/items';
import {addShed, SHED} from '../support/shed';

test.use(WITHOUT_SAMPLE);

const PORTRAIT = {width: 800, height: 1200};

/** The page's clock stands still in between, however slow the machine is. */
async function doubleTap(page, target, result) {
  const {x, y} = await pointIn(target);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 30_000);
  await page.touchscreen.tap(x, y);
  await expect(result).toBeVisible();
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
}

freshTest(
  'the second tap of a double tap presses nothing that the first one opened',
  async ({app, items, github, page}) => {
    const shed = addShed(github);
    await page.clock.install();
    await app.signIn();
    await app.openProject(SHED);

    await items.select('Oil the hinge');
    await doubleTap(page, app.button('Set status…'), app.button('Clear'));
    await items.choose('Done');
    await expect(app.toast('1 of 1 updated')).toBeVisible();
    expect(shed.value('Oil the hinge')).toBe('Done');

    await items.row('Trim the wick').tap();
    await expect(app.heading('Trim the wick')).toBeVisible();
    await doubleTap(page, app.button('Back'), app.heading(SHED));
    await items.row('Sharpen the saw').tap();
    await expect(app.heading('Sharpen the saw')).toBeVisible();
  },
);

test('a save that ends after going back says so, and opens nothing', async ({
  app,
  items,
  github,
  page,
}) => {
  const shed = addShed(github);
  await app.signIn();
  await app.openProject(SHED);
  await app.button('Add').tap();
  await app.button('New draft').tap();
  await page.getByRole('textbox', {name: 'Title'}).fill('Sweep the floor');

  const reply = github.hold('addProjectV2DraftIssue');
  await app.button('Save').tap();
  await app.button('Back').tap();
  await expect(app.heading(SHED)).toBeVisible();
  reply.release();

  await expect(app.toast('Saved to GitHub')).toBeVisible();
  await expect(items.row('Sweep the floor')).toBeVisible();
  expect(shed.titlesIn(null)).toEqual(['Sweep the floor']);
});

test('a bulk change chosen as the network goes is retried once it is back', async ({
  app,
  items,
  github,
  page,
}) => {
  const shed = addShed(github);
  await app.signIn();
  await app.openProject(SHED);
  await items.select('Oil the hinge');
  await app.button('Set status…').tap();

  await app.goOffline();
  await expect(page.getByText('Editing needs a connection')).not.toHaveCount(0);
  await items.choose('Done');
  await expect(app.sheet('0 of 1 updated')).toBeVisible();
  await app.goOnline();
  await expect(page.getByText('Offline', {exact: true})).toHaveCount(0);
  expect(shed.titlesIn('Done')).toEqual([]);
  await app.button('Retry').tap();

  await expect.poll(() => shed.titlesIn('Done')).toEqual(['Oil the hinge']);
});

test('a phone on its side keeps its list', async ({
  app,
  items,
  github,
  page,
}) => {
  addShed(github);
  await page.setViewportSize({width: 932, height: 430});
  await app.signIn();
  await app.openProject(SHED);
  await expect(items.section('Todo')).toBeVisible();
});

test.describe('on a tablet', () => {
  test.use(TABLET);

  test('turning the device keeps an open sheet, and what was typed in it', async ({
    app,
    items,
    github,
    page,
  }) => {
    const shed = addShed(github);
    github.addField(shed.project, {name: 'Notes', type: 'TEXT'});
    await app.signIn();
    await app.openProject(SHED);

    await app.button('Save view').tap();
    await page.getByRole('textbox', {name: 'Name'}).fill('Chores');
    await app.resize(PORTRAIT);
    await app.button('Save').tap();
    await expect(app.toast('Saved “Chores”')).toBeVisible();
    await expect(items.section('Todo')).toBeVisible();

    await items.row('Oil the hinge').tap();
    await app.button('All properties').tap();
    await app.button('Notes, None').tap();
    await page.getByRole('textbox', {name: 'Notes'}).fill('The top one');
    await app.resize(TABLET.viewport);
    await app.button('Save').tap();
    // The panel leaves the list a moment after it has appeared beside it.
    await expect(
      app.button('Notes, The top one').filter({visible: true}),
    ).toHaveCount(1);
    expect(shed.value('Oil the hinge', 'Notes')).toBe('The top one');
  });

  test('turning the device drops a dragged card nowhere, and keeps a selection', async ({
    app,
    items,
    github,
    page,
  }) => {
    const shed = addShed(github);
    await app.signIn();
    await app.openProject(SHED);

    const hand = await items.lift('Oil the hinge');
    await hand.moveOver(items.column('Done'));
    await page.setViewportSize(PORTRAIT);
    await expect(items.section('Todo')).toBeVisible();
    await hand.drop();

    await items.select('Trim the wick');
    await page.setViewportSize(TABLET.viewport);
    await expect(items.column('Todo')).toBeVisible();
    await app.button('Set status…').tap();
    await items.choose('Done');
    await expect(app.toast('1 of 1 updated')).toBeVisible();
    expect(shed.titlesIn('Done')).toEqual(['Trim the wick']);
  });
});
