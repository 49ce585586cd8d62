import {threadOf} from '../../world/conversations';
import {shiftOf} from '../../world/diffs';
import type * as Model from '../../world/model';
import {hasRole} from '../../world/roles';
import {may, roleToChange} from '../access';
import type {Call, Resolvers} from '../context';
import {located, issuablePath, writingFields} from './shared';

type AnyComment = Model.Comment | Model.Review | Model.ReviewComment;

const minimizedReason = (comment: AnyComment) =>
  comment.__typename === 'IssueComment' ? comment.minimizedReason : null;

const commentFields = (anchor: string): Resolvers<AnyComment> => ({
  ...located(
    ({issuable, databaseId}) =>
      `${issuablePath(issuable)}#${anchor}${databaseId}`,
  ),
  ...writingFields<AnyComment>(({issuable}) => issuable),
  pullRequest: ({issuable}) =>
    issuable.__typename === 'PullRequest' ? issuable : null,
  minimizedReason,
  isMinimized: comment => minimizedReason(comment) !== null,
  viewerCanDelete: (comment, _, call) =>
    may(call, comment.issuable.repository, roleToChange(call, comment)),
});

export const IssueComment: Resolvers<Model.Comment> = {
  ...commentFields('issuecomment-'),
  issue: ({issuable}) => issuable,
};

export const PullRequestReview: Resolvers<Model.Review> = {
  ...commentFields('pullrequestreview-'),
  commit: ({issuable, oid}) => ({pull: issuable, oid}),
  authorCanPushToRepository: ({author, issuable}) =>
    author?.__typename === 'User' &&
    hasRole(author, issuable.repository, 'WRITE'),
  viewerCanDelete: ({state, author}, _, {viewer}) =>
    state === 'PENDING' && author === viewer,
};

export const PullRequestReviewComment: Resolvers<Model.ReviewComment> = {
  ...commentFields('discussion_r'),
  originalCommit: comment => ({
    pull: comment.issuable,
    oid: threadOf(comment)?.oid,
  }),
  state: ({pullRequestReview}) =>
    pullRequestReview.state === 'PENDING' ? 'PENDING' : 'SUBMITTED',
};

function inHead(thread: Model.ReviewThread, line?: number | null) {
  const shift = shiftOf(thread);
  return line && shift !== undefined ? line + shift : null;
}

const mayResolve = ({issuable}: Model.ReviewThread, call: Call) =>
  may(call, issuable.repository, roleToChange(call, issuable));

export const PullRequestReviewThread: Resolvers<Model.ReviewThread> = {
  isOutdated: thread => shiftOf(thread) === undefined,
  line: thread => inHead(thread, thread.line),
  originalLine: ({line}) => line,
  startLine: thread => inHead(thread, thread.startLine ?? thread.line),
  originalStartLine: ({startLine}) => startLine,
  diffSide: ({side}) => side,
  startDiffSide: ({startLine, startSide, side}) =>
    startLine ? (startSide ?? side) : null,
  subjectType: () => 'LINE',
  pullRequest: ({issuable}) => issuable,
  viewerCanReply: ({issuable}, _, call) =>
    may(call, issuable.repository, issuable.locked ? 'WRITE' : 'READ'),
  viewerCanResolve: (thread, _, call) =>
    !thread.isResolved && mayResolve(thread, call),
  viewerCanUnresolve: (thread, _, call) =>
    thread.isResolved && mayResolve(thread, call),
};
