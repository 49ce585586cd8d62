import type {Remark, RemarkRef, Verdict} from '../../../domain/conversation';
import {Failure, toFailure} from '../../../domain/failure';
import {lowerCased} from '../content/content';
import {confirmed, nodeOfType} from '../transport/answer';
import type {GitHubClient, Operation} from '../transport/client';
import type {Reader} from '../transport/reader';
import {
  AddCommentDocument,
  AddReviewDocument,
  DeleteCommentDocument,
  DeleteLineCommentDocument,
  OneRemarkDocument,
  UpdateCommentDocument,
  UpdateLineCommentDocument,
  UpdateReviewDocument,
  type CommentRemarkFragment,
  type LineRemarkFragment,
  type ReviewRemarkFragment,
} from './generated/remarks';

type RemarkFragment =
  CommentRemarkFragment | ReviewRemarkFragment | LineRemarkFragment;

const EXCERPT_LINES = 4;

function particularsOf(node: RemarkFragment) {
  switch (node.__typename) {
    case 'IssueComment':
      return {
        kind: 'comment',
        canDelete: node.viewerCanDelete ?? node.viewerDidAuthor,
      } as const;
    case 'PullRequestReview':
      return {
        kind: 'review',
        // Only a review that was never submitted can be deleted.
        canDelete: false,
        commit: node.commit?.oid,
        createdAt: node.submittedAt ?? node.createdAt,
        verdict: node.state === 'PENDING' ? undefined : lowerCased(node.state),
      } as const;
    case 'PullRequestReviewComment':
      return {
        kind: 'line_comment',
        canDelete: node.viewerCanDelete ?? node.viewerDidAuthor,
        place: {
          reviewId: node.pullRequestReview?.id ?? node.id,
          path: node.path,
          line: node.line ?? node.originalLine ?? undefined,
          excerpt: node.diffHunk
            .split('\n')
            .slice(1)
            .slice(-EXCERPT_LINES)
            .join('\n'),
          isOutdated: node.outdated,
          replyToId: node.replyTo?.id,
        },
      } as const;
  }
}

export const toRemark = (node: RemarkFragment): Remark => ({
  id: node.id,
  author: node.author ?? undefined,
  body: node.body,
  bodyHTML: node.bodyHTML?.includes('<img') ? node.bodyHTML : undefined,
  url: node.url,
  createdAt: node.createdAt,
  isEdited: Boolean(node.lastEditedAt),
  isOwn: node.viewerDidAuthor,
  canUpdate: node.viewerCanUpdate ?? node.viewerDidAuthor,
  hiddenAs: node.minimizedReason?.toLowerCase().replace('_', '-'),
  ...particularsOf(node),
});

/** A review begun on the web shows only to its author, until it is submitted. */
export const isSubmitted = (node: RemarkFragment): boolean =>
  node.__typename !== 'PullRequestReview' || node.state !== 'PENDING';

export async function readRemark(github: Reader, id: string): Promise<Remark> {
  const answer = await github.query(OneRemarkDocument, {id});
  return toRemark(
    nodeOfType(
      answer,
      'IssueComment',
      'PullRequestReview',
      'PullRequestReviewComment',
    ),
  );
}

export async function sendComment(
  github: GitHubClient,
  id: string,
  body: string,
): Promise<Remark> {
  const data = await github.mutate(AddCommentDocument, {id, body});
  return toRemark(confirmed(data.addComment?.commentEdge?.node));
}

const REVIEW_EVENTS = {
  approved: 'APPROVE',
  changes_requested: 'REQUEST_CHANGES',
  commented: 'COMMENT',
} as const;

/** Submitting that review from here would publish line comments that Laneway doesn't show. */
function explainPendingReview(error: unknown): never {
  throw /one pending review/i.test(toFailure(error).message)
    ? new Failure(
        'rejected',
        'You have an unfinished review of this pull request on GitHub. Submit or discard it there first.',
      )
    : error;
}

export async function sendReview(
  github: GitHubClient,
  id: string,
  {verdict, ...review}: {verdict: Verdict; commit: string; body: string},
): Promise<Remark> {
  const event = REVIEW_EVENTS[verdict];
  const data = await github
    .mutate(AddReviewDocument, {id, event, ...review})
    .catch(explainPendingReview);
  return toRemark(confirmed(data.addPullRequestReview?.pullRequestReview));
}

type Update = Operation<
  {update: {remark: RemarkFragment | null} | null},
  {id: string; body: string}
>;

const UPDATES: Record<Remark['kind'], Update> = {
  comment: UpdateCommentDocument,
  review: UpdateReviewDocument,
  line_comment: UpdateLineCommentDocument,
};

export async function sendRemarkUpdate(
  github: GitHubClient,
  {id, kind}: RemarkRef,
  body: string,
): Promise<Remark> {
  const {update} = await github.mutate(UPDATES[kind], {id, body});
  return toRemark(confirmed(update?.remark));
}

export async function sendRemarkRemoval(
  github: GitHubClient,
  {id, kind}: RemarkRef,
): Promise<void> {
  await github.mutate(
    kind === 'comment' ? DeleteCommentDocument : DeleteLineCommentDocument,
    {id},
  );
}
