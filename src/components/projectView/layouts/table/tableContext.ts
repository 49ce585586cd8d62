import {createContext, useContext} from 'react';
import type {ViewStyle} from 'react-native';
import type {AnimatedStyle} from 'react-native-reanimated';
import type {ShownField} from '../../../../domain/projectView/viewConfig';
import type {Column} from './columnModel';

export interface CellAddress {
  itemId: string;
  field: ShownField;
}

export interface Table {
  titleWidth: number;
  /** Holds a view at the left edge while the table scrolls sideways. */
  pinned: AnimatedStyle<ViewStyle>;
  editCell(cell: CellAddress): void;
}

export const TableContext = createContext<Table | null>(null);

/** The columns in or near view. Apart from the rest, so that scrolling redraws no title. */
export const ColumnsContext = createContext<readonly Column[]>([]);

export function useTable(): Table {
  const table = useContext(TableContext);
  if (!table) {
    throw new Error('A table row needs a TableLayout above it.');
  }
  return table;
}
