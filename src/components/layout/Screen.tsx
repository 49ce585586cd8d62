import clsx from 'clsx';
import type {ComponentProps, PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsKeyboardOpen} from '../common';
import {useObstacle} from './clearance';
import {ListCell} from './ListCell';
import {OfflineBanner} from './OfflineBanner';
import {TopBar, type TopBarProps} from './TopBar';

/** Fills the window, clear of the system's bars and the keyboard. */
export function SafeFrame({children}: PropsWithChildren) {
  const {top, right, bottom, left} = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: useIsKeyboardOpen() ? 0 : bottom,
    paddingLeft: left,
  };
  // Android needs the padding too: an edge-to-edge window is not resized.
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <View className="flex-1 bg-page" style={padding}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

export function BottomBar({children}: PropsWithChildren) {
  return (
    <View
      onLayout={useObstacle('bar')}
      className="border-t border-line bg-page">
      <View className={clsx(COLUMN, 'py-3')}>{children}</View>
    </View>
  );
}

interface ScreenFrameProps extends TopBarProps, PropsWithChildren {
  /** Stays at the bottom, in place of the tab bar. */
  bottomBar?: ReactNode;
}

export function Screen({children, bottomBar, ...topBar}: ScreenFrameProps) {
  return (
    <SafeFrame>
      <TopBar {...topBar} />
      <OfflineBanner />
      <View className="flex-1">{children}</View>
      {bottomBar ? <BottomBar>{bottomBar}</BottomBar> : null}
    </SafeFrame>
  );
}

/** The page's margins. It fills a narrow window, and is centred in a wide one. */
export const COLUMN = 'w-full max-w-[900px] self-center px-4';

/** The props of a FlashList that fills a screen. */
export const PAGE_LIST = {
  CellRendererComponent: ListCell,
  contentContainerStyle: {paddingBottom: 24},
  keyboardShouldPersistTaps: 'handled',
  // Left on, rows that arrive at the top would land out of sight.
  maintainVisibleContentPosition: {disabled: true},
} as const;

export function ScrollBody({
  children,
  className,
  ...props
}: ComponentProps<typeof ScrollView>) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // A keyboard can then scroll a page that has no controls.
      tabIndex={0}
      contentContainerClassName="grow"
      {...props}>
      <View className={clsx(COLUMN, 'grow pb-6 pt-3', className)}>
        {children}
      </View>
    </ScrollView>
  );
}
