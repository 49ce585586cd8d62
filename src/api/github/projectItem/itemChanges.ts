import type {FieldValue, ProjectItem} from '../../../domain/project';
import type {
  FieldChange,
  ItemChange,
} from '../../../domain/projectItem/itemChange';
import {required} from '../transport/answer';
import {writeOf, writeTogether, type Write} from '../transport/batch';
import type {GitHubClient} from '../transport/client';
import {retryOnConflict} from './conflicts';
import {
  ArchiveItemDocument,
  ClearFieldValueDocument,
  PlaceItemDocument,
  SetFieldValueDocument,
  SetIssueFieldValueDocument,
  UnarchiveItemDocument,
} from './generated/itemChanges';

const addressOf = ({id, projectId}: ProjectItem) => ({projectId, itemId: id});

function fieldInput(value: FieldValue) {
  switch (value.type) {
    case 'single_select':
      return {singleSelectOptionId: value.optionId};
    case 'multi_select':
      return {multiSelectOptionIds: value.optionIds};
    case 'iteration':
      return {iterationId: value.iterationId};
    case 'date':
      return {date: value.date};
    case 'number':
      return {number: value.number};
    case 'text':
      return {text: value.text};
  }
}

/** Issue fields name some inputs differently. */
function issueFieldInput(value: FieldValue) {
  const {singleSelectOptionId, multiSelectOptionIds, date, number, text} =
    fieldInput(value);
  return {
    singleSelectOptionId,
    multiSelectOptionIds,
    dateValue: date,
    numberValue: number,
    textValue: text,
  };
}

/** An undefined value clears the field. */
export const issueFieldWrite = (
  issueId: string,
  fieldId: string,
  value: FieldValue | undefined,
): Write =>
  writeOf(SetIssueFieldValueDocument, {
    issueId,
    issueFields: [
      {fieldId, ...(value ? issueFieldInput(value) : {delete: true})},
    ],
  });

function fieldWrite({item, field, value}: FieldChange): Write {
  if (field.issueFieldId) {
    return issueFieldWrite(required(item.contentId), field.issueFieldId, value);
  }
  const target = {...addressOf(item), fieldId: field.id};
  if (!value) {
    return writeOf(ClearFieldValueDocument, target);
  }
  return writeOf(SetFieldValueDocument, {...target, value: fieldInput(value)});
}

const writeFor = (change: ItemChange): Write =>
  'field' in change
    ? fieldWrite(change)
    : writeOf(
        change.archived ? ArchiveItemDocument : UnarchiveItemDocument,
        addressOf(change.item),
      );

/** One request. Gives each change's refusal, or undefined where it was applied. */
export const updateItems = (github: GitHubClient, changes: ItemChange[]) =>
  writeTogether(github, changes.map(writeFor));

/** Null puts the item first. */
export async function updateItemPosition(
  github: GitHubClient,
  item: ProjectItem,
  afterId: string | null,
): Promise<void> {
  const input = {...addressOf(item), afterId};
  await retryOnConflict(() => github.mutate(PlaceItemDocument, {input}));
}
