import {expect, TABLET, test} from '../support/browser';
import {addShed, SHED} from '../support/shed';

const UPLOADS = 'Uploads stall when the network changes mid-transfer';
const PORTRAIT = {width: 800, height: 1200};

test('Next leads to what came next, also after an edit has moved the item', async ({
  app,
  detail,
  find,
  github,
  items,
}) => {
  const shed = addShed(github);
  await app.signIn();
  await app.openProject(SHED);
  await find.search('-status:Done');
  await detail.open('Oil the hinge');
  await expect(app.button('Previous item')).toBeDisabled();

  await detail.choose('Status', 'Doing');
  await detail.expectValue('Status', 'Doing');
  await expect(app.text(/^1 of 5/)).toBeVisible();
  await app.button('Next item').tap();
  await expect(app.heading('Trim the wick')).toBeVisible();

  await detail.choose('Status', 'Done');
  await detail.expectValue('Status', 'Done');
  await app.button('Next item').tap();
  await expect(app.heading('Sharpen the saw')).toBeVisible();
  await expect(app.text(/^2 of 4/)).toBeVisible();
  await app.button('Previous item').tap();
  await expect(app.heading('Oil the hinge')).toBeVisible();

  await app.button('Back').tap();
  await expect(items.all()).toHaveCount(4);
  expect(shed.titlesIn('Todo')).toEqual(['Sharpen the saw']);
  expect(shed.titlesIn('Done')).toEqual(['Trim the wick']);
});

test('a relaunch returns to the tab, project and arrangement, offline too, until sign-out', async ({
  app,
  find,
  github,
  items,
  page,
}) => {
  addShed(github);
  await app.signIn();
  await app.openTab('Review requests');
  await app.openProject(SHED);
  await items.arrange('Group by', 'Phase');
  await find.search('status:Todo');
  await expect(items.all()).toHaveCount(3);

  await app.goOffline();
  await app.relaunchInPlace();
  await expect(app.button('Plan, 3 items')).toBeVisible();
  await expect(find.box).toHaveValue('status:Todo');

  await app.openTab('Followed');
  await app.relaunchInPlace();
  await expect(app.heading('Followed')).toBeVisible();
  await app.openTab('My Work');
  await app.relaunchInPlace();
  await expect(
    page.getByRole('tab', {name: 'Review requests', selected: true}),
  ).toBeVisible();
  await app.openTab('Projects');
  await expect(app.button('Plan, 3 items')).toBeVisible();

  await app.goOnline();
  await app.button('Back').tap();
  await app.button('Settings').tap();
  await app.button('Sign out').tap();
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Sign out'})
    .tap();
  await app.button('Sign in').tap();
  await app.approve();
  await app.openProject(SHED);
  await expect(items.all()).toHaveCount(5);
});

test.describe('in a wide window', () => {
  test.use(TABLET);

  test('an item opens beside the board, and keeps typed text as it expands and the window narrows', async ({
    app,
    detail,
    github,
    items,
    page,
  }) => {
    const box = page.getByRole('textbox', {name: 'Add a comment'});
    const marked = items.all().and(page.locator('[aria-expanded]'));
    const paneWidth = async () => (await detail.pane.boundingBox()).width;
    await app.signIn();
    await app.openProject('Orbit 2.0');
    await detail.open(UPLOADS);
    await expect(marked).toContainText(UPLOADS);
    expect(await paneWidth()).toBeLessThan(TABLET.viewport.width / 2);
    await app.expectAccessible();

    await detail.choose('Status', 'Todo');
    await expect(page.getByLabel('Todo, 10 items')).toBeVisible();
    await detail.expectValue('Status', 'Todo');
    expect(
      github.fieldValue(github.item('Orbit 2.0', 'orbit/app#412'), 'Status'),
    ).toBe('Todo');

    await box.fill('Half a th');
    await page.setViewportSize(PORTRAIT);
    await expect.poll(paneWidth).toBe(PORTRAIT.width);
    await expect(items.all()).toHaveCount(0);
    await page.keyboard.type('ought');
    await app.resize(TABLET.viewport);
    await app.button('Expand').tap();
    await expect.poll(paneWidth).toBe(TABLET.viewport.width);
    await app.button('Collapse').tap();
    await expect(box).toHaveValue('Half a thought');

    await app.button('Next item').tap();
    await expect(marked).not.toContainText(UPLOADS);
    await expect(marked).toBeInViewport();
    await app.button('Previous item').tap();
    await expect(box).toHaveValue('Half a thought');

    await app.button('Close').tap();
    await expect(detail.pane).toBeHidden();
    await expect(marked).toHaveCount(0);
  });

  test('the pane follows links, outlasts the editor, and goes with its tab', async ({
    app,
    detail,
  }) => {
    await app.signIn();
    await detail.open(UPLOADS);
    await expect(app.heading('My Work')).toBeVisible();

    const linked = detail.pane.getByRole('button', {name: /#433/}).first();
    await detail.scrollTo(linked);
    await linked.tap();
    await expect(app.heading('orbit/app #433')).toBeVisible();
    await app.button('Edit').tap();
    await expect(app.heading('My Work')).toBeHidden();
    await app.button(/^(Back|Close)$/).tap();
    await expect(app.heading('orbit/app #433')).toBeVisible();
    await app.button('Back').tap();
    await expect(linked).toBeInViewport();

    await app.openTab('Projects');
    await expect(detail.pane).toBeHidden();
  });
});
