import {useCallback, useEffect} from 'react';
import {View} from 'react-native';
import {MissingOrganization} from '../components/auth';
import {EmptyState} from '../components/common';
import {ContentList} from '../components/content/list';
import {
  AccessNotice,
  CLEAR_OF_BUTTON,
  COLUMN,
  ResourceAge,
  ResourceView,
  Screen,
  usePullToRefresh,
} from '../components/layout';
import {
  MentionsRow,
  NewIssueButton,
  ProjectFacts,
  WorkSegments,
} from '../components/myWork';
import type {Content} from '../domain/content';
import {BUCKETS, type MyWorkBucket, type MyWorkList} from '../domain/myWork';
import {withCommas} from '../domain/text';
import {keepDescriptionsSaved} from '../stores/myWork/descriptions';
import {mentions, NEWEST_MENTIONS} from '../stores/myWork/mentions';
import {myWork, useMyWorkIds} from '../stores/myWork/myWork';
import {workItems} from '../stores/myWork/workItems';
import {usePlace} from '../stores/navigation/placeStore';
import {
  usePrefetch,
  useResource,
  useWithCompanion,
  type ResourceState,
} from '../stores/resource';
import {useAccount} from '../stores/scope';

const WHEN_EMPTY: Record<MyWorkBucket, string> = {
  assigned: 'Open issues with your name on them show up here.',
  authored_pr: 'Pull requests that you open show up here until they close.',
  review_requested: 'When someone asks for your review, it shows up here.',
};

function extentOf({data, isPartial}: ResourceState<MyWorkList>) {
  return data && (isPartial || data.beyondLimit > 0)
    ? `Newest ${withCommas(data.contentIds.length)} of ${withCommas(data.listing.total)}`
    : undefined;
}

export function MyWorkScreen() {
  const account = useAccount();
  const {privateRepositories, readProjects} = account.access;
  const bucket = usePlace(({place}) => place.bucket);
  // All three load with the screen, so each is there offline and at a tap.
  const refreshLists = usePrefetch(myWork, BUCKETS);
  useEffect(() => keepDescriptionsSaved(account), [account]);
  const list = useResource(myWork, bucket);
  const contentIds = useMyWorkIds(bucket, list.data);
  const hasRows = contentIds.length > 0;
  const items = useResource(
    workItems,
    readProjects && hasRows ? bucket : undefined,
  );
  const mentioned = useResource(mentions, NEWEST_MENTIONS);
  const work = useWithCompanion(
    useWithCompanion({...list, refresh: refreshLists}, items),
    // Its failure shows on its own screen.
    {...mentioned, failure: undefined},
  );
  const renderFacts = useCallback(
    ({id}: Content) => <ProjectFacts bucket={bucket} contentId={id} />,
    [bucket],
  );
  const mentionsRow = (
    <View className={COLUMN}>
      <MentionsRow contentIds={mentioned.data?.contentIds} />
    </View>
  );
  const refreshControl = usePullToRefresh(work);

  return (
    <Screen
      tabRoot
      title="My Work"
      subtitle={<ResourceAge resource={work} prefix={extentOf(work)} />}>
      <View className={`${COLUMN} pt-3`}>
        <WorkSegments />
        {!privateRepositories && (
          <AccessNotice
            title="Private repositories are hidden"
            detail="This sign-in doesn’t cover them."
            label="Grant access"
            className="mt-3"
          />
        )}
      </View>
      {!hasRows && mentionsRow}
      <ResourceView key={bucket} resource={work}>
        {() =>
          hasRows ? (
            <ContentList
              listKey={bucket}
              contentIds={contentIds}
              renderFacts={renderFacts}
              ListHeaderComponent={mentionsRow}
              contentContainerStyle={CLEAR_OF_BUTTON}
              refreshControl={refreshControl}
            />
          ) : (
            <EmptyState
              icon="inbox"
              title={
                privateRepositories
                  ? 'Nothing assigned to you'
                  : 'Nothing in public repositories'
              }
              detail={WHEN_EMPTY[bucket]}
              refreshControl={refreshControl}>
              <MissingOrganization />
            </EmptyState>
          )
        }
      </ResourceView>
      <NewIssueButton />
    </Screen>
  );
}
