import type {FlashListRef} from '@shopify/flash-list';
import {useLayoutEffect, useRef, type RefObject} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';
import type {Entry} from '../../../../domain/project';
import {slotAt, type CardFrame} from './columnModel';
import type {DragStore} from './dragStore';

interface MountedColumn {
  groupKey: string;
  cards: readonly Entry[];
  list: RefObject<FlashListRef<Entry> | null>;
  /** Where on the board the list is. */
  frame: CardFrame;
}

/** Tells the drag which of a column's slots is under the finger. Returns the list's `onScroll`. */
export function useSlotFinder(
  store: DragStore,
  {groupKey, cards, list, frame}: MountedColumn,
) {
  // FlashList's own offset is where it last wanted to scroll, even if it couldn't.
  const scrollY = useRef(0);

  useLayoutEffect(() => {
    const {slotFinders} = store.getState();
    slotFinders.set(groupKey, y => {
      const liftedId = store.getState().lifted?.entry.item.id;
      return slotAt(
        scrollY.current + Math.min(frame.height, Math.max(0, y - frame.y)),
        cards.flatMap((_, index) => list.current?.getLayout(index) ?? []),
        cards.findIndex(({item}) => item.id === liftedId),
      );
    });
    return () => {
      slotFinders.delete(groupKey);
    };
  }, [store, groupKey, cards, list, frame]);

  return ({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) => {
    scrollY.current = nativeEvent.contentOffset.y;
    store.getState().aim();
  };
}
