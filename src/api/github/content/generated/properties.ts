/** Internal type. DO NOT USE DIRECTLY. */
type Exact<T extends { [key: string]: unknown }> = { [K in keyof T]: T[K] };
/** Internal type. DO NOT USE DIRECTLY. */
export type Incremental<T> = T | { [P in keyof T]?: P extends ' $fragmentName' | '__typename' ? T[P] : never };
import type { Operation as DocumentNode } from '../../transport/operation';
import { gql } from '../../transport/operation';
import { PlainPullRequestDetailFragmentDoc, PullRequestDetailFragmentDoc, AuthorRowFragmentDoc, PlainIssueDetailFragmentDoc, IssueDetailFragmentDoc } from './detail';
import { PullRequestRowFragmentDoc, AssigneeRowFragmentDoc, IssueRowFragmentDoc } from './content';
import { CountedReactionsFragmentDoc } from '../../conversation/generated/reactions';
export type AddAssigneesToAssignableInput = {
  agentAssignment?: AgentAssignmentInput | null | undefined;
  assignableId: string | number;
  assigneeIds?: Array<string | number> | null | undefined;
  assignees?: Array<AssigneeUpdateInput> | null | undefined;
  clientMutationId?: string | null | undefined;
};

export type AddLabelsToLabelableInput = {
  clientMutationId?: string | null | undefined;
  labelIds?: Array<string | number> | null | undefined;
  labelableId: string | number;
  labels?: Array<LabelUpdateInput> | null | undefined;
};

export type AgentAssignmentInput = {
  baseRef?: string | null | undefined;
  customAgent?: string | null | undefined;
  customInstructions?: string | null | undefined;
  targetRepositoryId?: string | number | null | undefined;
};

export type AssigneeUpdateInput = {
  actorId: string | number;
  confidence?: IssueEventConfidenceLevel | null | undefined;
  rationale?: string | null | undefined;
  suggest?: boolean | null | undefined;
};

export type CloseIssueInput = {
  clientMutationId?: string | null | undefined;
  confidence?: IssueEventConfidenceLevel | null | undefined;
  duplicateIssueId?: string | number | null | undefined;
  isSuggestion?: boolean | null | undefined;
  issueId: string | number;
  rationale?: string | null | undefined;
  stateReason?: IssueClosedStateReason | null | undefined;
};

export type ClosePullRequestInput = {
  clientMutationId?: string | null | undefined;
  pullRequestId: string | number;
};

export type IssueClosedStateReason =
  | 'COMPLETED'
  | 'DUPLICATE'
  | 'NOT_PLANNED';

export type IssueEventConfidenceLevel =
  | 'HIGH'
  | 'LOW'
  | 'MEDIUM';

export type IssueState =
  | 'CLOSED'
  | 'OPEN';

export type IssueStateReason =
  | 'COMPLETED'
  | 'DUPLICATE'
  | 'NOT_PLANNED'
  | 'REOPENED';

export type LabelUpdateInput = {
  confidence?: IssueEventConfidenceLevel | null | undefined;
  labelId: string | number;
  rationale?: string | null | undefined;
  suggest?: boolean | null | undefined;
};

export type PullRequestReviewDecision =
  | 'APPROVED'
  | 'CHANGES_REQUESTED'
  | 'REVIEW_REQUIRED';

export type PullRequestState =
  | 'CLOSED'
  | 'MERGED'
  | 'OPEN';

export type ReactionContent =
  | 'CONFUSED'
  | 'EYES'
  | 'HEART'
  | 'HOORAY'
  | 'LAUGH'
  | 'ROCKET'
  | 'THUMBS_DOWN'
  | 'THUMBS_UP';

export type RemoveAssigneesFromAssignableInput = {
  assignableId: string | number;
  assigneeIds: Array<string | number>;
  clientMutationId?: string | null | undefined;
};

export type RemoveLabelsFromLabelableInput = {
  clientMutationId?: string | null | undefined;
  labelIds: Array<string | number>;
  labelableId: string | number;
};

export type ReopenIssueInput = {
  clientMutationId?: string | null | undefined;
  issueId: string | number;
};

export type ReopenPullRequestInput = {
  clientMutationId?: string | null | undefined;
  pullRequestId: string | number;
};

export type RepositoryPermission =
  | 'ADMIN'
  | 'MAINTAIN'
  | 'MODERATE'
  | 'READ'
  | 'TRIAGE'
  | 'TRIAGE_PLUS'
  | 'WRITE';

export type StatusState =
  | 'ERROR'
  | 'EXPECTED'
  | 'FAILURE'
  | 'PENDING'
  | 'SUCCESS';

export type UpdateIssueIssueTypeInput = {
  clientMutationId?: string | null | undefined;
  issueId: string | number;
  issueTypeId?: string | number | null | undefined;
};

export type AddAssigneesMutationVariables = Exact<{
  input: AddAssigneesToAssignableInput;
}>;


export type AddAssigneesMutation = { change: { subject:
      | (
        { bodyHTML?: string, body: string, viewerCanUpdate?: boolean, viewerCanClose?: boolean, viewerCanReopen?: boolean, viewerCanAssign?: boolean, viewerCanLabel?: boolean, viewerCanSetMilestone?: boolean, viewerCanSetFields?: boolean | null, viewerCanType?: boolean | null, id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, stateReason: IssueStateReason | null, viewerCanReact?: boolean, issueState: IssueState, author: { login: string, avatarUrl?: string } | null, repository: { viewerPermission: RepositoryPermission | null, isArchived?: boolean, isInOrganization?: boolean, id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
            { id: string, login: string, avatarUrl?: string }
            & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
          ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, issueType?: { id: string, name: string } | null, parent?: { id: string, number: number, title: string, repository: { nameWithOwner: string } } | null, subIssuesSummary?: { completed: number, total: number }, issueDependenciesSummary?: { blockedBy: number }, closedByPullRequestsReferences?: { totalCount: number, nodes: Array<{ id: string, number: number, state: PullRequestState, isDraft: boolean } | null> | null } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
        & { __typename: 'Issue' }
      )
      | (
        { bodyHTML?: string, body: string, viewerCanUpdate?: boolean, viewerCanClose?: boolean, viewerCanReopen?: boolean, viewerCanAssign?: boolean, viewerCanLabel?: boolean, id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, isDraft: boolean, reviewDecision?: PullRequestReviewDecision | null, viewerCanReact?: boolean, pullState: PullRequestState, author: { login: string, avatarUrl?: string } | null, repository: { viewerPermission: RepositoryPermission | null, isArchived?: boolean, id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
            { id: string, login: string, avatarUrl?: string }
            & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
          ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, statusCheckRollup?: { state: StatusState } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
        & { __typename: 'PullRequest' }
      )
     | null } | null };

export type RemoveAssigneesMutationVariables = Exact<{
  input: RemoveAssigneesFromAssignableInput;
}>;


export type RemoveAssigneesMutation = { change: { subject:
      | (
        { bodyHTML?: string, body: string, viewerCanUpdate?: boolean, viewerCanClose?: boolean, viewerCanReopen?: boolean, viewerCanAssign?: boolean, viewerCanLabel?: boolean, viewerCanSetMilestone?: boolean, viewerCanSetFields?: boolean | null, viewerCanType?: boolean | null, id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, stateReason: IssueStateReason | null, viewerCanReact?: boolean, issueState: IssueState, author: { login: string, avatarUrl?: string } | null, repository: { viewerPermission: RepositoryPermission | null, isArchived?: boolean, isInOrganization?: boolean, id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
            { id: string, login: string, avatarUrl?: string }
            & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
          ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, issueType?: { id: string, name: string } | null, parent?: { id: string, number: number, title: string, repository: { nameWithOwner: string } } | null, subIssuesSummary?: { completed: number, total: number }, issueDependenciesSummary?: { blockedBy: number }, closedByPullRequestsReferences?: { totalCount: number, nodes: Array<{ id: string, number: number, state: PullRequestState, isDraft: boolean } | null> | null } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
        & { __typename: 'Issue' }
      )
      | (
        { bodyHTML?: string, body: string, viewerCanUpdate?: boolean, viewerCanClose?: boolean, viewerCanReopen?: boolean, viewerCanAssign?: boolean, viewerCanLabel?: boolean, id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, isDraft: boolean, reviewDecision?: PullRequestReviewDecision | null, viewerCanReact?: boolean, pullState: PullRequestState, author: { login: string, avatarUrl?: string } | null, repository: { viewerPermission: RepositoryPermission | null, isArchived?: boolean, id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
            { id: string, login: string, avatarUrl?: string }
            & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
          ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, statusCheckRollup?: { state: StatusState } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
        & { __typename: 'PullRequest' }
      )
     | null } | null };

export type AddLabelsMutationVariables = Exact<{
  input: AddLabelsToLabelableInput;
}>;


export type AddLabelsMutation = { change: { subject:
      | { __typename: 'Discussion' }
      | (
        { bodyHTML?: string, body: string, viewerCanUpdate?: boolean, viewerCanClose?: boolean, viewerCanReopen?: boolean, viewerCanAssign?: boolean, viewerCanLabel?: boolean, viewerCanSetMilestone?: boolean, viewerCanSetFields?: boolean | null, viewerCanType?: boolean | null, id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, stateReason: IssueStateReason | null, viewerCanReact?: boolean, issueState: IssueState, author: { login: string, avatarUrl?: string } | null, repository: { viewerPermission: RepositoryPermission | null, isArchived?: boolean, isInOrganization?: boolean, id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
            { id: string, login: string, avatarUrl?: string }
            & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
          ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, issueType?: { id: string, name: string } | null, parent?: { id: string, number: number, title: string, repository: { nameWithOwner: string } } | null, subIssuesSummary?: { completed: number, total: number }, issueDependenciesSummary?: { blockedBy: number }, closedByPullRequestsReferences?: { totalCount: number, nodes: Array<{ id: string, number: number, state: PullRequestState, isDraft: boolean } | null> | null } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
        & { __typename: 'Issue' }
      )
      | (
        { bodyHTML?: string, body: string, viewerCanUpdate?: boolean, viewerCanClose?: boolean, viewerCanReopen?: boolean, viewerCanAssign?: boolean, viewerCanLabel?: boolean, id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, isDraft: boolean, reviewDecision?: PullRequestReviewDecision | null, viewerCanReact?: boolean, pullState: PullRequestState, author: { login: string, avatarUrl?: string } | null, repository: { viewerPermission: RepositoryPermission | null, isArchived?: boolean, id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
            { id: string, login: string, avatarUrl?: string }
            & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
          ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, statusCheckRollup?: { state: StatusState } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
        & { __typename: 'PullRequest' }
      )
     | null } | null };

export type RemoveLabelsMutationVariables = Exact<{
  input: RemoveLabelsFromLabelableInput;
}>;


export type RemoveLabelsMutation = { change: { subject:
      | { __typename: 'Discussion' }
      | (
        { bodyHTML?: string, body: string, viewerCanUpdate?: boolean, viewerCanClose?: boolean, viewerCanReopen?: boolean, viewerCanAssign?: boolean, viewerCanLabel?: boolean, viewerCanSetMilestone?: boolean, viewerCanSetFields?: boolean | null, viewerCanType?: boolean | null, id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, stateReason: IssueStateReason | null, viewerCanReact?: boolean, issueState: IssueState, author: { login: string, avatarUrl?: string } | null, repository: { viewerPermission: RepositoryPermission | null, isArchived?: boolean, isInOrganization?: boolean, id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
            { id: string, login: string, avatarUrl?: string }
            & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
          ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, issueType?: { id: string, name: string } | null, parent?: { id: string, number: number, title: string, repository: { nameWithOwner: string } } | null, subIssuesSummary?: { completed: number, total: number }, issueDependenciesSummary?: { blockedBy: number }, closedByPullRequestsReferences?: { totalCount: number, nodes: Array<{ id: string, number: number, state: PullRequestState, isDraft: boolean } | null> | null } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
        & { __typename: 'Issue' }
      )
      | (
        { bodyHTML?: string, body: string, viewerCanUpdate?: boolean, viewerCanClose?: boolean, viewerCanReopen?: boolean, viewerCanAssign?: boolean, viewerCanLabel?: boolean, id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, isDraft: boolean, reviewDecision?: PullRequestReviewDecision | null, viewerCanReact?: boolean, pullState: PullRequestState, author: { login: string, avatarUrl?: string } | null, repository: { viewerPermission: RepositoryPermission | null, isArchived?: boolean, id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
            { id: string, login: string, avatarUrl?: string }
            & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
          ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, statusCheckRollup?: { state: StatusState } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
        & { __typename: 'PullRequest' }
      )
     | null } | null };

export type SetIssueTypeMutationVariables = Exact<{
  input: UpdateIssueIssueTypeInput;
}>;


export type SetIssueTypeMutation = { change: { subject: (
      { bodyHTML?: string, body: string, viewerCanUpdate?: boolean, viewerCanClose?: boolean, viewerCanReopen?: boolean, viewerCanAssign?: boolean, viewerCanLabel?: boolean, viewerCanSetMilestone?: boolean, viewerCanSetFields?: boolean | null, viewerCanType?: boolean | null, id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, stateReason: IssueStateReason | null, viewerCanReact?: boolean, issueState: IssueState, author: { login: string, avatarUrl?: string } | null, repository: { viewerPermission: RepositoryPermission | null, isArchived?: boolean, isInOrganization?: boolean, id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
          { id: string, login: string, avatarUrl?: string }
          & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
        ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, issueType?: { id: string, name: string } | null, parent?: { id: string, number: number, title: string, repository: { nameWithOwner: string } } | null, subIssuesSummary?: { completed: number, total: number }, issueDependenciesSummary?: { blockedBy: number }, closedByPullRequestsReferences?: { totalCount: number, nodes: Array<{ id: string, number: number, state: PullRequestState, isDraft: boolean } | null> | null } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
      & { __typename: 'Issue' }
    ) | null } | null };

export type CloseIssueMutationVariables = Exact<{
  input: CloseIssueInput;
}>;


export type CloseIssueMutation = { change: { subject: (
      { bodyHTML?: string, body: string, viewerCanUpdate?: boolean, viewerCanClose?: boolean, viewerCanReopen?: boolean, viewerCanAssign?: boolean, viewerCanLabel?: boolean, viewerCanSetMilestone?: boolean, viewerCanSetFields?: boolean | null, viewerCanType?: boolean | null, id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, stateReason: IssueStateReason | null, viewerCanReact?: boolean, issueState: IssueState, author: { login: string, avatarUrl?: string } | null, repository: { viewerPermission: RepositoryPermission | null, isArchived?: boolean, isInOrganization?: boolean, id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
          { id: string, login: string, avatarUrl?: string }
          & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
        ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, issueType?: { id: string, name: string } | null, parent?: { id: string, number: number, title: string, repository: { nameWithOwner: string } } | null, subIssuesSummary?: { completed: number, total: number }, issueDependenciesSummary?: { blockedBy: number }, closedByPullRequestsReferences?: { totalCount: number, nodes: Array<{ id: string, number: number, state: PullRequestState, isDraft: boolean } | null> | null } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
      & { __typename: 'Issue' }
    ) | null } | null };

export type ReopenIssueMutationVariables = Exact<{
  input: ReopenIssueInput;
}>;


export type ReopenIssueMutation = { change: { subject: (
      { bodyHTML?: string, body: string, viewerCanUpdate?: boolean, viewerCanClose?: boolean, viewerCanReopen?: boolean, viewerCanAssign?: boolean, viewerCanLabel?: boolean, viewerCanSetMilestone?: boolean, viewerCanSetFields?: boolean | null, viewerCanType?: boolean | null, id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, stateReason: IssueStateReason | null, viewerCanReact?: boolean, issueState: IssueState, author: { login: string, avatarUrl?: string } | null, repository: { viewerPermission: RepositoryPermission | null, isArchived?: boolean, isInOrganization?: boolean, id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
          { id: string, login: string, avatarUrl?: string }
          & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
        ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, issueType?: { id: string, name: string } | null, parent?: { id: string, number: number, title: string, repository: { nameWithOwner: string } } | null, subIssuesSummary?: { completed: number, total: number }, issueDependenciesSummary?: { blockedBy: number }, closedByPullRequestsReferences?: { totalCount: number, nodes: Array<{ id: string, number: number, state: PullRequestState, isDraft: boolean } | null> | null } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
      & { __typename: 'Issue' }
    ) | null } | null };

export type ClosePullRequestMutationVariables = Exact<{
  input: ClosePullRequestInput;
}>;


export type ClosePullRequestMutation = { change: { subject: (
      { bodyHTML?: string, body: string, viewerCanUpdate?: boolean, viewerCanClose?: boolean, viewerCanReopen?: boolean, viewerCanAssign?: boolean, viewerCanLabel?: boolean, id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, isDraft: boolean, reviewDecision?: PullRequestReviewDecision | null, viewerCanReact?: boolean, pullState: PullRequestState, author: { login: string, avatarUrl?: string } | null, repository: { viewerPermission: RepositoryPermission | null, isArchived?: boolean, id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
          { id: string, login: string, avatarUrl?: string }
          & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
        ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, statusCheckRollup?: { state: StatusState } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
      & { __typename: 'PullRequest' }
    ) | null } | null };

export type ReopenPullRequestMutationVariables = Exact<{
  input: ReopenPullRequestInput;
}>;


export type ReopenPullRequestMutation = { change: { subject: (
      { bodyHTML?: string, body: string, viewerCanUpdate?: boolean, viewerCanClose?: boolean, viewerCanReopen?: boolean, viewerCanAssign?: boolean, viewerCanLabel?: boolean, id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, isDraft: boolean, reviewDecision?: PullRequestReviewDecision | null, viewerCanReact?: boolean, pullState: PullRequestState, author: { login: string, avatarUrl?: string } | null, repository: { viewerPermission: RepositoryPermission | null, isArchived?: boolean, id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
          { id: string, login: string, avatarUrl?: string }
          & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
        ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, statusCheckRollup?: { state: StatusState } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
      & { __typename: 'PullRequest' }
    ) | null } | null };


export const AddAssigneesDocument = gql`
    mutation AddAssignees($input: AddAssigneesToAssignableInput!) {
  change: addAssigneesToAssignable(input: $input) {
    subject: assignable {
      __typename
      ...IssueDetail
      ...PullRequestDetail
    }
  }
}
    ${IssueDetailFragmentDoc}
${PlainIssueDetailFragmentDoc}
${IssueRowFragmentDoc}
${AssigneeRowFragmentDoc}
${CountedReactionsFragmentDoc}
${AuthorRowFragmentDoc}
${PullRequestDetailFragmentDoc}
${PlainPullRequestDetailFragmentDoc}
${PullRequestRowFragmentDoc}` as unknown as DocumentNode<AddAssigneesMutation, AddAssigneesMutationVariables>;
export const RemoveAssigneesDocument = gql`
    mutation RemoveAssignees($input: RemoveAssigneesFromAssignableInput!) {
  change: removeAssigneesFromAssignable(input: $input) {
    subject: assignable {
      __typename
      ...IssueDetail
      ...PullRequestDetail
    }
  }
}
    ${IssueDetailFragmentDoc}
${PlainIssueDetailFragmentDoc}
${IssueRowFragmentDoc}
${AssigneeRowFragmentDoc}
${CountedReactionsFragmentDoc}
${AuthorRowFragmentDoc}
${PullRequestDetailFragmentDoc}
${PlainPullRequestDetailFragmentDoc}
${PullRequestRowFragmentDoc}` as unknown as DocumentNode<RemoveAssigneesMutation, RemoveAssigneesMutationVariables>;
export const AddLabelsDocument = gql`
    mutation AddLabels($input: AddLabelsToLabelableInput!) {
  change: addLabelsToLabelable(input: $input) {
    subject: labelable {
      __typename
      ...IssueDetail
      ...PullRequestDetail
    }
  }
}
    ${IssueDetailFragmentDoc}
${PlainIssueDetailFragmentDoc}
${IssueRowFragmentDoc}
${AssigneeRowFragmentDoc}
${CountedReactionsFragmentDoc}
${AuthorRowFragmentDoc}
${PullRequestDetailFragmentDoc}
${PlainPullRequestDetailFragmentDoc}
${PullRequestRowFragmentDoc}` as unknown as DocumentNode<AddLabelsMutation, AddLabelsMutationVariables>;
export const RemoveLabelsDocument = gql`
    mutation RemoveLabels($input: RemoveLabelsFromLabelableInput!) {
  change: removeLabelsFromLabelable(input: $input) {
    subject: labelable {
      __typename
      ...IssueDetail
      ...PullRequestDetail
    }
  }
}
    ${IssueDetailFragmentDoc}
${PlainIssueDetailFragmentDoc}
${IssueRowFragmentDoc}
${AssigneeRowFragmentDoc}
${CountedReactionsFragmentDoc}
${AuthorRowFragmentDoc}
${PullRequestDetailFragmentDoc}
${PlainPullRequestDetailFragmentDoc}
${PullRequestRowFragmentDoc}` as unknown as DocumentNode<RemoveLabelsMutation, RemoveLabelsMutationVariables>;
export const SetIssueTypeDocument = gql`
    mutation SetIssueType($input: UpdateIssueIssueTypeInput!) {
  change: updateIssueIssueType(input: $input) {
    subject: issue {
      ...IssueDetail
    }
  }
}
    ${IssueDetailFragmentDoc}
${PlainIssueDetailFragmentDoc}
${IssueRowFragmentDoc}
${AssigneeRowFragmentDoc}
${CountedReactionsFragmentDoc}
${AuthorRowFragmentDoc}` as unknown as DocumentNode<SetIssueTypeMutation, SetIssueTypeMutationVariables>;
export const CloseIssueDocument = gql`
    mutation CloseIssue($input: CloseIssueInput!) {
  change: closeIssue(input: $input) {
    subject: issue {
      ...IssueDetail
    }
  }
}
    ${IssueDetailFragmentDoc}
${PlainIssueDetailFragmentDoc}
${IssueRowFragmentDoc}
${AssigneeRowFragmentDoc}
${CountedReactionsFragmentDoc}
${AuthorRowFragmentDoc}` as unknown as DocumentNode<CloseIssueMutation, CloseIssueMutationVariables>;
export const ReopenIssueDocument = gql`
    mutation ReopenIssue($input: ReopenIssueInput!) {
  change: reopenIssue(input: $input) {
    subject: issue {
      ...IssueDetail
    }
  }
}
    ${IssueDetailFragmentDoc}
${PlainIssueDetailFragmentDoc}
${IssueRowFragmentDoc}
${AssigneeRowFragmentDoc}
${CountedReactionsFragmentDoc}
${AuthorRowFragmentDoc}` as unknown as DocumentNode<ReopenIssueMutation, ReopenIssueMutationVariables>;
export const ClosePullRequestDocument = gql`
    mutation ClosePullRequest($input: ClosePullRequestInput!) {
  change: closePullRequest(input: $input) {
    subject: pullRequest {
      ...PullRequestDetail
    }
  }
}
    ${PullRequestDetailFragmentDoc}
${PlainPullRequestDetailFragmentDoc}
${PullRequestRowFragmentDoc}
${AssigneeRowFragmentDoc}
${CountedReactionsFragmentDoc}
${AuthorRowFragmentDoc}` as unknown as DocumentNode<ClosePullRequestMutation, ClosePullRequestMutationVariables>;
export const ReopenPullRequestDocument = gql`
    mutation ReopenPullRequest($input: ReopenPullRequestInput!) {
  change: reopenPullRequest(input: $input) {
    subject: pullRequest {
      ...PullRequestDetail
    }
  }
}
    ${PullRequestDetailFragmentDoc}
${PlainPullRequestDetailFragmentDoc}
${PullRequestRowFragmentDoc}
${AssigneeRowFragmentDoc}
${CountedReactionsFragmentDoc}
${AuthorRowFragmentDoc}` as unknown as DocumentNode<ReopenPullRequestMutation, ReopenPullRequestMutationVariables>;