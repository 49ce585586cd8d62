export type {RelationRow} from './relationRows';
export {RelationRowView} from './RelationRowView';
export {SubIssueForm} from './SubIssueForm';
export {useRelationRows} from './useRelationRows';
