import type {Content} from '../../../domain/content';
import type {GitHubClient} from '../transport/client';
import {sendChange} from './detail';
import {
  AddSubIssueDocument,
  RemoveSubIssueDocument,
} from './generated/subIssues';

/** Takes the issue from any parent that it has. GitHub refuses the one that it has already. */
export const addSubIssue = (
  github: GitHubClient,
  parentId: string,
  {id}: Content,
) =>
  sendChange(github, AddSubIssueDocument, {
    issueId: parentId,
    subIssueId: id,
    replaceParent: true,
  });

export const removeSubIssue = (
  github: GitHubClient,
  parentId: string,
  {id}: Content,
) =>
  sendChange(github, RemoveSubIssueDocument, {
    issueId: parentId,
    subIssueId: id,
  });
