export * from './CommentBox';
export * from './ConversationRowView';
export type {ConversationRow} from './conversationRows';
export * from './Reactions';
export * from './SuggestingField';
export * from './useConversation';
export * from './verdictStyles';
