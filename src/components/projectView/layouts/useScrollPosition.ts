import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type RefObject} from 'react';
import type {ItemView} from '../../../stores/projectView/itemView';

interface Place<Row> {
  view: Pick<ItemView, 'state'>;
  rows: readonly Row[];
  keyOf(row: Row): string;
  revealedId?: string;
}

/** How far down the window a revealed row stands. */
const VIEW_POSITION = 0.8;

function reveal<Row>(list: FlashListRef<Row>, index: number) {
  const {y = 0, height = 0} = list.getLayout(index) ?? {};
  // Asked to scroll above its top, FlashList believes that it did, and draws too few rows.
  if (y + height <= list.getWindowSize().height) {
    list.scrollToTop({animated: false});
  } else {
    list.scrollToIndex({index, viewPosition: VIEW_POSITION, animated: false});
  }
}

/** Scrolls a list to its top when it answers a new question, and to an item just added. */
export function useScrollPosition<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  {view, rows, keyOf, revealedId}: Place<Row>,
): void {
  const {filter, grouping, sort, githubViewId} = view.state;
  useEffect(() => {
    list.current?.scrollToTop({animated: false});
  }, [list, filter, grouping, sort, githubViewId]);

  const lastRevealed = useRef(revealedId);
  useEffect(() => {
    const index =
      revealedId === lastRevealed.current
        ? -1
        : rows.findIndex(row => keyOf(row) === revealedId);
    if (index >= 0 && list.current) {
      lastRevealed.current = revealedId;
      reveal(list.current, index);
    }
  }, [list, rows, keyOf, revealedId]);
}
