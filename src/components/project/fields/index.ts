export * from './FieldValuePicker';
export * from './ShiftChips';
