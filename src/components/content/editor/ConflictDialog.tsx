import {View} from 'react-native';
import type {ItemText} from '../../../domain/content/itemText';
import {ConfirmDialog, Text} from '../../common';

interface ConflictDialogProps {
  theirs: ItemText;
  onOverwrite(): void;
  onClose(): void;
}

export function ConflictDialog({
  theirs,
  onOverwrite,
  onClose,
}: ConflictDialogProps) {
  return (
    <ConfirmDialog
      title="Someone else changed this"
      subtitle="GitHub now has the text below. Overwriting replaces the parts that you edited."
      confirmLabel="Overwrite"
      cancelLabel="Keep editing"
      destructive
      onConfirm={onOverwrite}
      onClose={onClose}>
      <View className="gap-2 rounded-lg border border-line bg-card p-3.5">
        <Text selectable font="semibold">
          {theirs.title}
        </Text>
        <Text selectable size="footnote" tone="ink-soft">
          {theirs.body || 'No description'}
        </Text>
      </View>
    </ConfirmDialog>
  );
}
