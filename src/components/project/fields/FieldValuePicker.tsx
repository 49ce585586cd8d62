import {isTyped} from '../../../domain/project/typedValues';
import {IterationPicker} from './IterationPicker';
import {OptionPicker} from './OptionPicker';
import {TypedValueSheet} from './TypedValueSheet';
import type {FieldValuePickerProps} from './types';

/** Picks or clears a value for a field of any type. It writes nothing itself. */
export function FieldValuePicker(props: FieldValuePickerProps) {
  const {type} = props.field;
  if (isTyped(type)) {
    return <TypedValueSheet {...props} type={type} />;
  }
  return type === 'iteration' ? (
    <IterationPicker {...props} />
  ) : (
    <OptionPicker {...props} />
  );
}
