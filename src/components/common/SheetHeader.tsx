import clsx from 'clsx';
import type {ComponentRef} from 'react';
import {AccessibilityInfo, Platform, View} from 'react-native';
import {IconButton} from './IconButton';
import {useLayer} from './Overlay';
import {PINNED_TEXT_SCALE, Text} from './Text';

function takeFocus(view: ComponentRef<typeof View> | null): void {
  if (Platform.OS === 'web') {
    view?.focus();
  } else if (view) {
    AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  }
}

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** It stands to the left of the content, and not above it. */
  isBeside: boolean;
  /** Adds a Close button. */
  onClose?(): void;
}

export function SheetHeader({
  title,
  subtitle,
  isBeside,
  onClose,
}: SheetHeaderProps) {
  const {isTop} = useLayer();
  return (
    <View
      className={clsx(
        'min-h-11 items-start',
        isBeside ? 'flex-row-reverse pl-1.5' : 'flex-row pl-4 pr-1.5',
      )}>
      <View
        ref={isTop ? takeFocus : undefined}
        tabIndex={-1}
        accessible
        className={clsx('flex-1 self-center py-1.5', !isBeside && 'pr-2.5')}>
        <Text
          role="heading"
          size={isBeside ? 'body' : 'heading'}
          font="semibold"
          numberOfLines={3}
          maxFontSizeMultiplier={PINNED_TEXT_SCALE}
          className="text-left">
          {title}
        </Text>
        {subtitle ? (
          <Text
            size="footnote"
            tone="ink-faint"
            numberOfLines={2}
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            className="text-left">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {onClose && (
        <IconButton icon="x" label="Close" variant="plain" onPress={onClose} />
      )}
    </View>
  );
}
