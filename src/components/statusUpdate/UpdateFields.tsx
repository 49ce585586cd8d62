import {useState} from 'react';
import {View} from 'react-native';
import {dateOf} from '../../domain/project/fieldValues';
import {UPDATE_STATUSES, type UpdateText} from '../../domain/statusUpdate';
import {Card, Chip, Notice, OptionDot, Row} from '../common';
import {FieldValuePicker} from '../project/fields';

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
  const [picked, setPicked] = useState<(typeof DATE_PARTS)[number]>();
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
          <Row
            key={part}
            label={PART_LABELS[part]}
            value={text[part] || 'None'}
            disabled={isSaving}
            onPress={() => setPicked(part)}
          />
        ))}
      </Card>
      {text.targetDate !== '' && text.targetDate < text.startDate && (
        <Notice
          tone="caution"
          title="The target date is before the start date"
        />
      )}
      {picked && (
        <FieldValuePicker
          field={{
            id: picked,
            name: PART_LABELS[picked],
            type: 'date',
            options: [],
            iterations: [],
          }}
          value={text[picked] ? {type: 'date', date: text[picked]} : undefined}
          onPick={value => onChange({[picked]: dateOf(value) ?? ''})}
          onClose={() => setPicked(undefined)}
        />
      )}
    </View>
  );
}
