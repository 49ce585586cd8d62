import {disabledText} from '../../domain/disabledReason';
import {useDisabledReason} from '../../stores/edit/disabledReasons';
import {FloatingButton, useRouter} from '../layout';

export function NewIssueButton() {
  const {openScreen} = useRouter();
  const disabledReason = useDisabledReason();
  return (
    <FloatingButton
      label="Add"
      disabled={Boolean(disabledReason)}
      hint={disabledText(disabledReason) ?? 'Files a new issue'}
      onPress={() => openScreen('Editor', {mode: 'issue'})}
    />
  );
}
