import type {Actor} from './accounts';
import type {Issuable, PullRequest, Writing} from './content';
import type {Entity} from './entity';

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
