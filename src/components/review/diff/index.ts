export * from './DiffExcerpt';
export * from './DiffList';
export * from './DiffStat';
