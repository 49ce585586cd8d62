export type {RelationRow} from './relationRows';
export {RelationRowView} from './RelationRowView';
export {SubIssueForm} from './SubIssueForm';
export {useRelations} from './useRelations';
