import type {Conversation} from '../../domain/conversation';
import {
  commentsOf,
  groupComments,
  type ThreadedComment,
} from '../../domain/conversation/threads';
import type {Failure} from '../../domain/failure';

export type ConversationRow = {key: string} & (
  | {type: 'conversationLabel'; count?: number}
  | ({type: 'comment'; first: boolean; last: boolean} & ThreadedComment)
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
  const {comments = [], threads = [], isComplete = false} = conversation ?? {};
  const groups = groupComments({comments, threads});
  const rows = groups.flatMap(group =>
    group.map((member, index): ConversationRow => ({
      ...member,
      type: 'comment',
      key: member.comment.id,
      first: index === 0,
      last: index === group.length - 1,
    })),
  );
  const isEmpty = rows.length === 0;
  return [
    {
      type: 'conversationLabel',
      key: 'conversationLabel',
      count: isComplete ? groups.flat().flatMap(commentsOf).length : undefined,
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
