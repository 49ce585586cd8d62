export * from './DiffList';
export * from './DiffStat';
