export {CONTENT_PICKERS} from './contentPickers';
export {FieldSheet} from './FieldSheet';
export * from './IssuePicker';
export * from './Properties';
export {PropertyPicker} from './PropertyPicker';
