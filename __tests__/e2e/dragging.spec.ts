import {
  expect,
  TABLET,
  test as withSample,
  WITHOUT_SAMPLE,
} from '../support/browser';
import {fingerOf, pointIn} from '../support/browser/items';
import {SET_VALUE} from '../support/requests';
import {addShed, SHED, TITLES} from '../support/shed';

const test = withSample.extend(WITHOUT_SAMPLE);

const SET_POSITION = 'updateProjectV2ItemPosition';

test.describe('on a tablet', () => {
  test.use(TABLET);

  for (const by of ['mouse', 'touch']) {
    test(`a card dragged by ${by} lands in the gap between two cards of another column`, async ({
      app,
      items,
      github,
    }) => {
      const shed = addShed(github);
      await app.signIn();
      await app.openProject(SHED);
      const doing = ['Paint the door', 'Oil the hinge', 'Mend the roof'];

      const hand = await items.lift('Oil the hinge', by);
      await hand.moveOver(items.column('Doing'), 0.7);
      await expect(items.column('Doing').getByTestId('gap')).toBeVisible();
      await expect
        .poll(() => items.order(TITLES, items.column('Doing')))
        .toEqual(['Paint the door', 'Mend the roof', 'Oil the hinge']);
      await hand.moveOver(items.row('Mend the roof'), 0.1);
      await expect
        .poll(() => items.order(TITLES, items.column('Doing')))
        .toEqual(doing);
      await hand.drop();

      await expect.poll(() => shed.titlesIn('Doing')).toEqual(doing);
      await expect(
        items.row('Oil the hinge').getByLabel('Saving'),
      ).toBeHidden();
      expect(await items.order(TITLES, items.column('Doing'))).toEqual(doing);
      await expect(app.heading('Todo, 2 items')).toBeVisible();
    });

    test(`a card held by ${by} and let go offers "Move to…"`, async ({
      app,
      items,
      github,
    }) => {
      const shed = addShed(github);
      await app.signIn();
      await app.openProject(SHED);

      await (await items.lift('Trim the wick', by)).drop();
      await items.choose('Done');

      await expect(items.column('Done')).toContainText('Trim the wick');
      await expect.poll(() => shed.value('Trim the wick')).toBe('Done');
    });

    test(`the board and its columns scroll while a card is held at their edges by ${by}`, async ({
      app,
      items,
      github,
    }) => {
      const shed = addShed(github, {
        statuses: ['Todo', 'Doing', ...'ABCDEFGHIJ'],
      });
      for (let number = 1; number <= 40; number += 1) {
        github.addDraft(shed.project, {title: `Nail ${number}.`});
      }
      await app.signIn();
      await app.openProject(SHED);
      await expect(app.text(/· 45 items/)).toBeVisible();

      const hand = await items.lift('Oil the hinge', by);
      await hand.moveTo({x: 1195, y: 400});
      await expect(items.column('No status')).toBeInViewport({ratio: 1});
      await hand.moveTo({x: 1000, y: 790});
      await expect(items.row('Nail 40.')).toBeInViewport({ratio: 1});
      await expect
        .poll(() => items.order(['Nail 40.', 'Oil the hinge']))
        .toEqual(['Nail 40.', 'Oil the hinge']);
      await hand.drop();

      await expect.poll(() => shed.titles().at(-1)).toBe('Oil the hinge');
      expect(shed.value('Oil the hinge')).toBeNull();
    });
  }

  test('after quick adds the card under the finger moves, and none when let go over the top bar or the rail', async ({
    app,
    items,
    github,
    page,
  }) => {
    const shed = addShed(github);
    await app.signIn();
    await app.openProject(SHED);
    await app.button('Quick add to Done').tap();
    await page.getByLabel('Draft title').pressSequentially('Rake\nWeed\nSow\n');
    await expect(app.heading('Done, 3 items')).toBeVisible();
    await expect(page.getByLabel('Adding')).toBeHidden();

    const hand = await items.lift('Weed');
    await hand.moveOver(items.row('Mend the roof'), 0.1);
    await hand.drop();
    await expect
      .poll(() => shed.titlesIn('Doing'))
      .toEqual(['Paint the door', 'Weed', 'Mend the roof']);
    await expect(page.getByLabel('Saving')).toBeHidden();

    const writes = () => github.requestsFor(({kind}) => kind === 'mutation');
    const writesBefore = writes().length;
    for (const outside of [
      {x: 1000, y: 30},
      {x: 30, y: 400},
    ]) {
      const straying = await items.lift('Sow');
      await straying.moveTo(outside);
      await expect(items.column('Done').getByTestId('gap')).toBeVisible();
      await straying.drop();
    }
    await expect(app.heading('Done, 2 items')).toBeVisible();
    expect(shed.titlesIn('Done')).toEqual(['Rake', 'Sow']);
    expect(writes()).toHaveLength(writesBefore);
  });

  test('cards dragged while earlier drops are pending end where they were put last', async ({
    app,
    items,
    github,
    page,
  }) => {
    const shed = addShed(github);
    await app.signIn();
    await app.openProject(SHED);
    const write = github.hold(SET_VALUE);

    for (const [title, before] of [
      ['Paint the door', 'Oil the hinge'],
      ['Sharpen the saw', 'Oil the hinge'],
      ['Paint the door', 'Mend the roof'],
    ]) {
      const hand = await items.lift(title);
      await hand.moveOver(items.row(before), 0.1);
      await hand.drop();
    }
    write.release();

    await expect(page.getByLabel('Saving')).toHaveCount(0);
    expect(shed.titlesIn('Todo')).toEqual([
      'Sharpen the saw',
      'Oil the hinge',
      'Trim the wick',
    ]);
    expect(shed.titlesIn('Doing')).toEqual(['Paint the door', 'Mend the roof']);
  });

  test('a card that a colleague moves stays in hand with one gap, and one that they archive is let go with a word', async ({
    app,
    items,
    github,
    page,
  }) => {
    const shed = addShed(github);
    await app.signIn();
    await app.openProject(SHED);

    const hand = await items.lift('Oil the hinge');
    await hand.moveOver(items.row('Mend the roof'), 0.1);
    github.setValue(shed.item('Oil the hinge'), 'Status', 'Done');
    await app.refreshByItself();
    await expect(app.heading('Done, 1 item')).toBeVisible();
    await expect(items.column('Done')).toContainText('No items');
    await expect(page.getByTestId('gap')).toHaveCount(1);
    await hand.drop();
    await expect(app.toast('Moved to Doing')).toBeVisible();
    expect(shed.titlesIn('Doing')).toEqual([
      'Paint the door',
      'Oil the hinge',
      'Mend the roof',
    ]);

    const next = await items.lift('Trim the wick');
    await next.moveOver(items.column('Done'));
    github.setArchived(shed.item('Trim the wick'), true);
    await app.refreshByItself();
    await expect(app.toast('nothing was moved')).toBeVisible();
    await expect(page.getByTestId('lifted-card')).toBeHidden();
    await next.drop();
    expect(shed.value('Trim the wick')).toBe('Todo');
  });

  test('a reordered card waits where it was dropped, and goes back when GitHub refuses', async ({
    app,
    items,
    github,
  }) => {
    const shed = addShed(github);
    await app.signIn();
    await app.openProject(SHED);
    const order = () => items.order(TITLES, items.column('Todo'));
    const write = github.hold(SET_POSITION);
    github.fail(SET_POSITION, {
      type: 'UNPROCESSABLE',
      message: 'The item is locked.',
    });

    const hand = await items.lift('Sharpen the saw');
    await hand.moveOver(items.row('Oil the hinge'), 0.1);
    await hand.drop();
    await expect(
      items.row('Sharpen the saw').getByLabel('Saving'),
    ).toBeVisible();
    expect(await order()).toEqual([
      'Sharpen the saw',
      'Oil the hinge',
      'Trim the wick',
    ]);

    write.release();
    await expect(app.toast('The item is locked.')).toBeVisible();
    await expect.poll(order).toEqual(TITLES.slice(0, 3));
    expect(shed.titles()).toEqual(TITLES);
    expect(github.requestsFor(SET_VALUE)).toEqual([]);
  });

  test('a drag sets the field that the board is grouped by, and no position while it is sorted', async ({
    app,
    items,
    github,
  }) => {
    const shed = addShed(github);
    github.setValue(shed.item('Mend the roof'), 'Phase', 'Build');
    await app.signIn();
    await app.openProject(SHED);
    await items.arrange('Group by', 'Phase');
    await items.arrange('Sort by', 'Title');

    const hand = await items.lift('Trim the wick');
    await hand.moveOver(items.row('Mend the roof'), 0.1);
    await hand.drop();

    await expect(app.heading('Build, 2 items')).toBeVisible();
    expect(shed.value('Trim the wick', 'Phase')).toBe('Build');
    expect(shed.value('Trim the wick')).toBe('Todo');
    expect(github.requestsFor(SET_POSITION)).toEqual([]);
  });

  withSample(
    'a swipe scrolls a column and a tap opens a card, neither lifting it',
    async ({app, items, github, page}) => {
      await app.signIn();
      await app.openProject('Orbit 2.0');
      const first = items.row('Thumbnail cache with a size cap');
      await expect(app.heading('Done, 20 items')).toBeVisible();
      await expect(first).toBeInViewport();

      const finger = await fingerOf(page);
      const [from, to] = await Promise.all(
        [0.9, 0.2].map(share => pointIn(items.column('Done'), share)),
      );
      await Promise.all([finger.down(from), finger.moveTo(to)]);
      await finger.up();
      await expect(first).not.toBeInViewport();

      await items.row('Tablet split view').click();
      await expect(app.heading('orbit/app #398')).toBeVisible();
      expect(github.requestsFor(({kind}) => kind === 'mutation')).toEqual([]);
    },
  );

  test('offline, holding a card says why it can’t move', async ({
    app,
    items,
    github,
    page,
  }) => {
    addShed(github);
    await app.signIn();
    await app.openProject(SHED);
    await expect(items.all()).toHaveCount(5);
    await app.goOffline();
    await expect(app.button('Add')).toBeDisabled();

    await items.row('Oil the hinge').hover();
    await page.mouse.down();
    await expect(app.sheet('Move to…')).toContainText(
      'Editing needs a connection',
    );
    await expect(page.getByTestId('lifted-card')).toBeHidden();
  });
});

withSample(
  'a phone keeps a project as a board, one column a page, and turns pages under a dragged card',
  async ({app, items, github, page}) => {
    const shed = addShed(github);
    const tab = name => page.getByRole('tab', {name});
    await app.signIn();
    await app.openProject(SHED);
    await items.showAsBoard();
    await expect(items.column('Todo')).toBeInViewport({ratio: 1});
    await expect(items.column('Doing')).not.toBeInViewport();
    await app.expectAccessible();

    await tab('Doing').tap();
    await expect(items.column('Doing')).toBeInViewport({ratio: 1});
    const hand = await items.lift('Paint the door');
    await hand.moveTo({x: 385, y: 400});
    await expect(items.column('No status')).toBeInViewport({ratio: 1});
    await hand.drop();

    await expect(tab('No status, 1 item')).toHaveAttribute(
      'aria-selected',
      'true',
    );
    await expect.poll(() => shed.value('Paint the door')).toBeNull();

    await app.relaunch();
    await app.openProject(SHED);
    await expect(items.column('Todo')).toBeVisible();
    await app.button('Back').click();
    await app.openProject('Orbit 2.0');
    await expect(items.section('Todo')).toBeVisible();
  },
);
