import {fetchChanges} from '../../api/github/review/changedFiles';
import {fetchReviewSummary} from '../../api/github/review/review';
import type {ReviewSummary} from '../../domain/review';
import type {Changes} from '../../domain/review/diff';
import {defineResource, loaderOf} from '../resource';
import {shareCheckState} from './checks';

/** By the id of a pull request. */
export const reviewSummary = defineResource<string, ReviewSummary>({
  name: 'reviewSummary',
  holds: (_, id) => ({contentIds: [id]}),

  async fetch(id, {account, github, put}) {
    const {summary, content} = await fetchReviewSummary(github, id);
    put({contents: [content]});
    await shareCheckState(account, content);
    return summary;
  },
});

/** By the id of a pull request. */
export const changes = defineResource<string, Changes>({
  name: 'changes',
  isBulky: true,
  // A diff must not turn into another commit's while someone is reading it.
  staleAfterMs: Infinity,

  async fetch(id, {account, github, previous, publish, reason}) {
    if (reason === 'background' && previous?.isComplete) {
      return previous;
    }
    const whole = await fetchChanges(github, id, soFar => {
      if (!previous?.isComplete) {
        publish(soFar);
      }
    });
    // An older summary would make this diff look outdated.
    const summary = loaderOf(account, reviewSummary, id);
    if (summary.state().data?.headCommit !== whole.commit) {
      await summary.load('changed');
    }
    return whole;
  },
});
