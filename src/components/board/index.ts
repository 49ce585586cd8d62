export * from './Board';
export * from './BoardSkeleton';
