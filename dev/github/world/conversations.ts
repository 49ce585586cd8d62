import {changeContent} from './changes';
import {hunkUpTo} from './diffs';
import * as find from './find';
import type {Ref} from './find';
import {authorOf} from './issuables';
import type {
  Actor,
  Comment,
  DiffPlace,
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

type CommentSeed = Omit<DiffPlace, 'side'> &
  Partial<DiffPlace> & {body: string; replyTo?: ReviewComment};

interface ReviewSeed {
  by?: Ref<Actor> | null;
  state?: Verdict;
  body?: string;
  oid?: string;
  comments?: CommentSeed[];
}

export const threadOf = (comment: ReviewComment) =>
  comment.issuable.threads.find(({comments}) => comments.includes(comment));

/** Adds a reply to its thread, or begins a thread. */
export function addReviewComment(
  world: World,
  review: Review,
  {body, replyTo, side = 'RIGHT', ...lines}: CommentSeed,
  oid = review.oid,
) {
  const {issuable, author} = review;
  const place = {...lines, side};
  const comment = world.create<ReviewComment>('PullRequestReviewComment', {
    issuable,
    author,
    body,
    lastEditedAt: null,
    path: place.path,
    line: place.line,
    replyTo: replyTo ?? null,
    pullRequestReview: review,
    diffHunk: replyTo?.diffHunk ?? hunkUpTo(issuable, oid, place) ?? '',
  });
  review.comments.push(comment);
  const thread = replyTo && threadOf(replyTo);
  if (thread) {
    thread.comments.push(comment);
    return comment;
  }
  const begun: ReviewThread = {
    __typename: 'PullRequestReviewThread',
    id: comment.id.replace('PRRC', 'PRRT'),
    databaseId: comment.databaseId,
    createdAt: comment.createdAt,
    updatedAt: comment.updatedAt,
    ...place,
    issuable,
    oid,
    isResolved: false,
    comments: [comment],
  };
  world.nodes.set(begun.id, begun);
  issuable.threads.push(begun);
  return comment;
}

/** Publishes a pending review, which answers its author's request. */
export function submitReview(
  world: World,
  review: Review,
  state: Verdict,
  body = review.body,
) {
  const {issuable, author} = review;
  Object.assign(review, {state, body, submittedAt: world.now()});
  const isAnswered = (reviewer: PullRequest['reviewers'][number]) =>
    (reviewer.__typename === 'Team' ? reviewer.members : [reviewer]).some(
      person => person === author,
    );
  changeContent(world, issuable, {
    entries: [...issuable.entries.filter(entry => entry !== review), review],
    reviewers: issuable.reviewers.filter(reviewer => !isAnswered(reviewer)),
  });
}

/** Adds a review, an approval by default. */
export function addReview(
  world: World,
  ref: Ref<PullRequest>,
  {by, state = 'APPROVED', body = '', oid, comments = []}: ReviewSeed = {},
) {
  const issuable = find.pull(world, ref);
  const review = world.create<Review>('PullRequestReview', {
    issuable,
    author: authorOf(world, by),
    lastEditedAt: null,
    state: 'PENDING',
    submittedAt: null,
    body,
    oid: oid ?? issuable.headRefOid,
    comments: [],
  });
  comments.forEach(comment => addReviewComment(world, review, comment));
  if (state === 'PENDING') {
    issuable.entries = [...issuable.entries, review];
  } else {
    submitReview(world, review, state);
  }
  return review;
}
