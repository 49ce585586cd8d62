import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useEffectEvent, useRef, type RefObject} from 'react';

/** How long the rows above may still be loading, and so pushing it away. */
const SETTLING_MS = 3_000;

/** Scrolls to the row that a link names, once it has an index. Gives props for the list. */
export function useLinkedRow<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  index: number,
) {
  const isFound = index >= 0;
  const isHeld = useRef(true);
  const release = () => (isHeld.current = false);
  function scroll() {
    if (isFound && isHeld.current) {
      list.current?.scrollToIndex({index, animated: false});
    }
  }

  const onMoved = useEffectEvent(scroll);
  useEffect(() => onMoved(), [index]);
  useEffect(() => {
    const timer = isFound ? setTimeout(release, SETTLING_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isFound]);

  return {onContentSizeChange: scroll, onScrollBeginDrag: release};
}
