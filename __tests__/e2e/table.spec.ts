import {expect, PHONE, TABLET, test} from '../support/browser';
import {fingerOf} from '../support/browser/items';
import {STALL} from '../support/sample';

const PROJECT = 'Orbit 2.0';
const UPLOADS = 'Uploads stall';

const stored = (github, field) =>
  github.fieldValue(github.item(PROJECT, STALL), field);
const leftOf = async locator => (await locator.boundingBox()).x;

function driveTable(page) {
  const headers = page
    .getByRole('group', {name: 'Columns'})
    .getByRole('button');
  const table = {
    headers,
    header: name => headers.filter({hasText: name}),
    cell: (title, field) =>
      page
        .getByRole('group', {name: title})
        .getByRole('button', {name: new RegExp(`^${field},`)}),

    /** Swipes until the column is clear of the title and the window's edge. */
    async swipeTo(name) {
      const finger = await fingerOf(page);
      const {width} = page.viewportSize();
      await expect(async () => {
        const column = await table.header(name).boundingBox();
        const beyond = column.x + column.width / 2 - (width - 30);
        if (beyond > 0) {
          const end = {
            x: width - 60 - Math.min(beyond, 250),
            y: column.y + 120,
          };
          await finger.down({x: width - 20, y: end.y});
          await finger.moveTo(end);
          // A finger that rests before it lifts starts no fling.
          await page.waitForTimeout(150);
          await finger.up();
        }
        expect(beyond).toBeLessThanOrEqual(0);
      }).toPass({intervals: [0]});
    },
  };
  return table;
}

for (const [size, device, timezoneId] of [
  ['phone', PHONE, 'Etc/GMT-13'],
  ['tablet', TABLET, 'Etc/GMT+8'],
]) {
  test.describe(`on a ${size} in ${timezoneId}`, () => {
    test.use({...device, timezoneId});

    test('a table sorts, scrolls under its titles, edits its cells, selects and reads offline', async ({
      app,
      find,
      github,
      items,
      page,
    }) => {
      const table = driveTable(page);
      const dayIn = days =>
        new Date(Date.now() + days * 864e5).toLocaleDateString('sv', {
          timeZone: timezoneId,
        });
      github.setValue(github.item(PROJECT, STALL), 'Target date', dayIn(0));
      github.setValue(github.item(PROJECT, 'orbit/app#402'), 'Status', 'Doing');
      const subIssue = github.issue('orbit/app#402').title;
      await app.signIn();
      await app.openProject(PROJECT);
      await page.getByRole('tab', {name: 'Table'}).tap();
      await find.search('status:Doing');
      await expect(table.headers).toHaveText([
        'Title',
        'Assignees',
        'Priority',
        'Estimate',
        'Iteration',
        'Target date',
        'Labels',
      ]);
      await expect(items.section('Doing')).toContainText('Estimate 24');
      await app.expectAccessible();

      await table.cell(UPLOADS, 'Assignees').tap();
      await find.chip('ravi').tap();
      await app.button('Apply').tap();
      await expect(table.cell(UPLOADS, 'Assignees')).toHaveAccessibleName(
        'Assignees, mira, ravi',
      );
      expect(github.issue(STALL).assignees).toHaveLength(2);

      const titleLeft = await leftOf(items.row(UPLOADS));
      await table.swipeTo('Estimate');
      await table.header('Estimate').tap();
      await find.expectRows('Retry webhook', UPLOADS, 'Tablet split', subIssue);
      await table.header('Estimate').tap();
      await find.expectRows('Tablet split', subIssue, UPLOADS, 'Retry webhook');
      const indentOf = title => leftOf(items.row(title).getByText(title));
      expect(await indentOf(subIssue)).toBeGreaterThan(
        await indentOf('Tablet split'),
      );

      await table.cell(UPLOADS, 'Estimate').tap();
      await page.getByRole('textbox', {name: 'Estimate'}).fill('6,5');
      await app.button('Save').tap();
      await expect(items.section('Doing')).toContainText('Estimate 25.5');
      expect(stored(github, 'Estimate')).toBe(6.5);

      await table.swipeTo('Target date');
      const target = table.cell(UPLOADS, 'Target date');
      await expect(target).toHaveAccessibleName(`Target date, ${dayIn(0)}`);
      await target.tap();
      await page.getByRole('textbox', {name: 'Target date'}).fill(dayIn(-1));
      await app.button('Save').tap();
      await expect(target).toHaveAccessibleName(
        `Target date, ${dayIn(-1)}, overdue`,
      );
      expect(stored(github, 'Target date')).toBe(dayIn(-1));
      await table.swipeTo('Labels');
      await expect(table.cell(UPLOADS, 'Labels')).toContainText('bug');
      await expect.poll(() => leftOf(items.row(UPLOADS))).toBe(titleLeft);

      await app.button('Select').tap();
      await items.row(subIssue).tap();
      await table.cell(UPLOADS, 'Labels').tap();
      await app.button('Set status…').tap();
      await items.choose('Todo');
      await expect(app.toast('2 of 2 updated')).toBeVisible();
      expect(stored(github, 'Status')).toBe('Todo');

      await app.goOffline();
      await find.search('#412');
      await expect(table.cell(UPLOADS, 'Labels')).toBeDisabled();
      await app.relaunch();
      await app.openProject(PROJECT);
      await find.search('#412');
      await expect(table.cell(UPLOADS, 'Estimate')).toHaveText('6.5');
      await expect(table.cell(UPLOADS, 'Estimate')).toBeDisabled();
    });
  });
}

test('a view brings its layout and fields, and a saved view keeps a choice of its own', async ({
  app,
  find,
  github,
  items,
  page,
}) => {
  const table = driveTable(page);
  github.addField(PROJECT, {name: 'Cost', type: 'NUMBER'});
  github.setValue(github.item(PROJECT, STALL), 'Cost', 1200);
  await app.signIn();
  await app.openProject(PROJECT);
  const row = items.row(UPLOADS);

  await find.search('#412');
  await expect(row).toContainText(/High.*Estimate 5.*bug.*P1.*Sprint 14/);
  await expect(row).not.toContainText('Doing');
  await find.search('#412 iteration:@current label:bug');
  await expect(row).not.toContainText(/bug|Sprint 14/);
  await items.arrange('Group by', 'Priority');
  await expect(row).toContainText(/Doing.*Estimate 5.*P1/);

  await find.chip('Bugs').tap();
  await expect(row).toContainText(/Doing.*iOS.*Android.*Estimate 5.*2\.0 beta/);
  await page.setViewportSize(TABLET.viewport);
  await expect(table.headers).toHaveText([
    'Title',
    'Assignees',
    'Status',
    'Platforms',
    'Estimate',
    'Milestone',
  ]);

  await app.button('Group and sort').tap();
  await find.row('Fields').tap();
  for (const name of ['Status', 'Platforms', 'Estimate', 'Notes']) {
    await find.chip(name).tap();
  }
  await app.button('Apply').tap();
  await find.choose('Sum', 'Cost');
  await app.button('Done').tap();
  await find.saveView('Reports');

  await app.relaunch();
  await app.openProject(PROJECT);
  await find.chip('Current sprint').tap();
  await expect(items.column('Doing')).toContainText('Estimate');
  await expect(items.column('Doing')).not.toContainText('Cost');
  await find.chip('Reports').tap();
  await expect(items.section('High')).toContainText('Cost 1,200');
  await expect(table.headers).toHaveText([
    'Title',
    'Assignees',
    'Milestone',
    'Notes',
  ]);
  await expect(table.cell(UPLOADS, 'Notes')).toHaveText(
    'Three customer reports',
  );

  await table.cell(UPLOADS, 'Notes').tap();
  await page.getByRole('textbox', {name: 'Notes'}).fill('Four reports');
  await app.resize(PHONE.viewport);
  await app.button('Save').tap();
  await expect(row).toContainText('Four reports');
  await expect(find.chip('Reports')).toBeInViewport();
  await expect(page.getByRole('tab', {name: 'List'})).toBeInViewport();
  expect(stored(github, 'Notes')).toBe('Four reports');
});

test('in Followed, a cell edits the field of its row’s own project', async ({
  app,
  find,
  github,
  items,
  page,
}) => {
  await page.setViewportSize(TABLET.viewport);
  await app.signIn();
  await items.follow(PROJECT, 'Roadmap');
  await app.openTab('Followed');
  await page.getByRole('tab', {name: 'Table'}).tap();
  await find.search('#398');
  const cellIn = (project, field) =>
    page
      .getByRole('group', {name: 'Tablet split'})
      .filter({hasText: project})
      .getByRole('button', {name: `${field},`});

  await expect(cellIn('Roadmap', 'Priority')).toBeDisabled();
  await cellIn('Roadmap', 'Target date').tap();
  await page.getByRole('textbox', {name: 'Target date'}).fill('2031-05-04');
  await app.button('Save').tap();

  await expect(cellIn('Roadmap', 'Target date')).toHaveText('2031-05-04');
  const targetIn = project =>
    github.fieldValue(github.item(project, 'orbit/app#398'), 'Target date');
  expect(targetIn('Roadmap')).toBe('2031-05-04');
  expect(targetIn(PROJECT)).toBeFalsy();
});

test('taps that come before the table is redrawn all count', async ({
  app,
  find,
  page,
}) => {
  const tapInOneTask = (targets, times = 1) =>
    targets.evaluateAll(
      (all, count) =>
        all.flatMap(it => Array(count).fill(it)).forEach(it => it.click()),
      times,
    );
  await app.signIn();
  await app.openProject(PROJECT);
  await app.openTab('Table');

  const title = driveTable(page).header('Title');
  await expect(title).toBeVisible();
  await tapInOneTask(title, 2);
  await expect(title).toHaveAccessibleName('Title, sorted descending');

  await app.button('Filter').tap();
  await find.chip('Blocked').tap();
  await find.chip('Overdue').tap();
  await app.button('Apply').tap();
  const removers = page.getByRole('button', {name: /^Remove/});
  await expect(removers).toHaveCount(2);
  await tapInOneTask(removers);
  await expect(removers).toHaveCount(0);
});

test('long labels leave room for the count of the rest', async ({
  app,
  github,
  page,
}) => {
  const labels = ['a', 'b', 'c'].map(it => `${it} label with a very long name`);
  const title = 'Wears three labels';
  github.addItem(PROJECT, github.addIssue('orbit/app', {title, labels}));
  github.addView(PROJECT, {name: 'Tags', fields: ['Labels']});
  await page.setViewportSize(TABLET.viewport);
  await app.signIn();
  await app.openProject(PROJECT);
  await page.getByRole('checkbox', {name: 'Tags'}).tap();
  await app.openTab('Table');
  await page.getByPlaceholder('Search items').fill(title);

  const count = driveTable(page).cell(title, 'Labels').getByText('+1');
  expect(await count.evaluate(it => it.scrollWidth - it.clientWidth)).toBe(0);
});
