import {diffArrays} from 'diff/lib/diff/array.js';
import {isSameBody} from '../content/itemText';
import {Failure} from '../failure';
import {findBlocks} from './dialect';
import type {Task} from './nodes';
import {locateTasks, type LocatedTask} from './taskSyntax';

const tasksIn = (body: string) => locateTasks(body, findBlocks(body).tokens);

const withTick = (body: string, offset: number, isChecked: boolean) =>
  body.slice(0, offset) + (isChecked ? 'x' : ' ') + body.slice(offset + 1);

/**
 * Flips a task as the user saw it, in a body that may have changed since.
 * At most one character changes: none if someone else flipped it first.
 */
export function toggleTask(body: string, seen: Task): string {
  const found = tasksIn(body).find(
    ({task}) =>
      task.text === seen.text &&
      task.occurrence === seen.occurrence &&
      task.occurrences === seen.occurrences,
  );
  if (!found) {
    throw new Failure(
      'rejected',
      'This task was changed on GitHub. Check the new text and try again.',
    );
  }
  return withTick(body, found.offset, !seen.checked);
}

/** What became of each task in an edit: the same or a reworded one, null if it was deleted, undefined if that's unclear. */
function followTasks(before: LocatedTask[], after: LocatedTask[]) {
  const changes = diffArrays(before, after, {
    comparator: (one, other) => one.task.text === other.task.text,
  });
  return changes.flatMap(({value, added, removed}, index) => {
    const next = changes[index + 1];
    if (!removed) {
      return added ? [] : value;
    }
    return value.map((_, place) => {
      if (!next?.added) {
        return null;
      }
      return next.count === value.length ? next.value[place] : undefined;
    });
  });
}

/** If `ticked` is `base` with some boxes flipped and no other change: `edited` with the same flips. */
export function carryTicks(
  base: string,
  ticked: string,
  edited: string,
): string | undefined {
  const before = tasksIn(base);
  const now = tasksIn(ticked);
  const mine = tasksIn(edited);
  const followed = followTasks(before, mine);
  let expected = base;
  let merged = edited;
  for (const [index, {task, offset}] of before.entries()) {
    if (now[index]?.task.checked === !task.checked) {
      const namesakes = mine.filter(other => other.task.text === task.text);
      // A task that was moved is found by its text.
      const target =
        namesakes.length === task.occurrences
          ? namesakes[task.occurrence]
          : followed[index];
      if (target === undefined) {
        return undefined;
      }
      expected = withTick(expected, offset, !task.checked);
      merged = target ? withTick(merged, target.offset, !task.checked) : merged;
    }
  }
  return isSameBody(expected.trimEnd(), ticked.trimEnd()) ? merged : undefined;
}
