import clsx from 'clsx';
import {useDeferredValue, useLayoutEffect, type ReactNode} from 'react';
import {Animated, Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsWide} from '../../theme';
import {AccessoryHost} from './keyboard/Accessory';
import {FormScrollView} from './keyboard/FormScrollView';
import {useFreeHeight, useIsCramped} from './keyboard/useKeyboard';
import {useLayer} from './Overlay';
import {Portal} from './Portal';
import {Pressable} from './Pressable';
import {SheetHeader} from './SheetHeader';
import {useBackButton} from './useBackButton';
import {useDragToDismiss} from './useDragToDismiss';

const MARGIN = 24;
const MIN_HEIGHT_FOR_MARGIN = 420;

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

/**
 * Open while it is mounted: from the bottom on phones, centred when wide. Where the
 * keyboard leaves only a strip, the title, content and footer stand side by side.
 */
export function Sheet(props: SheetProps) {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <SheetLayer {...props} />
    </Portal>
  );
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
  const isCramped = useIsCramped() && !isAlert;
  const isCentred = (useIsWide() && !isCramped) || isAlert;
  const isDraggable = !isCentred && !isCramped;
  const {isTop, presence} = useLayer();
  const insets = useSafeAreaInsets();
  const margin = useFreeHeight() < MIN_HEIGHT_FOR_MARGIN ? 0 : MARGIN;
  const drag = useDragToDismiss(onClose);
  useBackButton(onClose, isTop);
  // The tap's task finds what the sheet offers. React then draws it in slices, and it fades in.
  const isDrawn = useDeferredValue(true, false);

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
          isCentred ? 'justify-center px-6' : 'justify-end',
        )}
        style={[
          styles.stage,
          {paddingTop: insets.top + margin},
          isCentred && {paddingBottom: insets.bottom + margin},
        ]}>
        <Animated.View
          style={[
            isCramped ? styles.strip : styles.panel,
            isAlert && styles.alert,
            {
              opacity: presence,
              transform: [{translateY: rise}, {translateY: drag.offset}],
            },
          ]}>
          {isDrawn && (
            <View
              role={role}
              aria-modal
              aria-label={title}
              onAccessibilityEscape={onClose}
              className={clsx(
                'shrink overflow-hidden border-line-bold bg-panel',
                isCramped && 'grow',
                isCentred && 'rounded-xl border',
                isDraggable && '-mx-px rounded-t-xl border-x border-t',
              )}
              style={[
                !isCentred && {paddingBottom: insets.bottom},
                isCramped && {
                  paddingLeft: insets.left,
                  paddingRight: insets.right,
                },
              ]}>
              <AccessoryHost>
                <View className={isCramped ? 'flex-1 flex-row' : 'shrink'}>
                  <View
                    {...(isDraggable && drag.handlers)}
                    className={isCramped ? 'w-1/4 pt-1' : 'pt-2'}>
                    {isDraggable && (
                      <View className="h-1 w-9 self-center rounded-full bg-line-bold" />
                    )}
                    <SheetHeader
                      title={title}
                      subtitle={subtitle}
                      isBeside={isCramped}
                      onClose={isAlert ? undefined : onClose}
                    />
                  </View>
                  <View className={isCramped ? 'flex-1 pt-1' : 'shrink'}>
                    {scroll ? (
                      <FormScrollView
                        alwaysBounceVertical={false}
                        className="grow-0"
                        contentClassName="px-4 pb-4 pt-1">
                        {children}
                      </FormScrollView>
                    ) : (
                      children
                    )}
                  </View>
                  {footer ? (
                    <ScrollView
                      scrollEnabled={isCramped}
                      alwaysBounceVertical={false}
                      keyboardShouldPersistTaps="handled"
                      className={clsx('shrink-0 grow-0', isCramped && 'w-1/4')}>
                      <View
                        className={clsx(
                          'gap-2 pr-4 pt-2',
                          isCramped ? 'pb-2' : 'pb-4 pl-4',
                        )}>
                        {footer}
                      </View>
                    </ScrollView>
                  ) : null}
                </View>
              </AccessoryHost>
            </View>
          )}
        </Animated.View>
      </View>
    </>
  );
}

// Animated views take no classes, and no class lets touches pass a box alone.
const styles = StyleSheet.create({
  stage: {pointerEvents: 'box-none'},
  panel: {width: '100%', maxWidth: 520, flexShrink: 1},
  strip: {width: '100%', flex: 1},
  alert: {maxWidth: 400},
});
