import moment from 'moment';
import {
  addDays,
  DAY_FORMAT,
  dayOf,
  daysBetween,
  shortDay,
  startOfDay,
  type Day,
} from '../calendar';

const DAYS_BACK_FROM: Record<string, number> = {Sunday: 2, Monday: 3};
const TIME_FORMATS = [
  'H:mm',
  'HH:mm',
  'H',
  'HH',
  'HHmm',
  'h:mma',
  'hh:mma',
  'ha',
];

/** The start of the last working day before today, where Monday to Friday are worked. */
export function usualSince(today: Day): number {
  const daysBack = DAYS_BACK_FROM[moment.utc(today).format('dddd')] ?? 1;
  return startOfDay(addDays(today, -daysBack)).getTime();
}

/** A time of day as people type it: "9:30", "09.30", "5 pm". Nothing means the start of the day. */
export function instantAt(day: Day, typed: string): number | undefined {
  const time =
    typed
      .normalize('NFKC')
      .replace(/(\d)[.,](\d)/, '$1:$2')
      .replace(/[\s.]/g, '') || '0';
  const instant = moment(
    `${day} ${time}`,
    TIME_FORMATS.map(format => `${DAY_FORMAT} ${format}`),
    true,
  );
  return instant.isValid() ? instant.valueOf() : undefined;
}

/** "yesterday", "Friday", "Jan 4, 9:30": what follows "since". */
export function sinceText(since: number, today: Day): string {
  const day = dayOf(since);
  const daysAgo = daysBetween(day, today);
  const time =
    since > startOfDay(day).getTime() && moment(since).format('H:mm');
  if (daysAgo === 0) {
    return time || 'midnight';
  }
  const recent = daysAgo === 1 ? 'yesterday' : moment(since).format('dddd');
  const name = daysAgo < 7 ? recent : shortDay(day, today);
  return time ? `${name}, ${time}` : name;
}
