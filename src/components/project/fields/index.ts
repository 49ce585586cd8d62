export {DayRow} from './DayRow';
export {FieldValuePicker} from './FieldValuePicker';
export {ShiftChips} from './ShiftChips';
export {DATE_INPUT} from './TypedValueSheet';
