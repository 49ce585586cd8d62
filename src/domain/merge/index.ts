import {isClosed, type Content} from '../content';

export const MERGE_METHODS = ['merge', 'squash', 'rebase'] as const;

export type MergeMethod = (typeof MERGE_METHODS)[number];

export const METHOD_LABELS: Record<MergeMethod, string> = {
  merge: 'Merge pull request',
  squash: 'Squash and merge',
  rebase: 'Rebase and merge',
};

/** At once, when nothing stands in the way any more, or through the merge queue. */
export type MergeMode = 'now' | 'auto' | 'queue';

export interface CommitMessage {
  title: string;
  body: string;
}

export interface MergeRequest {
  mode: MergeMode;
  method: MergeMethod;
  /** The head and the base that the person saw. */
  commit: string;
  baseBranch: string;
  /** GitHub's own, if missing. */
  message?: CommitMessage;
}

/** What the base branch's protection and rulesets ask for, together. */
export interface BranchRules {
  approvals: number;
  checkNames: string[];
  needsCodeOwners: boolean;
  needsResolvedThreads: boolean;
  needsSignatures: boolean;
}

export interface MergeStatus {
  headCommit: string;
  headBranch: string;
  baseBranch: string;
  /** GitHub's verdict. It is `unknown` while GitHub tries the merge. */
  state: 'ready' | 'blocked' | 'behind' | 'conflicting' | 'unknown';
  /** The allowed ones, the person's usual one first. */
  methods: MergeMethod[];
  rules: BranchRules;
  unresolvedThreads: number;
  changesWorkflows: boolean;
  isStacked: boolean;
  hasQueue: boolean;
  queuePosition?: number;
  autoMerge?: {method: MergeMethod; login: string};
  hasHeadBranch: boolean;
  /** The commit of the person's latest review. */
  reviewedCommit?: string;
  rights: Record<
    | 'merge'
    | 'setDraft'
    | 'updateBranch'
    | 'enableAutoMerge'
    | 'disableAutoMerge'
    | 'deleteBranch',
    boolean
  >;
}

/** A rebase keeps its commits' messages, and a queue writes its own. */
export const takesMessage = ({hasQueue}: MergeStatus, method: MergeMethod) =>
  !hasQueue && method !== 'rebase';

export const isBeingChecked = (content: Content, {state}: MergeStatus) =>
  state === 'unknown' && !isClosed(content);
