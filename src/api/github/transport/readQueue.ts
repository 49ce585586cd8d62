import {monotonicNow} from '../../../domain/clock';
import {Failure, isDisconnected, toFailure} from '../../../domain/failure';
import {throwIfCancelled} from '../../sleep';
import {createProcessingMeter} from './processingMeter';

/** Small reads that someone waits for, a long list's screenful, its other pages, then the rest. */
export const PRIORITIES = [
  'interactive',
  'screenful',
  'visible',
  'background',
] as const;
export type Priority = (typeof PRIORITIES)[number];

export interface ReadOptions {
  signal?: AbortSignal;
  /** Asked each time a lane frees, as the screen may have changed. */
  priority?: () => Priority;
  /** GitHub answers it at once, so its duration measures the network. */
  isLight?: boolean;
  /** For `nodes(ids: $ids)`: it may share a request with like reads, up to this many ids. */
  shareUpTo?: number;
  /** How long a shared read waits for others to join it. */
  gatherMs?: number;
}

interface WaitingRead {
  priority(): Priority;
  start(): void;
  fail(failure: Failure): void;
}

export const READ_LANES = 4;
const LANES_DOUBLE_AFTER_MS = 60_000;
// GitHub allows 60 s of processing a minute. Each kind leaves some for the more urgent.
const PROCESSING_MS: Record<Priority, number> = {
  interactive: Infinity,
  screenful: 60_000,
  visible: 54_000,
  background: 40_000,
};
// Waiting reads are checked again, since the allowance recovers and priorities change.
const RECHECK_MS = 200;

/** Keeps all reads together inside GitHub's secondary limits. */
export function createReadQueue() {
  const waiting = new Set<WaitingRead>();
  const processing = createProcessingMeter();
  let throttledUntil = -Infinity;
  let answeredAt = -Infinity;
  let running = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function lanes(): number {
    const calm = Math.max(0, monotonicNow() - throttledUntil);
    return Math.min(READ_LANES, 2 ** Math.floor(calm / LANES_DOUBLE_AFTER_MS));
  }

  function hasProcessingTime(priority: Priority): boolean {
    // A screenful waits only where GitHub would refuse it.
    const coming =
      priority === 'screenful' ? 0 : (running + 1) * processing.typical();
    return processing.spent() + coming <= PROCESSING_MS[priority];
  }

  function startNext(): void {
    clearTimeout(timer);
    for (const priority of PRIORITIES) {
      for (const read of waiting) {
        if (running >= lanes()) {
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
    return new Promise<void>((resolve, reject) => {
      throwIfCancelled(signal);
      const cancel = () => read.fail(new Failure('cancelled'));
      const leave = () => {
        signal?.removeEventListener('abort', cancel);
        waiting.delete(read);
      };
      const read: WaitingRead = {
        priority,
        start() {
          leave();
          running += 1;
          resolve();
        },
        fail(failure) {
          leave();
          reject(failure);
        },
      };
      signal?.addEventListener('abort', cancel);
      waiting.add(read);
      // Reads that are asked for together then start by priority.
      Promise.resolve().then(startNext);
    });
  }

  return {
    processing,

    async run<Result>(read: () => Promise<Result>, options: ReadOptions) {
      await takeLane(options);
      const startedAt = monotonicNow();
      let wasAnswered = false;
      try {
        throwIfCancelled(options.signal);
        const result = await read();
        wasAnswered = true;
        return result;
      } catch (error) {
        const failure = toFailure(error);
        wasAnswered = !isDisconnected(failure) && failure.kind !== 'cancelled';
        // The connection hangs, so each waiting read would take as long to fail.
        if (failure.facts.isUnanswered && answeredAt <= startedAt) {
          waiting.forEach(other => other.fail(failure));
        }
        throw error;
      } finally {
        const duration = monotonicNow() - startedAt;
        answeredAt = wasAnswered ? startedAt + duration : answeredAt;
        processing.record({duration, wasAnswered, isLight: options.isLight});
        running -= 1;
        startNext();
      }
    },

    /** Lanes come back in the minutes after the pause. */
    narrowToOneLane(pauseMs = 0) {
      throttledUntil = monotonicNow() + pauseMs;
    },
  };
}
