import {View} from 'react-native';
import {Icon, Text} from '../common';

const MARKS = {
  blocker: {name: 'ban', tone: 'bad'},
  warning: {name: 'triangle-alert', tone: 'caution'},
  waiting: {name: 'clock', tone: 'caution'},
} as const;

interface StatusLineProps {
  text: string;
  kind?: keyof typeof MARKS;
}

export function StatusLine({text, kind}: StatusLineProps) {
  return (
    <View className="flex-row gap-2">
      {kind && (
        <View className="pt-0.5">
          <Icon {...MARKS[kind]} size={14} />
        </View>
      )}
      <Text size="footnote" tone="ink-soft" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
