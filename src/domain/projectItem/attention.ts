import type {Day} from '../calendar';
import {isClosed} from '../content';
import {weakMemoize} from '../memo';
import {measureOf} from '../planning/figures';
import type {Entry, Project} from '../project';
import {targetFieldOf} from '../project/fields';
import {choiceIdOf, dateOf} from '../project/fieldValues';

const idsIn = weakMemoize((project: Project) => {
  const {statusField, doneOption} = measureOf(project);
  return {
    targetId: targetFieldOf(project)?.id ?? '',
    statusId: statusField?.id ?? '',
    doneId: doneOption?.id,
  };
});

/** Open, and waiting for another open issue. */
export const isBlocked = ({content}: Pick<Entry, 'content'>): boolean =>
  content !== undefined && Boolean(content.blockedBy) && !isClosed(content);

/** Closed, or in the status Done. */
export function isSettled({item, content, project}: Entry): boolean {
  const {statusId, doneId} = idsIn(project);
  return (
    (content !== undefined && isClosed(content)) ||
    (doneId !== undefined && choiceIdOf(item.fieldValues[statusId]) === doneId)
  );
}

export function isOverdue(entry: Entry, today: Day): boolean {
  const target = dateOf(entry.item.fieldValues[idsIn(entry.project).targetId]);
  return target !== undefined && target < today && !isSettled(entry);
}
