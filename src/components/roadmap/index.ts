export {DatesSheet} from './DatesSheet';
export {ShiftItemSheet, useShiftableEntries} from './ShiftItemSheet';
export {ShiftSheet} from './ShiftSheet';
