import type {ComponentType} from 'react';

export interface DatePickerProps {
  label: string;
  /** A calendar day, YYYY-MM-DD. */
  value: string;
  onChange(day: string): void;
}

/** A control that sits inside a sheet and chooses one day. */
export type DatePicker = ComponentType<DatePickerProps>;
