import {useState} from 'react';
import {
  cleanViewName,
  MAX_VIEW_NAME_LENGTH,
  viewNameLength,
  viewNameProblem,
} from '../../../domain/projectView/names';
import {scopeKey, type SavedView} from '../../../domain/projectView/viewConfig';
import {nameKey} from '../../../domain/text';
import {
  saveView,
  useSavedViews,
  type NewView,
} from '../../../stores/preferences/savedViewsStore';
import {useAccount} from '../../../stores/scope';
import {Button, ButtonRow, Sheet, TextField} from '../../common';

interface ViewNameSheetProps {
  title: string;
  subtitle?: string;
  /** One that has an id is renamed. A new one replaces its namesake. */
  view: NewView | SavedView;
  onSaved?(view: SavedView): void;
  onClose(): void;
}

export function ViewNameSheet({view, onSaved, ...sheet}: ViewNameSheetProps) {
  const [name, setName] = useState(view.name);
  const [isSaving, setIsSaving] = useState(false);
  const account = useAccount();
  const ownId = 'id' in view ? view.id : undefined;
  const namesake = useSavedViews(({values}) =>
    Object.values(values).find(
      other =>
        other.id !== ownId &&
        scopeKey(other.scope) === scopeKey(view.scope) &&
        nameKey(other.name) === nameKey(cleanViewName(name)),
    ),
  );
  const problem =
    ownId && namesake
      ? 'Another view here has this name.'
      : viewNameProblem(name);

  async function save() {
    if (problem || isSaving) {
      return;
    }
    setIsSaving(true);
    const replaced = namesake && {
      id: namesake.id,
      createdAt: namesake.createdAt,
    };
    const outcome = await saveView(account, {...replaced, ...view, name});
    setIsSaving(false);
    if (outcome.ok) {
      sheet.onClose();
      onSaved?.(outcome.value);
    }
  }

  const buttons = (
    <ButtonRow>
      <Button
        label="Cancel"
        variant="secondary"
        onPress={sheet.onClose}
        className="grow"
      />
      <Button
        label={namesake && !ownId ? 'Replace' : 'Save'}
        disabled={problem !== undefined}
        busy={isSaving}
        onPress={save}
        className="grow-[3]"
      />
    </ButtonRow>
  );

  return (
    <Sheet {...sheet} footer={buttons}>
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={save}
        error={name ? problem : undefined}
        hint={
          namesake
            ? `This replaces the saved view “${namesake.name}”.`
            : `${viewNameLength(name)} of ${MAX_VIEW_NAME_LENGTH} characters`
        }
      />
    </Sheet>
  );
}
