import clsx from 'clsx';
import {useLayoutEffect, type ComponentRef, type ReactNode} from 'react';
import {
  AccessibilityInfo,
  Animated,
  Keyboard,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsWide} from '../../theme';
import {IconButton} from './IconButton';
import {useLayer} from './Overlay';
import {Portal} from './Portal';
import {PINNED_TEXT_SCALE, Text} from './Text';
import {useBackButton} from './useBackButton';
import {useDragToDismiss} from './useDragToDismiss';
import {useIsKeyboardOpen} from './useIsKeyboardOpen';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  children?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** False for content that pads and scrolls itself. */
  scroll?: boolean;
  /** An alert is centred on every screen size. */
  role?: 'dialog' | 'alertdialog';
}

/** Open while it is mounted: from the bottom on phones, centred when wide. */
export function Sheet(props: SheetProps) {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <SheetLayer {...props} />
    </Portal>
  );
}

function takeFocus(view: ComponentRef<typeof View> | null): void {
  if (Platform.OS === 'web') {
    view?.focus();
  } else if (view) {
    AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  }
}

function SheetLayer({
  title,
  subtitle,
  onClose,
  children,
  footer,
  scroll = true,
  role = 'dialog',
}: SheetProps) {
  const isAlert = role === 'alertdialog';
  const isCentred = useIsWide() || isAlert;
  const {isTop, presence} = useLayer();
  const insets = useSafeAreaInsets();
  const isOnHomeBar = !useIsKeyboardOpen() && !isCentred;
  const drag = useDragToDismiss(onClose);
  useBackButton(onClose, isTop);

  const rise = presence.interpolate({
    inputRange: [0, 1],
    outputRange: [isCentred ? 12 : 120, 0],
  });

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, {opacity: presence}]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="scrim"
          onPress={() => onClose()}
          className="flex-1 bg-scrim/50 dark:bg-scrim/70"
        />
      </Animated.View>
      <View
        className={clsx(
          'flex-1 items-center',
          isCentred ? 'justify-center p-6' : 'justify-end',
        )}
        style={[styles.stage, {paddingTop: insets.top + 24}]}>
        <Animated.View
          style={[
            styles.panel,
            isAlert && styles.alert,
            {
              opacity: presence,
              transform: [{translateY: rise}, {translateY: drag.offset}],
            },
          ]}>
          <View
            role={role}
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            className={clsx(
              'shrink overflow-hidden border-line-bold bg-panel',
              isCentred
                ? 'rounded-xl border'
                : '-mx-px rounded-t-xl border-x border-t',
            )}
            style={isOnHomeBar ? {paddingBottom: insets.bottom} : undefined}>
            <View {...(isCentred ? undefined : drag.handlers)} className="pt-2">
              {!isCentred && (
                <View className="h-1 w-9 self-center rounded-full bg-line-bold" />
              )}
              <View className="min-h-11 flex-row items-start pl-4 pr-1.5">
                <View
                  ref={isTop ? takeFocus : undefined}
                  tabIndex={-1}
                  accessible
                  className="flex-1 self-center py-1.5 pr-2.5">
                  <Text
                    role="heading"
                    size="heading"
                    font="semibold"
                    numberOfLines={3}
                    maxFontSizeMultiplier={PINNED_TEXT_SCALE}
                    className="text-left">
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text
                      size="footnote"
                      tone="ink-faint"
                      numberOfLines={2}
                      maxFontSizeMultiplier={PINNED_TEXT_SCALE}
                      className="text-left">
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                {!isAlert && (
                  <IconButton
                    icon="x"
                    label="Close"
                    variant="plain"
                    onPress={onClose}
                  />
                )}
              </View>
            </View>
            {scroll ? (
              <ScrollView
                tabIndex={0}
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                className="grow-0"
                contentContainerClassName="px-4 pb-4 pt-1">
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {footer ? (
              <View className="gap-2 px-4 pb-4 pt-2">{footer}</View>
            ) : null}
          </View>
        </Animated.View>
      </View>
    </>
  );
}

// Animated views take no classes, and no class lets touches pass a box alone.
const styles = StyleSheet.create({
  stage: {pointerEvents: 'box-none'},
  panel: {width: '100%', maxWidth: 520, flexShrink: 1},
  alert: {maxWidth: 400},
});
