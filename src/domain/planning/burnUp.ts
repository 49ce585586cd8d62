import {
  addDays,
  dayOf,
  daysBetween,
  lastDayOf,
  startOfDay,
  type Day,
} from '../calendar';
import type {Entry} from '../project';
import {
  entriesIn,
  finishedAtOf,
  setAtOf,
  weightOf,
  type Measure,
  type Tally,
} from './figures';
import type {Sprint} from './sprints';

/** The figures as a day ended. */
export interface BurnUpPoint {
  day: Day;
  scope: number;
  done: number;
}

export interface BurnUp {
  firstDay: Day;
  lastDay: Day;
  /** Up to today, or the last day if that is earlier. */
  points: BurnUpPoint[];
}

const MIN_DAYS = 7;
const MAX_POINTS = 60;

/** How many of the ascending `ends` have passed at `time`, by binary search. */
function countPassed(ends: number[], time: number): number {
  let low = 0;
  let high = ends.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (time < (ends[middle] ?? Infinity)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

function pointsOf(
  tally: Tally,
  measure: Measure,
  addedAtOf: (entry: Entry) => string,
  days: Day[],
  today: Day,
): BurnUpPoint[] {
  const changes = days.map(day => ({day, scope: 0, done: 0}));
  // Today has no end, so that a device whose clock is behind loses nothing.
  const ends = days.map(day =>
    day === today ? Infinity : startOfDay(addDays(day, 1)).getTime(),
  );
  const afterLastDay = {scope: 0, done: 0};
  const changeAt = (time: number) =>
    changes[countPassed(ends, time)] ?? afterLastDay;

  entriesIn(tally).forEach(entry => {
    const weight = weightOf(entry, measure);
    const addedAt = Date.parse(addedAtOf(entry));
    const finishedAt = finishedAtOf(entry, measure);
    changeAt(addedAt).scope += weight;
    if (finishedAt) {
      changeAt(Math.max(addedAt, Date.parse(finishedAt))).done += weight;
    }
  });

  let scope = 0;
  let done = 0;
  return changes.map(change => {
    scope += change.scope;
    done += change.done;
    return {day: change.day, scope, done};
  });
}

/** An item counts from when its iteration was set. A sprint that hasn't begun has no points. */
export function sprintBurnUp(sprint: Sprint, today: Day): BurnUp {
  const {field, iteration, measure} = sprint;
  const days = Array.from({length: iteration.duration}, (_, index) =>
    addDays(iteration.startDate, index),
  ).filter(day => day <= today);
  const addedAtOf = (entry: Entry) => setAtOf(entry, field);
  return {
    firstDay: iteration.startDate,
    lastDay: lastDayOf(iteration),
    points: pointsOf(sprint, measure, addedAtOf, days, today),
  };
}

const addedToProjectAt = ({item}: Entry) => item.createdAt;

/** From the project's first item until today. A long history has a point every few days. */
export function projectBurnUp(
  tally: Tally,
  measure: Measure,
  today: Day,
): BurnUp {
  const earliest = entriesIn(tally)
    .map(addedToProjectAt)
    .reduce((one, other) => (other < one ? other : one), today);
  const span = Math.max(MIN_DAYS - 1, daysBetween(dayOf(earliest), today));
  const count = Math.min(MAX_POINTS, span + 1);
  const firstDay = addDays(today, -span);
  const days = Array.from({length: count}, (_, index) =>
    addDays(firstDay, Math.round((index * span) / (count - 1))),
  );
  return {
    firstDay,
    lastDay: today,
    points: pointsOf(tally, measure, addedToProjectAt, days, today),
  };
}
