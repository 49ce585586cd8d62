export {CONTENT_PICKERS} from './contentPickers';
export {FieldSheet} from './FieldSheet';
export * from './IssuePicker';
export * from './Properties';
export * from './PropertyChips';
export {PropertyPicker} from './PropertyPicker';
