import {useState} from 'react';
import {EmptyState} from '../components/common';
import {
  ResourceAge,
  ResourceView,
  Screen,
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
import {scheduleText, type Sprint} from '../domain/planning/sprints';
import {usePlanning} from '../stores/planning/usePlanning';

/** Follows the sprint by its first day, should adding another give every sprint a new id. */
function useChosenSprint(firstId: string, sprints: Sprint[] = []) {
  const [chosen, setChosen] = useState<{id: string; startDate?: string}>({
    id: firstId,
  });
  const sprint =
    sprints.find(({iteration}) => iteration.id === chosen.id) ??
    sprints.find(({iteration}) => iteration.startDate === chosen.startDate);
  if (sprint && !chosen.startDate) {
    setChosen(sprint.iteration);
  }
  return {sprint, choose: (id: string) => setChosen({id})};
}

export function SprintScreen({route: {params}}: ScreenProps<'Sprint'>) {
  const resource = usePlanning(params.projectId);
  const {data} = resource;
  const {sprint, choose} = useChosenSprint(params.iterationId, data?.sprints);
  const shown = data && sprint && {planning: data, sprint};

  return (
    <Screen
      title={sprint?.iteration.title ?? 'Sprint'}
      subtitle={
        <ResourceAge
          resource={resource}
          onlyIfStale
          prefix={
            partialText(data) ??
            (data && sprint && scheduleText(sprint, data.today))
          }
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
              onChange={choose}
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
