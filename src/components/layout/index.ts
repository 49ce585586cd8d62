export {AccessNotice} from './AccessNotice';
export {useHasBottomBar, useObstacle} from './clearance';
export {CLEAR_OF_BUTTON, FloatingButton} from './FloatingButton';
export {useIsRowDue, useNewRows} from './NewRow';
export {OfflineBanner} from './OfflineBanner';
export {createPacer} from './pacer';
export {
  PaneFrameContext,
  TakenWidthContext,
  usePaneFrame,
  useScreenWidth,
} from './pane';
export {
  IncompleteNotice,
  ResourceAge,
  ResourceNotice,
  ResourcePlaceholder,
  ResourceView,
  usePullToRefresh,
} from './ResourceView';
export {revealRow} from './revealRow';
export {
  RouterContext,
  useRouter,
  type Router,
  type ScreenProps,
} from './router';
export {
  BottomBar,
  COLUMN,
  PAGE_LIST,
  READING_LIST,
  SafeFrame,
  Screen,
  ScrollBody,
  WIDE_PAGE,
} from './Screen';
export {ScreenBoundary} from './ScreenBoundary';
export {Toasts} from './Toasts';
export {AppShortcuts, TopBar, type TopBarProps} from './TopBar';
export {UpdatedAgo} from './UpdatedAgo';
