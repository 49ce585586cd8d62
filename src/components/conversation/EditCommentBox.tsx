import {useState} from 'react';
import {View} from 'react-native';
import type {Content} from '../../domain/content';
import {bodyProblem} from '../../domain/content/itemText';
import {disabledText, type DisabledReason} from '../../domain/disabledReason';
import type {Failure} from '../../domain/failure';
import {conflictOf, rebaseEdit} from '../../domain/textEdit/merge';
import {saveCommentEdit} from '../../stores/conversation/commentEdits';
import {
  hasChanges,
  unsavedCommentEdits,
  type UnsavedCommentEdit,
} from '../../stores/conversation/unsavedCommentEdit';
import {useIsPending} from '../../stores/edit/editStore';
import {useAccount} from '../../stores/scope';
import {Button, FailureNotice, LeaveDialog} from '../common';
import {ConflictNotice} from '../textEdit';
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
  const kept = unsavedCommentEdits.at(account, content.id);
  const conflict = conflictOf(failure);
  const edit = {
    base: {body: unsavedEdit.base},
    edited: {body: unsavedEdit.text},
  };

  function change(body: string) {
    const {base} = rebaseEdit(edit, conflict);
    kept.keep({...unsavedEdit, base: base.body, text: body});
  }

  async function save(wanted = edit) {
    setFailure(undefined);
    const outcome = await saveCommentEdit(
      account,
      content.id,
      unsavedEdit,
      wanted,
    );
    setFailure(outcome.ok ? undefined : outcome.failure);
  }

  return (
    <View className="gap-1.5">
      {conflict ? (
        <ConflictNotice conflict={conflict} edit={edit} onOverwrite={save} />
      ) : (
        failure && <FailureNotice failure={failure} />
      )}
      <SuggestingField
        label="Edit comment"
        autoFocus={!isChanged}
        repository={content.repository?.nameWithOwner}
        value={unsavedEdit.text}
        onChangeText={change}
        readOnly={isSaving}
        error={problem}
        hint={disabledText(disabledReason)}
        minLines={4}
      />
      <View className="flex-row justify-end gap-2">
        <Button
          label="Cancel"
          variant="secondary"
          compact
          disabled={isSaving}
          onPress={isChanged ? () => setIsLeaving(true) : kept.discard}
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
          onPress={() => save()}
        />
      </View>
      {isLeaving && (
        <LeaveDialog
          onConfirm={kept.discard}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </View>
  );
}
