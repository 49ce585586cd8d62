import {ConfirmDialog} from './ConfirmDialog';

interface DiscardDialogProps {
  title?: string;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before closing a form that has changes. */
export function LeaveDialog(props: DiscardDialogProps) {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      {...props}
    />
  );
}

/** Asks before deleting unsent text. */
export function DiscardDialog(props: DiscardDialogProps) {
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
