import type {FieldSeed} from '../world/fields';
import {DAY, toDay} from '../world/time';
import type {World} from '../world/world';

export const inDays = (world: World, days: number) =>
  toDay(world.now() + days * DAY);

/** Two-week sprints 11 to 16. Sprint 14 began last Monday, so it is current in every time zone. */
export function sprintField(world: World): FieldSeed {
  const sinceMonday = ((new Date(world.now()).getUTCDay() + 5) % 7) + 1;
  return {
    name: 'Iteration',
    type: 'ITERATION',
    iterations: [11, 12, 13, 14, 15, 16].map(number => ({
      title: `Sprint ${number}`,
      startDate: inDays(world, (number - 14) * 14 - sinceMonday),
    })),
  };
}
