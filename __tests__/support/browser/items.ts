import {expect} from '@playwright/test';
import {touchSessionOf} from './touchSession';

const escaped = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** What a person does to the items of Project View or Followed. */
export function driveItems(page, app) {
  // Roles leave out the screens of other tabs, which stay in the page.
  const inFront = page.getByRole('button').or(page.getByRole('checkbox'));
  const shown = within => within.getByTestId('item').and(inFront);

  const items = {
    all: () => shown(page),
    row: title => shown(page).filter({hasText: title}),
    /** Once the list has scrolled, the last match is the copy pinned on top. */
    section: title =>
      page
        .getByRole('button', {
          name: new RegExp(`^${escaped(title)}, [\\d,]+ items?$`),
        })
        .last(),
    column: title => page.getByRole('region', {name: title, exact: true}),
    /** Where a column and a swimlane cross: an element for each row of the lane. */
    cell: (column, lane) =>
      page.getByLabel(`${column}, ${lane}`, {exact: true}),
    choose: name => page.getByRole('radio', {name, exact: true}).click(),

    /** The names of the sections or columns, with their counts, in reading order. */
    headers: async () =>
      (
        await inReadingOrder(
          page
            .getByLabel(/^[^;]+, [\d,]+ items?$/)
            .and(page.locator(':not([role=img])')),
        )
      ).map(({label}) => label),

    /** Which of these titles a list or column shows, from top to bottom. */
    order: async (titles, within = page) =>
      (await inReadingOrder(shown(within))).flatMap(({text}) =>
        titles.filter(title => text.includes(title)),
      ),

    async fold(...titles) {
      for (const title of titles) {
        await items.section(title).click();
      }
    },

    async hold(title) {
      await items.row(title).hover();
      await page.mouse.down();
      await expect(
        app.sheet('Move to…').or(page.getByTestId('lifted-card')),
      ).toBeVisible();
      await page.mouse.up();
      await expect(app.sheet('Move to…')).toBeVisible();
    },

    async select(...titles) {
      await app.button('Select').click();
      for (const title of titles) {
        await items.row(title).click();
      }
    },

    async arrange(way, choice) {
      await app.button('Group and sort').click();
      await page.getByRole('button', {name: way}).click();
      await items.choose(choice);
      await app.button('Done').click();
    },

    showAsBoard: () => app.openTab('Board'),

    async follow(...titles) {
      await app.listProjects();
      for (const title of titles) {
        await app.button(`Follow ${title}`).click();
        await expect(app.button(`Unfollow ${title}`)).toBeVisible();
      }
    },

    /** Holds a card until it lifts, by `mouse` or `touch`. */
    async lift(title, by = 'touch') {
      const hand = by === 'mouse' ? mouseOf(page) : await fingerOf(page);
      await items.row(title).scrollIntoViewIfNeeded();
      await hand.down(await pointIn(items.row(title)));
      await expect(page.getByTestId('lifted-card')).toBeVisible();
      return {
        moveTo: hand.moveTo,
        moveOver: async (locator, share) =>
          hand.moveTo(await pointIn(locator, share)),
        async drop() {
          await hand.up();
          await expect(page.getByTestId('lifted-card')).toBeHidden();
        },
      };
    },
  };
  return items;
}

// A recycling list keeps its elements in no particular order.
const inReadingOrder = locator =>
  locator.filter({visible: true}).evaluateAll(elements =>
    elements
      .map(element => {
        const {top, left} = element.getBoundingClientRect();
        return {top, left, text: element.innerText, label: element.ariaLabel};
      })
      .sort((a, b) => a.top - b.top || a.left - b.left),
  );

/** The middle of an element, or the point that is a share of the way down it. */
export async function pointIn(locator, share = 0.5) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height * share};
}

const STEPS = 6;

const mouseOf = ({mouse}) => ({
  down: ({x, y}) => mouse.move(x, y).then(() => mouse.down()),
  moveTo: ({x, y}) => mouse.move(x, y, {steps: STEPS}),
  up: () => mouse.up(),
});

/** Playwright's own touchscreen can only tap. */
export async function fingerOf(page) {
  const session = await touchSessionOf(page);
  const send = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  let at;
  return {
    down: point => send('touchStart', (at = point)),
    async moveTo({x, y}) {
      const from = at;
      for (let step = 1; step <= STEPS; step += 1) {
        at = {
          x: from.x + ((x - from.x) * step) / STEPS,
          y: from.y + ((y - from.y) * step) / STEPS,
        };
        await send('touchMove', at);
      }
    },
    up: () => send('touchEnd'),
  };
}
