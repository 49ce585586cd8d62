/** Internal type. DO NOT USE DIRECTLY. */
export type Incremental<T> = T | { [P in keyof T]?: P extends ' $fragmentName' | '__typename' ? T[P] : never };
import type { Operation as DocumentNode } from '../../transport/operation';
import { gql } from '../../transport/operation';
export type PullRequestReviewState =
  | 'APPROVED'
  | 'CHANGES_REQUESTED'
  | 'COMMENTED'
  | 'DISMISSED'
  | 'PENDING';

export type ReviewedCommitFragment = { state: PullRequestReviewState, body: string, commit: { oid: string } | null, comments: { totalCount: number, nodes: Array<{ replyTo: { id: string } | null } | null> | null } };

export const ReviewedCommitFragmentDoc = gql`
    fragment ReviewedCommit on PullRequestReview {
  state
  body
  commit {
    oid
  }
  comments(first: 1) {
    totalCount
    nodes {
      replyTo {
        id
      }
    }
  }
}
    ` as unknown as DocumentNode<ReviewedCommitFragment, unknown>;