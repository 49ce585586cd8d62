import {
  fetchChanges,
  fetchComparison,
  fetchFileLines,
  fetchHead,
  type CommitRange,
  type FileVersion,
} from '../../api/github/review/changedFiles';
import type {ReviewSummary} from '../../domain/review';
import type {Changes, Comparison} from '../../domain/review/diff';
import {conversation} from '../conversation/conversation';
import {defineResource, loaderOf, useHeldState} from '../resource';
import type {LoadReason} from '../resource/types';
import type {Account} from '../scope';
import {reviewSummary} from './review';
import {reviewStatus} from './reviewStatus';
import {viewedPaths} from './viewedFiles';

/** By the id of a pull request. It turns into another commit's only when the person asks. */
export const changes = defineResource<string, Changes>({
  name: 'changes',
  holds: (_, id) => ({contentIds: [id]}),
  isBulky: true,
  isCachedOnce: true,
  staleAfterMs: Infinity,

  async fetch(id, {account, github, previous, publish, reason}) {
    if (previous?.isComplete && reason !== 'pull') {
      const {baseRefName} = await fetchHead(github, id);
      if (baseRefName === previous.baseBranch) {
        return previous;
      }
    }
    const whole = await fetchChanges(github, id, soFar => {
      if (!previous?.isComplete) {
        publish(soFar);
      }
    });
    // An older head in either would make this diff look outdated.
    const isOther = (head = whole.commit) => head !== whole.commit;
    const summary = loaderOf(account, reviewSummary, id);
    const status = loaderOf(account, reviewStatus, id);
    if (isOther(summary.state().data?.merge.headCommit)) {
      summary.load('changed');
    }
    if (isOther(status.state().data?.headCommit)) {
      await status.load('changed');
    }
    return whole;
  },
});

/** GitHub's count can be too low, so a diff that has been read corrects it. */
export function useFileCount(id: string, summary?: ReviewSummary): number {
  const diff = useHeldState(changes, id).data;
  const isCurrent =
    diff?.commit === summary?.merge.headCommit &&
    diff?.baseBranch === summary?.merge.baseBranch;
  return (isCurrent ? diff : summary)?.fileCount ?? 0;
}

function loadWithThreads(account: Account, id: string, reason: LoadReason) {
  loaderOf(account, changes, id).load(reason);
  loaderOf(account, conversation, id).load('changed');
  loaderOf(account, viewedPaths, id).load('changed');
}

/** Reads threads and Viewed marks again. A whole diff stays at its commit. */
export const reloadChanges = (account: Account, id: string) =>
  loadWithThreads(account, id, 'changed');

export const loadNewestChanges = (account: Account, id: string) =>
  loadWithThreads(account, id, 'pull');

export const comparison = defineResource<CommitRange, Comparison>({
  name: 'comparison',
  isCachedOnce: true,
  staleAfterMs: Infinity,
  fetch: (range, {github}) => fetchComparison(github, range),
});

/** A whole file, for the lines around its changes. */
export const fileLines = defineResource<FileVersion, string[]>({
  name: 'fileLines',
  isCached: false,
  staleAfterMs: Infinity,
  fetch: (version, {github}) => fetchFileLines(github, version),
});
