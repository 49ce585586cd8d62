import {useCallback, useEffect} from 'react';
import {listedItemsOf} from '../../domain/navigation/stepping';
import {nestSubIssues} from '../../domain/projectView/nesting';
import {entriesIn} from '../../domain/projectView/swimlanes';
import {scopeKey} from '../../domain/projectView/viewConfig';
import {useItemList} from '../../stores/navigation/itemLists';
import {usePane} from '../../stores/navigation/paneStore';
import type {ItemView} from '../../stores/projectView/itemView';

/** Lets previous and next go through the items as they are drawn, and keeps each in sight. */
export function useStepping(
  {
    scope,
    layout,
    grouping,
    swimlanes,
    sort,
    groups,
    lanes,
    collapsed,
  }: ItemView,
  reveal: (itemId: string) => void,
): void {
  const read = useCallback(() => {
    if (lanes) {
      return listedItemsOf(
        lanes
          .filter(({key}) => !collapsed[key])
          .flatMap(({key}) =>
            groups.map(group => ({
              ...group,
              entries: entriesIn(group, lanes, key),
            })),
          ),
      );
    }
    const unfolded = groups.filter(
      ({key}) => layout === 'board' || !collapsed[key],
    );
    return listedItemsOf(
      layout === 'table' ? nestSubIssues(unfolded).groups : unfolded,
    );
  }, [layout, groups, lanes, collapsed]);
  useItemList(
    scopeKey(scope),
    read,
    JSON.stringify([layout, grouping, swimlanes, sort]),
  );

  const steppedKey = usePane(pane => pane.steppedKey);
  useEffect(() => {
    if (steppedKey) {
      reveal(steppedKey);
    }
  }, [steppedKey, reveal]);
}
