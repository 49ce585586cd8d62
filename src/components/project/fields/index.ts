export * from './FieldValuePicker';
export * from './ShiftChips';
export {DATE_INPUT} from './TypedValueSheet';
