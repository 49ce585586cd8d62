import {isSameBody} from '../content/itemText';
import type {ActivityEvent} from './activity';
import type {Comment} from './comment';
import type {Thread} from './threads';

export {VERDICTS, type Comment, type CommentRef, type Verdict} from './comment';

/** What keeps the viewer from commenting and reviewing. */
export type ConversationLock = 'locked' | 'archived';

export interface Conversation {
  /** Comments and reviews oldest first. Line comments get their order from `threads`. */
  comments: Comment[];
  threads: Thread[];
  /** The newest hundred, apart from status changes, which need project scope. */
  events?: ActivityEvent[];
  hasEarlierEvents?: boolean;
  isComplete: boolean;
  disabledReason?: ConversationLock;
}

/** Without outer blank lines. The first line's indent stays, since it can mean code. */
export const trimBody = (text: string): string =>
  text.trimEnd().replace(/^\s*\n/, '');

/** GitHub may trim what it is sent. */
export const readsAlike = (one: string, other: string): boolean =>
  isSameBody(one.trim(), other.trim());

/** Adds a quotation to a reply that may already be begun. */
export const withQuote = (reply: string, quoted: string): string =>
  `${reply.trimEnd()}\n\n> ${trimBody(quoted).replace(/\r?\n/g, '\n> ')}\n\n`.replace(
    /^\n+/,
    '',
  );

export const withComment = (
  comments: Comment[],
  comment: Comment,
): Comment[] =>
  comments.some(({id}) => id === comment.id)
    ? comments.map(known => (known.id === comment.id ? comment : known))
    : [...comments, comment];
