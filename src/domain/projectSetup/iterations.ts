import {addDays, daysBetween, daysOf, lastDayOf, type Day} from '../calendar';
import type {Iteration} from '../project';
import {haveSameDays} from '../project/duplicateNames';
import {nameKey} from '../text';

const WEEK = 7;

/** An iteration that GitHub hasn't given an id yet has an empty one. */
const NEW_ID = '';

/** "Sprint 09" is followed by "Sprint 10". */
function titleAfter(title: string): string {
  const next = title.replace(/\d+(?=\D*$)/, digits =>
    String(Number(digits) + 1).padStart(digits.length, '0'),
  );
  return next === title ? `${title} 2` : next;
}

/** What follows the last iteration. After a long pause it starts this week, on the same weekday. */
export function nextIteration(
  iterations: readonly Iteration[],
  today: Day,
): Iteration {
  const last = iterations.at(-1);
  if (!last) {
    return {
      id: NEW_ID,
      title: 'Sprint 1',
      startDate: today,
      duration: 2 * WEEK,
    };
  }
  const following = addDays(last.startDate, last.duration);
  const weeksMissed = Math.floor(daysBetween(following, today) / WEEK);
  return {
    id: NEW_ID,
    title: titleAfter(last.title),
    startDate: addDays(following, Math.max(0, weeksMissed) * WEEK),
    duration: last.duration,
  };
}

export const isSameIteration = (a: Iteration, b: Iteration): boolean =>
  a.title === b.title && haveSameDays(a, b);

export function iterationProblems(
  added: Iteration,
  others: readonly Iteration[],
): {title?: string; days?: string} {
  const namesake = others.find(
    it => nameKey(it.title) === nameKey(added.title),
  );
  const overlapped = others.find(
    it => it.startDate <= lastDayOf(added) && added.startDate <= lastDayOf(it),
  );
  return {
    title: added.title.trim()
      ? namesake && `There is already a sprint “${namesake.title}”.`
      : 'A sprint needs a title.',
    days:
      overlapped &&
      `These days overlap ${overlapped.title} (${daysOf(overlapped)}).`,
  };
}
