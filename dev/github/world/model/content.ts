import type {
  Actor,
  IssueType,
  Label,
  Milestone,
  Repository,
  Team,
  User,
} from './accounts';
import type {Entity} from './entity';
import type {IssueField, Item, Project, Value} from './projects';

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
  reviewers: (Actor | Team)[];
  checks: Record<string, CheckResult>;
  /** Results from the older status API, which outside services still use. */
  commitStatuses: Record<string, 'SUCCESS' | 'FAILURE' | 'ERROR' | 'PENDING'>;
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
  replyTo: ReviewComment | null;
}

export type EventType =
  | 'ClosedEvent'
  | 'ReopenedEvent'
  | 'RenamedTitleEvent'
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
