import type {FlashListRef} from '@shopify/flash-list';
import {useCallback, useEffect, useState, type RefObject} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {revealRow} from '../../layout';
import type {DetailRow} from './useItemDetail';

/** While titles are entered, the end of the sub-issues stays in sight as they grow and the keyboard rises. */
export function useAddingSubIssues(
  list: RefObject<FlashListRef<DetailRow> | null>,
  rows: DetailRow[],
) {
  const [isOn, setIsOn] = useState(false);
  const [listHeight, setListHeight] = useState(0);
  const endIndex = rows.findIndex(
    ({type}) => type === 'newSubIssues' || type === 'relationButtons',
  );
  const end = rows[endIndex];
  const keptTitles = end?.type === 'newSubIssues' ? end.keptTitles : 0;
  useEffect(() => {
    if (isOn && list.current && endIndex >= 0) {
      revealRow(list.current, endIndex);
    }
  }, [isOn, list, endIndex, keptTitles, listHeight]);
  return {
    isOn,
    start: useCallback(() => setIsOn(true), []),
    stop: () => setIsOn(false),
    onListLayout: ({nativeEvent}: LayoutChangeEvent) =>
      isOn && setListHeight(nativeEvent.layout.height),
  };
}
