import {useState} from 'react';
import {View} from 'react-native';
import {lastDayOf} from '../../domain/calendar';
import type {Iteration} from '../../domain/project';
import {iterationProblems} from '../../domain/projectSetup/iterations';
import {countOf} from '../../domain/text';
import {Card, Chip, Notice, Row, TextField} from '../common';
import {DayRow} from '../project/fields';

const USUAL_LENGTHS = [7, 14, 21, 28];

const lengthText = (days: number) =>
  days % 7 === 0 ? countOf(days / 7, 'week') : countOf(days, 'day');

interface IterationFormProps {
  iteration: Iteration;
  others?: readonly Iteration[];
  titleLabel?: string;
  onChange(iteration: Iteration): void;
}

export function IterationForm({
  iteration,
  others = [],
  titleLabel = 'Title',
  onChange,
}: IterationFormProps) {
  const {title, startDate} = iteration;
  const [lengths] = useState(() =>
    [...new Set([...USUAL_LENGTHS, iteration.duration])].sort((a, b) => a - b),
  );
  const problems = iterationProblems(iteration, others);
  const change = (part: Partial<Iteration>) =>
    onChange({...iteration, ...part});
  return (
    <>
      <TextField
        label={titleLabel}
        value={title}
        onChangeText={text => change({title: text})}
        error={problems.title}
      />
      <View
        role="group"
        aria-label="Length"
        className="flex-row flex-wrap gap-x-1.5">
        {lengths.map(duration => (
          <Chip
            key={duration}
            label={lengthText(duration)}
            selected={duration === iteration.duration}
            onPress={() => change({duration})}
          />
        ))}
      </View>
      <Card>
        <DayRow
          label="First day"
          day={startDate}
          onChange={day => change({startDate: day ?? startDate})}
        />
        <Row label="Last day" value={lastDayOf(iteration)} />
      </Card>
      {problems.days && <Notice tone="bad" title={problems.days} />}
    </>
  );
}
