import {View} from 'react-native';
import {
  disabledText,
  unlessOffline,
  type DisabledReason,
} from '../../../domain/disabledReason';
import {Icon, Text} from '../../common';

/** Says under a card why its rows are disabled. */
export function DisabledNote({
  disabledReason,
}: {
  disabledReason?: DisabledReason;
}) {
  return unlessOffline(disabledReason) ? (
    <View className="flex-row items-center gap-1.5 px-0.5 pt-2">
      <Icon name="lock" size={13} tone="ink-faint" />
      <Text size="caption" tone="ink-faint" className="shrink">
        {disabledText(disabledReason)}
      </Text>
    </View>
  ) : null;
}
