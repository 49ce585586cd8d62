import type {FieldValue, ProjectItem} from '../../../domain/project';
import type {FieldChange} from '../../../domain/projectItem/itemChange';
import {required} from '../transport/answer';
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
export async function updateIssueFieldValue(
  github: GitHubClient,
  issueId: string,
  fieldId: string,
  value: FieldValue | undefined,
): Promise<void> {
  const issueFields = [
    {fieldId, ...(value ? issueFieldInput(value) : {delete: true})},
  ];
  await github.mutate(SetIssueFieldValueDocument, {
    input: {issueId, issueFields},
  });
}

export async function updateFieldValue(
  github: GitHubClient,
  {item, field, value}: FieldChange,
): Promise<void> {
  const target = {...addressOf(item), fieldId: field.id};
  if (field.issueFieldId) {
    const issueId = required(item.contentId);
    await updateIssueFieldValue(github, issueId, field.issueFieldId, value);
  } else if (value) {
    const input = {...target, value: fieldInput(value)};
    await github.mutate(SetFieldValueDocument, {input});
  } else {
    await github.mutate(ClearFieldValueDocument, {input: target});
  }
}

export async function updateArchived(
  github: GitHubClient,
  item: ProjectItem,
  archived: boolean,
): Promise<void> {
  const input = addressOf(item);
  await (archived
    ? github.mutate(ArchiveItemDocument, {input})
    : github.mutate(UnarchiveItemDocument, {input}));
}

/** Null puts the item first. */
export async function updateItemPosition(
  github: GitHubClient,
  item: ProjectItem,
  afterId: string | null,
): Promise<void> {
  const input = {...addressOf(item), afterId};
  await retryOnConflict(() => github.mutate(PlaceItemDocument, {input}));
}
