import type {Content, Milestone, Person} from '../content';
import type {Entry} from '../project';
import {isSameField, translateValue} from '../project/sharedFields';
import type {Group} from '../projectView/grouping';
import type {Grouping} from '../projectView/viewConfig';
import type {ItemChange} from './itemChange';
import {assigneesOf, placementForMove, type FieldWrite} from './placement';

/** What to send for an entry, or why nothing can be. With neither, nothing is needed. */
export interface Plan {
  entry: Entry;
  change?: ItemChange;
  refusal?: string;
}

function planWrite(entry: Entry, {field, value}: FieldWrite): Plan {
  if (field.issueFieldId && entry.item.type !== 'issue') {
    return {entry, refusal: value && `Only issues can have ${field.name}.`};
  }
  return {entry, change: {item: entry.item, field, value}};
}

/** A move that changes the issue, pull request or draft itself, and so shows in every project. */
export type ContentMove = {content: Content} & (
  {assignees: Person[]} | {milestone: Milestone | undefined}
);

export interface MovePlan extends Plan {
  contentMove?: ContentMove;
}

export const movesContent = ({by}: Grouping): boolean =>
  by === 'assignee' || by === 'milestone';

function planContentMove(
  entry: Entry,
  content: Content,
  group: Group,
): MovePlan {
  const {repository} = content;
  if (group.grouping.by === 'assignee') {
    return {entry, contentMove: {content, assignees: assigneesOf(group)}};
  }
  // Milestones are grouped by title, but each belongs to one repository.
  const milestone = group.entries.find(
    member => member.content?.repository?.id === repository?.id,
  )?.content?.milestone;
  if (!milestone && !group.isUnset) {
    return {
      entry,
      refusal: repository
        ? `No item from ${repository.nameWithOwner} has this milestone. Open the item to choose one.`
        : 'A draft has no milestone.',
    };
  }
  return repository ? {entry, contentMove: {content, milestone}} : {entry};
}

export function planMove(entry: Entry, group: Group): MovePlan {
  if (entry.content && movesContent(group.grouping)) {
    return planContentMove(entry, entry.content, group);
  }
  const placement = placementForMove(group, entry.project);
  if (!placement.ok) {
    return {entry, refusal: placement.reason};
  }
  return placement.write ? planWrite(entry, placement.write) : {entry};
}

/** Sets a field that several projects share by name, in the entry's own project. */
export function planSharedWrite(
  entry: Entry,
  {field: shared, value}: FieldWrite,
): Plan {
  const {title, fields} = entry.project;
  const field = fields.find(own => isSameField(own, shared));
  if (!field) {
    return {entry, refusal: `${title} has no ${shared.name} field.`};
  }
  const own = value ? translateValue(value, shared, field) : {value};
  return 'missing' in own
    ? {entry, refusal: `${title} has no ${field.name} “${own.missing}”.`}
    : planWrite(entry, {field, value: own.value});
}

export const planArchiving = (entry: Entry, archived: boolean): Plan => ({
  entry,
  change: {item: entry.item, archived},
});
