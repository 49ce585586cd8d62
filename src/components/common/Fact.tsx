import {memo} from 'react';
import {View} from 'react-native';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Text, type Tone} from './Text';

export interface FactProps {
  icon: IconName;
  label: string;
  tone?: Tone;
}

/** A small icon and a few words, for the last line of a row. */
export const Fact = memo(function IconAndWords({
  icon,
  label,
  tone = 'ink-faint',
}: FactProps) {
  return (
    <View className="max-w-full shrink flex-row items-center gap-1">
      <Icon name={icon} size={13} tone={tone} />
      <Text size="caption" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
});
