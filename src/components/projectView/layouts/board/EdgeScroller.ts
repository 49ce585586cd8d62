import {useCallback} from 'react';
import {
  scrollTo,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import type {Point} from './dragStore';

/** How far from an edge a finger starts to scroll. */
const EDGE = 56;
/** In points a millisecond. */
const TOP_SPEED = 1.1;
const MAX_FRAME_MS = 50;
const PAGE_TURN_MS = 600;

/** From -1 at or before the start, through 0 in the middle, to 1 at or past the end. */
function pullAt(position: number, start: number, end: number): number {
  'worklet';
  const depth = (distance: number) =>
    Math.min(1, Math.max(0, 1 - distance / EDGE));
  return depth(end - position) - depth(position - start);
}

interface Scrollable {
  getScrollableNode(): unknown;
}

interface EdgeScrollerProps<Scroller extends Scrollable> {
  scroller: AnimatedRef<Scroller>;
  offset: SharedValue<number>;
  pointer: SharedValue<Point>;
  axis: keyof Point;
  /** The scroller's edges on that axis. */
  start: number;
  end: number;
  /** Given, the scroller turns a page at a time instead of gliding. */
  pageSize?: number;
}

/** While mounted, scrolls on the UI thread toward the edge that the finger is near. */
export function EdgeScroller<Scroller extends Scrollable>({
  scroller,
  offset,
  pointer,
  axis,
  start,
  end,
  pageSize,
}: EdgeScrollerProps<Scroller>) {
  const waited = useSharedValue(0);
  useFrameCallback(
    useCallback(
      ({timeSincePreviousFrame}: FrameInfo) => {
        'worklet';
        const pull = pullAt(pointer.get()[axis], start, end);
        const elapsed = Math.min(MAX_FRAME_MS, timeSincePreviousFrame ?? 0);
        waited.set(pull === 0 ? 0 : waited.get() + elapsed);
        if (pageSize && waited.get() > PAGE_TURN_MS) {
          waited.set(0);
          const page = Math.round(offset.get() / pageSize) + Math.sign(pull);
          scrollTo(scroller, Math.max(0, page * pageSize), 0, true);
        } else if (!pageSize && pull !== 0) {
          const next = Math.max(0, offset.get() + pull * TOP_SPEED * elapsed);
          scrollTo(
            scroller,
            axis === 'x' ? next : 0,
            axis === 'y' ? next : 0,
            false,
          );
        }
      },
      [axis, end, offset, pageSize, pointer, scroller, start, waited],
    ),
  );
  return null;
}
