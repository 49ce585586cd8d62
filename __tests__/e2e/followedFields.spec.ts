import {addDays, today} from '../../src/domain/calendar';
import {expect, test, WITHOUT_SAMPLE} from '../support/browser';

test.use(WITHOUT_SAMPLE);

/** A project with one item, whose lap began that many days ago. */
function addPlot(github, title, daysAgo, values) {
  const iterations = [{title: 'Lap 1', startDate: addDays(today(), -daysAgo)}];
  const project = github.addProject({
    title,
    fields: [
      {name: 'Lap', type: 'ITERATION', iterations},
      {name: 'Soil', type: 'SINGLE_SELECT', options: ['Clay', 'Sand']},
      {name: 'Rows', type: 'NUMBER'},
    ],
  });
  github.addDraft(project, {title: `Dig the ${title}`}, values);
}

test.beforeEach(async ({app, items, github}) => {
  addPlot(github, 'Field', 3, {Soil: 'Sand', Rows: 4});
  addPlot(github, 'Garden', 6, {Soil: 'Clay', Rows: 2});
  await app.signIn();
  await items.follow('Field', 'Garden');
  await app.openTab('Followed');
  await expect(items.all()).toHaveCount(2);
});

test('each project’s running iteration is offered as current', async ({
  app,
  items,
  page,
}) => {
  await items.select('Dig the Field', 'Dig the Garden');
  await app.button('More actions').tap();
  await app.button('Set Lap…').tap();

  await expect(page.getByRole('radio')).toContainText(['Current', 'Current']);
});

test('a shift across projects names each item’s', async ({app, items}) => {
  await items.select('Dig the Field', 'Dig the Garden');
  await app.button('More actions').tap();
  await app.button('Shift by…').tap();

  await expect(app.sheet('Shift by…')).toContainText(
    /Dig the FieldField · .*Dig the GardenGarden · /,
  );
});

test('a saved view keeps its grouping when the field is renamed', async ({
  app,
  items,
  find,
  github,
}) => {
  await items.arrange('Group by', 'Soil');
  await find.saveView('By soil');

  github.field('Field', 'Soil').name = 'Ground';
  await app.refresh();
  await expect(app.text('“soil” was renamed “Ground”')).toBeVisible();

  github.field('Garden', 'Soil').name = 'Ground';
  await app.relaunchInPlace();
  await expect
    .poll(items.headers)
    .toEqual(['Clay, 1 item', 'Sand, 1 item', 'No Ground, 0 items']);
  await app.button('Saved Views').tap();
  await expect(find.row('By soil')).toContainText('Grouped by Ground');
});

test('an arrangement that isn’t saved follows a renamed field too, and the search stays as typed', async ({
  app,
  items,
  find,
  github,
}) => {
  await items.arrange('Group by', 'Soil');
  await items.arrange('Sort by', 'Rows');
  await find.search('dig');
  await app.relaunchInPlace();
  await expect(items.section('Clay')).toBeVisible();

  for (const project of ['Field', 'Garden']) {
    github.field(project, 'Soil').name = 'Ground';
    github.field(project, 'Rows').name = 'Beds';
  }
  await app.refresh();

  await expect
    .poll(items.headers)
    .toEqual(['Clay, 1 item', 'Sand, 1 item', 'No Ground, 0 items']);
  await expect(find.box).toHaveValue('dig');
  await app.button('Group and sort').tap();
  await expect(find.row('Sort by')).toContainText('Beds');
});

test('a sum, date fields and a picked filter that aren’t saved follow renamed fields', async ({
  app,
  items,
  find,
  github,
  page,
}) => {
  for (const project of ['Field', 'Garden']) {
    github.addField(project, {name: 'Sown', type: 'DATE'});
  }
  await app.refresh();
  await app.openTab('Roadmap');
  await items.arrange('Sum', 'Rows');
  await items.arrange('Start field', 'Sown');
  await find.filterBy('Soil', 'Clay');
  await expect(items.all()).toHaveCount(1);

  for (const project of ['Field', 'Garden']) {
    github.field(project, 'Soil').name = 'Ground';
    github.field(project, 'Rows').name = 'Beds';
    github.field(project, 'Sown').name = 'Planted';
  }
  await app.relaunchInPlace();
  await app.refresh();

  await expect(page.getByRole('button', {name: /Ground.*Clay/})).toBeVisible();
  await expect(items.all()).toHaveText([/Dig the Garden/]);
  await app.button('Group and sort').tap();
  await expect(find.row('Sum')).toContainText('Beds');
  await expect(find.row('Start field')).toContainText('Planted');
});

for (const place of ['Followed', 'Garden']) {
  test(`a group in ${place} stays folded when its field is renamed`, async ({
    app,
    items,
    github,
  }) => {
    if (place === 'Garden') {
      await app.openProject(place);
    }
    await items.arrange('Group by', 'Soil');
    await items.fold('Clay');
    await expect(items.row('Dig the Garden')).toBeHidden();

    for (const project of ['Field', 'Garden']) {
      github.field(project, 'Soil').name = 'Ground';
    }
    await app.refresh();

    await expect.poll(items.headers).toContain('No Ground, 0 items');
    await expect(items.section('Clay')).toHaveAttribute(
      'aria-expanded',
      'false',
    );
    await items.fold('Clay');
    await expect(items.row('Dig the Garden')).toBeVisible();
  });
}

test('showing another field keeps the list’s place, and a new sort doesn’t', async ({
  app,
  items,
  find,
  github,
  page,
}) => {
  for (let row = 1; row <= 40; row += 1) {
    github.addDraft('Field', {title: `Sow row ${row}`}, {Rows: row});
  }
  await app.refresh();
  await items.row('Sow row 2').first().hover();
  await page.mouse.wheel(0, 1_500);
  await expect(items.row('Dig the Field')).not.toBeInViewport();

  await app.button('Group and sort').tap();
  await find.row('Fields').tap();
  await find.chip('Rows').tap();
  await app.button('Apply').tap();
  await app.button('Done').tap();
  await expect(items.all().first()).toContainText('Rows');
  await expect(items.row('Dig the Field')).not.toBeInViewport();

  await items.arrange('Sort by', 'Title');
  await expect(items.row('Dig the Field')).toBeInViewport();
});

test('a project’s sort takes its field’s new name', async ({
  app,
  items,
  find,
  github,
}) => {
  await app.openProject('Garden');
  await items.arrange('Sort by', 'Rows');
  github.field('Garden', 'Rows').name = 'Beds';
  await app.refresh();

  await app.button('Group and sort').tap();
  await expect(find.row('Sort by')).toContainText('Beds');
});
