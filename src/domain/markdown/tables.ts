import type {Work} from '../slices';
import {findElements, type Element, type HtmlNode} from './html';
import {textOf, type Block, type Table, type TableRow} from './nodes';

// Native layout has no tables, so columns are sized from their text, in points.
const CHARACTER_WIDTH = 9;
const CELL_PADDING = 24;
const MIN_WIDTH = 48;
const MAX_WIDTH = 220;
const PICTURE_WIDTH = 140;

/** Spans end here, or each row could push the next ever further to the right. */
const SPANNED_COLUMNS = 50;

function widthOf(block: Block): number {
  if (block.type === 'gallery') {
    return PICTURE_WIDTH;
  }
  if (block.type !== 'paragraph') {
    return MAX_WIDTH;
  }
  const longestLine = textOf(block)
    .split('\n')
    .reduce((longest, line) => Math.max(longest, line.length), 0);
  return Math.min(longestLine * CHARACTER_WIDTH + CELL_PADDING, MAX_WIDTH);
}

const spanOf = (written = '') => Math.max(parseInt(written, 10) || 1, 1);

const sum = (numbers: number[]) => numbers.reduce((a, b) => a + b, 0);

const isCell = (node: HtmlNode): node is Element =>
  typeof node !== 'string' && (node.tag === 'td' || node.tag === 'th');

interface Slot {
  /** Missing below a cell that spans several rows. */
  cell?: Element;
  column: number;
  span: number;
}

function placeCells(table: Element): Slot[][] {
  const coveredUntilRow = new Array<number>(SPANNED_COLUMNS).fill(0);
  return findElements(table.children, 'tr').map((row, rowIndex) => {
    const slots: Slot[] = [];
    let column = 0;
    for (const cell of row.children.filter(isCell)) {
      const start = column;
      while ((coveredUntilRow[column] ?? 0) > rowIndex) {
        column++;
      }
      if (column > start) {
        slots.push({column: start, span: column - start});
      }
      const {colspan, rowspan} = cell.attributes;
      const room = Math.max(SPANNED_COLUMNS - column, 1);
      const span = Math.min(spanOf(colspan), room);
      slots.push({cell, column, span});
      coveredUntilRow.fill(rowIndex + spanOf(rowspan), column, column + span);
      column += span;
    }
    return slots;
  });
}

/** A caption, or text after a stray tag. Browsers show it above the table. */
export const outsideCells = ({tag, children}: Element): HtmlNode[] =>
  children
    .filter(node => tag !== 'tr' || !isCell(node))
    .map(node => {
      if (typeof node === 'string') {
        return node;
      }
      return {...node, children: outsideCells(node)};
    });

export function* readTable(
  table: Element,
  readCell: (cell: Element) => Work<Block[]>,
  key: string,
): Work<Table> {
  const rows = placeCells(table);
  const widths: number[] = [];
  const contents = new Map<Slot, Block[]>();
  for (const slot of rows.flat()) {
    const {cell, column, span} = slot;
    const blocks = cell ? yield* readCell(cell) : [];
    const wanted = blocks.reduce((w, b) => Math.max(w, widthOf(b)), 0);
    for (let index = column; index < column + span; index++) {
      widths[index] = Math.max(widths[index] ?? MIN_WIDTH, wanted / span);
    }
    contents.set(slot, blocks);
  }
  const width = sum(widths);
  const children = rows.map((slots, row): TableRow => ({
    type: 'row',
    key: `${key}.${row}`,
    children: slots.map(slot => ({
      type: 'cell',
      key: `${key}.${row}.${slot.column}`,
      share: sum(widths.slice(slot.column, slot.column + slot.span)) / width,
      children: contents.get(slot)!,
      isHeader: slot.cell?.tag === 'th',
    })),
  }));
  return {type: 'table', key, width, children};
}
