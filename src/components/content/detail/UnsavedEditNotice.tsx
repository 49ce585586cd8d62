import {useUnsavedEdit} from '../../../stores/content/unsavedEdits';
import {Notice, useIsScreenFocused} from '../../common';
import {useRouter} from '../../layout';

/** Leads to the editor also when Edit is disabled, since the text can be read and copied there. */
export function UnsavedEditNotice({contentId}: {contentId: string}) {
  const {openScreen} = useRouter();
  const unsavedEdit = useUnsavedEdit(contentId);
  // Under the open editor, it would be announced at the first keystroke.
  return useIsScreenFocused() && unsavedEdit ? (
    <Notice
      tone="caution"
      title="You have unsaved text for this item"
      action={{
        label: 'Continue',
        onPress: () => openScreen('Editor', {mode: 'edit', contentId}),
      }}
      className="mb-3"
    />
  ) : null;
}
