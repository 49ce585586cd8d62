import type {Failure} from '../../domain/failure';
import type {LoadReason} from './types';

export const FRESH_MS = 30_000;
/** With the reads themselves, a change shows within two minutes. */
export const REFRESH_MS = 115_000;
/** The person's other tools draw on the same hourly points. */
const SLOWDOWN_POINTS = 2_000;
const SOONEST_AFTER_LIMIT_MS = 5_000;
const RESUME = {firstAfterMs: 2_500, againAfterMs: 1_000, tries: 10};

/** Timed refreshes space out as the budget falls: half the points, twice the wait. */
export const refreshInterval = (pointsLeft: number): number =>
  REFRESH_MS * Math.max(1, SLOWDOWN_POINTS / pointsLeft);

interface Freshness {
  ageMs: number;
  staleAfterMs?: number;
  isMissing: boolean;
  isBudgetLow: boolean;
}

/** Whether a load asks GitHub, or makes do with the data that is there. */
export function isDue(
  reason: LoadReason,
  {ageMs, staleAfterMs = FRESH_MS, isMissing, isBudgetLow}: Freshness,
): boolean {
  if (reason === 'background') {
    const lastsUntilNextRefresh = ageMs + REFRESH_MS < staleAfterMs;
    return isMissing || !(isBudgetLow || lastsUntilNextRefresh);
  }
  return reason !== 'open' || ageMs >= staleAfterMs;
}

/** When a failed load goes on by itself, if sooner than the next timed refresh. */
export function retryDelay(
  {kind, facts}: Failure,
  canResume: boolean,
  failuresInARow: number,
): number | undefined {
  if (facts.retryAt) {
    return Math.max(SOONEST_AFTER_LIMIT_MS, facts.retryAt - Date.now());
  }
  // The device doesn't report every gap in the signal.
  if (canResume && kind === 'unreachable' && failuresInARow < RESUME.tries) {
    return failuresInARow === 0 ? RESUME.firstAfterMs : RESUME.againAfterMs;
  }
  return undefined;
}
