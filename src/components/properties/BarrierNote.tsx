import {View} from 'react-native';
import {OFFLINE_HINT} from '../../domain/failureText';
import {Icon, Text} from '../common';

/** Says under a card why its rows are disabled. Offline, the banner already does. */
export function BarrierNote({barrier}: {barrier?: string}) {
  return barrier && barrier !== OFFLINE_HINT ? (
    <View className="flex-row items-center gap-1.5 px-0.5 pt-2">
      <Icon name="lock" size={13} tone="ink-faint" />
      <Text size="caption" tone="ink-faint" className="shrink">
        {barrier}
      </Text>
    </View>
  ) : null;
}
