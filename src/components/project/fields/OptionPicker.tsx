import {chosenOptions} from '../../../domain/project/fieldValues';
import {OptionDot, Picker} from '../../common';
import type {FieldValuePickerProps} from './types';

export function OptionPicker({
  field,
  value,
  subtitle,
  onPick,
  onClose,
}: FieldValuePickerProps) {
  const multiple = field.type === 'multi_select';
  const valueOf = (ids: string[]) =>
    multiple ? {optionIds: ids} : {optionId: ids[0]};
  return (
    <Picker
      title={field.name}
      subtitle={subtitle}
      multiple={multiple}
      options={field.options.map(({id, name, color}) => ({
        id,
        label: name,
        leading: <OptionDot color={color} />,
      }))}
      selected={chosenOptions(field, value).map(({id}) => id)}
      clearLabel="Clear"
      emptyText="This field has no options yet"
      onPick={ids => onPick(ids.length > 0 ? valueOf(ids) : undefined)}
      onClose={onClose}
    />
  );
}
