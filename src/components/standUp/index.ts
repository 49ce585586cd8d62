export * from './PageView';
export * from './PeopleChips';
export * from './ShareButton';
export * from './SinceButton';
export * from './StandUpNotices';
export * from './StandUpRow';
