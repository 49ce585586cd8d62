export * from './BulkFailures';
export * from './BulkProgress';
export * from './SelectionBar';
