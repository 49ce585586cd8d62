import {useCallback, useId, useLayoutEffect, useState} from 'react';
import type {Entry} from '../../../domain/project';
import {
  MAX_SELECTED,
  useSelection,
} from '../../../stores/projectView/selectionStore';

const idsOf = (entries: readonly Entry[]) =>
  entries.slice(0, MAX_SELECTED).map(({item}) => item.id);

/** The ticked ones of a sheet's entries, within the limit of a bulk run. */
export function useSheetSelection(
  entries: readonly Entry[],
  {startsTicked = false} = {},
) {
  const key = useId();
  const select = useSelection(state => state.select);
  const toggleIn = useSelection(state => state.toggle);
  const leave = useSelection(state => state.leave);
  const [initialIds] = useState(startsTicked ? idsOf(entries) : []);
  const itemIds = useSelection(({selected}) => selected[key]) ?? initialIds;

  useLayoutEffect(() => {
    select(key, initialIds);
    return () => leave(key);
  }, [key, initialIds, select, leave]);

  const ticked = new Set(itemIds);
  return {
    itemIds,
    entries: entries.filter(({item}) => ticked.has(item.id)),
    toggle: useCallback((id: string) => toggleIn(key, [id]), [toggleIn, key]),
    tickOnly: (others: readonly Entry[]) => select(key, idsOf(others)),
  };
}
