import {setImmediate as promisesSettled} from 'node:timers/promises';

export function startVirtualTime() {
  jest.useFakeTimers({
    now: Date.parse('2030-03-05T09:00:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

export const delay = ms => new Promise(resolve => setTimeout(resolve, ms));

const PATIENCE_MS = 60 * 60_000;

/** Jumps from timer to timer until the promise settles. */
export async function finish(promise) {
  const deadline = Date.now() + PATIENCE_MS;
  let hasEnded = false;
  Promise.allSettled([promise]).then(() => (hasEnded = true));
  await promisesSettled();
  while (!hasEnded) {
    if (jest.getTimerCount() === 0 || Date.now() > deadline) {
      throw new Error('Something that was begun never ends.');
    }
    jest.advanceTimersToNextTimer();
    await promisesSettled();
  }
  return promise;
}

export const pass = ms => finish(delay(ms));
