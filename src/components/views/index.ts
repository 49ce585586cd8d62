export * from './DisplaySection';
export * from './SavedViewList';
export * from './SaveViewSheet';
export * from './ViewBar';
