import {useLayoutEffect, useRef} from 'react';
import type {Group} from '../../../../domain/projectView/grouping';
import type {CardFrame} from './columnModel';
import type {DragStore, Slot} from './dragStore';

/**
 * Tells the drag which slot of a list's columns is under the finger, given where
 * on the board that list is. Tell the returned function how far the list has scrolled.
 */
export function useSlotFinder(
  store: DragStore,
  columns: readonly Group[],
  frame: CardFrame,
  slotInList: (y: number, groupKey: string) => Slot,
) {
  // FlashList's own offset is where it last wanted to scroll, even if it couldn't.
  const scrollY = useRef(0);

  useLayoutEffect(() => {
    const {slotFinders} = store.getState();
    const inList = (y: number) =>
      scrollY.current + Math.min(frame.height, Math.max(0, y - frame.y));
    columns.forEach(({key}) =>
      slotFinders.set(key, y => slotInList(inList(y), key)),
    );
    return () => columns.forEach(({key}) => slotFinders.delete(key));
  });

  return (offset: number) => {
    scrollY.current = offset;
    store.getState().aim();
  };
}
