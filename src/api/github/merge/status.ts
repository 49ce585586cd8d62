import {loginOf} from '../../../domain/content';
import {union} from '../../../domain/lists';
import {
  MERGE_METHODS,
  type BranchRules,
  type CommitMessage,
  type MergeMethod,
  type MergeStatus,
} from '../../../domain/merge';
import {lowerCased} from '../../../domain/text';
import {toSnapshot, type ContentSnapshot} from '../content/detail';
import {hasWriteRole} from '../repository/roles';
import {reviewedCommitIn} from '../review/reviewedCommit';
import {nodeOfType, nodesOfType} from '../transport/answer';
import {nodesOf} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {
  MergeMessageDocument,
  ReadMergeStatusDocument,
  type MergeRowFragment,
  type MergeStateStatus,
} from './generated/status';

export const METHOD_NAMES = {
  merge: 'MERGE',
  squash: 'SQUASH',
  rebase: 'REBASE',
} as const;

const STATES: Record<MergeStateStatus, MergeStatus['state']> = {
  CLEAN: 'ready',
  HAS_HOOKS: 'ready',
  UNSTABLE: 'ready',
  BLOCKED: 'blocked',
  DRAFT: 'blocked',
  BEHIND: 'behind',
  DIRTY: 'conflicting',
  UNKNOWN: 'unknown',
};

const stateOf = ({mergeable, mergeStateStatus}: MergeRowFragment) =>
  mergeable === 'MERGEABLE'
    ? STATES[mergeStateStatus ?? 'UNKNOWN']
    : lowerCased(mergeable);

/** A branch can have classic protection and any number of rulesets. All of them hold. */
function protectionOf({baseRef}: MergeRowFragment) {
  const rules = nodesOf(baseRef?.rules);
  const parameters = rules.map(rule => rule.parameters);
  return {
    classic: baseRef?.refUpdateRule,
    types: rules.map(({type}) => type),
    reviews: nodesOfType(parameters, 'PullRequestParameters'),
    checks: nodesOfType(parameters, 'RequiredStatusChecksParameters'),
  };
}

function rulesOf(pull: MergeRowFragment): BranchRules {
  const {classic, types, reviews, checks} = protectionOf(pull);
  return {
    approvals: Math.max(
      classic?.requiredApprovingReviewCount ?? 0,
      ...reviews.map(rule => rule.requiredApprovingReviewCount),
    ),
    checkNames: union(
      classic?.requiredStatusCheckContexts?.flatMap(name => name ?? []) ?? [],
      ...checks.map(rule => rule.requiredStatusChecks.map(it => it.context)),
    ),
    needsCodeOwners:
      classic?.requiresCodeOwnerReviews ||
      reviews.some(rule => rule.requireCodeOwnerReview),
    needsResolvedThreads:
      classic?.requiresConversationResolution ||
      reviews.some(rule => rule.requiredReviewThreadResolution),
    needsSignatures:
      classic?.requiresSignatures || types.includes('REQUIRED_SIGNATURES'),
  };
}

function methodsOf(pull: MergeRowFragment): MergeMethod[] {
  const {repository} = pull;
  const {classic, types, reviews} = protectionOf(pull);
  const isLinear =
    classic?.requiresLinearHistory || types.includes('REQUIRED_LINEAR_HISTORY');
  const rebaseConflicts =
    pull.mergeable === 'MERGEABLE' && pull.canBeRebased === false;
  const isAllowed = {
    merge: repository.mergeCommitAllowed && !isLinear,
    squash: repository.squashMergeAllowed,
    rebase: repository.rebaseMergeAllowed && !rebaseConflicts,
  };
  const usual = lowerCased(repository.viewerDefaultMergeMethod);
  return [...new Set([usual, ...MERGE_METHODS])].filter(
    method =>
      isAllowed[method] &&
      reviews.every(
        ({allowedMergeMethods: names}) =>
          !names?.length || names.includes(METHOD_NAMES[method]),
      ),
  );
}

/** The latest review may be only a reply, or pending. The last verdict then stands in for it. */
function reviewedCommitOf(pull: MergeRowFragment) {
  const {viewerLatestReview: latest, latestOpinionatedReviews: verdicts} = pull;
  return (
    reviewedCommitIn(latest ? [latest] : []) ??
    nodesOf(verdicts).find(({viewerDidAuthor}) => viewerDidAuthor)?.commit?.oid
  );
}

export function toMergeStatus(pull: MergeRowFragment): MergeStatus {
  const {repository, autoMergeRequest: auto} = pull;
  const state = stateOf(pull);
  const isPushRestricted =
    state === 'blocked' &&
    !pull.viewerCanEnableAutoMerge &&
    pull.baseRef?.refUpdateRule?.viewerCanPush === false;
  return {
    headCommit: pull.headRefOid,
    headBranch: pull.headRefName,
    baseBranch: pull.baseRefName,
    state,
    methods: methodsOf(pull),
    rules: rulesOf(pull),
    unresolvedThreads: nodesOf(pull.reviewThreads).filter(
      ({isResolved}) => !isResolved,
    ).length,
    changesWorkflows: nodesOf(pull.files).some(({path}) =>
      path.startsWith('.github/workflows/'),
    ),
    isStacked: !!pull.stack,
    hasQueue: !!pull.isMergeQueueEnabled,
    queuePosition: pull.mergeQueueEntry?.position,
    autoMerge: auto
      ? {method: lowerCased(auto.mergeMethod), login: loginOf(auto.enabledBy)}
      : undefined,
    hasHeadBranch: !!pull.headRef,
    reviewedCommit: reviewedCommitOf(pull),
    rights: {
      merge:
        hasWriteRole(repository) && !repository.isArchived && !isPushRestricted,
      setDraft: !!pull.viewerCanUpdate,
      updateBranch: !!pull.viewerCanUpdateBranch,
      enableAutoMerge: !!pull.viewerCanEnableAutoMerge,
      disableAutoMerge: !!pull.viewerCanDisableAutoMerge,
      deleteBranch: !!pull.viewerCanDeleteHeadRef,
    },
  };
}

export interface MergeSnapshot extends ContentSnapshot {
  merge: MergeStatus;
}

export async function fetchMergeSnapshot(
  github: Reader,
  id: string,
): Promise<MergeSnapshot> {
  const answer = await github.query(ReadMergeStatusDocument, {id});
  const pull = nodeOfType(answer, 'PullRequest');
  return {...toSnapshot(pull), merge: toMergeStatus(pull)};
}

/** The message that GitHub proposes, by the repository's settings. */
export async function fetchMergeMessage(
  github: Reader,
  id: string,
  method: MergeMethod,
): Promise<CommitMessage> {
  const answer = await github.query(MergeMessageDocument, {
    id,
    method: METHOD_NAMES[method],
  });
  const {headline, message} = nodeOfType(answer, 'PullRequest');
  return {title: headline, body: message};
}
