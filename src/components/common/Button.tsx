import clsx from 'clsx';
import {View} from 'react-native';
import type {PropsWithChildren} from 'react';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Pressable} from './Pressable';
import {Spinner} from './Spinner';
import {Text} from './Text';

const VARIANTS = {
  primary: {face: 'border-brand bg-brand', tone: 'on-brand'},
  secondary: {face: 'border-line-bold bg-card', tone: 'ink'},
  plain: {face: 'border-transparent bg-transparent', tone: 'brand-ink'},
  danger: {face: 'border-bad/40 bg-bad-tint', tone: 'bad'},
} as const;

export interface Action {
  label: string;
  onPress(): void;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** The size for bars and notices. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Read after the label; says why a button is disabled. */
  hint?: string;
  'aria-label'?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  hint,
  'aria-label': spokenLabel = label,
  className,
}: ButtonProps) {
  const {face, tone} = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-busy={busy}
      accessibilityHint={hint}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 min-w-11 justify-center rounded-md active:opacity-70',
        className,
      )}>
      <View
        className={clsx(
          'flex-row items-center justify-center gap-2 rounded-md border py-1.5',
          compact ? 'min-h-[38px] px-3' : 'min-h-12 px-5',
          face,
          disabled && 'opacity-40',
        )}>
        {busy ? (
          <Spinner tone={tone} />
        ) : (
          icon && <Icon name={icon} size={compact ? 16 : 18} tone={tone} />
        )}
        <Text
          size={compact ? 'footnote' : 'body'}
          font="semibold"
          tone={tone}
          className="shrink text-center">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** Buttons side by side, which wrap where large text needs the room. */
export function ButtonRow({children}: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-2.5">{children}</View>;
}
