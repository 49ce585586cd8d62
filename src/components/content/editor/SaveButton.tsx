import {Button} from '../../common';

interface SaveButtonProps {
  isReady: boolean;
  isSaving: boolean;
  /** Why it can't be saved. */
  obstacle?: string;
  onSave(): void;
}

/** For an editor's top bar. */
export function SaveButton({
  isReady,
  isSaving,
  obstacle,
  onSave,
}: SaveButtonProps) {
  return (
    <Button
      label="Save"
      compact
      busy={isSaving}
      disabled={!isReady || Boolean(obstacle)}
      hint={obstacle}
      onPress={onSave}
      className="mr-[3px] min-w-[72px]"
    />
  );
}
