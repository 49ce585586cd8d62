import {useEffect, useMemo, useState} from 'react';
import {
  inEarlierOrder,
  type ListedItem,
} from '../../domain/navigation/stepping';
import type {ItemParams, ListRow} from '../../domain/routes';
import {defineStore} from '../scope';

type ReadList = () => readonly ListedItem[];

interface ItemLists {
  lists: Record<string, ReadList | undefined>;
  offer(list: string, read: ReadList | undefined): void;
}

const useItemLists = defineStore<ItemLists>(() => set => ({
  lists: {},
  offer: (list, read) => set(({lists}) => ({lists: {...lists, [list]: read}})),
}));

/** Lets an item opened from this list step through it. `read` runs only while one is open. */
export function useItemList(list: string, read: ReadList): void {
  const offer = useItemLists(state => state.offer);
  useEffect(() => {
    offer(list, read);
    return () => offer(list, undefined);
  }, [offer, list, read]);
}

export const itemParamsOf = (
  list: string,
  {key, ...item}: ListedItem,
): ItemParams => ({...item, row: {list, key}});

export interface Steps {
  /** Counted from 1. */
  position: number;
  count: number;
  previous?: ItemParams;
  next?: ItemParams;
}

/** Where a row stands in its list. Undefined if there is nowhere to step. */
export function useSteps(row: ListRow | undefined): Steps | undefined {
  const read = useItemLists(({lists}) => row && lists[row.list]);
  const present = useMemo(() => read?.() ?? [], [read]);
  const key = row?.key;
  const [held, setHeld] = useState({present, key, order: present});
  if (held.present !== present || held.key !== key) {
    setHeld({present, key, order: inEarlierOrder(held.order, present, key)});
  }

  const {order} = held;
  return useMemo(() => {
    const index = order.findIndex(item => item.key === row?.key);
    if (!row || index < 0 || order.length < 2) {
      return undefined;
    }
    const [previous, next] = [order[index - 1], order[index + 1]].map(
      item => item && itemParamsOf(row.list, item),
    );
    return {position: index + 1, count: order.length, previous, next};
  }, [order, row]);
}
