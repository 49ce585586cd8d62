import {useState} from 'react';
import {referenceOf, type Content} from '../../../domain/content';
import type {Detail} from '../../../domain/content/detail';
import {isSameText, type ItemText} from '../../../domain/content/itemText';
import {asUnsavedEdit, unsavedEditKey} from '../../../domain/content/unsaved';
import {useContentDisabledReason} from '../../../stores/content/disabledReasons';
import {saveEdit} from '../../../stores/content/textEdits';
import {useIsPending} from '../../../stores/edit/editStore';
import {useAccount} from '../../../stores/scope';
import {useUnsentText} from '../../../stores/unsentTextStore';
import {useRouter} from '../../layout';
import {ConflictDialog} from './ConflictDialog';
import {EditorFrame} from './EditorFrame';
import {EditorNotices} from './EditorNotices';
import {useSaving} from './useSaving';

export function EditItemForm({
  content,
  detail,
}: {
  content: Content;
  detail: Detail;
}) {
  const {goBack} = useRouter();
  const key = unsavedEditKey(content.id);
  const account = useAccount();
  const kept = asUnsavedEdit(useUnsentText(state => state.values[key]));
  const keep = useUnsentText(state => state.keep);
  const discard = useUnsentText(state => state.discard);
  const disabledReason = useContentDisabledReason(content, 'text');
  const isSaving = useIsPending(content.id, 'text');
  const {failure, follow} = useSaving();
  const [theirs, setTheirs] = useState<ItemText>();
  const present = {title: content.title, body: detail.body};
  const unsavedEdit = kept ?? {...present, base: present};

  function change(changes: Partial<ItemText>) {
    const {title, body, base} = {...unsavedEdit, ...changes};
    // Text that was typed back to how it began must not outlive later changes on GitHub.
    const isUntouched = title === base.title && body === base.body;
    return isUntouched ? discard(key) : keep(key, {title, body, base});
  }

  function save(overwrite = false) {
    follow(
      saveEdit(account, content.id, unsavedEdit, {overwrite}),
      ({conflict}) => (conflict ? setTheirs(conflict) : goBack()),
      ({conflict}) =>
        conflict &&
        'Not saved: someone else changed this text. Yours is kept under Edit.',
    );
  }

  return (
    <EditorFrame
      heading="Edit"
      subtitle={referenceOf(content)}
      text={unsavedEdit}
      onChange={change}
      repository={content.repository?.nameWithOwner}
      bodyHTML={detail.bodyHTML}
      disabledReason={disabledReason}
      isReady={!isSameText(unsavedEdit, unsavedEdit.base)}
      isSaving={isSaving}
      onSave={save}
      onDiscard={kept && (() => discard(key))}
      notices={
        <EditorNotices disabledReason={disabledReason} failure={failure} />
      }>
      {theirs && (
        <ConflictDialog
          theirs={theirs}
          onOverwrite={() => save(true)}
          onClose={() => setTheirs(undefined)}
        />
      )}
    </EditorFrame>
  );
}
