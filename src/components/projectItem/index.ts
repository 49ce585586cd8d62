export * from './ArchivedItems';
export * from './ArchivedItemsRow';
export * from './RestoreBar';
