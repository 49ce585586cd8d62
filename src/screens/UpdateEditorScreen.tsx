import {EmptyState} from '../components/common';
import {
  ResourcePlaceholder,
  Screen,
  type ScreenProps,
} from '../components/layout';
import {EditUpdateForm, NewUpdateForm} from '../components/statusUpdate';
import {usePlanning} from '../stores/planning/usePlanning';
import {useResource} from '../stores/resource';
import {statusUpdates} from '../stores/statusUpdate/statusUpdates';
import {unsavedUpdateEdits} from '../stores/statusUpdate/unsentUpdates';
import {useUnsent} from '../stores/unsentKind';

export function UpdateEditorScreen({route}: ScreenProps<'UpdateEditor'>) {
  const {projectId, updateId, closedSprintId} = route.params;
  const planning = usePlanning(projectId);
  const updates = useResource(statusUpdates, projectId);
  // What was typed stays readable if someone deletes the update.
  const kept = useUnsent(unsavedUpdateEdits, updateId ?? '');
  const present =
    updates.data?.updates.find(({id}) => id === updateId)?.text ?? kept?.base;

  if (planning.data && !updateId) {
    return (
      <NewUpdateForm
        planning={planning.data}
        resource={updates}
        closedSprintId={closedSprintId}
      />
    );
  }
  if (planning.data && updateId && present) {
    return (
      <EditUpdateForm
        project={planning.data.project}
        updateId={updateId}
        present={present}
      />
    );
  }
  return (
    <Screen title={updateId ? 'Edit update' : 'New update'}>
      {planning.data && updates.data ? (
        <EmptyState
          icon="megaphone"
          title="This update is gone"
          detail="It was deleted on GitHub."
        />
      ) : (
        <ResourcePlaceholder resource={planning.data ? updates : planning} />
      )}
    </Screen>
  );
}
