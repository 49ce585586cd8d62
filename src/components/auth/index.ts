export * from './Headline';
export * from './SignInProblem';
export * from './UserCode';
export * from './Welcome';
