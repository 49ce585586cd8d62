import {useState} from 'react';
import {View} from 'react-native';
import {addDays, today} from '../../domain/calendar';
import type {ProjectField} from '../../domain/project';
import {dateOf} from '../../domain/project/fieldValues';
import {readTyped} from '../../domain/project/typedValues';
import {useServices} from '../../stores/scope';
import {Segmented, TextField} from '../common';
import {DATE_INPUT, ShiftChips} from '../project/fields';

interface DateInputsProps {
  fields: ProjectField[];
  /** By field id. */
  typed: Record<string, string>;
  showsProblems: boolean;
  onChange(typed: Record<string, string>): void;
}

/** One or two dates to type, to pick from the calendar, or to shift together. */
export function DateInputs({
  fields,
  typed,
  showsProblems,
  onChange,
}: DateInputsProps) {
  const {DatePicker} = useServices();
  const [calendarId = '', setCalendarId] = useState(fields[0]?.id);
  const readingOf = (id: string) => readTyped('date', typed[id] ?? '');
  const days = new Map(
    fields.flatMap(({id}) => {
      const day = dateOf(readingOf(id).value);
      return day ? [[id, day] as const] : [];
    }),
  );
  const [firstDay = today()] = days.values();

  function shift(by: number) {
    const shifted = [...days].map(([id, day]) => [id, addDays(day, by)]);
    onChange({...typed, ...Object.fromEntries(shifted)});
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2.5">
        {fields.map(({id, name}) => (
          <TextField
            {...DATE_INPUT}
            key={id}
            label={name}
            value={typed[id]}
            error={showsProblems ? readingOf(id).problem : undefined}
            onChangeText={text => onChange({...typed, [id]: text})}
            className="shrink grow basis-32"
          />
        ))}
      </View>
      {days.size > 0 && <ShiftChips onShift={shift} />}
      {fields.length > 1 && (
        <Segmented
          label="Date that the calendar sets"
          options={fields.map(({id, name}) => ({value: id, label: name}))}
          value={calendarId}
          onChange={setCalendarId}
        />
      )}
      <DatePicker
        label="Calendar"
        value={days.get(calendarId) ?? firstDay}
        onChange={day => onChange({...typed, [calendarId]: day})}
      />
    </View>
  );
}
