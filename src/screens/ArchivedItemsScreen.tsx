import {useEffect, useId} from 'react';
import {IconButton, useBackButton} from '../components/common';
import {
  ResourceAge,
  ResourcePlaceholder,
  ResourceView,
  Screen,
  type ScreenProps,
} from '../components/layout';
import {ArchivedItems, RestoreBar} from '../components/projectItem';
import {disabledText} from '../domain/disabledReason';
import {countOf} from '../domain/text';
import {useProjectDisabledReason} from '../stores/edit/disabledReasons';
import {useArchivedItems} from '../stores/projectItem/archivedItems';
import {useProjectItems} from '../stores/projectItem/sync/projectItems';
import {useSelection} from '../stores/projectView/selectionStore';

export function ArchivedItemsScreen({route}: ScreenProps<'ArchivedItems'>) {
  const {projectId} = route.params;
  const {
    projects: [project],
    resource,
  } = useProjectItems([projectId]);
  const archive = useArchivedItems(projectId);
  const reason = useProjectDisabledReason(project);
  const key = useId();
  const isSelecting = useSelection(({selected}) => selected[key] !== undefined);
  const select = useSelection(state => state.select);
  const leave = useSelection(state => state.leave);
  const stopSelecting = () => leave(key);
  useEffect(() => () => leave(key), [leave, key]);
  useBackButton(stopSelecting, isSelecting);

  return (
    <Screen
      title="Archived items"
      subtitle={
        <ResourceAge
          resource={archive.resource}
          prefix={
            archive.resource.data && countOf(archive.entries.length, 'item')
          }
        />
      }
      onClose={isSelecting ? stopSelecting : undefined}
      closeLabel="Cancel"
      actions={
        !isSelecting && (
          <IconButton
            icon="list-checks"
            label="Select"
            disabled={Boolean(reason) || archive.entries.length === 0}
            hint={disabledText(reason)}
            onPress={() => select(key, [])}
          />
        )
      }
      bottomBar={
        isSelecting &&
        project && <RestoreBar project={project} selectionKey={key} />
      }>
      {project ? (
        <ResourceView resource={archive.resource}>
          {() => (
            <ArchivedItems
              project={project}
              archive={archive}
              selectionKey={key}
            />
          )}
        </ResourceView>
      ) : (
        <ResourcePlaceholder resource={resource} />
      )}
    </Screen>
  );
}
