import {useState} from 'react';
import {View} from 'react-native';
import type {DisabledReason} from '../../../domain/disabledReason';
import type {Outcome} from '../../../domain/outcome';
import type {FieldValue, ProjectField} from '../../../domain/project';
import {
  chosenOptions,
  isSameValue,
  valueText,
} from '../../../domain/project/fieldValues';
import type {ValueChange} from '../../../domain/projectItem/itemChange';
import {OptionBadge, OptionDot, Text} from '../../common';
import {FieldValuePicker} from '../../project/fields';
import {PropertyRow} from './PropertyRow';

interface FieldRowProps {
  /** The item or issue that has the value. */
  ownerId: string;
  field: ProjectField;
  value?: FieldValue;
  isStatus?: boolean;
  subtitle?: string;
  disabledReason?: DisabledReason;
  detail?: string;
  warningFor?(value: FieldValue): string | undefined;
  onSave(change: ValueChange): Promise<Outcome<unknown>>;
}

type FieldSheetProps = Pick<
  FieldRowProps,
  'field' | 'value' | 'subtitle' | 'warningFor' | 'onSave'
> & {busy: boolean; onClose(): void};

/** Holds the value as it was on opening, so that a refresh meanwhile isn't taken for an edit. */
function FieldSheet({value, onSave, ...picker}: FieldSheetProps) {
  const {field, onClose} = picker;
  const [base] = useState({value});

  async function save(picked: FieldValue | undefined) {
    // Any other choice is written even if it shows already, since GitHub may hold another.
    const isUnedited =
      ['text', 'multi_select'].includes(field.type) &&
      isSameValue(picked, base.value);
    if (isUnedited || (await onSave({field, value: picked, base})).ok) {
      onClose();
    }
  }

  return (
    <FieldValuePicker
      {...picker}
      value={base.value}
      keepsTypedText
      onPick={save}
    />
  );
}

export function FieldRow({
  ownerId,
  field,
  value,
  isStatus,
  disabledReason,
  detail,
  ...sheet
}: FieldRowProps) {
  const options = chosenOptions(field, value);
  const text = valueText(field, value);
  const drawing = isStatus ? (
    <View className="shrink flex-row items-center gap-1.5">
      <OptionDot color={options[0]?.color} />
      <Text className="shrink text-right">{text}</Text>
    </View>
  ) : (
    options.map(option => <OptionBadge key={option.id} option={option} />)
  );
  return (
    <PropertyRow
      label={field.name}
      text={text}
      target={{id: ownerId, aspect: field.id}}
      disabledReason={disabledReason}
      detail={detail}
      renderPicker={picker => (
        <FieldSheet {...sheet} {...picker} field={field} value={value} />
      )}>
      {options.length > 0 && drawing}
    </PropertyRow>
  );
}
