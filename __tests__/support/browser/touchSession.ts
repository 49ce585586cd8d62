const sessions = new WeakMap();

/** The DevTools session through which a page is touched. */
export async function touchSessionOf(page) {
  if (!sessions.has(page)) {
    sessions.set(page, await page.context().newCDPSession(page));
  }
  return sessions.get(page);
}

/** It is refused unless a finger is down. */
export const cancelTouch = page =>
  sessions
    .get(page)
    ?.send('Input.dispatchTouchEvent', {type: 'touchCancel', touchPoints: []})
    .catch(() => {});

/**
 * With a second session attached, a page that is reloaded offline believes itself
 * online. So does one that such a session leaves, until it is reloaded.
 */
export async function endTouchSession(page) {
  await cancelTouch(page);
  await sessions.get(page)?.detach();
  sessions.delete(page);
}
