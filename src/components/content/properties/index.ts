export {CONTENT_PICKERS} from './contentPickers';
export {FieldSheet} from './FieldSheet';
export {IssuePicker} from './IssuePicker';
export {Properties} from './Properties';
export {PropertyChips} from './PropertyChips';
export {PropertyPicker} from './PropertyPicker';
