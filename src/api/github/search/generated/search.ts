/** Internal type. DO NOT USE DIRECTLY. */
type Exact<T extends { [key: string]: unknown }> = { [K in keyof T]: T[K] };
/** Internal type. DO NOT USE DIRECTLY. */
export type Incremental<T> = T | { [P in keyof T]?: P extends ' $fragmentName' | '__typename' ? T[P] : never };
import type { Operation as DocumentNode } from '../../transport/operation';
import { gql } from '../../transport/operation';
import { PullRequestRowFragmentDoc, AssigneeRowFragmentDoc, IssueRowFragmentDoc } from '../../content/generated/content';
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

export type SearchSummaryFragment = { issueCount: number, nodes: Array<
    | { __typename: 'App' | 'Discussion' | 'MarketplaceListing' | 'Organization' | 'Repository' | 'User' }
    | (
      { updatedAt: string }
      & { __typename: 'Issue' | 'PullRequest' }
    )
   | null> | null };

export type SearchContentQueryVariables = Exact<{
  query: string;
  first: number;
  after?: string | null | undefined;
  countsOthers?: boolean;
  secondQuery?: string;
  thirdQuery?: string;
}>;


export type SearchContentQuery = { search: { issueCount: number, pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<
      | { __typename: 'App' | 'Discussion' | 'MarketplaceListing' | 'Organization' | 'Repository' | 'User' }
      | (
        { id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, stateReason: IssueStateReason | null, issueState: IssueState, repository: { id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
            { id: string, login: string, avatarUrl?: string }
            & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
          ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, issueType?: { id: string, name: string } | null, parent?: { id: string, number: number, title: string, repository: { nameWithOwner: string } } | null, subIssuesSummary?: { completed: number, total: number }, issueDependenciesSummary?: { blockedBy: number }, closedByPullRequestsReferences?: { totalCount: number, nodes: Array<{ id: string, number: number, state: PullRequestState, isDraft: boolean } | null> | null } | null }
        & { __typename: 'Issue' }
      )
      | (
        { id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, isDraft: boolean, reviewDecision?: PullRequestReviewDecision | null, pullState: PullRequestState, author: { login: string } | null, repository: { id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
            { id: string, login: string, avatarUrl?: string }
            & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
          ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, statusCheckRollup?: { state: StatusState } | null }
        & { __typename: 'PullRequest' }
      )
     | null> | null }, second?: { issueCount: number, nodes: Array<
      | { __typename: 'App' | 'Discussion' | 'MarketplaceListing' | 'Organization' | 'Repository' | 'User' }
      | (
        { updatedAt: string }
        & { __typename: 'Issue' | 'PullRequest' }
      )
     | null> | null }, third?: { issueCount: number, nodes: Array<
      | { __typename: 'App' | 'Discussion' | 'MarketplaceListing' | 'Organization' | 'Repository' | 'User' }
      | (
        { updatedAt: string }
        & { __typename: 'Issue' | 'PullRequest' }
      )
     | null> | null } };

export type NumberInRepositoriesQueryVariables = Exact<{
  ids: Array<string | number> | string | number;
  number: number;
}>;


export type NumberInRepositoriesQuery = { nodes: Array<
    | { __typename: 'AddedToMergeQueueEvent' | 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'AddedToStackEvent' | 'App' | 'AssignedEvent' | 'AutoMergeDisabledEvent' | 'AutoMergeEnabledEvent' | 'AutoRebaseEnabledEvent' | 'AutoSquashEnabledEvent' | 'AutomaticBaseChangeFailedEvent' | 'AutomaticBaseChangeSucceededEvent' | 'BaseRefChangedEvent' | 'BaseRefDeletedEvent' | 'BaseRefForcePushedEvent' | 'Blob' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' }
    | { __typename: 'Bot' | 'BranchProtectionRule' | 'BypassForcePushAllowance' | 'BypassPullRequestAllowance' | 'CWE' | 'CheckRun' | 'CheckSuite' | 'ClosedEvent' | 'CodeOfConduct' | 'CommentDeletedEvent' | 'Commit' | 'CommitComment' | 'CommitCommentThread' | 'Comparison' | 'ConnectedEvent' | 'ConvertToDraftEvent' | 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' }
    | { __typename: 'DemilestonedEvent' | 'DependencyGraphManifest' | 'DeployKey' | 'DeployedEvent' | 'Deployment' | 'DeploymentEnvironmentChangedEvent' | 'DeploymentReview' | 'DeploymentStatus' | 'DisconnectedEvent' | 'Discussion' | 'DiscussionCategory' | 'DiscussionComment' | 'DiscussionPoll' | 'DiscussionPollOption' | 'DraftIssue' | 'Enterprise' | 'EnterpriseAdministratorInvitation' | 'EnterpriseIdentityProvider' | 'EnterpriseMemberInvitation' | 'EnterpriseRepositoryInfo' }
    | { __typename: 'EnterpriseServerInstallation' | 'EnterpriseServerUserAccount' | 'EnterpriseServerUserAccountEmail' | 'EnterpriseServerUserAccountsUpload' | 'EnterpriseTeam' | 'EnterpriseUserAccount' | 'Environment' | 'ExternalIdentity' | 'Gist' | 'GistComment' | 'HeadRefDeletedEvent' | 'HeadRefForcePushedEvent' | 'HeadRefRestoredEvent' | 'IpAllowListEntry' | 'Issue' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' }
    | { __typename: 'IssueFieldDate' | 'IssueFieldDateValue' | 'IssueFieldMultiSelect' | 'IssueFieldMultiSelectValue' | 'IssueFieldNumber' | 'IssueFieldNumberValue' | 'IssueFieldRemovedEvent' | 'IssueFieldSingleSelect' | 'IssueFieldSingleSelectOption' | 'IssueFieldSingleSelectValue' | 'IssueFieldText' | 'IssueFieldTextValue' | 'IssueType' | 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' | 'Label' | 'LabeledEvent' | 'Language' | 'License' }
    | { __typename: 'LinkedBranch' | 'LockedEvent' | 'Mannequin' | 'MarkedAsDuplicateEvent' | 'MarketplaceCategory' | 'MarketplaceListing' | 'MemberFeatureRequestNotification' | 'MembersCanDeleteReposClearAuditEntry' | 'MembersCanDeleteReposDisableAuditEntry' | 'MembersCanDeleteReposEnableAuditEntry' | 'MentionedEvent' | 'MergeQueue' | 'MergeQueueEntry' | 'MergedEvent' | 'MigrationSource' | 'Milestone' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'OIDCProvider' | 'OauthApplicationCreateAuditEntry' }
    | { __typename: 'OrgAddBillingManagerAuditEntry' | 'OrgAddMemberAuditEntry' | 'OrgBlockUserAuditEntry' | 'OrgConfigDisableCollaboratorsOnlyAuditEntry' | 'OrgConfigEnableCollaboratorsOnlyAuditEntry' | 'OrgCreateAuditEntry' | 'OrgDisableOauthAppRestrictionsAuditEntry' | 'OrgDisableSamlAuditEntry' | 'OrgDisableTwoFactorRequirementAuditEntry' | 'OrgEnableOauthAppRestrictionsAuditEntry' | 'OrgEnableSamlAuditEntry' | 'OrgEnableTwoFactorRequirementAuditEntry' | 'OrgInviteMemberAuditEntry' | 'OrgInviteToBusinessAuditEntry' | 'OrgOauthAppAccessApprovedAuditEntry' | 'OrgOauthAppAccessBlockedAuditEntry' | 'OrgOauthAppAccessDeniedAuditEntry' | 'OrgOauthAppAccessRequestedAuditEntry' | 'OrgOauthAppAccessUnblockedAuditEntry' | 'OrgRemoveBillingManagerAuditEntry' }
    | { __typename: 'OrgRemoveMemberAuditEntry' | 'OrgRemoveOutsideCollaboratorAuditEntry' | 'OrgRestoreMemberAuditEntry' | 'OrgUnblockUserAuditEntry' | 'OrgUpdateDefaultRepositoryPermissionAuditEntry' | 'OrgUpdateMemberAuditEntry' | 'OrgUpdateMemberRepositoryCreationPermissionAuditEntry' | 'OrgUpdateMemberRepositoryInvitationPermissionAuditEntry' | 'Organization' | 'OrganizationIdentityProvider' | 'OrganizationInvitation' | 'OrganizationMigration' | 'Package' | 'PackageFile' | 'PackageTag' | 'PackageVersion' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' | 'PendingAssigneeSuggestion' | 'PendingCloseSuggestion' }
    | { __typename: 'PendingFieldSuggestion' | 'PendingLabelSuggestion' | 'PendingTypeSuggestion' | 'PinnedDiscussion' | 'PinnedEnvironment' | 'PinnedEvent' | 'PinnedIssue' | 'PinnedIssueComment' | 'PlanningStatus' | 'PrivateRepositoryForkingDisableAuditEntry' | 'PrivateRepositoryForkingEnableAuditEntry' | 'Project' | 'ProjectCard' | 'ProjectColumn' | 'ProjectV2' | 'ProjectV2Field' | 'ProjectV2Item' | 'ProjectV2ItemFieldDateValue' | 'ProjectV2ItemFieldIterationValue' | 'ProjectV2ItemFieldMultiSelectValue' }
    | { __typename: 'ProjectV2ItemFieldNumberValue' | 'ProjectV2ItemFieldSingleSelectValue' | 'ProjectV2ItemFieldTextValue' | 'ProjectV2ItemStatusChangedEvent' | 'ProjectV2IterationField' | 'ProjectV2MultiSelectField' | 'ProjectV2SingleSelectField' | 'ProjectV2StatusUpdate' | 'ProjectV2View' | 'ProjectV2Workflow' | 'PublicKey' | 'PullRequest' | 'PullRequestCommit' | 'PullRequestCommitCommentThread' | 'PullRequestReview' | 'PullRequestReviewComment' | 'PullRequestReviewThread' | 'PullRequestStack' | 'PullRequestStackEntry' | 'PullRequestThread' }
    | { __typename: 'Push' | 'PushAllowance' | 'Query' | 'Reaction' | 'ReadyForReviewEvent' | 'Ref' | 'ReferencedEvent' | 'Release' | 'ReleaseAsset' | 'RemovedFromMergeQueueEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' | 'RemovedFromStackEvent' | 'RenamedTitleEvent' | 'ReopenedEvent' | 'RepoAccessAuditEntry' | 'RepoAddMemberAuditEntry' | 'RepoAddTopicAuditEntry' | 'RepoArchivedAuditEntry' | 'RepoChangeMergeSettingAuditEntry' }
    | { __typename: 'RepoConfigDisableAnonymousGitAccessAuditEntry' | 'RepoConfigDisableCollaboratorsOnlyAuditEntry' | 'RepoConfigDisableContributorsOnlyAuditEntry' | 'RepoConfigDisableSockpuppetDisallowedAuditEntry' | 'RepoConfigEnableAnonymousGitAccessAuditEntry' | 'RepoConfigEnableCollaboratorsOnlyAuditEntry' | 'RepoConfigEnableContributorsOnlyAuditEntry' | 'RepoConfigEnableSockpuppetDisallowedAuditEntry' | 'RepoConfigLockAnonymousGitAccessAuditEntry' | 'RepoConfigUnlockAnonymousGitAccessAuditEntry' | 'RepoCreateAuditEntry' | 'RepoDestroyAuditEntry' | 'RepoRemoveMemberAuditEntry' | 'RepoRemoveTopicAuditEntry' | 'RepositoryCustomProperty' | 'RepositoryInvitation' | 'RepositoryMigration' | 'RepositoryRule' | 'RepositoryRuleset' | 'RepositoryRulesetBypassActor' }
    | { __typename: 'RepositoryTopic' | 'RepositoryVisibilityChangeDisableAuditEntry' | 'RepositoryVisibilityChangeEnableAuditEntry' | 'RepositoryVulnerabilityAlert' | 'ReviewDismissalAllowance' | 'ReviewDismissedEvent' | 'ReviewRequest' | 'ReviewRequestRemovedEvent' | 'ReviewRequestedEvent' | 'SavedReply' | 'SecurityAdvisory' | 'SponsorsActivity' | 'SponsorsListing' | 'SponsorsListingFeaturedItem' | 'SponsorsTier' | 'Sponsorship' | 'SponsorshipNewsletter' | 'Status' | 'StatusCheckRollup' | 'StatusContext' }
    | { __typename: 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' | 'SubscribedEvent' | 'Tag' | 'Team' | 'TeamAddMemberAuditEntry' | 'TeamAddRepositoryAuditEntry' | 'TeamChangeParentTeamAuditEntry' | 'TeamRemoveMemberAuditEntry' | 'TeamRemoveRepositoryAuditEntry' | 'Topic' | 'TransferredEvent' | 'Tree' | 'UnassignedEvent' | 'UnlabeledEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'User' }
    | { __typename: 'UserBlockedEvent' | 'UserContentEdit' | 'UserList' | 'UserNamespaceRepository' | 'UserStatus' | 'VerifiableDomain' | 'Workflow' | 'WorkflowRun' | 'WorkflowRunFile' }
    | (
      { issueOrPullRequest:
        | (
          { id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, stateReason: IssueStateReason | null, issueState: IssueState, repository: { id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
              { id: string, login: string, avatarUrl?: string }
              & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
            ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, issueType?: { id: string, name: string } | null, parent?: { id: string, number: number, title: string, repository: { nameWithOwner: string } } | null, subIssuesSummary?: { completed: number, total: number }, issueDependenciesSummary?: { blockedBy: number }, closedByPullRequestsReferences?: { totalCount: number, nodes: Array<{ id: string, number: number, state: PullRequestState, isDraft: boolean } | null> | null } | null }
          & { __typename: 'Issue' }
        )
        | (
          { id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, isDraft: boolean, reviewDecision?: PullRequestReviewDecision | null, pullState: PullRequestState, author: { login: string } | null, repository: { id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
              { id: string, login: string, avatarUrl?: string }
              & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
            ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, statusCheckRollup?: { state: StatusState } | null }
          & { __typename: 'PullRequest' }
        )
       | null }
      & { __typename: 'Repository' }
    )
   | null> };

export type NumberInRepositoryQueryVariables = Exact<{
  owner: string;
  name: string;
  number: number;
}>;


export type NumberInRepositoryQuery = { repository: { issueOrPullRequest:
      | (
        { id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, stateReason: IssueStateReason | null, issueState: IssueState, repository: { id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
            { id: string, login: string, avatarUrl?: string }
            & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
          ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, issueType?: { id: string, name: string } | null, parent?: { id: string, number: number, title: string, repository: { nameWithOwner: string } } | null, subIssuesSummary?: { completed: number, total: number }, issueDependenciesSummary?: { blockedBy: number }, closedByPullRequestsReferences?: { totalCount: number, nodes: Array<{ id: string, number: number, state: PullRequestState, isDraft: boolean } | null> | null } | null }
        & { __typename: 'Issue' }
      )
      | (
        { id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, isDraft: boolean, reviewDecision?: PullRequestReviewDecision | null, pullState: PullRequestState, author: { login: string } | null, repository: { id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
            { id: string, login: string, avatarUrl?: string }
            & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
          ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, statusCheckRollup?: { state: StatusState } | null }
        & { __typename: 'PullRequest' }
      )
     | null } | null };

export const SearchSummaryFragmentDoc = gql`
    fragment SearchSummary on SearchResultItemConnection {
  issueCount
  nodes {
    __typename
    ... on Issue {
      updatedAt
    }
    ... on PullRequest {
      updatedAt
    }
  }
}
    ` as unknown as DocumentNode<SearchSummaryFragment, unknown>;
export const SearchContentDocument = gql`
    query SearchContent($query: String!, $first: Int!, $after: String, $countsOthers: Boolean! = false, $secondQuery: String! = "", $thirdQuery: String! = "") {
  search(type: ISSUE, query: $query, first: $first, after: $after) {
    issueCount
    pageInfo {
      hasNextPage
      endCursor
    }
    nodes {
      __typename
      ...IssueRow
      ...PullRequestRow
    }
  }
  second: search(type: ISSUE, query: $secondQuery, first: 1) @include(if: $countsOthers) {
    ...SearchSummary
  }
  third: search(type: ISSUE, query: $thirdQuery, first: 1) @include(if: $countsOthers) {
    ...SearchSummary
  }
}
    ${IssueRowFragmentDoc}
${AssigneeRowFragmentDoc}
${PullRequestRowFragmentDoc}
${SearchSummaryFragmentDoc}` as unknown as DocumentNode<SearchContentQuery, SearchContentQueryVariables>;
export const NumberInRepositoriesDocument = gql`
    query NumberInRepositories($ids: [ID!]!, $number: Int!) {
  nodes(ids: $ids) {
    __typename
    ... on Repository {
      issueOrPullRequest(number: $number) {
        ...IssueRow
        ...PullRequestRow
      }
    }
  }
}
    ${IssueRowFragmentDoc}
${AssigneeRowFragmentDoc}
${PullRequestRowFragmentDoc}` as unknown as DocumentNode<NumberInRepositoriesQuery, NumberInRepositoriesQueryVariables>;
export const NumberInRepositoryDocument = gql`
    query NumberInRepository($owner: String!, $name: String!, $number: Int!) {
  repository(owner: $owner, name: $name) {
    issueOrPullRequest(number: $number) {
      ...IssueRow
      ...PullRequestRow
    }
  }
}
    ${IssueRowFragmentDoc}
${AssigneeRowFragmentDoc}
${PullRequestRowFragmentDoc}` as unknown as DocumentNode<NumberInRepositoryQuery, NumberInRepositoryQueryVariables>;