import {Failure} from '../failure';
import {tokenize} from './dialect';
import type {Task} from './nodes';
import {locateTasks, type LocatedTask} from './taskSyntax';

/**
 * Flips a task as the user saw it, in a body that may have changed since.
 * At most one character changes: none if someone else flipped it first.
 */
export function toggleTask(body: string, seen: Task): string {
  let tasks: LocatedTask[] = [];
  tokenize(body, blocks => {
    tasks = locateTasks(body, blocks);
    return [];
  });
  const found = tasks.find(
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
  const mark = seen.checked ? ' ' : 'x';
  return body.slice(0, found.offset) + mark + body.slice(found.offset + 1);
}
