import {expect} from '@playwright/test';

/** What a person does to narrow down the items of a project or of Followed. */
export function driveFinding(page, app, items) {
  const find = {
    box: page.getByRole('textbox', {name: 'Search items'}),
    chip: name => page.getByRole('checkbox', {name, exact: true}),
    row: label => page.getByRole('button', {name: new RegExp(`^${label}`)}),

    async search(query) {
      await find.box.fill(query);
      await find.box.press('Enter');
      await expect(find.box).not.toBeFocused();
    },

    /** Ticks values of one criterion in the open Filter sheet. */
    async pick(criterion, ...names) {
      await find.row(criterion).tap();
      for (const name of names) {
        await find.chip(name).tap();
      }
      await app.button('Apply').tap();
      await expect(app.sheet('Filter')).toBeVisible();
    },

    async filterBy(criterion, ...names) {
      await app.button('Filter').tap();
      await find.pick(criterion, ...names);
      await app.button('Apply').tap();
    },

    async choose(row, name) {
      await find.row(row).tap();
      await items.choose(name);
    },

    async saveView(name) {
      await app.button('Save view').tap();
      await page.getByRole('textbox', {name: 'Name'}).fill(name);
      await app.button('Save').tap();
      await expect(app.toast(`Saved “${name}”`)).toBeVisible();
    },

    /** The rows from top to bottom, each by some of its text. */
    async expectRows(...texts) {
      const read = () =>
        page
          .getByRole('button')
          .and(page.getByTestId('item'))
          .evaluateAll(rows =>
            rows
              .sort(
                (a, b) =>
                  a.getBoundingClientRect().y - b.getBoundingClientRect().y,
              )
              .map(row => row.innerText),
          );
      await expect
        .poll(read)
        .toEqual(texts.map(text => expect.stringContaining(text)));
    },
  };
  return find;
}
