import type {Conversation} from '../../domain/conversation';
import {
  eventsBetween,
  type ActivityEvent,
} from '../../domain/conversation/activity';
import {
  commentsOf,
  groupComments,
  type ThreadedComment,
} from '../../domain/conversation/threads';
import type {Failure} from '../../domain/failure';

export type ConversationRow = {key: string} & (
  | {type: 'conversationLabel'; count?: number; hasEarlierEvents?: boolean}
  | {type: 'event'; event: ActivityEvent}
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
  statusEvents: ActivityEvent[] = [],
): ConversationRow[] {
  const {
    comments = [],
    threads = [],
    events = [],
    hasEarlierEvents,
    isComplete = false,
  } = conversation ?? {};
  const groups = groupComments({comments, threads});
  const gaps = eventsBetween(
    groups.map(([first]) => first?.comment.createdAt ?? ''),
    [...events, ...statusEvents],
  ).map(gap =>
    gap.map((event): ConversationRow => ({
      type: 'event',
      key: event.id,
      event,
    })),
  );
  const rows = groups.flatMap((group, place) => [
    ...(gaps[place] ?? []),
    ...group.map((member, index): ConversationRow => ({
      ...member,
      type: 'comment',
      key: member.comment.id,
      first: index === 0,
      last: index === group.length - 1,
    })),
  ]);
  const isEmpty = rows.length === 0;
  return [
    {
      type: 'conversationLabel',
      key: 'conversationLabel',
      hasEarlierEvents,
      count: isComplete ? groups.flat().flatMap(commentsOf).length : undefined,
    },
    ...rows,
    // Comments that are still to load may come before these.
    ...((isComplete && gaps.at(-1)) || []),
    {
      type: 'conversationEnd',
      key: 'conversationEnd',
      isComplete,
      isEmpty,
      failure,
    },
  ];
}
