import type {ReactNode} from 'react';
import {shallow} from 'zustand/shallow';
import type {Project} from '../../domain/project';
import {isSameUpdate, type UpdateText} from '../../domain/statusUpdate';
import {conflictOf, rebaseEdit} from '../../domain/textEdit/merge';
import {useIsPending} from '../../stores/edit';
import {useAccount} from '../../stores/scope';
import {unsavedUpdateEdits} from '../../stores/statusUpdate/unsentUpdates';
import {saveUpdateEdit} from '../../stores/statusUpdate/updateEdits';
import {useUnsent} from '../../stores/unsentKind';
import {useSaving} from '../content/editor/useSaving';
import {useRouter} from '../layout';
import {ConflictNotice} from '../textEdit';
import {PART_LABELS} from './UpdateFields';
import {UpdateForm} from './UpdateForm';

interface EditUpdateFormProps {
  project: Project;
  updateId: string;
  present: UpdateText;
  notice?: ReactNode;
}

export function EditUpdateForm({
  project,
  updateId,
  present,
  notice,
}: EditUpdateFormProps) {
  const {goBack} = useRouter();
  const account = useAccount();
  const slot = unsavedUpdateEdits.at(account, updateId);
  const kept = useUnsent(unsavedUpdateEdits, updateId);
  const {failure, follow, dismissFailure} = useSaving();
  const conflict = conflictOf(failure);
  const edit = kept ?? {base: present, edited: present};
  const {base, edited} = rebaseEdit(edit, conflict);

  function discard() {
    dismissFailure();
    slot.discard();
  }

  function change(changes: Partial<UpdateText>) {
    const next = {...edited, ...changes};
    // Compared exactly, or a space typed at the end would vanish.
    if (shallow(next, base)) {
      discard();
    } else {
      slot.keep({base, edited: next});
    }
  }

  const save = (wanted = edit) =>
    follow(saveUpdateEdit(account, project.id, updateId, wanted), goBack);

  return (
    <UpdateForm
      heading="Edit update"
      project={project}
      text={edited}
      isUnchanged={isSameUpdate(edit.base, edit.edited)}
      isSaving={useIsPending(updateId, 'text')}
      failure={conflict ? undefined : failure}
      notice={
        conflict ? (
          <ConflictNotice
            conflict={conflict}
            edit={edit}
            labels={PART_LABELS}
            onOverwrite={save}
          />
        ) : (
          notice
        )
      }
      onChange={change}
      onSave={() => save()}
      onDiscard={kept && discard}
    />
  );
}
