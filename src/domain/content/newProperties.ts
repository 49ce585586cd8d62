import type {FilingRules, IssueTemplate} from '../issueTemplate';
import type {Project, ProjectField} from '../project';
import {ownerAndName} from '../repository';
import {distinctByName, nameKey} from '../text';
import type {Repository} from '.';
import type {Property} from './detail';
import type {NewProperties} from './unsaved';

/** What a view's filter asks of a new item. */
export interface Preset {
  repository?: Repository;
  properties: NewProperties;
}

export const templateProperties = (
  template?: IssueTemplate,
): NewProperties => ({
  labels: template?.labels.map(name => ({name})),
  assignees: template?.assignees.map(login => ({login})),
  issueType: template?.issueType,
});

/** The labels and assignees of both. Where only one value fits, the second's. */
export const combined = (
  first: NewProperties,
  second: NewProperties,
): NewProperties => ({
  fieldValues: {...first.fieldValues, ...second.fieldValues},
  assignees: distinctByName(
    [first, second].flatMap(it => it.assignees ?? []),
    ({login}) => login,
  ),
  labels: distinctByName(
    [first, second].flatMap(it => it.labels ?? []),
    ({name}) => name,
  ),
  milestone: second.milestone ?? first.milestone,
  issueType: second.issueType ?? first.issueType,
  parent: second.parent ?? first.parent,
});

export const overridden = (
  properties: NewProperties = {},
  picked: NewProperties = {},
): NewProperties => ({
  ...properties,
  ...picked,
  fieldValues: {...properties.fieldValues, ...picked.fieldValues},
});

/** Whether any belongs to the issue or draft itself, and not to its project. */
export const hasContentProperties = ({
  assignees,
  labels,
  milestone,
  issueType,
  parent,
}: NewProperties = {}): boolean =>
  Boolean(
    assignees?.length || labels?.length || milestone || issueType || parent,
  );

export const hasProperties = (properties: NewProperties = {}): boolean =>
  hasContentProperties(properties) ||
  Object.values(properties.fieldValues ?? {}).some(Boolean);

/** The properties and fields that a new item can be given. */
export interface Settable {
  properties: (Property | 'parent')[];
  fields: ProjectField[];
}

export const settableOnDraft = (project?: Project): Settable => ({
  properties: ['assignees'],
  fields: project?.fields.filter(field => !field.issueFieldId) ?? [],
});

/** Until the repository's rules are known, nothing is ruled out. */
export function settableOnIssue(
  project?: Project,
  repository?: Repository,
  rules?: FilingRules,
): Settable {
  const {fields} = settableOnDraft(project);
  if (rules?.canTriage === false) {
    return {properties: [], fields};
  }
  const {owner} = ownerAndName(repository?.nameWithOwner ?? '');
  const type = rules?.takesIssueType === false ? [] : ['issueType' as const];
  return {
    properties: ['assignees', 'labels', ...type, 'milestone', 'parent'],
    // An organization's fields exist only on its own issues.
    fields:
      project && nameKey(owner) === nameKey(project.ownerLogin)
        ? project.fields
        : fields,
  };
}

export function limitedTo(
  {properties, fields}: Settable,
  all: NewProperties,
): NewProperties {
  const ifSettable = <Name extends Settable['properties'][number]>(
    name: Name,
  ) => (properties.includes(name) ? all[name] : undefined);
  return {
    assignees: ifSettable('assignees'),
    labels: ifSettable('labels'),
    milestone: ifSettable('milestone'),
    issueType: ifSettable('issueType'),
    parent: ifSettable('parent'),
    fieldValues: Object.fromEntries(
      Object.entries(all.fieldValues ?? {}).filter(([id]) =>
        fields.some(field => field.id === id),
      ),
    ),
  };
}
