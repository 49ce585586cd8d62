import {ConfirmDialog} from './ConfirmDialog';

export function DiscardDialog(props: {onConfirm(): void; onClose(): void}) {
  return (
    <ConfirmDialog
      title="Discard what you typed?"
      message="It can’t be brought back."
      confirmLabel="Discard"
      cancelLabel="Keep"
      destructive
      {...props}
    />
  );
}
