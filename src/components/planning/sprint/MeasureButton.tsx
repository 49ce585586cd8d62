import {useState} from 'react';
import {View} from 'react-native';
import type {Planning} from '../../../stores/planning/usePlanning';
import {Icon, PINNED_TEXT_SCALE, Pressable, Text} from '../../common';
import {MeasureSheet, weightName} from '../MeasureSheet';

export function MeasureButton({planning}: {planning: Planning}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`Measure: ${weightName(planning)}`}
        onPress={() => setIsOpen(true)}
        className="rounded-md p-[3px] active:opacity-60">
        <View className="min-h-[38px] max-w-32 flex-row items-center gap-1 rounded-md border border-line bg-card pl-3 pr-2">
          <Text
            size="footnote"
            font="semibold"
            tone="ink-soft"
            numberOfLines={1}
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            className="shrink">
            {weightName(planning)}
          </Text>
          <Icon name="chevron-down" size={16} />
        </View>
      </Pressable>
      {isOpen && (
        <MeasureSheet planning={planning} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
