import clsx from 'clsx';
import {
  useState,
  type ComponentProps,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsWide} from '../../theme';
import {
  AboveKeyboard,
  AccessoryHost,
  FieldFocusContext,
  FormScrollView,
  useFreeHeight,
  useIsCramped,
  type InputRef,
} from '../common';
import {useObstacle} from './clearance';
import {ListCell} from './ListCell';
import {OfflineBanner} from './OfflineBanner';
import {usePaneFrame} from './pane';
import {TopBar, type TopBarProps} from './TopBar';

/** Fills the window, clear of the system's bars and the keyboard. */
export function SafeFrame({children}: PropsWithChildren) {
  const {top, right, bottom, left} = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <AboveKeyboard>
      <View className="flex-1 bg-page" style={padding}>
        <AccessoryHost>{children}</AccessoryHost>
      </View>
    </AboveKeyboard>
  );
}

export function BottomBar({children}: PropsWithChildren) {
  const isCramped = useIsCramped();
  return (
    <View
      onLayout={useObstacle('bar')}
      className="shrink border-t border-line bg-page">
      <FormScrollView
        alwaysBounceVertical={false}
        tabIndex={-1}
        className="grow-0"
        contentClassName={clsx(COLUMN, isCramped ? 'py-1' : 'py-3')}>
        {children}
      </FormScrollView>
    </View>
  );
}

interface ScreenFrameProps extends TopBarProps, PropsWithChildren {
  /** Stays at the bottom, in place of the tab bar. */
  bottomBar?: ReactNode;
}

/** With less than this above the keyboard, the bars make way for the field in use. */
const MIN_HEIGHT_FOR_BARS = 350;

export function Screen({children, bottomBar, ...topBar}: ScreenFrameProps) {
  const [focusedField, setFocusedField] = useState<InputRef | null>(null);
  const needsRoom =
    useFreeHeight() < MIN_HEIGHT_FOR_BARS && focusedField !== null;
  const isCramped = useIsCramped();
  const isBesideView = usePaneFrame()?.isExpanded === false;
  // In a wide window, the top bar may hold a field itself.
  const isTopHidden = !useIsWide() && (needsRoom || isCramped);
  return (
    <SafeFrame>
      <View className={isTopHidden ? 'hidden' : 'flex'}>
        <TopBar {...topBar} />
        {!isBesideView && <OfflineBanner />}
      </View>
      <View className="flex-1">
        <FieldFocusContext value={setFocusedField}>
          {children}
        </FieldFocusContext>
      </View>
      {bottomBar ? (
        <View className={needsRoom ? 'hidden' : 'shrink'}>
          <BottomBar>{bottomBar}</BottomBar>
        </View>
      ) : null}
    </SafeFrame>
  );
}

/** The page's margins. It fills a narrow window, and is centred in a wide one. */
export const COLUMN = 'w-full max-w-[900px] self-center px-4';

/** The same without margins, for a page that has columns side by side when wide. */
export const WIDE_PAGE = 'w-full max-w-[1280px] self-center';

/** The props of a FlashList that fills a screen. */
export const PAGE_LIST = {
  CellRendererComponent: ListCell,
  contentContainerStyle: {paddingBottom: 24},
  keyboardShouldPersistTaps: 'handled',
  // Left on, rows that arrive at the top would land out of sight.
  maintainVisibleContentPosition: {disabled: true},
  stickyHeaderConfig: {useNativeDriver: Platform.OS !== 'web'},
} as const;

/** The same for a page whose first row stays first. What is in view keeps its place as rows above it grow. */
export const READING_LIST = {
  ...PAGE_LIST,
  maintainVisibleContentPosition: {disabled: false},
} as const;

export function ScrollBody({
  children,
  className,
  ...props
}: ComponentProps<typeof FormScrollView>) {
  return (
    <FormScrollView
      contentContainerClassName="grow"
      contentClassName={clsx(COLUMN, 'grow pb-6 pt-3', className)}
      {...props}>
      {children}
    </FormScrollView>
  );
}
