import {useMemo} from 'react';
import {EmptyState} from '../components/common';
import {ContentList} from '../components/content/list';
import {
  ResourceAge,
  ResourceView,
  Screen,
  usePullToRefresh,
} from '../components/layout';
import {union} from '../domain/lists';
import {
  mentions,
  NEWEST_MENTIONS,
  useMarkAsSeen,
} from '../stores/myWork/mentions';
import {usePages, useResource} from '../stores/resource';

export function MentionsScreen() {
  const newest = useResource(mentions, NEWEST_MENTIONS);
  const {pages, refresh, loadMore} = usePages(mentions, NEWEST_MENTIONS);
  const failure = pages.find(page => page.failure)?.failure;
  const all = {...newest, failure, refresh};
  const contentIds = useMemo(
    () => union(...pages.map(({data}) => data?.contentIds ?? [])),
    [pages],
  );
  const refreshControl = usePullToRefresh(all);
  useMarkAsSeen(contentIds);

  return (
    <Screen title="Mentions" subtitle={<ResourceAge resource={all} />}>
      <ResourceView resource={all}>
        {() =>
          contentIds.length > 0 ? (
            <ContentList
              listKey="mentions"
              contentIds={contentIds}
              refreshControl={refreshControl}
              onEndReached={loadMore}
            />
          ) : (
            <EmptyState
              icon="at-sign"
              title="No mentions"
              detail="Open issues and pull requests that mention you show up here."
              refreshControl={refreshControl}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}
