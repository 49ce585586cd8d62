/** Internal type. DO NOT USE DIRECTLY. */
type Exact<T extends { [key: string]: unknown }> = { [K in keyof T]: T[K] };
/** Internal type. DO NOT USE DIRECTLY. */
export type Incremental<T> = T | { [P in keyof T]?: P extends ' $fragmentName' | '__typename' ? T[P] : never };
import type { Operation as DocumentNode } from '../../transport/operation';
import { gql } from '../../transport/operation';
export type IssueFieldSingleSelectOptionColor =
  | 'BLUE'
  | 'GRAY'
  | 'GREEN'
  | 'ORANGE'
  | 'PINK'
  | 'PURPLE'
  | 'RED'
  | 'YELLOW';

export type OrderDirection =
  | 'ASC'
  | 'DESC';

export type ProjectV2FieldType =
  | 'ASSIGNEES'
  | 'CLOSED'
  | 'CREATED'
  | 'DATE'
  | 'ISSUE_TYPE'
  | 'ITERATION'
  | 'LABELS'
  | 'LINKED_PULL_REQUESTS'
  | 'MILESTONE'
  | 'MULTI_SELECT'
  | 'NUMBER'
  | 'PARENT_ISSUE'
  | 'REPOSITORY'
  | 'REVIEWERS'
  | 'SINGLE_SELECT'
  | 'SUB_ISSUES_PROGRESS'
  | 'TEXT'
  | 'TITLE'
  | 'TRACKED_BY'
  | 'TRACKS'
  | 'UPDATED';

export type ProjectV2SingleSelectFieldOptionColor =
  | 'BLUE'
  | 'GRAY'
  | 'GREEN'
  | 'ORANGE'
  | 'PINK'
  | 'PURPLE'
  | 'RED'
  | 'YELLOW';

export type ProjectV2ViewLayout =
  | 'BOARD_LAYOUT'
  | 'ROADMAP_LAYOUT'
  | 'TABLE_LAYOUT';

export type ProjectRowFragment = { id: string, number: number, title: string, url: string, closed: boolean, updatedAt: string, viewerCanUpdate?: boolean, owner:
    | { __typename: 'Issue' | 'PullRequest' }
    | (
      { login: string }
      & { __typename: 'Organization' | 'User' }
    )
  , items: { totalCount: number } };

export type IssueFieldRow_IssueFieldDate_IssueFieldNumber_IssueFieldText_Fragment = (
  { id: string }
  & { __typename: 'IssueFieldDate' | 'IssueFieldNumber' | 'IssueFieldText' }
);

export type IssueFieldRow_IssueFieldMultiSelect_Fragment = (
  { id: string, options?: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
  & { __typename: 'IssueFieldMultiSelect' }
);

export type IssueFieldRow_IssueFieldSingleSelect_Fragment = (
  { id: string, options: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
  & { __typename: 'IssueFieldSingleSelect' }
);

export type IssueFieldRowFragment =
  | IssueFieldRow_IssueFieldDate_IssueFieldNumber_IssueFieldText_Fragment
  | IssueFieldRow_IssueFieldMultiSelect_Fragment
  | IssueFieldRow_IssueFieldSingleSelect_Fragment
;

export type FieldNameFragment = { id: string, name: string, dataType: ProjectV2FieldType };

export type FieldRow_ProjectV2Field_Fragment = (
  { id: string, name: string, dataType: ProjectV2FieldType, issueField?:
    | (
      { id: string }
      & { __typename: 'IssueFieldDate' | 'IssueFieldNumber' | 'IssueFieldText' }
    )
    | (
      { id: string, options?: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
      & { __typename: 'IssueFieldMultiSelect' }
    )
    | (
      { id: string, options: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
      & { __typename: 'IssueFieldSingleSelect' }
    )
   | null }
  & { __typename: 'ProjectV2Field' }
);

export type FieldRow_ProjectV2IterationField_Fragment = (
  { id: string, name: string, dataType: ProjectV2FieldType, configuration: { iterations: Array<{ id: string, title: string, startDate: string, duration: number }>, completedIterations: Array<{ id: string, title: string, startDate: string, duration: number }> } }
  & { __typename: 'ProjectV2IterationField' }
);

export type FieldRow_ProjectV2MultiSelectField_Fragment = (
  { id: string, name: string, dataType: ProjectV2FieldType, issueField?:
    | (
      { id: string }
      & { __typename: 'IssueFieldDate' | 'IssueFieldNumber' | 'IssueFieldText' }
    )
    | (
      { id: string, options?: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
      & { __typename: 'IssueFieldMultiSelect' }
    )
    | (
      { id: string, options: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
      & { __typename: 'IssueFieldSingleSelect' }
    )
   | null, multiSelectOptions?: Array<{ id: string, name: string, color: ProjectV2SingleSelectFieldOptionColor }> }
  & { __typename: 'ProjectV2MultiSelectField' }
);

export type FieldRow_ProjectV2SingleSelectField_Fragment = (
  { id: string, name: string, dataType: ProjectV2FieldType, issueField?:
    | (
      { id: string }
      & { __typename: 'IssueFieldDate' | 'IssueFieldNumber' | 'IssueFieldText' }
    )
    | (
      { id: string, options?: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
      & { __typename: 'IssueFieldMultiSelect' }
    )
    | (
      { id: string, options: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
      & { __typename: 'IssueFieldSingleSelect' }
    )
   | null, options: Array<{ id: string, name: string, color: ProjectV2SingleSelectFieldOptionColor }> }
  & { __typename: 'ProjectV2SingleSelectField' }
);

export type FieldRowFragment =
  | FieldRow_ProjectV2Field_Fragment
  | FieldRow_ProjectV2IterationField_Fragment
  | FieldRow_ProjectV2MultiSelectField_Fragment
  | FieldRow_ProjectV2SingleSelectField_Fragment
;

export type ViewRowFragment = { id: string, number: number, name: string, layout: ProjectV2ViewLayout, filter: string | null, groupByFields: { nodes: Array<{ id: string, name: string, dataType: ProjectV2FieldType } | null> | null } | null, verticalGroupByFields: { nodes: Array<{ id: string, name: string, dataType: ProjectV2FieldType } | null> | null } | null, ordered?: { visibleFields: { nodes: Array<{ id: string, name: string, dataType: ProjectV2FieldType } | null> | null } }, fields: { nodes: Array<{ id: string, name: string, dataType: ProjectV2FieldType } | null> | null } | null, sortByFields: { nodes: Array<{ direction: OrderDirection, field: { id: string, name: string, dataType: ProjectV2FieldType } } | null> | null } | null };

export type ProjectFieldsFragment = { fields: { nodes: Array<
      | (
        { id: string, name: string, dataType: ProjectV2FieldType, issueField?:
          | (
            { id: string }
            & { __typename: 'IssueFieldDate' | 'IssueFieldNumber' | 'IssueFieldText' }
          )
          | (
            { id: string, options?: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
            & { __typename: 'IssueFieldMultiSelect' }
          )
          | (
            { id: string, options: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
            & { __typename: 'IssueFieldSingleSelect' }
          )
         | null }
        & { __typename: 'ProjectV2Field' }
      )
      | (
        { id: string, name: string, dataType: ProjectV2FieldType, configuration: { iterations: Array<{ id: string, title: string, startDate: string, duration: number }>, completedIterations: Array<{ id: string, title: string, startDate: string, duration: number }> } }
        & { __typename: 'ProjectV2IterationField' }
      )
      | (
        { id: string, name: string, dataType: ProjectV2FieldType, issueField?:
          | (
            { id: string }
            & { __typename: 'IssueFieldDate' | 'IssueFieldNumber' | 'IssueFieldText' }
          )
          | (
            { id: string, options?: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
            & { __typename: 'IssueFieldMultiSelect' }
          )
          | (
            { id: string, options: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
            & { __typename: 'IssueFieldSingleSelect' }
          )
         | null, multiSelectOptions?: Array<{ id: string, name: string, color: ProjectV2SingleSelectFieldOptionColor }> }
        & { __typename: 'ProjectV2MultiSelectField' }
      )
      | (
        { id: string, name: string, dataType: ProjectV2FieldType, issueField?:
          | (
            { id: string }
            & { __typename: 'IssueFieldDate' | 'IssueFieldNumber' | 'IssueFieldText' }
          )
          | (
            { id: string, options?: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
            & { __typename: 'IssueFieldMultiSelect' }
          )
          | (
            { id: string, options: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
            & { __typename: 'IssueFieldSingleSelect' }
          )
         | null, options: Array<{ id: string, name: string, color: ProjectV2SingleSelectFieldOptionColor }> }
        & { __typename: 'ProjectV2SingleSelectField' }
      )
     | null> | null } };

export type ProjectMetaQueryVariables = Exact<{
  id: string | number;
}>;


export type ProjectMetaQuery = { node:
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
      { id: string, number: number, title: string, url: string, closed: boolean, updatedAt: string, viewerCanUpdate?: boolean, views?: { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ id: string, number: number, name: string, layout: ProjectV2ViewLayout, filter: string | null, groupByFields: { nodes: Array<{ id: string, name: string, dataType: ProjectV2FieldType } | null> | null } | null, verticalGroupByFields: { nodes: Array<{ id: string, name: string, dataType: ProjectV2FieldType } | null> | null } | null, ordered?: { visibleFields: { nodes: Array<{ id: string, name: string, dataType: ProjectV2FieldType } | null> | null } }, fields: { nodes: Array<{ id: string, name: string, dataType: ProjectV2FieldType } | null> | null } | null, sortByFields: { nodes: Array<{ direction: OrderDirection, field: { id: string, name: string, dataType: ProjectV2FieldType } } | null> | null } | null } | null> | null }, owner:
        | { __typename: 'Issue' | 'PullRequest' }
        | (
          { login: string }
          & { __typename: 'Organization' | 'User' }
        )
      , items: { totalCount: number }, fields: { nodes: Array<
          | (
            { id: string, name: string, dataType: ProjectV2FieldType, issueField?:
              | (
                { id: string }
                & { __typename: 'IssueFieldDate' | 'IssueFieldNumber' | 'IssueFieldText' }
              )
              | (
                { id: string, options?: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
                & { __typename: 'IssueFieldMultiSelect' }
              )
              | (
                { id: string, options: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
                & { __typename: 'IssueFieldSingleSelect' }
              )
             | null }
            & { __typename: 'ProjectV2Field' }
          )
          | (
            { id: string, name: string, dataType: ProjectV2FieldType, configuration: { iterations: Array<{ id: string, title: string, startDate: string, duration: number }>, completedIterations: Array<{ id: string, title: string, startDate: string, duration: number }> } }
            & { __typename: 'ProjectV2IterationField' }
          )
          | (
            { id: string, name: string, dataType: ProjectV2FieldType, issueField?:
              | (
                { id: string }
                & { __typename: 'IssueFieldDate' | 'IssueFieldNumber' | 'IssueFieldText' }
              )
              | (
                { id: string, options?: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
                & { __typename: 'IssueFieldMultiSelect' }
              )
              | (
                { id: string, options: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
                & { __typename: 'IssueFieldSingleSelect' }
              )
             | null, multiSelectOptions?: Array<{ id: string, name: string, color: ProjectV2SingleSelectFieldOptionColor }> }
            & { __typename: 'ProjectV2MultiSelectField' }
          )
          | (
            { id: string, name: string, dataType: ProjectV2FieldType, issueField?:
              | (
                { id: string }
                & { __typename: 'IssueFieldDate' | 'IssueFieldNumber' | 'IssueFieldText' }
              )
              | (
                { id: string, options?: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
                & { __typename: 'IssueFieldMultiSelect' }
              )
              | (
                { id: string, options: Array<{ id: string, name: string, color: IssueFieldSingleSelectOptionColor }> }
                & { __typename: 'IssueFieldSingleSelect' }
              )
             | null, options: Array<{ id: string, name: string, color: ProjectV2SingleSelectFieldOptionColor }> }
            & { __typename: 'ProjectV2SingleSelectField' }
          )
         | null> | null } }
      & { __typename: 'ProjectV2' }
    )
   | null };

export type ProjectViewsQueryVariables = Exact<{
  id: string | number;
  first: number;
  after?: string | null | undefined;
}>;


export type ProjectViewsQuery = { node:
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
      { views: { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ id: string, number: number, name: string, layout: ProjectV2ViewLayout, filter: string | null, groupByFields: { nodes: Array<{ id: string, name: string, dataType: ProjectV2FieldType } | null> | null } | null, verticalGroupByFields: { nodes: Array<{ id: string, name: string, dataType: ProjectV2FieldType } | null> | null } | null, ordered?: { visibleFields: { nodes: Array<{ id: string, name: string, dataType: ProjectV2FieldType } | null> | null } }, fields: { nodes: Array<{ id: string, name: string, dataType: ProjectV2FieldType } | null> | null } | null, sortByFields: { nodes: Array<{ direction: OrderDirection, field: { id: string, name: string, dataType: ProjectV2FieldType } } | null> | null } | null } | null> | null } }
      & { __typename: 'ProjectV2' }
    )
   | null };

export type ProbeQueryVariables = Exact<{
  ids: Array<string | number> | string | number;
}>;


export type ProbeQuery = { nodes: Array<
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
      { id: string, updatedAt: string, items: { totalCount: number } }
      & { __typename: 'ProjectV2' }
    )
   | null> };

export const ProjectRowFragmentDoc = gql`
    fragment ProjectRow on ProjectV2 {
  id
  number
  title
  url
  closed
  owner {
    __typename
    ... on RepositoryOwner {
      login
    }
  }
  updatedAt
  viewerCanUpdate @include(if: true)
  items(first: 1) {
    totalCount
  }
}
    ` as unknown as DocumentNode<ProjectRowFragment, unknown>;
export const FieldNameFragmentDoc = gql`
    fragment FieldName on ProjectV2FieldCommon {
  id
  name
  dataType
}
    ` as unknown as DocumentNode<FieldNameFragment, unknown>;
export const ViewRowFragmentDoc = gql`
    fragment ViewRow on ProjectV2View {
  id
  number
  name
  layout
  filter
  groupByFields(first: 1) {
    nodes {
      ...FieldName
    }
  }
  verticalGroupByFields(first: 1) {
    nodes {
      ...FieldName
    }
  }
  ordered: configuration @include(if: true) {
    visibleFields(first: 100) {
      nodes {
        ...FieldName
      }
    }
  }
  fields(first: 100) {
    nodes {
      ...FieldName
    }
  }
  sortByFields(first: 2) {
    nodes {
      direction
      field {
        ...FieldName
      }
    }
  }
}
    ` as unknown as DocumentNode<ViewRowFragment, unknown>;
export const IssueFieldRowFragmentDoc = gql`
    fragment IssueFieldRow on IssueFields {
  __typename
  ... on Node {
    id
  }
  ... on IssueFieldSingleSelect {
    options {
      id
      name
      color
    }
  }
  ... on IssueFieldMultiSelect {
    options @include(if: true) {
      id
      name
      color
    }
  }
}
    ` as unknown as DocumentNode<IssueFieldRowFragment, unknown>;
export const FieldRowFragmentDoc = gql`
    fragment FieldRow on ProjectV2FieldConfiguration {
  __typename
  ...FieldName
  ... on ProjectV2Field {
    issueField @include(if: true) {
      ...IssueFieldRow
    }
  }
  ... on ProjectV2SingleSelectField {
    issueField @include(if: true) {
      ...IssueFieldRow
    }
    options {
      id
      name
      color
    }
  }
  ... on ProjectV2MultiSelectField {
    issueField @include(if: true) {
      ...IssueFieldRow
    }
    multiSelectOptions @include(if: true) {
      id
      name
      color
    }
  }
  ... on ProjectV2IterationField {
    configuration {
      iterations {
        id
        title
        startDate
        duration
      }
      completedIterations {
        id
        title
        startDate
        duration
      }
    }
  }
}
    ` as unknown as DocumentNode<FieldRowFragment, unknown>;
export const ProjectFieldsFragmentDoc = gql`
    fragment ProjectFields on ProjectV2 {
  fields(first: 100) {
    nodes {
      ...FieldRow
    }
  }
}
    ` as unknown as DocumentNode<ProjectFieldsFragment, unknown>;
export const ProjectMetaDocument = gql`
    query ProjectMeta($id: ID!) {
  node(id: $id) {
    __typename
    ... on ProjectV2 {
      ...ProjectRow
      ...ProjectFields
      views(first: 25) @include(if: true) {
        pageInfo {
          hasNextPage
          endCursor
        }
        nodes {
          ...ViewRow
        }
      }
    }
  }
}
    ${ProjectRowFragmentDoc}
${ProjectFieldsFragmentDoc}
${FieldRowFragmentDoc}
${FieldNameFragmentDoc}
${IssueFieldRowFragmentDoc}
${ViewRowFragmentDoc}` as unknown as DocumentNode<ProjectMetaQuery, ProjectMetaQueryVariables>;
export const ProjectViewsDocument = gql`
    query ProjectViews($id: ID!, $first: Int!, $after: String) {
  node(id: $id) {
    __typename
    ... on ProjectV2 {
      views(first: $first, after: $after) {
        pageInfo {
          hasNextPage
          endCursor
        }
        nodes {
          ...ViewRow
        }
      }
    }
  }
}
    ${ViewRowFragmentDoc}
${FieldNameFragmentDoc}` as unknown as DocumentNode<ProjectViewsQuery, ProjectViewsQueryVariables>;
export const ProbeDocument = gql`
    query Probe($ids: [ID!]!) {
  nodes(ids: $ids) {
    __typename
    ... on ProjectV2 {
      id
      updatedAt
      items(first: 1) {
        totalCount
      }
    }
  }
}
    ` as unknown as DocumentNode<ProbeQuery, ProbeQueryVariables>;