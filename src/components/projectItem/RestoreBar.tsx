import {disabledText} from '../../domain/disabledReason';
import type {Project} from '../../domain/project';
import {runBulk, useBulk} from '../../stores/edit/bulkStore';
import {useProjectDisabledReason} from '../../stores/edit/disabledReasons';
import {intentOf} from '../../stores/projectItem/bulkIntents';
import {useSelection} from '../../stores/projectView/selectionStore';
import {useArchivedEntries} from '../../stores/records/entries';
import {useAccount} from '../../stores/scope';
import {Button} from '../common';
import {BulkProgress} from '../projectView/actions/BulkProgress';

export function RestoreBar({
  project,
  selectionKey,
}: {
  project: Project;
  selectionKey: string;
}) {
  const account = useAccount();
  const reason = useProjectDisabledReason(project);
  const isRunning = useBulk(({progress}) => progress !== undefined);
  const itemIds = useSelection(({selected}) => selected[selectionKey]);
  const release = useSelection(state => state.release);
  const ticked = useArchivedEntries(project.id).filter(({item}) =>
    itemIds?.includes(item.id),
  );

  const restore = () =>
    runBulk(
      account,
      ticked.map(entry =>
        intentOf({entry, change: {item: entry.item, archived: false}}),
      ),
      {
        detail: 'Restored',
        undoDetail: 'Archived',
        onDone: ids => release(selectionKey, ids),
      },
    );

  return isRunning ? (
    <BulkProgress />
  ) : (
    <Button
      label={`Restore (${ticked.length})`}
      disabled={ticked.length === 0 || Boolean(reason)}
      hint={disabledText(reason)}
      onPress={restore}
    />
  );
}
