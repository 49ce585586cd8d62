import {changeContent} from './changes';
import * as find from './find';
import type {Ref} from './find';
import {authorOf} from './issuables';
import type {
  Actor,
  Comment,
  PullRequest,
  Review,
  ReviewComment,
  ReviewThread,
  Issuable,
  Verdict,
} from './model';
import type {World} from './world';

export const commentsOf = (issuable: Issuable) =>
  issuable.entries.filter(entry => entry.__typename === 'IssueComment');

export const reviewsOf = (issuable: Issuable) =>
  issuable.entries.filter(entry => entry.__typename === 'PullRequestReview');

/** GitHub wraps each reply to a thread in a review of its own. */
export const holdsOnlyReplies = ({state, body, comments}: Review) =>
  state === 'COMMENTED' &&
  !body &&
  comments.length > 0 &&
  comments.every(({replyTo}) => replyTo);

/** Each reviewer's last review among those with one of these verdicts. */
export function latestReviews(pull: PullRequest, verdicts: Verdict[]) {
  const reviews = reviewsOf(pull).filter(({state}) => verdicts.includes(state));
  return [...new Map(reviews.map(review => [review.author, review])).values()];
}

export function reviewDecision(pull: PullRequest) {
  const opinions = latestReviews(pull, ['APPROVED', 'CHANGES_REQUESTED']);
  if (opinions.length === 0) {
    return pull.reviewers.length > 0 ? 'REVIEW_REQUIRED' : null;
  }
  return opinions.every(({state}) => state === 'APPROVED')
    ? 'APPROVED'
    : 'CHANGES_REQUESTED';
}

export function addComment(
  world: World,
  ref: Ref<Issuable>,
  body: string,
  by?: Ref<Actor> | null,
) {
  const issuable = find.issuable(world, ref);
  const comment = world.create<Comment>('IssueComment', {
    issuable,
    body,
    author: authorOf(world, by),
    lastEditedAt: null,
    minimizedReason: null,
  });
  changeContent(world, issuable, {entries: [...issuable.entries, comment]});
  return comment;
}

export function editComment(
  world: World,
  comment: Comment | Review | ReviewComment,
  body: string,
) {
  Object.assign(comment, {
    body,
    updatedAt: world.now(),
    lastEditedAt: world.now(),
  });
  changeContent(world, comment.issuable);
}

export function deleteComment(
  world: World,
  comment: Comment | Review | ReviewComment,
) {
  const {issuable} = comment;
  if (comment.__typename === 'PullRequestReviewComment') {
    for (const holder of [
      comment.pullRequestReview,
      ...comment.issuable.threads,
    ]) {
      holder.comments = holder.comments.filter(other => other !== comment);
    }
  }
  changeContent(world, issuable, {
    entries: issuable.entries.filter(entry => entry !== comment),
  });
  world.nodes.delete(comment.id);
}

interface ReviewSeed {
  by?: Ref<Actor> | null;
  state?: Verdict;
  body?: string;
  oid?: string;
  comments?: {
    path: string;
    line: number;
    body: string;
    replyTo?: ReviewComment;
  }[];
}

function addToThread(world: World, comment: ReviewComment) {
  const {issuable, path, line, replyTo, pullRequestReview} = comment;
  const thread = issuable.threads.find(
    ({comments}) => replyTo && comments.includes(replyTo),
  );
  if (thread) {
    thread.comments.push(comment);
    return;
  }
  const begun: ReviewThread = {
    __typename: 'PullRequestReviewThread',
    id: comment.id.replace('PRRC', 'PRRT'),
    databaseId: comment.databaseId,
    createdAt: comment.createdAt,
    updatedAt: comment.updatedAt,
    issuable,
    path,
    line,
    oid: pullRequestReview.oid,
    isResolved: false,
    comments: [comment],
  };
  world.nodes.set(begun.id, begun);
  issuable.threads.push(begun);
}

/** Submits a review, an approval by default, which answers its author's request. */
export function addReview(
  world: World,
  ref: Ref<PullRequest>,
  {by, state = 'APPROVED', body = '', oid, comments = []}: ReviewSeed = {},
) {
  const issuable = find.pull(world, ref);
  const author = authorOf(world, by);
  const shared = {issuable, author, lastEditedAt: null};
  const review = world.create<Review>('PullRequestReview', {
    ...shared,
    state,
    body,
    oid: oid ?? issuable.headRefOid,
    comments: [],
  });
  review.comments = comments.map(comment =>
    world.create<ReviewComment>('PullRequestReviewComment', {
      ...shared,
      replyTo: null,
      ...comment,
      pullRequestReview: review,
      diffHunk:
        issuable.files.find(({path}) => path === comment.path)?.patch ?? '',
    }),
  );
  review.comments.forEach(comment => addToThread(world, comment));
  const isAnswered = (reviewer: PullRequest['reviewers'][number]) =>
    state !== 'PENDING' &&
    (reviewer.__typename === 'Team' ? reviewer.members : [reviewer]).some(
      person => person === author,
    );
  changeContent(world, issuable, {
    entries: [...issuable.entries, review],
    reviewers: issuable.reviewers.filter(reviewer => !isAnswered(reviewer)),
  });
  return review;
}
