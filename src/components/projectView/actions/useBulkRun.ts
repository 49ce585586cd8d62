import type {Plan} from '../../../domain/projectItem/plans';
import {useBulk} from '../../../stores/edit/bulkStore';
import {useSelection} from '../../../stores/projectView/selectionStore';
import {useItemControls} from '../itemsContext';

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
