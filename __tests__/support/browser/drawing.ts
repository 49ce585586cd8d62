/* eslint-env browser */

/** Waits until the page has heard of a change, such as a new size, and has drawn it. */
export const whenDrawn = page =>
  page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(resolve => requestIdleCallback(resolve, {timeout: 300}));
  });

/**
 * Makes a control's presses wait for React. Until it has drawn the next screen, they
 * would pick a namesake on the one that is leaving, and wait for that to come back.
 */
export function pressedOnceDrawn(locator) {
  for (const way of ['click', 'tap']) {
    const press = locator[way].bind(locator);
    locator[way] = async options => {
      await locator
        .page()
        .evaluate(() =>
          window.scheduler.postTask(() => {}, {priority: 'background'}),
        );
      return press(options);
    };
  }
  return locator;
}
