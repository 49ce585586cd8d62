import type {Entry} from '../../../domain/project';
import type {Group} from '../../../domain/projectView/grouping';

export interface EntryRow {
  type: 'entry';
  key: string;
  entry: Entry;
  first: boolean;
  last: boolean;
}

export type ListRow =
  {type: 'header'; key: string; group: Group; isCollapsed: boolean} | EntryRow;

interface ListModel {
  rows: ListRow[];
  headerIndices: number[];
}

/** Flattens sections, so that one virtualized list can draw them all. */
export function listModelOf(
  groups: readonly Group[],
  collapsed: Record<string, boolean>,
): ListModel {
  const rows: ListRow[] = [];
  const headerIndices: number[] = [];
  for (const group of groups) {
    const isCollapsed = collapsed[group.key] ?? false;
    headerIndices.push(rows.length);
    rows.push({type: 'header', key: group.key, group, isCollapsed});
    if (!isCollapsed) {
      group.entries.forEach((entry, index, {length}) =>
        rows.push({
          type: 'entry',
          key: entry.item.id,
          entry,
          first: index === 0,
          last: index === length - 1,
        }),
      );
    }
  }
  return {rows, headerIndices};
}
