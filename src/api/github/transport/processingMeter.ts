import {isRecent, monotonicNow} from '../../../domain/clock';

const MINUTE_MS = 60_000;
/** GitHub gives up on a request after this long. */
export const MAX_WORK_MS = 10_000;
const LIGHT_WORK_MS = 500;
const PAGE_WORK_MS = 2_000;

export interface FinishedRead {
  duration: number;
  wasAnswered: boolean;
  isLight?: boolean;
}

export interface BookedWork {
  endedAt: number;
  work: number;
}

const shifted = (booked: BookedWork[], byMs: number) =>
  booked.map(({endedAt, work}) => ({endedAt: endedAt + byMs, work}));

/** Estimates GitHub's processing in the last minute, which no reply states. */
export function createProcessingMeter() {
  let recent: BookedWork[] = [];
  let roundTrip = 0;

  function workOf({duration, wasAnswered, isLight}: FinishedRead): number {
    // Longer than GitHub ever works: the app was suspended, or the network stalled.
    if (!wasAnswered || duration - roundTrip > MAX_WORK_MS + PAGE_WORK_MS) {
      return Math.min(duration, PAGE_WORK_MS);
    }
    const longestTrip = Math.max(0, duration - LIGHT_WORK_MS);
    roundTrip = isLight ? longestTrip : Math.min(roundTrip, longestTrip);
    return duration - roundTrip;
  }

  function lastMinute(): number[] {
    const minuteAgo = monotonicNow() - MINUTE_MS;
    recent = recent.filter(({endedAt}) => endedAt > minuteAgo);
    return recent.map(({work}) => work);
  }

  return {
    record(read: FinishedRead): void {
      recent.push({endedAt: monotonicNow(), work: workOf(read)});
    },
    /** With wall-clock times, so that it can be saved for the next launch. */
    list: () => shifted(recent, Date.now() - monotonicNow()),
    adopt(earlier: BookedWork[]): void {
      const counted = earlier.filter(({endedAt}) =>
        isRecent(endedAt, MINUTE_MS),
      );
      recent.unshift(...shifted(counted, monotonicNow() - Date.now()));
    },
    spent: () => lastMinute().reduce((sum, work) => sum + work, 0),
    /** The median of the latest reads. */
    typical(): number {
      const latest = lastMinute().slice(-8);
      return latest.sort((a, b) => a - b)[Math.floor(latest.length / 2)] ?? 0;
    },
  };
}
