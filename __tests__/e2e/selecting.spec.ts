import {
  expect,
  TABLET,
  test as withSample,
  WITHOUT_SAMPLE,
} from '../support/browser';
import {addShed, SHED, TITLES} from '../support/shed';

const test = withSample.extend(WITHOUT_SAMPLE);

const THREE = TITLES.slice(1, 4);

test('three selected items all move to the chosen status', async ({
  app,
  items,
  github,
  page,
}) => {
  const shed = addShed(github);
  await app.signIn();
  await app.openProject(SHED);

  await items.select(...THREE);
  await expect(app.heading('3 selected')).toBeVisible();
  await expect(page.getByRole('checkbox', {checked: true})).toHaveCount(3);
  await app.expectAccessible();
  await app.button('Set status…').click();
  await items.choose('Done');

  await expect(app.toast('3 of 3 updated')).toBeVisible();
  await expect(app.button('Done, 3 items')).toBeVisible();
  await expect(app.heading(SHED)).toBeVisible();
  expect(shed.titlesIn('Done')).toEqual(THREE);
});

test('archiving asks first, and Undo brings the items back in their places', async ({
  app,
  items,
  github,
}) => {
  const shed = addShed(github);
  const archived = () => TITLES.filter(title => shed.item(title).isArchived);
  await app.signIn();
  await app.openProject(SHED);
  await items.select(...THREE);

  await app.button('Archive (3)').click();
  await app.button('Cancel').click();
  expect(archived()).toEqual([]);
  await app.button('Archive (3)').click();
  await app.button('Archive').click();
  await expect(items.all()).toHaveCount(2);
  expect(archived()).toEqual(THREE);

  await app.button('Undo').click();
  await expect.poll(() => items.order(TITLES)).toEqual(TITLES);
  expect(archived()).toEqual([]);
});

test('a failure is listed with its reason and can be retried', async ({
  app,
  items,
  github,
}) => {
  const shed = addShed(github);
  await app.signIn();
  await app.openProject(SHED);
  github.fail('Batch', {
    type: 'UNPROCESSABLE',
    message: 'The item is locked.',
    at: 'write1',
  });

  await items.select(...THREE);
  await app.button('Set status…').click();
  await items.choose('Done');

  await expect(app.toast('2 of 3 updated')).toBeVisible();
  await expect(app.sheet('2 of 3 updated')).toContainText(
    /Sharpen the saw.*The item is locked\./,
  );
  await app.button('Retry').click();
  await expect(app.toast('1 of 1 updated')).toBeVisible();
  expect(shed.titlesIn('Done')).toEqual(THREE);
});

test('"Select all" stops at 50, and Cancel keeps the rest selected', async ({
  app,
  items,
  github,
}) => {
  const shed = addShed(github);
  for (let number = 1; number <= 57; number += 1) {
    github.addDraft(shed.project, {title: `Nail ${number}.`}, {Status: 'Todo'});
  }
  await app.signIn();
  await app.openProject(SHED);
  await expect(app.button('Todo, 60 items')).toBeVisible();

  await items.select();
  await app.button('Select all in Todo').click();
  await expect(app.heading('50 selected')).toBeVisible();
  await expect(
    app.toast('You can select up to 50 items at a time.'),
  ).toBeVisible();

  const firstFive = github.hold('Batch');
  await app.button('Set status…').click();
  await items.choose('Done');
  await expect(app.text('Updating… 0 of 50')).toBeVisible();
  await app.button('Cancel').click();
  firstFive.release();

  await expect(app.toast('5 of 50 updated')).toBeVisible();
  await expect(app.heading('45 selected')).toBeVisible();
  expect(shed.titlesIn('Done')).toHaveLength(5);
});

test.describe('on a tablet', () => {
  test.use(TABLET);

  withSample(
    'a sprint’s unfinished items roll over in a few taps',
    async ({app, items, github, page}) => {
      const inSprint = title =>
        github
          .project('Orbit 2.0')
          .items.filter(item => github.fieldValue(item, 'Iteration') === title);
      await app.signIn();
      await app.openProject('Orbit 2.0');
      await items.arrange('Group by', 'Iteration');
      await page.getByPlaceholder('Search items').fill('is:open ');

      await items.select();
      await app.button('Select all in Sprint 14').click();
      await app.button('More actions').click();
      await app.button('Set Iteration…').click();
      await items.choose('Sprint 15');

      await expect(app.toast('4 of 4 updated')).toBeVisible();
      await expect(app.heading('Sprint 15, 6 items')).toBeVisible();
      expect(inSprint('Sprint 14')).toHaveLength(0);
      expect(inSprint('Sprint 15')).toHaveLength(6);
    },
  );
});
