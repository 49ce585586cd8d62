import type {Plan} from '../../domain/moves/plans';
import {useBulk} from '../../stores/board/bulkStore';
import {useSelection} from '../../stores/board/selectionStore';
import {useItemControls} from '../project';

/** Runs a bulk action. What it didn't update stays selected. */
export function useBulkRun() {
  const {scopeKey} = useItemControls();
  const run = useBulk(state => state.run);
  const release = useSelection(state => state.release);
  return async (plans: Plan[]) => {
    const {updated} = await run(plans);
    release(
      scopeKey,
      updated.map(({entry}) => entry.item.id),
    );
  };
}
