import {
  addComment,
  addReview,
  deleteComment,
  editComment,
  reviewsOf,
} from '../../world/conversations';
import type {
  Comment,
  PullRequest,
  Review,
  ReviewComment,
  ReviewThread,
  Issuable,
} from '../../world/model';
import {demand, load, may, roleToChange} from '../access';
import {cursorFor} from '../connection';
import type {Call, Mutations} from '../context';
import {unprocessable} from '../errors';
import {nonBlank, refuseOthers, validBody} from './checks';

type AnyComment = Comment | Review | ReviewComment;

const VERDICTS = {
  APPROVE: 'APPROVED',
  REQUEST_CHANGES: 'CHANGES_REQUESTED',
  COMMENT: 'COMMENTED',
  DISMISS: 'DISMISSED',
} as const;

interface ReviewInput {
  pullRequestId: string;
  event?: keyof typeof VERDICTS | null;
  body?: string | null;
  commitOID?: string | null;
  threads?: {path: string; line: number; body: string}[] | null;
}

const validComment = (body: string) => validBody(nonBlank('Body', body));

const edgeTo = (node: Comment | Review) => ({
  node,
  cursor: cursorFor(node, node.issuable.entries.indexOf(node)),
});

function demandVoice(call: Call, issuable: Issuable) {
  demand(call, issuable.repository, 'READ');
  if (issuable.locked && !may(call, issuable.repository, 'WRITE')) {
    throw unprocessable('Unable to create comment because issue is locked.');
  }
}

function changeable(call: Call, id: string, type: AnyComment['__typename']) {
  const comment = load<AnyComment>(call, id, type);
  demand(call, comment.issuable.repository, roleToChange(call, comment));
  return comment;
}

function rewrite(
  call: Call,
  id: string,
  type: AnyComment['__typename'],
  body: string,
) {
  const comment = changeable(call, id, type);
  editComment(call.world, comment, validComment(body));
  return comment;
}

export const conversationMutations: Mutations = {
  addComment: ({subjectId, body}: {subjectId: string; body: string}, call) => {
    const subject = load<Issuable>(call, subjectId, 'Issue', 'PullRequest');
    demandVoice(call, subject);
    const edge = edgeTo(
      addComment(call.world, subject, validComment(body), call.viewer),
    );
    return {subject, commentEdge: edge, timelineEdge: edge};
  },

  updateIssueComment: ({id, body}: {id: string; body: string}, call) => ({
    issueComment: rewrite(call, id, 'IssueComment', body),
  }),

  deleteIssueComment: ({id}: {id: string}, call) => {
    deleteComment(call.world, changeable(call, id, 'IssueComment'));
    return {};
  },

  addPullRequestReview: (
    {pullRequestId, event, body, commitOID, threads, ...others}: ReviewInput,
    call,
  ) => {
    refuseOthers(others);
    const pull = load<PullRequest>(call, pullRequestId, 'PullRequest');
    demandVoice(call, pull);
    if (
      pull.author === call.viewer &&
      (event === 'APPROVE' || event === 'REQUEST_CHANGES')
    ) {
      throw unprocessable(
        `Can not ${event === 'APPROVE' ? 'approve' : 'request changes on'} your own pull request`,
      );
    }
    if (event && event !== 'APPROVE' && !body?.trim()) {
      throw unprocessable(
        'You need to leave a comment indicating the requested changes.',
      );
    }
    if (
      reviewsOf(pull).some(
        ({state, author}) => state === 'PENDING' && author === call.viewer,
      )
    ) {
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
      comments: threads?.map(thread => ({
        path: thread.path,
        line: thread.line,
        body: validComment(thread.body),
      })),
    });
    return {pullRequestReview: review, reviewEdge: edgeTo(review)};
  },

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
    const wrapper = addReview(call.world, issuable, {
      by: call.viewer,
      state: 'COMMENTED',
      comments: [{path, line, body: validComment(body), replyTo: comments[0]}],
    });
    return {comment: wrapper.comments[0]};
  },

  updatePullRequestReview: (
    input: {pullRequestReviewId: string; body: string},
    call,
  ) => ({
    pullRequestReview: rewrite(
      call,
      input.pullRequestReviewId,
      'PullRequestReview',
      input.body,
    ),
  }),

  updatePullRequestReviewComment: (
    input: {pullRequestReviewCommentId: string; body: string},
    call,
  ) => ({
    pullRequestReviewComment: rewrite(
      call,
      input.pullRequestReviewCommentId,
      'PullRequestReviewComment',
      input.body,
    ),
  }),

  deletePullRequestReviewComment: ({id}: {id: string}, call) => {
    const {pullRequestReview} = load<ReviewComment>(
      call,
      id,
      'PullRequestReviewComment',
    );
    const pullRequestReviewComment = changeable(
      call,
      id,
      'PullRequestReviewComment',
    );
    deleteComment(call.world, pullRequestReviewComment);
    return {pullRequestReview, pullRequestReviewComment};
  },
};
