export * from './MergeBox';
export * from './WriteButton';
