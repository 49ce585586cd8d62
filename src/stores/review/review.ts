import {fetchReviewSummary} from '../../api/github/review/review';
import type {ReviewSummary} from '../../domain/review';
import {defineResource} from '../resource';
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
