import {
  addReview,
  addReviewComment,
  deleteComment,
  reviewsOf,
  submitReview,
} from '../../world/conversations';
import {filesAt, hunkUpTo} from '../../world/diffs';
import type {
  DiffPlace,
  PullRequest,
  Review,
  ReviewThread,
} from '../../world/model';
import {demand, load, roleToChange} from '../access';
import type {Call, Mutations} from '../context';
import {unprocessable} from '../errors';
import {refuseOthers, validBody} from './checks';
import {demandVoice, edgeTo, validComment} from './conversations';

const VERDICTS = {
  APPROVE: 'APPROVED',
  REQUEST_CHANGES: 'CHANGES_REQUESTED',
  COMMENT: 'COMMENTED',
  DISMISS: 'DISMISSED',
} as const;
type ReviewEvent = keyof typeof VERDICTS;

type ThreadInput = DiffPlace & {body: string};

interface ReviewInput {
  pullRequestId: string;
  event?: ReviewEvent | null;
  body?: string | null;
  commitOID?: string | null;
  threads?: ThreadInput[] | null;
}

const pendingReviewOf = ({viewer}: Call, pull: PullRequest) =>
  reviewsOf(pull).find(
    ({state, author}) => state === 'PENDING' && author === viewer,
  );

function loadPending(call: Call, id: string) {
  const review = load<Review>(call, id, 'PullRequestReview');
  if (review.state !== 'PENDING') {
    throw unprocessable('Review has already been submitted.');
  }
  return review;
}

function checkVerdict(
  call: Call,
  pull: PullRequest,
  event: ReviewEvent,
  saysAnything: boolean,
) {
  if (pull.author === call.viewer && event !== 'COMMENT') {
    throw unprocessable(
      `Can not ${event === 'APPROVE' ? 'approve' : 'request changes on'} your own pull request`,
    );
  }
  if (event !== 'APPROVE' && !saysAnything) {
    throw unprocessable(
      'You need to leave a comment indicating the requested changes.',
    );
  }
}

/** A wrong path or range is refused. A line outside the diff is lost without a word. */
function placedThread(pull: PullRequest, oid: string, input: ThreadInput) {
  const {path, line, side, startLine, startSide} = input;
  const body = validComment(input.body);
  if (!filesAt(pull, oid)?.some(file => file.path === path)) {
    throw unprocessable('Path could not be resolved');
  }
  if (!hunkUpTo(pull, oid, {path, line, side})) {
    return undefined;
  }
  if (!hunkUpTo(pull, oid, input)) {
    throw unprocessable(
      'Pull request review thread start line must precede the end line, and be part of the same hunk.',
    );
  }
  return {path, line, side, startLine, startSide, body};
}

const resolver =
  (isResolved: boolean) =>
  ({threadId}: {threadId: string}, call: Call) => {
    const thread = load<ReviewThread>(
      call,
      threadId,
      'PullRequestReviewThread',
    );
    demand(
      call,
      thread.issuable.repository,
      roleToChange(call, thread.issuable),
    );
    return {thread: Object.assign(thread, {isResolved})};
  };

const viewedMarker =
  (isViewed: boolean) =>
  (
    {pullRequestId, path}: {pullRequestId: string; path: string},
    call: Call,
  ) => {
    const pullRequest = load<PullRequest>(call, pullRequestId, 'PullRequest');
    const file = pullRequest.files.find(one => one.path === path);
    if (!file) {
      throw unprocessable('Filepath must be part of pull request');
    }
    const key = `${call.viewer.login}:${path}`;
    if (isViewed) {
      pullRequest.viewedFiles.set(key, file);
    } else {
      pullRequest.viewedFiles.delete(key);
    }
    return {pullRequest};
  };

export const reviewMutations: Mutations = {
  addPullRequestReview: (
    {pullRequestId, event, body, commitOID, threads, ...others}: ReviewInput,
    call,
  ) => {
    refuseOthers(others);
    const pull = load<PullRequest>(call, pullRequestId, 'PullRequest');
    demandVoice(call, pull);
    if (event) {
      checkVerdict(call, pull, event, Boolean(body?.trim() || threads?.length));
    }
    if (pendingReviewOf(call, pull)) {
      throw unprocessable(
        'User can only have one pending review per pull request',
      );
    }
    const oid = commitOID ?? pull.headRefOid;
    if (!pull.oids.includes(oid)) {
      throw unprocessable('The commitOID is not part of the pull request');
    }
    const review = addReview(call.world, pull, {
      by: call.viewer,
      state: event ? VERDICTS[event] : 'PENDING',
      body: validBody(body),
      oid,
      comments: threads?.flatMap(one => placedThread(pull, oid, one) ?? []),
    });
    return {pullRequestReview: review, reviewEdge: edgeTo(review)};
  },

  addPullRequestReviewThread: (
    input: ThreadInput & {pullRequestReviewId: string},
    call,
  ) => {
    const review = loadPending(call, input.pullRequestReviewId);
    const pull = review.issuable;
    demandVoice(call, pull);
    // It takes no commit, so the stand-in assumes the worse: lines count in the head.
    const seed = placedThread(pull, pull.headRefOid, input);
    if (!seed) {
      return {thread: null};
    }
    addReviewComment(call.world, review, seed, pull.headRefOid);
    return {thread: pull.threads.at(-1)};
  },

  submitPullRequestReview: (
    input: {pullRequestReviewId: string; event: ReviewEvent; body?: string},
    call,
  ) => {
    const review = loadPending(call, input.pullRequestReviewId);
    const body = validBody(input.body ?? review.body);
    demandVoice(call, review.issuable);
    checkVerdict(
      call,
      review.issuable,
      input.event,
      Boolean(body.trim() || review.comments.length),
    );
    submitReview(call.world, review, VERDICTS[input.event], body);
    return {pullRequestReview: review};
  },

  deletePullRequestReview: (input: {pullRequestReviewId: string}, call) => {
    const review = loadPending(call, input.pullRequestReviewId);
    [...review.comments, review].forEach(one => deleteComment(call.world, one));
    return {};
  },

  // Unasked, a reply joins its author's pending review, where nobody else sees it.
  addPullRequestReviewThreadReply: (
    {
      pullRequestReviewThreadId: id,
      body,
      ...others
    }: {pullRequestReviewThreadId: string; body: string},
    call,
  ) => {
    refuseOthers(others);
    const {issuable, path, line, comments} = load<ReviewThread>(
      call,
      id,
      'PullRequestReviewThread',
    );
    demandVoice(call, issuable);
    const reply = {path, line, body: validComment(body), replyTo: comments[0]};
    const review =
      pendingReviewOf(call, issuable) ??
      addReview(call.world, issuable, {by: call.viewer, state: 'COMMENTED'});
    return {comment: addReviewComment(call.world, review, reply)};
  },

  resolveReviewThread: resolver(true),
  unresolveReviewThread: resolver(false),
  markFileAsViewed: viewedMarker(true),
  unmarkFileAsViewed: viewedMarker(false),
};
