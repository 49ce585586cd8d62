import type * as Model from '../../world/model';
import {hasRole} from '../../world/roles';
import {may, roleToChange} from '../access';
import type {Resolvers} from '../context';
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
  submittedAt: ({state, createdAt}) => (state === 'PENDING' ? null : createdAt),
  commit: ({issuable, oid}) => ({pull: issuable, oid}),
  authorCanPushToRepository: ({author, issuable}) =>
    author?.__typename === 'User' &&
    hasRole(author, issuable.repository, 'WRITE'),
  viewerCanDelete: ({state, author}, _, {viewer}) =>
    state === 'PENDING' && author === viewer,
};

export const PullRequestReviewComment: Resolvers<Model.ReviewComment> = {
  ...commentFields('discussion_r'),
  line: ({issuable, pullRequestReview, line}) =>
    pullRequestReview.oid === issuable.headRefOid ? line : null,
  originalLine: ({line}) => line,
  outdated: ({issuable, pullRequestReview}) =>
    pullRequestReview.oid !== issuable.headRefOid,
  startLine: () => null,
  state: ({pullRequestReview}) =>
    pullRequestReview.state === 'PENDING' ? 'PENDING' : 'SUBMITTED',
};

const isOutdated = ({issuable, oid}: Model.ReviewThread) =>
  oid !== issuable.headRefOid;

export const PullRequestReviewThread: Resolvers<Model.ReviewThread> = {
  isOutdated,
  line: thread => (isOutdated(thread) ? null : thread.line),
  originalLine: ({line}) => line,
  startLine: () => null,
  originalStartLine: () => null,
  diffSide: () => 'RIGHT',
  subjectType: () => 'LINE',
  pullRequest: ({issuable}) => issuable,
};
