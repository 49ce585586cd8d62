import {hasScope} from '../../oauth/tokens';
import {
  allowsMethod,
  brokenRule,
  isReady,
  mergeAsOrdered,
  mergeStateOf,
  protectionOf,
  runPendingMerges,
} from '../../world/merging';
import type {MergeOrder, PullRequest} from '../../world/model';
import {markDraft, markReady, pushCommit} from '../../world/pulls';
import {demand, load, may, roleToChange} from '../access';
import type {Call, Mutations} from '../context';
import {unprocessable} from '../errors';

const QUEUE_MS = 60_000;

interface HeadInput {
  pullRequestId: string;
  expectedHeadOid?: string | null;
}

type MergeInput = HeadInput & Partial<Omit<MergeOrder, 'by'>>;

function refuseIf(isRefused: unknown, message: string) {
  if (isRefused) {
    throw unprocessable(message);
  }
}

function openPull(call: Call, input: HeadInput, {authorMay = false} = {}) {
  const pull = load<PullRequest>(call, input.pullRequestId, 'PullRequest');
  demand(call, pull.repository, authorMay ? roleToChange(call, pull) : 'WRITE');
  refuseIf(pull.state !== 'OPEN', 'Pull request is closed');
  refuseIf(
    input.expectedHeadOid && input.expectedHeadOid !== pull.headRefOid,
    'Head branch was modified. Review and try the merge again.',
  );
  return pull;
}

function mergeablePull(call: Call, input: HeadInput) {
  const pull = openPull(call, input);
  const workflow = pull.files.find(({path}) =>
    path.startsWith('.github/workflows/'),
  );
  refuseIf(pull.isDraft, 'Pull Request is still a draft');
  refuseIf(pull.hasConflicts, 'Pull Request is not mergeable');
  refuseIf(
    pull.isStacked,
    'This pull request is part of a stack and must be merged using the asynchronous merge REST API.',
  );
  refuseIf(
    workflow && !hasScope(call.token, 'workflow'),
    `refusing to allow an OAuth App to create or update workflow \`${workflow?.path}\` without \`workflow\` scope`,
  );
  return pull;
}

function orderFor(
  {viewer}: Call,
  pull: PullRequest,
  {mergeMethod = 'MERGE', commitHeadline, commitBody}: MergeInput,
): MergeOrder {
  refuseIf(
    !protectionOf(pull)?.hasQueue && !allowsMethod(pull, mergeMethod),
    `Merge method ${mergeMethod.toLowerCase()} is not allowed on this repository`,
  );
  return {by: viewer, mergeMethod, commitHeadline, commitBody};
}

function demandRules(pull: PullRequest) {
  const rule = brokenRule(pull);
  refuseIf(rule, String(rule));
}

export const mergeMutations: Mutations = {
  mergePullRequest: (input: MergeInput, call) => {
    const pull = mergeablePull(call, input);
    const order = orderFor(call, pull, input);
    const {isRuleset, hasQueue} = protectionOf(pull) ?? {};
    // Classic protection lets administrators through, unasked.
    if (isRuleset || !may(call, pull.repository, 'ADMIN')) {
      refuseIf(hasQueue, 'Changes must be made through the merge queue');
      refuseIf(
        mergeStateOf(call.world, pull) === 'BEHIND',
        'Head branch is not up to date with the base branch.',
      );
      demandRules(pull);
    }
    mergeAsOrdered(call.world, pull, order);
    return {pullRequest: pull};
  },

  enablePullRequestAutoMerge: (input: MergeInput, call) => {
    const pull = mergeablePull(call, input);
    refuseIf(
      !pull.repository.autoMergeAllowed,
      'Pull request Auto merge is not allowed for this repository',
    );
    refuseIf(
      isReady(call.world, pull),
      'Pull request Pull request is in clean status',
    );
    pull.autoMerge = orderFor(call, pull, input);
    return {pullRequest: pull};
  },

  disablePullRequestAutoMerge: (input: HeadInput, call) => {
    const pull = openPull(call, input, {authorMay: true});
    refuseIf(
      !pull.autoMerge,
      "Can't disable auto-merge for this pull request.",
    );
    pull.autoMerge = undefined;
    return {pullRequest: pull};
  },

  enqueuePullRequest: (input: HeadInput, call) => {
    const pull = mergeablePull(call, input);
    refuseIf(!protectionOf(pull)?.hasQueue, 'No merge queue found for branch');
    refuseIf(pull.queued, 'Pull request is already in the queue');
    demandRules(pull);
    pull.queued = {by: call.viewer, at: call.world.now()};
    call.world.clock.later(QUEUE_MS, () =>
      runPendingMerges(call.world, pull.repository),
    );
    return {};
  },

  dequeuePullRequest: ({id}: {id: string}, call) => {
    const pull = openPull(call, {pullRequestId: id});
    refuseIf(!pull.queued, 'Pull request is not in the queue');
    pull.queued = undefined;
    return {};
  },

  updatePullRequestBranch: (input: HeadInput, call) => {
    const pull = openPull(call, input);
    refuseIf(pull.hasConflicts, 'merge conflict between base and head');
    refuseIf(!pull.isBehind, 'There are no new commits on the base branch.');
    pull.isBehind = false;
    pushCommit(call.world, pull);
    return {pullRequest: pull};
  },

  markPullRequestReadyForReview: (input: HeadInput, call) => {
    const pull = openPull(call, input, {authorMay: true});
    markReady(call.world, pull);
    return {pullRequest: pull};
  },

  convertPullRequestToDraft: (input: HeadInput, call) => {
    const pull = openPull(call, input, {authorMay: true});
    markDraft(call.world, pull);
    pull.autoMerge = pull.queued = undefined;
    return {pullRequest: pull};
  },
};
