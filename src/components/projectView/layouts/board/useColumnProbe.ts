import type {FlashListRef} from '@shopify/flash-list';
import {useLayoutEffect, type RefObject} from 'react';
import type {Entry} from '../../../../domain/project';
import {slotAt, type CardFrame} from './columnModel';
import type {DragStore} from './dragStore';

function framesInView(
  list: FlashListRef<Entry>,
  top: number,
  count: number,
): CardFrame[] {
  const {startIndex, endIndex} = list.computeVisibleIndices();
  const origin =
    top + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  const frames: CardFrame[] = [];
  for (
    let index = Math.max(0, startIndex);
    index <= Math.min(endIndex, count - 1);
    index += 1
  ) {
    const {y = 0, height = 0} = list.getLayout(index) ?? {};
    frames.push({index, y: origin + y, height});
  }
  return frames;
}

interface ProbedColumn {
  groupKey: string;
  cards: readonly Entry[];
  list: RefObject<FlashListRef<Entry> | null>;
  /** Where on the board the list begins. */
  top: number;
}

/** Tells the drag where a column's cards are, from the layouts that its list already has. */
export function useColumnProbe(
  store: DragStore,
  {groupKey, cards, list, top}: ProbedColumn,
): void {
  useLayoutEffect(() => {
    const {probes} = store.getState();
    const frames = () =>
      list.current && cards.length > 0
        ? framesInView(list.current, top, cards.length)
        : [];

    probes.set(groupKey, {
      cardAt(y) {
        const frame = frames().find(it => it.y <= y && y < it.y + it.height);
        const entry = frame && cards[frame.index];
        return entry && y >= top
          ? {entry, index: frame.index, top: frame.y}
          : undefined;
      },
      slotAt(y) {
        const liftedId = store.getState().lifted?.entry.item.id;
        return slotAt(
          y,
          frames(),
          cards.findIndex(({item}) => item.id === liftedId),
        );
      },
    });
    return () => {
      probes.delete(groupKey);
    };
  }, [store, groupKey, cards, list, top]);
}
