export * from './CandidateRow';
export * from './NewItemForm';
export * from './RepositoryPicker';
export * from './ResendDialog';
export * from './EditItemForm';
export * from './useAdditions';
