export * from './DraftCard';
export * from './DraftSheet';
export * from './ThreadView';
