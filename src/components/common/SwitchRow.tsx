import clsx from 'clsx';
import {View} from 'react-native';
import {Pressable} from './Pressable';
import {ROW_FRAME, RowLabel} from './Row';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so it is one large target with one label. */
export function SwitchRow({label, value, onChange}: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}

      onPress={() => onChange(!value)}
      className={clsx(ROW_FRAME, 'active:bg-pressed')}>
      <RowLabel label={label} />
      <View
        className={clsx(
          'w-11 rounded-full p-[3px]',
          value ? 'items-end bg-brand' : 'items-start bg-ink-faint',
        )}>
        <View className="h-5 w-5 rounded-full bg-on-brand" />
      </View>
    </Pressable>
  );
}
