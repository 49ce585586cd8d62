import {expect, test} from '../support/browser';

test.beforeEach(async ({app, items}) => {
  await app.signIn();
  await app.openProject('Orbit 2.0');
  await expect(items.section('Todo')).toBeVisible();
});

async function relaunchToSavedViews(app) {
  await app.relaunch();
  await app.button('Saved Views').tap();
}

async function swipeLeft(page, row) {
  await row.hover();
  const {x, y, width} = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + width - 220, y + 20, {steps: 10});
  await page.mouse.up();
}

test('a saved view is listed after a relaunch, and applies its filter again', async ({
  app,
  find,
}) => {
  await find.filterBy('Label', 'bug');
  await find.saveView('Bugs');

  await relaunchToSavedViews(app);
  await expect(find.row('Bugs')).toContainText('Orbit 2.0');
  await app.expectAccessible();
  await find.row('Bugs').tap();

  await expect(app.button('Remove Label: bug')).toBeVisible();
  await find.search('is:open');
  await find.expectRows(
    'Crash when a shared link',
    'Search misses names',
    'Uploads stall',
  );
});

test('saved views remain after a revoked token has led back to Sign-in', async ({
  app,
  find,
  github,
}) => {
  await find.saveView('Everything');
  await app.whenIdle();
  github.revokeTokens();
  await app.refresh();

  await app.button('Sign in').tap();
  await app.approve();
  await app.button('Saved Views').tap();
  await expect(find.row('Everything')).toContainText('Orbit 2.0');
});

test('a name must have 1 to 40 characters, and a used one replaces its view', async ({
  app,
  find,
  page,
}) => {
  await find.saveView('Mine');
  await find.chip('My items').tap();
  await find.search('label:bug OR tablet');

  await app.button('Save view').tap();
  const name = page.getByRole('textbox', {name: 'Name'});
  await expect(name).toBeFocused();
  await expect(app.button('Save')).toBeDisabled();
  await name.fill('x'.repeat(41));
  await expect(app.text('up to 40 characters')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  await name.fill(' Mine ');
  await app.button('Replace').tap();
  await expect(name).toBeHidden();

  await relaunchToSavedViews(app);
  await expect(find.row('Mine')).toContainText(
    'assignee:@me (label:bug OR tablet)',
  );
});

test('a swipe or the row’s menu renames and deletes a view, with Undo', async ({
  app,
  find,
  page,
}) => {
  await find.saveView('Bugs');
  await relaunchToSavedViews(app);

  await swipeLeft(page, find.row('Bugs'));
  await app.button('Rename').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Defects');
  await page.keyboard.press('Enter');

  await swipeLeft(page, find.row('Defects'));
  await app.button('Delete').click();
  await expect(app.heading('No saved views yet')).toBeVisible();
  await app.button('Undo').tap();

  await app.button('Actions for Defects').tap();
  await app.button('Delete').tap();
  await expect(app.heading('No saved views yet')).toBeVisible();
  await relaunchToSavedViews(app);
  await expect(app.heading('No saved views yet')).toBeVisible();
});

test('a view whose iteration got a new id says so, and takes the replacement', async ({
  app,
  find,
  github,
}) => {
  await find.filterBy('Iteration', 'Sprint 15');
  await find.saveView('Next up');

  const {iterations} = github.field('Orbit 2.0', 'Iteration');
  iterations.find(({title}) => title === 'Sprint 15').id = 'lap-z';
  github.setValue(
    github.item('Orbit 2.0', 'Tablet split view'),
    'Iteration',
    'Sprint 15',
  );

  await relaunchToSavedViews(app);
  await expect(find.row('Next up')).toContainText(
    'The iteration “Sprint 15” is gone',
  );
  await find.row('Next up').tap();
  await app.button('Use the new one').tap();
  await find.expectRows('Tablet split view');

  await relaunchToSavedViews(app);
  await find.row('Next up').tap();
  await find.expectRows('Tablet split view');
});

test('a view is kept when its status, and then its project, is deleted', async ({
  app,
  find,
  github,
}) => {
  await find.filterBy('Status', 'Doing');
  await find.saveView('Under way');
  github.deleteOption('Orbit 2.0', 'Status', 'Doing');
  await app.refresh();

  await expect(app.text('The status “Doing” is gone')).toBeVisible();
  await app.button('Replace').tap();
  await expect(app.button('Apply')).toBeDisabled();
  await find.chip('Todo').tap();
  await app.button('Apply').tap();
  await expect(app.button('Todo, 9 items')).toBeVisible();

  github.deleteProject('Orbit 2.0');
  await relaunchToSavedViews(app);
  await expect(find.row('Under way')).toContainText('Status: Todo');
  await expect(find.row('Under way')).toContainText('The project is gone');
});

test('a view follows an option, a field and a label that are renamed on GitHub', async ({
  app,
  find,
  github,
}) => {
  await find.search('-status:Todo');
  await find.filterBy('Label', 'bug');
  await find.filterBy('Priority', 'High');
  await find.expectRows('Uploads stall');
  await find.saveView('Begun');

  const status = github.field('Orbit 2.0', 'Status');
  status.options.find(({name}) => name === 'Todo').name = 'Up next';
  github.field('Orbit 2.0', 'Priority').name = 'Rank';
  github.issue('orbit/app#412').labels.find(({name}) => name === 'bug').name =
    'defect';
  await app.refresh();

  await expect(find.box).toHaveValue('-status:"Up next"');
  await expect(app.button('Remove Rank: High')).toBeVisible();
  await expect(app.button('Remove Label: defect')).toBeVisible();
  await find.expectRows('Uploads stall');
  await expect(find.chip('Begun')).toBeChecked();
  await relaunchToSavedViews(app);
  await expect(find.row('Begun')).toContainText('Label: defect');
});
