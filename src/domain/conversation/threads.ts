import type {Comment, Conversation} from '.';

/** A discussion at one place in a pull request's changes. */
export interface Thread {
  id: string;
  /** The review that began it. */
  reviewId?: string;
  path: string;
  /** Left is the old file, right the new. */
  side: 'left' | 'right';
  /** Missing for a whole file. Once outdated, the line that it was begun on. */
  line?: number;
  /** Set for a range, which ends at `line`. */
  startLine?: number;
  /** The last lines of the diff up to that place. */
  excerpt: string;
  isOutdated: boolean;
  isResolved: boolean;
  /** Oldest first. The conversation holds the comments, and drops deleted ones. */
  commentIds: string[];
}

export interface ThreadedComment {
  comment: Comment;
  thread?: Thread;
  isReply?: boolean;
}

/** GitHub wraps line comments in a review even if it says nothing itself. */
const isWrapper = ({comment: {verdict, body}}: ThreadedComment) =>
  verdict === 'commented' && !body;

/** Comments as they are read: a comment alone, or a review with the threads that it began. */
export function groupComments({
  comments,
  threads,
}: Pick<Conversation, 'comments' | 'threads'>): ThreadedComment[][] {
  const byId = new Map(comments.map(comment => [comment.id, comment]));
  const groups = new Map<string, ThreadedComment[]>(
    comments
      .filter(({kind}) => kind !== 'line_comment')
      .map(comment => [comment.id, [{comment}]]),
  );
  for (const thread of threads) {
    const groupId = thread.reviewId ?? thread.id;
    const members = thread.commentIds
      .flatMap(id => byId.get(id) ?? [])
      .map((comment, index) => ({comment, thread, isReply: index > 0}));
    groups.set(groupId, [...(groups.get(groupId) ?? []), ...members]);
  }
  return [...groups.values()].filter(group => !group.every(isWrapper));
}
