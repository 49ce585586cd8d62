import clsx from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Pressable} from './Pressable';
import {Spinner} from './Spinner';
import {Text, type Tone} from './Text';

export const ROW_FRAME =
  'min-h-[46px] flex-row items-center gap-3 px-3.5 py-2.5';

interface RowLabelProps {
  label: string;
  /** A second line under the label. */
  detail?: string;
  tone?: Tone;
  className?: string;
}

export function RowLabel({
  label,
  detail,
  tone,
  className = 'flex-1',
}: RowLabelProps) {
  return (
    <View className={className}>
      <Text tone={tone} className="text-left">
        {label}
      </Text>
      {detail ? (
        <Text size="caption" tone="ink-faint" className="text-left">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

interface RowProps extends Omit<RowLabelProps, 'className'> {
  icon?: IconName;
  leading?: ReactNode;
  /** The right side: children first, then this text. */
  value?: string;
  children?: ReactNode;
  onPress?(): void;
  /** Shown at the end of a row that can be pressed. */
  trailingIcon?: IconName | null;
  busy?: boolean;
  /** Spins as `busy` does, but can still be pressed. */
  pending?: boolean;
  disabled?: boolean;
  hint?: string;
  'aria-label'?: string;
}

export function Row({
  label,
  detail,
  tone,
  icon,
  leading,
  value,
  children,
  onPress,
  trailingIcon = 'chevron-right',
  busy,
  pending = busy,
  disabled,
  hint,
  'aria-label': spokenLabel,
}: RowProps) {
  const hasValue = Boolean(value || children);
  const usualTone = hasValue ? 'ink-soft' : 'ink';
  const ownTone = disabled ? 'ink-faint' : tone;
  const content = (
    <>
      {icon && <Icon name={icon} tone={ownTone} />}
      {leading}
      {/* A value that is too long for the label's line moves under it. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <RowLabel
          label={label}
          detail={detail}
          tone={ownTone ?? usualTone}
          className={
            hasValue && !detail ? 'shrink' : 'shrink grow-[9] basis-32'
          }
        />
        {hasValue && (
          <View className="shrink grow flex-row flex-wrap items-center justify-end gap-1.5">
            {children}
            {value ? (
              <Text numberOfLines={3} className="shrink text-right">
                {value}
              </Text>
            ) : null}
          </View>
        )}
      </View>
      {pending && <Spinner />}
      {onPress && trailingIcon && !pending && !disabled && (
        <View className="-mx-1">
          <Icon name={trailingIcon} size={16} tone="ink-faint" />
        </View>
      )}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-busy={pending}
      accessibilityHint={hint}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={clsx(ROW_FRAME, 'active:bg-pressed')}>
      {content}
    </Pressable>
  ) : (
    <View className={ROW_FRAME}>{content}</View>
  );
}
