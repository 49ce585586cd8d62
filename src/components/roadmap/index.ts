export * from './DatesSheet';
export * from './ShiftItemSheet';
export * from './ShiftSheet';
