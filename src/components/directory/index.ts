export * from './DirectoryList';
export * from './FollowStar';
