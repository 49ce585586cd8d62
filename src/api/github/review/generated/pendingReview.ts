/** Internal type. DO NOT USE DIRECTLY. */
type Exact<T extends { [key: string]: unknown }> = { [K in keyof T]: T[K] };
/** Internal type. DO NOT USE DIRECTLY. */
export type Incremental<T> = T | { [P in keyof T]?: P extends ' $fragmentName' | '__typename' ? T[P] : never };
import type { Operation as DocumentNode } from '../../transport/operation';
import { gql } from '../../transport/operation';
import { AssigneeRowFragmentDoc, PullRequestRowFragmentDoc } from '../../content/generated/content';
import { RepositoryAccessFragmentDoc } from '../../conversation/generated/conversation';
import { ReviewedCommitFragmentDoc } from './reviewedCommit';
import { CommentPartsFragmentDoc, ReviewPartsFragmentDoc } from '../../conversation/generated/comments';
import { AuthorRowFragmentDoc } from '../../content/generated/detail';
import { CountedReactionsFragmentDoc } from '../../conversation/generated/reactions';
export type AddPullRequestReviewThreadInput = {
  body: string;
  clientMutationId?: string | null | undefined;
  line?: number | null | undefined;
  path?: string | null | undefined;
  pullRequestId?: string | number | null | undefined;
  pullRequestReviewId?: string | number | null | undefined;
  side?: DiffSide | null | undefined;
  startLine?: number | null | undefined;
  startSide?: DiffSide | null | undefined;
  subjectType?: PullRequestReviewThreadSubjectType | null | undefined;
};

export type DiffSide =
  | 'LEFT'
  | 'RIGHT';

export type DraftPullRequestReviewThread = {
  body: string;
  line?: number | null | undefined;
  path?: string | null | undefined;
  side?: DiffSide | null | undefined;
  startLine?: number | null | undefined;
  startSide?: DiffSide | null | undefined;
};

export type PullRequestReviewDecision =
  | 'APPROVED'
  | 'CHANGES_REQUESTED'
  | 'REVIEW_REQUIRED';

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

export type PullRequestReviewThreadSubjectType =
  | 'FILE'
  | 'LINE';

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

export type ReviewStatusQueryVariables = Exact<{
  id: string | number;
  login: string;
}>;


export type ReviewStatusQuery = { node:
    | { __typename: 'AddedToMergeQueueEvent' | 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'AddedToStackEvent' | 'App' | 'AssignedEvent' | 'AutoMergeDisabledEvent' | 'AutoMergeEnabledEvent' | 'AutoRebaseEnabledEvent' | 'AutoSquashEnabledEvent' | 'AutomaticBaseChangeFailedEvent' | 'AutomaticBaseChangeSucceededEvent' | 'BaseRefChangedEvent' | 'BaseRefDeletedEvent' | 'BaseRefForcePushedEvent' | 'Blob' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' }
    | { __typename: 'Bot' | 'BranchProtectionRule' | 'BypassForcePushAllowance' | 'BypassPullRequestAllowance' | 'CWE' | 'CheckRun' | 'CheckSuite' | 'ClosedEvent' | 'CodeOfConduct' | 'CommentDeletedEvent' | 'Commit' | 'CommitComment' | 'CommitCommentThread' | 'Comparison' | 'ConnectedEvent' | 'ConvertToDraftEvent' | 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' }
    | { __typename: 'DemilestonedEvent' | 'DependencyGraphManifest' | 'DeployKey' | 'DeployedEvent' | 'Deployment' | 'DeploymentEnvironmentChangedEvent' | 'DeploymentReview' | 'DeploymentStatus' | 'DisconnectedEvent' | 'Discussion' | 'DiscussionCategory' | 'DiscussionComment' | 'DiscussionPoll' | 'DiscussionPollOption' | 'DraftIssue' | 'Enterprise' | 'EnterpriseAdministratorInvitation' | 'EnterpriseIdentityProvider' | 'EnterpriseMemberInvitation' | 'EnterpriseRepositoryInfo' }
    | { __typename: 'EnterpriseServerInstallation' | 'EnterpriseServerUserAccount' | 'EnterpriseServerUserAccountEmail' | 'EnterpriseServerUserAccountsUpload' | 'EnterpriseTeam' | 'EnterpriseUserAccount' | 'Environment' | 'ExternalIdentity' | 'Gist' | 'GistComment' | 'HeadRefDeletedEvent' | 'HeadRefForcePushedEvent' | 'HeadRefRestoredEvent' | 'IpAllowListEntry' | 'Issue' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' }
    | { __typename: 'IssueFieldDate' | 'IssueFieldDateValue' | 'IssueFieldMultiSelect' | 'IssueFieldMultiSelectValue' | 'IssueFieldNumber' | 'IssueFieldNumberValue' | 'IssueFieldRemovedEvent' | 'IssueFieldSingleSelect' | 'IssueFieldSingleSelectOption' | 'IssueFieldSingleSelectValue' | 'IssueFieldText' | 'IssueFieldTextValue' | 'IssueType' | 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' | 'Label' | 'LabeledEvent' | 'Language' | 'License' }
    | { __typename: 'LinkedBranch' | 'LockedEvent' | 'Mannequin' | 'MarkedAsDuplicateEvent' | 'MarketplaceCategory' | 'MarketplaceListing' | 'MemberFeatureRequestNotification' | 'MembersCanDeleteReposClearAuditEntry' | 'MembersCanDeleteReposDisableAuditEntry' | 'MembersCanDeleteReposEnableAuditEntry' | 'MentionedEvent' | 'MergeQueue' | 'MergeQueueEntry' | 'MergedEvent' | 'MigrationSource' | 'Milestone' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'OIDCProvider' | 'OauthApplicationCreateAuditEntry' }
    | { __typename: 'OrgAddBillingManagerAuditEntry' | 'OrgAddMemberAuditEntry' | 'OrgBlockUserAuditEntry' | 'OrgConfigDisableCollaboratorsOnlyAuditEntry' | 'OrgConfigEnableCollaboratorsOnlyAuditEntry' | 'OrgCreateAuditEntry' | 'OrgDisableOauthAppRestrictionsAuditEntry' | 'OrgDisableSamlAuditEntry' | 'OrgDisableTwoFactorRequirementAuditEntry' | 'OrgEnableOauthAppRestrictionsAuditEntry' | 'OrgEnableSamlAuditEntry' | 'OrgEnableTwoFactorRequirementAuditEntry' | 'OrgInviteMemberAuditEntry' | 'OrgInviteToBusinessAuditEntry' | 'OrgOauthAppAccessApprovedAuditEntry' | 'OrgOauthAppAccessBlockedAuditEntry' | 'OrgOauthAppAccessDeniedAuditEntry' | 'OrgOauthAppAccessRequestedAuditEntry' | 'OrgOauthAppAccessUnblockedAuditEntry' | 'OrgRemoveBillingManagerAuditEntry' }
    | { __typename: 'OrgRemoveMemberAuditEntry' | 'OrgRemoveOutsideCollaboratorAuditEntry' | 'OrgRestoreMemberAuditEntry' | 'OrgUnblockUserAuditEntry' | 'OrgUpdateDefaultRepositoryPermissionAuditEntry' | 'OrgUpdateMemberAuditEntry' | 'OrgUpdateMemberRepositoryCreationPermissionAuditEntry' | 'OrgUpdateMemberRepositoryInvitationPermissionAuditEntry' | 'Organization' | 'OrganizationIdentityProvider' | 'OrganizationInvitation' | 'OrganizationMigration' | 'Package' | 'PackageFile' | 'PackageTag' | 'PackageVersion' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' | 'PendingAssigneeSuggestion' | 'PendingCloseSuggestion' }
    | { __typename: 'PendingFieldSuggestion' | 'PendingLabelSuggestion' | 'PendingTypeSuggestion' | 'PinnedDiscussion' | 'PinnedEnvironment' | 'PinnedEvent' | 'PinnedIssue' | 'PinnedIssueComment' | 'PlanningStatus' | 'PrivateRepositoryForkingDisableAuditEntry' | 'PrivateRepositoryForkingEnableAuditEntry' | 'Project' | 'ProjectCard' | 'ProjectColumn' | 'ProjectV2' | 'ProjectV2Field' | 'ProjectV2Item' | 'ProjectV2ItemFieldDateValue' | 'ProjectV2ItemFieldIterationValue' | 'ProjectV2ItemFieldMultiSelectValue' }
    | { __typename: 'ProjectV2ItemFieldNumberValue' | 'ProjectV2ItemFieldSingleSelectValue' | 'ProjectV2ItemFieldTextValue' | 'ProjectV2ItemStatusChangedEvent' | 'ProjectV2IterationField' | 'ProjectV2MultiSelectField' | 'ProjectV2SingleSelectField' | 'ProjectV2StatusUpdate' | 'ProjectV2View' | 'ProjectV2Workflow' | 'PublicKey' | 'PullRequestCommit' | 'PullRequestCommitCommentThread' | 'PullRequestReview' | 'PullRequestReviewComment' | 'PullRequestReviewThread' | 'PullRequestStack' | 'PullRequestStackEntry' | 'PullRequestThread' | 'Push' }
    | { __typename: 'PushAllowance' | 'Query' | 'Reaction' | 'ReadyForReviewEvent' | 'Ref' | 'ReferencedEvent' | 'Release' | 'ReleaseAsset' | 'RemovedFromMergeQueueEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' | 'RemovedFromStackEvent' | 'RenamedTitleEvent' | 'ReopenedEvent' | 'RepoAccessAuditEntry' | 'RepoAddMemberAuditEntry' | 'RepoAddTopicAuditEntry' | 'RepoArchivedAuditEntry' | 'RepoChangeMergeSettingAuditEntry' | 'RepoConfigDisableAnonymousGitAccessAuditEntry' }
    | { __typename: 'RepoConfigDisableCollaboratorsOnlyAuditEntry' | 'RepoConfigDisableContributorsOnlyAuditEntry' | 'RepoConfigDisableSockpuppetDisallowedAuditEntry' | 'RepoConfigEnableAnonymousGitAccessAuditEntry' | 'RepoConfigEnableCollaboratorsOnlyAuditEntry' | 'RepoConfigEnableContributorsOnlyAuditEntry' | 'RepoConfigEnableSockpuppetDisallowedAuditEntry' | 'RepoConfigLockAnonymousGitAccessAuditEntry' | 'RepoConfigUnlockAnonymousGitAccessAuditEntry' | 'RepoCreateAuditEntry' | 'RepoDestroyAuditEntry' | 'RepoRemoveMemberAuditEntry' | 'RepoRemoveTopicAuditEntry' | 'Repository' | 'RepositoryCustomProperty' | 'RepositoryInvitation' | 'RepositoryMigration' | 'RepositoryRule' | 'RepositoryRuleset' | 'RepositoryRulesetBypassActor' }
    | { __typename: 'RepositoryTopic' | 'RepositoryVisibilityChangeDisableAuditEntry' | 'RepositoryVisibilityChangeEnableAuditEntry' | 'RepositoryVulnerabilityAlert' | 'ReviewDismissalAllowance' | 'ReviewDismissedEvent' | 'ReviewRequest' | 'ReviewRequestRemovedEvent' | 'ReviewRequestedEvent' | 'SavedReply' | 'SecurityAdvisory' | 'SponsorsActivity' | 'SponsorsListing' | 'SponsorsListingFeaturedItem' | 'SponsorsTier' | 'Sponsorship' | 'SponsorshipNewsletter' | 'Status' | 'StatusCheckRollup' | 'StatusContext' }
    | { __typename: 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' | 'SubscribedEvent' | 'Tag' | 'Team' | 'TeamAddMemberAuditEntry' | 'TeamAddRepositoryAuditEntry' | 'TeamChangeParentTeamAuditEntry' | 'TeamRemoveMemberAuditEntry' | 'TeamRemoveRepositoryAuditEntry' | 'Topic' | 'TransferredEvent' | 'Tree' | 'UnassignedEvent' | 'UnlabeledEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'User' }
    | { __typename: 'UserBlockedEvent' | 'UserContentEdit' | 'UserList' | 'UserNamespaceRepository' | 'UserStatus' | 'VerifiableDomain' | 'Workflow' | 'WorkflowRun' | 'WorkflowRunFile' }
    | (
      { headRefOid: string, viewerDidAuthor: boolean, locked?: boolean, id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, isDraft: boolean, reviewDecision?: PullRequestReviewDecision | null, pullState: PullRequestState, repository: { id: string, nameWithOwner: string, isArchived?: boolean, viewerPermission: RepositoryPermission | null }, reviews: { nodes: Array<{ id: string, state: PullRequestReviewState, body: string, commit: { oid: string } | null, comments: { totalCount: number, nodes: Array<{ replyTo: { id: string } | null } | null> | null } } | null> | null } | null, author: { login: string } | null, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
          { id: string, login: string, avatarUrl?: string }
          & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
        ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, statusCheckRollup?: { state: StatusState } | null }
      & { __typename: 'PullRequest' }
    )
   | null };

export type BeginReviewMutationVariables = Exact<{
  id: string | number;
  commit: string;
  threads: Array<DraftPullRequestReviewThread | null | undefined> | DraftPullRequestReviewThread;
}>;


export type BeginReviewMutation = { addPullRequestReview: { clientMutationId: string | null } | null };

export type AddReviewThreadMutationVariables = Exact<{
  input: AddPullRequestReviewThreadInput;
}>;


export type AddReviewThreadMutation = { addPullRequestReviewThread: { clientMutationId: string | null } | null };

export type SubmitPendingReviewMutationVariables = Exact<{
  id: string | number;
  event: PullRequestReviewEvent;
  body: string;
}>;


export type SubmitPendingReviewMutation = { submitPullRequestReview: { pullRequestReview: (
      { url: string, viewerCanUpdate?: boolean, minimizedReason: string | null, state: PullRequestReviewState, submittedAt: string | null, id: string, body: string, bodyHTML?: string, createdAt: string, lastEditedAt: string | null, viewerDidAuthor: boolean, viewerCanReact?: boolean, commit: { oid: string } | null, author: { login: string, avatarUrl?: string } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
      & { __typename: 'PullRequestReview' }
    ) | null } | null };

export type DeletePendingReviewMutationVariables = Exact<{
  id: string | number;
}>;


export type DeletePendingReviewMutation = { deletePullRequestReview: { clientMutationId: string | null } | null };


export const ReviewStatusDocument = gql`
    query ReviewStatus($id: ID!, $login: String!) {
  node(id: $id) {
    __typename
    ... on PullRequest {
      ...PullRequestRow
      headRefOid
      viewerDidAuthor
      locked @include(if: true)
      repository {
        ...RepositoryAccess
      }
      reviews(author: $login, last: 50) {
        nodes {
          id
          ...ReviewedCommit
        }
      }
    }
  }
}
    ${PullRequestRowFragmentDoc}
${AssigneeRowFragmentDoc}
${RepositoryAccessFragmentDoc}
${ReviewedCommitFragmentDoc}` as unknown as DocumentNode<ReviewStatusQuery, ReviewStatusQueryVariables>;
export const BeginReviewDocument = gql`
    mutation BeginReview($id: ID!, $commit: GitObjectID!, $threads: [DraftPullRequestReviewThread]!) {
  addPullRequestReview(
    input: {pullRequestId: $id, commitOID: $commit, threads: $threads}
  ) {
    clientMutationId
  }
}
    ` as unknown as DocumentNode<BeginReviewMutation, BeginReviewMutationVariables>;
export const AddReviewThreadDocument = gql`
    mutation AddReviewThread($input: AddPullRequestReviewThreadInput!) {
  addPullRequestReviewThread(input: $input) {
    clientMutationId
  }
}
    ` as unknown as DocumentNode<AddReviewThreadMutation, AddReviewThreadMutationVariables>;
export const SubmitPendingReviewDocument = gql`
    mutation SubmitPendingReview($id: ID!, $event: PullRequestReviewEvent!, $body: String!) {
  submitPullRequestReview(
    input: {pullRequestReviewId: $id, event: $event, body: $body}
  ) {
    pullRequestReview {
      ...ReviewParts
    }
  }
}
    ${ReviewPartsFragmentDoc}
${CommentPartsFragmentDoc}
${AuthorRowFragmentDoc}
${CountedReactionsFragmentDoc}` as unknown as DocumentNode<SubmitPendingReviewMutation, SubmitPendingReviewMutationVariables>;
export const DeletePendingReviewDocument = gql`
    mutation DeletePendingReview($id: ID!) {
  deletePullRequestReview(input: {pullRequestReviewId: $id}) {
    clientMutationId
  }
}
    ` as unknown as DocumentNode<DeletePendingReviewMutation, DeletePendingReviewMutationVariables>;