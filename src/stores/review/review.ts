import {fetchReviewSummary} from '../../api/github/review/review';
import {sleep} from '../../api/sleep';
import {isBeingChecked} from '../../domain/merge';
import type {ReviewSummary} from '../../domain/review';
import {defineResource, loaderOf} from '../resource';
import type {Account} from '../scope';
import {shareCheckState} from './checks';

/** GitHub looks for conflicts only once it is asked, and answers "unknown" meanwhile. */
export const RECHECK_DELAYS_MS = [1_500, 3_000, 6_000];

const REREAD_AFTER_MS = 6_000;

/** By the id of a pull request. */
export const reviewSummary = defineResource<string, ReviewSummary>({
  name: 'reviewSummary',
  holds: (_, id) => ({contentIds: [id]}),

  async fetch(id, {account, github, put, complete, signal, reason}) {
    async function read() {
      const found = await fetchReviewSummary(github, id);
      put({contents: [found.content]});
      await shareCheckState(account, found.content);
      return found;
    }

    let found = await read();
    for (const delay of reason === 'background' ? [] : RECHECK_DELAYS_MS) {
      if (isBeingChecked(found.content, found.summary.merge)) {
        complete(found.summary);
        await sleep(delay, signal);
        found = await read();
      }
    }
    return found.summary;
  },
});

/** After a write that GitHub accepts at once but carries out later. */
export function rereadSummarySoon(account: Account, id: string): void {
  sleep(REREAD_AFTER_MS, account.signal).then(
    () => loaderOf(account, reviewSummary, id).load('changed'),
    () => {},
  );
}
