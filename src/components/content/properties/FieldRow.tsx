import {View} from 'react-native';
import type {DisabledReason} from '../../../domain/disabledReason';
import {chosenOptions, valueText} from '../../../domain/project/fieldValues';
import {OptionBadge, OptionDot, Text} from '../../common';
import {FieldSheet, type FieldSheetProps} from './FieldSheet';
import {PropertyRow} from './PropertyRow';

interface FieldRowProps extends Omit<FieldSheetProps, 'busy' | 'onClose'> {
  /** The item or issue that has the value. */
  ownerId: string;
  isStatus?: boolean;
  disabledReason?: DisabledReason;
  detail?: string;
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
