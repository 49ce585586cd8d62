import {nodeOfType, withoutHoles} from '../transport/answer';
import type {GitHubClient} from '../transport/client';
import {nodesOf} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {
  DeleteBranchDocument,
  HeadBranchDocument,
  UpdateBranchDocument,
} from './generated/branch';

interface HeadBranch {
  id: string;
  /** It was pushed to after the pull request closed. */
  hasLaterCommits: boolean;
  /** The number of an open pull request from or into it. */
  usedBy?: number;
}

/** Nothing once the branch is deleted. */
export async function fetchHeadBranch(
  github: Reader,
  id: string,
  name: string,
): Promise<HeadBranch | undefined> {
  const answer = await github.query(HeadBranchDocument, {id, name});
  const {headRef, headRefOid} = nodeOfType(withoutHoles(answer), 'PullRequest');
  if (!headRef) {
    return undefined;
  }
  const [openPull] = [
    ...nodesOf(headRef.associatedPullRequests),
    ...nodesOf(headRef.repository.pullRequests),
  ];
  return {
    id: headRef.id,
    hasLaterCommits: headRef.target?.oid !== headRefOid,
    usedBy: openPull?.number,
  };
}

/** Merges the base into the head, which unlike a rebase rewrites nobody's commits. */
export const sendBranchUpdate = (
  github: GitHubClient,
  pullRequestId: string,
  expectedHeadOid: string,
) =>
  github.mutate(UpdateBranchDocument, {
    input: {pullRequestId, expectedHeadOid},
  });

export const sendBranchDeletion = (github: GitHubClient, refId: string) =>
  github.mutate(DeleteBranchDocument, {input: {refId}});
