import {monotonicNow} from './clock';

/** A long computation, which yields wherever it may be paused. */
export type Work<Result> = Generator<void, Result, void>;

/** One task's share of a long job. */
export const SLICE_MS = 8;

/** Runs it to its end now. */
export function finish<Result>(work: Work<Result>): Result {
  let step = work.next();
  while (!step.done) {
    step = work.next();
  }
  return step.value;
}

/** Runs it in short tasks, between which touches are handled. Rejects once `signal` aborts. */
export async function runInSlices<Result>(
  work: Work<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  for (;;) {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    if (signal?.aborted) {
      throw new Error('The work was cancelled.');
    }
    const end = monotonicNow() + SLICE_MS;
    do {
      const step = work.next();
      if (step.done) {
        return step.value;
      }
    } while (monotonicNow() < end);
  }
}
