export * from './IncomingLink';
export * from './useLinkedRow';
export * from './useOpenTarget';
export * from './useSideItem';
