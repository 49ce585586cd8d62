import {useState} from 'react';
import {View} from 'react-native';
import {addDays, dayOf, startOfDay, type Day} from '../../domain/calendar';
import {instantAt, sinceText, usualSince} from '../../domain/standUp/since';
import type {Planning} from '../../stores/planning/usePlanning';
import {useServices} from '../../stores/scope';
import {Button, DropdownButton, Picker, Sheet, TextField} from '../common';

const OTHER = {id: 'other', label: 'Another time…'};

interface SinceProps {
  since: number;
  /** Undefined for the last working day. */
  onChange(since: number | undefined): void;
}

function TimeSheet({since, onChange, onClose}: SinceProps & {onClose(): void}) {
  const {DatePicker} = useServices();
  const [day, setDay] = useState(dayOf(since));
  const [time, setTime] = useState('');
  const [isTried, setIsTried] = useState(false);
  const instant = instantAt(day, time);
  const problem =
    instant === undefined
      ? 'Write a time such as 9:30.'
      : instant > Date.now() && 'That time is yet to come.';

  function apply() {
    setIsTried(true);
    if (!problem) {
      onClose();
      onChange(instant);
    }
  }

  return (
    <Sheet
      title="Changes since"
      onClose={onClose}
      footer={<Button label="Apply" onPress={apply} />}>
      <View className="gap-3">
        <TextField
          label="Time"
          placeholder="0:00"
          value={time}
          onChangeText={setTime}
          onSubmitEditing={apply}
          error={(isTried && problem) || undefined}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
        />
        <DatePicker label="Day" value={day} onChange={setDay} />
      </View>
    </Sheet>
  );
}

function presetsOf({today, sprints}: Planning) {
  const from = (label: string, day: Day) => ({
    label,
    at: startOfDay(day).getTime(),
  });
  const sprint = sprints.find(({timing}) => timing === 'current')?.iteration;
  return [
    {label: 'Last working day', at: usualSince(today)},
    from('Today', today),
    from('A week ago', addDays(today, -7)),
    ...(sprint ? [from(`Start of ${sprint.title}`, sprint.startDate)] : []),
  ].map(preset => ({
    ...preset,
    id: preset.label,
    detail: `Since ${sinceText(preset.at, today)}`,
  }));
}

export function SinceButton({
  planning,
  since,
  onChange,
}: SinceProps & {planning: Planning}) {
  const [sheet, setSheet] = useState<'presets' | 'time'>();
  const presets = presetsOf(planning);
  const close = () => setSheet(undefined);
  const choose = (at?: number) =>
    onChange(at === usualSince(planning.today) ? undefined : at);
  return (
    <>
      <DropdownButton
        label={`Since ${sinceText(since, planning.today)}`}
        onPress={() => setSheet('presets')}
      />
      {sheet === 'presets' && (
        <Picker
          title="Changes since"
          options={[...presets, OTHER]}
          selected={[(presets.find(({at}) => at === since) ?? OTHER).id]}
          onPick={([id]) =>
            id === OTHER.id
              ? setSheet('time')
              : choose(presets.find(it => it.id === id)?.at)
          }
          onClose={close}
        />
      )}
      {sheet === 'time' && (
        <TimeSheet since={since} onChange={choose} onClose={close} />
      )}
    </>
  );
}
