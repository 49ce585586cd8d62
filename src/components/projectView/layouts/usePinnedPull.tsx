import {cloneElement, useMemo, type ComponentProps} from 'react';
import {View, type ScrollViewProps} from 'react-native';
import Animated from 'react-native-reanimated';
import {Spinner} from '../../common';

/** Makes a view as wide as the window, and holds it there while its list scrolls sideways. */
export type WindowStyle = ComponentProps<typeof Animated.View>['style'];

const ABOVE_THE_LIST = {progressViewOffset: -200};

/**
 * The platform centres a pull's spinner on the list's whole width, often out of sight.
 * For a list that scrolls sideways, this hides it and gives one to lay over the list.
 */
export function usePinnedPull(
  refreshControl: ScrollViewProps['refreshControl'],
  windowStyle: WindowStyle,
) {
  const isPinned = Boolean(windowStyle);
  const pull = useMemo(
    () =>
      refreshControl && isPinned
        ? cloneElement(refreshControl, ABOVE_THE_LIST)
        : refreshControl,
    [refreshControl, isPinned],
  );
  const spinner = isPinned && pull?.props.refreshing && (
    <View className="pointer-events-none absolute">
      <Animated.View style={windowStyle}>
        <View className="mt-3 self-center rounded-full border border-line bg-card p-2">
          <Spinner label="Refreshing" tone="brand-ink" />
        </View>
      </Animated.View>
    </View>
  );
  return {pull, spinner};
}
