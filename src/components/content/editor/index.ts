export * from './CandidateRow';
export * from './NewItemForm';
export * from './RepositoryPicker';
export * from './CreationQuestion';
export * from './EditItemForm';
export * from './useAdditions';
