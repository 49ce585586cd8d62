import {expect} from '../browser';
import {test as base} from '../browser/service';
import {pressedOnceDrawn} from '../browser/drawing';
import {addAwkwardNames} from './awkwardNames';
import {FIELD_LEGS} from './fieldLegs';
import {LEGS as SCREEN_LEGS} from './legs';

export const LEGS = {...SCREEN_LEGS, ...FIELD_LEGS};

function stepsOf(page, app, inspect) {
  const button = name => page.getByRole('button', {name}).first();
  const steps = {
    tap: name => pressedOnceDrawn(button(name)).click(),

    async stop(name, awaitedText) {
      if (awaitedText) {
        await expect(app.text(awaitedText).first()).toBeVisible();
      }
      // A sheet is drawn a moment after its scrim.
      await expect(
        page
          .locator('[data-testid=scrim]')
          .locator('../..')
          .filter({hasNot: page.locator('[aria-modal]')}),
      ).toHaveCount(0);
      await base.step(name, () => inspect(name));
    },

    /** Stops at the sheet that a button opens, and closes it. */
    async peek(name) {
      const sheet = page.locator('[aria-modal]');
      await steps.tap(name);
      await expect(sheet).toBeVisible();
      await expect(sheet.getByRole('progressbar')).toHaveCount(0);
      await steps.stop(await sheet.getAttribute('aria-label'));
      await page.keyboard.press('Escape');
      await expect(sheet).toBeHidden();
    },

    async scrollTo(name) {
      await page.mouse.move(150, 300);
      await expect(async () => {
        await page.mouse.wheel(0, 400);
        await expect(button(name)).toBeInViewport({timeout: 500});
      }).toPass();
    },
  };
  return steps;
}

export const test = base.extend({
  /** Walks a leg of the tour, and awaits `inspect` at each stop. */
  walk: ({page, app, github, service}, provide) => {
    addAwkwardNames(github);
    return provide((leg, inspect) =>
      leg({page, app, github, service, ...stepsOf(page, app, inspect)}),
    );
  },
});
