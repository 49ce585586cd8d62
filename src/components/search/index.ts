export * from './ResultList';
export * from './searchRows';
export * from './useOpenResult';
export * from './useSearch';
