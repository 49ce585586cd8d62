import {useState} from 'react';
import {View} from 'react-native';
import type {Content} from '../../domain/content';
import {bodyProblem} from '../../domain/content/itemText';
import type {Failure} from '../../domain/failure';
import {
  discardRevision,
  hasChanges,
  isConflict,
  keepRevision,
  saveRemarkRevision,
  type RemarkRevision,
} from '../../stores/conversation';
import {useIsPending} from '../../stores/edits/editStore';
import {useAccount} from '../../stores/scope';
import {Button, ConfirmDialog, FailureNotice} from '../common';
import {SuggestingField} from './SuggestingField';

interface RevisionBoxProps {
  content: Content;
  revision: RemarkRevision;
  barrier?: string;
}

export function RevisionBox({content, revision, barrier}: RevisionBoxProps) {
  const account = useAccount();
  const isSaving = useIsPending(revision.id);
  const [failure, setFailure] = useState<Failure>();
  const [isLeaving, setIsLeaving] = useState(false);
  const problem = bodyProblem(revision.text, 'A comment');
  const isChanged = hasChanges(revision);
  const discard = () => discardRevision(account, content.id);

  async function save(overwrite: boolean) {
    setFailure(undefined);
    const outcome = await saveRemarkRevision(account, content.id, revision, {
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
        value={revision.text}
        onChangeText={text =>
          keepRevision(account, content.id, {...revision, text})
        }
        readOnly={isSaving}
        error={problem}
        hint={barrier}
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
            Boolean(barrier || problem) || !isChanged || !revision.text.trim()
          }
          hint={barrier}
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
