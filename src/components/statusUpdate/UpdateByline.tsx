import {View} from 'react-native';
import {loginOf} from '../../domain/content';
import {
  statusKeyOf,
  UPDATE_STATUSES,
  type StatusUpdate,
} from '../../domain/statusUpdate';
import {shortTimeAgo} from '../../domain/timeAgo';
import {OptionBadge, Text, useNow} from '../common';

export function UpdateByline({
  update: {text, author, createdAt},
}: {
  update: StatusUpdate;
}) {
  const status = statusKeyOf(text.status);
  const age = shortTimeAgo(createdAt, useNow());
  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-2 py-1.5">
      {status && <OptionBadge option={UPDATE_STATUSES[status]} />}
      <Text
        size="caption"
        tone="ink-faint"
        className="shrink">{`${loginOf(author)} · ${age}`}</Text>
    </View>
  );
}
