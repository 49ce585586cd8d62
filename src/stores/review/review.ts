import {fetchLatestChecks} from '../../api/github/review/checks';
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

/** Checks are the likeliest to hang or time out. After this long, the rest shows without them. */
const CHECKS_WAIT_MS = 1_000;

/** By the id of a pull request. */
export const reviewSummary = defineResource<string, ReviewSummary>({
  name: 'reviewSummary',
  holds: (_, id) => ({contentIds: [id]}),

  async fetch(id, context) {
    const {account, github, put, publish, complete, signal, reason} = context;
    let shown = context.previous;

    async function read() {
      const checking = fetchLatestChecks(github, [id]).catch(() => []);
      const {summary, content: row} = await fetchReviewSummary(github, id);
      if (!(await Promise.race([checking, sleep(CHECKS_WAIT_MS, signal)]))) {
        const isSameHead = shown?.merge.headCommit === summary.merge.headCommit;
        put({contents: [row]});
        publish({...summary, checks: isSameHead ? shown?.checks : undefined});
      }
      const [latest] = await checking;
      const content = {...row, checks: latest?.state ?? row.checks};
      put({contents: [content]});
      await shareCheckState(account, content);
      shown = {...summary, checks: latest?.checks};
      return {content, summary: shown};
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
