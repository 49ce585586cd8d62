import type {Content} from '../../../domain/content';
import type {CloseReason} from '../../../domain/content/detail';
import type {GitHubClient} from '../transport/client';
import {sendChange} from './detail';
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

interface ListChange {
  list: 'assignees' | 'labels';
  ids: string[];
  isAdding: boolean;
}

/** Not for a draft, which takes only a whole list. */
export function sendListChange(
  github: GitHubClient,
  {id}: Content,
  {list, ids, isAdding}: ListChange,
) {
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
  duplicateIssueId?: string,
) =>
  kind === 'issue'
    ? sendChange(github, CloseIssueDocument, {
        issueId: id,
        stateReason: CLOSE_REASONS[reason],
        duplicateIssueId,
      })
    : sendChange(github, ClosePullRequestDocument, {pullRequestId: id});

export const sendReopening = (github: GitHubClient, {id, kind}: Content) =>
  kind === 'issue'
    ? sendChange(github, ReopenIssueDocument, {issueId: id})
    : sendChange(github, ReopenPullRequestDocument, {pullRequestId: id});
