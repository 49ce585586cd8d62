import {
  expect,
  TABLET,
  test as withSample,
  WITHOUT_SAMPLE,
} from '../support/browser';
import {addShed, SHED, TITLES} from '../support/shed';

const test = withSample.extend(WITHOUT_SAMPLE);

const SECTIONS = [
  'Todo, 3 items',
  'Doing, 2 items',
  'Done, 0 items',
  'No status, 0 items',
];

test('a phone shows a section for each status and "No status", and folds them', async ({
  app,
  items,
  github,
}) => {
  addShed(github);
  await app.signIn();
  await app.openProject(SHED);

  await expect.poll(items.headers).toEqual(SECTIONS);
  await expect(app.text('mira · 5 items · Updated just now')).toBeVisible();
  await app.expectAccessible();

  await items.fold('Todo');
  await expect(items.section('Todo')).toHaveAttribute('aria-expanded', 'false');
  await expect
    .poll(() => items.order(TITLES))
    .toEqual(['Paint the door', 'Mend the roof']);

  await items.row('Mend the roof').tap();
  await expect(app.button('Edit')).toBeVisible();
});

test('a search shows its hits in folded groups, has folds of its own, and leaves the others as they were', async ({
  app,
  find,
  items,
  github,
}) => {
  const [HINGE, WICK, SAW, DOOR, ROOF] = TITLES;
  addShed(github);
  await app.signIn();
  await app.openProject(SHED);
  await items.fold('Todo');
  await find.expectRows(DOOR, ROOF);

  await find.search('the');
  await find.expectRows(...TITLES);
  await items.fold('Doing');
  await find.expectRows(HINGE, WICK, SAW);
  await find.search('the roof');
  await find.expectRows(ROOF);

  await app.relaunchInPlace();
  await find.expectRows(ROOF);
  await find.search('');
  await find.expectRows(DOOR, ROOF);
});

test('a saved view’s own query keeps its folds', async ({
  app,
  find,
  items,
  github,
}) => {
  const [HINGE, , , DOOR, ROOF] = TITLES;
  addShed(github);
  await app.signIn();
  await app.openProject(SHED);
  await find.search('phase:Plan');
  await find.saveView('Plans');
  await items.fold('Todo');

  await find.search('phase:Plan hinge');
  await find.expectRows(HINGE);
  await find.search('phase:Plan');
  await find.expectRows(DOOR, ROOF);
  await app.relaunchInPlace();
  await find.expectRows(DOOR, ROOF);
});

withSample(
  'items that GitHub hides or can’t describe keep a row, and search still works',
  async ({app, items, github, page}) => {
    const {project} = addShed(github);
    github.addRepository('ravi/secret');
    github.addItem(project, github.addIssue('ravi/secret', {title: 'Hidden'}));
    github.addItem(project, 'orbit/app#420').contentMissing = true;
    await app.signIn();
    await app.openProject(SHED);

    await expect(items.row('No access')).toBeVisible();
    await expect(items.row('Item unavailable')).toBeVisible();
    await expect(items.all()).toHaveCount(7);

    await page.getByPlaceholder('Search items').fill('wick');
    await expect(items.all()).toHaveText([/Trim the wick/]);
  },
);

test('rows show while later pages are on their way, and few are ever mounted', async ({
  app,
  items,
  github,
  page,
}) => {
  github.addLargeProject(600);
  await app.signIn();
  await app.openTab('Projects');
  const laterPage = github.hold('Sweep');
  await app.openProject('Backlog of 600');

  await expect(items.all().first()).toBeVisible();
  await expect(
    page.getByRole('progressbar', {name: 'Loading items'}),
  ).toBeVisible();
  await expect(app.text(/\d+ of 600 items/)).toBeVisible();

  laterPage.release();
  await expect(app.text(/· 600 items/)).toBeVisible();
  await expect(async () => {
    await page
      .getByTestId('item-list')
      .evaluate(list => (list.scrollTop = list.scrollHeight));
    await expect(items.section('No status')).toBeInViewport({timeout: 1_000});
  }).toPass();
  expect(await items.all().count()).toBeLessThanOrEqual(60);
});

withSample(
  'offline, a visited project shows its saved items and disables every edit',
  async ({app, items, github, page, setDate}) => {
    addShed(github);
    await app.signIn();
    await app.openProject(SHED);
    await expect(items.all()).toHaveCount(5);
    await app.button('Back').click();
    await app.goOffline();
    await app.openProject('Roadmap');
    await expect(app.heading('Offline — no saved data')).toBeVisible();

    await setDate(Date.now() + 2 * 3_600_000);
    await app.relaunch();
    await app.openProject(SHED);

    await expect(items.all()).toHaveCount(5);
    await expect(
      app.text('mira · 5 items · Updated 2 hours ago'),
    ).toBeVisible();
    await expect(app.text('Editing needs a connection')).toBeVisible();
    for (const name of ['Add', 'Select', 'Quick add to Todo']) {
      await expect(app.button(name)).toBeDisabled();
    }
    await items.hold('Oil the hinge');
    await expect(app.sheet('Move to…')).toContainText(
      'Editing needs a connection',
    );
    await expect(page.getByRole('radio', {name: 'Done'})).toBeDisabled();

    await app.goOnline();
    await expect(page.getByRole('radio', {name: 'Done'})).toBeEnabled();
  },
);

withSample(
  'a read-only project says so and offers no edit',
  async ({app, items, page}) => {
    await app.signIn();
    await app.openProject('Community wishlist');

    await expect(
      app.text('You can view this project but not edit it'),
    ).toBeVisible();
    await expect(app.button('Add')).toBeDisabled();
    await expect(app.button('Select')).toBeDisabled();
    await items.hold('Show drinking water on trails');
    await expect(page.getByRole('radio', {name: 'Done'})).toBeDisabled();
    await expect(app.button('Down')).toBeDisabled();
  },
);

withSample(
  'a sign-in that may only read projects offers to grant the rest',
  async ({app, items}) => {
    await app.signIn({scopes: ['repo', 'read:project', 'read:org']});
    await app.openProject('Side projects');

    await expect(items.row('Export a hike as GPX')).toBeVisible();
    await expect(app.text('Editing needs project access')).toBeVisible();
    await expect(app.button('Add')).toBeDisabled();
    await app.button('Grant project access').click();
    await expect(app.button('Open verification page')).toBeVisible();
  },
);

test('a failed refresh keeps the items, and a lost project shows "No access"', async ({
  app,
  items,
  github,
}) => {
  const {project} = addShed(github);
  await app.signIn();
  await app.openProject(SHED);
  await expect(items.all()).toHaveCount(5);

  const recover = github.fail('node', {status: 500}, {times: Infinity});
  await app.refresh();
  await expect(app.text('GitHub had a problem')).toBeVisible();
  await expect(items.all()).toHaveCount(5);

  recover();
  github.deleteProject(project);
  await app.button('Retry').click();
  await expect(app.heading('No access')).toBeVisible();
  await expect(items.all()).toHaveCount(0);
});

test('an empty project says so, and its floating button offers three ways to add', async ({
  app,
  github,
}) => {
  github.addProject({title: 'Attic'});
  await app.signIn();
  await app.openProject('Attic');
  await expect(app.heading('No items yet')).toBeVisible();

  await app.button('Add').click();
  await expect(app.sheet('Add to Attic').getByRole('button')).toHaveText([
    '',
    'New issue',
    'New draft',
    'Add existing',
  ]);
  await app.button('New draft').click();
  await expect(app.button('Save')).toBeDisabled();
});

test.describe('on a tablet', () => {
  test.use(TABLET);

  test('columns appear from 900 points, and the list below that', async ({
    app,
    items,
    github,
    page,
  }) => {
    addShed(github);
    await app.signIn();
    await app.openProject(SHED);
    await expect(page.getByRole('region')).toHaveCount(4);
    await expect.poll(items.headers).toEqual(SECTIONS);
    await expect(items.column('Doing')).toContainText('Paint the door');
    await app.expectAccessible();

    await page.setViewportSize({width: 899, height: 800});
    await expect(page.getByRole('region')).toHaveCount(0);
    await expect(items.section('Todo')).toBeInViewport();
    await expect(items.row('Oil the hinge')).toBeInViewport();

    await page.setViewportSize({width: 900, height: 800});
    await expect(
      items.column('Doing').getByText('Paint the door'),
    ).toBeInViewport();
  });

  withSample(
    'a project without Status is one list until another field groups it',
    async ({app, items, page}) => {
      await app.signIn();
      await app.openProject('Reading list');
      await expect.poll(items.headers).toEqual(['All items, 4 items']);
      await expect(page.getByRole('region')).toHaveCount(0);

      await items.arrange('Group by', 'Topic');
      await expect(items.column('Design')).toContainText(
        'Type sizes on small screens',
      );
    },
  );
});
