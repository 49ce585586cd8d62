import {View} from 'react-native';
import type {LineRange} from '../../../domain/review/place';
import {IconButton, Text} from '../../common';

interface RangeSteppersProps {
  range: LineRange;
  onChange(range: LineRange): void;
}

/** Moves each end of a range by a line. One end pushes the other, which also mends a tap on the wrong line. */
export function RangeSteppers({range, onChange}: RangeSteppersProps) {
  const {from, to, lines} = range;
  const ends = [
    {
      label: 'From',
      verb: 'Start',
      index: from,
      moved: (at: number) => ({from: at, to: Math.max(at, to)}),
    },
    {
      label: 'To',
      verb: 'End',
      index: to,
      moved: (at: number) => ({from: Math.min(at, from), to: at}),
    },
  ];
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      {ends.map(({label, verb, index, moved}) => (
        <View key={label} className="flex-row items-center">
          <Text size="footnote" tone="ink-soft" className="pr-1">
            {label} {lines[index]?.newNumber ?? lines[index]?.oldNumber}
          </Text>
          <IconButton
            icon="chevron-up"
            label={`${verb} a line earlier`}
            disabled={index === 0}
            onPress={() => onChange({...range, ...moved(index - 1)})}
          />
          <IconButton
            icon="chevron-down"
            label={`${verb} a line later`}
            disabled={index === lines.length - 1}
            onPress={() => onChange({...range, ...moved(index + 1)})}
          />
        </View>
      ))}
    </View>
  );
}
