const sessions = new WeakMap();

/** The DevTools session through which a page is touched. */
export async function touchSessionOf(page) {
  if (!sessions.has(page)) {
    sessions.set(page, await page.context().newCDPSession(page));
  }
  return sessions.get(page);
}

/** With a second session attached, a page that is reloaded offline believes itself online. */
export async function endTouchSession(page) {
  const session = sessions.get(page);
  // It is refused unless a finger is down.
  await session
    ?.send('Input.dispatchTouchEvent', {type: 'touchCancel', touchPoints: []})
    .catch(() => {});
  await session?.detach();
  sessions.delete(page);
}
