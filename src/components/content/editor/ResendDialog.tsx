import {ConfirmDialog} from '../../common';

export function ResendDialog(answers: {onConfirm(): void; onClose(): void}) {
  return (
    <ConfirmDialog
      title="Send this draft again?"
      message="GitHub never confirmed the first try and doesn’t list the draft, but its lists can lag by minutes. Sending it again could make two."
      confirmLabel="Send again"
      cancelLabel="Wait"
      {...answers}
    />
  );
}
