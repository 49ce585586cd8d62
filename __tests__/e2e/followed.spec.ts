import {
  expect,
  TABLET,
  test as withSample,
  WITHOUT_SAMPLE,
} from '../support/browser';
import {addShed, SHED} from '../support/shed';

const test = withSample.extend(WITHOUT_SAMPLE);

/** Its first status has the id of the shed's "Todo", and it has no "Doing". */
function addGarden(github) {
  const project = github.addProject({
    title: 'Garden',
    statuses: ['Sown', 'todo', 'Done'],
  });
  const beans = github.addDraft(
    project,
    {title: 'Stake the beans'},
    {Status: 'todo'},
  );
  return {project, status: () => github.fieldValue(beans, 'Status')};
}

const isAbout = project => request => request.body.includes(project.id);

test('Followed asks to follow projects, then merges their items and tags each', async ({
  app,
  items,
  github,
}) => {
  addShed(github);
  addGarden(github);
  await app.signIn();
  await app.openTab('Followed');
  await expect(app.heading('Follow a project')).toBeVisible();
  await app.button('Browse projects').click();

  await items.follow(SHED);
  await app.openProject('Garden');
  await app.button('Follow Garden').click();
  await app.openTab('Followed');

  await expect(app.button('Todo, 4 items')).toBeVisible();
  await expect(items.row('Oil the hinge')).toContainText(SHED);
  await expect(items.row('Stake the beans')).toContainText('Garden');
  await expect(app.text('2 projects · Updated just now')).toBeVisible();
  await app.expectAccessible();
});

withSample(
  'a bulk move writes each project’s own option, and says where there is none',
  async ({app, items, github}) => {
    const shed = addShed(github);
    const garden = addGarden(github);
    await app.signIn();
    await items.follow(SHED, 'Garden', 'Community wishlist');
    await app.openTab('Followed');
    await expect(app.button('Todo, 6 items')).toBeVisible();

    await items.select(
      'Oil the hinge',
      'Stake the beans',
      'Show drinking water',
    );
    await app.button('Set status…').click();
    await items.choose('Sown');

    await expect(app.toast('1 of 3 updated')).toBeVisible();
    const failures = app.sheet('1 of 3 updated');
    await expect(failures).toContainText('Shed has no Status “Sown”.');
    await expect(failures).toContainText(
      'You can view this project but not edit it',
    );
    await expect(app.button('Retry')).toBeHidden();
    expect(garden.status()).toBe('Sown');
    expect(shed.value('Oil the hinge')).toBe('Todo');
  },
);

test('a slow project holds up no other, and a lost one is unfollowed from its notice', async ({
  app,
  items,
  github,
}) => {
  addShed(github);
  const garden = addGarden(github);
  await app.signIn();
  await items.follow(SHED, 'Garden');
  const slow = [
    github.hold(isAbout(garden.project)),
    github.hold(isAbout(garden.project)),
  ];
  await app.openTab('Followed');

  await expect(items.all()).toHaveCount(5);
  await expect(app.text('Garden: Still loading')).toBeVisible();
  slow.forEach(({release}) => release());
  await expect(items.all()).toHaveCount(6);

  github.deleteProject(garden.project);
  await app.refresh();
  await expect(app.text('Garden: No access')).toBeVisible();
  await expect(items.all()).toHaveCount(5);

  await app.button('Unfollow').click();
  await expect(app.text('1 project · Updated just now')).toBeVisible();
  await expect(app.text('Garden: No access')).toBeHidden();
});

test('a fault that hits every project is said once', async ({
  app,
  items,
  github,
}) => {
  addShed(github);
  addGarden(github);
  await app.signIn();
  await items.follow(SHED, 'Garden');
  await app.openTab('Followed');
  await expect(items.all()).toHaveCount(6);

  github.budget().remaining = 0;
  await app.refresh();

  await expect(app.button('Retry')).toBeVisible();
  await expect(app.text(/It resets at/)).toHaveCount(1);
  await expect(items.all()).toHaveCount(6);
});

test('adding in Followed asks for the project', async ({
  app,
  items,
  github,
  page,
}) => {
  addShed(github);
  const garden = addGarden(github);
  await app.signIn();
  await items.follow(SHED, 'Garden');
  await app.openTab('Followed');
  await expect(items.all()).toHaveCount(6);

  await app.button('Quick add to Todo').click();
  await page.getByRole('form').getByText(SHED).click();
  await items.choose('Garden');
  await page.getByLabel('Draft title').fill('Water the leeks');
  await app.button('Add draft').click();
  await expect(items.row('Water the leeks')).toContainText('Garden');
  await expect
    .poll(() =>
      github.fieldValue(
        github.item(garden.project, 'Water the leeks'),
        'Status',
      ),
    )
    .toBe('todo');

  await app.button('Close quick add').click();
  await app.button('Add').click();
  await app.button('New draft').click();
  await items.choose('Garden');
  await expect(
    page.getByRole('button', {name: /Project.*Garden/}),
  ).toBeVisible();
});

test.describe('on a tablet', () => {
  test.use(TABLET);

  test('a card dropped on a status that its project lacks stays, and the reason is given', async ({
    app,
    items,
    github,
  }) => {
    addShed(github);
    const garden = addGarden(github);
    await app.signIn();
    await items.follow(SHED, 'Garden');
    await app.openTab('Followed');
    await expect(items.all()).toHaveCount(6);

    const hand = await items.lift('Stake the beans');
    await hand.moveOver(items.column('Doing'));
    await expect(items.column('Todo').getByTestId('gap')).toBeVisible();
    await hand.drop();

    await expect(app.toast('Garden has no status “Doing”.')).toBeVisible();
    await expect(items.column('Todo')).toContainText('Stake the beans');
    expect(garden.status()).toBe('todo');
  });
});
