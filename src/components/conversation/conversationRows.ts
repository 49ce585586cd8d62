import {
  groupRemarks,
  type Conversation,
  type Remark,
} from '../../domain/conversation';
import type {Failure} from '../../domain/failure';

export type ConversationRow = {key: string} & (
  | {type: 'conversationLabel'; count?: number}
  | {type: 'remark'; remark: Remark; first: boolean; last: boolean}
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
  const {remarks = [], isComplete = false} = conversation ?? {};
  const rows = groupRemarks(remarks).flatMap(group =>
    group.map((remark, index): ConversationRow => ({
      type: 'remark',
      key: remark.id,
      remark,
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
