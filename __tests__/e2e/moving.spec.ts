import {expect, test, WITHOUT_SAMPLE} from '../support/browser';
import {fingerOf, pointIn} from '../support/browser/items';
import {SET_VALUE} from '../support/requests';
import {addShed, SHED, TITLES} from '../support/shed';

test.use(WITHOUT_SAMPLE);

test('holding a row sets its status at once, and it stays after a relaunch', async ({
  app,
  items,
  github,
  page,
}) => {
  const shed = addShed(github);
  await app.signIn();
  await app.openProject(SHED);
  const write = github.hold(SET_VALUE, {beforeApplying: true});

  const finger = await fingerOf(page);
  await items.row('Oil the hinge').hover();
  await finger.down(await pointIn(items.row('Oil the hinge')));
  await expect(page.getByRole('radio', {name: 'Todo'})).toBeChecked();
  await finger.up();
  await app.expectAccessible();
  await items.choose('Done');

  await expect(app.button('Done, 1 item')).toBeVisible();
  await expect(items.row('Oil the hinge').getByLabel('Saving')).toBeVisible();
  write.release();
  await expect(page.getByLabel('Saving')).toBeHidden();
  expect(shed.value('Oil the hinge')).toBe('Done');

  await app.relaunch();
  await app.openProject(SHED);
  await expect(app.button('Done, 1 item')).toBeVisible();
});

test('a move to an option that was deleted rolls back, explains and drops the option', async ({
  app,
  items,
  github,
}) => {
  const shed = addShed(github, {statuses: ['Todo', 'Doing', 'Parked']});
  await app.signIn();
  await app.openProject(SHED);
  await items.hold('Oil the hinge');

  github.deleteOption(shed.project, 'Status', 'Parked');
  await items.choose('Parked');

  await expect(app.toast(/option/i)).toBeVisible();
  await expect
    .poll(items.headers)
    .toEqual(['Todo, 3 items', 'Doing, 2 items', 'No status, 0 items']);
  expect(shed.value('Oil the hinge')).toBe('Todo');
});

test('grouped by another field, a move changes only that field, once GitHub confirms', async ({
  app,
  items,
  github,
}) => {
  const shed = addShed(github);
  await app.signIn();
  await app.openProject(SHED);
  await items.arrange('Group by', 'Phase');
  const write = github.hold(SET_VALUE);

  await items.hold('Oil the hinge');
  await items.choose('Build');
  await expect(items.row('Oil the hinge').getByLabel('Saving')).toBeVisible();
  await expect(app.button('Build, 0 items')).toBeVisible();

  write.release();
  await expect(app.button('Build, 1 item')).toBeVisible();
  expect(shed.value('Oil the hinge', 'Phase')).toBe('Build');
  expect(shed.value('Oil the hinge')).toBe('Todo');
});

test('an item is reordered by taps alone', async ({app, items, github}) => {
  const shed = addShed(github);
  await app.signIn();
  await app.openProject(SHED);

  await items.select('Sharpen the saw');
  await app.button('More actions').click();
  await app.button('Move to…').click();
  await expect(app.button('Down')).toBeDisabled();
  await app.button('Up').click();

  const todo = ['Oil the hinge', 'Sharpen the saw', 'Trim the wick'];
  await expect.poll(() => items.order(TITLES.slice(0, 3))).toEqual(todo);
  expect(shed.titlesIn('Todo')).toEqual(todo);
});
