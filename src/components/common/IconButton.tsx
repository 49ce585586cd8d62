import clsx from 'clsx';
import {View} from 'react-native';
import type {Action} from './Button';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Pressable} from './Pressable';
import {Spinner} from './Spinner';
import {Text} from './Text';

export interface IconButtonProps extends Action {
  icon: IconName;
  variant?: 'outlined' | 'plain';
  /** Writes the label beside the icon, as wide toolbars do. */
  showLabel?: boolean;
  active?: boolean;
  filled?: boolean;
  busy?: boolean;
  /** Spins as `busy` does, but can still be pressed. */
  pending?: boolean;
  disabled?: boolean;
  hint?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  showLabel,
  active,
  filled,
  busy,
  pending = busy,
  disabled,
  hint,
}: IconButtonProps) {
  const isOutlined = variant === 'outlined';
  const tone = active ? 'brand-ink' : 'ink-soft';
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className="rounded-md p-[3px] active:opacity-60">
      <View
        className={clsx(
          'min-h-[38px] min-w-[38px] flex-row items-center justify-center gap-1.5 rounded-md',
          isOutlined &&
            (active
              ? 'border border-brand-tint bg-brand-tint'
              : 'border border-line bg-card'),
          showLabel && 'px-3',
          disabled && 'opacity-40',
        )}>
        {pending ? (
          <Spinner />
        ) : (
          <Icon
            name={icon}
            size={isOutlined ? 18 : 20}
            tone={tone}
            filled={filled}
          />
        )}
        {showLabel && (
          <Text size="footnote" font="semibold" tone={tone}>
            {label}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
