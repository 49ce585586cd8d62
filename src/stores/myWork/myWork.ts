import {searchContent} from '../../api/github/search/search';
import {allPages} from '../../api/github/transport/paging';
import type {Content} from '../../domain/content';
import {union} from '../../domain/lists';
import type {Correction, MyWorkBucket, MyWorkList} from '../../domain/myWork';
import {defineResource, loaderOf} from '../resource';
import type {Account} from '../scope';

const QUALIFIERS: Record<MyWorkBucket, string> = {
  assigned: 'is:issue is:open assignee:@me',
  authored_pr: 'is:pr is:open author:@me',
  review_requested: 'is:pr is:open review-requested:@me',
};
const PAGE_SIZE = 50;
const SEARCH_LIMIT = 1_000;
const SEARCH_LAG_MS = 120_000;

function corrected(ids: string[], {contentId, belongs}: Correction): string[] {
  if (!belongs) {
    return ids.filter(id => id !== contentId);
  }
  return ids.includes(contentId) ? ids : [contentId, ...ids];
}

export const myWork = defineResource<MyWorkBucket, MyWorkList>({
  name: 'myWork',
  holds: ({contentIds}) => ({contentIds}),

  async fetch(bucket, {github, previous, put, publish}) {
    const query = `${QUALIFIERS[bucket]} archived:false sort:updated-desc`;
    const corrections = (previous?.corrections ?? []).filter(
      ({madeAt}) => Date.now() - madeAt < SEARCH_LAG_MS,
    );
    let total = 0;
    const listOf = (contents: Content[]): MyWorkList => ({
      beyondLimit: Math.max(0, total - SEARCH_LIMIT),
      corrections,
      contentIds: corrections.reduce(
        corrected,
        union(contents.map(({id}) => id)),
      ),
    });

    const contents = await allPages(
      async range => {
        const page = await searchContent(github, query, range);
        put({contents: page.nodes});
        total = page.total;
        return page;
      },
      {
        pageSize: PAGE_SIZE,
        // A list that is already on screen must not shrink to its first page.
        onProgress: previous ? undefined : soFar => publish(listOf(soFar)),
      },
    );
    return listOf(contents);
  },
});

/** Adds or removes an entry after an edit, and holds to that while GitHub's search lags. */
export function correctMyWork(
  account: Account,
  {bucket, ...change}: {bucket: MyWorkBucket} & Omit<Correction, 'madeAt'>,
): Promise<void> {
  const correction = {...change, madeAt: Date.now()};
  return loaderOf(account, myWork, bucket).update(list => ({
    ...list,
    corrections: [...list.corrections, correction],
    contentIds: corrected(list.contentIds, correction),
  }));
}
