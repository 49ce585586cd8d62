import {View} from 'react-native';
import {OFFLINE_HINT} from '../../domain/failureText';
import {useIsOnline} from '../../stores/deviceStore';
import {Icon, Text, useAnnouncement, useIsScreenFocused} from '../common';

export function OfflineBanner({hint = OFFLINE_HINT}: {hint?: string}) {
  const isOnline = useIsOnline();
  // Screens further back stay mounted, and would each announce it again.
  const isFocused = useIsScreenFocused();
  useAnnouncement(!isOnline && `Offline. ${hint}`);
  if (isOnline || !isFocused) {
    return null;
  }
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row flex-wrap items-center gap-x-2 bg-caution-tint px-4 py-2">
      <Icon name="wifi-off" size={15} tone="caution" />
      <Text size="footnote" font="semibold" tone="caution">
        Offline
      </Text>
      <Text size="footnote" tone="caution" className="shrink">
        {hint}
      </Text>
    </View>
  );
}
