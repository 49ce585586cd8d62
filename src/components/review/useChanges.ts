import {useCallback} from 'react';
import type {Changes} from '../../domain/review/diff';
import {conversation} from '../../stores/conversation/conversation';
import {loaderOf, useResource, type LiveResource} from '../../stores/resource';
import {
  changes,
  loadNewestChanges,
  reloadChanges,
} from '../../stores/review/changes';
import {reviewStatus, useCheckedStatus} from '../../stores/review/reviewStatus';
import {viewedPaths} from '../../stores/review/viewedFiles';
import {useAccount} from '../../stores/scope';

/** The reads behind Files changed, summed up as one. */
export function useChanges(id: string) {
  const account = useAccount();
  const diff = useResource(changes, id);
  const status = useCheckedStatus(id);
  const threads = useResource(conversation, id);
  const viewed = useResource(viewedPaths, id);
  const head = status.data?.headCommit;
  const isOutdated = head !== undefined && head !== diff.data?.commit;
  // The diff on screen counts as read, so new commits are pointed out before they replace it.
  const refresh = useCallback(() => {
    loaderOf(account, reviewStatus, id).load('pull');
    (isOutdated ? loadNewestChanges : reloadChanges)(account, id);
  }, [account, id, isOutdated]);
  const sideFailure = [status, threads, viewed].find(
    ({failure}) => failure && failure.kind !== 'offline',
  )?.failure;
  const whole: LiveResource<Changes> = {
    ...diff,
    failure: diff.failure ?? (diff.data && sideFailure),
    fetchedAt: diff.data && (status.fetchedAt ?? diff.fetchedAt),
    isRefreshing: diff.isRefreshing || status.isRefreshing,
    // `ChangesNotices` says more exactly what is missing.
    isPartial: false,
    refresh,
  };
  return {whole, status: status.data, viewedCount: viewed.data?.length};
}
