import {View} from 'react-native';
import type {Group} from '../../../../domain/projectView/grouping';
import {
  GroupAction,
  GroupTitle,
  spokenTitleOf,
  useSumText,
} from '../GroupHeader';
import {paced} from '../pacing';

export const ColumnHeader = paced(function Header({group}: {group: Group}) {
  return (
    <View className="min-h-11 flex-row items-center justify-between">
      <View
        accessible
        role="heading"
        aria-label={spokenTitleOf(group)}
        accessibilityHint={useSumText(group)}
        className="shrink flex-row">
        <GroupTitle group={group} />
      </View>
      <GroupAction group={group} />
    </View>
  );
});
