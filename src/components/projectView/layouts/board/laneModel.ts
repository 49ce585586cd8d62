import type {Entry} from '../../../../domain/project';
import type {Group} from '../../../../domain/projectView/grouping';
import {entriesIn} from '../../../../domain/projectView/swimlanes';
import type {CardFrame} from './columnModel';
import type {Slot} from './dragStore';

export interface HeaderRow {
  type: 'header';
  key: string;
  lane: Group;
  isCollapsed: boolean;
  showsCards: boolean;
  /** The lane's cards in each column, folded or not. */
  cells: Entry[][];
}

/** The cards at one index of a lane's cells, side by side. */
export interface CardsRow {
  type: 'cards';
  key: string;
  lane: Group;
  cells: Entry[][];
  index: number;
}

export type LaneRow = HeaderRow | CardsRow;

/** Flattens the lanes, so that one virtualized list can draw them all. */
export function laneModelOf(
  lanes: readonly Group[],
  columns: readonly Group[],
  collapsed: Record<string, boolean>,
) {
  const rows: LaneRow[] = [];
  const headerIndices: number[] = [];
  for (const lane of lanes) {
    const {key} = lane;
    const isCollapsed = collapsed[key] ?? false;
    const cells = columns.map(column => entriesIn(column, lanes, key));
    const depth = isCollapsed
      ? 0
      : Math.max(...cells.map(({length}) => length));
    headerIndices.push(rows.length);
    rows.push({
      type: 'header',
      key,
      lane,
      isCollapsed,
      showsCards: depth > 0,
      cells,
    });
    for (let index = 0; index < depth; index += 1) {
      rows.push({type: 'cards', key: `${index} ${key}`, lane, cells, index});
    }
  }
  return {rows, headerIndices};
}

/** Whether a lane has just these cards. Their count can't tell, since two moves may cancel out. */
export function holdsJust({cells}: HeaderRow, entries: readonly Entry[]) {
  if (cells.reduce((sum, {length}) => sum + length, 0) !== entries.length) {
    return false;
  }
  if (cells[0] === entries) {
    return true;
  }
  const ids = new Set(entries.map(({item}) => item.id));
  return cells.every(cell => cell.every(({item}) => ids.has(item.id)));
}

export const rowHolding = (rows: readonly LaneRow[], itemId: string) =>
  rows.find(
    row =>
      row.type === 'cards' &&
      row.cells.some(cell => cell[row.index]?.item.id === itemId),
  );

/** The lane and slot at a height in the list. Below the last row is the end of the last lane. */
export function laneSlotAt(
  y: number,
  rows: readonly LaneRow[],
  frameOf: (index: number) => CardFrame | undefined,
): Slot {
  let at = 0;
  while (at + 1 < rows.length && (frameOf(at + 1)?.y ?? Infinity) <= y) {
    at += 1;
  }
  const row = rows[at];
  const laneKey = row?.lane.key;
  if (row?.type !== 'cards') {
    return {laneKey, index: row?.showsCards ? 0 : undefined};
  }
  const {y: top = 0, height = 0} = frameOf(at) ?? {};
  return {laneKey, index: y > top + height / 2 ? row.index + 1 : row.index};
}
