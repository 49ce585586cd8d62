import type {Person} from '../content';
import {isSameBody} from '../content/itemText';

export const VERDICTS = ['approved', 'changes_requested', 'commented'] as const;
export type Verdict = (typeof VERDICTS)[number];

/** Where in a pull request's changes a comment was left. */
export interface Place {
  reviewId: string;
  path: string;
  line?: number;
  /** The last lines of the diff up to that place. */
  excerpt: string;
  isOutdated: boolean;
  /** The comment that began its thread. */
  replyToId?: string;
}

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
  /** Why a moderator hid it, such as "off-topic". */
  hiddenAs?: string;
  verdict?: Verdict | 'dismissed';
  /** The commit that a review is about. */
  commit?: string;
  place?: Place;
}

export type CommentRef = Pick<Comment, 'id' | 'kind'>;

/** What keeps the viewer from commenting and reviewing. */
export type ConversationLock = 'locked' | 'archived';

export interface Conversation {
  /** Oldest first, each review before its line comments. */
  comments: Comment[];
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

/**
 * Comments as they are read: a comment alone, or a review with its line
 * comments, each followed by its replies.
 */
export function groupComments(comments: Comment[]): Comment[][] {
  const groups = new Map<string, Comment[][]>();
  const threads = new Map<string | undefined, Comment[]>();
  for (const comment of comments) {
    const thread = threads.get(comment.place?.replyToId) ?? [];
    threads.set(comment.id, thread);
    thread.push(comment);
    if (thread.length === 1) {
      const groupId = comment.place?.reviewId ?? comment.id;
      const group = groups.get(groupId) ?? [];
      group.push(thread);
      groups.set(groupId, group);
    }
  }
  // GitHub wraps each reply in a review that says nothing itself.
  const isWrapper = ({verdict, body}: Comment) =>
    verdict === 'commented' && !body;
  return [...groups.values()]
    .map(group => group.flat())
    .filter(group => !group.every(isWrapper));
}
