import {View} from 'react-native';
import {referenceOf, type Content} from '../../../domain/content';
import type {Detail} from '../../../domain/content/detail';
import {isSameText, type ItemText} from '../../../domain/content/itemText';
import {conflictOf, rebaseEdit} from '../../../domain/textEdit/merge';
import {useContentDisabledReason} from '../../../stores/content/disabledReasons';
import {saveEdit} from '../../../stores/content/textEdits';
import {
  unsavedEditOf,
  useUnsavedEdit,
} from '../../../stores/content/unsavedEdits';
import {useIsPending} from '../../../stores/edit/editStore';
import {useDraftHome} from '../../../stores/projectItem/memberEntries';
import {useAccount} from '../../../stores/scope';
import {COLUMN, useRouter} from '../../layout';
import {ConflictNotice} from '../../textEdit';
import {EditorFrame} from './EditorFrame';
import {EditorNotices} from './EditorNotices';
import {useSaving} from './useSaving';

const LABELS = {title: 'Title', body: 'Description'};

export function EditItemForm({
  content,
  detail,
}: {
  content: Content;
  detail: Detail;
}) {
  const {goBack} = useRouter();
  const account = useAccount();
  const kept = useUnsavedEdit(content.id);
  const draftItemId = useDraftHome(content)?.id ?? kept?.draftItemId;
  const disabledReason = useContentDisabledReason(content, 'text');
  const isSaving = useIsPending(content.id, 'text');
  const {failure, follow, dismissFailure} = useSaving();
  const conflict = conflictOf(failure);
  const present = {title: content.title, body: detail.body};
  const edit = kept
    ? {base: kept.base, edited: {title: kept.title, body: kept.body}}
    : {base: present, edited: present};
  // Whatever is typed after seeing a conflict is a merge by hand.
  const {base, edited} = rebaseEdit(edit, conflict);

  function discard() {
    dismissFailure();
    unsavedEditOf(account, content.id).discard();
  }

  function change(changes: Partial<ItemText>) {
    const {title, body} = {...edited, ...changes};
    // Text that was typed back to how it began must not outlive later changes on GitHub.
    if (title === base.title && body === base.body) {
      discard();
    } else {
      unsavedEditOf(account, content.id).keep({title, body, base, draftItemId});
    }
  }

  const save = (wanted = edit) =>
    follow(saveEdit(account, content.id, wanted), goBack);

  return (
    <EditorFrame
      heading="Edit"
      subtitle={referenceOf(content)}
      text={edited}
      onChange={change}
      repository={content.repository?.nameWithOwner}
      bodyHTML={detail.bodyHTML}
      disabledReason={disabledReason}
      isReady={!isSameText(edit.edited, edit.base)}
      isSaving={isSaving}
      onSave={() => save()}
      onDiscard={kept && discard}
      notices={
        <>
          <EditorNotices
            disabledReason={disabledReason}
            failure={conflict ? undefined : failure}
          />
          {conflict && (
            <View className={COLUMN}>
              <ConflictNotice
                conflict={conflict}
                edit={edit}
                labels={LABELS}
                onOverwrite={save}
                className="mt-3"
              />
            </View>
          )}
        </>
      }
    />
  );
}
