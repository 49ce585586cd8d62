import type {Conversation} from '../../../domain/conversation';
import type {Thread} from '../../../domain/conversation/threads';
import {lowerCased} from '../content/content';
import {nodeOfType} from '../transport/answer';
import {allPages, nodesOf, withRemainingPages} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {COMMENTS_A_PAGE, isSubmitted, toComment} from './comments';
import {
  ThreadCommentsPageDocument,
  ThreadsPageDocument,
  type ThreadRowFragment,
} from './generated/threads';

const EXCERPT_LINES = 4;

const excerptOf = (hunk = '') =>
  hunk.split('\n').slice(1).slice(-EXCERPT_LINES).join('\n');

function toThread(row: ThreadRowFragment, commentIds: string[]): Thread {
  const [opening] = nodesOf(row.opening);
  const [startLine, line] = row.line
    ? [row.startLine, row.line]
    : [row.originalStartLine, row.originalLine];
  return {
    id: row.id,
    reviewId: opening?.pullRequestReview?.id,
    path: row.path,
    side: lowerCased(row.diffSide),
    line: line ?? undefined,
    startLine: startLine && startLine !== line ? startLine : undefined,
    excerpt: excerptOf(opening?.diffHunk),
    isOutdated: row.isOutdated,
    isResolved: row.isResolved,
    commentIds,
  };
}

async function readThread(github: Reader, row: ThreadRowFragment) {
  const rows = await withRemainingPages(row.comments, async page => {
    const answer = await github.query(ThreadCommentsPageDocument, {
      id: row.id,
      ...page,
    });
    return nodeOfType(answer, 'PullRequestReviewThread').comments;
  });
  const comments = rows.filter(isSubmitted).map(toComment);
  const commentIds = comments.map(({id}) => id);
  return {comments, thread: toThread(row, commentIds)};
}

/** A pull request's threads and their comments. The timeline omits replies. */
export async function fetchThreads(
  github: Reader,
  id: string,
): Promise<Pick<Conversation, 'threads' | 'comments'>> {
  const rows = await allPages(
    async page => {
      const answer = await github.query(ThreadsPageDocument, {id, ...page});
      return nodeOfType(answer, 'PullRequest').reviewThreads;
    },
    {pageSize: COMMENTS_A_PAGE},
  );
  const read = await Promise.all(rows.map(row => readThread(github, row)));
  const submitted = read.filter(({comments}) => comments.length > 0);
  return {
    threads: submitted.map(({thread}) => thread),
    comments: submitted.flatMap(({comments}) => comments),
  };
}
