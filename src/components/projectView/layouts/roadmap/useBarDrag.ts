import {useEffect, useMemo, useRef} from 'react';
import {
  GestureStateManager,
  PointerType,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {monotonicNow} from '../../../../domain/clock';
import {
  movableEndsOf,
  planShift,
  type Grip,
} from '../../../../domain/roadmap/shift';
import {announceLostDrag} from '../../../../stores/projectView/lostDrag';
import {saveDates} from '../../../../stores/roadmap/dateEdits';
import {useAccount, useServices} from '../../../../stores/scope';
import {useLatest} from '../../../common';
import {HOLD_MS} from '../../card/useEntryPress';
import {AT_REST, type BarModel} from './barDrag';
import {useRoadmap} from './roadmapContext';

/** How far beyond its ends a bar takes touches. */
export const REACH = 22;
/** The least that a short bar keeps between its ends, to be moved whole by. */
const MIN_MIDDLE = 24;
/** A finger that strays less than this has only held the bar. */
const SLOP = 5;
/** A mouse's drag ends in a click. */
const CLICK_AFTER_DROP_MS = 200;

const NO_GRIPS = {start: -Infinity, target: Infinity};

/** A touch before `start` takes a bar's start, and one past `target` its other end. */
function gripLimitsOf({entry, fields, extent}: BarModel) {
  const width = extent.width + 2 * REACH;
  const zone = Math.min(2 * REACH, width / 3, (width - MIN_MIDDLE) / 2);
  const ends = movableEndsOf(entry.item, fields);
  return {
    start: ends.includes('start') ? zone : NO_GRIPS.start,
    target: ends.includes('target') ? width - zone : NO_GRIPS.target,
  };
}

function gripAt(x: number, {start, target}: typeof NO_GRIPS): Grip {
  'worklet';
  if (x < start) {
    return 'start';
  }
  return x > target ? 'target' : 'whole';
}

/**
 * A finger holds a bar to lift it, so that a swipe over one still scrolls.
 * A mouse needs no hold, and nor do the grips of the open item's bar.
 */
export function useBarDrag(
  model: BarModel,
  {enabled, isOpen}: {enabled: boolean; isOpen: boolean},
) {
  const account = useAccount();
  const {haptics} = useServices();
  const {drag: store, scroll, timeline, editDates} = useRoadmap();
  const touch = useSharedValue({x: 0, absoluteX: 0});
  const travel = useSharedValue(0);
  const {offset} = scroll;
  const {dayWidth} = timeline;
  const droppedAt = useRef(-Infinity);
  const touchedId = useRef<string>(undefined);
  const latest = useLatest(model);
  const itemId = model.entry.item.id;
  const {start, target} = isOpen ? gripLimitsOf(model) : NO_GRIPS;

  // A refresh may take the row away from under the finger.
  useEffect(
    () => () => {
      const {lift} = store.getState();
      if (lift?.entry.item.id === itemId) {
        store.setState(AT_REST);
        announceLostDrag(account, lift.entry);
      }
    },
    [account, store, itemId],
  );

  const config = useMemo<PanGestureConfig>(() => {
    function noteTouch() {
      touchedId.current = latest.current.entry.item.id;
      // The press that follows is this touch's, however soon after a drop.
      droppedAt.current = -Infinity;
    }

    function pickUp(x: number, scrolled: number) {
      const bar = latest.current;
      // The row may have been recycled during the hold.
      if (bar.entry.item.id !== touchedId.current) {
        return;
      }
      const fingerX = bar.extent.left - REACH + x - scrolled;
      haptics.play('lift');
      store.setState({
        lift: {
          ...bar,
          grip: gripAt(x, gripLimitsOf(bar)),
          fingerX,
          offset: scrolled,
        },
      });
    }

    function drop(travelled: number, scrolled: number, isCancelled: boolean) {
      const {lift} = store.getState();
      if (lift?.entry.item.id !== latest.current.entry.item.id) {
        return;
      }
      store.setState(AT_REST);
      droppedAt.current = monotonicNow();
      if (isCancelled) {
        return;
      }
      const {entry, fields, grip} = lift;
      const distance = travelled + scrolled - lift.offset;
      if (Math.abs(distance) < SLOP) {
        editDates(entry.item.id);
      } else {
        const days = Math.round(distance / dayWidth);
        haptics.play('drop');
        saveDates(account, planShift(entry, fields, days, grip));
      }
    }

    return {
      enabled,
      maxPointers: 1,
      activateAfterLongPress: HOLD_MS,
      onBegin: ({x, absoluteX, pointerType, handlerTag}) => {
        'worklet';
        touch.set({x, absoluteX});
        scheduleOnRN(noteTouch);
        if (
          pointerType === PointerType.MOUSE ||
          gripAt(x, {start, target}) !== 'whole'
        ) {
          GestureStateManager.activate(handlerTag);
        }
      },
      // Not `translationX`, which leaves out the way up to activation.
      onActivate: ({absoluteX}) => {
        'worklet';
        travel.set(absoluteX - touch.get().absoluteX);
        scheduleOnRN(pickUp, touch.get().x, offset.get());
      },
      onUpdate: ({absoluteX}) => {
        'worklet';
        travel.set(absoluteX - touch.get().absoluteX);
      },
      onDeactivate: ({canceled}) => {
        'worklet';
        scheduleOnRN(drop, travel.get(), offset.get(), canceled);
      },
    };
  }, [
    account,
    dayWidth,
    editDates,
    enabled,
    haptics,
    latest,
    offset,
    start,
    target,
    store,
    touch,
    travel,
  ]);

  return {
    gesture: usePanGesture(config),
    travel,
    wasJustDropped: () =>
      monotonicNow() - droppedAt.current < CLICK_AFTER_DROP_MS,
  };
}
