import clsx from 'clsx';
import {View} from 'react-native';
import {Input, type InputProps} from './Input';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

export interface TextFieldProps extends InputProps {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  className,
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
