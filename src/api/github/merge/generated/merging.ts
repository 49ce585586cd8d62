/** Internal type. DO NOT USE DIRECTLY. */
type Exact<T extends { [key: string]: unknown }> = { [K in keyof T]: T[K] };
/** Internal type. DO NOT USE DIRECTLY. */
export type Incremental<T> = T | { [P in keyof T]?: P extends ' $fragmentName' | '__typename' ? T[P] : never };
import type { Operation as DocumentNode } from '../../transport/operation';
import { gql } from '../../transport/operation';
export type ConvertPullRequestToDraftInput = {
  clientMutationId?: string | null | undefined;
  pullRequestId: string | number;
};

export type DequeuePullRequestInput = {
  clientMutationId?: string | null | undefined;
  id: string | number;
};

export type DisablePullRequestAutoMergeInput = {
  clientMutationId?: string | null | undefined;
  includeStack?: boolean | null | undefined;
  pullRequestId: string | number;
};

export type EnablePullRequestAutoMergeInput = {
  authorEmail?: string | null | undefined;
  clientMutationId?: string | null | undefined;
  commitBody?: string | null | undefined;
  commitHeadline?: string | null | undefined;
  expectedHeadOid?: string | null | undefined;
  includeStack?: boolean | null | undefined;
  mergeMethod?: PullRequestMergeMethod | null | undefined;
  pullRequestId: string | number;
};

export type EnqueuePullRequestInput = {
  clientMutationId?: string | null | undefined;
  expectedHeadOid?: string | null | undefined;
  jump?: boolean | null | undefined;
  pullRequestId: string | number;
};

export type MarkPullRequestReadyForReviewInput = {
  clientMutationId?: string | null | undefined;
  pullRequestId: string | number;
};

export type MergePullRequestInput = {
  authorEmail?: string | null | undefined;
  clientMutationId?: string | null | undefined;
  commitBody?: string | null | undefined;
  commitHeadline?: string | null | undefined;
  expectedHeadOid?: string | null | undefined;
  mergeMethod?: PullRequestMergeMethod | null | undefined;
  pullRequestId: string | number;
};

export type PullRequestMergeMethod =
  | 'MERGE'
  | 'REBASE'
  | 'SQUASH';

export type MergeMutationVariables = Exact<{
  input: MergePullRequestInput;
}>;


export type MergeMutation = { mergePullRequest: { clientMutationId: string | null } | null };

export type EnableAutoMergeMutationVariables = Exact<{
  input: EnablePullRequestAutoMergeInput;
}>;


export type EnableAutoMergeMutation = { enablePullRequestAutoMerge: { clientMutationId: string | null } | null };

export type DisableAutoMergeMutationVariables = Exact<{
  input: DisablePullRequestAutoMergeInput;
}>;


export type DisableAutoMergeMutation = { disablePullRequestAutoMerge: { clientMutationId: string | null } | null };

export type EnqueueMutationVariables = Exact<{
  input: EnqueuePullRequestInput;
}>;


export type EnqueueMutation = { enqueuePullRequest: { clientMutationId: string | null } | null };

export type DequeueMutationVariables = Exact<{
  input: DequeuePullRequestInput;
}>;


export type DequeueMutation = { dequeuePullRequest: { clientMutationId: string | null } | null };

export type MarkReadyMutationVariables = Exact<{
  input: MarkPullRequestReadyForReviewInput;
}>;


export type MarkReadyMutation = { markPullRequestReadyForReview: { clientMutationId: string | null } | null };

export type ConvertToDraftMutationVariables = Exact<{
  input: ConvertPullRequestToDraftInput;
}>;


export type ConvertToDraftMutation = { convertPullRequestToDraft: { clientMutationId: string | null } | null };


export const MergeDocument = gql`
    mutation Merge($input: MergePullRequestInput!) {
  mergePullRequest(input: $input) {
    clientMutationId
  }
}
    ` as unknown as DocumentNode<MergeMutation, MergeMutationVariables>;
export const EnableAutoMergeDocument = gql`
    mutation EnableAutoMerge($input: EnablePullRequestAutoMergeInput!) {
  enablePullRequestAutoMerge(input: $input) {
    clientMutationId
  }
}
    ` as unknown as DocumentNode<EnableAutoMergeMutation, EnableAutoMergeMutationVariables>;
export const DisableAutoMergeDocument = gql`
    mutation DisableAutoMerge($input: DisablePullRequestAutoMergeInput!) {
  disablePullRequestAutoMerge(input: $input) {
    clientMutationId
  }
}
    ` as unknown as DocumentNode<DisableAutoMergeMutation, DisableAutoMergeMutationVariables>;
export const EnqueueDocument = gql`
    mutation Enqueue($input: EnqueuePullRequestInput!) {
  enqueuePullRequest(input: $input) {
    clientMutationId
  }
}
    ` as unknown as DocumentNode<EnqueueMutation, EnqueueMutationVariables>;
export const DequeueDocument = gql`
    mutation Dequeue($input: DequeuePullRequestInput!) {
  dequeuePullRequest(input: $input) {
    clientMutationId
  }
}
    ` as unknown as DocumentNode<DequeueMutation, DequeueMutationVariables>;
export const MarkReadyDocument = gql`
    mutation MarkReady($input: MarkPullRequestReadyForReviewInput!) {
  markPullRequestReadyForReview(input: $input) {
    clientMutationId
  }
}
    ` as unknown as DocumentNode<MarkReadyMutation, MarkReadyMutationVariables>;
export const ConvertToDraftDocument = gql`
    mutation ConvertToDraft($input: ConvertPullRequestToDraftInput!) {
  convertPullRequestToDraft(input: $input) {
    clientMutationId
  }
}
    ` as unknown as DocumentNode<ConvertToDraftMutation, ConvertToDraftMutationVariables>;