import {useState} from 'react';
import {disabledText} from '../../domain/disabledReason';
import {useProjectDisabledReason} from '../../stores/edit/disabledReasons';
import {IconButton} from '../common';
import {NewProjectSheet} from './NewProjectSheet';

export function NewProjectButton({showLabel}: {showLabel?: boolean}) {
  const [isOpen, setIsOpen] = useState(false);
  const reason = useProjectDisabledReason();
  return (
    <>
      <IconButton
        icon="plus"
        label="New project"
        showLabel={showLabel}
        disabled={Boolean(reason)}
        hint={disabledText(reason)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <NewProjectSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
