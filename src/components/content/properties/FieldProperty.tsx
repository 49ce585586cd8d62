import {View} from 'react-native';
import {shortDay, type Day} from '../../../domain/calendar';
import type {DisabledReason} from '../../../domain/disabledReason';
import type {FieldValue, ProjectField} from '../../../domain/project';
import {
  chosenOptions,
  dateOf,
  valueText,
} from '../../../domain/project/fieldValues';
import {useToday} from '../../../stores/todayStore';
import {OptionBadge, OptionDot, Text} from '../../common';
import {FieldSheet, type FieldSheetProps} from './FieldSheet';
import {
  PropertyControl,
  type PropertyLook,
  type ShownValue,
} from './PropertyControl';

function shownStatus(field: ProjectField, value?: FieldValue): ShownValue {
  const text = valueText(field, value);
  const dot = <OptionDot color={chosenOptions(field, value)[0]?.color} />;
  return {
    text,
    chip: {leading: dot},
    drawing: (
      <View className="shrink flex-row items-center gap-1.5">
        {dot}
        <Text className="shrink text-right">{text}</Text>
      </View>
    ),
  };
}

function shownField(
  field: ProjectField,
  value: FieldValue | undefined,
  today: Day,
): ShownValue {
  const text = valueText(field, value);
  const options = chosenOptions(field, value);
  const day = dateOf(value);
  const name = (
    <Text
      size="caption"
      tone="ink-faint"
      numberOfLines={1}
      className="max-w-32">
      {field.name}
    </Text>
  );
  return {
    text,
    chip:
      field.type === 'iteration'
        ? {icon: 'repeat'}
        : {leading: name, label: day ? shortDay(day, today) : text},
    drawing:
      options.length > 0 &&
      options.map(option => <OptionBadge key={option.id} option={option} />),
  };
}

interface FieldPropertyProps extends Omit<FieldSheetProps, 'onClose'> {
  /** The item or issue that has the value. */
  ownerId: string;
  /** What pending edits will make of the value. The picker starts from it. */
  asked?: {value?: FieldValue};
  look?: PropertyLook;
  isStatus?: boolean;
  disabledReason?: DisabledReason;
  detail?: string;
}

export function FieldProperty({
  ownerId,
  field,
  value,
  asked = {value},
  look,
  isStatus,
  disabledReason,
  detail,
  ...sheet
}: FieldPropertyProps) {
  const today = useToday(({day}) => day);
  return (
    <PropertyControl
      {...(isStatus ? shownStatus : shownField)(field, value, today)}
      label={field.name}
      look={look}
      target={{id: ownerId, aspect: field.id}}
      disabledReason={disabledReason}
      detail={detail}
      renderPicker={onClose => (
        <FieldSheet {...sheet} {...asked} field={field} onClose={onClose} />
      )}
    />
  );
}
