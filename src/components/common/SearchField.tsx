import clsx from 'clsx';
import {useState} from 'react';
import {View} from 'react-native';
import {withCommas} from '../../domain/text';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Input, type InputProps} from './Input';
import {PINNED_TEXT_SCALE, Text} from './Text';

interface SearchFieldProps extends InputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  foundCount?: number;
}

export function SearchField({
  label,
  foundCount,
  className,
  onFocus,
  onBlur,
  ...input
}: SearchFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={clsx('min-h-11 flex-row items-center', className)}>
      {/* The frame is as tall as an icon button's; the target is taller. */}
      <View
        className={clsx(
          'absolute inset-x-0 inset-y-[3px] justify-center rounded-md border bg-card pl-3',
          isFocused ? 'border-brand' : 'border-line',
        )}>
        <Icon name="search" size={16} tone="ink-faint" />
      </View>
      <Input
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className="relative min-h-11 min-w-0 flex-1 py-2 pl-9 pr-1"
        {...input}
      />
      {foundCount !== undefined && (
        <View
          role="status"
          accessible
          aria-live="polite"
          aria-label={`${withCommas(foundCount)} found`}
          className="-mr-1.5 rounded-full bg-brand-tint px-1.5">
          <Text
            size="caption"
            font="medium"
            tone="brand-ink"
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {withCommas(foundCount)}
          </Text>
        </View>
      )}
      {input.value !== '' && (
        <IconButton
          icon="x"
          label="Clear search"
          variant="plain"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}
