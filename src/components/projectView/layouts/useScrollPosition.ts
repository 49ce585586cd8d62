import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type RefObject} from 'react';
import type {ViewState} from '../../../stores/projectView/viewStateStore';
import {revealRow} from '../../layout';

interface Place<Row> {
  state: ViewState;
  rows: readonly Row[];
  keyOf(row: Row): string;
  revealedId?: string;
}

/** The ids that a view notes for its names, such as a shown field's, are no part of it. */
function questionOf(state: ViewState): string {
  const {grouping, swimlanes, sort, githubViewId} = state;
  const filter = {...state.filter, idsByName: undefined};
  return JSON.stringify([filter, grouping, swimlanes, sort, githubViewId]);
}

/** Scrolls a list to its top when it answers a new question, and to an item just added or stepped to. */
export function useScrollPosition<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  {state, rows, keyOf, revealedId}: Place<Row>,
): void {
  const question = questionOf(state);
  useEffect(() => {
    list.current?.scrollToTop({animated: false});
  }, [list, question]);

  const lastRevealed = useRef(revealedId);
  useEffect(() => {
    const index =
      revealedId === lastRevealed.current
        ? -1
        : rows.findIndex(row => keyOf(row) === revealedId);
    if (index >= 0 && list.current) {
      lastRevealed.current = revealedId;
      revealRow(list.current, index);
    }
  }, [list, rows, keyOf, revealedId]);
}
