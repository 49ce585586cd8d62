export * from './DisplaySection';
export * from './SavedViewList';
export * from './SaveViewDialog';
export * from './ViewBar';
