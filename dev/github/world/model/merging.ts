import type {User} from './accounts';

export type MergeMethod = 'MERGE' | 'SQUASH' | 'REBASE';

/** The rules of a repository's default branch. */
export interface Protection {
  /** Served as a ruleset, which binds administrators too, rather than as classic protection. */
  isRuleset?: boolean;
  approvals?: number;
  checks?: string[];
  /** Branches must be up to date. */
  isStrict?: boolean;
  isLinear?: boolean;
  needsResolvedThreads?: boolean;
  hasQueue?: boolean;
  /** Rulesets only. */
  methods?: MergeMethod[];
}

export interface MergeSettings {
  /** The first is everyone's usual one. */
  mergeMethods: MergeMethod[];
  autoMergeAllowed: boolean;
  deleteBranchOnMerge: boolean;
  protection?: Protection;
}

export interface MergeOrder {
  by: User;
  mergeMethod: MergeMethod;
  commitHeadline?: string | null;
  commitBody?: string | null;
}

export interface MergeParts {
  hasConflicts?: boolean;
  isBehind?: boolean;
  isStacked?: boolean;
  /** Until then, GitHub doesn't know whether it can be merged. */
  unknownUntil?: number;
  autoMerge?: MergeOrder;
  queued?: {by: User; at: number};
  mergedWith?: MergeOrder;
  headBranchId?: string;
  /** A commit pushed to the branch after the pull request closed. */
  laterHeadOid?: string;
}
