import {View} from 'react-native';
import {useBulk} from '../../../stores/edit/bulkStore';
import {Button, ProgressBar, Text} from '../../common';

export function BulkProgress() {
  const progress = useBulk(state => state.progress);
  const cancel = useBulk(state => state.cancel);
  if (!progress) {
    return null;
  }
  const {done, total, isCancelled} = progress;
  return (
    <View className="flex-row items-center gap-4">
      <View className="flex-1 gap-2">
        <Text size="footnote" font="medium" aria-live="polite">
          {isCancelled ? 'Stopping…' : `Updating… ${done} of ${total}`}
        </Text>
        <ProgressBar label="Updating items" value={done / total} />
      </View>
      <Button
        label="Cancel"
        variant="secondary"
        disabled={isCancelled}
        onPress={cancel}
      />
    </View>
  );
}
