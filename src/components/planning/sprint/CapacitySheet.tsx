import {useState} from 'react';
import {View} from 'react-native';
import type {Person} from '../../../domain/content';
import {
  capacityIn,
  exceptionIn,
  readCapacity,
  withCapacity,
} from '../../../domain/planning/capacity';
import {useCapacities} from '../../../stores/preferences/capacityStore';
import {Button, Card, Sheet, SwitchRow, TextField} from '../../common';
import {weightName} from '../MeasureSheet';
import type {SprintSheetProps} from './types';

export function CapacitySheet({
  planning,
  sprint,
  person,
  onClose,
}: SprintSheetProps & {person: Person}) {
  const {iteration} = sprint;
  const capacities = useCapacities(planning.project.id, planning.measure);
  const capacity = capacities.of(person);
  const [typed, setTyped] = useState(`${capacityIn(capacity, sprint) ?? ''}`);
  const [isException, setIsException] = useState(
    exceptionIn(capacity, sprint) !== undefined,
  );
  const [refused, setRefused] = useState<string>();
  const {amount, problem} = readCapacity(typed);

  async function save() {
    const changed = withCapacity(capacity, sprint, {amount, isException});
    if (problem) {
      setRefused(typed);
    } else if ((await capacities.save(person, changed)).ok) {
      onClose();
    }
  }

  return (
    <Sheet
      title={`Capacity of ${person.login}`}
      subtitle={`${weightName(planning)} for a sprint · Kept on this device`}
      onClose={onClose}
      footer={<Button label="Save" onPress={save} />}>
      <View className="gap-3">
        <TextField
          label="Capacity"
          hideLabel
          placeholder="None"
          keyboardType="decimal-pad"
          autoFocus
          selectTextOnFocus
          value={typed}
          error={typed === refused ? problem : undefined}
          onChangeText={setTyped}
          submitBehavior="submit"
          onSubmitEditing={save}
        />
        <Card>
          <SwitchRow
            label={`Only in ${iteration.title}`}
            value={isException}
            onChange={setIsException}
          />
        </Card>
      </View>
    </Sheet>
  );
}
