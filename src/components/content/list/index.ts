export * from './ContentIcon';
export * from './ContentList';
export * from './ContentRow';
export * from './ContentSummary';
export * from './IssueFacts';
export * from './PullRequestFacts';
