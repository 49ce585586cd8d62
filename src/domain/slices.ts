import {monotonicNow} from './clock';

/** A long computation, which yields wherever it may be paused. */
export type Work<Result> = Generator<void, Result, void>;

const SLICE_MS = 8;

/** Runs it to its end now. */
export function finish<Result>(work: Work<Result>): Result {
  let step = work.next();
  while (!step.done) {
    step = work.next();
  }
  return step.value;
}

/** Runs it in short tasks, between which touches are handled. Returns a way to cancel. */
export function runInSlices<Result>(
  work: Work<Result>,
  onDone: (result: Result) => void,
): () => void {
  let timer = setTimeout(function runSlice() {
    const end = monotonicNow() + SLICE_MS;
    let step = work.next();
    while (!step.done && monotonicNow() < end) {
      step = work.next();
    }
    if (step.done) {
      onDone(step.value);
    } else {
      timer = setTimeout(runSlice, 0);
    }
  }, 0);
  return () => clearTimeout(timer);
}
