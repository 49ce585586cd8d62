import {View} from 'react-native';
import type {Group} from '../../../../domain/projectView/grouping';
import {useColors, useOptionColors} from '../../../../theme';
import {spokenTitleOf} from '../GroupHeader';

/** A bar of each status's share of the items, from those without one to the last. */
export function GroupShares({groups}: {groups: readonly Group[]}) {
  const optionColors = useOptionColors();
  const unsetColor = useColors()['line-bold'];
  const shown = groups
    .filter(({entries}) => entries.length > 0)
    .sort((a, b) => Number(b.isUnset) - Number(a.isUnset));
  if (shown.length === 0 || !groups.some(({color}) => color)) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={shown.map(spokenTitleOf).join('; ')}
      className="h-1 flex-row gap-0.5">
      {shown.map(({key, color, entries}) => (
        <View
          key={key}
          className="min-w-1 rounded-full"
          style={{
            flexGrow: entries.length,
            backgroundColor: color ? optionColors[color] : unsetColor,
          }}
        />
      ))}
    </View>
  );
}
