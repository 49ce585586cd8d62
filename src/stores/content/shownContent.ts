import {useEffect, useState} from 'react';
import type {Content} from '../../domain/content';
import {useDraftHome} from '../projectItem/memberEntries';
import {useContent, useItem} from '../records/recordStore';
import {restoreRecords} from '../resource';
import {useAccount} from '../scope';

/**
 * What to show for an id, from memory or else the cache. A draft that becomes
 * an issue, here or elsewhere, gets a new id, which its item leads to.
 */
export function useShownContent(openedId: string | undefined): {
  contentId?: string;
  content?: Content;
  /** The draft was archived or deleted since it was opened. */
  isDraftGone: boolean;
} {
  const account = useAccount();
  const [draftItemId, setDraftItemId] = useState<string>();
  const holderId = useDraftHome(useContent(openedId))?.id;
  if (holderId && !draftItemId) {
    setDraftItemId(holderId);
  }
  useEffect(() => {
    restoreRecords(account, {contentIds: openedId ? [openedId] : []});
  }, [account, openedId]);

  const draftItem = useItem(draftItemId);
  const contentId = draftItem?.contentId ?? openedId;
  return {
    contentId,
    content: useContent(contentId),
    isDraftGone: draftItem?.archived ?? draftItemId !== undefined,
  };
}
