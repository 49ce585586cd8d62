import {View} from 'react-native';
import type {Action} from './Button';
import {Icon} from './Icon';
import {Pressable} from './Pressable';
import {PINNED_TEXT_SCALE, Text} from './Text';

/** A top bar's button that shows a choice, and opens the sheet that changes it. */
export function DropdownButton({
  label,
  onPress,
  'aria-label': spokenLabel = label,
}: Action & {'aria-label'?: string}) {
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      onPress={() => onPress()}
      className="rounded-md p-[3px] active:opacity-60">
      <View className="min-h-[38px] max-w-36 flex-row items-center gap-1 rounded-md border border-line bg-card pl-3 pr-2">
        <Text
          size="footnote"
          font="semibold"
          tone="ink-soft"
          numberOfLines={1}
          maxFontSizeMultiplier={PINNED_TEXT_SCALE}
          className="shrink">
          {label}
        </Text>
        <Icon name="chevron-down" size={16} />
      </View>
    </Pressable>
  );
}
