import {View} from 'react-native';
import type {Sprint} from '../../../domain/planning/sprints';
import type {Planning} from '../../../stores/planning/usePlanning';
import {IconButton} from '../../common';
import {AddSprint} from '../../projectSetup';
import {ChoiceChips} from '../../projectView/filter/ChoiceChips';

const NEXT_CHIP_WIDTH = 150;

interface SprintChipsProps {
  planning: Planning;
  sprint?: Sprint;
  onChange(iterationId: string): void;
}

export function SprintChips({planning, sprint, onChange}: SprintChipsProps) {
  return (
    <View className="w-full max-w-[1280px] self-center pt-1.5">
      <ChoiceChips
        label="Sprints"
        peek={NEXT_CHIP_WIDTH}
        choices={planning.sprints.map(({iteration: {id, title}}) => ({
          id,
          label: title,
          selected: id === sprint?.iteration.id,
          onPress: () => onChange(id),
        }))}
        trailing={
          <AddSprint project={planning.project}>
            {control => <IconButton icon="plus" {...control} />}
          </AddSprint>
        }
      />
    </View>
  );
}
