export * from './IncomingLink';
export * from './useAccountOffer';
export * from './useLinkedRow';
export * from './useOpenTarget';
export * from './useSideItem';
