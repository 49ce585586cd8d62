import {checkRunsOf} from './checks';
import {latestReviews} from './conversations';
import * as find from './find';
import type {Ref} from './find';
import type {
  Branch,
  MergeMethod,
  MergeOrder,
  Protection,
  PullRequest,
  Repository,
} from './model';
import {merge} from './pulls';
import type {World} from './world';

const PASSING = ['SUCCESS', 'SKIPPED'];

export const pullsOf = ({issuables}: Repository) =>
  [...issuables.values()].filter(one => one.__typename === 'PullRequest');

export const protectionOf = (pull: PullRequest): Protection | undefined =>
  pull.baseRefName === 'main' ? pull.repository.protection : undefined;

export const queueOf = (repository: Repository) =>
  pullsOf(repository)
    .filter(({state, queued}) => state === 'OPEN' && queued)
    .sort((a, b) => (a.queued?.at ?? 0) - (b.queued?.at ?? 0));

export function allowsMethod(pull: PullRequest, method: MergeMethod) {
  const {isLinear, methods = [method]} = protectionOf(pull) ?? {};
  return (
    pull.repository.mergeMethods.includes(method) &&
    methods.includes(method) &&
    !(isLinear && method === 'MERGE')
  );
}

const latestResults = (pull: PullRequest): Record<string, string> => ({
  ...Object.fromEntries(checkRunsOf(pull).map(run => [run.name, run.result])),
  ...pull.commitStatuses,
});

/** GitHub's words for the first rule that isn't met. */
export function brokenRule(pull: PullRequest) {
  const {approvals, checks, needsResolvedThreads} = protectionOf(pull) ?? {};
  const verdicts = latestReviews(pull, ['APPROVED', 'CHANGES_REQUESTED']);
  if (
    approvals &&
    (verdicts.length < approvals ||
      verdicts.some(({state}) => state !== 'APPROVED'))
  ) {
    return `At least ${approvals} approving review is required by reviewers with write access.`;
  }
  const results = latestResults(pull);
  const unmet = checks?.find(name => !PASSING.includes(results[name] ?? ''));
  if (unmet) {
    return `Required status check "${unmet}" is expected.`;
  }
  return needsResolvedThreads && pull.threads.some(one => !one.isResolved)
    ? 'All comments must be resolved.'
    : undefined;
}

export function mergeStateOf(world: World, pull: PullRequest) {
  if (pull.state !== 'OPEN' || world.now() < (pull.unknownUntil ?? 0)) {
    return 'UNKNOWN';
  }
  if (pull.hasConflicts) {
    return 'DIRTY';
  }
  if (pull.isBehind && protectionOf(pull)?.isStrict) {
    return 'BEHIND';
  }
  if (brokenRule(pull)) {
    return 'BLOCKED';
  }
  const results = Object.values(latestResults(pull));
  return results.every(one => PASSING.includes(one)) ? 'CLEAN' : 'UNSTABLE';
}

export const isReady = (world: World, pull: PullRequest) =>
  ['CLEAN', 'UNSTABLE'].includes(mergeStateOf(world, pull));

/** A seeded pull request gets its branch when that is first asked for. Nothing once it is deleted. */
export function headBranchOf(world: World, pull: PullRequest) {
  const {repository, headRefName: name, headRefOid: oid, files} = pull;
  if (!pull.headBranchId) {
    const branch = world.create<Branch>('Ref', {repository, name, oid, files});
    repository.branches.push(branch);
    pull.headBranchId = branch.id;
  }
  return repository.branches.find(({id}) => id === pull.headBranchId);
}

export function removeBranch(world: World, {repository, id}: Branch) {
  repository.branches = repository.branches.filter(one => one.id !== id);
  world.nodes.delete(id);
}

export function mergeAsOrdered(
  world: World,
  pull: PullRequest,
  order: MergeOrder,
) {
  merge(world, pull, order.by);
  pull.mergedWith = order;
  pull.autoMerge = pull.queued = undefined;
  const branch = headBranchOf(world, pull);
  if (branch && pull.repository.deleteBranchOnMerge) {
    removeBranch(world, branch);
  }
}

/** Merges what is ready and waits in the queue or for auto-merge, as GitHub does in its own time. */
export function runPendingMerges(world: World, within: Ref<Repository>) {
  for (const pull of pullsOf(find.repository(world, within))) {
    const order: MergeOrder | undefined = pull.queued
      ? {by: pull.queued.by, mergeMethod: 'MERGE'}
      : pull.autoMerge;
    if (order && isReady(world, pull)) {
      mergeAsOrdered(world, pull, order);
    }
  }
}
