import {View} from 'react-native';
import type {ItemText} from '../../domain/itemText';
import {Button, Sheet, Text} from '../common';

interface ConflictSheetProps {
  theirs: ItemText;
  onOverwrite(): void;
  onClose(): void;
}

export function ConflictSheet({
  theirs,
  onOverwrite,
  onClose,
}: ConflictSheetProps) {
  return (
    <Sheet
      role="alertdialog"
      title="Someone else changed this"
      subtitle="GitHub now has the text below. Overwriting replaces the parts that you edited."
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            label="Keep editing"
            variant="secondary"
            onPress={onClose}
            className="grow"
          />
          <Button
            label="Overwrite"
            variant="danger"
            onPress={onOverwrite}
            className="grow"
          />
        </View>
      }>
      <View className="gap-2 rounded-lg border border-line bg-card p-3.5">
        <Text selectable font="semibold">
          {theirs.title}
        </Text>
        <Text selectable size="footnote" tone="ink-soft">
          {theirs.body || 'No description'}
        </Text>
      </View>
    </Sheet>
  );
}
