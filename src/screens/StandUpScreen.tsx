import {useState} from 'react';
import {Button, EmptyState} from '../components/common';
import {
  ResourceView,
  Screen,
  UpdatedAgo,
  usePullToRefresh,
  useRouter,
  type ScreenProps,
} from '../components/layout';
import {
  PageView,
  PeopleChips,
  ShareButton,
  SinceButton,
  StandUpNotices,
} from '../components/standUp';
import {sinceText} from '../domain/standUp/since';
import {useIsOnline} from '../stores/deviceStore';
import {useStandUp} from '../stores/standUp/useStandUp';

export function StandUpScreen({route}: ScreenProps<'StandUp'>) {
  const {goBack} = useRouter();
  const isOnline = useIsOnline();
  const [chosenSince, setChosenSince] = useState<number>();
  const [chosenName, setChosenName] = useState<string>();
  const {resource, pages, since, isLoadingHistory, lacksHistory, pullCount} =
    useStandUp(route.params.projectId, chosenSince);
  const refreshControl = usePullToRefresh(resource);
  const planning = resource.data;
  const index = Math.max(
    0,
    pages.findIndex(({name}) => name === chosenName),
  );
  const [page, next] = pages.slice(index);
  const place = page && `${index + 1} of ${pages.length}`;

  return (
    <Screen
      title="Stand-up"
      subtitle={
        <UpdatedAgo
          {...(isOnline && !resource.failure
            ? {
                prefix: [planning?.project.title, place]
                  .filter(Boolean)
                  .join(' · '),
              }
            : {at: resource.fetchedAt})}
          isRefreshing={resource.isRefreshing || isLoadingHistory}
          onRefresh={resource.refresh}
        />
      }
      actions={
        planning && (
          <>
            <SinceButton
              planning={planning}
              since={since}
              onChange={setChosenSince}
            />
            {page && (
              <ShareButton
                projectTitle={planning.project.title}
                {...{pages, page, since}}
              />
            )}
          </>
        )
      }
      bottomBar={
        page && (
          <Button
            label={next ? `Next: ${next.name}` : 'Done'}
            onPress={next ? () => setChosenName(next.name) : goBack}
          />
        )
      }>
      <ResourceView resource={resource}>
        {({gap, today, entries}) => (
          <>
            <StandUpNotices {...{gap, lacksHistory, pullCount}} />
            {page ? (
              <>
                <PeopleChips
                  pages={pages}
                  page={page}
                  onChange={setChosenName}
                />
                <PageView key={page.name} page={page} resource={resource} />
              </>
            ) : (
              <EmptyState
                icon="users"
                title={
                  entries.length > 0
                    ? `No changes since ${sinceText(since, today)}`
                    : 'No items yet'
                }
                detail={
                  entries.length > 0
                    ? 'Choose an earlier time to look further back.'
                    : 'Add items to the project, and each assignee gets a page here.'
                }
                refreshControl={refreshControl}
              />
            )}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
