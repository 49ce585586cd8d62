import {
  ResourceAge,
  ResourceNotice,
  ResourcePlaceholder,
  Screen,
  useRouter,
  type ScreenProps,
} from '../components/layout';
import {
  DecisionBar,
  positionText,
  TriageActions,
  TriageBody,
} from '../components/triage';
import {
  usePlannedItems,
  type PlannedItems,
} from '../stores/planning/usePlanning';
import type {LiveResource} from '../stores/resource';
import {useTriage} from '../stores/triage/useTriage';

function LoadedTriage({
  resource,
  planning,
}: {
  resource: LiveResource<PlannedItems>;
  planning: PlannedItems;
}) {
  const triage = useTriage(planning);
  function refresh() {
    resource.refresh();
    triage.outside.refresh();
  }
  return (
    <Screen
      title="Triage"
      subtitle={
        <ResourceAge
          resource={{...resource, refresh}}
          onlyIfStale
          prefix={positionText(triage)}
        />
      }
      onClose={useRouter().goBack}
      actions={<TriageActions triage={triage} />}
      bottomBar={
        triage.current && (
          <DecisionBar triage={triage} candidate={triage.current} />
        )
      }>
      <ResourceNotice resource={resource} />
      <TriageBody triage={triage} />
    </Screen>
  );
}

export function TriageScreen({route}: ScreenProps<'Triage'>) {
  const resource = usePlannedItems(route.params.projectId);
  const {goBack} = useRouter();
  return resource.data ? (
    <LoadedTriage resource={resource} planning={resource.data} />
  ) : (
    <Screen title="Triage" onClose={goBack}>
      <ResourcePlaceholder resource={resource} />
    </Screen>
  );
}
