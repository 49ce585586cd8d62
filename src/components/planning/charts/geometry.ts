export type Point = [x: number, y: number];

/** Maps the values from 0 to `largest` onto the positions from `start` to `end`. */
export const linearScale =
  (largest: number, start: number, end: number) => (value: number) =>
    start + ((end - start) * value) / (largest || 1);

const MAX_TICKS = 5;

/** Whole numbers from 0 up to `largest`, in steps of 1, 2 or 5 times a power of ten. */
export function ticksUpTo(largest: number): number[] {
  const finest = largest / MAX_TICKS;
  const power = 10 ** Math.floor(Math.log10(Math.max(1, finest)));
  const step = power * ([1, 2, 5].find(times => power * times > finest) ?? 10);
  const length = Math.floor(largest / step) + 1;
  return Array.from({length}, (_, index) => index * step);
}

/** SVG path data. */
export const pathThrough = (points: Point[]): string =>
  points.map(([x, y], index) => `${index ? 'L' : 'M'}${x},${y}`).join('');

/** Rises or falls first, and then runs level to each point. */
export const stepsThrough = (points: Point[]): string =>
  points.map(([x, y], index) => (index ? `V${y}H${x}` : `M${x},${y}`)).join('');
