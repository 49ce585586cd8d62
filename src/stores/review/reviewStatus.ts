import {useEffect} from 'react';
import {fetchReviewStatus} from '../../api/github/review/pendingReview';
import type {ReviewStatus} from '../../domain/review/reviewStatus';
import {recordsOf} from '../records/recordStore';
import {defineResource, loaderOf, useResource} from '../resource';
import {useAccount} from '../scope';

/** By the id of a pull request. */
export const reviewStatus = defineResource<string, ReviewStatus>({
  name: 'reviewStatus',
  holds: (_, id) => ({contentIds: [id]}),

  async fetch(id, {github, account, put}) {
    const {status, content} = await fetchReviewStatus(
      github,
      id,
      account.viewer.login,
    );
    const held = recordsOf(account).contents.get(id);
    // The row's rollup of checks is cruder than what other reads may have found.
    if (held?.state !== content.state) {
      put({contents: [content]});
    }
    return status;
  },
});

/** Asks GitHub as the caller mounts, however fresh the last answer is. */
export function useCheckedStatus(pullRequestId: string) {
  const account = useAccount();
  useEffect(() => {
    loaderOf(account, reviewStatus, pullRequestId).expire();
  }, [account, pullRequestId]);
  return useResource(reviewStatus, pullRequestId);
}
