export * from './ChipRow';
export * from './ChoicePicker';
export * from './FilterChips';
export * from './FilterSheet';
export * from './NoMatches';
export * from './QueryNotices';
export * from './SearchBox';
export * from './Suggestions';
