import {useEffect, useMemo, useState} from 'react';
import {
  inEarlierOrder,
  inNewOrder,
  type ListedItem,
} from '../../domain/navigation/stepping';
import type {ItemParams, ListRow} from '../../domain/routes';
import {defineStore} from '../scope';

type ReadList = () => readonly ListedItem[];

interface Offer {
  read: ReadList;
  /** Changes when the person puts the list in another order. */
  arrangement?: string;
}

interface ItemLists {
  lists: Record<string, Offer | undefined>;
  offer(list: string, offered: Offer | undefined): void;
}

const useItemLists = defineStore<ItemLists>(() => set => ({
  lists: {},
  offer: (list, offered) =>
    set(({lists}) => ({lists: {...lists, [list]: offered}})),
}));

/** Lets an item opened from this list step through it. `read` runs only while one is open. */
export function useItemList(
  list: string,
  read: ReadList,
  arrangement?: string,
): void {
  const offer = useItemLists(state => state.offer);
  useEffect(() => {
    offer(list, {read, arrangement});
    return () => offer(list, undefined);
  }, [offer, list, read, arrangement]);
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
  const {read, arrangement} =
    useItemLists(({lists}) => row && lists[row.list]) ?? {};
  const present = useMemo(() => read?.() ?? [], [read]);
  const key = row?.key;
  const [held, setHeld] = useState({present, key, arrangement, order: present});
  if (held.present !== present || held.key !== key) {
    const reorder =
      held.arrangement === arrangement ? inEarlierOrder : inNewOrder;
    setHeld({
      present,
      key,
      arrangement,
      order: reorder(held.order, present, key),
    });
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
