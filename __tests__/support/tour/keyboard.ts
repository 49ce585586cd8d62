/* eslint-env browser */
import {expect} from '@playwright/test';

/** Windows less their keyboards: a phone, the smallest phone, and a phone on its side. */
export const ABOVE_KEYBOARD = [
  {width: 390, height: 460},
  {width: 320, height: 295},
  {width: 750, height: 180},
];

/** Runs in the page. Lists what makes a focused field hard to use. */
function findTypingFaults(field) {
  const ROW_HEIGHT = 46;
  const PADDING = 10;
  const faults = [];
  const {left, top, width, bottom} = field.getBoundingClientRect();
  const showsAt = y => document.elementFromPoint(left + width / 2, y) === field;
  if (!showsAt(top + PADDING) || !showsAt(bottom - PADDING)) {
    faults.push('is not wholly in view');
  }
  if (document.activeElement !== field) {
    faults.push('lost the focus');
  }

  const results = [...document.querySelectorAll('#root *')].filter(
    box =>
      field.enterKeyHint === 'search' &&
      /auto|scroll/.test(getComputedStyle(box).overflowY) &&
      !box.closest('[aria-hidden=true]') &&
      box.scrollHeight > box.clientHeight + 1,
  );
  const tallest = Math.max(...results.map(list => list.clientHeight));
  if (results.length > 0 && tallest < ROW_HEIGHT) {
    faults.push(`leaves ${tallest} pt for its results`);
  }
  return faults.map(
    fault => `“${field.ariaLabel}” ${fault} at ${innerWidth} × ${innerHeight}`,
  );
}

/** Focuses each text field in reach, and shrinks the window as a keyboard would. */
export async function expectFieldsAboveKeyboard(app, page) {
  const whole = page.viewportSize();
  const tabs = page.getByRole('tablist', {name: 'Sections'});
  for (const field of await page.getByRole('textbox').elementHandles()) {
    // The preview's stand-in for the system's date picker takes no typing.
    if ((await field.getAttribute('type')) === 'date') {
      continue;
    }
    await field.focus();
    for (const {width, height} of ABOVE_KEYBOARD) {
      await app.resize({width, height});
      if (await tabs.isVisible()) {
        // A keyboard covers the tab bar.
        const covered = (await tabs.boundingBox()).height;
        await app.resize({width, height: height + covered});
      }
      await expect.poll(() => field.evaluate(findTypingFaults)).toEqual([]);
    }
    await field.evaluate(element => element.blur());
    await app.resize(whole);
  }
}
