export type ContentKind = 'issue' | 'pull_request' | 'draft';

/** `draft` covers both draft items and draft pull requests. */
export type ContentState = 'open' | 'closed' | 'merged' | 'draft';

export type StateReason =
  'completed' | 'not_planned' | 'duplicate' | 'reopened';

export type CheckState = 'passed' | 'failed' | 'running';

export type ReviewDecision =
  'approved' | 'changes_requested' | 'review_required';

export interface Person {
  id: string;
  login: string;
  avatarUrl?: string;
  isBot?: boolean;
}

export interface Label {
  id: string;
  name: string;
  /** Six hex digits without the hash, as GitHub gives it. */
  color: string;
}

export interface Milestone {
  id: string;
  title: string;
  dueOn?: string | null;
}

export interface Repository {
  id: string;
  nameWithOwner: string;
}

export interface ParentIssue {
  id: string;
  /** `owner/name` */
  repository: string;
  number: number;
  title: string;
}

/** What a row knows of an issue, pull request or draft. Held once, by id. */
export interface Content {
  id: string;
  kind: ContentKind;
  title: string;
  state: ContentState;
  createdAt: string;
  updatedAt: string;
  closedAt?: string;
  assignees: Person[];
  labels: Label[];
  /** Drafts have no repository, number or address. */
  repository?: Repository;
  number?: number;
  url?: string;
  milestone?: Milestone;

  // Issues only.
  stateReason?: StateReason;
  issueType?: string;
  issueTypeId?: string;
  parent?: ParentIssue;
  subIssues?: {completed: number; total: number};
  /** How many open issues block this one. */
  blockedBy?: number;
  linkedPullRequests?: {id: string; number: number; state: ContentState}[];
  /** Can exceed the length of `linkedPullRequests`, which holds the first ten. */
  linkedPullRequestCount?: number;

  // Pull requests only.
  authorLogin?: string;
  /** `failed` may stem from a superseded run: see `useCheckState`. */
  checks?: CheckState;
  reviewDecision?: ReviewDecision;
}

export const isClosed = ({state}: Pick<Content, 'state'>): boolean =>
  state === 'closed' || state === 'merged';

/** "orbit/app #412", or "Draft". */
export const referenceOf = ({repository, number}: Content): string =>
  repository ? `${repository.nameWithOwner} #${number}` : 'Draft';

/** GitHub calls a deleted account "ghost". */
export const loginOf = (person?: Pick<Person, 'login'> | null): string =>
  person?.login ?? 'ghost';

/** The actor of a project's built-in workflows. */
export const WORKFLOW_LOGIN = 'github-project-automation';

export const KIND_LABELS: Record<ContentKind, string> = {
  issue: 'Issue',
  pull_request: 'Pull request',
  draft: 'Draft',
};
