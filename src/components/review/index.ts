export * from './ChangesView';
export * from './ReviewButton';
export * from './ReviewSection';
