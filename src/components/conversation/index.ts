export {CommentBox} from './CommentBox';
export {ConversationRowView} from './ConversationRowView';
export type {ConversationRow} from './conversationRows';
export {ReactButton, ReactionChips} from './Reactions';
export {SuggestingField} from './SuggestingField';
export {useConversation} from './useConversation';
export {VERDICT_STYLES} from './verdictStyles';
