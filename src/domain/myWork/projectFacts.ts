import {daysBetween, type Day} from '../calendar';
import type {DoneChoices} from '../planning/figures';
import type {Entry} from '../project';
import {statusFieldOf, targetFieldOf} from '../project/fields';
import {dateOf, statusOf} from '../project/fieldValues';
import {isSettled} from '../projectItem/attention';

/** The item has a status that is newer than this copy of its project. */
export const hasUnknownStatus = (entry: Entry): boolean =>
  Boolean(entry.item.fieldValues[statusFieldOf(entry.project)?.id ?? '']) &&
  !statusOf(entry);

export interface Due {
  day: Day;
  /** Negative once overdue. */
  daysLeft: number;
}

/** The earliest target date, over the projects in which the work is still to do. */
export function dueOf(
  entries: Entry[],
  today: Day,
  doneChoices?: DoneChoices,
): Due | undefined {
  const [day] = entries
    .filter(entry => !isSettled(entry, doneChoices))
    .flatMap(
      ({item, project}) =>
        dateOf(item.fieldValues[targetFieldOf(project)?.id ?? '']) ?? [],
    )
    .sort();
  return day ? {day, daysLeft: daysBetween(today, day)} : undefined;
}
