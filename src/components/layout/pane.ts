import {createContext, useContext} from 'react';
import {useWindowDimensions} from 'react-native';

interface PaneFrame {
  /** Going back closes the pane. */
  isFirst: boolean;
  isExpanded: boolean;
  toggleExpanded(): void;
}

/** Set for a screen that a wide window shows in its pane. */
export const PaneFrameContext = createContext<PaneFrame | undefined>(undefined);

export const usePaneFrame = () => useContext(PaneFrameContext);

/** How much of the window's width a neighbouring pane takes. */
export const TakenWidthContext = createContext(0);

/** The window's width, less that of a pane beside this screen. */
export const useScreenWidth = (): number =>
  useWindowDimensions().width - useContext(TakenWidthContext);
