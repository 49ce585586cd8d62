import {addBarn, BARN, DOORS, FRAME, PAINT, ROOF} from '../support/barn';
import {
  expect,
  PHONE,
  TABLET,
  test as base,
  WITHOUT_SAMPLE,
} from '../support/browser';
import {fingerOf, pointIn} from '../support/browser/items';
import {driveRoadmap} from '../support/browser/roadmap';

const test = base.extend({
  ...WITHOUT_SAMPLE,
  now: ['2031-01-15T12:00Z', {option: true}],
  roadmap: ({page, app}, provide) => provide(driveRoadmap(page, app)),
  barn: async ({github, now, setDate}, provide) => {
    await setDate(now);
    const barn = addBarn(github);
    github.addView(barn.project, {name: 'Plan', layout: 'ROADMAP_LAYOUT'});
    await provide(barn);
  },
});

// In both places it is 15 January, and in UTC it is not.
for (const [name, device, timezoneId, now] of [
  ['a phone at UTC+13', PHONE, 'Pacific/Auckland', '2031-01-14T12:00Z'],
  ['a tablet at UTC−8', TABLET, 'America/Los_Angeles', '2031-01-16T06:00Z'],
]) {
  test.describe(`on ${name}`, () => {
    test.use({...device, timezoneId, now});

    test('a roadmap view draws its dates in place, and changes them by drags and by taps', async ({
      page,
      app,
      find,
      roadmap,
      barn,
    }) => {
      await app.signIn();
      await app.openProject(BARN);
      await find.chip('Plan').tap();
      await roadmap.expectDates(FRAME, 'Jan 13 – 22');

      const milestone = page.getByRole('img', {name: 'Dry inside, due Jan 24'});
      const places = async () => {
        const {x, width} = await roadmap.boxOf(FRAME);
        const sprint = await page
          .getByTestId('iteration')
          .first()
          .boundingBox();
        const flag = await pointIn(milestone.locator('svg'));
        return Promise.all(
          [x, x + width, sprint.x, flag.x].map(roadmap.daysTo),
        );
      };
      for (const zoom of ['Week', 'Quarter', 'Month']) {
        await roadmap.zoomTo(zoom);
        await expect.poll(places).toEqual([-2.5, 7.5, -2.5, 9]);
        await expect(page.getByTestId('today')).toBeInViewport();
      }
      await app.expectAccessible();

      await roadmap.drag(FRAME, -2, 0);
      await roadmap.expectDates(FRAME, 'Jan 11 – 22');
      await roadmap.drag(FRAME, -1, 1);
      await roadmap.expectDates(FRAME, 'Jan 11 – 21');
      await roadmap.drag(FRAME, 7);
      await roadmap.expectDates(FRAME, 'Jan 18 – 28');
      expect(barn.dates(FRAME)).toEqual(['2031-01-18', '2031-01-28']);
      await app.button('Undo').tap();
      await roadmap.expectDates(FRAME, 'Jan 11 – 21');
      expect(barn.dates(FRAME)).toEqual(['2031-01-11', '2031-01-21']);

      await roadmap.drag(DOORS, 10, 0.2);
      await roadmap.expectDates(DOORS, 'Sprint 2');
      expect(barn.value(DOORS, 'Sprint')).toBe('Sprint 2');

      await roadmap.bar(ROOF).tap();
      await app.button('+1 week').tap();
      await app.button('Save').tap();
      await roadmap.expectDates(ROOF, 'Jan 27 – 31');
      expect(barn.dates(ROOF)).toEqual(['2031-01-27', '2031-01-31']);

      await app.button('Set dates').tap();
      await app.button('Save').tap();
      await roadmap.expectDates(PAINT, 'Jan 15 – 21');
      expect(barn.dates(PAINT)).toEqual(['2031-01-15', '2031-01-21']);
    });

    test('"Shift by…" previews and moves a selection, or a parent with its sub-issues', async ({
      page,
      app,
      items,
      roadmap,
      barn,
    }) => {
      const sheet = app.sheet('Shift by…');
      await app.signIn();
      await app.openProject(BARN);
      await app.openTab('Roadmap');
      await items.select(ROOF, PAINT);
      await roadmap.bar(DOORS).tap();
      await app.button('More actions').tap();
      await app.button('Shift by…').tap();
      await app.button('One more').tap();

      await expect(sheet).toContainText(`${ROOF}Jan 20 – 24 → Feb 3 – 7`);
      await expect(sheet).toContainText(`${DOORS}Sprint 1 → Sprint 2`);
      await expect(sheet).toContainText(`${PAINT}It has no dates.`);
      await app.button('Shift 2 items').tap();
      await expect(app.toast('2 of 2 updated')).toBeVisible();
      expect(barn.dates(ROOF)).toEqual(['2031-02-03', '2031-02-07']);
      await app.button('Undo').tap();
      await roadmap.expectDates(ROOF, 'Jan 20 – 24');
      expect(barn.value(DOORS, 'Sprint')).toBe('Sprint 1');
      await app.button('Stop selecting').tap();

      await items.row(FRAME).tap();
      await app.button('More actions').tap();
      await app.button('Shift by…').tap();
      await page.getByRole('tab', {name: 'Earlier'}).tap();
      await app.button('Shift 2 items').tap();
      await expect(app.toast('1 week earlier')).toBeVisible();
      expect([FRAME, ROOF].map(barn.dates)).toEqual([
        ['2031-01-06', '2031-01-15'],
        ['2031-01-13', '2031-01-17'],
      ]);
    });
  });
}

test('a swipe over a bar scrolls, a bar held at the edge travels, and a mouse needs no hold', async ({
  page,
  app,
  roadmap,
  barn,
}) => {
  const today = page.getByTestId('today');
  barn.add('Bring in the hay', '2031-07-01', '2031-07-09');
  await app.signIn();
  await app.openProject(BARN);
  await app.openTab('Roadmap');

  await app.button('Scroll to Jul 1 – 9').tap();
  await expect(roadmap.bar('Bring in the hay')).toBeInViewport();
  await app.button('Today').tap();
  await expect(today).toBeInViewport();

  await roadmap.bar(ROOF).hover();
  const roof = await pointIn(roadmap.bar(ROOF));
  await page.mouse.down();
  await page.mouse.move(roof.x - 80, roof.y + 90, {steps: 2});
  await page.mouse.up();
  await roadmap.expectDates(ROOF, 'Jan 12 – 16');
  await expect(app.sheet('Dates')).toBeHidden();
  await page.mouse.move(0, 0);

  const hand = await roadmap.lift(ROOF);
  await hand.moveTo(PHONE.viewport.width - 2);
  await expect(page.getByTestId('iteration')).toHaveCount(0);
  await hand.drop();
  await expect.poll(() => barn.dates(ROOF)[0] > '2031-03').toBe(true);
  await app.button('Today').tap();
  await expect(today).toBeInViewport();

  const finger = await fingerOf(page);
  const from = await pointIn(roadmap.bar(FRAME));
  await Promise.all([finger.down(from), finger.moveTo({...from, x: 0})]);
  await finger.up();
  await expect(app.button('Scroll to Jan 13 – 22')).toBeVisible();
  expect(barn.dates(FRAME)).toEqual(['2031-01-13', '2031-01-22']);
});

test('a tap straight after a drop opens the bar’s new dates', async ({
  page,
  app,
  roadmap,
  barn,
}) => {
  await app.signIn();
  await app.openProject(barn.project.title);
  await app.openTab('Roadmap');
  const finger = await fingerOf(page);
  const middle = await pointIn(roadmap.bar(FRAME));

  const hand = await roadmap.lift(FRAME);
  await hand.moveBy(2);
  await finger.up();
  await finger.down(middle);
  await finger.up();

  await expect(app.sheet('Dates').getByRole('textbox').first()).toHaveValue(
    '2031-01-15',
  );
});

test('a bar that a refresh takes from under the finger says that nothing moved', async ({
  app,
  github,
  roadmap,
  barn,
}) => {
  await app.signIn();
  await app.openProject(BARN);
  await app.openTab('Roadmap');
  const dates = barn.dates(FRAME);

  const hand = await roadmap.lift(FRAME);
  await hand.moveBy(3);
  github.setArchived(github.item(barn.project, FRAME), true);
  await app.refreshByItself();
  await expect(app.toast('nothing was moved')).toBeVisible();
  await hand.drop();
  expect(barn.dates(FRAME)).toEqual(dates);
});

test.describe('on a tablet', () => {
  test.use(TABLET);

  test('the roadmap keeps its day beside an open item, whose grips need no hold', async ({
    page,
    app,
    items,
    roadmap,
    barn,
  }) => {
    await app.signIn();
    await app.openProject(BARN);
    await app.openTab('Roadmap');
    const {x: alone} = await roadmap.boxOf(FRAME);
    await items.row(FRAME).tap();
    await expect(app.heading(FRAME)).toBeVisible();
    await expect
      .poll(async () => (await roadmap.boxOf(FRAME)).x)
      .toBeLessThan(alone);
    await roadmap.bar(FRAME).tap({trial: true});

    const finger = await fingerOf(page);
    const {x, y, width} = await roadmap.boxOf(FRAME);
    const grip = {x: x + width - 8, y: y + 14};
    await Promise.all([
      finger.down(grip),
      finger.moveTo({...grip, x: grip.x + 120}),
    ]);
    await finger.up();

    await roadmap.expectDates(FRAME, 'Jan 13 – Feb 3');
    expect(barn.dates(FRAME)).toEqual(['2031-01-13', '2031-02-03']);
  });
});

test('Followed moves each item in its own fields, keeps chosen ones, and reads offline', async ({
  page,
  app,
  github,
  items,
  find,
  roadmap,
  barn,
}) => {
  const SOW = 'Sow the beans';
  const garden = github.addProject({
    title: 'Garden',
    fields: ['Planned start', 'Due'].map(name => ({name, type: 'DATE'})),
  });
  const sowing = github.addDraft(
    garden,
    {title: SOW},
    {'Planned start': '2031-01-14', Due: '2031-01-20'},
  );
  await app.signIn();
  await app.openTab('Projects');
  for (const title of [BARN, 'Garden']) {
    await page.getByRole('textbox', {name: 'Search projects'}).fill(title);
    await items.follow(title);
  }
  await app.openTab('Followed');
  await app.openTab('Roadmap');
  await roadmap.expectDates(FRAME, 'Jan 13 – 22');

  await roadmap.drag(SOW, 2);
  await roadmap.expectDates(SOW, 'Jan 16 – 22');
  expect(github.fieldValue(sowing, 'Due')).toBe('2031-01-22');

  await app.button('Group and sort').tap();
  await find.choose('Start field', 'Target date');
  await app.button('Done').tap();
  await roadmap.expectDates(FRAME, 'Jan 22');

  await app.goOffline();
  await expect(roadmap.row(PAINT).getByLabel('Set dates')).toBeDisabled();
  await roadmap.bar(FRAME).tap();
  await expect(app.sheet('Dates')).toContainText('Editing needs a connection');
  await expect(app.button('Save')).toBeDisabled();
  await app.relaunch();
  await app.openTab('Followed');
  await roadmap.expectDates(SOW, 'Jan 16 – 22');
  await expect(roadmap.row(PAINT).getByLabel('Set dates')).toBeDisabled();
  await find.search('frame');
  await find.expectRows(FRAME);
  await roadmap.expectDates(FRAME, 'Jan 22');
  expect(barn.dates(FRAME)).toEqual(['2031-01-13', '2031-01-22']);
});

test('a saved view keeps its zoom and date fields, apart from the project’s', async ({
  app,
  find,
  items,
  roadmap,
  barn,
}) => {
  await app.signIn();
  await app.openProject(barn.project.title);
  await app.openTab('Roadmap');
  await roadmap.zoomTo('Quarter');
  await find.saveView('Year');

  await find.chip('All items').tap();
  await roadmap.zoomTo('Month');
  await items.arrange('Start field', 'Target date');
  await roadmap.expectDates(FRAME, 'Jan 22');

  await find.chip('Year').tap();
  await app.relaunchInPlace();
  await expect(app.button('Quarter')).toBeVisible();
  await roadmap.expectDates(FRAME, 'Jan 13 – 22');
  await items.arrange('Target field', 'Start date');
  await roadmap.expectDates(FRAME, 'Jan 13');

  await find.chip('All items').tap();
  await expect(app.button('Month')).toBeVisible();
  await roadmap.expectDates(FRAME, 'Jan 22');
});

test('a family of more than 50 is refused, and its parent can move alone', async ({
  page,
  app,
  find,
  roadmap,
  barn,
}) => {
  for (let number = 1; number <= 49; number += 1) {
    barn.add(`Beam ${number}`, '2031-01-13', '2031-01-14', {
      parent: barn.parent,
    });
  }
  await app.signIn();
  await app.openProject(BARN);
  await app.openTab('Roadmap');
  await roadmap.bar(FRAME).tap();
  await find.row('Shift by…').tap();

  await expect(app.text('That makes 51 items')).toBeVisible();
  await expect(app.button('Shift')).toBeDisabled();
  await page.getByRole('switch', {name: 'Include open sub-issues'}).tap();
  await app.button('Shift 1 item').tap();
  await roadmap.expectDates(FRAME, 'Jan 20 – 29');
  expect(barn.dates(ROOF)).toEqual(['2031-01-20', '2031-01-24']);
});
