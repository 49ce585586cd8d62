import {View} from 'react-native';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm(): void;
  /** Called for either answer, before `onConfirm`. */
  onClose(): void;
}

export function ConfirmDialog({
  title,
  message,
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
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2.5">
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
        </View>
      }>
      {message ? <Text tone="ink-soft">{message}</Text> : null}
    </Sheet>
  );
}
