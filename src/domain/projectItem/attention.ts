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

/** Past its target date, and neither closed nor in the status Done. */
export function isOverdue(
  {item, content, project}: Entry,
  today: Day,
): boolean {
  const {targetId, statusId, doneId} = idsIn(project);
  const target = dateOf(item.fieldValues[targetId]);
  return (
    target !== undefined &&
    target < today &&
    !(content && isClosed(content)) &&
    !(doneId && choiceIdOf(item.fieldValues[statusId]) === doneId)
  );
}
