export * from './MentionsRow';
export * from './NewIssueButton';
export * from './ProjectFacts';
export * from './WorkSegments';
