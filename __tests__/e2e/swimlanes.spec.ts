/* eslint-env browser */
import {
  expect,
  TABLET,
  test as withSample,
  WITHOUT_SAMPLE,
} from '../support/browser';
import {pointIn} from '../support/browser/items';
import {addShed, SHED, TITLES} from '../support/shed';

const test = withSample.extend(WITHOUT_SAMPLE);

const [HINGE, WICK, SAW, DOOR, ROOF] = TITLES;

/** Runs in the page. Collects each place where the element is from now on. */
function watchTop(element) {
  const tops = new Set();
  const note = () => tops.add(element.getBoundingClientRect().top);
  note();
  new MutationObserver(note).observe(element.closest('[data-testid=lanes]'), {
    subtree: true,
    attributes: true,
  });
  return tops;
}

async function openLanes({app, github, items}, done = []) {
  const shed = addShed(github);
  done.forEach(title => github.setValue(shed.item(title), 'Status', 'Done'));
  github.setValue(shed.item(ROOF), 'Phase', 'Build');
  await app.signIn();
  await app.openProject(SHED);
  await items.showAsBoard();
  await items.arrange('Swimlanes', 'Phase');
  return {
    ...shed,
    cellOf: title => `${shed.value(title)}, ${shed.value(title, 'Phase')}`,
  };
}

test('on a phone each column has its lanes, between which a drag or the sheet moves a card', async ({
  app,
  github,
  items,
  page,
}) => {
  const shed = await openLanes({app, github, items});
  const lane = (column, name) =>
    items.column(column).getByRole('button', {name, exact: true});

  const hand = await items.lift(HINGE);
  await hand.moveOver(lane('Todo', 'Build, 0 items'));
  await hand.drop();
  await expect(lane('Todo', 'Build, 1 item')).toBeVisible();
  expect(shed.cellOf(HINGE)).toBe('Todo, Build');
  await app.expectAccessible();

  await items.hold(WICK);
  await items.choose('Build');
  await expect(lane('Todo', 'Build, 2 items')).toBeVisible();
  await items.hold(WICK);
  await app.button('Top').tap();
  await expect
    .poll(() => items.order(TITLES, items.cell('Todo', 'Build')))
    .toEqual([WICK, HINGE]);

  // Pages turn for as long as a finger is at the edge, so it heads for the first one.
  await page.getByRole('tab', {name: 'Doing'}).tap();
  await expect(items.column('Doing')).toBeInViewport({ratio: 0.99});
  const crossing = await items.lift(DOOR);
  await crossing.moveTo({x: 10, y: 400});
  await expect(items.column('Todo')).toBeInViewport({ratio: 0.99});
  await crossing.moveOver(items.row(WICK), 0.9);
  await crossing.drop();
  await expect(app.toast('Moved to Todo · Build')).toBeVisible();
  expect(shed.cellOf(DOOR)).toBe('Todo, Build');
  expect(
    shed.titles().filter(title => shed.cellOf(title) === 'Todo, Build'),
  ).toEqual([WICK, DOOR, HINGE]);
});

test('a search shows its hit in a folded lane', async ({
  app,
  find,
  github,
  items,
}) => {
  await openLanes({app, github, items});
  await items.column('Todo').getByRole('button', {name: /^Plan/}).tap();
  await expect(items.row(WICK)).toBeHidden();

  await find.search('wick');
  await expect(items.row(WICK)).toBeInViewport();
  await find.search('');
  await expect(items.row(WICK)).toBeHidden();
});

test.describe('on a tablet', () => {
  test.use(TABLET);

  test('a drop sets the column, the lane and the place, with Undo, also into a folded lane', async ({
    app,
    github,
    items,
    page,
  }) => {
    const shed = await openLanes({app, github, items});

    let hand = await items.lift(HINGE);
    await hand.moveOver(items.row(ROOF), 0.9);
    await expect(
      items.cell('Doing', 'Build').getByTestId('drop-line'),
    ).toBeVisible();
    await hand.drop();
    await expect(app.toast('Moved to Doing · Build')).toBeVisible();
    expect([shed.cellOf(HINGE), shed.titles().at(-1)]).toEqual([
      'Doing, Build',
      HINGE,
    ]);

    await app.button('Undo').tap();
    await expect
      .poll(() => [shed.cellOf(HINGE), shed.titles()])
      .toEqual(['Todo, Plan', TITLES]);
    await app.expectAccessible();

    await items.fold('Build');
    await expect(items.row(ROOF)).toBeHidden();
    hand = await items.lift(DOOR);
    await hand.moveTo({
      x: (await pointIn(app.heading('Done, 0 items'))).x,
      y: (await pointIn(items.section('Build'))).y,
    });
    await hand.drop();
    await expect(app.button('Build, 2 items')).toBeVisible();
    expect([shed.cellOf(DOOR), shed.titles()]).toEqual(['Done, Build', TITLES]);

    await app.button('Quick add to Done').tap();
    await page.getByLabel('Draft title').pressSequentially('Sweep\n');
    await expect(items.cell('Done', 'No Phase')).toContainText('Sweep');

    await app.button('Close quick add').tap();
    await items.row('Sweep').tap();
    await expect(app.heading('Sweep')).toBeVisible();
    await expect(items.row('Sweep')).toBeInViewport({ratio: 1});
  });

  test('lanes that trade cards have a spinner until GitHub confirms', async ({
    app,
    github,
    items,
  }) => {
    await openLanes({app, github, items});
    const spinnerIn = lane => items.section(lane).getByLabel('Saving');
    const write = github.hold('updateProjectV2ItemFieldValue');

    await items.hold(HINGE);
    await items.choose('Build');
    await write.arrived;
    const other = github.hold('updateProjectV2ItemFieldValue');
    await items.hold(ROOF);
    await items.choose('Plan');
    await expect(items.cell('Doing', 'Plan').getByText(ROOF)).toBeVisible();
    await expect(spinnerIn('Plan')).toBeVisible();
    await expect(spinnerIn('Build')).toBeVisible();
    await expect(spinnerIn('No Phase')).toBeHidden();
    await expect(items.all().getByLabel('Saving')).toHaveCount(2);

    write.release();
    await other.arrived;
    other.release();
    await expect(spinnerIn('Plan')).toBeHidden();
    await expect(spinnerIn('Build')).toBeHidden();
  });

  test('lanes stand still through a drop that adds no row', async ({
    app,
    github,
    items,
    page,
  }) => {
    // The first column is then shorter than its lane.
    const shed = await openLanes({app, github, items}, [HINGE, WICK]);
    github.settings.latency = 700;
    const hand = await items.lift(SAW);
    await hand.moveOver(items.row(DOOR), 0.2);
    const tops = await items.section('Build').evaluateHandle(watchTop);
    // On a slow device, some cards wait for a later task.
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setCPUThrottlingRate', {rate: 8});

    await hand.drop();
    await expect(app.toast('Moved to Doing')).toBeVisible();
    await devTools.send('Emulation.setCPUThrottlingRate', {rate: 1});
    expect(shed.cellOf(SAW)).toBe('Doing, Plan');
    expect(await tops.evaluate(seen => [...seen])).toHaveLength(1);
  });

  withSample(
    'a sprint’s column has room for its name and its sum',
    async ({app, items}) => {
      await app.signIn();
      await app.openProject('Orbit 2.0');
      await items.arrange('Group by', 'Iteration');
      const header = items.column('Sprint 14').getByRole('heading');
      for (const text of ['Sprint 14', 'Current', /^Estimate \d/]) {
        const cutOff = await header
          .getByText(text)
          .evaluate(it => it.scrollWidth - it.clientWidth);
        expect(cutOff).toBe(0);
      }
    },
  );

  withSample(
    'a view brings its lanes from GitHub, a card reaches a milestone that has none, and Followed has lanes too',
    async ({app, find, github, items}) => {
      github.addView('Orbit 2.0', {
        name: 'Releases',
        layout: 'BOARD_LAYOUT',
        columnsBy: 'Status',
        groupBy: 'Milestone',
        filter: 'status:Doing',
      });
      github.addIssue('orbit/app', {title: 'Elsewhere', milestone: 'Someday'});
      await app.signIn();
      await items.follow('Orbit 2.0', 'Side projects');
      await app.openProject('Orbit 2.0');
      await find.chip('Releases').tap();

      await items.hold('Uploads stall');
      await app.button('Another milestone…').tap();
      await items.choose('Someday');
      await expect(items.cell('Doing', 'Someday')).toContainText(
        'Uploads stall',
      );
      await expect
        .poll(() => github.issue('orbit/app#412').milestone.title)
        .toBe('Someday');

      await app.openTab('Followed');
      await find.search('status:doing');
      await items.arrange('Swimlanes', 'Project');
      const hand = await items.lift('Uploads stall');
      await hand.moveOver(items.cell('Todo', 'Side projects'));
      await hand.drop();
      await expect(
        app.toast('Items can’t move between projects.'),
      ).toBeVisible();
      expect(
        github.fieldValue(github.issue('orbit/app#412').items[0], 'Status'),
      ).toBe('Doing');
    },
  );
});
