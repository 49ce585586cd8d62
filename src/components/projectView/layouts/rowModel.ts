import type {Entry} from '../../../domain/project';
import type {Group} from '../../../domain/projectView/grouping';

interface HeaderRow {
  group: Group;
  isCollapsed: boolean;
}

/** An entry is its own row, or each keystroke would leave thousands of objects to collect. */
export type ListRow = HeaderRow | Entry;

/** Whether an entry begins or ends its group. */
export interface RowEdges {
  first: boolean;
  last: boolean;
}

export const isHeader = (row: ListRow): row is HeaderRow => 'group' in row;

export const rowKeyOf = (row: ListRow): string =>
  isHeader(row) ? row.group.key : row.item.id;

export function edgesAt(rows: readonly ListRow[], index: number): RowEdges {
  const isEdge = (neighbor?: ListRow) => !neighbor || isHeader(neighbor);
  return {first: isEdge(rows[index - 1]), last: isEdge(rows[index + 1])};
}

/** Flattens sections, so that one virtualized list can draw them all. */
export function listModelOf(
  groups: readonly Group[],
  collapsed: Record<string, boolean>,
) {
  const rows: ListRow[] = [];
  const headerIndices: number[] = [];
  for (const group of groups) {
    const isCollapsed = collapsed[group.key] ?? false;
    headerIndices.push(rows.length);
    rows.push({group, isCollapsed});
    if (!isCollapsed) {
      group.entries.forEach(entry => rows.push(entry));
    }
  }
  return {rows, headerIndices};
}
