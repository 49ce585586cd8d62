import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import type {ComponentType} from 'react';
import {Platform, Pressable, Text} from 'react-native';

export interface DatePickerProps {
  label: string;
  /** A calendar day, YYYY-MM-DD. */
  value: string;
  onChange(day: string): void;
}

/** A control that sits inside a sheet and chooses one day. */
export type DatePicker = ComponentType<DatePickerProps>;

const DAY_FORMAT = 'YYYY-MM-DD';

/** The pickers deal in instants. Local noon is clear of every clock change. */
const pickerOptions = ({value, onChange}: DatePickerProps) => ({
  mode: 'date' as const,
  value: moment(`${value} 12`, `${DAY_FORMAT} HH`).toDate(),
  onValueChange: (_event: unknown, chosen: Date) =>
    onChange(moment(chosen).format(DAY_FORMAT)),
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
