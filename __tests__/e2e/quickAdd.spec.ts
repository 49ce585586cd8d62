import {expect, TABLET, test, WITHOUT_SAMPLE} from '../support/browser';
import {addShed, SHED} from '../support/shed';

test.use(WITHOUT_SAMPLE);

const ADD_DRAFT = 'addProjectV2DraftIssue';

test('each title entered in a section becomes a draft there, without waiting for the last', async ({
  app,
  items,
  github,
  page,
}) => {
  const shed = addShed(github);
  await app.signIn();
  await app.openProject(SHED);
  await items.fold('Done');
  const first = github.hold(ADD_DRAFT);

  await app.button('Quick add to Done').tap();
  await expect(page.getByLabel('Draft title')).toBeFocused();
  await expect(app.button('Add draft')).toBeDisabled();
  await page.keyboard.type('  Sweep the floor \nStack the pots\n');
  await expect(page.getByLabel('Adding')).toHaveCount(2);
  await app.expectAccessible();
  first.release();

  await expect
    .poll(() => shed.titlesIn('Done'))
    .toEqual(['Sweep the floor', 'Stack the pots']);
  await expect(items.row('Stack the pots')).toBeInViewport();
  await expect(page.getByLabel('Draft title')).toBeFocused();
  await expect(page.getByLabel('Draft title')).toBeEmpty();
});

test('a title that is too long says so and stays in the field', async ({
  app,
  github,
  page,
}) => {
  addShed(github);
  await app.signIn();
  await app.openProject(SHED);

  await app.button('Quick add to Todo').tap();
  await page.getByLabel('Draft title').fill('x'.repeat(257));
  await page.keyboard.press('Enter');

  await expect(app.text('A title can have 256 characters.')).toBeVisible();
  await expect(page.getByLabel('Draft title')).toHaveValue('x'.repeat(257));
  expect(github.requestsFor(ADD_DRAFT)).toEqual([]);
});

test.describe('on a tablet', () => {
  test.use(TABLET);

  test('titles typed faster than the board draws don’t run together', async ({
    app,
    github,
    page,
  }) => {
    const shed = addShed(github);
    const titles = Array.from({length: 8}, (_, index) => `Nail ${index}`);
    await app.signIn();
    await app.openProject(SHED);
    await app.button('Quick add to Done').tap();
    await expect(page.getByLabel('Draft title')).toBeFocused();

    await Promise.all(
      [...`${titles.join('\n')}\n`].map(key =>
        page.keyboard.press(key === '\n' ? 'Enter' : key),
      ),
    );

    await expect.poll(() => shed.titlesIn('Done')).toEqual(titles);
  });

  test('a refused title and a half-typed one both outlast a relaunch', async ({
    app,
    items,
    github,
    page,
  }) => {
    const shed = addShed(github);
    await app.signIn();
    await app.openProject(SHED);
    const refusal = github.hold(ADD_DRAFT);
    github.fail(ADD_DRAFT, {
      type: 'UNPROCESSABLE',
      message: 'The project is full.',
    });

    await app.button('Quick add to Done').tap();
    await items
      .column('Done')
      .getByLabel('Draft title')
      .pressSequentially('Sweep the floor\nStack the');
    refusal.release();
    await expect(app.toast('The project is full.')).toBeVisible();

    await app.relaunch();
    await app.openProject(SHED);
    await expect(app.text('1 draft wasn’t added')).toBeVisible();
    await app.button('Show').tap();
    await expect(page.getByLabel('Draft title')).toHaveValue('Stack the');
    await app.button('Retry Sweep the floor').tap();

    await expect.poll(() => shed.titlesIn('Done')).toEqual(['Sweep the floor']);
    await expect(items.row('Sweep the floor')).toBeVisible();
    await expect(app.text('Not added')).toBeHidden();
  });
});
