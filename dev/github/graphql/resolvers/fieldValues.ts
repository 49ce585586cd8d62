import type {
  Field,
  Issue,
  IssueField,
  Item,
  Option,
  StoredValue,
  Value,
} from '../../world/model';
import {isWritable, KIND_NAMES} from '../../world/fields';
import {usersAssignedTo} from './shared';

// No object here begins with a spread: V8 would give each a shape of its own.
function optionParts(options: Option[], value: Value) {
  const ids = Array.isArray(value) ? value : [value];
  const chosen = options.filter(({id}) => ids.includes(id));
  return {
    optionId: chosen[0]?.id,
    ...chosen[0],
    options: chosen,
    value: chosen.map(({name}) => name).join(', '),
  };
}

export function issueValueNode(issue: Issue, field: IssueField) {
  const value = issue.values.get(field);
  return value === undefined
    ? undefined
    : {
        field,
        ...(field.dataType.endsWith('_SELECT')
          ? optionParts(field.options, value)
          : {value}),
        __typename: `${field.__typename}Value`,
        id: `IFV_${issue.databaseId}_${field.databaseId}`,
      };
}

function ownValueNode(
  item: Item,
  field: Field,
  kind: string,
  {value, ...stamps}: StoredValue,
) {
  return {
    field,
    item,
    ...(kind.endsWith('Select') && optionParts(field.options, value)),
    ...field.iterations.find(({id}) => id === value),
    ...stamps,
    __typename: `ProjectV2ItemField${kind}Value`,
    id: `PVTFV_${item.databaseId}_${field.databaseId}`,
    text: value,
    number: value,
    date: value,
    iterationId: value,
  };
}

/** The values that GitHub derives from an item's content. */
function derivedValueNode({content}: Item, field: Field) {
  const node = (kind: string, key: string, value: object | null) =>
    (Array.isArray(value) ? value.length > 0 : value)
      ? {__typename: `ProjectV2ItemField${kind}Value`, field, [key]: value}
      : undefined;
  const issuable = content.__typename === 'DraftIssue' ? null : content;
  switch (field.dataType) {
    case 'ASSIGNEES':
      return node('User', 'users', usersAssignedTo(content));
    case 'LABELS':
      return node('Label', 'labels', issuable && issuable.labels);
    case 'MILESTONE':
      return node('Milestone', 'milestone', issuable && issuable.milestone);
    case 'REPOSITORY':
      return node('Repository', 'repository', issuable && issuable.repository);
    case 'LINKED_PULL_REQUESTS':
      return node(
        'PullRequest',
        'pullRequests',
        issuable?.__typename === 'Issue' ? issuable.linkedPulls : null,
      );
    case 'REVIEWERS':
      return node(
        'Reviewer',
        'reviewers',
        issuable?.__typename === 'PullRequest' ? issuable.reviewers : null,
      );
    default:
      return undefined;
  }
}

/** An item's value for a field, or nothing if it is unset. */
export function valueNode(item: Item, field: Field) {
  const {content, creator, createdAt, updatedAt} = item;
  if (field.issueField) {
    const issueFieldValue =
      content.__typename === 'Issue'
        ? issueValueNode(content, field.issueField)
        : undefined;
    return (
      issueFieldValue && {
        __typename: 'ProjectV2ItemIssueFieldValue',
        field,
        issueFieldValue,
      }
    );
  }
  if (isWritable(field.dataType)) {
    const stored = item.values.get(field);
    const isGone =
      field.dataType === 'ITERATION' &&
      !field.iterations.some(({id}) => id === stored?.value);
    return stored && !isGone
      ? ownValueNode(item, field, KIND_NAMES[field.dataType], stored)
      : undefined;
  }
  return field.dataType === 'TITLE'
    ? ownValueNode(item, field, 'Text', {
        value: content.title,
        creator,
        createdAt,
        updatedAt,
      })
    : derivedValueNode(item, field);
}
