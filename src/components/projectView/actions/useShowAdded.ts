import {useEffect, useState} from 'react';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useAccount} from '../../../stores/scope';
import {toastsOf} from '../../../stores/toastStore';
import {useRouter} from '../../layout';

/** Gives the function that reveals a new draft, or says that the filter hides it. */
export function useShowAdded(
  {entries, matches}: ItemView,
  reveal: (itemId: string) => void,
): (itemId: string) => void {
  const account = useAccount();
  const {openScreen} = useRouter();
  const [addedId, setAddedId] = useState<string>();

  // In an effect, since only the next render has filtered the draft with all its values.
  useEffect(() => {
    const added = addedId && entries.find(({item}) => item.id === addedId);
    if (!added) {
      return;
    }
    setAddedId(undefined);
    const {content, project} = added;
    if (matches.includes(added) || !content) {
      reveal(addedId);
      return;
    }
    toastsOf(account).show({
      message: 'Added, but the filter hides it',
      detail: content.title,
      slot: 'hiddenDraft',
      action: {
        label: 'Open',
        run: () =>
          openScreen('Item', {contentId: content.id, projectId: project.id}),
      },
    });
  }, [addedId, entries, matches, reveal, account, openScreen]);

  return setAddedId;
}
