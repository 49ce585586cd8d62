import {expect} from '@playwright/test';

const FIXED_CHIPS = ['Status', 'Assignees', 'Labels'];

export function driveDetail(page, app) {
  const sheet = page.getByRole('dialog');
  const detail = {
    sheet,
    pane: page.getByRole('complementary', {name: 'Item'}),
    /** Closes the pane, or goes back from the item's own screen. */
    async leave() {
      const close = detail.pane.getByRole('button', {
        name: 'Close',
        exact: true,
      });
      await ((await close.isVisible()) ? close : app.button('Back')).click();
    },
    /** Opens the row with that title on the screen in view. */
    async open(title) {
      await page.getByRole('button').filter({hasText: title}).click();
      await expect(app.heading(title)).toBeVisible();
    },
    async openIn(project, title) {
      await app.openProject(project);
      await page.getByPlaceholder('Search items').fill(title);
      await expect(page.getByTestId('item')).toHaveCount(1);
      await detail.open(title);
    },
    property: name =>
      page.getByRole('button', {name: new RegExp(`^${name}, `)}),
    /** Shows the whole panel, unless it shows already. */
    async unfold() {
      const folded = page.getByRole('button', {
        name: 'All properties',
        expanded: false,
      });
      await expect(folded.or(app.heading('Details')).first()).toBeVisible();
      if (await folded.isVisible()) {
        await folded.click();
      }
    },
    /** Status, assignees and labels are reached by their chips, and the rest in the panel. */
    reveal: name => FIXED_CHIPS.includes(name) || detail.unfold(),
    async press(name) {
      await detail.reveal(name);
      await detail.property(name).click();
    },
    /** The value shows, and GitHub has confirmed it. */
    async expectValue(name, value) {
      await detail.reveal(name);
      const control = app.button(`${name}, ${value}`);
      await expect(control).toBeEnabled();
      await expect(control).not.toHaveAttribute('aria-busy', 'true');
    },
    async choose(name, option) {
      await detail.press(name);
      await sheet.getByRole('radio', {name: option, exact: true}).click();
    },
    async toggle(name, ...options) {
      await detail.press(name);
      for (const option of options) {
        await sheet.getByRole('checkbox', {name: option, exact: true}).click();
      }
      await app.button('Apply').click();
    },
    async type(name, text) {
      await detail.press(name);
      await sheet.getByRole('textbox', {name}).fill(text);
      await app.button('Save').click();
    },
    async act(action, menu = 'More actions') {
      await app.button(menu).click();
      await app.button(action).click();
    },
    /** The list recycles its rows, so their order in the page says nothing. */
    textsFromTop: rows =>
      rows.evaluateAll(elements =>
        elements
          .sort(
            (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
          )
          .map(({textContent}) => textContent),
      ),
    /** Rows far below the fold aren't mounted until they come near. */
    async scrollTo(locator) {
      const {x} = (await detail.pane.isVisible())
        ? await detail.pane.boundingBox()
        : {x: 0};
      await page.mouse.move(x + 200, 400);
      await expect(async () => {
        await page.mouse.wheel(0, 250);
        await expect(locator).toBeVisible({timeout: 500});
      }).toPass();
    },
  };
  return detail;
}
