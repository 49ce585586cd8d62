import type {Actor, Bot, Guarded, IssueType, Team, User} from './accounts';
import type {Entity} from './entity';
import type {
  BuiltInKind,
  IssueField,
  Iteration,
  Option,
  WritableKind,
} from './fields';
import type {MergeParts, MergeSettings} from './merging';

// Repositories, their content and projects refer to each other, so they share a file.

export interface Repository
  extends Entity<'Repository'>, Guarded, MergeSettings {
  name: string;
  nameWithOwner: string;
  description: string | null;
  isArchived: boolean;
  hasIssuesEnabled: boolean;
  /** Left out of `viewer.repositories`, as GitHub leaves out some of an organization's. */
  isUnlisted: boolean;
  labels: Label[];
  milestones: Milestone[];
  assignableBots: Bot[];
  /** The default branch's texts, by path. */
  files: Record<string, string>;
  /** Beside the default one. */
  branches: Branch[];
  issuables: Map<number, Issuable>;
  lastNumber: number;
}

export interface Branch extends Entity<'Ref'> {
  repository: Repository;
  name: string;
  oid: string;
  /** What its commits changed. */
  files: ChangedFile[];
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

export interface Writing {
  author: Actor | null;
  body: string;
  lastEditedAt: number | null;
  reactions?: {content: string; user: Actor; createdAt: number}[];
}

export interface IssuableParts extends Writing {
  repository: Repository;
  number: number;
  title: string;
  closedAt: number | null;
  locked: boolean;
  assignees: Actor[];
  labels: Label[];
  milestone: Milestone | null;
  entries: TimelineEntry[];
  items: Item[];
}

export type CloseReason = 'COMPLETED' | 'NOT_PLANNED' | 'DUPLICATE';

export interface Issue extends Entity<'Issue'>, IssuableParts {
  state: 'OPEN' | 'CLOSED';
  stateReason: CloseReason | 'REOPENED' | null;
  duplicateOf?: Issue;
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
  /** The file before the change. Lines that patches show are taken from them. */
  baseText?: string;
}

export type CheckResult =
  'SUCCESS' | 'FAILURE' | 'CANCELLED' | 'SKIPPED' | 'IN_PROGRESS';

export interface CheckRun {
  name: string;
  result: CheckResult;
  workflow: string;
  event: string;
  startedAt: number;
}

export interface PullRequest
  extends Entity<'PullRequest'>, IssuableParts, MergeParts {
  state: 'OPEN' | 'CLOSED' | 'MERGED';
  isDraft: boolean;
  mergedAt: number | null;
  mergedBy: Actor | null;
  baseRefName: string;
  headRefName: string;
  headRefOid: string;
  oids: string[];
  closes: Issue[];
  reviewers: (Actor | Team)[];
  /** The first run of each check. */
  checks: Record<string, CheckResult>;
  laterCheckRuns: CheckRun[];
  /** Results from the older status API, which outside services still use. */
  commitStatuses: Record<string, 'SUCCESS' | 'FAILURE' | 'ERROR' | 'PENDING'>;
  files: ChangedFile[];
  /** What `changedFiles` answers where GitHub miscounts. */
  reportedFileCount?: number;
  /** By commit, including those that a force push dropped. */
  earlierFiles: Map<string, ChangedFile[]>;
  /** By "login:path", the file as it was when it was marked. */
  viewedFiles: Map<string, ChangedFile>;
  threads: ReviewThread[];
}

/** An issue or a pull request. */
export type Issuable = Issue | PullRequest;

export interface Draft extends Entity<'DraftIssue'> {
  project: Project;
  title: string;
  body: string;
  creator: Actor;
  assignees: User[];
  items: Item[];
}

export type Content = Issuable | Draft;

export interface Comment extends Entity<'IssueComment'>, Writing {
  issuable: Issuable;
  minimizedReason: string | null;
}

export type Verdict =
  'APPROVED' | 'CHANGES_REQUESTED' | 'COMMENTED' | 'DISMISSED' | 'PENDING';

export interface Review extends Entity<'PullRequestReview'>, Writing {
  issuable: PullRequest;
  state: Verdict;
  submittedAt: number | null;
  oid: string;
  comments: ReviewComment[];
}

export interface ReviewComment
  extends Entity<'PullRequestReviewComment'>, Writing {
  issuable: PullRequest;
  pullRequestReview: Review;
  path: string;
  line: number;
  diffHunk: string;
  replyTo: ReviewComment | null;
}

export interface DiffPlace {
  path: string;
  line: number;
  side: 'LEFT' | 'RIGHT';
  startLine?: number | null;
  startSide?: DiffPlace['side'] | null;
}

export interface ReviewThread
  extends Entity<'PullRequestReviewThread'>, DiffPlace {
  issuable: PullRequest;
  /** The commit that it was begun on. */
  oid: string;
  isResolved: boolean;
  comments: ReviewComment[];
}

export type Reactable = Issuable | Comment | Review | ReviewComment;

export type EventType =
  | 'AssignedEvent'
  | 'UnassignedEvent'
  | 'LabeledEvent'
  | 'UnlabeledEvent'
  | 'PullRequestCommit'
  | 'HeadRefForcePushedEvent'
  | 'ReferencedEvent'
  | 'ClosedEvent'
  | 'ReopenedEvent'
  | 'RenamedTitleEvent'
  | 'MergedEvent'
  | 'ReadyForReviewEvent'
  | 'ReviewRequestedEvent'
  | 'ConvertToDraftEvent'
  | 'ConnectedEvent'
  | 'CrossReferencedEvent'
  | 'ProjectV2ItemStatusChangedEvent';

export interface TimelineEvent extends Entity<EventType> {
  issuable: Issuable;
  actor: Actor | null;
}

export type TimelineEntry = Comment | Review | TimelineEvent;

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
  visibleFields: Field[];
}

export interface StatusUpdate extends Entity<'ProjectV2StatusUpdate'> {
  project: Project;
  creator: Actor;
  status: 'ON_TRACK' | 'AT_RISK' | 'OFF_TRACK' | 'COMPLETE' | 'INACTIVE' | null;
  body: string | null;
  startDate: string | null;
  targetDate: string | null;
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
  readme: string | null;
  closed: boolean;
  fields: Field[];
  items: Item[];
  views: View[];
  statusUpdates: StatusUpdate[];
  repositories: Repository[];
  enabledWorkflows: WorkflowName[];
  /** How many more writes to its order collide with someone else's. */
  conflicts?: number;
}
