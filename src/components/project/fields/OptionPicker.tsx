import {choiceValue, chosenOptions} from '../../../domain/project/fieldValues';
import {OptionDot, Picker} from '../../common';
import type {FieldValuePickerProps} from './types';

export function OptionPicker({
  field,
  value,
  subtitle,
  onPick,
  onClose,
}: FieldValuePickerProps) {
  return (
    <Picker
      title={field.name}
      subtitle={subtitle}
      multiple={field.type === 'multi_select'}
      options={field.options.map(({id, name, color}) => ({
        id,
        label: name,
        leading: <OptionDot color={color} />,
      }))}
      selected={chosenOptions(field, value).map(({id}) => id)}
      clearLabel="Clear"
      emptyText="This field has no options yet"
      onPick={ids => onPick(choiceValue(field.type, ids))}
      onClose={onClose}
    />
  );
}
