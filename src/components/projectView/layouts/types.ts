import type {ComponentType, ReactElement, ReactNode} from 'react';
import type {ItemLayoutProps} from './list/SectionedList';

/** What the frame hands to every layout. */
export interface LayoutProps extends ItemLayoutProps {
  /** Every item has arrived. */
  isComplete: boolean;
  /** The open quick add field, and the key of the group that it adds to. */
  quickAdd?: ReactNode;
  quickAddKey?: string;
}

export interface LayoutParts {
  Items: ComponentType<LayoutProps>;
  /** Shown while nothing has loaded. Rows, unless given. */
  skeleton?: ReactElement;
  /** The layout draws quick add itself. Otherwise it is the frame's bottom bar. */
  drawsQuickAdd?: boolean;
}
