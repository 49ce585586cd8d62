export * from './EditUpdateForm';
export * from './LatestUpdate';
export * from './NewUpdateForm';
export * from './StatusUpdatesRow';
export * from './UpdateCard';
export * from './useNewUpdate';
