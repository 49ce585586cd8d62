import type {Entry} from '../../../../domain/project';
import type {Group} from '../../../../domain/projectView/grouping';

/** Where a card shows while it is dragged. */
export interface DropPosition {
  entry: Entry;
  groupKey: string;
  laneKey?: string;
  /** Among the other cards of that column and lane. */
  index: number;
}

/** A column's cards, with the dragged one where it would land. */
export function cardsOf(
  {key, entries}: Pick<Group, 'key' | 'entries'>,
  gap: DropPosition | undefined,
): Entry[] {
  if (!gap) {
    return entries;
  }
  const cards = entries.filter(({item}) => item.id !== gap.entry.item.id);
  if (gap.groupKey === key) {
    cards.splice(gap.index, 0, gap.entry);
  }
  return cards;
}

export interface CardFrame {
  y: number;
  height: number;
}

/** The slot at a height in a column's list, given the index of the gap, or -1. */
export function slotAt(
  y: number,
  frames: readonly CardFrame[],
  gapIndex: number,
): number {
  const above = frames.filter(frame => frame.y + frame.height / 2 < y).length;
  return gapIndex >= 0 && gapIndex < above ? above - 1 : above;
}

export interface BoardGeometry {
  /** From one column to the next, gutters included. */
  stride: number;
  /** On each side of a column. */
  gutter: number;
  /** Before the first column's gutter. */
  margin: number;
}

/** How much narrower than chosen a column may get, if that makes them all fit. */
const SQUEEZE = 24;

export function wideGeometryOf(
  boardWidth: number,
  columnWidth: number,
  count: number,
): BoardGeometry {
  const gutter = 6;
  const margin = 10;
  const chosen = columnWidth + 2 * gutter;
  const fitting = Math.floor((boardWidth - 2 * margin) / count);
  const stride =
    fitting < chosen - SQUEEZE ? chosen : Math.min(chosen, fitting);
  return {stride, gutter, margin};
}

export const pagedGeometryOf = (boardWidth: number): BoardGeometry => ({
  stride: boardWidth,
  gutter: 16,
  margin: 0,
});

/** The column at or nearest to a point of the board's whole width. */
export const columnAt = (
  x: number,
  {stride, margin}: BoardGeometry,
  count: number,
): number =>
  Math.min(count - 1, Math.max(0, Math.floor((x - margin) / stride)));
