import {Failure} from '../../../domain/failure';
import type {HttpReply} from '../../http';
import {sleep} from '../../sleep';
import {resetTimeOf} from './failures';

const LOW_BUDGET = 100;
const FIRST_PAUSE_MS = 60_000;
// A longer pause is reported, so that no spinner hides it.
const MAX_SILENT_PAUSE_MS = 10_000;

/** What GitHub has said about the hourly budget and its secondary limits. */
export function createLimits() {
  let budget = {remaining: Infinity, resetAt: 0};
  let pausedUntil = 0;
  let nextPauseMs = FIRST_PAUSE_MS;

  return {
    isBudgetLow: () =>
      budget.remaining < LOW_BUDGET && Date.now() < budget.resetAt,

    noteBudget(reply: HttpReply) {
      const resetAt = resetTimeOf(reply);
      if (resetAt) {
        const remaining = Number(reply.header('x-ratelimit-remaining'));
        budget = {remaining, resetAt};
      }
    },

    /** GitHub can refuse for the budget while its headers show plenty left. */
    noteExhausted({facts, message}: Failure): Failure {
      budget = {remaining: 0, resetAt: facts.retryAt ?? budget.resetAt};
      const retryAt = budget.resetAt > Date.now() ? budget.resetAt : undefined;
      return new Failure('rateLimited', message, {...facts, retryAt});
    },

    /** Starts a pause, and returns the failure with the time at which it ends. */
    noteThrottled({facts, message}: Failure): Failure {
      if (facts.retryAt !== undefined) {
        pausedUntil = Math.max(pausedUntil, facts.retryAt);
      } else if (pausedUntil <= Date.now()) {
        pausedUntil = Date.now() + nextPauseMs;
        nextPauseMs *= 2;
      }
      return new Failure('throttled', message, {
        ...facts,
        retryAt: pausedUntil,
      });
    },

    noteSuccess() {
      nextPauseMs = FIRST_PAUSE_MS;
    },

    async waitOutPause(signal?: AbortSignal) {
      while (pausedUntil > Date.now()) {
        const left = pausedUntil - Date.now();
        if (left > MAX_SILENT_PAUSE_MS) {
          throw new Failure('throttled', '', {retryAt: pausedUntil});
        }
        await sleep(left, signal);
      }
    },
  };
}
