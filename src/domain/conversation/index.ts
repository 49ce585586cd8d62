import {extendsBody, isSameBody} from '../content/itemText';
import {lastOfEach} from '../lists';
import {joinBlocks} from '../markdown/writing';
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

/** Whether a comment has the text that was sent, to which someone may have added since. */
export const saysAllOf = ({body, isEdited}: Comment, sent: string): boolean =>
  readsAlike(body, sent) || (isEdited && extendsBody(body, sent));

/** Adds a quotation to a reply that may already be begun. */
export const withQuote = (reply: string, quoted: string): string =>
  joinBlocks([
    reply.trimEnd(),
    `> ${trimBody(quoted).replace(/\r?\n/g, '\n> ')}\n\n`,
  ]);

export const withComment = (comments: Comment[], comment: Comment): Comment[] =>
  lastOfEach([...comments, comment], ({id}) => id);
