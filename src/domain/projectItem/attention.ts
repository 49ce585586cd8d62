import type {Day} from '../calendar';
import {isClosed} from '../content';
import {weakMemoize} from '../memo';
import type {Entry, Project} from '../project';
import {statusFieldOf, targetFieldOf} from '../project/fields';
import {choiceIdOf, dateOf} from '../project/fieldValues';
import {plainName} from '../text';

const idsIn = weakMemoize((project: Project) => {
  const status = statusFieldOf(project);
  return {
    targetId: targetFieldOf(project)?.id ?? '',
    statusId: status?.id ?? '',
    doneId: status?.options.find(({name}) => plainName(name) === 'done')?.id,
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
