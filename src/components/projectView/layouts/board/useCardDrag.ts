import {useLayoutEffect, useMemo, useState} from 'react';
import {
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useLatest} from '../../../common';
import {HOLD_MS} from '../../card/useEntryPress';
import {
  createDragStore,
  type DragSetting,
  type DragStore,
  type Point,
} from './dragStore';

/** Just after a card counts as held, so that letting go of it is never a tap. */
const LIFT_MS = HOLD_MS + 60;
/** A finger that strays less than this has only held the card. */
const SLOP = 8;

export interface CardDrag {
  store: DragStore;
  /** The finger, on the UI thread. */
  pointer: SharedValue<Point>;
}

/** One gesture for the whole board, so that a card needs none of its own. */
export function useCardDrag(
  setting: DragSetting,
  {enabled, hitSlop}: Pick<PanGestureConfig, 'enabled' | 'hitSlop'>,
) {
  const latest = useLatest(setting);
  const [store] = useState(() => createDragStore(() => latest.current));
  const {lift, aim, follow, release} = store.getState();
  useLayoutEffect(follow, [follow, setting.view]);
  const pointer = useSharedValue<Point>({x: 0, y: 0});
  const hasMoved = useSharedValue(false);

  const gesture = usePanGesture({
    enabled,
    hitSlop,
    activateAfterLongPress: LIFT_MS,
    maxPointers: 1,
    onActivate: ({x, y}) => {
      'worklet';
      pointer.set({x, y});
      hasMoved.set(false);
      scheduleOnRN(lift);
    },
    onUpdate: ({x, y, translationX, translationY}) => {
      'worklet';
      pointer.set({x, y});
      if (hasMoved.get() || Math.hypot(translationX, translationY) > SLOP) {
        hasMoved.set(true);
        scheduleOnRN(aim, {x, y});
      }
    },
    onDeactivate: ({canceled}) => {
      'worklet';
      const ending = hasMoved.get() ? 'dropped' : 'held';
      scheduleOnRN(release, canceled ? 'cancelled' : ending);
    },
  });

  const drag = useMemo<CardDrag>(() => ({store, pointer}), [store, pointer]);
  return {gesture, drag};
}
