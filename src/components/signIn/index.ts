export * from './Headline';
export * from './Setback';
export * from './UserCode';
export * from './Welcome';
