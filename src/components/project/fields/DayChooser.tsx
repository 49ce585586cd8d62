import {View} from 'react-native';
import {addDays, today, type Day} from '../../../domain/calendar';
import {useServices} from '../../../stores/scope';
import {Chip} from '../../common';
import {ShiftChips} from './ShiftChips';

const SHORTCUTS = [
  {label: 'Today', days: 0},
  {label: 'Tomorrow', days: 1},
  {label: 'In a week', days: 7},
];

interface DayChooserProps {
  day?: Day;
  onChange(day: Day): void;
}

export function DayChooser({day = today(), onChange}: DayChooserProps) {
  const {DatePicker} = useServices();
  return (
    <View className="gap-1.5">
      <ShiftChips onShift={days => onChange(addDays(day, days))} />
      <View className="-mt-1.5 flex-row flex-wrap gap-x-2">
        {SHORTCUTS.map(({label, days}) => (
          <Chip
            key={label}
            label={label}
            onPress={() => onChange(addDays(today(), days))}
          />
        ))}
      </View>
      <DatePicker label="Calendar" value={day} onChange={onChange} />
    </View>
  );
}
