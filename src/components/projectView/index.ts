export * from './ProjectView';
export * from './savedViews/SavedViewList';
