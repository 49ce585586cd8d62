import type {FlashListRef} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  type RefObject,
} from 'react';
import {monotonicNow} from '../../domain/clock';

/** How long the rows above may still be loading, and so pushing it away. */
const SETTLING_MS = 3_000;

/**
 * Scrolls to the row that a link names, once it has an index, or to the end on request.
 * Either is held in view while images above it load. Gives props for the list.
 */
export function useLinkedRow<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  index: number,
) {
  const isFound = index >= 0;
  const held = useRef<{target: 'row' | 'end'; until: number}>({
    target: 'row',
    until: Infinity,
  });
  function scroll() {
    const {target, until} = held.current;
    if (monotonicNow() > until) {
      return;
    }
    if (target === 'end') {
      list.current?.scrollToEnd({animated: false});
    } else if (isFound) {
      list.current?.scrollToIndex({index, animated: false});
    }
  }

  const onMoved = useEffectEvent(scroll);
  useEffect(() => onMoved(), [index]);
  useEffect(() => {
    if (isFound && held.current.until === Infinity) {
      held.current.until = monotonicNow() + SETTLING_MS;
    }
  }, [isFound]);

  return {
    onContentSizeChange: scroll,
    onScrollBeginDrag: () => (held.current.until = -Infinity),
    scrollToEnd: useCallback(() => {
      held.current = {target: 'end', until: monotonicNow() + SETTLING_MS};
      list.current?.scrollToEnd({animated: false});
    }, [list]),
  };
}
