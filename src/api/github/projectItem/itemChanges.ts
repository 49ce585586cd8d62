import type {FieldValue, ProjectItem} from '../../../domain/project';
import type {
  FieldChange,
  ItemChange,
} from '../../../domain/projectItem/itemChange';
import {required} from '../transport/answer';
import {writeOf, writeTogether, type Write} from '../transport/batch';
import type {GitHubClient} from '../transport/client';
import {
  ArchiveItemDocument,
  ClearFieldValueDocument,
  PlaceItemDocument,
  SetFieldValueDocument,
  SetIssueFieldValueDocument,
  UnarchiveItemDocument,
} from './generated/itemChanges';

const addressOf = ({id, projectId}: ProjectItem) => ({projectId, itemId: id});

/** An undefined value clears the field. */
export const issueFieldWrite = (
  issueId: string,
  fieldId: string,
  value: FieldValue | undefined,
): Write =>
  writeOf(SetIssueFieldValueDocument, {
    issueId,
    issueFields: [
      {
        fieldId,
        delete: value ? undefined : true,
        singleSelectOptionId: value?.optionId,
        multiSelectOptionIds: value?.optionIds,
        dateValue: value?.date,
        numberValue: value?.number,
        textValue: value?.text,
      },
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
  const {optionId, optionIds, ...plain} = value;
  return writeOf(SetFieldValueDocument, {
    ...target,
    value: {
      ...plain,
      singleSelectOptionId: optionId,
      multiSelectOptionIds: optionIds,
    },
  });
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
  await github.mutate(PlaceItemDocument, {
    input: {...addressOf(item), afterId},
  });
}
