import type {Actor, Bot, Guarded, IssueType, Team, User} from './accounts';
import type {ReviewThread, TimelineEntry} from './conversations';
import type {Entity} from './entity';
import type {IssueField} from './fields';
import type {MergeParts, MergeSettings} from './merging';
import type {Item, Project, Value} from './projects';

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
