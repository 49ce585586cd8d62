import {View} from 'react-native';
import {
  MAX_COUNT,
  readAmount,
  type ShiftAmount,
} from '../../domain/roadmap/shiftAmount';
import {IconButton, Segmented, TextField} from '../common';

const UNITS = [
  {value: 'day', label: 'Days'},
  {value: 'week', label: 'Weeks'},
] as const;

const DIRECTIONS = [
  {value: 'earlier', label: 'Earlier'},
  {value: 'later', label: 'Later'},
] as const;

interface AmountFieldsProps {
  amount: ShiftAmount;
  onChange(amount: ShiftAmount): void;
}

export function AmountFields({amount, onChange}: AmountFieldsProps) {
  const count = readAmount(amount)?.count ?? 0;
  const type = (typed: string) => onChange({...amount, typed});
  return (
    <View className="gap-2.5">
      <View className="-mx-[3px] flex-row items-start gap-1.5">
        <IconButton
          icon="minus"
          label="One less"
          disabled={count <= 1}
          onPress={() => type(String(count - 1))}
        />
        <TextField
          label={`Number of ${amount.unit}s`}
          hideLabel
          keyboardType="number-pad"
          selectTextOnFocus
          value={amount.typed}
          error={
            count ? undefined : `Enter a whole number from 1 to ${MAX_COUNT}.`
          }
          onChangeText={type}
          className="flex-1"
        />
        <IconButton
          icon="plus"
          label="One more"
          disabled={count >= MAX_COUNT}
          onPress={() => type(String(count + 1))}
        />
      </View>
      <View className="flex-row gap-2.5">
        <Segmented
          label="Unit"
          options={UNITS}
          value={amount.unit}
          onChange={unit => onChange({...amount, unit})}
          className="flex-1"
        />
        <Segmented
          label="Direction"
          options={DIRECTIONS}
          value={amount.direction}
          onChange={direction => onChange({...amount, direction})}
          className="flex-1"
        />
      </View>
    </View>
  );
}
