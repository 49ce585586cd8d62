import {
  linearScale,
  stepsThrough,
  ticksUpTo,
} from '../../src/components/planning/charts/geometry';

test.each([
  [0.5, [0]],
  [1, [0, 1]],
  [4, [0, 1, 2, 3, 4]],
  [5, [0, 2, 4]],
  [13.5, [0, 5, 10]],
  [42, [0, 10, 20, 30, 40]],
  [50, [0, 20, 40]],
  [10_000, [0, 5000, 10_000]],
])('an axis up to %d is marked at %j', (largest, ticks) => {
  expect(ticksUpTo(largest)).toEqual(ticks);
});

test('a scale runs either way, and an empty one stays at its start', () => {
  expect(linearScale(8, 100, 20)(2)).toBe(80);
  expect(linearScale(0, 100, 20)(0)).toBe(100);
});

test('scope rises at the start of the day on which it grew', () => {
  expect(
    stepsThrough([
      [0, 9],
      [5, 4],
    ]),
  ).toBe('M0,9V4H5');
});
