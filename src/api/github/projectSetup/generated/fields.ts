/** Internal type. DO NOT USE DIRECTLY. */
type Exact<T extends { [key: string]: unknown }> = { [K in keyof T]: T[K] };
/** Internal type. DO NOT USE DIRECTLY. */
export type Incremental<T> = T | { [P in keyof T]?: P extends ' $fragmentName' | '__typename' ? T[P] : never };
import type { Operation as DocumentNode } from '../../transport/operation';
import { gql } from '../../transport/operation';
import { IssueFieldRowFragmentDoc, FieldNameFragmentDoc, FieldRowFragmentDoc } from '../../project/generated/project';
export type CreateProjectV2FieldInput = {
  clientMutationId?: string | null | undefined;
  dataType: ProjectV2CustomFieldType;
  iterationConfiguration?: ProjectV2IterationFieldConfigurationInput | null | undefined;
  multiSelectOptions?: Array<ProjectV2MultiSelectFieldOptionInput> | null | undefined;
  name: string;
  projectId: string | number;
  singleSelectOptions?: Array<ProjectV2SingleSelectFieldOptionInput> | null | undefined;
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

export type ProjectV2CustomFieldType =
  | 'DATE'
  | 'ITERATION'
  | 'MULTI_SELECT'
  | 'NUMBER'
  | 'SINGLE_SELECT'
  | 'TEXT';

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

export type ProjectV2Iteration = {
  duration: number;
  id?: string | null | undefined;
  startDate: string;
  title: string;
};

export type ProjectV2IterationFieldConfigurationInput = {
  duration: number;
  iterations: Array<ProjectV2Iteration>;
  startDate: string;
};

export type ProjectV2MultiSelectFieldOptionInput = {
  color: ProjectV2SingleSelectFieldOptionColor;
  description: string;
  id?: string | null | undefined;
  name: string;
};

export type ProjectV2SingleSelectFieldOptionColor =
  | 'BLUE'
  | 'GRAY'
  | 'GREEN'
  | 'ORANGE'
  | 'PINK'
  | 'PURPLE'
  | 'RED'
  | 'YELLOW';

export type ProjectV2SingleSelectFieldOptionInput = {
  color: ProjectV2SingleSelectFieldOptionColor;
  description: string;
  id?: string | null | undefined;
  name: string;
};

export type UpdateProjectV2FieldInput = {
  clientMutationId?: string | null | undefined;
  fieldId: string | number;
  iterationConfiguration?: ProjectV2IterationFieldConfigurationInput | null | undefined;
  multiSelectOptions?: Array<ProjectV2MultiSelectFieldOptionInput> | null | undefined;
  name?: string | null | undefined;
  singleSelectOptions?: Array<ProjectV2SingleSelectFieldOptionInput> | null | undefined;
};

export type DescribedField_ProjectV2Field_Fragment = (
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

export type DescribedField_ProjectV2IterationField_Fragment = (
  { id: string, name: string, dataType: ProjectV2FieldType, defaults: { duration: number }, configuration: { iterations: Array<{ id: string, title: string, startDate: string, duration: number }>, completedIterations: Array<{ id: string, title: string, startDate: string, duration: number }> } }
  & { __typename: 'ProjectV2IterationField' }
);

export type DescribedField_ProjectV2MultiSelectField_Fragment = (
  { id: string, name: string, dataType: ProjectV2FieldType, multiDescribed?: Array<{ id: string, description: string }>, issueField?:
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

export type DescribedField_ProjectV2SingleSelectField_Fragment = (
  { id: string, name: string, dataType: ProjectV2FieldType, described: Array<{ id: string, description: string }>, issueField?:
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

export type DescribedFieldFragment =
  | DescribedField_ProjectV2Field_Fragment
  | DescribedField_ProjectV2IterationField_Fragment
  | DescribedField_ProjectV2MultiSelectField_Fragment
  | DescribedField_ProjectV2SingleSelectField_Fragment
;

export type FieldListsQueryVariables = Exact<{
  id: string | number;
}>;


export type FieldListsQuery = { node:
    | { __typename: 'AddedToMergeQueueEvent' | 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'AddedToStackEvent' | 'App' | 'AssignedEvent' | 'AutoMergeDisabledEvent' | 'AutoMergeEnabledEvent' | 'AutoRebaseEnabledEvent' | 'AutoSquashEnabledEvent' | 'AutomaticBaseChangeFailedEvent' | 'AutomaticBaseChangeSucceededEvent' | 'BaseRefChangedEvent' | 'BaseRefDeletedEvent' | 'BaseRefForcePushedEvent' | 'Blob' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' }
    | { __typename: 'Bot' | 'BranchProtectionRule' | 'BypassForcePushAllowance' | 'BypassPullRequestAllowance' | 'CWE' | 'CheckRun' | 'CheckSuite' | 'ClosedEvent' | 'CodeOfConduct' | 'CommentDeletedEvent' | 'Commit' | 'CommitComment' | 'CommitCommentThread' | 'Comparison' | 'ConnectedEvent' | 'ConvertToDraftEvent' | 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' }
    | { __typename: 'DemilestonedEvent' | 'DependencyGraphManifest' | 'DeployKey' | 'DeployedEvent' | 'Deployment' | 'DeploymentEnvironmentChangedEvent' | 'DeploymentReview' | 'DeploymentStatus' | 'DisconnectedEvent' | 'Discussion' | 'DiscussionCategory' | 'DiscussionComment' | 'DiscussionPoll' | 'DiscussionPollOption' | 'DraftIssue' | 'Enterprise' | 'EnterpriseAdministratorInvitation' | 'EnterpriseIdentityProvider' | 'EnterpriseMemberInvitation' | 'EnterpriseRepositoryInfo' }
    | { __typename: 'EnterpriseServerInstallation' | 'EnterpriseServerUserAccount' | 'EnterpriseServerUserAccountEmail' | 'EnterpriseServerUserAccountsUpload' | 'EnterpriseTeam' | 'EnterpriseUserAccount' | 'Environment' | 'ExternalIdentity' | 'Gist' | 'GistComment' | 'HeadRefDeletedEvent' | 'HeadRefForcePushedEvent' | 'HeadRefRestoredEvent' | 'IpAllowListEntry' | 'Issue' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' }
    | { __typename: 'IssueFieldDate' | 'IssueFieldDateValue' | 'IssueFieldMultiSelect' | 'IssueFieldMultiSelectValue' | 'IssueFieldNumber' | 'IssueFieldNumberValue' | 'IssueFieldRemovedEvent' | 'IssueFieldSingleSelect' | 'IssueFieldSingleSelectOption' | 'IssueFieldSingleSelectValue' | 'IssueFieldText' | 'IssueFieldTextValue' | 'IssueType' | 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' | 'Label' | 'LabeledEvent' | 'Language' | 'License' }
    | { __typename: 'LinkedBranch' | 'LockedEvent' | 'Mannequin' | 'MarkedAsDuplicateEvent' | 'MarketplaceCategory' | 'MarketplaceListing' | 'MemberFeatureRequestNotification' | 'MembersCanDeleteReposClearAuditEntry' | 'MembersCanDeleteReposDisableAuditEntry' | 'MembersCanDeleteReposEnableAuditEntry' | 'MentionedEvent' | 'MergeQueue' | 'MergeQueueEntry' | 'MergedEvent' | 'MigrationSource' | 'Milestone' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'OIDCProvider' | 'OauthApplicationCreateAuditEntry' }
    | { __typename: 'OrgAddBillingManagerAuditEntry' | 'OrgAddMemberAuditEntry' | 'OrgBlockUserAuditEntry' | 'OrgConfigDisableCollaboratorsOnlyAuditEntry' | 'OrgConfigEnableCollaboratorsOnlyAuditEntry' | 'OrgCreateAuditEntry' | 'OrgDisableOauthAppRestrictionsAuditEntry' | 'OrgDisableSamlAuditEntry' | 'OrgDisableTwoFactorRequirementAuditEntry' | 'OrgEnableOauthAppRestrictionsAuditEntry' | 'OrgEnableSamlAuditEntry' | 'OrgEnableTwoFactorRequirementAuditEntry' | 'OrgInviteMemberAuditEntry' | 'OrgInviteToBusinessAuditEntry' | 'OrgOauthAppAccessApprovedAuditEntry' | 'OrgOauthAppAccessBlockedAuditEntry' | 'OrgOauthAppAccessDeniedAuditEntry' | 'OrgOauthAppAccessRequestedAuditEntry' | 'OrgOauthAppAccessUnblockedAuditEntry' | 'OrgRemoveBillingManagerAuditEntry' }
    | { __typename: 'OrgRemoveMemberAuditEntry' | 'OrgRemoveOutsideCollaboratorAuditEntry' | 'OrgRestoreMemberAuditEntry' | 'OrgUnblockUserAuditEntry' | 'OrgUpdateDefaultRepositoryPermissionAuditEntry' | 'OrgUpdateMemberAuditEntry' | 'OrgUpdateMemberRepositoryCreationPermissionAuditEntry' | 'OrgUpdateMemberRepositoryInvitationPermissionAuditEntry' | 'Organization' | 'OrganizationIdentityProvider' | 'OrganizationInvitation' | 'OrganizationMigration' | 'Package' | 'PackageFile' | 'PackageTag' | 'PackageVersion' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' | 'PendingAssigneeSuggestion' | 'PendingCloseSuggestion' }
    | { __typename: 'PendingFieldSuggestion' | 'PendingLabelSuggestion' | 'PendingTypeSuggestion' | 'PinnedDiscussion' | 'PinnedEnvironment' | 'PinnedEvent' | 'PinnedIssue' | 'PinnedIssueComment' | 'PlanningStatus' | 'PrivateRepositoryForkingDisableAuditEntry' | 'PrivateRepositoryForkingEnableAuditEntry' | 'Project' | 'ProjectCard' | 'ProjectColumn' | 'ProjectV2' | 'ProjectV2Item' | 'ProjectV2ItemFieldDateValue' | 'ProjectV2ItemFieldIterationValue' | 'ProjectV2ItemFieldMultiSelectValue' | 'ProjectV2ItemFieldNumberValue' }
    | { __typename: 'ProjectV2ItemFieldSingleSelectValue' | 'ProjectV2ItemFieldTextValue' | 'ProjectV2ItemStatusChangedEvent' | 'ProjectV2StatusUpdate' | 'ProjectV2View' | 'ProjectV2Workflow' | 'PublicKey' | 'PullRequest' | 'PullRequestCommit' | 'PullRequestCommitCommentThread' | 'PullRequestReview' | 'PullRequestReviewComment' | 'PullRequestReviewThread' | 'PullRequestStack' | 'PullRequestStackEntry' | 'PullRequestThread' | 'Push' | 'PushAllowance' | 'Query' | 'Reaction' }
    | { __typename: 'ReadyForReviewEvent' | 'Ref' | 'ReferencedEvent' | 'Release' | 'ReleaseAsset' | 'RemovedFromMergeQueueEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' | 'RemovedFromStackEvent' | 'RenamedTitleEvent' | 'ReopenedEvent' | 'RepoAccessAuditEntry' | 'RepoAddMemberAuditEntry' | 'RepoAddTopicAuditEntry' | 'RepoArchivedAuditEntry' | 'RepoChangeMergeSettingAuditEntry' | 'RepoConfigDisableAnonymousGitAccessAuditEntry' | 'RepoConfigDisableCollaboratorsOnlyAuditEntry' | 'RepoConfigDisableContributorsOnlyAuditEntry' | 'RepoConfigDisableSockpuppetDisallowedAuditEntry' }
    | { __typename: 'RepoConfigEnableAnonymousGitAccessAuditEntry' | 'RepoConfigEnableCollaboratorsOnlyAuditEntry' | 'RepoConfigEnableContributorsOnlyAuditEntry' | 'RepoConfigEnableSockpuppetDisallowedAuditEntry' | 'RepoConfigLockAnonymousGitAccessAuditEntry' | 'RepoConfigUnlockAnonymousGitAccessAuditEntry' | 'RepoCreateAuditEntry' | 'RepoDestroyAuditEntry' | 'RepoRemoveMemberAuditEntry' | 'RepoRemoveTopicAuditEntry' | 'Repository' | 'RepositoryCustomProperty' | 'RepositoryInvitation' | 'RepositoryMigration' | 'RepositoryRule' | 'RepositoryRuleset' | 'RepositoryRulesetBypassActor' | 'RepositoryTopic' | 'RepositoryVisibilityChangeDisableAuditEntry' | 'RepositoryVisibilityChangeEnableAuditEntry' }
    | { __typename: 'RepositoryVulnerabilityAlert' | 'ReviewDismissalAllowance' | 'ReviewDismissedEvent' | 'ReviewRequest' | 'ReviewRequestRemovedEvent' | 'ReviewRequestedEvent' | 'SavedReply' | 'SecurityAdvisory' | 'SponsorsActivity' | 'SponsorsListing' | 'SponsorsListingFeaturedItem' | 'SponsorsTier' | 'Sponsorship' | 'SponsorshipNewsletter' | 'Status' | 'StatusCheckRollup' | 'StatusContext' | 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' | 'SubscribedEvent' }
    | { __typename: 'Tag' | 'Team' | 'TeamAddMemberAuditEntry' | 'TeamAddRepositoryAuditEntry' | 'TeamChangeParentTeamAuditEntry' | 'TeamRemoveMemberAuditEntry' | 'TeamRemoveRepositoryAuditEntry' | 'Topic' | 'TransferredEvent' | 'Tree' | 'UnassignedEvent' | 'UnlabeledEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'User' | 'UserBlockedEvent' | 'UserContentEdit' | 'UserList' }
    | { __typename: 'UserNamespaceRepository' | 'UserStatus' | 'VerifiableDomain' | 'Workflow' | 'WorkflowRun' | 'WorkflowRunFile' }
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
      { id: string, name: string, dataType: ProjectV2FieldType, defaults: { duration: number }, configuration: { iterations: Array<{ id: string, title: string, startDate: string, duration: number }>, completedIterations: Array<{ id: string, title: string, startDate: string, duration: number }> } }
      & { __typename: 'ProjectV2IterationField' }
    )
    | (
      { id: string, name: string, dataType: ProjectV2FieldType, multiDescribed?: Array<{ id: string, description: string }>, issueField?:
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
      { id: string, name: string, dataType: ProjectV2FieldType, described: Array<{ id: string, description: string }>, issueField?:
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
   | null };

export type UpdateFieldMutationVariables = Exact<{
  input: UpdateProjectV2FieldInput;
}>;


export type UpdateFieldMutation = { updateProjectV2Field: { projectV2Field:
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
     | null } | null };

export type CreateFieldMutationVariables = Exact<{
  input: CreateProjectV2FieldInput;
}>;


export type CreateFieldMutation = { createProjectV2Field: { projectV2Field:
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
     | null } | null };

export const DescribedFieldFragmentDoc = gql`
    fragment DescribedField on ProjectV2FieldConfiguration {
  ...FieldRow
  ... on ProjectV2SingleSelectField {
    described: options {
      id
      description
    }
  }
  ... on ProjectV2MultiSelectField {
    multiDescribed: multiSelectOptions @include(if: true) {
      id
      description
    }
  }
  ... on ProjectV2IterationField {
    defaults: configuration {
      duration
    }
  }
}
    ` as unknown as DocumentNode<DescribedFieldFragment, unknown>;
export const FieldListsDocument = gql`
    query FieldLists($id: ID!) {
  node(id: $id) {
    __typename
    ...DescribedField
  }
}
    ${DescribedFieldFragmentDoc}
${FieldRowFragmentDoc}
${FieldNameFragmentDoc}
${IssueFieldRowFragmentDoc}` as unknown as DocumentNode<FieldListsQuery, FieldListsQueryVariables>;
export const UpdateFieldDocument = gql`
    mutation UpdateField($input: UpdateProjectV2FieldInput!) {
  updateProjectV2Field(input: $input) {
    projectV2Field {
      ...FieldRow
    }
  }
}
    ${FieldRowFragmentDoc}
${FieldNameFragmentDoc}
${IssueFieldRowFragmentDoc}` as unknown as DocumentNode<UpdateFieldMutation, UpdateFieldMutationVariables>;
export const CreateFieldDocument = gql`
    mutation CreateField($input: CreateProjectV2FieldInput!) {
  createProjectV2Field(input: $input) {
    projectV2Field {
      ...FieldRow
    }
  }
}
    ${FieldRowFragmentDoc}
${FieldNameFragmentDoc}
${IssueFieldRowFragmentDoc}` as unknown as DocumentNode<CreateFieldMutation, CreateFieldMutationVariables>;