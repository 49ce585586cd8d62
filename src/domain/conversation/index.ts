import type {Person} from '../content';
import {isSameBody} from '../content/itemText';
import type {ActivityEvent} from './activity';
import type {Reactions} from './reactions';
import type {Thread} from './threads';

export const VERDICTS = ['approved', 'changes_requested', 'commented'] as const;
export type Verdict = (typeof VERDICTS)[number];

/** Anything said under an issue or pull request. */
export interface Comment {
  id: string;
  kind: 'comment' | 'review' | 'line_comment';
  /** Missing for a deleted account. */
  author?: Pick<Person, 'login' | 'avatarUrl'>;
  body: string;
  /** Kept only where it has image addresses. */
  bodyHTML?: string;
  url: string;
  createdAt: string;
  isEdited: boolean;
  isOwn: boolean;
  canUpdate: boolean;
  canDelete: boolean;
  reactions?: Reactions;
  /** Why a moderator hid it, such as "off-topic". */
  hiddenAs?: string;
  verdict?: Verdict | 'dismissed';
  /** Part of the viewer's unsubmitted review, so nobody else sees it. */
  isPending?: boolean;
  /** The commit that a review is about. */
  commit?: string;
}

export type CommentRef = Pick<Comment, 'id' | 'kind'>;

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
