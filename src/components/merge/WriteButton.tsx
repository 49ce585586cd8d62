import {disabledText} from '../../domain/disabledReason';
import {useIsPending, type EditTarget} from '../../stores/edit';
import {useDisabledReason} from '../../stores/edit/disabledReasons';
import {Button, type ButtonProps} from '../common';

/** Disabled while offline, and busy while an edit of its target is pending. */
export function WriteButton({
  target,
  disabled,
  hint,
  ...button
}: ButtonProps & {target: EditTarget}) {
  const disabledReason = useDisabledReason();
  const isPending = useIsPending(target.id, target.aspect);
  return (
    <Button
      variant="secondary"
      {...button}
      busy={isPending}
      disabled={disabled || Boolean(disabledReason)}
      hint={disabledText(disabledReason) ?? hint}
    />
  );
}
