import {useState} from 'react';
import {View} from 'react-native';
import type {Content} from '../../domain/content';
import {bodyProblem} from '../../domain/content/itemText';
import {disabledText, type DisabledReason} from '../../domain/disabledReason';
import type {Failure} from '../../domain/failure';
import {
  discardCommentEdit,
  hasChanges,
  isConflict,
  keepCommentEdit,
  saveCommentEdit,
  type UnsavedCommentEdit,
} from '../../stores/conversation/unsavedCommentEdit';
import {useIsPending} from '../../stores/edit/editStore';
import {useAccount} from '../../stores/scope';
import {Button, ConfirmDialog, FailureNotice} from '../common';
import {SuggestingField} from './SuggestingField';

interface EditCommentBoxProps {
  content: Content;
  unsavedEdit: UnsavedCommentEdit;
  disabledReason?: DisabledReason;
}

export function EditCommentBox({
  content,
  unsavedEdit,
  disabledReason,
}: EditCommentBoxProps) {
  const account = useAccount();
  const isSaving = useIsPending(unsavedEdit.id);
  const [failure, setFailure] = useState<Failure>();
  const [isLeaving, setIsLeaving] = useState(false);
  const problem = bodyProblem(unsavedEdit.text, 'A comment');
  const isChanged = hasChanges(unsavedEdit);
  const discard = () => discardCommentEdit(account, content.id);

  async function save(overwrite: boolean) {
    setFailure(undefined);
    const outcome = await saveCommentEdit(account, content.id, unsavedEdit, {
      overwrite,
    });
    setFailure(outcome.ok ? undefined : outcome.failure);
  }

  return (
    <View className="gap-1.5">
      {failure && !isConflict(failure) && <FailureNotice failure={failure} />}
      <SuggestingField
        label="Edit comment"
        autoFocus={!isChanged}
        repository={content.repository?.nameWithOwner}
        value={unsavedEdit.text}
        onChangeText={text =>
          keepCommentEdit(account, content.id, {...unsavedEdit, text})
        }
        readOnly={isSaving}
        error={problem}
        hint={disabledText(disabledReason)}
        inputClassName="max-h-44 min-h-28"
      />
      <View className="flex-row justify-end gap-2">
        <Button
          label="Cancel"
          variant="secondary"
          compact
          disabled={isSaving}
          onPress={isChanged ? () => setIsLeaving(true) : discard}
        />
        <Button
          label="Save"
          compact
          busy={isSaving}
          disabled={
            Boolean(disabledReason || problem) ||
            !isChanged ||
            !unsavedEdit.text.trim()
          }
          hint={disabledText(disabledReason)}
          onPress={() => save(false)}
        />
      </View>
      {isLeaving && (
        <ConfirmDialog
          title="Discard your changes?"
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          destructive
          onConfirm={discard}
          onClose={() => setIsLeaving(false)}
        />
      )}
      {failure && isConflict(failure) && (
        <ConfirmDialog
          title="Overwrite the newer comment?"
          message={failure.message}
          confirmLabel="Overwrite"
          cancelLabel="Keep editing"
          destructive
          onConfirm={() => save(true)}
          onClose={() => setFailure(undefined)}
        />
      )}
    </View>
  );
}
