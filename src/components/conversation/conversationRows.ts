import {
  groupComments,
  type Conversation,
  type Comment,
} from '../../domain/conversation';
import type {Failure} from '../../domain/failure';

export type ConversationRow = {key: string} & (
  | {type: 'conversationLabel'; count?: number}
  | {type: 'comment'; comment: Comment; first: boolean; last: boolean}
  | {
      type: 'conversationEnd';
      isComplete: boolean;
      isEmpty: boolean;
      failure?: Failure;
    }
);

export function conversationRows(
  conversation: Conversation | undefined,
  failure: Failure | undefined,
): ConversationRow[] {
  const {comments = [], isComplete = false} = conversation ?? {};
  const rows = groupComments(comments).flatMap(group =>
    group.map((comment, index): ConversationRow => ({
      type: 'comment',
      key: comment.id,
      comment,
      first: index === 0,
      last: index === group.length - 1,
    })),
  );
  const isEmpty = rows.length === 0;
  return [
    {
      type: 'conversationLabel',
      key: 'conversationLabel',
      count: isComplete ? rows.length : undefined,
    },
    ...rows,
    {
      type: 'conversationEnd',
      key: 'conversationEnd',
      isComplete,
      isEmpty,
      failure,
    },
  ];
}
