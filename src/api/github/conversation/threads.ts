import type {Comment, Conversation} from '../../../domain/conversation';
import type {FullThread, Thread} from '../../../domain/conversation/threads';
import {excerptOfHunk} from '../../../domain/review/place';
import {lowerCased} from '../../../domain/text';
import {confirmed, nodeOfType, withoutHoles} from '../transport/answer';
import type {GitHubClient} from '../transport/client';
import {allPages, nodesOf, withRemainingPages} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {COMMENTS_A_PAGE, toComment} from './comments';
import {
  AddReplyDocument,
  OneThreadDocument,
  ResolveThreadDocument,
  ThreadCommentsPageDocument,
  ThreadsPageDocument,
  UnresolveThreadDocument,
  type ThreadResolutionFragment,
  type ThreadRowFragment,
} from './generated/threads';

export type Resolution = Pick<Thread, 'isResolved' | 'canResolve'>;

const toResolution = (row: ThreadResolutionFragment): Resolution => ({
  isResolved: row.isResolved,
  canResolve: row.isResolved ? row.viewerCanUnresolve : row.viewerCanResolve,
});

function toThread(row: ThreadRowFragment, commentIds: string[]): Thread {
  const [opening] = nodesOf(row.opening);
  const side = lowerCased(row.diffSide);
  const line = row.originalLine ?? undefined;
  const start = row.originalStartLine
    ? {
        line: row.originalStartLine,
        side: lowerCased(row.startDiffSide ?? row.diffSide),
      }
    : undefined;
  return {
    id: row.id,
    reviewId: opening?.pullRequestReview?.id,
    commit: opening?.originalCommit?.oid ?? '',
    path: row.path,
    side,
    line,
    start,
    currentLine: row.line ?? undefined,
    excerpt: opening?.diffHunk ? excerptOfHunk(opening.diffHunk, start) : '',
    isOutdated: row.isOutdated,
    canReply: row.viewerCanReply,
    ...toResolution(row),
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
  const comments = rows.map(toComment);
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
  return {
    threads: read.map(({thread}) => thread),
    comments: read.flatMap(({comments}) => comments),
  };
}

export async function fetchThread(
  github: Reader,
  id: string,
): Promise<FullThread> {
  const answer = withoutHoles(await github.query(OneThreadDocument, {id}));
  return readThread(github, nodeOfType(answer, 'PullRequestReviewThread'));
}

/** If the viewer has a pending review, GitHub puts the reply into it. */
export async function addReply(
  github: GitHubClient,
  id: string,
  body: string,
): Promise<Comment> {
  const data = await github.mutate(AddReplyDocument, {id, body});
  return toComment(confirmed(data.addPullRequestReviewThreadReply?.comment));
}

export async function setResolution(
  github: GitHubClient,
  id: string,
  isResolved: boolean,
): Promise<Resolution> {
  const {change} = await github.mutate(
    isResolved ? ResolveThreadDocument : UnresolveThreadDocument,
    {id},
  );
  return toResolution(confirmed(change?.thread));
}
