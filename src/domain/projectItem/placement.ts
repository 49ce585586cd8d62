import type {Person} from '../content';
import {limitedTo, settableOnDraft} from '../content/newProperties';
import type {NewProperties} from '../content/unsaved';
import type {FieldValue, Project, ProjectField} from '../project';
import {
  CONTENT_TITLES,
  goesByField,
  groupingFieldOf,
  groupingNoun,
  type Group,
} from '../projectView/grouping';

export interface FieldWrite {
  field: ProjectField;
  /** Undefined clears the field. */
  value: FieldValue | undefined;
}

/** What puts an item in a group (nothing, without `write`), or why nothing can. */
type Placement = {ok: true; write?: FieldWrite} | {ok: false; reason: string};

const refuse = (reason: string): Placement => ({ok: false, reason});

/** How an item of this project moves into the group from another one. */
export function placementForMove(group: Group, project: Project): Placement {
  const {grouping, title, isUnset} = group;
  const noun = groupingNoun(grouping);
  const value = group.values[project.id];

  if (grouping.by === 'none') {
    return {ok: true};
  }
  if (grouping.by === 'project') {
    return group.projectId === project.id
      ? {ok: true}
      : refuse('Items can’t move between projects.');
  }
  if (grouping.by === 'repository') {
    return refuse('Items can’t move between repositories.');
  }
  if (!goesByField(grouping)) {
    return refuse(`Without access to this item, its ${noun} can’t be changed.`);
  }

  const field = groupingFieldOf(project, grouping);
  if (!field) {
    return isUnset
      ? {ok: true}
      : refuse(`${project.title} has no ${noun} field.`);
  }
  return value || isUnset
    ? {ok: true, write: {field, value}}
    : refuse(`${project.title} has no ${noun} “${title}”.`);
}

/** Whom the items of a group by assignee are assigned to. */
export const assigneesOf = ({grouping, example}: Group): Person[] =>
  grouping.by === 'assignee' ? (example?.assignees ?? []) : [];

/** How a new draft of this project gets into the group. */
export function placementForDraft(group: Group, project: Project): Placement {
  const {by} = group.grouping;
  if (group.isUnset || by === 'assignee') {
    return {ok: true};
  }
  if (by in CONTENT_TITLES) {
    return refuse(`A new draft has no ${by}.`);
  }
  const placement = placementForMove(group, project);
  return placement.ok && placement.write?.field.issueFieldId
    ? refuse(`Only issues can have ${placement.write.field.name}.`)
    : placement;
}

/** What a new draft of this project needs in order to be in the group, and to pass the filter. The group wins. */
export function propertiesForDraft(
  group: Group,
  project: Project,
  fromFilter: NewProperties = {},
): NewProperties {
  const placement = placementForMove(group, project);
  const {field, value} = (placement.ok && placement.write) || {};
  const fieldValues = {
    ...limitedTo(settableOnDraft(project), fromFilter).fieldValues,
  };
  if (field && value) {
    fieldValues[field.id] = value;
  } else if (field) {
    delete fieldValues[field.id];
  }
  return {
    fieldValues,
    assignees:
      group.grouping.by === 'assignee'
        ? assigneesOf(group)
        : (fromFilter.assignees ?? []),
  };
}
