import {useEffect, useRef} from 'react';
import type {SideItem} from '../../domain/links/linkTarget';
import {useRecords} from '../../stores/records/recordStore';
import {useAccount} from '../../stores/scope';
import {useIsScreenFocused} from '../common';
import {useRouter} from '../layout';

/** Opens the item that a project's link names, once. One without a number has to load first. */
export function useSideItem(item: SideItem | undefined): void {
  const account = useAccount();
  const {openScreen} = useRouter();
  const isFocused = useIsScreenFocused();
  const opened = useRef<SideItem>(undefined);

  useEffect(() => {
    if (!item || !isFocused) {
      return;
    }
    const records = useRecords.of(account);
    const paramsNow = () => {
      if ('number' in item) {
        return item;
      }
      const contentId = [...records.getState().items.values()].find(
        ({databaseId}) => databaseId === item.databaseId,
      )?.contentId;
      return contentId ? {contentId} : undefined;
    };
    const open = () => {
      const params = opened.current !== item && paramsNow();
      if (params) {
        opened.current = item;
        openScreen('Item', params);
      }
    };
    open();
    return records.subscribe(open);
  }, [account, item, isFocused, openScreen]);
}
