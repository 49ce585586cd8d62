import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useStore} from 'zustand';
import {movableEndsOf, planShift} from '../../../../domain/roadmap/shift';
import {spanText} from '../../../../domain/roadmap/span';
import {extentOf} from '../../../../domain/roadmap/timeline';
import {EdgeScroller} from '../board/EdgeScroller';
import {BarFace} from './BarFace';
import {useRoadmap} from './roadmapContext';
import type {Lift} from './barDrag';

/** Puts most of the zones that scroll outside the timeline's window, which is narrow on a phone. */
const EDGE_OUTSET = 32;

interface LiftedBarProps {
  lift: Lift;
  /** How far the finger has gone sideways. */
  travel: SharedValue<number>;
  label: string;
}

/** Follows the finger on the UI thread, and names the dates that a drop would give. */
export function LiftedBar({lift, travel, label}: LiftedBarProps) {
  const {entry, fields, grip, extent, fingerX, offset: firstOffset} = lift;
  const {timeline, scroll, drag, width, titleWidth} = useRoadmap();
  const {dayWidth, today} = timeline;
  const {offset, scroller} = scroll;
  const plan = useStore(drag, state => state.plan);

  const distance = useDerivedValue(
    () => travel.value + offset.value - firstOffset,
  );
  const pointer = useDerivedValue(() => ({x: fingerX + travel.value, y: 0}));
  const place = useAnimatedStyle(() => {
    const slack = extent.width - dayWidth;
    const start = {
      whole: distance.value,
      start: Math.min(distance.value, slack),
      target: 0,
    }[grip];
    const growth = {
      whole: 0,
      start: -start,
      target: Math.max(distance.value, -slack),
    }[grip];
    return {
      left: titleWidth + extent.left + start,
      width: extent.width + growth,
    };
  });

  const aim = useCallback(
    (days: number) => {
      if (drag.getState().lift) {
        drag.setState({plan: planShift(entry, fields, days, grip)});
      }
    },
    [drag, entry, fields, grip],
  );
  useAnimatedReaction(
    () => Math.round(distance.value / dayWidth),
    (days, before) => {
      if (days !== (before ?? 0)) {
        scheduleOnRN(aim, days);
      }
    },
  );

  const after = plan?.after;
  return (
    <Animated.View testID="lifted-bar" style={[styles.lifted, place]}>
      <BarFace
        entry={entry}
        width={(after ? extentOf(timeline, after) : extent).width}
        label={after ? spanText(after, today) : label}
        grips={grip === 'whole' ? movableEndsOf(entry.item, fields) : [grip]}
      />
      {plan && (
        <EdgeScroller
          scroller={scroller}
          offset={offset}
          pointer={pointer}
          axis="x"
          start={-EDGE_OUTSET}
          end={width - titleWidth + EDGE_OUTSET}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lifted: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
