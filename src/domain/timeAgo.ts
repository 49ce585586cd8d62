import moment from 'moment';

type Instant = string | number;

const SHORT_UNITS = [
  ['years', 'y'],
  ['months', 'mo'],
  ['days', 'd'],
  ['hours', 'h'],
  ['minutes', 'm'],
] as const;

/** "2 hours ago". A time ahead of this device's clock is "just now". */
export const timeAgo = (then: Instant, now: number): string =>
  moment(now).diff(then, 'minutes') < 1 ? 'just now' : moment(then).from(now);

/** "2h ago", for the corner of a row. */
export function shortTimeAgo(then: Instant, now: number): string {
  const age = moment.duration(moment(now).diff(then));
  const found = SHORT_UNITS.find(([unit]) => age.as(unit) >= 1);
  if (!found) {
    return 'just now';
  }
  const [unit, letters] = found;
  return `${Math.floor(age.as(unit))}${letters} ago`;
}
