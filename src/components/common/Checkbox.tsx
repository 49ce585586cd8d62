import clsx from 'clsx';
import {Pressable, View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';

/** Only the drawing, for rows that are checkboxes as a whole. */
export function CheckMark({
  checked,
  size = 20,
}: {
  checked: boolean;
  size?: number;
}) {
  return (
    <Icon
      name={checked ? 'square-check' : 'square'}
      size={size}
      tone={checked ? 'brand-ink' : 'ink-faint'}
    />
  );
}

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
  disabled?: boolean;
}

export function Checkbox({label, checked, onChange, disabled}: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      className="active:opacity-60">
      <View
        className={clsx(
          'min-h-11 flex-row items-center gap-2.5',
          disabled && 'opacity-40',
        )}>
        <CheckMark checked={checked} />
        <Text className="shrink">{label}</Text>
      </View>
    </Pressable>
  );
}
