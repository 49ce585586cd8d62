import {
  ResourceAge,
  ResourceView,
  Screen,
  type ScreenProps,
} from '../components/layout';
import {
  About,
  Attention,
  Breakdown,
  OverviewLinks,
  partialText,
  PlanningBody,
  ProgressCard,
} from '../components/planning';
import {BackupNotices, ProjectSettingsButton} from '../components/projectSetup';
import {LatestUpdate} from '../components/statusUpdate';
import {itemCountOf} from '../domain/planning/figures';
import {usePlanning} from '../stores/planning/usePlanning';
import {useResource, useWithCompanion} from '../stores/resource';
import {statusUpdates} from '../stores/statusUpdate/statusUpdates';

export function OverviewScreen({route}: ScreenProps<'Overview'>) {
  const {projectId} = route.params;
  const updates = useResource(statusUpdates, projectId);
  const resource = useWithCompanion(usePlanning(projectId), updates);
  const hasWork = resource.data && itemCountOf(resource.data.total) > 0;
  return (
    <Screen
      title="Overview"
      actions={<ProjectSettingsButton projectId={projectId} />}
      subtitle={
        <ResourceAge
          resource={resource}
          prefix={partialText(resource.data) ?? resource.data?.project.title}
        />
      }>
      <ResourceView resource={resource}>
        {planning => (
          <PlanningBody
            resource={resource}
            main={
              <>
                <BackupNotices projectId={projectId} />
                <LatestUpdate projectId={projectId} resource={updates} />
                <ProgressCard planning={planning} />
              </>
            }
            below={
              <>
                {hasWork && <Attention planning={planning} />}
                <OverviewLinks planning={planning} />
              </>
            }
            aside={
              <>
                {hasWork && <Breakdown planning={planning} />}
                <About project={planning.project} />
              </>
            }
          />
        )}
      </ResourceView>
    </Screen>
  );
}
