import {weakMemoize} from '../memo';
import type {Entry} from '../project';
import type {Group} from './grouping';

/** A board's columns and, if it has them, its swimlanes. Both hold the same entries. */
export interface Grid {
  groups: readonly Group[];
  lanes?: readonly Group[];
}

/** Where a column and a lane cross. Without lanes, the whole column. */
export interface Cell {
  group: Group;
  lane?: Group;
  entries: Entry[];
}

const NO_ENTRIES: Entry[] = [];

const splitterOf = weakMemoize((lanes: readonly Group[]) => {
  const laneKeys = new Map<Entry, string>();
  lanes.forEach(({key, entries}) =>
    entries.forEach(entry => laneKeys.set(entry, key)),
  );
  return weakMemoize((column: Group) => {
    const byLane = new Map(lanes.map(({key}) => [key, [] as Entry[]]));
    column.entries.forEach(entry =>
      byLane.get(laneKeys.get(entry) ?? '')?.push(entry),
    );
    return byLane;
  });
});

export const entriesIn = (
  column: Group,
  lanes: readonly Group[],
  laneKey: string,
): Entry[] => splitterOf(lanes)(column).get(laneKey) ?? NO_ENTRIES;

/** Undefined if the column or the lane is gone. */
export function cellAt(
  {groups, lanes}: Grid,
  groupKey: string,
  laneKey?: string,
): Cell | undefined {
  const group = groups.find(({key}) => key === groupKey);
  if (!group || !lanes) {
    return group && {group, entries: group.entries};
  }
  const lane = lanes.find(({key}) => key === laneKey);
  return lane && {group, lane, entries: entriesIn(group, lanes, lane.key)};
}

export const holds =
  (itemId: string) =>
  ({entries}: Group): boolean =>
    entries.some(({item}) => item.id === itemId);

export function cellHolding(grid: Grid, itemId: string): Cell | undefined {
  const group = grid.groups.find(holds(itemId));
  return group && cellAt(grid, group.key, grid.lanes?.find(holds(itemId))?.key);
}
