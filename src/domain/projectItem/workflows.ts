import {isClosed, WORKFLOW_LOGIN, type Content} from '../content';
import {measureOf} from '../planning/figures';
import type {Entry, ProjectItem} from '../project';
import {choiceIdOf, choiceValue, isSameValue} from '../project/fieldValues';
import {isSince, type Timeline} from '../standUp/history';
import type {FieldChange} from './itemChange';

export const isClosedByWorkflow = (
  content: Content,
  timeline: Timeline | undefined,
  since: number,
): boolean =>
  isClosed(content) &&
  isSince(content.closedAt, since) &&
  timeline?.closedBy === WORKFLOW_LOGIN;

/**
 * The change that takes an item out of Done, if a workflow has put it there since that time.
 * GitHub omits some status events. Without one, only `seen` has a known status to go back to.
 */
export function statusBeforeWorkflow(
  {item, project}: Pick<Entry, 'item' | 'project'>,
  seen: ProjectItem,
  timeline: Timeline | undefined,
  since: number,
): FieldChange | undefined {
  const {statusField: field, doneOption} = measureOf(project);
  const current = field && item.fieldValues[field.id];
  if (
    !field ||
    !doneOption ||
    choiceIdOf(current) !== doneOption.id ||
    !isSince(item.setAt?.[field.id], since)
  ) {
    return undefined;
  }
  const event = timeline?.statusEvents
    .filter(({projectId, at}) => projectId === project.id && isSince(at, since))
    .at(-1);
  const former = field.options.filter(({name}) => name === event?.from);
  const value = event
    ? choiceValue(
        field.type,
        former.map(({id}) => id),
      )
    : seen.fieldValues[field.id];
  const isByWorkflow = event
    ? event.by === WORKFLOW_LOGIN
    : item.id === seen.id;
  return isByWorkflow && !isSameValue(value, current)
    ? {item, field, value, onlyIf: {value: current}}
    : undefined;
}
