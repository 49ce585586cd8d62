import {View} from 'react-native';
import {Chip} from '../../common';

const SHIFTS = [
  {label: '−1 week', days: -7},
  {label: '−1 day', days: -1},
  {label: '+1 day', days: 1},
  {label: '+1 week', days: 7},
];

/** Moves a date from where it is now. */
export function ShiftChips({onShift}: {onShift(days: number): void}) {
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {SHIFTS.map(({label, days}) => (
        <Chip key={label} label={label} onPress={() => onShift(days)} />
      ))}
    </View>
  );
}
