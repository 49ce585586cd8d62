/** Internal type. DO NOT USE DIRECTLY. */
type Exact<T extends { [key: string]: unknown }> = { [K in keyof T]: T[K] };
/** Internal type. DO NOT USE DIRECTLY. */
export type Incremental<T> = T | { [P in keyof T]?: P extends ' $fragmentName' | '__typename' ? T[P] : never };
import type { Operation as DocumentNode } from '../../transport/operation';
import { gql } from '../../transport/operation';
import { IssueFieldValueRowFragmentDoc, FieldIdFragmentDoc, ItemValuesFragmentDoc, ItemRowFragmentDoc } from './items';
import { PersonRowFragmentDoc, DraftRowFragmentDoc, PullRequestRowFragmentDoc, AssigneeRowFragmentDoc, IssueRowFragmentDoc } from '../../content/generated/content';
export type AddProjectV2DraftIssueInput = {
  assigneeIds?: Array<string | number> | null | undefined;
  body?: string | null | undefined;
  clientMutationId?: string | null | undefined;
  projectId: string | number;
  title: string;
};

export type AddProjectV2ItemByIdInput = {
  clientMutationId?: string | null | undefined;
  contentId: string | number;
  projectId: string | number;
};

export type AgentAssignmentInput = {
  baseRef?: string | null | undefined;
  customAgent?: string | null | undefined;
  customInstructions?: string | null | undefined;
  targetRepositoryId?: string | number | null | undefined;
};

export type CreateIssueInput = {
  agentAssignment?: AgentAssignmentInput | null | undefined;
  assigneeIds?: Array<string | number> | null | undefined;
  body?: string | null | undefined;
  clientMutationId?: string | null | undefined;
  issueFields?: Array<IssueFieldCreateOrUpdateInput> | null | undefined;
  issueTemplate?: string | null | undefined;
  issueTypeId?: string | number | null | undefined;
  labelIds?: Array<string | number> | null | undefined;
  milestoneId?: string | number | null | undefined;
  parentIssueId?: string | number | null | undefined;
  projectIds?: Array<string | number> | null | undefined;
  projectV2Ids?: Array<string | number> | null | undefined;
  repositoryId: string | number;
  statusId?: string | number | null | undefined;
  title: string;
};

export type IssueEventConfidenceLevel =
  | 'HIGH'
  | 'LOW'
  | 'MEDIUM';

export type IssueFieldCreateOrUpdateInput = {
  confidence?: IssueEventConfidenceLevel | null | undefined;
  dateValue?: string | null | undefined;
  delete?: boolean | null | undefined;
  fieldId: string | number;
  multiSelectOptionIds?: Array<string | number> | null | undefined;
  numberValue?: number | null | undefined;
  rationale?: string | null | undefined;
  singleSelectOptionId?: string | number | null | undefined;
  suggest?: boolean | null | undefined;
  textValue?: string | null | undefined;
};

export type IssueState =
  | 'CLOSED'
  | 'OPEN';

export type IssueStateReason =
  | 'COMPLETED'
  | 'DUPLICATE'
  | 'NOT_PLANNED'
  | 'REOPENED';

export type ProjectV2ItemType =
  | 'DRAFT_ISSUE'
  | 'ISSUE'
  | 'PULL_REQUEST'
  | 'REDACTED';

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

export type CreateIssueMutationVariables = Exact<{
  input: CreateIssueInput;
}>;


export type CreateIssueMutation = { createIssue: { issue: { id: string } | null } | null };

export type AddDraftMutationVariables = Exact<{
  input: AddProjectV2DraftIssueInput;
}>;


export type AddDraftMutation = { addProjectV2DraftIssue: { projectItem: { id: string, fullDatabaseId?: string | null, type: ProjectV2ItemType, isArchived: boolean, createdAt: string, updatedAt: string, content:
        | (
          { id: string, title: string, createdAt: string, updatedAt: string, assignees: { nodes: Array<{ id: string, login: string, avatarUrl?: string } | null> | null } }
          & { __typename: 'DraftIssue' }
        )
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
       | null, fieldValues: { nodes: Array<
          | (
            { date: string | null, field: { id: string } }
            & { __typename: 'ProjectV2ItemFieldDateValue' }
          )
          | (
            { iterationId: string, updatedAt: string, field: { id: string } }
            & { __typename: 'ProjectV2ItemFieldIterationValue' }
          )
          | { __typename: 'ProjectV2ItemFieldLabelValue' | 'ProjectV2ItemFieldMilestoneValue' | 'ProjectV2ItemFieldPullRequestValue' | 'ProjectV2ItemFieldRepositoryValue' | 'ProjectV2ItemFieldReviewerValue' | 'ProjectV2ItemFieldUserValue' }
          | (
            { field: { id: string }, options?: Array<{ id: string }> | null }
            & { __typename: 'ProjectV2ItemFieldMultiSelectValue' }
          )
          | (
            { number: number | null, field: { id: string } }
            & { __typename: 'ProjectV2ItemFieldNumberValue' }
          )
          | (
            { optionId: string | null, updatedAt: string, field: { id: string } }
            & { __typename: 'ProjectV2ItemFieldSingleSelectValue' }
          )
          | (
            { text: string | null, field: { id: string } }
            & { __typename: 'ProjectV2ItemFieldTextValue' }
          )
          | (
            { field?: { id: string }, issueFieldValue?:
              | (
                { date: string }
                & { __typename: 'IssueFieldDateValue' }
              )
              | (
                { options?: Array<{ id: string }> }
                & { __typename: 'IssueFieldMultiSelectValue' }
              )
              | (
                { number: number }
                & { __typename: 'IssueFieldNumberValue' }
              )
              | (
                { optionId: string | null }
                & { __typename: 'IssueFieldSingleSelectValue' }
              )
              | (
                { text: string }
                & { __typename: 'IssueFieldTextValue' }
              )
             | null }
            & { __typename: 'ProjectV2ItemIssueFieldValue' }
          )
         | null> | null } } | null } | null };

export type AddItemMutationVariables = Exact<{
  input: AddProjectV2ItemByIdInput;
}>;


export type AddItemMutation = { addProjectV2ItemById: { item: { id: string, fullDatabaseId?: string | null, type: ProjectV2ItemType, isArchived: boolean, createdAt: string, updatedAt: string, content:
        | (
          { id: string, title: string, createdAt: string, updatedAt: string, assignees: { nodes: Array<{ id: string, login: string, avatarUrl?: string } | null> | null } }
          & { __typename: 'DraftIssue' }
        )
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
       | null, fieldValues: { nodes: Array<
          | (
            { date: string | null, field: { id: string } }
            & { __typename: 'ProjectV2ItemFieldDateValue' }
          )
          | (
            { iterationId: string, updatedAt: string, field: { id: string } }
            & { __typename: 'ProjectV2ItemFieldIterationValue' }
          )
          | { __typename: 'ProjectV2ItemFieldLabelValue' | 'ProjectV2ItemFieldMilestoneValue' | 'ProjectV2ItemFieldPullRequestValue' | 'ProjectV2ItemFieldRepositoryValue' | 'ProjectV2ItemFieldReviewerValue' | 'ProjectV2ItemFieldUserValue' }
          | (
            { field: { id: string }, options?: Array<{ id: string }> | null }
            & { __typename: 'ProjectV2ItemFieldMultiSelectValue' }
          )
          | (
            { number: number | null, field: { id: string } }
            & { __typename: 'ProjectV2ItemFieldNumberValue' }
          )
          | (
            { optionId: string | null, updatedAt: string, field: { id: string } }
            & { __typename: 'ProjectV2ItemFieldSingleSelectValue' }
          )
          | (
            { text: string | null, field: { id: string } }
            & { __typename: 'ProjectV2ItemFieldTextValue' }
          )
          | (
            { field?: { id: string }, issueFieldValue?:
              | (
                { date: string }
                & { __typename: 'IssueFieldDateValue' }
              )
              | (
                { options?: Array<{ id: string }> }
                & { __typename: 'IssueFieldMultiSelectValue' }
              )
              | (
                { number: number }
                & { __typename: 'IssueFieldNumberValue' }
              )
              | (
                { optionId: string | null }
                & { __typename: 'IssueFieldSingleSelectValue' }
              )
              | (
                { text: string }
                & { __typename: 'IssueFieldTextValue' }
              )
             | null }
            & { __typename: 'ProjectV2ItemIssueFieldValue' }
          )
         | null> | null } } | null } | null };

export type NewestIssuesQueryVariables = Exact<{
  id: string | number;
  first: number;
  after?: string | null | undefined;
}>;


export type NewestIssuesQuery = { node:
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
      { issues: { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ id: string, number: number, title: string, author: { login: string } | null, timelineItems?: { nodes: Array<
              | { __typename: 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'AssignedEvent' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' | 'ClosedEvent' | 'CommentDeletedEvent' | 'ConnectedEvent' | 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' | 'DemilestonedEvent' | 'DisconnectedEvent' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' }
              | { __typename: 'IssueFieldChangedEvent' | 'IssueFieldRemovedEvent' | 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' | 'LabeledEvent' | 'LockedEvent' | 'MarkedAsDuplicateEvent' | 'MentionedEvent' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' | 'PinnedEvent' | 'ProjectV2ItemStatusChangedEvent' | 'ReferencedEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' | 'ReopenedEvent' | 'SubIssueAddedEvent' }
              | { __typename: 'SubIssueRemovedEvent' | 'SubscribedEvent' | 'TransferredEvent' | 'UnassignedEvent' | 'UnlabeledEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'UserBlockedEvent' }
              | (
                { previousTitle: string }
                & { __typename: 'RenamedTitleEvent' }
              )
             | null> | null } } | null> | null } }
      & { __typename: 'Repository' }
    )
   | null };

export type NewestDraftsQueryVariables = Exact<{
  id: string | number;
}>;


export type NewestDraftsQuery = { node:
    | { __typename: 'AddedToMergeQueueEvent' | 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'AddedToStackEvent' | 'App' | 'AssignedEvent' | 'AutoMergeDisabledEvent' | 'AutoMergeEnabledEvent' | 'AutoRebaseEnabledEvent' | 'AutoSquashEnabledEvent' | 'AutomaticBaseChangeFailedEvent' | 'AutomaticBaseChangeSucceededEvent' | 'BaseRefChangedEvent' | 'BaseRefDeletedEvent' | 'BaseRefForcePushedEvent' | 'Blob' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' }
    | { __typename: 'Bot' | 'BranchProtectionRule' | 'BypassForcePushAllowance' | 'BypassPullRequestAllowance' | 'CWE' | 'CheckRun' | 'CheckSuite' | 'ClosedEvent' | 'CodeOfConduct' | 'CommentDeletedEvent' | 'Commit' | 'CommitComment' | 'CommitCommentThread' | 'Comparison' | 'ConnectedEvent' | 'ConvertToDraftEvent' | 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' }
    | { __typename: 'DemilestonedEvent' | 'DependencyGraphManifest' | 'DeployKey' | 'DeployedEvent' | 'Deployment' | 'DeploymentEnvironmentChangedEvent' | 'DeploymentReview' | 'DeploymentStatus' | 'DisconnectedEvent' | 'Discussion' | 'DiscussionCategory' | 'DiscussionComment' | 'DiscussionPoll' | 'DiscussionPollOption' | 'DraftIssue' | 'Enterprise' | 'EnterpriseAdministratorInvitation' | 'EnterpriseIdentityProvider' | 'EnterpriseMemberInvitation' | 'EnterpriseRepositoryInfo' }
    | { __typename: 'EnterpriseServerInstallation' | 'EnterpriseServerUserAccount' | 'EnterpriseServerUserAccountEmail' | 'EnterpriseServerUserAccountsUpload' | 'EnterpriseTeam' | 'EnterpriseUserAccount' | 'Environment' | 'ExternalIdentity' | 'Gist' | 'GistComment' | 'HeadRefDeletedEvent' | 'HeadRefForcePushedEvent' | 'HeadRefRestoredEvent' | 'IpAllowListEntry' | 'Issue' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' }
    | { __typename: 'IssueFieldDate' | 'IssueFieldDateValue' | 'IssueFieldMultiSelect' | 'IssueFieldMultiSelectValue' | 'IssueFieldNumber' | 'IssueFieldNumberValue' | 'IssueFieldRemovedEvent' | 'IssueFieldSingleSelect' | 'IssueFieldSingleSelectOption' | 'IssueFieldSingleSelectValue' | 'IssueFieldText' | 'IssueFieldTextValue' | 'IssueType' | 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' | 'Label' | 'LabeledEvent' | 'Language' | 'License' }
    | { __typename: 'LinkedBranch' | 'LockedEvent' | 'Mannequin' | 'MarkedAsDuplicateEvent' | 'MarketplaceCategory' | 'MarketplaceListing' | 'MemberFeatureRequestNotification' | 'MembersCanDeleteReposClearAuditEntry' | 'MembersCanDeleteReposDisableAuditEntry' | 'MembersCanDeleteReposEnableAuditEntry' | 'MentionedEvent' | 'MergeQueue' | 'MergeQueueEntry' | 'MergedEvent' | 'MigrationSource' | 'Milestone' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'OIDCProvider' | 'OauthApplicationCreateAuditEntry' }
    | { __typename: 'OrgAddBillingManagerAuditEntry' | 'OrgAddMemberAuditEntry' | 'OrgBlockUserAuditEntry' | 'OrgConfigDisableCollaboratorsOnlyAuditEntry' | 'OrgConfigEnableCollaboratorsOnlyAuditEntry' | 'OrgCreateAuditEntry' | 'OrgDisableOauthAppRestrictionsAuditEntry' | 'OrgDisableSamlAuditEntry' | 'OrgDisableTwoFactorRequirementAuditEntry' | 'OrgEnableOauthAppRestrictionsAuditEntry' | 'OrgEnableSamlAuditEntry' | 'OrgEnableTwoFactorRequirementAuditEntry' | 'OrgInviteMemberAuditEntry' | 'OrgInviteToBusinessAuditEntry' | 'OrgOauthAppAccessApprovedAuditEntry' | 'OrgOauthAppAccessBlockedAuditEntry' | 'OrgOauthAppAccessDeniedAuditEntry' | 'OrgOauthAppAccessRequestedAuditEntry' | 'OrgOauthAppAccessUnblockedAuditEntry' | 'OrgRemoveBillingManagerAuditEntry' }
    | { __typename: 'OrgRemoveMemberAuditEntry' | 'OrgRemoveOutsideCollaboratorAuditEntry' | 'OrgRestoreMemberAuditEntry' | 'OrgUnblockUserAuditEntry' | 'OrgUpdateDefaultRepositoryPermissionAuditEntry' | 'OrgUpdateMemberAuditEntry' | 'OrgUpdateMemberRepositoryCreationPermissionAuditEntry' | 'OrgUpdateMemberRepositoryInvitationPermissionAuditEntry' | 'Organization' | 'OrganizationIdentityProvider' | 'OrganizationInvitation' | 'OrganizationMigration' | 'Package' | 'PackageFile' | 'PackageTag' | 'PackageVersion' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' | 'PendingAssigneeSuggestion' | 'PendingCloseSuggestion' }
    | { __typename: 'PendingFieldSuggestion' | 'PendingLabelSuggestion' | 'PendingTypeSuggestion' | 'PinnedDiscussion' | 'PinnedEnvironment' | 'PinnedEvent' | 'PinnedIssue' | 'PinnedIssueComment' | 'PlanningStatus' | 'PrivateRepositoryForkingDisableAuditEntry' | 'PrivateRepositoryForkingEnableAuditEntry' | 'Project' | 'ProjectCard' | 'ProjectColumn' | 'ProjectV2Field' | 'ProjectV2Item' | 'ProjectV2ItemFieldDateValue' | 'ProjectV2ItemFieldIterationValue' | 'ProjectV2ItemFieldMultiSelectValue' | 'ProjectV2ItemFieldNumberValue' }
    | { __typename: 'ProjectV2ItemFieldSingleSelectValue' | 'ProjectV2ItemFieldTextValue' | 'ProjectV2ItemStatusChangedEvent' | 'ProjectV2IterationField' | 'ProjectV2MultiSelectField' | 'ProjectV2SingleSelectField' | 'ProjectV2StatusUpdate' | 'ProjectV2View' | 'ProjectV2Workflow' | 'PublicKey' | 'PullRequest' | 'PullRequestCommit' | 'PullRequestCommitCommentThread' | 'PullRequestReview' | 'PullRequestReviewComment' | 'PullRequestReviewThread' | 'PullRequestStack' | 'PullRequestStackEntry' | 'PullRequestThread' | 'Push' }
    | { __typename: 'PushAllowance' | 'Query' | 'Reaction' | 'ReadyForReviewEvent' | 'Ref' | 'ReferencedEvent' | 'Release' | 'ReleaseAsset' | 'RemovedFromMergeQueueEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' | 'RemovedFromStackEvent' | 'RenamedTitleEvent' | 'ReopenedEvent' | 'RepoAccessAuditEntry' | 'RepoAddMemberAuditEntry' | 'RepoAddTopicAuditEntry' | 'RepoArchivedAuditEntry' | 'RepoChangeMergeSettingAuditEntry' | 'RepoConfigDisableAnonymousGitAccessAuditEntry' }
    | { __typename: 'RepoConfigDisableCollaboratorsOnlyAuditEntry' | 'RepoConfigDisableContributorsOnlyAuditEntry' | 'RepoConfigDisableSockpuppetDisallowedAuditEntry' | 'RepoConfigEnableAnonymousGitAccessAuditEntry' | 'RepoConfigEnableCollaboratorsOnlyAuditEntry' | 'RepoConfigEnableContributorsOnlyAuditEntry' | 'RepoConfigEnableSockpuppetDisallowedAuditEntry' | 'RepoConfigLockAnonymousGitAccessAuditEntry' | 'RepoConfigUnlockAnonymousGitAccessAuditEntry' | 'RepoCreateAuditEntry' | 'RepoDestroyAuditEntry' | 'RepoRemoveMemberAuditEntry' | 'RepoRemoveTopicAuditEntry' | 'Repository' | 'RepositoryCustomProperty' | 'RepositoryInvitation' | 'RepositoryMigration' | 'RepositoryRule' | 'RepositoryRuleset' | 'RepositoryRulesetBypassActor' }
    | { __typename: 'RepositoryTopic' | 'RepositoryVisibilityChangeDisableAuditEntry' | 'RepositoryVisibilityChangeEnableAuditEntry' | 'RepositoryVulnerabilityAlert' | 'ReviewDismissalAllowance' | 'ReviewDismissedEvent' | 'ReviewRequest' | 'ReviewRequestRemovedEvent' | 'ReviewRequestedEvent' | 'SavedReply' | 'SecurityAdvisory' | 'SponsorsActivity' | 'SponsorsListing' | 'SponsorsListingFeaturedItem' | 'SponsorsTier' | 'Sponsorship' | 'SponsorshipNewsletter' | 'Status' | 'StatusCheckRollup' | 'StatusContext' }
    | { __typename: 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' | 'SubscribedEvent' | 'Tag' | 'Team' | 'TeamAddMemberAuditEntry' | 'TeamAddRepositoryAuditEntry' | 'TeamChangeParentTeamAuditEntry' | 'TeamRemoveMemberAuditEntry' | 'TeamRemoveRepositoryAuditEntry' | 'Topic' | 'TransferredEvent' | 'Tree' | 'UnassignedEvent' | 'UnlabeledEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'User' }
    | { __typename: 'UserBlockedEvent' | 'UserContentEdit' | 'UserList' | 'UserNamespaceRepository' | 'UserStatus' | 'VerifiableDomain' | 'Workflow' | 'WorkflowRun' | 'WorkflowRunFile' }
    | (
      { items: { nodes: Array<{ id: string, content:
            | (
              { title: string, createdAt: string, creator: { login: string } | null }
              & { __typename: 'DraftIssue' }
            )
            | { __typename: 'Issue' | 'PullRequest' }
           | null } | null> | null } }
      & { __typename: 'ProjectV2' }
    )
   | null };


export const CreateIssueDocument = gql`
    mutation CreateIssue($input: CreateIssueInput!) {
  createIssue(input: $input) {
    issue {
      id
    }
  }
}
    ` as unknown as DocumentNode<CreateIssueMutation, CreateIssueMutationVariables>;
export const AddDraftDocument = gql`
    mutation AddDraft($input: AddProjectV2DraftIssueInput!) {
  addProjectV2DraftIssue(input: $input) {
    projectItem {
      ...ItemRow
    }
  }
}
    ${ItemRowFragmentDoc}
${ItemValuesFragmentDoc}
${FieldIdFragmentDoc}
${IssueFieldValueRowFragmentDoc}
${IssueRowFragmentDoc}
${AssigneeRowFragmentDoc}
${PullRequestRowFragmentDoc}
${DraftRowFragmentDoc}
${PersonRowFragmentDoc}` as unknown as DocumentNode<AddDraftMutation, AddDraftMutationVariables>;
export const AddItemDocument = gql`
    mutation AddItem($input: AddProjectV2ItemByIdInput!) {
  addProjectV2ItemById(input: $input) {
    item {
      ...ItemRow
    }
  }
}
    ${ItemRowFragmentDoc}
${ItemValuesFragmentDoc}
${FieldIdFragmentDoc}
${IssueFieldValueRowFragmentDoc}
${IssueRowFragmentDoc}
${AssigneeRowFragmentDoc}
${PullRequestRowFragmentDoc}
${DraftRowFragmentDoc}
${PersonRowFragmentDoc}` as unknown as DocumentNode<AddItemMutation, AddItemMutationVariables>;
export const NewestIssuesDocument = gql`
    query NewestIssues($id: ID!, $first: Int!, $after: String) {
  node(id: $id) {
    __typename
    ... on Repository {
      issues(
        first: $first
        after: $after
        orderBy: {field: CREATED_AT, direction: DESC}
      ) {
        pageInfo {
          hasNextPage
          endCursor
        }
        nodes {
          id
          number
          title
          author {
            login
          }
          timelineItems(first: 1, itemTypes: [RENAMED_TITLE_EVENT]) @include(if: true) {
            nodes {
              __typename
              ... on RenamedTitleEvent {
                previousTitle
              }
            }
          }
        }
      }
    }
  }
}
    ` as unknown as DocumentNode<NewestIssuesQuery, NewestIssuesQueryVariables>;
export const NewestDraftsDocument = gql`
    query NewestDrafts($id: ID!) {
  node(id: $id) {
    __typename
    ... on ProjectV2 {
      items(last: 100) {
        nodes {
          id
          content {
            __typename
            ... on DraftIssue {
              title
              createdAt
              creator {
                login
              }
            }
          }
        }
      }
    }
  }
}
    ` as unknown as DocumentNode<NewestDraftsQuery, NewestDraftsQueryVariables>;