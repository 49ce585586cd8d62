import type {ComponentProps, ReactNode} from 'react';
import {View} from 'react-native';
import {Icon, Pressable, Text, type Tone} from '../common';
import {LoadBar} from './LoadBar';

interface BarRowProps {
  leading?: ReactNode;
  label: string;
  value: string;
  tone?: Tone;
  bar?: ComponentProps<typeof LoadBar>;
  onPress(): void;
}

export function BarRow({
  leading,
  label,
  value,
  tone = 'ink-soft',
  bar,
  onPress,
}: BarRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${value}`}
      onPress={() => onPress()}
      className="min-h-[46px] justify-center gap-2 px-3.5 py-3 active:bg-pressed">
      <View className="flex-row items-center gap-2">
        {leading}
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text font="medium" numberOfLines={2} className="shrink text-left">
            {label}
          </Text>
          <Text size="footnote" tone={tone} className="shrink">
            {value}
          </Text>
        </View>
        <View className="-mr-1">
          <Icon name="chevron-right" size={16} tone="ink-faint" />
        </View>
      </View>
      {bar && <LoadBar {...bar} />}
    </Pressable>
  );
}
