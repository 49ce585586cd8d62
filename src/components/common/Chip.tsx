import clsx from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Pressable} from './Pressable';
import {Spinner} from './Spinner';
import {Text} from './Text';

/** iOS has no spinner under 20 points, so it is scaled to an icon's 14. */
const AS_ICON = {
  width: 14,
  alignItems: 'center',
  transform: [{scale: 14 / 20}],
} as const;

export interface ChipProps {
  label: string;
  'aria-label'?: string;
  /** A `value` stays readable while disabled. `dashed` offers what isn't there yet. */
  variant?: 'value' | 'dashed';
  icon?: IconName;
  leading?: ReactNode;
  /** A figure after the label. */
  detail?: string;
  disabled?: boolean;
  /** Spins, and can still be pressed. */
  pending?: boolean;
  /** Given, the chip folds and unfolds something. */
  expanded?: boolean;
  hint?: string;
  /** Given, the chip is a checkbox; otherwise it is a button. */
  selected?: boolean;
  onPress?(): void;
  /** Makes the whole chip a "Remove …" button. */
  onRemove?(): void;
}

export function Chip({
  label,
  'aria-label': spokenLabel = label,
  variant,
  icon,
  leading,
  detail,
  disabled,
  pending,
  expanded,
  hint,
  selected,
  onPress,
  onRemove,
}: ChipProps) {
  const isToggle = selected !== undefined && !onRemove;
  const isTinted = selected ?? Boolean(onRemove);
  const tone = isTinted ? 'brand-ink' : 'ink-soft';
  const frame =
    variant === 'dashed'
      ? 'border-dashed border-line-bold'
      : 'border-solid border-line bg-card';
  return (
    <Pressable
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? selected : undefined}
      aria-label={onRemove ? `Remove ${label}` : spokenLabel}
      aria-busy={pending}
      aria-expanded={expanded}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => (onRemove ?? onPress)?.()}
      className="min-h-11 min-w-11 max-w-full justify-center rounded-full py-1 active:opacity-60">
      <View
        className={clsx(
          'min-h-[34px] flex-row items-center justify-center gap-1.5 rounded-full border',
          variant ? 'px-3' : 'px-3.5',
          // The border tells a chosen chip to those who can't see its tint.
          isTinted ? 'border-brand bg-brand-tint' : frame,
          disabled && variant !== 'value' && 'opacity-40',
        )}>
        {icon && !pending && <Icon name={icon} size={14} tone={tone} />}
        {pending ? (
          // As wide as the icon that it stands in for, so that no neighbour moves.
          <View style={icon && AS_ICON}>
            <Spinner />
          </View>
        ) : (
          leading
        )}
        {label ? (
          <Text
            size="footnote"
            font="medium"
            tone={tone}
            numberOfLines={1}
            className="shrink">
            {label}
          </Text>
        ) : null}
        {detail ? (
          <Text size="footnote" tone={isTinted ? tone : 'ink-faint'}>
            {detail}
          </Text>
        ) : null}
        {expanded !== undefined && (
          <Icon
            name={expanded ? 'chevron-up' : 'chevron-down'}
            size={14}
            tone={tone}
          />
        )}
        {onRemove && <Icon name="x" size={14} tone={tone} />}
      </View>
    </Pressable>
  );
}
