import {expect, PHONE, TABLET} from '../support/browser';
import {LEGS, test} from '../support/tour';
import {expectFieldsAboveKeyboard} from '../support/tour/keyboard';
import {findLayoutFaults} from '../support/tour/layoutFaults';

const WINDOWS = [
  {viewport: {width: 320, height: 568}, colorScheme: 'light'},
  {viewport: TABLET.viewport, colorScheme: 'dark'},
];

for (const [subject, leg] of Object.entries(LEGS)) {
  test(`the screens for ${subject} fit their window, suit thumbs and keyboards, and pass axe`, async ({
    app,
    page,
    walk,
  }) => {
    test.slow();
    const windows = [...WINDOWS];
    await walk(leg, async () => {
      for (const {viewport, colorScheme} of windows) {
        await page.setViewportSize(viewport);
        await page.emulateMedia({colorScheme});
        await expect.poll(() => page.evaluate(findLayoutFaults)).toEqual([]);
        await app.expectAccessible();
      }
      // A change of scheme redraws everything, so the next stop begins in this one.
      windows.reverse();
      await app.resize(PHONE.viewport);
      await expectFieldsAboveKeyboard(app, page);
    });
  });
}
