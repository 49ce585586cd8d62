export * from './FieldValuePicker';
