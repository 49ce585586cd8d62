import {useState} from 'react';
import {EmptyState} from '../components/common';
import {
  ResourceView,
  Screen,
  UpdatedAgo,
  type ScreenProps,
} from '../components/layout';
import {
  Loads,
  MeasureButton,
  partialText,
  PlanningBody,
  SprintActions,
  SprintBurnUp,
  SprintChips,
  Velocity,
} from '../components/planning';
import {scheduleText} from '../domain/planning/sprints';
import {useIsOnline} from '../stores/deviceStore';
import {usePlanning} from '../stores/planning/usePlanning';

export function SprintScreen({route: {params}}: ScreenProps<'Sprint'>) {
  const resource = usePlanning(params.projectId);
  const isCurrent = useIsOnline() && !resource.failure;
  const [iterationId, setIterationId] = useState(params.iterationId);
  const {data} = resource;
  const sprint = data?.sprints.find(it => it.iteration.id === iterationId);
  const shown = data && sprint && {planning: data, sprint};

  return (
    <Screen
      title={sprint?.iteration.title ?? 'Sprint'}
      subtitle={
        <UpdatedAgo
          prefix={
            partialText(data) ??
            (data && sprint && scheduleText(sprint, data.today))
          }
          at={isCurrent ? undefined : resource.fetchedAt}
          isRefreshing={resource.isRefreshing}
          onRefresh={resource.refresh}
        />
      }
      actions={data && <MeasureButton planning={data} />}
      bottomBar={shown && <SprintActions {...shown} />}>
      <ResourceView resource={resource}>
        {planning => (
          <>
            <SprintChips
              planning={planning}
              sprint={sprint}
              onChange={setIterationId}
            />
            {shown ? (
              <PlanningBody
                resource={resource}
                main={<Loads {...shown} />}
                below={<Velocity planning={planning} />}
                aside={<SprintBurnUp {...shown} />}
              />
            ) : (
              <EmptyState
                icon="repeat"
                title="This sprint is gone"
                detail="Its iteration was deleted on GitHub."
              />
            )}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
