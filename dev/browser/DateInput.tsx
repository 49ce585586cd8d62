import {useEffect, useRef} from 'react';
import type {DatePickerProps} from '../../src/native/datePicker';

export function DateInput({label, value, onChange}: DatePickerProps) {
  const input = useRef<HTMLInputElement>(null);

  // Left uncontrolled, since a half-typed date has no value to hand back.
  useEffect(() => {
    if (input.current && input.current.value !== value) {
      input.current.value = value;
    }
  }, [value]);

  return (
    <input
      ref={input}
      type="date"
      required
      max="9999-12-31"
      aria-label={label}
      onChange={({target}) => target.value && onChange(target.value)}
    />
  );
}
