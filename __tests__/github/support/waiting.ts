import {setTimeout as pause} from 'node:timers/promises';

const PATIENCE_MS = globalThis.mayUseRealHost ? 3 * 60_000 : 30_000;
const LONGEST_PAUSE_MS = 10_000;

/** Repeats a check while lists and search lag. Each try costs points, so they thin out. */
export async function onceCaughtUp(check) {
  const deadline = performance.now() + PATIENCE_MS;
  for (let wait = 100; ; wait = Math.min(wait * 2, LONGEST_PAUSE_MS)) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) {
        throw error;
      }
      await pause(wait);
    }
  }
}
