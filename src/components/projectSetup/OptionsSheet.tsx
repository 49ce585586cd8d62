import {useState} from 'react';
import type {Project, ProjectField} from '../../domain/project';
import {
  describeOptionsEdit,
  optionsProblem,
  type OptionsEdit,
} from '../../domain/projectSetup/options';
import {
  editFieldLists,
  useListsDisabledReason,
} from '../../stores/projectSetup/fieldSetup';
import {useAccount} from '../../stores/scope';
import {Card, ConfirmDialog, Row} from '../common';
import {BackupNotices} from './BackupNotices';
import {FormSheet} from './FormSheet';
import {OptionsEditor} from './OptionsEditor';
import {useSubmit} from './useSubmit';
import {replacementText} from './wording';

interface OptionsSheetProps {
  project: Project;
  field: ProjectField;
  onClose(): void;
}

export function OptionsSheet({project, field, onClose}: OptionsSheetProps) {
  const account = useAccount();
  const [edit, setEdit] = useState<OptionsEdit>({
    base: field.options,
    edited: field.options,
  });
  const [isConfirming, setIsConfirming] = useState(false);
  const {isBusy, failure, submit} = useSubmit(onClose);
  const changes = describeOptionsEdit(edit);

  return (
    <FormSheet
      title={field.name}
      subtitle={project.title}
      action={{
        label: 'Save',
        busy: isBusy,
        disabled: changes.length === 0 || Boolean(optionsProblem(edit.edited)),
        onPress: () => setIsConfirming(true),
      }}
      disabledReason={useListsDisabledReason(project, field)}
      failure={failure}
      hasChanges={changes.length > 0}
      onClose={onClose}>
      <BackupNotices projectId={project.id} isEditing={isBusy} />
      <OptionsEditor
        options={edit.edited}
        onChange={edited => setEdit({...edit, edited})}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Change ${field.name}?`}
          message={replacementText(field)}
          confirmLabel="Change"
          onConfirm={() =>
            submit(
              editFieldLists(account, {project, field, edit}),
              `Saved ${field.name}`,
            )
          }
          onClose={() => setIsConfirming(false)}>
          <Card className="mt-3">
            {changes.map(line => (
              <Row key={line} label={line} />
            ))}
          </Card>
        </ConfirmDialog>
      )}
    </FormSheet>
  );
}
