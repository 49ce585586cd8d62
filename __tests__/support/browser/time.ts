/* eslint-env browser */

/** Moves a loaded page to a time zone. What it returns moves the page back. */
export async function enterTimeZone(page, timezoneId) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', {timezoneId});
  return async () => {
    await session.send('Emulation.setTimezoneOverride', {timezoneId: ''});
    await session.detach();
  };
}

/** Runs in the page. */
export function setDate(time) {
  const RealDate = Date.prototype.constructor;
  const offset = time - RealDate.now();
  const now = () => RealDate.now() + offset;
  window.Date = new Proxy(RealDate, {
    construct: (_, args) => new RealDate(...(args.length > 0 ? args : [now()])),
    get: (_, key) => (key === 'now' ? now : RealDate[key]),
  });
}

/** Runs in the page. */
export function resetDate() {
  window.Date = Date.prototype.constructor;
}
