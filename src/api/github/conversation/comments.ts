import type {Comment, CommentRef, Verdict} from '../../../domain/conversation';
import {Failure, toFailure} from '../../../domain/failure';
import {lowerCased} from '../../../domain/text';
import {confirmed, nodeOfType} from '../transport/answer';
import type {GitHubClient, Operation} from '../transport/client';
import type {Reader} from '../transport/reader';
import {
  AddCommentDocument,
  AddReviewDocument,
  DeleteCommentDocument,
  DeleteLineCommentDocument,
  OneCommentDocument,
  UpdateCommentDocument,
  UpdateLineCommentDocument,
  UpdateReviewDocument,
  type IssueCommentPartsFragment,
  type LineCommentPartsFragment,
  type ReviewPartsFragment,
} from './generated/comments';
import {toReactions} from './reactions';

type CommentFragment =
  IssueCommentPartsFragment | ReviewPartsFragment | LineCommentPartsFragment;

/** GitHub renders the HTML of each comment, which makes full pages slow. */
export const COMMENTS_A_PAGE = 50;

function particularsOf(node: CommentFragment) {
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
        isPending: node.lineCommentState === 'PENDING',
        canDelete: node.viewerCanDelete ?? node.viewerDidAuthor,
      } as const;
  }
}

export const toComment = (node: CommentFragment): Comment => ({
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
  reactions: toReactions(node),
  ...particularsOf(node),
});

/** A review begun on the web shows only to its author, until it is submitted. */
export const isSubmitted = (
  node: IssueCommentPartsFragment | ReviewPartsFragment,
): boolean => node.__typename === 'IssueComment' || node.state !== 'PENDING';

export async function fetchComment(
  github: Reader,
  id: string,
): Promise<Comment> {
  const answer = await github.query(OneCommentDocument, {id});
  return toComment(
    nodeOfType(
      answer,
      'IssueComment',
      'PullRequestReview',
      'PullRequestReviewComment',
    ),
  );
}

export async function addComment(
  github: GitHubClient,
  id: string,
  body: string,
): Promise<Comment> {
  const data = await github.mutate(AddCommentDocument, {id, body});
  return toComment(confirmed(data.addComment?.commentEdge?.node));
}

export const REVIEW_EVENTS = {
  approved: 'APPROVE',
  changes_requested: 'REQUEST_CHANGES',
  commented: 'COMMENT',
} as const;

/** One can be begun elsewhere in the moment between checking and sending. */
function explainPendingReview(error: unknown): never {
  throw /one pending review/i.test(toFailure(error).message)
    ? new Failure(
        'rejected',
        'You have an unfinished review of this pull request on GitHub. Try again to finish it here.',
      )
    : error;
}

export async function addReview(
  github: GitHubClient,
  id: string,
  {verdict, ...review}: {verdict: Verdict; commit: string; body: string},
): Promise<Comment> {
  const event = REVIEW_EVENTS[verdict];
  const data = await github
    .mutate(AddReviewDocument, {id, event, ...review})
    .catch(explainPendingReview);
  return toComment(confirmed(data.addPullRequestReview?.pullRequestReview));
}

type Update = Operation<
  {update: {comment: CommentFragment | null} | null},
  {id: string; body: string}
>;

const UPDATES: Record<Comment['kind'], Update> = {
  comment: UpdateCommentDocument,
  review: UpdateReviewDocument,
  line_comment: UpdateLineCommentDocument,
};

export async function updateComment(
  github: GitHubClient,
  {id, kind}: CommentRef,
  body: string,
): Promise<Comment> {
  const {update} = await github.mutate(UPDATES[kind], {id, body});
  return toComment(confirmed(update?.comment));
}

export async function deleteComment(
  github: GitHubClient,
  {id, kind}: CommentRef,
): Promise<void> {
  await github.mutate(
    kind === 'comment' ? DeleteCommentDocument : DeleteLineCommentDocument,
    {id},
  );
}
