import {expect} from '@playwright/test';
import {fingerOf} from './items';

const DAY_WIDTHS = {Week: 36, Month: 10, Quarter: 3};

/** What a person sees of a roadmap, and does to it by touch. */
export function driveRoadmap(page, app) {
  const lifted = page.getByTestId('lifted-bar');
  let zoom = 'Month';

  const roadmap = {
    row: title => page.getByRole('group', {name: title, exact: true}),
    bar: title => roadmap.row(title).getByTestId('bar'),
    /** The bar as drawn, without the margin that takes touches. */
    boxOf: title => roadmap.bar(title).locator('> div').boundingBox(),

    expectDates: (title, text) =>
      expect(
        roadmap.bar(title).and(page.locator('[aria-busy=false]')),
      ).toHaveAccessibleName(`Dates, ${text}`),

    /** How many days from today's line a place on the screen is. */
    async daysTo(x) {
      const line = await page.getByTestId('today').boundingBox();
      return (x - line.x - line.width / 2) / DAY_WIDTHS[zoom];
    },

    async zoomTo(name) {
      await app.button(zoom).tap();
      await page.getByRole('radio', {name}).tap();
      await expect(app.button(name)).toBeVisible();
      zoom = name;
    },

    /** Holds a bar at a share of its width, and gives the hand that moves it. */
    async lift(title, share = 0.5) {
      await expect(page.getByRole('dialog')).toHaveCount(0);
      const finger = await fingerOf(page);
      const {x, y, width, height} = await roadmap.boxOf(title);
      const from = {x: x + width * share, y: y + height / 2};
      await finger.down(from);
      await expect(lifted).toBeVisible();
      return {
        moveTo: to => finger.moveTo({...from, x: to}),
        moveBy: days =>
          finger.moveTo({...from, x: from.x + days * DAY_WIDTHS[zoom]}),
        drop: () => finger.up().then(() => expect(lifted).toBeHidden()),
      };
    },

    async drag(title, days, share) {
      const hand = await roadmap.lift(title, share);
      await hand.moveBy(days);
      await hand.drop();
    },
  };
  return roadmap;
}
