/**
 * What the stand-in stores. A property named like a field of GitHub's schema
 * is served as that field. Times are epoch milliseconds.
 */
export interface Entity<Type extends string> {
  __typename: Type;
  id: string;
  databaseId: number;
  createdAt: number;
  updatedAt: number;
}

export type Color =
  'GRAY' | 'BLUE' | 'GREEN' | 'YELLOW' | 'ORANGE' | 'RED' | 'PINK' | 'PURPLE';

export type Role = 'NONE' | 'READ' | 'TRIAGE' | 'WRITE' | 'ADMIN';
export type AppName = 'phone' | 'automation';

export interface User extends Entity<'User'> {
  login: string;
  name: string | null;
}

export interface Bot extends Entity<'Bot'> {
  login: string;
}

export interface Team extends Entity<'Team'> {
  organization: Organization;
  name: string;
  slug: string;
  members: User[];
}

export interface Organization extends Entity<'Organization'> {
  login: string;
  name: string | null;
  members: User[];
  teams: Team[];
  issueTypes: IssueType[];
  issueFields: IssueField[];
  /** OAuth apps that no owner has approved. */
  restrictedApps: AppName[];
  /** Whether tokens lack the single sign-on that it demands. */
  samlRequired: boolean;
}

export type Owner = User | Organization;
export type Actor = User | Bot;

export interface Guarded {
  owner: Owner;
  isPrivate: boolean;
  /** By login; overrides what ownership or membership gives. */
  roles: Record<string, Role>;
}

export interface Repository extends Entity<'Repository'>, Guarded {
  name: string;
  nameWithOwner: string;
  description: string | null;
  isArchived: boolean;
  hasIssuesEnabled: boolean;
  labels: Label[];
  milestones: Milestone[];
  topics: Map<number, Topic>;
  lastNumber: number;
}

export interface Label extends Entity<'Label'> {
  repository: Repository;
  name: string;
  color: string;
  description: string | null;
}

export interface Milestone extends Entity<'Milestone'> {
  repository: Repository;
  number: number;
  title: string;
  state: 'OPEN' | 'CLOSED';
  dueOn: number | null;
}

export interface IssueType extends Entity<'IssueType'> {
  name: string;
  color: Color;
}

export interface Writing {
  author: Actor | null;
  body: string;
  lastEditedAt: number | null;
}

export interface TopicParts extends Writing {
  repository: Repository;
  number: number;
  title: string;
  closedAt: number | null;
  locked: boolean;
  assignees: User[];
  labels: Label[];
  milestone: Milestone | null;
  entries: TimelineEntry[];
  items: Item[];
}

export type CloseReason = 'COMPLETED' | 'NOT_PLANNED' | 'DUPLICATE';

export interface Issue extends Entity<'Issue'>, TopicParts {
  state: 'OPEN' | 'CLOSED';
  stateReason: CloseReason | 'REOPENED' | null;
  issueType: IssueType | null;
  parent: Issue | null;
  subIssues: Issue[];
  blockedBy: Issue[];
  blocking: Issue[];
  linkedPulls: PullRequest[];
  values: Map<IssueField, Value>;
}

export interface ChangedFile {
  path: string;
  previousPath?: string;
  status: 'added' | 'removed' | 'modified' | 'renamed';
  additions: number;
  deletions: number;
  /** Absent for binary and oversized files. */
  patch?: string;
}

export type CheckResult = 'SUCCESS' | 'FAILURE' | 'SKIPPED' | 'IN_PROGRESS';

export interface PullRequest extends Entity<'PullRequest'>, TopicParts {
  state: 'OPEN' | 'CLOSED' | 'MERGED';
  isDraft: boolean;
  mergedAt: number | null;
  mergedBy: Actor | null;
  headRefName: string;
  headRefOid: string;
  oids: string[];
  closes: Issue[];
  reviewers: (User | Team)[];
  checks: Record<string, CheckResult>;
  files: ChangedFile[];
}

/** An issue or a pull request. */
export type Topic = Issue | PullRequest;

export interface Draft extends Entity<'DraftIssue'> {
  project: Project;
  title: string;
  body: string;
  creator: Actor;
  assignees: User[];
  items: Item[];
}

export type Content = Topic | Draft;

export interface Comment extends Entity<'IssueComment'>, Writing {
  topic: Topic;
  minimizedReason: string | null;
}

export type Verdict =
  'APPROVED' | 'CHANGES_REQUESTED' | 'COMMENTED' | 'DISMISSED' | 'PENDING';

export interface Review extends Entity<'PullRequestReview'>, Writing {
  topic: PullRequest;
  state: Verdict;
  oid: string;
  comments: ReviewComment[];
}

export interface ReviewComment
  extends Entity<'PullRequestReviewComment'>, Writing {
  topic: PullRequest;
  pullRequestReview: Review;
  path: string;
  line: number;
  diffHunk: string;
}

export type EventType =
  | 'ClosedEvent'
  | 'ReopenedEvent'
  | 'MergedEvent'
  | 'ReadyForReviewEvent'
  | 'ConvertToDraftEvent'
  | 'ConnectedEvent'
  | 'CrossReferencedEvent'
  | 'ProjectV2ItemStatusChangedEvent';

export interface TimelineEvent extends Entity<EventType> {
  topic: Topic;
  actor: Actor | null;
}

export type TimelineEntry = Comment | Review | TimelineEvent;

export interface Option {
  id: string;
  name: string;
  color: Color;
  description: string;
}

export interface Iteration {
  id: string;
  title: string;
  startDate: string;
  duration: number;
}

export type IssueFieldKind =
  'TEXT' | 'NUMBER' | 'DATE' | 'SINGLE_SELECT' | 'MULTI_SELECT';
export type WritableKind = IssueFieldKind | 'ITERATION';
export type BuiltInKind =
  | 'TITLE'
  | 'ASSIGNEES'
  | 'LABELS'
  | 'LINKED_PULL_REQUESTS'
  | 'MILESTONE'
  | 'REPOSITORY'
  | 'REVIEWERS'
  | 'PARENT_ISSUE'
  | 'SUB_ISSUES_PROGRESS';

export interface IssueField extends Entity<`IssueField${'Text' | 'Number' | 'Date' | 'SingleSelect' | 'MultiSelect'}`> {
  name: string;
  dataType: IssueFieldKind;
  options: Option[];
}

export interface Field extends Entity<`ProjectV2${'' | 'SingleSelect' | 'MultiSelect' | 'Iteration'}Field`> {
  project: Project;
  name: string;
  dataType: WritableKind | BuiltInKind;
  options: Option[];
  iterations: Iteration[];
  issueField: IssueField | null;
}

/** Text, a number, a day, or the ids of options or an iteration. */
export type Value = string | number | string[];

export interface StoredValue {
  value: Value;
  /** Who set it first: GitHub has no field for who set it last. */
  creator: Actor;
  createdAt: number;
  updatedAt: number;
}

export interface Item extends Entity<'ProjectV2Item'> {
  project: Project;
  content: Content;
  creator: Actor;
  isArchived: boolean;
  /** Serves null content under the item's usual type, as GitHub sometimes does. */
  contentMissing: boolean;
  values: Map<Field, StoredValue>;
}

export interface View extends Entity<'ProjectV2View'> {
  project: Project;
  number: number;
  name: string;
  layout: 'BOARD_LAYOUT' | 'TABLE_LAYOUT' | 'ROADMAP_LAYOUT';
  filter: string | null;
  groupByFields: Field[];
  verticalGroupByFields: Field[];
  sortByFields: {field: Field; direction: 'ASC' | 'DESC'}[];
}

export type WorkflowName =
  | 'Item closed'
  | 'Pull request merged'
  | 'Item added to project'
  | 'Pull request linked to issue'
  | 'Auto-close issue';

export interface Project extends Entity<'ProjectV2'>, Guarded {
  number: number;
  title: string;
  shortDescription: string | null;
  closed: boolean;
  fields: Field[];
  items: Item[];
  views: View[];
  repositories: Repository[];
  enabledWorkflows: WorkflowName[];
}

export type WorldNode =
  | Actor
  | Organization
  | Team
  | Repository
  | Label
  | Milestone
  | IssueType
  | IssueField
  | Content
  | TimelineEntry
  | ReviewComment
  | Project
  | Field
  | Item
  | View;
