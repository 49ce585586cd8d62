import {View} from 'react-native';
import {UPDATE_STATUSES, type UpdateText} from '../../domain/statusUpdate';
import {Card, Chip, Notice, OptionDot} from '../common';
import {DayRow} from '../project/fields';

export const PART_LABELS: Record<keyof UpdateText, string> = {
  status: 'Status',
  startDate: 'Start date',
  targetDate: 'Target date',
  body: 'Description',
};

const DATE_PARTS = ['startDate', 'targetDate'] as const;

export interface UpdateFieldsProps {
  text: UpdateText;
  isSaving: boolean;
  onChange(changes: Partial<UpdateText>): void;
}

/** An update's status and dates. */
export function UpdateFields({text, isSaving, onChange}: UpdateFieldsProps) {
  return (
    <View className="gap-2">
      <View
        role="group"
        aria-label={PART_LABELS.status}
        className="flex-row flex-wrap gap-x-2">
        {Object.values(UPDATE_STATUSES).map(({name, color}) => (
          <Chip
            key={name}
            label={name}
            leading={<OptionDot color={color} />}
            selected={name === text.status}
            disabled={isSaving}
            onPress={() => onChange({status: name})}
          />
        ))}
      </View>
      <Card>
        {DATE_PARTS.map(part => (
          <DayRow
            key={part}
            label={PART_LABELS[part]}
            day={text[part]}
            disabled={isSaving}
            onChange={day => onChange({[part]: day ?? ''})}
          />
        ))}
      </Card>
      {text.targetDate !== '' && text.targetDate < text.startDate && (
        <Notice
          tone="caution"
          title="The target date is before the start date"
        />
      )}
    </View>
  );
}
