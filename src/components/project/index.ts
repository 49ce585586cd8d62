export * from './DirectoryList';
export * from './FollowStar';
export * from './ProjectPicker';
