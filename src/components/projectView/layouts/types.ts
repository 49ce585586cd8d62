import type {ComponentType, ReactElement, ReactNode} from 'react';
import type {ScrollViewProps} from 'react-native';
import type {ItemView} from '../../../stores/projectView/itemView';
import type {IconName} from '../../common';

export interface ItemLayoutProps extends Pick<
  ScrollViewProps,
  'refreshControl'
> {
  view: ItemView;
  /** An item to scroll to, once. */
  revealedId?: string;
}

/** What the frame hands to every layout. */
export interface LayoutProps extends ItemLayoutProps {
  /** Every item has arrived. */
  isComplete: boolean;
  /** The open quick add field, and the key of the group that it adds to. */
  quickAdd?: ReactNode;
  quickAddKey?: string;
}

export interface LayoutParts {
  icon: IconName;
  Items: ComponentType<LayoutProps>;
  /** The layout's own controls, which stand beside the switch. */
  Controls?: ComponentType<{view: ItemView; showsLabels: boolean}>;
  /** Shown while nothing has loaded. Rows, unless given. */
  skeleton?: ReactElement;
  /** The layout draws quick add itself. Otherwise it is the frame's bottom bar. */
  drawsQuickAdd?: boolean;
}
