import {useState} from 'react';
import type {Outcome} from '../../../domain/outcome';
import type {FieldValue, ProjectField} from '../../../domain/project';
import {isSameValue} from '../../../domain/project/fieldValues';
import {
  asTexts,
  fromTexts,
  type ValueChange,
} from '../../../domain/projectItem/itemChange';
import {
  conflictOf,
  rebaseEdit,
  type TextConflict,
  type TextEdit,
} from '../../../domain/textEdit/merge';
import {useIsMounted} from '../../common';
import {FieldValuePicker} from '../../project/fields';
import {ConflictNotice} from '../../textEdit';

export interface FieldSheetProps {
  field: ProjectField;
  value?: FieldValue;
  subtitle?: string;
  warningFor?(value: FieldValue): string | undefined;
  onSave(change: ValueChange): Promise<Outcome<unknown>>;
  onClose(): void;
}

/** Holds the value as it was on opening, so that a refresh meanwhile isn't taken for an edit. */
export function FieldSheet({value, onSave, ...picker}: FieldSheetProps) {
  const {field, onClose} = picker;
  const [openedWith] = useState(value);
  const [isSaving, setIsSaving] = useState(false);
  const [stopped, setStopped] = useState<{
    conflict: TextConflict;
    edit: TextEdit<'text'>;
  }>();

  // A late answer must not close the sheet that was opened next.
  const isOpen = useIsMounted();

  async function save(picked?: FieldValue, base?: FieldValue) {
    // Any other choice is written even if it shows already, since GitHub may hold another.
    if (
      ['text', 'multi_select'].includes(field.type) &&
      isSameValue(picked, base)
    ) {
      return onClose();
    }
    setIsSaving(true);
    const outcome = await onSave({field, value: picked, base: {value: base}});
    if (!isOpen()) {
      return;
    }
    setIsSaving(false);
    if (outcome.ok) {
      return onClose();
    }
    const conflict = conflictOf(outcome.failure);
    if (conflict) {
      setStopped({
        conflict,
        edit: {base: asTexts(base), edited: asTexts(picked)},
      });
    }
  }

  /** Text that was changed after seeing a conflict is a merge by hand. */
  function baseFor(picked?: FieldValue) {
    if (!stopped) {
      return openedWith;
    }
    const {edit, conflict} = stopped;
    const isMerged = !isSameValue(picked, fromTexts(edit.edited));
    return fromTexts((isMerged ? rebaseEdit(edit, conflict) : edit).base);
  }

  return (
    <FieldValuePicker
      {...picker}
      value={openedWith}
      busy={isSaving}
      keepsTypedText
      onPick={picked => save(picked, baseFor(picked))}
      notice={
        stopped && (
          <ConflictNotice
            {...stopped}
            onOverwrite={({edited, base}) =>
              save(fromTexts(edited), fromTexts(base))
            }
          />
        )
      }
    />
  );
}
