import {FlatList, View} from 'react-native';
import {EmptyState, IconButton} from '../components/common';
import {
  COLUMN,
  PAGE_LIST,
  ResourceAge,
  ResourceView,
  Screen,
  usePullToRefresh,
  type ScreenProps,
} from '../components/layout';
import {UpdateCard, useNewUpdate} from '../components/statusUpdate';
import {useProject} from '../stores/records/recordStore';
import {loaderOf, useResource} from '../stores/resource';
import {useAccount} from '../stores/scope';
import {statusUpdates} from '../stores/statusUpdate/statusUpdates';
import {useIsWide} from '../theme';

export function StatusUpdatesScreen({route}: ScreenProps<'StatusUpdates'>) {
  const {projectId} = route.params;
  const account = useAccount();
  const isWide = useIsWide();
  const project = useProject(projectId);
  const resource = useResource(statusUpdates, projectId);
  const refreshControl = usePullToRefresh(resource);
  const newUpdate = useNewUpdate(projectId);
  const renewImages = () =>
    loaderOf(account, statusUpdates, projectId).load('open');
  return (
    <Screen
      title="Status updates"
      subtitle={<ResourceAge resource={resource} prefix={project?.title} />}
      actions={
        resource.data?.updates[0] && (
          <IconButton {...newUpdate} icon="plus" showLabel={isWide} />
        )
      }>
      <ResourceView resource={resource}>
        {({updates, isUnsupported}) =>
          updates.length > 0 ? (
            <FlatList
              data={updates}
              initialNumToRender={4}
              windowSize={5}
              refreshControl={refreshControl}
              contentContainerStyle={PAGE_LIST.contentContainerStyle}
              renderItem={({item}) => (
                <View className={`${COLUMN} pt-3`}>
                  <UpdateCard
                    projectId={projectId}
                    update={item}
                    onImageExpired={renewImages}
                  />
                </View>
              )}
            />
          ) : (
            <EmptyState
              icon="megaphone"
              title="No status updates"
              detail={
                isUnsupported
                  ? 'This GitHub server doesn’t have them.'
                  : (newUpdate.hint ??
                    'A new one starts from a draft of what is finished, in progress and at risk.')
              }
              action={isUnsupported ? undefined : newUpdate}
              refreshControl={refreshControl}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}
