export * from './ChangesView';
export * from './ReviewBar';
export * from './ReviewButton';
export * from './ReviewSection';
export * from './useChanges';
