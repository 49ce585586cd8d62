import {createContext, useContext} from 'react';
import type {DisabledReason} from '../../domain/disabledReason';
import type {Entry} from '../../domain/project';
import type {WeightFields} from '../../domain/project/weight';
import type {Group} from '../../domain/projectView/grouping';
import type {EntryLook} from './card/EntrySummary';

/** What every row and header of a screen shares. It changes seldom, since they all redraw. */
export interface ItemControls {
  scopeKey: string;
  look: EntryLook;
  sumFields: WeightFields;
  isSelecting: boolean;
  /** Why none of the screen's projects can be edited. */
  disabledReason?: DisabledReason;
  offerMove(entry: Entry): void;
  canAddTo(group: Group): boolean;
  startAdding(group: Group): void;
}

export const ItemControlsContext = createContext<ItemControls | null>(null);

export function useItemControls(): ItemControls {
  const controls = useContext(ItemControlsContext);
  if (!controls) {
    throw new Error('Rows and headers need a ProjectView above them.');
  }
  return controls;
}
