import {View} from 'react-native';
import {FormScrollView, Notice} from '../components/common';
import {
  ResourceAge,
  ResourceNotice,
  ResourcePlaceholder,
  Screen,
  usePullToRefresh,
  WIDE_PAGE,
  type ScreenProps,
} from '../components/layout';
import {
  BackupNotices,
  DetailsSection,
  FieldsSection,
  ManageSection,
} from '../components/projectSetup';
import {disabledText, unlessOffline} from '../domain/disabledReason';
import {useProjectDisabledReason} from '../stores/edit/disabledReasons';
import {useProjectItems} from '../stores/projectItem/sync/projectItems';
import {projectSettings} from '../stores/projectSetup/projectSettings';
import {useResource, useWithCompanion} from '../stores/resource';
import {useIsWide} from '../theme';

export function ProjectSettingsScreen({route}: ScreenProps<'ProjectSettings'>) {
  const {projectId} = route.params;
  const {
    projects: [project],
    resource: fields,
  } = useProjectItems([projectId]);
  const settings = useResource(projectSettings, projectId);
  const reason = unlessOffline(useProjectDisabledReason(project));
  const isWide = useIsWide();
  const column = isWide ? 'flex-1 gap-4' : 'gap-4';
  const resource = useWithCompanion(fields, settings);
  const refreshControl = usePullToRefresh(resource);

  return (
    <Screen
      title="Project settings"
      subtitle={<ResourceAge resource={resource} prefix={project?.title} />}>
      {project ? (
        <>
          <ResourceNotice resource={resource} />
          <FormScrollView
            refreshControl={refreshControl}
            contentClassName={`${WIDE_PAGE} gap-3 px-4 pb-6 pt-3`}>
            {reason && <Notice title={disabledText(reason)} />}
            <BackupNotices projectId={projectId} />
            <View className={isWide ? 'flex-row gap-4' : 'gap-4'}>
              <View className={column}>
                <DetailsSection project={project} settings={settings.data} />
                {!isWide && <FieldsSection project={project} />}
                <ManageSection project={project} settings={settings.data} />
              </View>
              {isWide && (
                <View className={column}>
                  <FieldsSection project={project} />
                </View>
              )}
            </View>
          </FormScrollView>
        </>
      ) : (
        <ResourcePlaceholder resource={resource} />
      )}
    </Screen>
  );
}
