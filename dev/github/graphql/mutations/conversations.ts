import {
  addComment,
  deleteComment,
  editComment,
} from '../../world/conversations';
import type {Comment, Review, ReviewComment, Issuable} from '../../world/model';
import {demand, load, may, roleToChange} from '../access';
import {cursorFor} from '../connection';
import type {Call, Mutations} from '../context';
import {unprocessable} from '../errors';
import {nonBlank, validBody} from './checks';

type AnyComment = Comment | Review | ReviewComment;

export const validComment = (body: string) => validBody(nonBlank('Body', body));

export const edgeTo = (node: Comment | Review) => ({
  node,
  cursor: cursorFor(node, node.issuable.entries.indexOf(node)),
});

export function demandVoice(call: Call, issuable: Issuable) {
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
