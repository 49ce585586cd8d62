import {useState} from 'react';
import {numberFieldsOf} from '../../domain/project/weight';
import type {Planning} from '../../stores/planning/usePlanning';
import {useDoneChoices} from '../../stores/preferences/doneStatusStore';
import {useWeightChoices} from '../../stores/preferences/weightsStore';
import {Card, OptionDot, Picker, Row, Sheet, Text} from '../common';

const BY_COUNT = {id: '', label: 'Item count'};
const NO_STATUS = {id: '', label: 'None'};

export const weightName = ({measure}: Planning): string =>
  measure.weightField?.name ?? BY_COUNT.label;

interface MeasureSheetProps {
  planning: Planning;
  onClose(): void;
}

/** Chooses a project's weight field and done status, and says what the figures mean. */
export function MeasureSheet({planning, onClose}: MeasureSheetProps) {
  const {project, measure} = planning;
  const {weightField, statusField, doneOption} = measure;
  const saveWeight = useWeightChoices(({save}) => save);
  const saveDone = useDoneChoices(({save}) => save);
  const [picking, setPicking] = useState<'weight' | 'done'>();
  const stopPicking = () => setPicking(undefined);

  return (
    <Sheet title="Measure" subtitle="Kept on this device" onClose={onClose}>
      <Card>
        <Row
          label="Weight"
          value={weightName(planning)}
          onPress={() => setPicking('weight')}
        />
        {statusField && (
          <Row
            label="Done status"
            value={doneOption?.name ?? NO_STATUS.label}
            onPress={() => setPicking('done')}
          />
        )}
      </Card>
      <Text size="footnote" tone="ink-faint" className="px-0.5 pt-3">
        An item is finished once it is closed as completed, merged or in the
        done status, and still counts when archived. One that is closed as not
        planned, as a duplicate or unmerged doesn’t count at all.
      </Text>
      {picking === 'weight' && (
        <Picker
          title="Weight"
          options={[
            ...numberFieldsOf(project).map(({id, name}) => ({id, label: name})),
            BY_COUNT,
          ]}
          selected={[weightField?.id ?? BY_COUNT.id]}
          onPick={([id]) => saveWeight(project.id, {fieldId: id || undefined})}
          onClose={stopPicking}
        />
      )}
      {picking === 'done' && statusField && (
        <Picker
          title="Done status"
          options={[
            ...statusField.options.map(({id, name, color}) => ({
              id,
              label: name,
              leading: <OptionDot color={color} />,
            })),
            NO_STATUS,
          ]}
          selected={[doneOption?.id ?? NO_STATUS.id]}
          onPick={([id]) => saveDone(project.id, {optionId: id || undefined})}
          onClose={stopPicking}
        />
      )}
    </Sheet>
  );
}
