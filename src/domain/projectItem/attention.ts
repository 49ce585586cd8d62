import type {Day} from '../calendar';
import {isClosed} from '../content';
import {weakMemoize} from '../memo';
import {measureOf, progressOf, type DoneChoices} from '../planning/figures';
import type {Entry, Project} from '../project';
import {targetFieldOf} from '../project/fields';
import {dateOf} from '../project/fieldValues';

const NONE_CHOSEN: DoneChoices = {};

const measurerFor = weakMemoize((choices: DoneChoices) =>
  weakMemoize((project: Project) =>
    measureOf(project, {done: choices[project.id]}),
  ),
);

export const targetIdOf = weakMemoize(
  (project: Project) => targetFieldOf(project)?.id ?? '',
);

/** Open, and waiting for another open issue. */
export const isBlocked = ({content}: Pick<Entry, 'content'>): boolean =>
  content !== undefined && Boolean(content.blockedBy) && !isClosed(content);

/** Closed, or in its project's done status. */
export const isSettled = (entry: Entry, doneChoices = NONE_CHOSEN): boolean =>
  progressOf(entry, measurerFor(doneChoices)(entry.project)) !== 'unfinished';

export function isPastTarget({item, project}: Entry, today: Day): boolean {
  const target = dateOf(item.fieldValues[targetIdOf(project)]);
  return target !== undefined && target < today;
}

export const isOverdue = (
  entry: Entry,
  today: Day,
  doneChoices?: DoneChoices,
): boolean => isPastTarget(entry, today) && !isSettled(entry, doneChoices);
