import type {Content, ParentIssue, Person} from '../content';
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
  | {by: 'assignee'; assignees: Person[]}
  | {by: 'milestone'; milestone?: {title: string; id?: string}}
  | {by: 'type'; type?: {name: string}}
  | {by: 'parent'; parent?: ParentIssue}
);

export interface MovePlan extends Plan {
  contentMove?: ContentMove;
}

export const movesContent = ({by}: Grouping): boolean =>
  by === 'assignee' || by === 'milestone' || by === 'type' || by === 'parent';

function contentRefusal({id, kind}: Content, {grouping: {by}, example}: Group) {
  if (by === 'milestone') {
    return kind === 'draft' ? 'A draft has no milestone.' : undefined;
  }
  if (by !== 'assignee' && kind !== 'issue') {
    return `Only issues have a ${by}.`;
  }
  return by === 'parent' && example?.parent?.id === id
    ? 'An issue can’t be its own parent.'
    : undefined;
}

/** Milestones are grouped by title, but each belongs to one repository. */
const milestoneFor = ({repository}: Content, {example, title}: Group) =>
  example?.milestone?.id && example.repository?.id === repository?.id
    ? example.milestone
    : example && {title};

function contentMoveTo(group: Group, content: Content): ContentMove {
  const {by} = group.grouping;
  switch (by) {
    case 'milestone':
      return {content, by, milestone: milestoneFor(content, group)};
    case 'type':
      return {content, by, type: group.example && {name: group.title}};
    case 'parent':
      return {content, by, parent: group.example?.parent};
    default:
      return {content, by: 'assignee', assignees: assigneesOf(group)};
  }
}

function planContentMove(
  entry: Entry,
  content: Content,
  group: Group,
): MovePlan {
  const refusal = contentRefusal(content, group);
  if (refusal) {
    return group.isUnset ? {entry} : {entry, refusal};
  }
  return {entry, contentMove: contentMoveTo(group, content)};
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
