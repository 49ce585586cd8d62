/** Internal type. DO NOT USE DIRECTLY. */
type Exact<T extends { [key: string]: unknown }> = { [K in keyof T]: T[K] };
/** Internal type. DO NOT USE DIRECTLY. */
export type Incremental<T> = T | { [P in keyof T]?: P extends ' $fragmentName' | '__typename' ? T[P] : never };
import type { Operation as DocumentNode } from '../../transport/operation';
import { gql } from '../../transport/operation';
import { AuthorRowFragmentDoc } from '../../content/generated/detail';
import { UncountedReactionsFragmentDoc, CountedReactionsFragmentDoc } from './reactions';
export type PullRequestReviewCommentState =
  | 'PENDING'
  | 'SUBMITTED';

export type PullRequestReviewEvent =
  | 'APPROVE'
  | 'COMMENT'
  | 'DISMISS'
  | 'REQUEST_CHANGES';

export type PullRequestReviewState =
  | 'APPROVED'
  | 'CHANGES_REQUESTED'
  | 'COMMENTED'
  | 'DISMISSED'
  | 'PENDING';

export type ReactionContent =
  | 'CONFUSED'
  | 'EYES'
  | 'HEART'
  | 'HOORAY'
  | 'LAUGH'
  | 'ROCKET'
  | 'THUMBS_DOWN'
  | 'THUMBS_UP';

export type CommentPartsFragment = { id: string, body: string, bodyHTML?: string, createdAt: string, lastEditedAt: string | null, viewerDidAuthor: boolean, author: { login: string, avatarUrl?: string } | null };

export type IssueCommentPartsFragment = (
  { url: string, viewerCanUpdate?: boolean, viewerCanDelete?: boolean, minimizedReason: string | null, id: string, body: string, bodyHTML?: string, createdAt: string, lastEditedAt: string | null, viewerDidAuthor: boolean, viewerCanReact?: boolean, author: { login: string, avatarUrl?: string } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
  & { __typename: 'IssueComment' }
);

export type ReviewPartsFragment = (
  { url: string, viewerCanUpdate?: boolean, minimizedReason: string | null, state: PullRequestReviewState, submittedAt: string | null, id: string, body: string, bodyHTML?: string, createdAt: string, lastEditedAt: string | null, viewerDidAuthor: boolean, viewerCanReact?: boolean, commit: { oid: string } | null, author: { login: string, avatarUrl?: string } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
  & { __typename: 'PullRequestReview' }
);

export type LineCommentPartsFragment = (
  { url: string, viewerCanUpdate?: boolean, viewerCanDelete?: boolean, minimizedReason: string | null, id: string, body: string, bodyHTML?: string, createdAt: string, lastEditedAt: string | null, viewerDidAuthor: boolean, viewerCanReact?: boolean, lineCommentState: PullRequestReviewCommentState, author: { login: string, avatarUrl?: string } | null, reactionGroups: Array<{ content: ReactionContent, createdAt: string | null, viewerHasReacted: boolean }> | null }
  & { __typename: 'PullRequestReviewComment' }
);

export type OneCommentQueryVariables = Exact<{
  id: string | number;
}>;


export type OneCommentQuery = { node:
    | { __typename: 'AddedToMergeQueueEvent' | 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'AddedToStackEvent' | 'App' | 'AssignedEvent' | 'AutoMergeDisabledEvent' | 'AutoMergeEnabledEvent' | 'AutoRebaseEnabledEvent' | 'AutoSquashEnabledEvent' | 'AutomaticBaseChangeFailedEvent' | 'AutomaticBaseChangeSucceededEvent' | 'BaseRefChangedEvent' | 'BaseRefDeletedEvent' | 'BaseRefForcePushedEvent' | 'Blob' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' }
    | { __typename: 'Bot' | 'BranchProtectionRule' | 'BypassForcePushAllowance' | 'BypassPullRequestAllowance' | 'CWE' | 'CheckRun' | 'CheckSuite' | 'ClosedEvent' | 'CodeOfConduct' | 'CommentDeletedEvent' | 'Commit' | 'CommitComment' | 'CommitCommentThread' | 'Comparison' | 'ConnectedEvent' | 'ConvertToDraftEvent' | 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' }
    | { __typename: 'DemilestonedEvent' | 'DependencyGraphManifest' | 'DeployKey' | 'DeployedEvent' | 'Deployment' | 'DeploymentEnvironmentChangedEvent' | 'DeploymentReview' | 'DeploymentStatus' | 'DisconnectedEvent' | 'Discussion' | 'DiscussionCategory' | 'DiscussionComment' | 'DiscussionPoll' | 'DiscussionPollOption' | 'DraftIssue' | 'Enterprise' | 'EnterpriseAdministratorInvitation' | 'EnterpriseIdentityProvider' | 'EnterpriseMemberInvitation' | 'EnterpriseRepositoryInfo' }
    | { __typename: 'EnterpriseServerInstallation' | 'EnterpriseServerUserAccount' | 'EnterpriseServerUserAccountEmail' | 'EnterpriseServerUserAccountsUpload' | 'EnterpriseTeam' | 'EnterpriseUserAccount' | 'Environment' | 'ExternalIdentity' | 'Gist' | 'GistComment' | 'HeadRefDeletedEvent' | 'HeadRefForcePushedEvent' | 'HeadRefRestoredEvent' | 'IpAllowListEntry' | 'Issue' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' | 'IssueFieldDate' }
    | { __typename: 'IssueFieldDateValue' | 'IssueFieldMultiSelect' | 'IssueFieldMultiSelectValue' | 'IssueFieldNumber' | 'IssueFieldNumberValue' | 'IssueFieldRemovedEvent' | 'IssueFieldSingleSelect' | 'IssueFieldSingleSelectOption' | 'IssueFieldSingleSelectValue' | 'IssueFieldText' | 'IssueFieldTextValue' | 'IssueType' | 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' | 'Label' | 'LabeledEvent' | 'Language' | 'License' | 'LinkedBranch' }
    | { __typename: 'LockedEvent' | 'Mannequin' | 'MarkedAsDuplicateEvent' | 'MarketplaceCategory' | 'MarketplaceListing' | 'MemberFeatureRequestNotification' | 'MembersCanDeleteReposClearAuditEntry' | 'MembersCanDeleteReposDisableAuditEntry' | 'MembersCanDeleteReposEnableAuditEntry' | 'MentionedEvent' | 'MergeQueue' | 'MergeQueueEntry' | 'MergedEvent' | 'MigrationSource' | 'Milestone' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'OIDCProvider' | 'OauthApplicationCreateAuditEntry' | 'OrgAddBillingManagerAuditEntry' }
    | { __typename: 'OrgAddMemberAuditEntry' | 'OrgBlockUserAuditEntry' | 'OrgConfigDisableCollaboratorsOnlyAuditEntry' | 'OrgConfigEnableCollaboratorsOnlyAuditEntry' | 'OrgCreateAuditEntry' | 'OrgDisableOauthAppRestrictionsAuditEntry' | 'OrgDisableSamlAuditEntry' | 'OrgDisableTwoFactorRequirementAuditEntry' | 'OrgEnableOauthAppRestrictionsAuditEntry' | 'OrgEnableSamlAuditEntry' | 'OrgEnableTwoFactorRequirementAuditEntry' | 'OrgInviteMemberAuditEntry' | 'OrgInviteToBusinessAuditEntry' | 'OrgOauthAppAccessApprovedAuditEntry' | 'OrgOauthAppAccessBlockedAuditEntry' | 'OrgOauthAppAccessDeniedAuditEntry' | 'OrgOauthAppAccessRequestedAuditEntry' | 'OrgOauthAppAccessUnblockedAuditEntry' | 'OrgRemoveBillingManagerAuditEntry' | 'OrgRemoveMemberAuditEntry' }
    | { __typename: 'OrgRemoveOutsideCollaboratorAuditEntry' | 'OrgRestoreMemberAuditEntry' | 'OrgUnblockUserAuditEntry' | 'OrgUpdateDefaultRepositoryPermissionAuditEntry' | 'OrgUpdateMemberAuditEntry' | 'OrgUpdateMemberRepositoryCreationPermissionAuditEntry' | 'OrgUpdateMemberRepositoryInvitationPermissionAuditEntry' | 'Organization' | 'OrganizationIdentityProvider' | 'OrganizationInvitation' | 'OrganizationMigration' | 'Package' | 'PackageFile' | 'PackageTag' | 'PackageVersion' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' | 'PendingAssigneeSuggestion' | 'PendingCloseSuggestion' | 'PendingFieldSuggestion' }
    | { __typename: 'PendingLabelSuggestion' | 'PendingTypeSuggestion' | 'PinnedDiscussion' | 'PinnedEnvironment' | 'PinnedEvent' | 'PinnedIssue' | 'PinnedIssueComment' | 'PlanningStatus' | 'PrivateRepositoryForkingDisableAuditEntry' | 'PrivateRepositoryForkingEnableAuditEntry' | 'Project' | 'ProjectCard' | 'ProjectColumn' | 'ProjectV2' | 'ProjectV2Field' | 'ProjectV2Item' | 'ProjectV2ItemFieldDateValue' | 'ProjectV2ItemFieldIterationValue' | 'ProjectV2ItemFieldMultiSelectValue' | 'ProjectV2ItemFieldNumberValue' }
    | { __typename: 'ProjectV2ItemFieldSingleSelectValue' | 'ProjectV2ItemFieldTextValue' | 'ProjectV2ItemStatusChangedEvent' | 'ProjectV2IterationField' | 'ProjectV2MultiSelectField' | 'ProjectV2SingleSelectField' | 'ProjectV2StatusUpdate' | 'ProjectV2View' | 'ProjectV2Workflow' | 'PublicKey' | 'PullRequest' | 'PullRequestCommit' | 'PullRequestCommitCommentThread' | 'PullRequestReviewThread' | 'PullRequestStack' | 'PullRequestStackEntry' | 'PullRequestThread' | 'Push' | 'PushAllowance' | 'Query' }
    | { __typename: 'Reaction' | 'ReadyForReviewEvent' | 'Ref' | 'ReferencedEvent' | 'Release' | 'ReleaseAsset' | 'RemovedFromMergeQueueEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' | 'RemovedFromStackEvent' | 'RenamedTitleEvent' | 'ReopenedEvent' | 'RepoAccessAuditEntry' | 'RepoAddMemberAuditEntry' | 'RepoAddTopicAuditEntry' | 'RepoArchivedAuditEntry' | 'RepoChangeMergeSettingAuditEntry' | 'RepoConfigDisableAnonymousGitAccessAuditEntry' | 'RepoConfigDisableCollaboratorsOnlyAuditEntry' | 'RepoConfigDisableContributorsOnlyAuditEntry' }
    | { __typename: 'RepoConfigDisableSockpuppetDisallowedAuditEntry' | 'RepoConfigEnableAnonymousGitAccessAuditEntry' | 'RepoConfigEnableCollaboratorsOnlyAuditEntry' | 'RepoConfigEnableContributorsOnlyAuditEntry' | 'RepoConfigEnableSockpuppetDisallowedAuditEntry' | 'RepoConfigLockAnonymousGitAccessAuditEntry' | 'RepoConfigUnlockAnonymousGitAccessAuditEntry' | 'RepoCreateAuditEntry' | 'RepoDestroyAuditEntry' | 'RepoRemoveMemberAuditEntry' | 'RepoRemoveTopicAuditEntry' | 'Repository' | 'RepositoryCustomProperty' | 'RepositoryInvitation' | 'RepositoryMigration' | 'RepositoryRule' | 'RepositoryRuleset' | 'RepositoryRulesetBypassActor' | 'RepositoryTopic' | 'RepositoryVisibilityChangeDisableAuditEntry' }
    | { __typename: 'RepositoryVisibilityChangeEnableAuditEntry' | 'RepositoryVulnerabilityAlert' | 'ReviewDismissalAllowance' | 'ReviewDismissedEvent' | 'ReviewRequest' | 'ReviewRequestRemovedEvent' | 'ReviewRequestedEvent' | 'SavedReply' | 'SecurityAdvisory' | 'SponsorsActivity' | 'SponsorsListing' | 'SponsorsListingFeaturedItem' | 'SponsorsTier' | 'Sponsorship' | 'SponsorshipNewsletter' | 'Status' | 'StatusCheckRollup' | 'StatusContext' | 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' }
    | { __typename: 'SubscribedEvent' | 'Tag' | 'Team' | 'TeamAddMemberAuditEntry' | 'TeamAddRepositoryAuditEntry' | 'TeamChangeParentTeamAuditEntry' | 'TeamRemoveMemberAuditEntry' | 'TeamRemoveRepositoryAuditEntry' | 'Topic' | 'TransferredEvent' | 'Tree' | 'UnassignedEvent' | 'UnlabeledEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'User' | 'UserBlockedEvent' | 'UserContentEdit' }
    | { __typename: 'UserList' | 'UserNamespaceRepository' | 'UserStatus' | 'VerifiableDomain' | 'Workflow' | 'WorkflowRun' | 'WorkflowRunFile' }
    | (
      { url: string, viewerCanUpdate?: boolean, viewerCanDelete?: boolean, minimizedReason: string | null, id: string, body: string, bodyHTML?: string, createdAt: string, lastEditedAt: string | null, viewerDidAuthor: boolean, viewerCanReact?: boolean, author: { login: string, avatarUrl?: string } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
      & { __typename: 'IssueComment' }
    )
    | (
      { url: string, viewerCanUpdate?: boolean, minimizedReason: string | null, state: PullRequestReviewState, submittedAt: string | null, id: string, body: string, bodyHTML?: string, createdAt: string, lastEditedAt: string | null, viewerDidAuthor: boolean, viewerCanReact?: boolean, commit: { oid: string } | null, author: { login: string, avatarUrl?: string } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
      & { __typename: 'PullRequestReview' }
    )
    | (
      { url: string, viewerCanUpdate?: boolean, viewerCanDelete?: boolean, minimizedReason: string | null, id: string, body: string, bodyHTML?: string, createdAt: string, lastEditedAt: string | null, viewerDidAuthor: boolean, viewerCanReact?: boolean, lineCommentState: PullRequestReviewCommentState, author: { login: string, avatarUrl?: string } | null, reactionGroups: Array<{ content: ReactionContent, createdAt: string | null, viewerHasReacted: boolean }> | null }
      & { __typename: 'PullRequestReviewComment' }
    )
   | null };

export type AddCommentMutationVariables = Exact<{
  id: string | number;
  body: string;
}>;


export type AddCommentMutation = { addComment: { commentEdge: { node: (
        { url: string, viewerCanUpdate?: boolean, viewerCanDelete?: boolean, minimizedReason: string | null, id: string, body: string, bodyHTML?: string, createdAt: string, lastEditedAt: string | null, viewerDidAuthor: boolean, viewerCanReact?: boolean, author: { login: string, avatarUrl?: string } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
        & { __typename: 'IssueComment' }
      ) | null } | null } | null };

export type AddReviewMutationVariables = Exact<{
  id: string | number;
  commit: string;
  event: PullRequestReviewEvent;
  body: string;
}>;


export type AddReviewMutation = { addPullRequestReview: { pullRequestReview: (
      { url: string, viewerCanUpdate?: boolean, minimizedReason: string | null, state: PullRequestReviewState, submittedAt: string | null, id: string, body: string, bodyHTML?: string, createdAt: string, lastEditedAt: string | null, viewerDidAuthor: boolean, viewerCanReact?: boolean, commit: { oid: string } | null, author: { login: string, avatarUrl?: string } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
      & { __typename: 'PullRequestReview' }
    ) | null } | null };

export type UpdateCommentMutationVariables = Exact<{
  id: string | number;
  body: string;
}>;


export type UpdateCommentMutation = { update: { comment: (
      { url: string, viewerCanUpdate?: boolean, viewerCanDelete?: boolean, minimizedReason: string | null, id: string, body: string, bodyHTML?: string, createdAt: string, lastEditedAt: string | null, viewerDidAuthor: boolean, viewerCanReact?: boolean, author: { login: string, avatarUrl?: string } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
      & { __typename: 'IssueComment' }
    ) | null } | null };

export type UpdateReviewMutationVariables = Exact<{
  id: string | number;
  body: string;
}>;


export type UpdateReviewMutation = { update: { comment: (
      { url: string, viewerCanUpdate?: boolean, minimizedReason: string | null, state: PullRequestReviewState, submittedAt: string | null, id: string, body: string, bodyHTML?: string, createdAt: string, lastEditedAt: string | null, viewerDidAuthor: boolean, viewerCanReact?: boolean, commit: { oid: string } | null, author: { login: string, avatarUrl?: string } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
      & { __typename: 'PullRequestReview' }
    ) | null } | null };

export type UpdateLineCommentMutationVariables = Exact<{
  id: string | number;
  body: string;
}>;


export type UpdateLineCommentMutation = { update: { comment: (
      { url: string, viewerCanUpdate?: boolean, viewerCanDelete?: boolean, minimizedReason: string | null, id: string, body: string, bodyHTML?: string, createdAt: string, lastEditedAt: string | null, viewerDidAuthor: boolean, viewerCanReact?: boolean, lineCommentState: PullRequestReviewCommentState, author: { login: string, avatarUrl?: string } | null, reactionGroups: Array<{ content: ReactionContent, createdAt: string | null, viewerHasReacted: boolean }> | null }
      & { __typename: 'PullRequestReviewComment' }
    ) | null } | null };

export type DeleteCommentMutationVariables = Exact<{
  id: string | number;
}>;


export type DeleteCommentMutation = { deletion: { clientMutationId: string | null } | null };

export type DeleteLineCommentMutationVariables = Exact<{
  id: string | number;
}>;


export type DeleteLineCommentMutation = { deletion: { clientMutationId: string | null } | null };

export const CommentPartsFragmentDoc = gql`
    fragment CommentParts on Comment {
  id
  body
  bodyHTML @include(if: true)
  createdAt
  lastEditedAt
  viewerDidAuthor
  author {
    ...AuthorRow
  }
}
    ` as unknown as DocumentNode<CommentPartsFragment, unknown>;
export const IssueCommentPartsFragmentDoc = gql`
    fragment IssueCommentParts on IssueComment {
  __typename
  ...CommentParts
  ...CountedReactions
  url
  viewerCanUpdate @include(if: true)
  viewerCanDelete @include(if: true)
  minimizedReason
}
    ` as unknown as DocumentNode<IssueCommentPartsFragment, unknown>;
export const ReviewPartsFragmentDoc = gql`
    fragment ReviewParts on PullRequestReview {
  __typename
  ...CommentParts
  ...CountedReactions
  url
  viewerCanUpdate @include(if: true)
  minimizedReason
  state
  submittedAt
  commit {
    oid
  }
}
    ` as unknown as DocumentNode<ReviewPartsFragment, unknown>;
export const LineCommentPartsFragmentDoc = gql`
    fragment LineCommentParts on PullRequestReviewComment {
  __typename
  ...CommentParts
  ...UncountedReactions
  url
  viewerCanUpdate @include(if: true)
  viewerCanDelete @include(if: true)
  minimizedReason
  lineCommentState: state
}
    ` as unknown as DocumentNode<LineCommentPartsFragment, unknown>;
export const OneCommentDocument = gql`
    query OneComment($id: ID!) {
  node(id: $id) {
    __typename
    ...IssueCommentParts
    ...ReviewParts
    ...LineCommentParts
  }
}
    ${IssueCommentPartsFragmentDoc}
${CommentPartsFragmentDoc}
${AuthorRowFragmentDoc}
${CountedReactionsFragmentDoc}
${ReviewPartsFragmentDoc}
${LineCommentPartsFragmentDoc}
${UncountedReactionsFragmentDoc}` as unknown as DocumentNode<OneCommentQuery, OneCommentQueryVariables>;
export const AddCommentDocument = gql`
    mutation AddComment($id: ID!, $body: String!) {
  addComment(input: {subjectId: $id, body: $body}) {
    commentEdge {
      node {
        ...IssueCommentParts
      }
    }
  }
}
    ${IssueCommentPartsFragmentDoc}
${CommentPartsFragmentDoc}
${AuthorRowFragmentDoc}
${CountedReactionsFragmentDoc}` as unknown as DocumentNode<AddCommentMutation, AddCommentMutationVariables>;
export const AddReviewDocument = gql`
    mutation AddReview($id: ID!, $commit: GitObjectID!, $event: PullRequestReviewEvent!, $body: String!) {
  addPullRequestReview(
    input: {pullRequestId: $id, commitOID: $commit, event: $event, body: $body}
  ) {
    pullRequestReview {
      ...ReviewParts
    }
  }
}
    ${ReviewPartsFragmentDoc}
${CommentPartsFragmentDoc}
${AuthorRowFragmentDoc}
${CountedReactionsFragmentDoc}` as unknown as DocumentNode<AddReviewMutation, AddReviewMutationVariables>;
export const UpdateCommentDocument = gql`
    mutation UpdateComment($id: ID!, $body: String!) {
  update: updateIssueComment(input: {id: $id, body: $body}) {
    comment: issueComment {
      ...IssueCommentParts
    }
  }
}
    ${IssueCommentPartsFragmentDoc}
${CommentPartsFragmentDoc}
${AuthorRowFragmentDoc}
${CountedReactionsFragmentDoc}` as unknown as DocumentNode<UpdateCommentMutation, UpdateCommentMutationVariables>;
export const UpdateReviewDocument = gql`
    mutation UpdateReview($id: ID!, $body: String!) {
  update: updatePullRequestReview(input: {pullRequestReviewId: $id, body: $body}) {
    comment: pullRequestReview {
      ...ReviewParts
    }
  }
}
    ${ReviewPartsFragmentDoc}
${CommentPartsFragmentDoc}
${AuthorRowFragmentDoc}
${CountedReactionsFragmentDoc}` as unknown as DocumentNode<UpdateReviewMutation, UpdateReviewMutationVariables>;
export const UpdateLineCommentDocument = gql`
    mutation UpdateLineComment($id: ID!, $body: String!) {
  update: updatePullRequestReviewComment(
    input: {pullRequestReviewCommentId: $id, body: $body}
  ) {
    comment: pullRequestReviewComment {
      ...LineCommentParts
    }
  }
}
    ${LineCommentPartsFragmentDoc}
${CommentPartsFragmentDoc}
${AuthorRowFragmentDoc}
${UncountedReactionsFragmentDoc}` as unknown as DocumentNode<UpdateLineCommentMutation, UpdateLineCommentMutationVariables>;
export const DeleteCommentDocument = gql`
    mutation DeleteComment($id: ID!) {
  deletion: deleteIssueComment(input: {id: $id}) {
    clientMutationId
  }
}
    ` as unknown as DocumentNode<DeleteCommentMutation, DeleteCommentMutationVariables>;
export const DeleteLineCommentDocument = gql`
    mutation DeleteLineComment($id: ID!) {
  deletion: deletePullRequestReviewComment(input: {id: $id}) {
    clientMutationId
  }
}
    ` as unknown as DocumentNode<DeleteLineCommentMutation, DeleteLineCommentMutationVariables>;