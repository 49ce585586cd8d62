import {throwIfCancelled} from '../../sleep';

/** Small reads that someone waits for, an empty screen's first pages, its others, then the rest. */
const PRIORITIES = ['interactive', 'opening', 'visible', 'background'] as const;
export type Priority = (typeof PRIORITIES)[number];

export interface ReadOptions {
  signal?: AbortSignal;
  /** Asked each time a lane frees, as the screen may have changed. */
  priority?: () => Priority;
}

export const READ_LANES = 4;
const MINUTE_MS = 60_000;
// GitHub allows 60 s of processing a minute. Each kind leaves some for the more urgent.
const PROCESSING_MS: Record<Priority, number> = {
  interactive: Infinity,
  opening: 58_000,
  visible: 54_000,
  background: 40_000,
};
// Time frees the allowance, and a read that waits may come on screen.
const RECHECK_MS = 200;

/** Keeps all reads together inside GitHub's secondary limits. */
export function createReadQueue() {
  const waiting = new Set<{priority(): Priority; start(): void}>();
  let recent: {endedAt: number; duration: number}[] = [];
  let lanes = READ_LANES;
  let running = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function hasProcessingTime(priority: Priority): boolean {
    const minuteAgo = Date.now() - MINUTE_MS;
    recent = recent.filter(({endedAt}) => endedAt > minuteAgo);
    const durations = recent.map(({duration}) => duration);
    const spent = durations.reduce((sum, duration) => sum + duration, 0);
    const coming = (running + 1) * Math.max(0, ...durations.slice(-8));
    return spent + coming <= PROCESSING_MS[priority];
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
        if (!hasProcessingTime(priority)) {
          timer = setTimeout(startNext, RECHECK_MS);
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
