// React Native has this global, and its types leave it out.
declare const performance: {now(): number};

const JITTER_MS = 1_000;

let last = {date: Date.now(), uptime: performance.now()};
let elapsed = 0;

/**
 * Milliseconds for measuring intervals within one run. The date can be set
 * back and `performance.now` stops while a phone sleeps, so each covers for the other.
 */
export function monotonicNow(): number {
  const now = {date: Date.now(), uptime: performance.now()};
  const byDate = now.date - last.date;
  const byUptime = now.uptime - last.uptime;
  elapsed += Math.max(0, byDate < byUptime - JITTER_MS ? byUptime : byDate);
  last = now;
  return elapsed;
}

/** For a stored date. One far in the future predates a change of the clock, so it isn't recent. */
export const isRecent = (
  time: number | undefined,
  withinMs: number,
  now = Date.now(),
): boolean => time !== undefined && Math.abs(now - time) < withinMs;
