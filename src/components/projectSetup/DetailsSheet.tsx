import {useState} from 'react';
import type {Project} from '../../domain/project';
import type {ProjectPart, ProjectSettings} from '../../domain/projectSetup';
import {
  changedParts,
  conflictOf,
  rebaseEdit,
  type TextEdit,
} from '../../domain/textEdit/merge';
import {useProjectDisabledReason} from '../../stores/edit/disabledReasons';
import {
  projectTextsOf,
  saveProjectTexts,
  unsavedProjectEdits,
} from '../../stores/projectSetup/projectSettings';
import {useAccount} from '../../stores/scope';
import {useUnsent} from '../../stores/unsentKind';
import {Notice, TextField} from '../common';
import {ConflictNotice} from '../textEdit';
import {FormSheet} from './FormSheet';
import {useSubmit} from './useSubmit';
import {PART_LABELS} from './wording';

interface DetailsSheetProps {
  project: Project;
  settings: ProjectSettings;
  focused: ProjectPart;
  onClose(): void;
}

/** Edits a project's title, description and README. What is typed is kept until it is saved. */
export function DetailsSheet({
  project,
  settings,
  focused,
  onClose,
}: DetailsSheetProps) {
  const account = useAccount();
  const slot = unsavedProjectEdits.at(account, project.id);
  const unsaved = useUnsent(unsavedProjectEdits, project.id);
  const [wasKept] = useState(unsaved !== undefined);
  const {isBusy, failure, submit} = useSubmit(onClose);
  const present = projectTextsOf(settings);
  const edit = unsaved ?? {base: present, edited: present};
  const conflict = conflictOf(failure);
  // Whatever is typed after seeing a conflict is a merge by hand.
  const {base, edited: shown} = rebaseEdit(edit, conflict);
  const hasTitle = shown.title.trim() !== '';

  const save = (wanted: TextEdit<ProjectPart>) =>
    submit(saveProjectTexts(account, project.id, wanted), 'Saved to GitHub');
  const propsOf = (part: ProjectPart) => ({
    label: PART_LABELS[part],
    value: shown[part],
    autoFocus: part === focused,
    editable: !isBusy,
    onChangeText(text: string) {
      const edited = {...shown, [part]: text};
      const isUntouched = JSON.stringify(edited) === JSON.stringify(base);
      return isUntouched ? slot.discard() : slot.keep({base, edited});
    },
  });

  return (
    <FormSheet
      title="Edit project"
      action={{
        label: 'Save',
        busy: isBusy,
        disabled:
          !hasTitle ||
          Object.keys(changedParts(edit.base, edit.edited)).length === 0,
        onPress: () => save(edit),
      }}
      disabledReason={useProjectDisabledReason(project)}
      failure={conflict ? undefined : failure}
      onClose={onClose}>
      {wasKept && unsaved && (
        <Notice
          title="You have unsaved changes"
          action={{label: 'Discard', onPress: slot.discard}}
        />
      )}
      {conflict && (
        <ConflictNotice
          conflict={conflict}
          edit={edit}
          labels={PART_LABELS}
          onOverwrite={save}
        />
      )}
      <TextField
        {...propsOf('title')}
        error={hasTitle ? undefined : 'A project needs a title.'}
      />
      <TextField {...propsOf('description')} />
      <TextField
        {...propsOf('readme')}
        multiline
        minLines={5}
        maxLines={12}
        hint="Markdown"
      />
    </FormSheet>
  );
}
