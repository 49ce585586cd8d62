/** Internal type. DO NOT USE DIRECTLY. */
type Exact<T extends { [key: string]: unknown }> = { [K in keyof T]: T[K] };
/** Internal type. DO NOT USE DIRECTLY. */
export type Incremental<T> = T | { [P in keyof T]?: P extends ' $fragmentName' | '__typename' ? T[P] : never };
import type { Operation as DocumentNode } from '../../transport/operation';
import { gql } from '../../transport/operation';
import { ItemRowFragmentDoc, IssueFieldValueRowFragmentDoc, FieldIdFragmentDoc, ItemValuesFragmentDoc } from './items';
import { IssueFieldRowFragmentDoc } from '../../project/generated/project';
import { StatusChangeRowFragmentDoc } from '../../conversation/generated/events';
import { PersonRowFragmentDoc, DraftRowFragmentDoc, PullRequestRowFragmentDoc, AssigneeRowFragmentDoc, IssueRowFragmentDoc } from '../../content/generated/content';
export type ConvertProjectV2DraftIssueItemToIssueInput = {
  clientMutationId?: string | null | undefined;
  itemId: string | number;
  repositoryId: string | number;
};

export type DeleteProjectV2ItemInput = {
  clientMutationId?: string | null | undefined;
  itemId: string | number;
  projectId: string | number;
};

export type IssueFieldSingleSelectOptionColor =
  | 'BLUE'
  | 'GRAY'
  | 'GREEN'
  | 'ORANGE'
  | 'PINK'
  | 'PURPLE'
  | 'RED'
  | 'YELLOW';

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

export type MembershipPageFragment = { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ id: string, fullDatabaseId?: string | null, type: ProjectV2ItemType, isArchived: boolean, createdAt: string, updatedAt: string, project: { id: string }, fieldValues: { nodes: Array<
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
       | null> | null } } | null> | null };

export type IssueValuesFragment = { id: string, issueFieldValues?: { nodes: Array<
      | (
        { date: string, definition:
          | (
            { name: string, id: string }
            & { __typename: 'IssueFieldDate' | 'IssueFieldNumber' | 'IssueFieldText' }
          )
          | (
            { name: string, id: string, options?: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
            & { __typename: 'IssueFieldMultiSelect' }
          )
          | (
            { name: string, id: string, options: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
            & { __typename: 'IssueFieldSingleSelect' }
          )
         | null }
        & { __typename: 'IssueFieldDateValue' }
      )
      | (
        { definition:
          | (
            { name: string, id: string }
            & { __typename: 'IssueFieldDate' | 'IssueFieldNumber' | 'IssueFieldText' }
          )
          | (
            { name: string, id: string, options?: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
            & { __typename: 'IssueFieldMultiSelect' }
          )
          | (
            { name: string, id: string, options: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
            & { __typename: 'IssueFieldSingleSelect' }
          )
         | null, options?: Array<{ id: string }> }
        & { __typename: 'IssueFieldMultiSelectValue' }
      )
      | (
        { number: number, definition:
          | (
            { name: string, id: string }
            & { __typename: 'IssueFieldDate' | 'IssueFieldNumber' | 'IssueFieldText' }
          )
          | (
            { name: string, id: string, options?: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
            & { __typename: 'IssueFieldMultiSelect' }
          )
          | (
            { name: string, id: string, options: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
            & { __typename: 'IssueFieldSingleSelect' }
          )
         | null }
        & { __typename: 'IssueFieldNumberValue' }
      )
      | (
        { optionId: string | null, definition:
          | (
            { name: string, id: string }
            & { __typename: 'IssueFieldDate' | 'IssueFieldNumber' | 'IssueFieldText' }
          )
          | (
            { name: string, id: string, options?: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
            & { __typename: 'IssueFieldMultiSelect' }
          )
          | (
            { name: string, id: string, options: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
            & { __typename: 'IssueFieldSingleSelect' }
          )
         | null }
        & { __typename: 'IssueFieldSingleSelectValue' }
      )
      | (
        { text: string, definition:
          | (
            { name: string, id: string }
            & { __typename: 'IssueFieldDate' | 'IssueFieldNumber' | 'IssueFieldText' }
          )
          | (
            { name: string, id: string, options?: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
            & { __typename: 'IssueFieldMultiSelect' }
          )
          | (
            { name: string, id: string, options: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
            & { __typename: 'IssueFieldSingleSelect' }
          )
         | null }
        & { __typename: 'IssueFieldTextValue' }
      )
     | null> | null } | null };

export type MembershipsQueryVariables = Exact<{
  id: string | number;
  first: number;
  after?: string | null | undefined;
  withEvents: boolean;
}>;


export type MembershipsQuery = { node:
    | { __typename: 'AddedToMergeQueueEvent' | 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'AddedToStackEvent' | 'App' | 'AssignedEvent' | 'AutoMergeDisabledEvent' | 'AutoMergeEnabledEvent' | 'AutoRebaseEnabledEvent' | 'AutoSquashEnabledEvent' | 'AutomaticBaseChangeFailedEvent' | 'AutomaticBaseChangeSucceededEvent' | 'BaseRefChangedEvent' | 'BaseRefDeletedEvent' | 'BaseRefForcePushedEvent' | 'Blob' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' }
    | { __typename: 'Bot' | 'BranchProtectionRule' | 'BypassForcePushAllowance' | 'BypassPullRequestAllowance' | 'CWE' | 'CheckRun' | 'CheckSuite' | 'ClosedEvent' | 'CodeOfConduct' | 'CommentDeletedEvent' | 'Commit' | 'CommitComment' | 'CommitCommentThread' | 'Comparison' | 'ConnectedEvent' | 'ConvertToDraftEvent' | 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' }
    | { __typename: 'DemilestonedEvent' | 'DependencyGraphManifest' | 'DeployKey' | 'DeployedEvent' | 'Deployment' | 'DeploymentEnvironmentChangedEvent' | 'DeploymentReview' | 'DeploymentStatus' | 'DisconnectedEvent' | 'Discussion' | 'DiscussionCategory' | 'DiscussionComment' | 'DiscussionPoll' | 'DiscussionPollOption' | 'Enterprise' | 'EnterpriseAdministratorInvitation' | 'EnterpriseIdentityProvider' | 'EnterpriseMemberInvitation' | 'EnterpriseRepositoryInfo' | 'EnterpriseServerInstallation' }
    | { __typename: 'EnterpriseServerUserAccount' | 'EnterpriseServerUserAccountEmail' | 'EnterpriseServerUserAccountsUpload' | 'EnterpriseTeam' | 'EnterpriseUserAccount' | 'Environment' | 'ExternalIdentity' | 'Gist' | 'GistComment' | 'HeadRefDeletedEvent' | 'HeadRefForcePushedEvent' | 'HeadRefRestoredEvent' | 'IpAllowListEntry' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' | 'IssueFieldDate' | 'IssueFieldDateValue' }
    | { __typename: 'IssueFieldMultiSelect' | 'IssueFieldMultiSelectValue' | 'IssueFieldNumber' | 'IssueFieldNumberValue' | 'IssueFieldRemovedEvent' | 'IssueFieldSingleSelect' | 'IssueFieldSingleSelectOption' | 'IssueFieldSingleSelectValue' | 'IssueFieldText' | 'IssueFieldTextValue' | 'IssueType' | 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' | 'Label' | 'LabeledEvent' | 'Language' | 'License' | 'LinkedBranch' | 'LockedEvent' }
    | { __typename: 'Mannequin' | 'MarkedAsDuplicateEvent' | 'MarketplaceCategory' | 'MarketplaceListing' | 'MemberFeatureRequestNotification' | 'MembersCanDeleteReposClearAuditEntry' | 'MembersCanDeleteReposDisableAuditEntry' | 'MembersCanDeleteReposEnableAuditEntry' | 'MentionedEvent' | 'MergeQueue' | 'MergeQueueEntry' | 'MergedEvent' | 'MigrationSource' | 'Milestone' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'OIDCProvider' | 'OauthApplicationCreateAuditEntry' | 'OrgAddBillingManagerAuditEntry' | 'OrgAddMemberAuditEntry' }
    | { __typename: 'OrgBlockUserAuditEntry' | 'OrgConfigDisableCollaboratorsOnlyAuditEntry' | 'OrgConfigEnableCollaboratorsOnlyAuditEntry' | 'OrgCreateAuditEntry' | 'OrgDisableOauthAppRestrictionsAuditEntry' | 'OrgDisableSamlAuditEntry' | 'OrgDisableTwoFactorRequirementAuditEntry' | 'OrgEnableOauthAppRestrictionsAuditEntry' | 'OrgEnableSamlAuditEntry' | 'OrgEnableTwoFactorRequirementAuditEntry' | 'OrgInviteMemberAuditEntry' | 'OrgInviteToBusinessAuditEntry' | 'OrgOauthAppAccessApprovedAuditEntry' | 'OrgOauthAppAccessBlockedAuditEntry' | 'OrgOauthAppAccessDeniedAuditEntry' | 'OrgOauthAppAccessRequestedAuditEntry' | 'OrgOauthAppAccessUnblockedAuditEntry' | 'OrgRemoveBillingManagerAuditEntry' | 'OrgRemoveMemberAuditEntry' | 'OrgRemoveOutsideCollaboratorAuditEntry' }
    | { __typename: 'OrgRestoreMemberAuditEntry' | 'OrgUnblockUserAuditEntry' | 'OrgUpdateDefaultRepositoryPermissionAuditEntry' | 'OrgUpdateMemberAuditEntry' | 'OrgUpdateMemberRepositoryCreationPermissionAuditEntry' | 'OrgUpdateMemberRepositoryInvitationPermissionAuditEntry' | 'Organization' | 'OrganizationIdentityProvider' | 'OrganizationInvitation' | 'OrganizationMigration' | 'Package' | 'PackageFile' | 'PackageTag' | 'PackageVersion' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' | 'PendingAssigneeSuggestion' | 'PendingCloseSuggestion' | 'PendingFieldSuggestion' | 'PendingLabelSuggestion' }
    | { __typename: 'PendingTypeSuggestion' | 'PinnedDiscussion' | 'PinnedEnvironment' | 'PinnedEvent' | 'PinnedIssue' | 'PinnedIssueComment' | 'PlanningStatus' | 'PrivateRepositoryForkingDisableAuditEntry' | 'PrivateRepositoryForkingEnableAuditEntry' | 'Project' | 'ProjectCard' | 'ProjectColumn' | 'ProjectV2' | 'ProjectV2Field' | 'ProjectV2Item' | 'ProjectV2ItemFieldDateValue' | 'ProjectV2ItemFieldIterationValue' | 'ProjectV2ItemFieldMultiSelectValue' | 'ProjectV2ItemFieldNumberValue' | 'ProjectV2ItemFieldSingleSelectValue' }
    | { __typename: 'ProjectV2ItemFieldTextValue' | 'ProjectV2ItemStatusChangedEvent' | 'ProjectV2IterationField' | 'ProjectV2MultiSelectField' | 'ProjectV2SingleSelectField' | 'ProjectV2StatusUpdate' | 'ProjectV2View' | 'ProjectV2Workflow' | 'PublicKey' | 'PullRequestCommit' | 'PullRequestCommitCommentThread' | 'PullRequestReview' | 'PullRequestReviewComment' | 'PullRequestReviewThread' | 'PullRequestStack' | 'PullRequestStackEntry' | 'PullRequestThread' | 'Push' | 'PushAllowance' | 'Query' }
    | { __typename: 'Reaction' | 'ReadyForReviewEvent' | 'Ref' | 'ReferencedEvent' | 'Release' | 'ReleaseAsset' | 'RemovedFromMergeQueueEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' | 'RemovedFromStackEvent' | 'RenamedTitleEvent' | 'ReopenedEvent' | 'RepoAccessAuditEntry' | 'RepoAddMemberAuditEntry' | 'RepoAddTopicAuditEntry' | 'RepoArchivedAuditEntry' | 'RepoChangeMergeSettingAuditEntry' | 'RepoConfigDisableAnonymousGitAccessAuditEntry' | 'RepoConfigDisableCollaboratorsOnlyAuditEntry' | 'RepoConfigDisableContributorsOnlyAuditEntry' }
    | { __typename: 'RepoConfigDisableSockpuppetDisallowedAuditEntry' | 'RepoConfigEnableAnonymousGitAccessAuditEntry' | 'RepoConfigEnableCollaboratorsOnlyAuditEntry' | 'RepoConfigEnableContributorsOnlyAuditEntry' | 'RepoConfigEnableSockpuppetDisallowedAuditEntry' | 'RepoConfigLockAnonymousGitAccessAuditEntry' | 'RepoConfigUnlockAnonymousGitAccessAuditEntry' | 'RepoCreateAuditEntry' | 'RepoDestroyAuditEntry' | 'RepoRemoveMemberAuditEntry' | 'RepoRemoveTopicAuditEntry' | 'Repository' | 'RepositoryCustomProperty' | 'RepositoryInvitation' | 'RepositoryMigration' | 'RepositoryRule' | 'RepositoryRuleset' | 'RepositoryRulesetBypassActor' | 'RepositoryTopic' | 'RepositoryVisibilityChangeDisableAuditEntry' }
    | { __typename: 'RepositoryVisibilityChangeEnableAuditEntry' | 'RepositoryVulnerabilityAlert' | 'ReviewDismissalAllowance' | 'ReviewDismissedEvent' | 'ReviewRequest' | 'ReviewRequestRemovedEvent' | 'ReviewRequestedEvent' | 'SavedReply' | 'SecurityAdvisory' | 'SponsorsActivity' | 'SponsorsListing' | 'SponsorsListingFeaturedItem' | 'SponsorsTier' | 'Sponsorship' | 'SponsorshipNewsletter' | 'Status' | 'StatusCheckRollup' | 'StatusContext' | 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' }
    | { __typename: 'SubscribedEvent' | 'Tag' | 'Team' | 'TeamAddMemberAuditEntry' | 'TeamAddRepositoryAuditEntry' | 'TeamChangeParentTeamAuditEntry' | 'TeamRemoveMemberAuditEntry' | 'TeamRemoveRepositoryAuditEntry' | 'Topic' | 'TransferredEvent' | 'Tree' | 'UnassignedEvent' | 'UnlabeledEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'User' | 'UserBlockedEvent' | 'UserContentEdit' }
    | { __typename: 'UserList' | 'UserNamespaceRepository' | 'UserStatus' | 'VerifiableDomain' | 'Workflow' | 'WorkflowRun' | 'WorkflowRunFile' }
    | (
      { projectV2Items: { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ id: string, fullDatabaseId?: string | null, type: ProjectV2ItemType, isArchived: boolean, createdAt: string, updatedAt: string, project: { id: string }, fieldValues: { nodes: Array<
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
             | null> | null } } | null> | null } }
      & { __typename: 'DraftIssue' }
    )
    | (
      { id: string, statusEvents?: { nodes: Array<
          | { __typename: 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'AssignedEvent' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' | 'ClosedEvent' | 'CommentDeletedEvent' | 'ConnectedEvent' | 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' | 'DemilestonedEvent' | 'DisconnectedEvent' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' }
          | { __typename: 'IssueFieldChangedEvent' | 'IssueFieldRemovedEvent' | 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' | 'LabeledEvent' | 'LockedEvent' | 'MarkedAsDuplicateEvent' | 'MentionedEvent' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' | 'PinnedEvent' | 'ReferencedEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' | 'RenamedTitleEvent' | 'ReopenedEvent' | 'SubIssueAddedEvent' }
          | { __typename: 'SubIssueRemovedEvent' | 'SubscribedEvent' | 'TransferredEvent' | 'UnassignedEvent' | 'UnlabeledEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'UserBlockedEvent' }
          | (
            { id: string, createdAt: string, previousStatus: string, status: string, actor: { login: string } | null, project: { title: string } | null }
            & { __typename: 'ProjectV2ItemStatusChangedEvent' }
          )
         | null> | null }, projectItems: { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ id: string, fullDatabaseId?: string | null, type: ProjectV2ItemType, isArchived: boolean, createdAt: string, updatedAt: string, project: { id: string }, fieldValues: { nodes: Array<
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
             | null> | null } } | null> | null } | null, issueFieldValues?: { nodes: Array<
          | (
            { date: string, definition:
              | (
                { name: string, id: string }
                & { __typename: 'IssueFieldDate' | 'IssueFieldNumber' | 'IssueFieldText' }
              )
              | (
                { name: string, id: string, options?: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
                & { __typename: 'IssueFieldMultiSelect' }
              )
              | (
                { name: string, id: string, options: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
                & { __typename: 'IssueFieldSingleSelect' }
              )
             | null }
            & { __typename: 'IssueFieldDateValue' }
          )
          | (
            { definition:
              | (
                { name: string, id: string }
                & { __typename: 'IssueFieldDate' | 'IssueFieldNumber' | 'IssueFieldText' }
              )
              | (
                { name: string, id: string, options?: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
                & { __typename: 'IssueFieldMultiSelect' }
              )
              | (
                { name: string, id: string, options: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
                & { __typename: 'IssueFieldSingleSelect' }
              )
             | null, options?: Array<{ id: string }> }
            & { __typename: 'IssueFieldMultiSelectValue' }
          )
          | (
            { number: number, definition:
              | (
                { name: string, id: string }
                & { __typename: 'IssueFieldDate' | 'IssueFieldNumber' | 'IssueFieldText' }
              )
              | (
                { name: string, id: string, options?: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
                & { __typename: 'IssueFieldMultiSelect' }
              )
              | (
                { name: string, id: string, options: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
                & { __typename: 'IssueFieldSingleSelect' }
              )
             | null }
            & { __typename: 'IssueFieldNumberValue' }
          )
          | (
            { optionId: string | null, definition:
              | (
                { name: string, id: string }
                & { __typename: 'IssueFieldDate' | 'IssueFieldNumber' | 'IssueFieldText' }
              )
              | (
                { name: string, id: string, options?: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
                & { __typename: 'IssueFieldMultiSelect' }
              )
              | (
                { name: string, id: string, options: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
                & { __typename: 'IssueFieldSingleSelect' }
              )
             | null }
            & { __typename: 'IssueFieldSingleSelectValue' }
          )
          | (
            { text: string, definition:
              | (
                { name: string, id: string }
                & { __typename: 'IssueFieldDate' | 'IssueFieldNumber' | 'IssueFieldText' }
              )
              | (
                { name: string, id: string, options?: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
                & { __typename: 'IssueFieldMultiSelect' }
              )
              | (
                { name: string, id: string, options: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
                & { __typename: 'IssueFieldSingleSelect' }
              )
             | null }
            & { __typename: 'IssueFieldTextValue' }
          )
         | null> | null } | null }
      & { __typename: 'Issue' }
    )
    | (
      { pullStatusEvents?: { nodes: Array<
          | { __typename: 'AddedToMergeQueueEvent' | 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'AddedToStackEvent' | 'AssignedEvent' | 'AutoMergeDisabledEvent' | 'AutoMergeEnabledEvent' | 'AutoRebaseEnabledEvent' | 'AutoSquashEnabledEvent' | 'AutomaticBaseChangeFailedEvent' | 'AutomaticBaseChangeSucceededEvent' | 'BaseRefChangedEvent' | 'BaseRefDeletedEvent' | 'BaseRefForcePushedEvent' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' | 'ClosedEvent' | 'CommentDeletedEvent' }
          | { __typename: 'ConnectedEvent' | 'ConvertToDraftEvent' | 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' | 'DemilestonedEvent' | 'DeployedEvent' | 'DeploymentEnvironmentChangedEvent' | 'DisconnectedEvent' | 'HeadRefDeletedEvent' | 'HeadRefForcePushedEvent' | 'HeadRefRestoredEvent' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' | 'IssueFieldRemovedEvent' | 'IssueTypeAddedEvent' }
          | { __typename: 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' | 'LabeledEvent' | 'LockedEvent' | 'MarkedAsDuplicateEvent' | 'MentionedEvent' | 'MergedEvent' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' | 'PinnedEvent' | 'PullRequestCommit' | 'PullRequestCommitCommentThread' | 'PullRequestReview' | 'PullRequestReviewThread' | 'PullRequestRevisionMarker' | 'ReadyForReviewEvent' | 'ReferencedEvent' | 'RemovedFromMergeQueueEvent' }
          | { __typename: 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' | 'RemovedFromStackEvent' | 'RenamedTitleEvent' | 'ReopenedEvent' | 'ReviewDismissedEvent' | 'ReviewRequestRemovedEvent' | 'ReviewRequestedEvent' | 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' | 'SubscribedEvent' | 'TransferredEvent' | 'UnassignedEvent' | 'UnlabeledEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'UserBlockedEvent' }
          | (
            { id: string, createdAt: string, previousStatus: string, status: string, actor: { login: string } | null, project: { title: string } | null }
            & { __typename: 'ProjectV2ItemStatusChangedEvent' }
          )
         | null> | null }, pullItems: { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ id: string, fullDatabaseId?: string | null, type: ProjectV2ItemType, isArchived: boolean, createdAt: string, updatedAt: string, project: { id: string }, fieldValues: { nodes: Array<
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
             | null> | null } } | null> | null } | null }
      & { __typename: 'PullRequest' }
    )
   | null };

export type MatchingItemsFragment = { id: string, items: { nodes: Array<{ id: string, content: { id: string } | null } | null> | null } };

export type ForeignMembershipsQueryVariables = Exact<{
  query: string;
  projectIds: Array<string | number> | string | number;
}>;


export type ForeignMembershipsQuery = { viewer: { projectsV2: { nodes: Array<{ id: string, items: { nodes: Array<{ id: string, content: { id: string } | null } | null> | null } } | null> | null } }, nodes: Array<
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
      { id: string, items: { nodes: Array<{ id: string, content: { id: string } | null } | null> | null } }
      & { __typename: 'ProjectV2' }
    )
   | null> };

export type RemoveItemMutationVariables = Exact<{
  input: DeleteProjectV2ItemInput;
}>;


export type RemoveItemMutation = { deleteProjectV2Item: { deletedItemId: string | null } | null };

export type ConvertDraftMutationVariables = Exact<{
  input: ConvertProjectV2DraftIssueItemToIssueInput;
}>;


export type ConvertDraftMutation = { convertProjectV2DraftIssueItemToIssue: { item: { id: string, fullDatabaseId?: string | null, type: ProjectV2ItemType, isArchived: boolean, createdAt: string, updatedAt: string, content:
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

export const MembershipPageFragmentDoc = gql`
    fragment MembershipPage on ProjectV2ItemConnection {
  pageInfo {
    hasNextPage
    endCursor
  }
  nodes {
    ...ItemValues
    project {
      id
    }
  }
}
    ` as unknown as DocumentNode<MembershipPageFragment, unknown>;
export const IssueValuesFragmentDoc = gql`
    fragment IssueValues on Issue {
  id
  issueFieldValues(first: 100) @include(if: true) {
    nodes {
      ...IssueFieldValueRow
      ... on IssueFieldValueCommon {
        definition: field {
          ...IssueFieldRow
          ... on IssueFieldCommon {
            name
          }
        }
      }
    }
  }
}
    ` as unknown as DocumentNode<IssueValuesFragment, unknown>;
export const MatchingItemsFragmentDoc = gql`
    fragment MatchingItems on ProjectV2 {
  id
  items(first: 5, query: $query) {
    nodes {
      id
      content {
        ... on Node {
          id
        }
      }
    }
  }
}
    ` as unknown as DocumentNode<MatchingItemsFragment, unknown>;
export const MembershipsDocument = gql`
    query Memberships($id: ID!, $first: Int!, $after: String, $withEvents: Boolean!) {
  node(id: $id) {
    __typename
    ... on Issue {
      ...IssueValues
      statusEvents: timelineItems(
        last: 100
        itemTypes: [PROJECT_V2_ITEM_STATUS_CHANGED_EVENT]
      ) @include(if: $withEvents) {
        nodes {
          __typename
          ...StatusChangeRow
        }
      }
      projectItems(first: $first, after: $after) {
        ...MembershipPage
      }
    }
    ... on PullRequest {
      pullStatusEvents: timelineItems(
        last: 100
        itemTypes: [PROJECT_V2_ITEM_STATUS_CHANGED_EVENT]
      ) @include(if: $withEvents) {
        nodes {
          __typename
          ...StatusChangeRow
        }
      }
      pullItems: projectItems(first: $first, after: $after) {
        ...MembershipPage
      }
    }
    ... on DraftIssue {
      projectV2Items(first: $first, after: $after) {
        ...MembershipPage
      }
    }
  }
}
    ${IssueValuesFragmentDoc}
${IssueFieldValueRowFragmentDoc}
${IssueFieldRowFragmentDoc}
${StatusChangeRowFragmentDoc}
${MembershipPageFragmentDoc}
${ItemValuesFragmentDoc}
${FieldIdFragmentDoc}` as unknown as DocumentNode<MembershipsQuery, MembershipsQueryVariables>;
export const ForeignMembershipsDocument = gql`
    query ForeignMemberships($query: String!, $projectIds: [ID!]!) {
  viewer {
    projectsV2(
      first: 20
      query: "is:open"
      orderBy: {field: UPDATED_AT, direction: DESC}
    ) {
      nodes {
        ...MatchingItems
      }
    }
  }
  nodes(ids: $projectIds) {
    __typename
    ...MatchingItems
  }
}
    ${MatchingItemsFragmentDoc}` as unknown as DocumentNode<ForeignMembershipsQuery, ForeignMembershipsQueryVariables>;
export const RemoveItemDocument = gql`
    mutation RemoveItem($input: DeleteProjectV2ItemInput!) {
  deleteProjectV2Item(input: $input) {
    deletedItemId
  }
}
    ` as unknown as DocumentNode<RemoveItemMutation, RemoveItemMutationVariables>;
export const ConvertDraftDocument = gql`
    mutation ConvertDraft($input: ConvertProjectV2DraftIssueItemToIssueInput!) {
  convertProjectV2DraftIssueItemToIssue(input: $input) {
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
${PersonRowFragmentDoc}` as unknown as DocumentNode<ConvertDraftMutation, ConvertDraftMutationVariables>;