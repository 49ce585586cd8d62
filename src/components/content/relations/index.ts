export type {RelationRow} from './relationRows';
export * from './RelationRowView';
export * from './SubIssueForm';
export * from './useRelations';
