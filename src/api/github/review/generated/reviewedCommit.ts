/** Internal type. DO NOT USE DIRECTLY. */
export type Incremental<T> = T | { [P in keyof T]?: P extends ' $fragmentName' | '__typename' ? T[P] : never };
import type { DocumentTypeDecoration } from '@graphql-typed-document-node/core';
export type PullRequestReviewState =
  | 'APPROVED'
  | 'CHANGES_REQUESTED'
  | 'COMMENTED'
  | 'DISMISSED'
  | 'PENDING';

export type ReviewedCommitFragment = { state: PullRequestReviewState, body: string, commit: { oid: string } | null, comments: { totalCount: number, nodes: Array<{ replyTo: { id: string } | null } | null> | null } };

export class TypedDocumentString<TResult, TVariables>
  extends String
  implements DocumentTypeDecoration<TResult, TVariables>
{
  __apiType?: NonNullable<DocumentTypeDecoration<TResult, TVariables>['__apiType']>;
  private value: string;
  public __meta__?: Record<string, any> | undefined;

  constructor(value: string, __meta__?: Record<string, any> | undefined) {
    super(value);
    this.value = value;
    this.__meta__ = __meta__;
  }

  override toString(): string & DocumentTypeDecoration<TResult, TVariables> {
    return this.value;
  }
}
export const ReviewedCommitFragmentDoc = new TypedDocumentString(`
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
    `, {"fragmentName":"ReviewedCommit"}) as unknown as TypedDocumentString<ReviewedCommitFragment, unknown>;