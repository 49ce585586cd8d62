import {dayRangeText, daysBetween, lastDayOf, type Day} from '../calendar';
import type {Entry, Iteration, ProjectField} from '../project';
import {choiceIdOf} from '../project/fieldValues';
import {countOf} from '../text';
import {
  entriesIn,
  itemCountOf,
  tallyOf,
  usefulMeasure,
  type Measure,
  type Tally,
} from './figures';

/** An iteration with the figures of the items that are in it now. */
export interface Sprint extends Tally {
  field: ProjectField;
  iteration: Iteration;
  timing: 'past' | 'current' | 'future';
  measure: Measure;
}

const VELOCITY_SPRINTS = 5;

export function timingOf(iteration: Iteration, today: Day): Sprint['timing'] {
  if (iteration.startDate > today) {
    return 'future';
  }
  return lastDayOf(iteration) < today ? 'past' : 'current';
}

/** One for each of the field's iterations, oldest first. */
export function sprintsOf(
  entries: readonly Entry[],
  field: ProjectField,
  measure: Measure,
  today: Day,
): Sprint[] {
  const members = new Map(field.iterations.map(({id}) => [id, [] as Entry[]]));
  entries.forEach(entry =>
    members
      .get(choiceIdOf(entry.item.fieldValues[field.id]) ?? '')
      ?.push(entry),
  );
  return field.iterations.map(iteration => ({
    ...tallyOf(members.get(iteration.id) ?? [], measure),
    field,
    iteration,
    timing: timingOf(iteration, today),
    measure,
  }));
}

/** The sprint by item count, if none of its items has a weight. */
export function withUsefulMeasure(sprint: Sprint): Sprint {
  const entries = entriesIn(sprint);
  const measure = usefulMeasure(entries, sprint.measure);
  return measure === sprint.measure
    ? sprint
    : {...sprint, ...tallyOf(entries, measure), measure};
}

export interface Velocity {
  sprints: Sprint[];
  average: number;
}

/** The last sprints that ended. One without items wasn't used, and would drag the average down. */
export function velocityOf(all: readonly Sprint[]): Velocity | undefined {
  const sprints = all
    .filter(sprint => sprint.timing === 'past' && itemCountOf(sprint) > 0)
    .slice(-VELOCITY_SPRINTS);
  const total = sprints.reduce((sum, {done}) => sum + done, 0);
  return sprints.length > 0
    ? {sprints, average: total / sprints.length}
    : undefined;
}

export const isUnderWay = (sprint: Sprint): boolean =>
  sprint.timing === 'current' && itemCountOf(sprint) > 0;

/** Beside a sprint under way, the last one if it has leftovers. Otherwise the last and the next. */
export function sprintsToMention(all: readonly Sprint[]): Sprint[] {
  const last = all.filter(({timing}) => timing === 'past').slice(-1);
  return all.some(isUnderWay)
    ? last.filter(({unfinished}) => unfinished.length > 0)
    : [...last, ...all.filter(({timing}) => timing !== 'past').slice(0, 1)];
}

/** Where a sprint's unfinished items can go: the later sprints that aren't over. */
export const sprintsAfter = (all: readonly Sprint[], {iteration}: Sprint) =>
  all.filter(
    other =>
      other.timing !== 'past' &&
      other.iteration.startDate > iteration.startDate,
  );

/** Unfinished items that no current or coming sprint holds: leftovers first, then by position. */
export function backlogOf(
  {unfinished}: Tally,
  sprints: readonly Sprint[],
): Entry[] {
  const inSprint = new Set(sprints.flatMap(sprint => sprint.unfinished));
  return [
    ...sprints.flatMap(it => (it.timing === 'past' ? it.unfinished : [])),
    ...unfinished.filter(entry => !inSprint.has(entry)),
  ];
}

function remainderText({iteration, timing}: Sprint, today: Day): string {
  if (timing === 'past') {
    return 'Ended';
  }
  if (timing === 'future') {
    const days = daysBetween(today, iteration.startDate);
    return days === 1 ? 'Starts tomorrow' : `Starts in ${days} days`;
  }
  const days = daysBetween(today, lastDayOf(iteration)) + 1;
  return days === 1 ? 'Last day' : `${countOf(days, 'day')} left`;
}

/** "Jan 4 – 17 · 4 days left", where today is one of the days left. */
export function scheduleText(sprint: Sprint, today: Day): string {
  const {iteration} = sprint;
  const days = dayRangeText(iteration.startDate, lastDayOf(iteration), today);
  return `${days} · ${remainderText(sprint, today)}`;
}
