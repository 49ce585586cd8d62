import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import type {ComponentType} from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports
import {Platform, Pressable, Text} from 'react-native';
import {DAY_FORMAT, dayOf, type Day} from '../domain/calendar';

export interface DatePickerProps {
  label: string;
  value: Day;
  onChange(day: Day): void;
}

/** A control that sits inside a sheet and chooses one day. */
export type DatePicker = ComponentType<DatePickerProps>;

/** The pickers deal in instants. Local noon is clear of every clock change. */
const pickerOptions = ({value, onChange}: DatePickerProps) => ({
  mode: 'date' as const,
  value: moment(`${value} 12`, `${DAY_FORMAT} HH`).toDate(),
  onValueChange: (_event: unknown, chosen: Date) => onChange(dayOf(chosen)),
});

function InlineCalendar(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...pickerOptions(props)}
      display="inline"
      accessibilityLabel={props.label}
    />
  );
}

/** Android's calendar exists only as a dialog. */
function CalendarDialogButton(props: DatePickerProps) {
  const day = moment(props.value, DAY_FORMAT).format('dddd, LL');
  return (
    <Pressable
      role="button"
      aria-label={`${props.label}, ${day}`}
      className="min-h-12 justify-center rounded-md border border-line-bold bg-card px-3 active:bg-pressed"
      onPress={() => DateTimePickerAndroid.open(pickerOptions(props))}>
      <Text className="font-regular text-body text-ink">{day}</Text>
    </Pressable>
  );
}

export const SystemDatePicker: DatePicker =
  Platform.OS === 'android' ? CalendarDialogButton : InlineCalendar;
