/** Internal type. DO NOT USE DIRECTLY. */
type Exact<T extends { [key: string]: unknown }> = { [K in keyof T]: T[K] };
/** Internal type. DO NOT USE DIRECTLY. */
export type Incremental<T> = T | { [P in keyof T]?: P extends ' $fragmentName' | '__typename' ? T[P] : never };
import type { DocumentTypeDecoration } from '@graphql-typed-document-node/core';
export type AddSubIssueInput = {
  clientMutationId?: string | null | undefined;
  issueId: string | number;
  replaceParent?: boolean | null | undefined;
  subIssueId?: string | number | null | undefined;
  subIssueUrl?: string | null | undefined;
};

export type IssueState =
  | 'CLOSED'
  | 'OPEN';

export type IssueStateReason =
  | 'COMPLETED'
  | 'DUPLICATE'
  | 'NOT_PLANNED'
  | 'REOPENED';

export type PullRequestState =
  | 'CLOSED'
  | 'MERGED'
  | 'OPEN';

export type RemoveSubIssueInput = {
  clientMutationId?: string | null | undefined;
  issueId: string | number;
  subIssueId: string | number;
};

export type RepositoryPermission =
  | 'ADMIN'
  | 'MAINTAIN'
  | 'MODERATE'
  | 'READ'
  | 'TRIAGE'
  | 'TRIAGE_PLUS'
  | 'WRITE';

export type AddSubIssueMutationVariables = Exact<{
  input: AddSubIssueInput;
}>;


export type AddSubIssueMutation = { change: { subject: (
      { body: string, bodyHTML?: string, viewerCanUpdate?: boolean, viewerCanClose?: boolean, viewerCanReopen?: boolean, viewerCanAssign?: boolean, viewerCanLabel?: boolean, viewerCanSetMilestone?: boolean, viewerCanSetFields?: boolean | null, viewerCanType?: boolean | null, id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, stateReason: IssueStateReason | null, issueState: IssueState, author: { login: string, avatarUrl?: string } | null, repository: { viewerPermission: RepositoryPermission | null, isArchived?: boolean, isInOrganization?: boolean, id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
          { id: string, login: string, avatarUrl?: string }
          & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
        ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, issueType?: { name: string } | null, parent?: { id: string, number: number, title: string, repository: { nameWithOwner: string } } | null, subIssuesSummary?: { completed: number, total: number }, issueDependenciesSummary?: { blockedBy: number }, closedByPullRequestsReferences?: { totalCount: number, nodes: Array<{ id: string, number: number, state: PullRequestState, isDraft: boolean } | null> | null } | null }
      & { __typename: 'Issue' }
    ) | null } | null };

export type RemoveSubIssueMutationVariables = Exact<{
  input: RemoveSubIssueInput;
}>;


export type RemoveSubIssueMutation = { change: { subject: (
      { body: string, bodyHTML?: string, viewerCanUpdate?: boolean, viewerCanClose?: boolean, viewerCanReopen?: boolean, viewerCanAssign?: boolean, viewerCanLabel?: boolean, viewerCanSetMilestone?: boolean, viewerCanSetFields?: boolean | null, viewerCanType?: boolean | null, id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, stateReason: IssueStateReason | null, issueState: IssueState, author: { login: string, avatarUrl?: string } | null, repository: { viewerPermission: RepositoryPermission | null, isArchived?: boolean, isInOrganization?: boolean, id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
          { id: string, login: string, avatarUrl?: string }
          & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
        ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, issueType?: { name: string } | null, parent?: { id: string, number: number, title: string, repository: { nameWithOwner: string } } | null, subIssuesSummary?: { completed: number, total: number }, issueDependenciesSummary?: { blockedBy: number }, closedByPullRequestsReferences?: { totalCount: number, nodes: Array<{ id: string, number: number, state: PullRequestState, isDraft: boolean } | null> | null } | null }
      & { __typename: 'Issue' }
    ) | null } | null };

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

export const AddSubIssueDocument = new TypedDocumentString(`
    mutation AddSubIssue($input: AddSubIssueInput!) {
  change: addSubIssue(input: $input) {
    subject: subIssue {
      ...IssueDetail
    }
  }
}
    fragment IssueDetail on Issue {
  ...IssueRow
  body
  bodyHTML @include(if: true)
  author {
    ...AuthorRow
  }
  repository {
    viewerPermission
    isArchived @include(if: true)
    isInOrganization @include(if: true)
  }
  viewerCanUpdate @include(if: true)
  viewerCanClose @include(if: true)
  viewerCanReopen @include(if: true)
  viewerCanAssign @include(if: true)
  viewerCanLabel @include(if: true)
  viewerCanSetMilestone @include(if: true)
  viewerCanSetFields @include(if: true)
  viewerCanType @include(if: true)
}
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
fragment AssigneeRow on Actor {
  __typename
  login
  avatarUrl(size: 96) @include(if: true)
  ... on Node {
    id
  }
}
fragment AuthorRow on Actor {
  login
  avatarUrl(size: 96) @include(if: true)
}`) as unknown as TypedDocumentString<AddSubIssueMutation, AddSubIssueMutationVariables>;
export const RemoveSubIssueDocument = new TypedDocumentString(`
    mutation RemoveSubIssue($input: RemoveSubIssueInput!) {
  change: removeSubIssue(input: $input) {
    subject: subIssue {
      ...IssueDetail
    }
  }
}
    fragment IssueDetail on Issue {
  ...IssueRow
  body
  bodyHTML @include(if: true)
  author {
    ...AuthorRow
  }
  repository {
    viewerPermission
    isArchived @include(if: true)
    isInOrganization @include(if: true)
  }
  viewerCanUpdate @include(if: true)
  viewerCanClose @include(if: true)
  viewerCanReopen @include(if: true)
  viewerCanAssign @include(if: true)
  viewerCanLabel @include(if: true)
  viewerCanSetMilestone @include(if: true)
  viewerCanSetFields @include(if: true)
  viewerCanType @include(if: true)
}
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
fragment AssigneeRow on Actor {
  __typename
  login
  avatarUrl(size: 96) @include(if: true)
  ... on Node {
    id
  }
}
fragment AuthorRow on Actor {
  login
  avatarUrl(size: 96) @include(if: true)
}`) as unknown as TypedDocumentString<RemoveSubIssueMutation, RemoveSubIssueMutationVariables>;