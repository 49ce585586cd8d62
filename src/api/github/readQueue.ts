import {throwIfCancelled} from '../sleep';

/** Small reads that someone waits for, then pages on screen, then the rest. */
export type Priority = 'interactive' | 'visible' | 'background';

export interface ReadOptions {
  signal?: AbortSignal;
  /** Asked each time a lane frees, as the screen may have changed. */
  priority?: () => Priority;
}

const PRIORITIES: Priority[] = ['interactive', 'visible', 'background'];
export const READ_LANES = 4;
const MINUTE_MS = 60_000;
// GitHub allows 60 s of processing a minute. The rest is kept for taps and edits.
const BULK_PROCESSING_MS = 54_000;

/** Keeps all reads together inside GitHub's secondary limits. */
export function createReadQueue() {
  const waiting = new Set<{priority(): Priority; start(): void}>();
  let recent: {endedAt: number; duration: number}[] = [];
  let lanes = READ_LANES;
  let running = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** How long bulk reads must wait for processing time; 0 if they needn't. */
  function processingDelay(): number {
    const minuteAgo = Date.now() - MINUTE_MS;
    recent = recent.filter(({endedAt}) => endedAt > minuteAgo);
    const durations = recent.map(({duration}) => duration);
    const spent = durations.reduce((sum, duration) => sum + duration, 0);
    const coming = (running + 1) * Math.max(0, ...durations.slice(-8));
    return recent[0] && spent + coming > BULK_PROCESSING_MS
      ? recent[0].endedAt - minuteAgo
      : 0;
  }

  function startNext(): void {
    clearTimeout(timer);
    for (const priority of PRIORITIES) {
      for (const read of waiting) {
        if (running >= lanes) {
          return;
        }
        if (read.priority() !== priority) {
          continue;
        }
        const delay = priority === 'interactive' ? 0 : processingDelay();
        if (delay > 0) {
          timer = setTimeout(startNext, delay);
          return;
        }
        read.start();
      }
    }
  }

  function takeLane({signal, priority = () => 'interactive'}: ReadOptions) {
    return new Promise<void>(resolve => {
      throwIfCancelled(signal);
      const read = {
        priority,
        start() {
          signal?.removeEventListener('abort', read.start);
          waiting.delete(read);
          running += 1;
          resolve();
        },
      };
      // A cancelled read leaves the queue at once and sends nothing.
      signal?.addEventListener('abort', read.start);
      waiting.add(read);
      startNext();
    });
  }

  return {
    async run<Result>(read: () => Promise<Result>, options: ReadOptions) {
      await takeLane(options);
      const startedAt = Date.now();
      try {
        throwIfCancelled(options.signal);
        return await read();
      } finally {
        const endedAt = Date.now();
        recent.push({endedAt, duration: endedAt - startedAt});
        running -= 1;
        startNext();
      }
    },
    narrowToOneLane() {
      lanes = 1;
    },
  };
}
