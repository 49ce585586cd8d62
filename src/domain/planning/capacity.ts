import * as v from 'valibot';
import type {Person} from '../content';
import {lastOfEach} from '../lists';
import {numberOf} from '../project/fieldValues';
import {readTyped} from '../project/typedValues';
import {entriesIn, loadsOf} from './figures';
import type {Sprint} from './sprints';

/** What a person can take on in a sprint, with exceptions by `keysOf` their sprint. */
export const CapacitySchema = v.object({
  usual: v.optional(v.number()),
  exceptions: v.record(v.string(), v.number()),
});
export type Capacity = v.InferOutput<typeof CapacitySchema>;

export const NO_CAPACITY: Capacity = {exceptions: {}};

// Adding a sprint can give all of them new ids, so its first day and title find it too.
const keysOf = ({iteration: {id, startDate, title}}: Sprint) => [
  id,
  `${startDate} ${title}`,
];

export const exceptionIn = ({exceptions}: Capacity, sprint: Sprint) =>
  keysOf(sprint).flatMap(key => exceptions[key] ?? [])[0];

export const capacityIn = (capacity: Capacity, sprint: Sprint) =>
  exceptionIn(capacity, sprint) ?? capacity.usual;

export interface CapacityChange {
  /** Undefined clears it. */
  amount?: number;
  isException: boolean;
}

export function withCapacity(
  capacity: Capacity,
  sprint: Sprint,
  {amount, isException}: CapacityChange,
): Capacity {
  const exceptions = {...capacity.exceptions};
  for (const key of keysOf(sprint)) {
    delete exceptions[key];
    if (isException && amount !== undefined) {
      exceptions[key] = amount;
    }
  }
  return {usual: isException ? capacity.usual : amount, exceptions};
}

export function readCapacity(typed: string) {
  const {value, problem} = readTyped('number', typed);
  const amount = numberOf(value);
  return amount !== undefined && amount < 0
    ? {problem: 'A capacity can’t be negative.'}
    : {amount, problem};
}

/** Who can be given work: the assignees of the last sprint and of all later ones. */
function teamOf(sprints: readonly Sprint[]): Person[] {
  const pastCount = sprints.filter(({timing}) => timing === 'past').length;
  const people = sprints
    .slice(Math.max(0, pastCount - 1))
    .flatMap(entriesIn)
    .flatMap(({content}) => content?.assignees ?? []);
  return lastOfEach(people, ({id}) => id);
}

/** A sprint that isn't over also lists those of the team who have nothing in it yet. */
export const sprintLoadsOf = (sprint: Sprint, all: readonly Sprint[]) =>
  loadsOf(
    entriesIn(sprint),
    sprint.measure,
    sprint.timing === 'past' ? [] : teamOf(all),
  );

/** To two decimals, so that thirds which add up to a capacity don't exceed it. */
export const excessOf = (load: number, capacity = Infinity): number =>
  Math.max(0, Math.round((load - capacity) * 100) / 100);
