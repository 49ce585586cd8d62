import {
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ComponentRef,
} from 'react';
import type {ScrollView} from 'react-native';
import {
  useAnimatedRef,
  useAnimatedStyle,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';
import {createStore} from 'zustand';
import {TODAY_X} from '../../../../domain/roadmap/timeline';

/** How far into the timeline's window a day that is scrolled to stands. */
const FOCUS_SHARE = 0.3;

/**
 * The timeline's sideways scrolling. It opens on today, returns there when
 * `todayRequests` changes, and keeps its day as the zoom or the room changes.
 */
export function useTimelineScroll(
  dayWidth: number,
  room: number,
  todayRequests = 0,
) {
  const lead = Math.round(room * FOCUS_SHARE);
  const [start] = useState({x: TODAY_X - lead, y: 0});
  const scroller = useAnimatedRef<ComponentRef<typeof ScrollView>>();
  const offset = useScrollOffset(scroller, useSharedValue(start.x));
  const pinned = useAnimatedStyle(() => ({
    transform: [{translateX: offset.value}],
  }));
  const [position] = useState(() => createStore(() => ({left: start.x})));
  const daysFromToday = useRef(0);

  useLayoutEffect(() => {
    daysFromToday.current = 0;
  }, [todayRequests]);
  useLayoutEffect(() => {
    const x = TODAY_X + daysFromToday.current * dayWidth - lead;
    scroller.current?.scrollTo({x, animated: false});
  }, [scroller, dayWidth, lead, todayRequests]);

  return useMemo(
    () => ({
      scroller,
      start,
      /** On the UI thread. */
      offset,
      /** The same for components, each of which selects only what it draws by. */
      position,
      /** Holds a view at the left edge. */
      pinned,
      onScroll(left: number) {
        daysFromToday.current = (left + lead - TODAY_X) / dayWidth;
        position.setState({left});
      },
      reveal: (x: number) =>
        scroller.current?.scrollTo({x: x - lead, animated: false}),
    }),
    [scroller, start, offset, position, pinned, lead, dayWidth],
  );
}

export type TimelineScroll = ReturnType<typeof useTimelineScroll>;
