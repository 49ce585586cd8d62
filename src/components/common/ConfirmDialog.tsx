import type {ReactNode} from 'react';
import {Button, ButtonRow} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface ConfirmDialogProps {
  title: string;
  subtitle?: string;
  message?: string;
  /** Shown under the message. */
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm(): void;
  /** Called for either answer, before `onConfirm`. */
  onClose(): void;
}

export function ConfirmDialog({
  title,
  subtitle,
  message,
  children,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  return (
    <Sheet
      role="alertdialog"
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label={cancelLabel}
            variant="secondary"
            onPress={onClose}
            className="min-w-[45%] grow"
          />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => {
              onClose();
              onConfirm();
            }}
            className="min-w-[45%] grow"
          />
        </ButtonRow>
      }>
      {message ? <Text tone="ink-soft">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
