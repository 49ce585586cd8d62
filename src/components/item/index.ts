export * from './ContentIcon';
export * from './ContentRow';
export * from './ContentSummary';
export * from './PullRequestFacts';
