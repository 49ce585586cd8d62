import clsx from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Pressable} from './Pressable';
import {Text} from './Text';

export interface ChipProps {
  label: string;
  icon?: IconName;
  leading?: ReactNode;
  /** A figure after the label. */
  detail?: string;
  disabled?: boolean;
  hint?: string;
  /** Given, the chip is a checkbox; otherwise it is a button. */
  selected?: boolean;
  onPress?(): void;
  /** Makes the whole chip a "Remove …" button. */
  onRemove?(): void;
}

export function Chip({
  label,
  icon,
  leading,
  detail,
  disabled,
  hint,
  selected,
  onPress,
  onRemove,
}: ChipProps) {
  const isToggle = selected !== undefined && !onRemove;
  const isTinted = selected ?? Boolean(onRemove);
  const tone = isTinted ? 'brand-ink' : 'ink-soft';
  return (
    <Pressable
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? selected : undefined}
      aria-label={onRemove ? `Remove ${label}` : label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => (onRemove ?? onPress)?.()}
      className="min-h-11 min-w-11 max-w-full justify-center rounded-full py-1 active:opacity-60">
      <View
        className={clsx(
          'min-h-[34px] flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          // The border tells a chosen chip to those who can't see its tint.
          isTinted ? 'border-brand bg-brand-tint' : 'border-line bg-card',
          disabled && 'opacity-40',
        )}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        {leading}
        <Text
          size="footnote"
          font="medium"
          tone={tone}
          numberOfLines={1}
          className="shrink">
          {label}
        </Text>
        {detail ? (
          <Text size="footnote" tone={isTinted ? tone : 'ink-faint'}>
            {detail}
          </Text>
        ) : null}
        {onRemove && <Icon name="x" size={14} tone={tone} />}
      </View>
    </Pressable>
  );
}
