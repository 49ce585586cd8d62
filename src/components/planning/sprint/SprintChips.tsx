import {View} from 'react-native';
import type {Sprint} from '../../../domain/planning/sprints';
import type {Planning} from '../../../stores/planning/usePlanning';
import {ChoiceChips, IconButton} from '../../common';
import {WIDE_PAGE} from '../../layout';
import {AddSprint} from '../../projectSetup';

const NEXT_CHIP_WIDTH = 150;

interface SprintChipsProps {
  planning: Planning;
  sprint?: Sprint;
  onChange(iterationId: string): void;
}

export function SprintChips({planning, sprint, onChange}: SprintChipsProps) {
  return (
    <View className={`${WIDE_PAGE} pt-1.5`}>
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
