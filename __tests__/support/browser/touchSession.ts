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
  await sessions.get(page)?.detach();
  sessions.delete(page);
}
