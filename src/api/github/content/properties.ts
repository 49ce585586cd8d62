import type {Content} from '../../../domain/content';
import type {CloseReason} from '../../../domain/content/detail';
import type {GitHubClient} from '../transport/client';
import {fetchContentSnapshot, sendChange, updateContent} from './detail';
import {
  AddAssigneesDocument,
  AddLabelsDocument,
  CloseIssueDocument,
  ClosePullRequestDocument,
  RemoveAssigneesDocument,
  RemoveLabelsDocument,
  ReopenIssueDocument,
  ReopenPullRequestDocument,
  SetIssueTypeDocument,
} from './generated/properties';

export interface ListChange {
  list: 'assignees' | 'labels';
  ids: string[];
  isAdding: boolean;
}

/** A draft takes only a whole list, which is therefore read just before. */
async function sendDraftAssignees(
  github: GitHubClient,
  draft: Content,
  {ids, isAdding}: ListChange,
) {
  const {content} = await fetchContentSnapshot(github, draft.id, 'draft');
  const others = content.assignees
    .map(({id}) => id)
    .filter(id => !ids.includes(id));
  return updateContent(github, draft, {
    assigneeIds: isAdding ? [...others, ...ids] : others,
  });
}

export function sendListChange(
  github: GitHubClient,
  content: Content,
  change: ListChange,
) {
  const {id, kind} = content;
  const {list, ids, isAdding} = change;
  if (kind === 'draft') {
    return sendDraftAssignees(github, content, change);
  }
  if (list === 'labels') {
    const input = {labelableId: id, labelIds: ids};
    return isAdding
      ? sendChange(github, AddLabelsDocument, input)
      : sendChange(github, RemoveLabelsDocument, input);
  }
  const input = {assignableId: id, assigneeIds: ids};
  return isAdding
    ? sendChange(github, AddAssigneesDocument, input)
    : sendChange(github, RemoveAssigneesDocument, input);
}

export const updateIssueType = (
  github: GitHubClient,
  {id}: Content,
  issueTypeId: string | null,
) => sendChange(github, SetIssueTypeDocument, {issueId: id, issueTypeId});

const CLOSE_REASONS = {
  completed: 'COMPLETED',
  not_planned: 'NOT_PLANNED',
  duplicate: 'DUPLICATE',
} as const;

export const sendClosing = (
  github: GitHubClient,
  {id, kind}: Content,
  reason: CloseReason = 'completed',
) =>
  kind === 'issue'
    ? sendChange(github, CloseIssueDocument, {
        issueId: id,
        stateReason: CLOSE_REASONS[reason],
      })
    : sendChange(github, ClosePullRequestDocument, {pullRequestId: id});

export const sendReopening = (github: GitHubClient, {id, kind}: Content) =>
  kind === 'issue'
    ? sendChange(github, ReopenIssueDocument, {issueId: id})
    : sendChange(github, ReopenPullRequestDocument, {pullRequestId: id});
