import {View} from 'react-native';
import {MissingOrganization} from '../components/auth';
import {EmptyState, Segmented} from '../components/common';
import {ContentList} from '../components/content/list';
import {
  AccessNotice,
  COLUMN,
  ResourceAge,
  ResourceView,
  Screen,
  usePullToRefresh,
} from '../components/layout';
import {BUCKETS, type MyWorkBucket, type MyWorkList} from '../domain/myWork';
import {withCommas} from '../domain/text';
import {myWork, useMyWorkIds} from '../stores/myWork/myWork';
import {usePlace} from '../stores/navigation/placeStore';
import {usePrefetch, useResource, type ResourceState} from '../stores/resource';
import {useAccount} from '../stores/scope';

const SEGMENTS = [
  {value: 'assigned', label: 'Assigned issues'},
  {value: 'authored_pr', label: 'My pull requests'},
  {value: 'review_requested', label: 'Review requests'},
] as const;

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
  const {privateRepositories} = useAccount().access;
  const bucket = usePlace(({place}) => place.bucket);
  const keepPlace = usePlace(state => state.keep);
  // All three load with the screen, so each is there offline and at a tap.
  const refresh = usePrefetch(myWork, BUCKETS);
  const work = {...useResource(myWork, bucket), refresh};
  const contentIds = useMyWorkIds(bucket, work.data);
  const refreshControl = usePullToRefresh(work);

  return (
    <Screen
      tabRoot
      title="My Work"
      subtitle={<ResourceAge resource={work} prefix={extentOf(work)} />}>
      <View className={`${COLUMN} pt-3`}>
        <Segmented
          label="Kind of work"
          options={SEGMENTS}
          value={bucket}
          onChange={chosen => keepPlace({bucket: chosen})}
        />
        {!privateRepositories && (
          <AccessNotice
            title="Private repositories are hidden"
            detail="This sign-in doesn’t cover them."
            label="Grant access"
            className="mt-3"
          />
        )}
      </View>
      <ResourceView key={bucket} resource={work}>
        {() =>
          contentIds.length > 0 ? (
            <ContentList
              listKey={bucket}
              contentIds={contentIds}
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
    </Screen>
  );
}
