import {useEffect, useRef} from 'react';
import type {SideItem} from '../../domain/links/linkTarget';
import {projectSync} from '../../stores/projectItem/sync/projectSync';
import {useRecords} from '../../stores/records/recordStore';
import {loaderOf} from '../../stores/resource';
import {useAccount} from '../../stores/scope';
import {toastsOf} from '../../stores/toastStore';
import {useIsScreenFocused} from '../common';
import {useRouter} from '../layout';

/** Opens the item that a project's link names, once. One without a number has to load first. */
export function useSideItem(
  projectId: string,
  item: SideItem | undefined,
): void {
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
    let hasLeft = false;
    const isAwaited = () => !hasLeft && opened.current !== item;
    const open = () => {
      const params = isAwaited() && paramsNow();
      if (params) {
        opened.current = item;
        openScreen('Item', {...params, projectId});
      }
    };
    async function reportIfMissing() {
      // A cache that counts as fresh can still be older than the link.
      for (const reason of ['open', 'changed'] as const) {
        if (isAwaited()) {
          await loaderOf(account, projectSync, projectId).load(reason);
        }
      }
      if (isAwaited()) {
        opened.current = item;
        toastsOf(account).show({message: 'The link’s item wasn’t found'});
      }
    }
    open();
    const unsubscribe = records.subscribe(open);
    reportIfMissing();
    return () => {
      hasLeft = true;
      unsubscribe();
    };
  }, [account, projectId, item, isFocused, openScreen]);
}
