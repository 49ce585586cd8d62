import {View} from 'react-native';
import type {DisabledReason} from '../../../domain/disabledReason';
import type {Outcome} from '../../../domain/outcome';
import type {FieldValue, ProjectField} from '../../../domain/project';
import {
  chosenOptions,
  isSameValue,
  valueText,
} from '../../../domain/project/fieldValues';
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
  onSave(value: FieldValue | undefined): Promise<Outcome<unknown>>;
}

export function FieldRow({
  ownerId,
  field,
  value,
  isStatus,
  disabledReason,
  detail,
  onSave,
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
      renderPicker={({onClose, busy}) => (
        <FieldValuePicker
          {...sheet}
          field={field}
          value={value}
          keepsTypedText
          busy={busy}
          onPick={async picked => {
            if (isSameValue(picked, value) || (await onSave(picked)).ok) {
              onClose();
            }
          }}
          onClose={onClose}
        />
      )}>
      {options.length > 0 && drawing}
    </PropertyRow>
  );
}
