import clsx from 'clsx';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {
  disabledText,
  type DisabledReason,
} from '../../../../domain/disabledReason';
import type {Extent} from '../../../../domain/roadmap/timeline';
import {Icon, PINNED_TEXT_SCALE, Pressable, Text} from '../../../common';
import {WHOLE} from '../../card/useEntryPress';
import {useRoadmap} from './roadmapContext';

const BUTTON_WIDTH = 170;

interface JumpButtonProps {
  extent: Extent;
  label: string;
  /** For dates that lie past the timeline's ends. */
  onBeyondReach(): void;
}

/** Points to a bar that is out of view, and scrolls there. */
export function JumpButton({extent, label, onBeyondReach}: JumpButtonProps) {
  const {scroll, width, titleWidth} = useRoadmap();
  const room = width - titleWidth;
  const side = useStore(scroll.position, ({left}) => {
    if (extent.left >= left + room) {
      return 'right';
    }
    return extent.left + extent.width <= left ? 'left' : undefined;
  });
  if (!side) {
    return null;
  }
  const own = Math.min(BUTTON_WIDTH, room);
  return (
    <Pressable
      role="button"
      aria-label={`Scroll to ${label}`}
      onPress={() =>
        extent.width > 0 ? scroll.reveal(extent.left) : onBeyondReach()
      }
      style={[
        WHOLE,
        {width: own, left: side === 'left' ? titleWidth : width - own},
      ]}
      className={clsx(
        'absolute inset-y-0 select-none items-center gap-1 px-1.5 active:opacity-60',
        side === 'left' ? 'flex-row' : 'flex-row-reverse',
      )}>
      <Icon name={`chevron-${side}`} size={14} tone="ink-faint" />
      <Text
        size="caption"
        tone="ink-faint"
        numberOfLines={1}
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        className="shrink bg-page">
        {label}
      </Text>
    </Pressable>
  );
}

interface SetDatesButtonProps {
  itemId: string;
  disabledReason?: DisabledReason;
  onPress(): void;
}

export function SetDatesButton({
  itemId,
  disabledReason,
  onPress,
}: SetDatesButtonProps) {
  const {titleWidth} = useRoadmap();
  return (
    <Pressable
      role="button"
      aria-label="Set dates"
      accessibilityHint={disabledText(disabledReason)}
      disabled={Boolean(disabledReason)}
      recyclingKey={itemId}
      onPress={onPress}
      style={[WHOLE, {left: titleWidth, width: BUTTON_WIDTH}]}
      className="absolute inset-y-0 select-none items-start justify-center px-2 active:opacity-60">
      <View className="rounded-full bg-page">
        <View
          className={clsx(
            'min-h-7 flex-row items-center gap-1.5 rounded-full border border-dashed border-line-bold px-3',
            disabledReason ? 'opacity-40' : 'opacity-100',
          )}>
          <Icon name="plus" size={14} tone="ink-faint" />
          <Text
            size="footnote"
            tone="ink-faint"
            numberOfLines={1}
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            Set dates
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
