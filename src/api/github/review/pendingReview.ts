import type {Content} from '../../../domain/content';
import {
  trimBody,
  type Comment,
  type Verdict,
} from '../../../domain/conversation';
import type {DraftComment} from '../../../domain/review/draftComment';
import type {ReviewStatus} from '../../../domain/review/reviewStatus';
import {toContent} from '../content/content';
import {REVIEW_EVENTS, toComment} from '../conversation/comments';
import {conversationLockOf} from '../conversation/conversation';
import {confirmed, nodeOfType, required} from '../transport/answer';
import type {GitHubClient} from '../transport/client';
import {nodesOf} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {
  AddReviewThreadDocument,
  BeginReviewDocument,
  DeletePendingReviewDocument,
  ReviewStatusDocument,
  SubmitPendingReviewDocument,
} from './generated/pendingReview';
import {reviewedCommitIn} from './reviewedCommit';

export async function fetchReviewStatus(
  github: Reader,
  id: string,
  login: string,
): Promise<{status: ReviewStatus; content: Content}> {
  const answer = await github.query(ReviewStatusDocument, {id, login});
  const pull = nodeOfType(answer, 'PullRequest');
  const reviews = nodesOf(required(pull.reviews, answer));
  const pending = reviews.find(({state}) => state === 'PENDING');
  const content = toContent(pull);
  const status = {
    headCommit: pull.headRefOid,
    state: content.state,
    isOwn: pull.viewerDidAuthor,
    lock: conversationLockOf(pull),
    reviewedCommit: reviewedCommitIn(reviews),
    pending: pending && {
      id: pending.id,
      commit: pending.commit?.oid,
      body: pending.body,
      commentCount: pending.comments.totalCount,
    },
  };
  return {status, content};
}

const SIDES = {left: 'LEFT', right: 'RIGHT'} as const;

const toThreadInput = ({
  place: {path, line, side, start},
  text,
}: DraftComment) => ({
  path,
  line,
  side: SIDES[side],
  startLine: start?.line,
  startSide: start && SIDES[start.side],
  body: trimBody(text),
});

/** Begins a pending review. GitHub may leave out a comment without saying so. */
export async function beginReview(
  github: GitHubClient,
  id: string,
  commit: string,
  drafts: DraftComment[],
): Promise<void> {
  await github.mutate(BeginReviewDocument, {
    id,
    commit,
    threads: drafts.map(toThreadInput),
  });
}

/** GitHub takes no commit here, so this is only for a review and a comment on the head. */
export async function addToPendingReview(
  github: GitHubClient,
  pullRequestReviewId: string,
  draft: DraftComment,
): Promise<void> {
  await github.mutate(AddReviewThreadDocument, {
    input: {pullRequestReviewId, ...toThreadInput(draft)},
  });
}

export async function submitPendingReview(
  github: GitHubClient,
  id: string,
  {verdict, body}: {verdict: Verdict; body: string},
): Promise<Comment> {
  const data = await github.mutate(SubmitPendingReviewDocument, {
    id,
    event: REVIEW_EVENTS[verdict],
    body,
  });
  return toComment(confirmed(data.submitPullRequestReview?.pullRequestReview));
}

export async function deletePendingReview(
  github: GitHubClient,
  id: string,
): Promise<void> {
  await github.mutate(DeletePendingReviewDocument, {id});
}
