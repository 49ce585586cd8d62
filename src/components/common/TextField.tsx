import clsx from 'clsx';
import type {ComponentProps} from 'react';
import {TextInput, View} from 'react-native';
import {useColors} from '../../theme';
import {MAX_TEXT_SCALE, Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

export type InputProps = ComponentProps<typeof TextInput>;

/** A bare input in the app's type and colours. */
export function Input({className, ...props}: InputProps) {
  const colors = useColors();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colors['ink-faint']}
      cursorColor={colors['brand-ink']}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      // A line height would push a single line off centre on iOS.
      className={clsx(
        'font-regular text-ink',
        props.multiline ? 'text-body' : 'text-[15px]',
        className,
      )}
      {...props}
    />
  );
}

export interface TextFieldProps extends InputProps {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  inputClassName?: string;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  className,
  inputClassName,
  ...input
}: TextFieldProps) {
  const note = error || hint;
  useAnnouncement(error);
  return (
    <View className={clsx('gap-1.5', className)}>
      {!hideLabel && (
        <Text aria-hidden size="footnote" font="medium" tone="ink-soft">
          {label}
        </Text>
      )}
      <Input
        aria-label={label}
        className={clsx(
          'min-h-11 rounded-md border bg-card px-3 py-2.5',
          error
            ? 'border-bad focus:border-bad'
            : 'border-line-bold focus:border-brand',
          inputClassName,
        )}
        {...input}
      />
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          aria-live={error ? 'polite' : undefined}
          size="caption"
          tone={error ? 'bad' : 'ink-faint'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}
