import {addDays, isDay, type Day} from '../calendar';

/** What one written value covers, both ends included. A day is many instants. */
export type Span<Point> = readonly [first: Point, last: Point];

export const exactly = <Point>(point?: Point): Span<Point> | undefined =>
  point === undefined ? undefined : [point, point];

/** `>=a` has a sign and one end, and `a..b` two ends. */
export function splitRange(text: string) {
  const sign = /^[<>]=?/.exec(text)?.[0] ?? '';
  const ends = sign ? [text.slice(sign.length)] : text.split(/\.{2,3}|…/);
  return {sign, ends: ends.map(end => end.trim())};
}

/** Reads `x`, `>x`, `>=x`, `<x`, `<=x`, `a..b`, `*..b` and `a..*`. A range's ends may come in either order. */
export function readRange<Point extends number | string>(
  text: string,
  spanOf: (text: string) => Span<Point> | undefined,
): ((point: Point) => boolean) | undefined {
  const whole = spanOf(text);
  if (whole) {
    return point => point >= whole[0] && point <= whole[1];
  }

  const {sign, ends} = splitRange(text);
  if (sign) {
    const span = spanOf(ends[0] ?? '');
    return (
      span &&
      {
        '>': (point: Point) => point > span[1],
        '>=': (point: Point) => point >= span[0],
        '<': (point: Point) => point < span[0],
        '<=': (point: Point) => point <= span[1],
      }[sign]
    );
  }

  const [from, to] = ends.map(end => (end === '*' ? null : spanOf(end)));
  if (ends.length !== 2 || from === undefined || to === undefined) {
    return undefined;
  }
  const [low, high] = from && to && from[0] > to[0] ? [to, from] : [from, to];
  return point => (!low || point >= low[0]) && (!high || point <= high[1]);
}

export const readNumber = (text: string): number | undefined =>
  /^[+-]?(\d+|\d*\.\d+)$/.test(text) ? Number(text) : undefined;

/** `2027-01-31`, `@today`, `@today+7`, `@today-30d` or `@today-1w`. */
export function readDay(text: string, today: Day): Day | undefined {
  const relative = /^@today(?:([+-]\d{1,4})([dw])?)?$/.exec(text.toLowerCase());
  if (relative) {
    const [, count = 0, unit] = relative;
    return addDays(today, Number(count) * (unit === 'w' ? 7 : 1));
  }
  const padded = text.replace(/-(\d)\b/g, '-0$1');
  return isDay(padded) ? padded : undefined;
}

export const TAKES_DAYS = 'a day such as 2027-01-31, @today or >@today-1w';
