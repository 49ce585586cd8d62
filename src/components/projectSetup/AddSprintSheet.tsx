import {useState} from 'react';
import {today} from '../../domain/calendar';
import type {Project, ProjectField} from '../../domain/project';
import {iterationFieldOf} from '../../domain/project/fields';
import {
  isSameIteration,
  iterationProblems,
  nextIteration,
} from '../../domain/projectSetup/iterations';
import {
  addField,
  editFieldLists,
  useListsDisabledReason,
} from '../../stores/projectSetup/fieldSetup';
import {useAccount} from '../../stores/scope';
import {ConfirmDialog} from '../common';
import {BackupNotices} from './BackupNotices';
import {FormSheet} from './FormSheet';
import {IterationForm} from './IterationForm';
import {useSubmit} from './useSubmit';
import {replacementText} from './wording';

const FIELD_NAME = 'Sprint';

interface AddSprintSheetProps {
  project: Project;
  /** Default: the project's first iteration field. A project without one gets one. */
  field?: ProjectField;
  onClose(): void;
}

export function AddSprintSheet({
  project,
  field = iterationFieldOf(project),
  onClose,
}: AddSprintSheetProps) {
  const account = useAccount();
  const existing = field?.iterations ?? [];
  const [typed, setTyped] = useState(() => nextIteration(existing, today()));
  const [isConfirming, setIsConfirming] = useState(false);
  const {isBusy, failure, submit} = useSubmit(onClose);
  const sprint = {...typed, title: typed.title.trim()};
  // Once sent, the sprint is in the field while its items' values are still being checked.
  const others = existing.filter(
    other => !((isBusy || failure) && isSameIteration(other, sprint)),
  );

  const save = () =>
    field
      ? editFieldLists(account, {
          project,
          field,
          edit: {addedIteration: sprint},
        })
      : addField(account, {
          project,
          name: FIELD_NAME,
          lists: {type: 'iteration', options: [], iterations: [sprint]},
        });

  return (
    <FormSheet
      title="Add sprint"
      subtitle={project.title}
      action={{
        label: 'Add sprint',
        busy: isBusy,
        disabled: Object.values(iterationProblems(sprint, others)).some(
          Boolean,
        ),
        onPress: () => setIsConfirming(true),
      }}
      disabledReason={useListsDisabledReason(project, field)}
      failure={failure}
      onClose={onClose}>
      <BackupNotices projectId={project.id} isEditing={isBusy} />
      <IterationForm iteration={typed} others={others} onChange={setTyped} />
      {isConfirming && (
        <ConfirmDialog
          title={`Add ${sprint.title}?`}
          message={
            field
              ? replacementText(field)
              : `This also adds the field ${FIELD_NAME}, for everyone in the project.`
          }
          confirmLabel="Add"
          onConfirm={() => submit(save(), `Added ${sprint.title}`)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </FormSheet>
  );
}
