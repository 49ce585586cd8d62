import type {FieldValue, ProjectItem, Records} from '../../../domain/project';
import {toContent} from '../content/content';
import {nodesOf} from '../transport/paging';
import type {
  IssueFieldValueRowFragment,
  ItemRowFragment,
  ItemValuesFragment,
} from './generated/items';

export type ItemRecords = Required<Pick<Records, 'items' | 'contents'>>;

type ValueRow = NonNullable<
  NonNullable<ItemValuesFragment['fieldValues']['nodes']>[number]
>;

const ITEM_TYPES = {
  ISSUE: 'issue',
  PULL_REQUEST: 'pull_request',
  DRAFT_ISSUE: 'draft',
  REDACTED: 'redacted',
} as const;

export function toFieldValue(
  row: ValueRow | IssueFieldValueRowFragment,
): FieldValue | undefined {
  if ('issueFieldValue' in row && row.issueFieldValue) {
    return toFieldValue(row.issueFieldValue);
  }
  if ('optionId' in row && row.optionId) {
    return {type: 'single_select', optionId: row.optionId};
  }
  if ('options' in row && row.options?.length) {
    return {type: 'multi_select', optionIds: row.options.map(({id}) => id)};
  }
  if ('iterationId' in row) {
    return {type: 'iteration', iterationId: row.iterationId};
  }
  if ('date' in row && row.date) {
    // Some dates come with a midnight attached.
    return {type: 'date', date: row.date.slice(0, 10)};
  }
  if ('number' in row && row.number !== null) {
    return {type: 'number', number: row.number};
  }
  return 'text' in row && row.text ? {type: 'text', text: row.text} : undefined;
}

export function toItem(
  projectId: string,
  row: ItemValuesFragment,
  contentId: string | undefined,
): ProjectItem {
  // Dictionaries, since `{}` leaves a hidden class to collect for each combination of fields.
  const fieldValues: ProjectItem['fieldValues'] = Object.create(null);
  const setAt: Record<string, string> = Object.create(null);
  for (const valueRow of nodesOf(row.fieldValues)) {
    const value = toFieldValue(valueRow);
    if (value && 'field' in valueRow && valueRow.field) {
      fieldValues[valueRow.field.id] = value;
      if ('updatedAt' in valueRow) {
        setAt[valueRow.field.id] = valueRow.updatedAt;
      }
    }
  }
  return {
    id: row.id,
    databaseId: row.fullDatabaseId?.toString(),
    projectId,
    type: ITEM_TYPES[row.type],
    contentId,
    archived: row.isArchived,
    fieldValues,
    setAt,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}

export const toItemRecords = (
  projectId: string,
  rows: ItemRowFragment[],
): ItemRecords => ({
  items: rows.map(row => toItem(projectId, row, row.content?.id)),
  contents: rows.flatMap(({content}) => (content ? toContent(content) : [])),
});
