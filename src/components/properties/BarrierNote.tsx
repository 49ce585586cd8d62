import {View} from 'react-native';
import {unlessOffline} from '../../stores/edits/barriers';
import {Icon, Text} from '../common';

/** Says under a card why its rows are disabled. */
export function BarrierNote({barrier}: {barrier?: string}) {
  return unlessOffline(barrier) ? (
    <View className="flex-row items-center gap-1.5 px-0.5 pt-2">
      <Icon name="lock" size={13} tone="ink-faint" />
      <Text size="caption" tone="ink-faint" className="shrink">
        {barrier}
      </Text>
    </View>
  ) : null;
}
