import {placeText, type Place} from '../review/place';
import type {Comment} from './comment';

/** A discussion at one place in a pull request's changes. */
export interface Thread extends Omit<Place, 'line'> {
  id: string;
  /** The review that began it. */
  reviewId?: string;
  /** In the commit that it was begun on. Missing for a whole file. */
  line?: number;
  /** Where that line is in the newest commit, unless it is outdated. */
  currentLine?: number;
  canReply: boolean;
  /** Whether the viewer may resolve it, or unresolve it if it is resolved. */
  canResolve: boolean;
  isOutdated: boolean;
  isResolved: boolean;
  /** Oldest first. The conversation holds the comments, and drops deleted ones. */
  commentIds: string[];
}

/** Its file and lines, numbered as they are now unless it is outdated. */
export function threadPlaceText(thread: Thread): string {
  const {line = 0, currentLine = line, start} = thread;
  return placeText({
    ...thread,
    line: currentLine,
    start: start && {...start, line: start.line + currentLine - line},
  });
}

interface CommentsAndThreads {
  comments: Comment[];
  threads: Thread[];
}

export interface FullThread {
  thread: Thread;
  comments: Comment[];
}

/** Each thread with its comments, without threads whose comments were all deleted. */
export function fullThreads({
  comments,
  threads,
}: CommentsAndThreads): FullThread[] {
  const byId = new Map(comments.map(comment => [comment.id, comment]));
  return threads
    .map(thread => ({
      thread,
      comments: thread.commentIds.flatMap(id => byId.get(id) ?? []),
    }))
    .filter(full => full.comments.length > 0);
}

export interface ThreadedComment {
  comment: Comment;
  thread?: Thread;
  /** What follows the comment in its thread. */
  replies?: Comment[];
}

export const commentsOf = ({comment, replies = []}: ThreadedComment) => [
  comment,
  ...replies,
];

/** GitHub wraps line comments in a review even if it says nothing itself. */
const isWrapper = ({comment: {verdict, body}}: ThreadedComment) =>
  verdict === 'commented' && !body;

/** Comments as they are read: a comment alone, or a review with the threads that it began. */
export function groupComments({
  comments,
  threads,
}: CommentsAndThreads): ThreadedComment[][] {
  const groups = new Map<string, ThreadedComment[]>(
    comments
      .filter(({kind}) => kind !== 'line_comment')
      .map(comment => [comment.id, [{comment}]]),
  );
  for (const {
    thread,
    comments: [comment, ...replies],
  } of fullThreads({comments, threads})) {
    const groupId = thread.reviewId ?? thread.id;
    if (comment && !comment.isPending) {
      groups.set(groupId, [
        ...(groups.get(groupId) ?? []),
        {comment, thread, replies},
      ]);
    }
  }
  return [...groups.values()].filter(group => !group.every(isWrapper));
}
