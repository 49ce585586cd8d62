export * from './CandidateRow';
export * from './NewItemForm';
export * from './RepositoryPicker';
export * from './ResendDialog';
export * from './RevisionForm';
export * from './useAdditions';
