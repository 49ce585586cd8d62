import {numberOf} from '../project/fieldValues';
import {readTyped} from '../project/typedValues';
import {countOf} from '../text';

export const MAX_COUNT = 999;

const DAYS_IN = {day: 1, week: 7};

/** How far to shift, as it is being entered. */
export interface ShiftAmount {
  typed: string;
  unit: keyof typeof DAYS_IN;
  direction: 'earlier' | 'later';
}

export const A_WEEK_LATER: ShiftAmount = {
  typed: '1',
  unit: 'week',
  direction: 'later',
};

/** Undefined unless a whole number from 1 to `MAX_COUNT` is typed. */
export function readAmount({typed, unit, direction}: ShiftAmount) {
  const count = numberOf(readTyped('number', typed).value) ?? 0;
  return Number.isInteger(count) && count >= 1 && count <= MAX_COUNT
    ? {
        count,
        days: count * DAYS_IN[unit] * (direction === 'later' ? 1 : -1),
        text: `${countOf(count, unit)} ${direction}`,
      }
    : undefined;
}
