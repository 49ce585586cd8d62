import {useEffect} from 'react';
import * as v from 'valibot';
import {searchContent} from '../../api/github/search/search';
import {nextCursor} from '../../api/github/transport/paging';
import {union} from '../../domain/lists';
import {defineAccountPreference} from '../preferences/preference';
import {defineResource} from '../resource';
import {useAccount} from '../scope';
import {NEWEST_ROWS} from './listing';

interface MentionsPage {
  contentIds: string[];
  next?: string;
}

const QUERY = 'is:open mentions:@me archived:false sort:updated-desc';
const MAX_REMEMBERED = 500;

export const NEWEST_MENTIONS = {};

/** A page of the open issues and pull requests that mention the viewer. */
export const mentions = defineResource<{after?: string}, MentionsPage>({
  name: 'mentions',
  isPinned: true,
  staleAfterMs: 10 * 60_000,
  holds: ({contentIds}) => ({contentIds}),
  async fetch({after}, {github, put, previous, isAnyWithheld}) {
    const page = await searchContent(github, QUERY, {
      first: NEWEST_ROWS,
      after,
    });
    put({contents: page.nodes});
    const savedIds = (isAnyWithheld() && previous?.contentIds) || [];
    const contentIds = union(
      page.nodes.map(({id}) => id),
      savedIds,
    );
    return {contentIds, next: nextCursor(page)};
  },
});

export const useSeenMentions = defineAccountPreference({
  name: 'seenMentions',
  schema: v.array(v.string()),
});

/** How many of them the Mentions list has yet to show. */
export const useUnseenCount = (contentIds: string[] = []): number =>
  useSeenMentions(({isLoaded, values}) =>
    isLoaded ? contentIds.filter(id => !values.ids?.includes(id)).length : 0,
  );

export function useMarkAsSeen(contentIds: string[]): void {
  const account = useAccount();
  const hasUnseen = useUnseenCount(contentIds) > 0;
  useEffect(() => {
    if (hasUnseen) {
      const {values, save} = useSeenMentions.of(account).getState();
      save('ids', union(contentIds, values.ids ?? []).slice(0, MAX_REMEMBERED));
    }
  }, [account, contentIds, hasUnseen]);
}
