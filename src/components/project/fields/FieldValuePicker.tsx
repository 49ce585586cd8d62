import {isTyped} from '../../../domain/project/typedValues';
import {OptionPicker} from './OptionPicker';
import {TypedValueSheet} from './TypedValueSheet';
import type {FieldValuePickerProps} from './types';

/** Picks or clears a value for a field of any type. It writes nothing itself. */
export function FieldValuePicker(props: FieldValuePickerProps) {
  const {type} = props.field;
  return isTyped(type) ? (
    <TypedValueSheet {...props} type={type} />
  ) : (
    <OptionPicker {...props} />
  );
}
