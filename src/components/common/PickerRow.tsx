import clsx from 'clsx';
import type {ReactNode} from 'react';
import {CheckMark} from './CheckMark';
import {Icon} from './Icon';
import {Pressable} from './Pressable';
import {ROW_FRAME, RowLabel} from './Row';

export interface PickerOption {
  id: string;
  label: string;
  detail?: string;
  leading?: ReactNode;
  disabled?: boolean;
}

interface PickerRowProps {
  option: PickerOption;
  checked: boolean;
  multiple?: boolean;
  onPress(): void;
}

export function PickerRow({
  option,
  checked,
  multiple,
  onPress,
}: PickerRowProps) {
  const {label, detail, leading, disabled} = option;
  return (
    <Pressable
      role={multiple ? 'checkbox' : 'radio'}
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        ROW_FRAME,
        'active:bg-pressed',
        checked && 'bg-brand-tint',
      )}>
      {multiple && <CheckMark checked={checked} />}
      {leading}
      <RowLabel
        label={label}
        detail={detail}
        tone={disabled ? 'ink-faint' : 'ink'}
      />
      {!multiple && checked && <Icon name="check" tone="brand-ink" />}
    </Pressable>
  );
}
