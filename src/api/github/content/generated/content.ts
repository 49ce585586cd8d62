/** Internal type. DO NOT USE DIRECTLY. */
export type Incremental<T> = T | { [P in keyof T]?: P extends ' $fragmentName' | '__typename' ? T[P] : never };
import type { Operation as DocumentNode } from '../../transport/operation';
import { gql } from '../../transport/operation';
export type IssueState =
  | 'CLOSED'
  | 'OPEN';

export type IssueStateReason =
  | 'COMPLETED'
  | 'DUPLICATE'
  | 'NOT_PLANNED'
  | 'REOPENED';

export type PullRequestReviewDecision =
  | 'APPROVED'
  | 'CHANGES_REQUESTED'
  | 'REVIEW_REQUIRED';

export type PullRequestState =
  | 'CLOSED'
  | 'MERGED'
  | 'OPEN';

export type StatusState =
  | 'ERROR'
  | 'EXPECTED'
  | 'FAILURE'
  | 'PENDING'
  | 'SUCCESS';

export type PersonRowFragment = { id: string, login: string, avatarUrl?: string };

export type AssigneeRowFragment = (
  { id: string, login: string, avatarUrl?: string }
  & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
);

export type IssueRowFragment = (
  { id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, stateReason: IssueStateReason | null, issueState: IssueState, repository: { id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
      { id: string, login: string, avatarUrl?: string }
      & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
    ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, issueType?: { id: string, name: string } | null, parent?: { id: string, number: number, title: string, repository: { nameWithOwner: string } } | null, subIssuesSummary?: { completed: number, total: number }, issueDependenciesSummary?: { blockedBy: number }, closedByPullRequestsReferences?: { totalCount: number, nodes: Array<{ id: string, number: number, state: PullRequestState, isDraft: boolean } | null> | null } | null }
  & { __typename: 'Issue' }
);

export type PullRequestRowFragment = (
  { id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, isDraft: boolean, reviewDecision?: PullRequestReviewDecision | null, pullState: PullRequestState, author: { login: string } | null, repository: { id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
      { id: string, login: string, avatarUrl?: string }
      & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
    ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, statusCheckRollup?: { state: StatusState } | null }
  & { __typename: 'PullRequest' }
);

export type DraftRowFragment = (
  { id: string, title: string, createdAt: string, updatedAt: string, assignees: { nodes: Array<{ id: string, login: string, avatarUrl?: string } | null> | null } }
  & { __typename: 'DraftIssue' }
);

export const AssigneeRowFragmentDoc = gql`
    fragment AssigneeRow on Actor {
  __typename
  login
  avatarUrl(size: 96) @include(if: true)
  ... on Node {
    id
  }
}
    ` as unknown as DocumentNode<AssigneeRowFragment, unknown>;
export const IssueRowFragmentDoc = gql`
    fragment IssueRow on Issue {
  __typename
  id
  number
  title
  url
  createdAt
  updatedAt
  closedAt
  issueState: state
  stateReason
  repository {
    id
    nameWithOwner
  }
  milestone {
    id
    title
    dueOn
  }
  assignees: assignedActors(first: 10) {
    nodes {
      ...AssigneeRow
    }
  }
  labels(first: 100) {
    nodes {
      id
      name
      color
    }
  }
  issueType @include(if: true) {
    id
    name
  }
  parent @include(if: true) {
    id
    number
    title
    repository {
      nameWithOwner
    }
  }
  subIssuesSummary @include(if: true) {
    completed
    total
  }
  issueDependenciesSummary @include(if: true) {
    blockedBy
  }
  closedByPullRequestsReferences(first: 10, includeClosedPrs: true) @include(if: true) {
    totalCount
    nodes {
      id
      number
      state
      isDraft
    }
  }
}
    ` as unknown as DocumentNode<IssueRowFragment, unknown>;
export const PullRequestRowFragmentDoc = gql`
    fragment PullRequestRow on PullRequest {
  __typename
  id
  number
  title
  url
  createdAt
  updatedAt
  closedAt
  pullState: state
  isDraft
  author {
    login
  }
  repository {
    id
    nameWithOwner
  }
  milestone {
    id
    title
    dueOn
  }
  assignees: assignedActors(first: 10) {
    nodes {
      ...AssigneeRow
    }
  }
  labels(first: 100) {
    nodes {
      id
      name
      color
    }
  }
  reviewDecision @include(if: true)
  statusCheckRollup @include(if: true) {
    state
  }
}
    ` as unknown as DocumentNode<PullRequestRowFragment, unknown>;
export const PersonRowFragmentDoc = gql`
    fragment PersonRow on User {
  id
  login
  avatarUrl(size: 96) @include(if: true)
}
    ` as unknown as DocumentNode<PersonRowFragment, unknown>;
export const DraftRowFragmentDoc = gql`
    fragment DraftRow on DraftIssue {
  __typename
  id
  title
  createdAt
  updatedAt
  assignees(first: 10) {
    nodes {
      ...PersonRow
    }
  }
}
    ` as unknown as DocumentNode<DraftRowFragment, unknown>;