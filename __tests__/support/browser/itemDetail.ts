import {expect} from '@playwright/test';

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
    expectValue: (name, value) =>
      expect(app.button(`${name}, ${value}`)).toBeEnabled(),
    async choose(name, option) {
      await detail.property(name).click();
      await sheet.getByRole('radio', {name: option, exact: true}).click();
    },
    async toggle(name, ...options) {
      await detail.property(name).click();
      for (const option of options) {
        await sheet.getByRole('checkbox', {name: option, exact: true}).click();
      }
      await app.button('Apply').click();
    },
    async type(name, text) {
      await detail.property(name).click();
      await sheet.getByRole('textbox', {name}).fill(text);
      await app.button('Save').click();
    },
    async act(action, menu = 'More actions') {
      await app.button(menu).click();
      await app.button(action).click();
    },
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
