import type {Content} from '../../../domain/content';
import type {Neighbour} from '../../../domain/content/relations';
import {confirmed, nodeOfType} from '../transport/answer';
import type {GitHubClient} from '../transport/client';
import {nodesOf} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {sendChange} from './detail';
import {
  AddSubIssueDocument,
  CreateSubIssueDocument,
  MoveSubIssueDocument,
  ReadSubIssueOrderDocument,
  RemoveSubIssueDocument,
  type SubIssueOrderFragment,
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

export const createSubIssue = (
  github: GitHubClient,
  input: {parentIssueId: string; repositoryId: string; title: string},
) => sendChange(github, CreateSubIssueDocument, input);

const toOrder = ({subIssues}: SubIssueOrderFragment) =>
  nodesOf(subIssues).map(({id}) => id);

export async function fetchSubIssueOrder(github: Reader, id: string) {
  const answer = await github.query(ReadSubIssueOrderDocument, {id});
  return toOrder(nodeOfType(answer, 'Issue'));
}

/** Gives the new order. */
export async function reprioritizeSubIssue(
  github: GitHubClient,
  input: {issueId: string; subIssueId: string} & Neighbour,
) {
  const data = await github.mutate(MoveSubIssueDocument, {input});
  return toOrder(confirmed(data.reprioritizeSubIssue?.issue));
}
