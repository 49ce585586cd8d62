import {monotonicNow} from '../../../domain/clock';
import {Failure} from '../../../domain/failure';
import type {HttpReply} from '../../http';
import {sleep} from '../../sleep';
import {resetTimeOf} from './failures';

const LOW_BUDGET = 100;
const FIRST_PAUSE_MS = 60_000;
// A longer pause is reported, so that no spinner hides it.
const MAX_SILENT_PAUSE_MS = 10_000;

const toMonotonic = (date: number) => date - Date.now() + monotonicNow();
const timeUntil = (monotonic: number) => monotonic - monotonicNow();

/** What GitHub has said about the hourly budget and its secondary limits. */
export function createLimits() {
  let budget = {remaining: Infinity, resetAt: 0};
  let pausedUntil = 0;
  let nextPauseMs = FIRST_PAUSE_MS;

  const pointsLeft = () =>
    timeUntil(budget.resetAt) > 0 ? budget.remaining : Infinity;
  const pauseLeft = () => Math.max(0, timeUntil(pausedUntil));

  return {
    pointsLeft,
    pauseLeft,
    isBudgetLow: () => pointsLeft() < LOW_BUDGET,

    noteBudget(reply: HttpReply) {
      const resetAt = resetTimeOf(reply);
      if (resetAt) {
        const remaining = Number(reply.header('x-ratelimit-remaining'));
        budget = {remaining, resetAt: toMonotonic(resetAt)};
      }
    },

    /** GitHub can refuse for the budget while its headers show plenty left. */
    noteExhausted({facts, message}: Failure): Failure {
      budget = {
        remaining: 0,
        resetAt: facts.retryAt ? toMonotonic(facts.retryAt) : budget.resetAt,
      };
      const left = timeUntil(budget.resetAt);
      const retryAt = left > 0 ? Date.now() + left : undefined;
      return new Failure('rateLimited', message, {...facts, retryAt});
    },

    /** Starts a pause, and returns the failure with the time at which it ends. */
    noteThrottled({facts, message}: Failure): Failure {
      if (facts.retryAt !== undefined) {
        pausedUntil = Math.max(pausedUntil, toMonotonic(facts.retryAt));
      } else if (pauseLeft() === 0) {
        pausedUntil = monotonicNow() + nextPauseMs;
        nextPauseMs *= 2;
      }
      const retryAt = Date.now() + pauseLeft();
      return new Failure('throttled', message, {...facts, retryAt});
    },

    noteSuccess() {
      nextPauseMs = FIRST_PAUSE_MS;
    },

    async waitOutPause(signal?: AbortSignal) {
      for (let left = pauseLeft(); left > 0; left = pauseLeft()) {
        if (left > MAX_SILENT_PAUSE_MS) {
          throw new Failure('throttled', '', {retryAt: Date.now() + left});
        }
        await sleep(left, signal);
      }
    },
  };
}
