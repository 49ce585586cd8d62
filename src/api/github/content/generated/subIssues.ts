/** Internal type. DO NOT USE DIRECTLY. */
type Exact<T extends { [key: string]: unknown }> = { [K in keyof T]: T[K] };
/** Internal type. DO NOT USE DIRECTLY. */
export type Incremental<T> = T | { [P in keyof T]?: P extends ' $fragmentName' | '__typename' ? T[P] : never };
import type { Operation as DocumentNode } from '../../transport/operation';
import { gql } from '../../transport/operation';
import { AuthorRowFragmentDoc, PlainIssueDetailFragmentDoc, IssueDetailFragmentDoc } from './detail';
import { AssigneeRowFragmentDoc, IssueRowFragmentDoc } from './content';
import { CountedReactionsFragmentDoc } from '../../conversation/generated/reactions';
export type AddSubIssueInput = {
  clientMutationId?: string | null | undefined;
  issueId: string | number;
  replaceParent?: boolean | null | undefined;
  subIssueId?: string | number | null | undefined;
  subIssueUrl?: string | null | undefined;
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

export type ReprioritizeSubIssueInput = {
  afterId?: string | number | null | undefined;
  beforeId?: string | number | null | undefined;
  clientMutationId?: string | null | undefined;
  issueId: string | number;
  subIssueId: string | number;
};

export type AddSubIssueMutationVariables = Exact<{
  input: AddSubIssueInput;
}>;


export type AddSubIssueMutation = { change: { subject: (
      { bodyHTML?: string, body: string, viewerCanUpdate?: boolean, viewerCanClose?: boolean, viewerCanReopen?: boolean, viewerCanAssign?: boolean, viewerCanLabel?: boolean, viewerCanSetMilestone?: boolean, viewerCanSetFields?: boolean | null, viewerCanType?: boolean | null, id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, stateReason: IssueStateReason | null, viewerCanReact?: boolean, issueState: IssueState, author: { login: string, avatarUrl?: string } | null, repository: { viewerPermission: RepositoryPermission | null, isArchived?: boolean, isInOrganization?: boolean, id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
          { id: string, login: string, avatarUrl?: string }
          & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
        ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, issueType?: { id: string, name: string } | null, parent?: { id: string, number: number, title: string, repository: { nameWithOwner: string } } | null, subIssuesSummary?: { completed: number, total: number }, issueDependenciesSummary?: { blockedBy: number }, closedByPullRequestsReferences?: { totalCount: number, nodes: Array<{ id: string, number: number, state: PullRequestState, isDraft: boolean } | null> | null } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
      & { __typename: 'Issue' }
    ) | null } | null };

export type RemoveSubIssueMutationVariables = Exact<{
  input: RemoveSubIssueInput;
}>;


export type RemoveSubIssueMutation = { change: { subject: (
      { bodyHTML?: string, body: string, viewerCanUpdate?: boolean, viewerCanClose?: boolean, viewerCanReopen?: boolean, viewerCanAssign?: boolean, viewerCanLabel?: boolean, viewerCanSetMilestone?: boolean, viewerCanSetFields?: boolean | null, viewerCanType?: boolean | null, id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, stateReason: IssueStateReason | null, viewerCanReact?: boolean, issueState: IssueState, author: { login: string, avatarUrl?: string } | null, repository: { viewerPermission: RepositoryPermission | null, isArchived?: boolean, isInOrganization?: boolean, id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
          { id: string, login: string, avatarUrl?: string }
          & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
        ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, issueType?: { id: string, name: string } | null, parent?: { id: string, number: number, title: string, repository: { nameWithOwner: string } } | null, subIssuesSummary?: { completed: number, total: number }, issueDependenciesSummary?: { blockedBy: number }, closedByPullRequestsReferences?: { totalCount: number, nodes: Array<{ id: string, number: number, state: PullRequestState, isDraft: boolean } | null> | null } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
      & { __typename: 'Issue' }
    ) | null } | null };

export type CreateSubIssueMutationVariables = Exact<{
  input: CreateIssueInput;
}>;


export type CreateSubIssueMutation = { change: { subject: (
      { bodyHTML?: string, body: string, viewerCanUpdate?: boolean, viewerCanClose?: boolean, viewerCanReopen?: boolean, viewerCanAssign?: boolean, viewerCanLabel?: boolean, viewerCanSetMilestone?: boolean, viewerCanSetFields?: boolean | null, viewerCanType?: boolean | null, id: string, number: number, title: string, url: string, createdAt: string, updatedAt: string, closedAt: string | null, stateReason: IssueStateReason | null, viewerCanReact?: boolean, issueState: IssueState, author: { login: string, avatarUrl?: string } | null, repository: { viewerPermission: RepositoryPermission | null, isArchived?: boolean, isInOrganization?: boolean, id: string, nameWithOwner: string }, milestone: { id: string, title: string, dueOn: string | null } | null, assignees: { nodes: Array<(
          { id: string, login: string, avatarUrl?: string }
          & { __typename: 'Bot' | 'Mannequin' | 'Organization' | 'User' }
        ) | null> | null }, labels: { nodes: Array<{ id: string, name: string, color: string } | null> | null } | null, issueType?: { id: string, name: string } | null, parent?: { id: string, number: number, title: string, repository: { nameWithOwner: string } } | null, subIssuesSummary?: { completed: number, total: number }, issueDependenciesSummary?: { blockedBy: number }, closedByPullRequestsReferences?: { totalCount: number, nodes: Array<{ id: string, number: number, state: PullRequestState, isDraft: boolean } | null> | null } | null, reactionGroups: Array<{ content: ReactionContent, viewerHasReacted: boolean, reactors: { totalCount: number } }> | null }
      & { __typename: 'Issue' }
    ) | null } | null };

export type SubIssueOrderFragment = { subIssues: { nodes: Array<{ id: string } | null> | null } };

export type ReadSubIssueOrderQueryVariables = Exact<{
  id: string | number;
}>;


export type ReadSubIssueOrderQuery = { node:
    | { __typename: 'AddedToMergeQueueEvent' | 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'AddedToStackEvent' | 'App' | 'AssignedEvent' | 'AutoMergeDisabledEvent' | 'AutoMergeEnabledEvent' | 'AutoRebaseEnabledEvent' | 'AutoSquashEnabledEvent' | 'AutomaticBaseChangeFailedEvent' | 'AutomaticBaseChangeSucceededEvent' | 'BaseRefChangedEvent' | 'BaseRefDeletedEvent' | 'BaseRefForcePushedEvent' | 'Blob' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' }
    | { __typename: 'Bot' | 'BranchProtectionRule' | 'BypassForcePushAllowance' | 'BypassPullRequestAllowance' | 'CWE' | 'CheckRun' | 'CheckSuite' | 'ClosedEvent' | 'CodeOfConduct' | 'CommentDeletedEvent' | 'Commit' | 'CommitComment' | 'CommitCommentThread' | 'Comparison' | 'ConnectedEvent' | 'ConvertToDraftEvent' | 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' }
    | { __typename: 'DemilestonedEvent' | 'DependencyGraphManifest' | 'DeployKey' | 'DeployedEvent' | 'Deployment' | 'DeploymentEnvironmentChangedEvent' | 'DeploymentReview' | 'DeploymentStatus' | 'DisconnectedEvent' | 'Discussion' | 'DiscussionCategory' | 'DiscussionComment' | 'DiscussionPoll' | 'DiscussionPollOption' | 'DraftIssue' | 'Enterprise' | 'EnterpriseAdministratorInvitation' | 'EnterpriseIdentityProvider' | 'EnterpriseMemberInvitation' | 'EnterpriseRepositoryInfo' }
    | { __typename: 'EnterpriseServerInstallation' | 'EnterpriseServerUserAccount' | 'EnterpriseServerUserAccountEmail' | 'EnterpriseServerUserAccountsUpload' | 'EnterpriseTeam' | 'EnterpriseUserAccount' | 'Environment' | 'ExternalIdentity' | 'Gist' | 'GistComment' | 'HeadRefDeletedEvent' | 'HeadRefForcePushedEvent' | 'HeadRefRestoredEvent' | 'IpAllowListEntry' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' | 'IssueFieldDate' }
    | { __typename: 'IssueFieldDateValue' | 'IssueFieldMultiSelect' | 'IssueFieldMultiSelectValue' | 'IssueFieldNumber' | 'IssueFieldNumberValue' | 'IssueFieldRemovedEvent' | 'IssueFieldSingleSelect' | 'IssueFieldSingleSelectOption' | 'IssueFieldSingleSelectValue' | 'IssueFieldText' | 'IssueFieldTextValue' | 'IssueType' | 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' | 'Label' | 'LabeledEvent' | 'Language' | 'License' | 'LinkedBranch' }
    | { __typename: 'LockedEvent' | 'Mannequin' | 'MarkedAsDuplicateEvent' | 'MarketplaceCategory' | 'MarketplaceListing' | 'MemberFeatureRequestNotification' | 'MembersCanDeleteReposClearAuditEntry' | 'MembersCanDeleteReposDisableAuditEntry' | 'MembersCanDeleteReposEnableAuditEntry' | 'MentionedEvent' | 'MergeQueue' | 'MergeQueueEntry' | 'MergedEvent' | 'MigrationSource' | 'Milestone' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'OIDCProvider' | 'OauthApplicationCreateAuditEntry' | 'OrgAddBillingManagerAuditEntry' }
    | { __typename: 'OrgAddMemberAuditEntry' | 'OrgBlockUserAuditEntry' | 'OrgConfigDisableCollaboratorsOnlyAuditEntry' | 'OrgConfigEnableCollaboratorsOnlyAuditEntry' | 'OrgCreateAuditEntry' | 'OrgDisableOauthAppRestrictionsAuditEntry' | 'OrgDisableSamlAuditEntry' | 'OrgDisableTwoFactorRequirementAuditEntry' | 'OrgEnableOauthAppRestrictionsAuditEntry' | 'OrgEnableSamlAuditEntry' | 'OrgEnableTwoFactorRequirementAuditEntry' | 'OrgInviteMemberAuditEntry' | 'OrgInviteToBusinessAuditEntry' | 'OrgOauthAppAccessApprovedAuditEntry' | 'OrgOauthAppAccessBlockedAuditEntry' | 'OrgOauthAppAccessDeniedAuditEntry' | 'OrgOauthAppAccessRequestedAuditEntry' | 'OrgOauthAppAccessUnblockedAuditEntry' | 'OrgRemoveBillingManagerAuditEntry' | 'OrgRemoveMemberAuditEntry' }
    | { __typename: 'OrgRemoveOutsideCollaboratorAuditEntry' | 'OrgRestoreMemberAuditEntry' | 'OrgUnblockUserAuditEntry' | 'OrgUpdateDefaultRepositoryPermissionAuditEntry' | 'OrgUpdateMemberAuditEntry' | 'OrgUpdateMemberRepositoryCreationPermissionAuditEntry' | 'OrgUpdateMemberRepositoryInvitationPermissionAuditEntry' | 'Organization' | 'OrganizationIdentityProvider' | 'OrganizationInvitation' | 'OrganizationMigration' | 'Package' | 'PackageFile' | 'PackageTag' | 'PackageVersion' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' | 'PendingAssigneeSuggestion' | 'PendingCloseSuggestion' | 'PendingFieldSuggestion' }
    | { __typename: 'PendingLabelSuggestion' | 'PendingTypeSuggestion' | 'PinnedDiscussion' | 'PinnedEnvironment' | 'PinnedEvent' | 'PinnedIssue' | 'PinnedIssueComment' | 'PlanningStatus' | 'PrivateRepositoryForkingDisableAuditEntry' | 'PrivateRepositoryForkingEnableAuditEntry' | 'Project' | 'ProjectCard' | 'ProjectColumn' | 'ProjectV2' | 'ProjectV2Field' | 'ProjectV2Item' | 'ProjectV2ItemFieldDateValue' | 'ProjectV2ItemFieldIterationValue' | 'ProjectV2ItemFieldMultiSelectValue' | 'ProjectV2ItemFieldNumberValue' }
    | { __typename: 'ProjectV2ItemFieldSingleSelectValue' | 'ProjectV2ItemFieldTextValue' | 'ProjectV2ItemStatusChangedEvent' | 'ProjectV2IterationField' | 'ProjectV2MultiSelectField' | 'ProjectV2SingleSelectField' | 'ProjectV2StatusUpdate' | 'ProjectV2View' | 'ProjectV2Workflow' | 'PublicKey' | 'PullRequest' | 'PullRequestCommit' | 'PullRequestCommitCommentThread' | 'PullRequestReview' | 'PullRequestReviewComment' | 'PullRequestReviewThread' | 'PullRequestStack' | 'PullRequestStackEntry' | 'PullRequestThread' | 'Push' }
    | { __typename: 'PushAllowance' | 'Query' | 'Reaction' | 'ReadyForReviewEvent' | 'Ref' | 'ReferencedEvent' | 'Release' | 'ReleaseAsset' | 'RemovedFromMergeQueueEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' | 'RemovedFromStackEvent' | 'RenamedTitleEvent' | 'ReopenedEvent' | 'RepoAccessAuditEntry' | 'RepoAddMemberAuditEntry' | 'RepoAddTopicAuditEntry' | 'RepoArchivedAuditEntry' | 'RepoChangeMergeSettingAuditEntry' | 'RepoConfigDisableAnonymousGitAccessAuditEntry' }
    | { __typename: 'RepoConfigDisableCollaboratorsOnlyAuditEntry' | 'RepoConfigDisableContributorsOnlyAuditEntry' | 'RepoConfigDisableSockpuppetDisallowedAuditEntry' | 'RepoConfigEnableAnonymousGitAccessAuditEntry' | 'RepoConfigEnableCollaboratorsOnlyAuditEntry' | 'RepoConfigEnableContributorsOnlyAuditEntry' | 'RepoConfigEnableSockpuppetDisallowedAuditEntry' | 'RepoConfigLockAnonymousGitAccessAuditEntry' | 'RepoConfigUnlockAnonymousGitAccessAuditEntry' | 'RepoCreateAuditEntry' | 'RepoDestroyAuditEntry' | 'RepoRemoveMemberAuditEntry' | 'RepoRemoveTopicAuditEntry' | 'Repository' | 'RepositoryCustomProperty' | 'RepositoryInvitation' | 'RepositoryMigration' | 'RepositoryRule' | 'RepositoryRuleset' | 'RepositoryRulesetBypassActor' }
    | { __typename: 'RepositoryTopic' | 'RepositoryVisibilityChangeDisableAuditEntry' | 'RepositoryVisibilityChangeEnableAuditEntry' | 'RepositoryVulnerabilityAlert' | 'ReviewDismissalAllowance' | 'ReviewDismissedEvent' | 'ReviewRequest' | 'ReviewRequestRemovedEvent' | 'ReviewRequestedEvent' | 'SavedReply' | 'SecurityAdvisory' | 'SponsorsActivity' | 'SponsorsListing' | 'SponsorsListingFeaturedItem' | 'SponsorsTier' | 'Sponsorship' | 'SponsorshipNewsletter' | 'Status' | 'StatusCheckRollup' | 'StatusContext' }
    | { __typename: 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' | 'SubscribedEvent' | 'Tag' | 'Team' | 'TeamAddMemberAuditEntry' | 'TeamAddRepositoryAuditEntry' | 'TeamChangeParentTeamAuditEntry' | 'TeamRemoveMemberAuditEntry' | 'TeamRemoveRepositoryAuditEntry' | 'Topic' | 'TransferredEvent' | 'Tree' | 'UnassignedEvent' | 'UnlabeledEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'User' }
    | { __typename: 'UserBlockedEvent' | 'UserContentEdit' | 'UserList' | 'UserNamespaceRepository' | 'UserStatus' | 'VerifiableDomain' | 'Workflow' | 'WorkflowRun' | 'WorkflowRunFile' }
    | (
      { subIssues: { nodes: Array<{ id: string } | null> | null } }
      & { __typename: 'Issue' }
    )
   | null };

export type MoveSubIssueMutationVariables = Exact<{
  input: ReprioritizeSubIssueInput;
}>;


export type MoveSubIssueMutation = { reprioritizeSubIssue: { issue: { subIssues: { nodes: Array<{ id: string } | null> | null } } | null } | null };

export const SubIssueOrderFragmentDoc = gql`
    fragment SubIssueOrder on Issue {
  subIssues(first: 100) {
    nodes {
      id
    }
  }
}
    ` as unknown as DocumentNode<SubIssueOrderFragment, unknown>;
export const AddSubIssueDocument = gql`
    mutation AddSubIssue($input: AddSubIssueInput!) {
  change: addSubIssue(input: $input) {
    subject: subIssue {
      ...IssueDetail
    }
  }
}
    ${IssueDetailFragmentDoc}
${PlainIssueDetailFragmentDoc}
${IssueRowFragmentDoc}
${AssigneeRowFragmentDoc}
${CountedReactionsFragmentDoc}
${AuthorRowFragmentDoc}` as unknown as DocumentNode<AddSubIssueMutation, AddSubIssueMutationVariables>;
export const RemoveSubIssueDocument = gql`
    mutation RemoveSubIssue($input: RemoveSubIssueInput!) {
  change: removeSubIssue(input: $input) {
    subject: subIssue {
      ...IssueDetail
    }
  }
}
    ${IssueDetailFragmentDoc}
${PlainIssueDetailFragmentDoc}
${IssueRowFragmentDoc}
${AssigneeRowFragmentDoc}
${CountedReactionsFragmentDoc}
${AuthorRowFragmentDoc}` as unknown as DocumentNode<RemoveSubIssueMutation, RemoveSubIssueMutationVariables>;
export const CreateSubIssueDocument = gql`
    mutation CreateSubIssue($input: CreateIssueInput!) {
  change: createIssue(input: $input) {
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
${AuthorRowFragmentDoc}` as unknown as DocumentNode<CreateSubIssueMutation, CreateSubIssueMutationVariables>;
export const ReadSubIssueOrderDocument = gql`
    query ReadSubIssueOrder($id: ID!) {
  node(id: $id) {
    __typename
    ...SubIssueOrder
  }
}
    ${SubIssueOrderFragmentDoc}` as unknown as DocumentNode<ReadSubIssueOrderQuery, ReadSubIssueOrderQueryVariables>;
export const MoveSubIssueDocument = gql`
    mutation MoveSubIssue($input: ReprioritizeSubIssueInput!) {
  reprioritizeSubIssue(input: $input) {
    issue {
      ...SubIssueOrder
    }
  }
}
    ${SubIssueOrderFragmentDoc}` as unknown as DocumentNode<MoveSubIssueMutation, MoveSubIssueMutationVariables>;