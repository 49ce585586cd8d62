import {DAY, toDay} from '../../dev/github/world/time';
import {
  expect,
  freshTest,
  test as withSample,
  WITHOUT_SAMPLE,
} from '../support/browser';
import {addShed, SHED, TITLES} from '../support/shed';

const test = withSample.extend(WITHOUT_SAMPLE);

async function openFromOverview(app, name) {
  await app.button('Overview').tap();
  await app.button(name).tap();
}

withSample(
  'a lead creates a project, gives it fields and sprints, renames, closes and copies it',
  async ({page, app, find, github}) => {
    const box = name => page.getByRole('textbox', {name, exact: true});
    const submit = name => app.sheet(name).getByRole('button', {name}).tap();
    github.settings.listReplacement = 'ignoresIds';
    await app.signIn();
    await app.openTab('Projects');
    await app.button('New project').tap();
    await box('Title').fill('Pottery');
    await find.row('Owner').tap();
    await page.getByRole('radio', {name: 'orbit'}).tap();
    await app.button('Create project').tap();
    await expect(app.heading('Pottery')).toBeVisible();
    const project = github.project('Pottery');
    expect(project.owner.login).toBe('orbit');
    await openFromOverview(app, 'Project settings');

    await app.button('Add field').tap();
    await box('Name').fill('Priority');
    await find.chip('Single select').tap();
    await app.button('Add option').tap();
    await box('Option 1').fill('High');
    await app.expectAccessible();
    await submit('Add field');
    await expect(find.row('Priority')).toContainText('High');

    const item = github.addDraft(project, {title: 'Jugs'}, {Status: 'Todo'});
    for (const title of ['Sprint 1', 'Sprint 2']) {
      await app.button('Add sprint').tap();
      await expect(box('Title')).toHaveValue(title);
      await submit('Add sprint');
      await app.button('Add').tap();
      await expect(app.toast(`Added ${title}`)).toBeVisible();
      if (title === 'Sprint 1') {
        github.setValue(item, 'Sprint', title);
      }
    }
    expect(github.fieldValue(item, 'Sprint')).toBe('Sprint 1');

    await find.row('Status').tap();
    await box('Option 1').fill('Next');
    await app.button('Move Next down').tap();
    await app.button('Colour of Next').tap();
    await page.getByRole('radio', {name: 'Pink'}).tap();
    await app.button('Save').tap();
    await expect(app.text('Rename “Todo” to “Next”')).toBeVisible();
    await app.button('Change').tap();
    await expect(app.toast('Saved Status')).toBeVisible();
    expect(github.field(project, 'Status').options[1]).toMatchObject({
      name: 'Next',
      color: 'PINK',
    });
    expect(github.fieldValue(item, 'Status')).toBe('Next');

    await find.row('Title').tap();
    await box('Title').fill('Raku');
    await box('Description').fill('Fired fast');
    await app.button('Save').tap();
    await expect(find.row('Description')).toContainText('Fired fast');
    await app.button('Close project').tap();
    await page
      .getByRole('alertdialog')
      .getByRole('button', {name: 'Close project'})
      .tap();
    await expect(app.button('Reopen project')).toBeVisible();
    expect(project).toMatchObject({title: 'Raku', closed: true});

    await app.goOffline();
    for (const name of [
      'Title',
      'Status',
      'Add field',
      'Add sprint',
      'Make a copy',
      'Reopen',
    ]) {
      await expect(find.row(name)).toBeDisabled();
    }
    await app.goOnline();
    await app.button('Make a copy').tap();
    await app.button('Create project').tap();
    await expect(app.heading('Copy of Raku')).toBeVisible();
  },
);

/** Puts the shed's items in one sprint, and goes from Close sprint to Add sprint's confirmation. */
async function startAddingSprint(app, github, listReplacement) {
  const iterations = [
    {title: 'Week 1', startDate: toDay(Date.now() - 3 * DAY)},
  ];
  const shed = addShed(github);
  github.addField(shed.project, {
    name: 'Sprint',
    type: 'ITERATION',
    iterations,
  });
  shed.project.items.forEach(item => github.setValue(item, 'Sprint', 'Week 1'));
  const inSprint = () =>
    TITLES.filter(title => shed.value(title, 'Sprint') === 'Week 1');
  const addIn = sheet =>
    app.sheet(sheet).getByRole('button', {name: 'Add sprint'}).tap();
  github.settings.listReplacement = listReplacement;
  await app.signIn();
  await app.openProject(SHED);
  await openFromOverview(app, 'Week 1');
  await app.button('Close sprint').tap();
  await addIn('Close Week 1');
  await addIn('Add sprint');
  return inSprint;
}

freshTest(
  'Close sprint offers Add sprint, and a launch puts back what a kill left wiped',
  async ({page, app, github}) => {
    const inSprint = await startAddingSprint(app, github, 'dropsValues');
    const reply = github.hold('UpdateField');
    await app.button('Add').tap();
    await reply.arrived;
    await page.reload();
    reply.release();
    expect(inSprint()).toEqual([]);
    await expect.poll(inSprint, {timeout: 30_000}).toEqual(TITLES);
  },
);

test('Close sprint outlasts new ids, and values that GitHub won’t take back can be given up', async ({
  app,
  github,
}) => {
  await startAddingSprint(app, github, 'ignoresIds');
  github.fail(
    ({body}) => body.includes('updateProjectV2ItemFieldValue'),
    {type: 'FORBIDDEN'},
    {times: 99},
  );
  await app.button('Add').tap();
  await expect(app.toast('Added Week 2')).toBeVisible();
  await app
    .sheet('Close Week 1')
    .getByRole('button', {name: 'Close', exact: true})
    .tap();
  await app.button('Back').tap();
  const notice = app.text(`${TITLES.length} Sprint values to put back`);
  await expect(notice).toBeVisible();
  await app.button('Give up').tap();
  await app.button('Discard').tap();
  await expect(notice).toHaveCount(0);
});

test('options can’t be edited where the schema takes no ids', async ({
  app,
  find,
  github,
}) => {
  addShed(github);
  github.settings.absentFromSchema = [
    'ProjectV2SingleSelectFieldOptionInput.id',
  ];
  await app.signIn();
  await app.openProject(SHED);
  await openFromOverview(app, 'Project settings');
  await expect(find.row('Status')).toContainText(
    'would clear every item’s value',
  );
  await expect(find.row('Status')).toBeDisabled();
  await expect(app.button('Add field')).toBeEnabled();
});

test('archived items are searched and restored, one or many, drafts included', async ({
  page,
  app,
  github,
}) => {
  const shed = addShed(github);
  shed.project.items.forEach(item => github.setArchived(item));
  const restored = () => TITLES.filter(title => !shed.item(title).isArchived);
  const search = page.getByRole('textbox', {name: 'Search archived items'});
  await app.signIn();
  await app.openProject(SHED);
  await openFromOverview(app, 'Archived items');
  await search.fill('is:draft HINGE');
  await expect(page.getByRole('button', {name: /^Restore /})).toHaveCount(1);
  await app.expectAccessible();
  await app.button('Restore Oil the hinge').tap();
  await expect(app.text('No matches')).toBeVisible();
  expect(restored()).toEqual(['Oil the hinge']);
  await app.button('Undo').tap();
  await expect.poll(restored).toEqual([]);

  await search.fill('status:Doing');
  await app.button('Select').tap();
  for (const name of ['Paint the door', 'Mend the roof']) {
    await page.getByRole('checkbox', {name}).tap();
  }
  await app.button('Restore (2)').tap();
  await expect(app.toast('2 of 2 updated')).toBeVisible();
  expect(restored()).toEqual(['Paint the door', 'Mend the roof']);

  await app.goOffline();
  await search.fill('wick');
  await expect(app.button('Restore Trim the wick')).toBeDisabled();
});
