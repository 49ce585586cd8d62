import moment from 'moment';
import {memoize, weakMemoize} from './memo';
import type {Iteration, ProjectField} from './project';

/** A calendar day, YYYY-MM-DD. It has no time zone, and compares as text. */
export type Day = string;

export const DAY_FORMAT = 'YYYY-MM-DD';

/** The day that an instant falls on where the device is. */
export const dayOf = (instant: Date | number | string): Day =>
  moment(instant).format(DAY_FORMAT);

export const today = (): Day => dayOf(Date.now());

/** The instant at which a day begins where the device is. */
export const startOfDay = (day: Day): Date => moment(day, DAY_FORMAT).toDate();

export const isDay = (text: string): boolean =>
  moment.utc(text, DAY_FORMAT, true).isValid();

export const addDays = (day: Day, days: number): Day =>
  moment.utc(day, DAY_FORMAT).add(days, 'days').format(DAY_FORMAT);

export const DAY_MS = 86_400_000;

/** Negative if `to` comes first. A day alone is parsed as UTC, which has no clock changes. */
export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

const monthAndDay = memoize(day => moment.utc(day).format('MMM D'));

/** "Jan 12", with the year if it isn't this one. */
export const shortDay = (day: Day, now: Day): string =>
  day.slice(0, 4) === now.slice(0, 4)
    ? monthAndDay(day)
    : `${monthAndDay(day)}, ${day.slice(0, 4)}`;

/** "Jan 4 – 22" or "Jan 28 – Feb 3", with any year that isn't this one. */
export function dayRangeText(first: Day, last: Day, now: Day): string {
  const share = (length: number) => last.startsWith(first.slice(0, length));
  // Without its first year, a range of 13 months would read as one month.
  const implied = daysBetween(first, last) >= 365 ? last : now;
  const from = share(4) ? monthAndDay(first) : shortDay(first, implied);
  const to = shortDay(last, now);
  return first === last
    ? to
    : `${from} – ${share(7) ? to.replace(/^\S+ /, '') : to}`;
}

export const lastDayOf = weakMemoize(({startDate, duration}: Iteration): Day =>
  addDays(startDate, duration - 1),
);

export const daysOf = (iteration: Iteration): string =>
  `${iteration.startDate} to ${lastDayOf(iteration)}`;

export const isUnderWay = (iteration: Iteration, day: Day): boolean =>
  iteration.startDate <= day && day <= lastDayOf(iteration);

export type IterationTiming = 'previous' | 'current' | 'next';

/** During a break, or after the last iteration, none is current. */
export function iterationAt(
  {iterations}: Pick<ProjectField, 'iterations'>,
  timing: IterationTiming,
  day: Day = today(),
): Iteration | undefined {
  if (timing === 'next') {
    return iterations.find(({startDate}) => startDate > day);
  }
  const begun = iterations.filter(({startDate}) => startDate <= day).reverse();
  return begun.find(iteration =>
    timing === 'current'
      ? isUnderWay(iteration, day)
      : lastDayOf(iteration) < day,
  );
}
