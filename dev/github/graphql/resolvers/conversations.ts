import type * as Model from '../../world/model';
import {hasRole} from '../../world/roles';
import {may, roleToChange} from '../access';
import type {Resolvers} from '../context';
import {located, topicPath, writingFields} from './shared';

type Remark = Model.Comment | Model.Review | Model.ReviewComment;

const minimizedReason = (remark: Remark) =>
  remark.__typename === 'IssueComment' ? remark.minimizedReason : null;

const remarkFields = (anchor: string): Resolvers<Remark> => ({
  ...located(
    ({topic, databaseId}) => `${topicPath(topic)}#${anchor}${databaseId}`,
  ),
  ...writingFields<Remark>(({topic}) => topic),
  pullRequest: ({topic}) => (topic.__typename === 'PullRequest' ? topic : null),
  minimizedReason,
  isMinimized: remark => minimizedReason(remark) !== null,
  viewerCanDelete: (remark, _, call) =>
    may(call, remark.topic.repository, roleToChange(call, remark)),
});

export const IssueComment: Resolvers<Model.Comment> = {
  ...remarkFields('issuecomment-'),
  issue: ({topic}) => topic,
};

export const PullRequestReview: Resolvers<Model.Review> = {
  ...remarkFields('pullrequestreview-'),
  submittedAt: ({state, createdAt}) => (state === 'PENDING' ? null : createdAt),
  commit: ({topic, oid}) => ({pull: topic, oid}),
  authorCanPushToRepository: ({author, topic}) =>
    author?.__typename === 'User' && hasRole(author, topic.repository, 'WRITE'),
  viewerCanDelete: ({state, author}, _, {viewer}) =>
    state === 'PENDING' && author === viewer,
};

export const PullRequestReviewComment: Resolvers<Model.ReviewComment> = {
  ...remarkFields('discussion_r'),
  line: ({topic, pullRequestReview, line}) =>
    pullRequestReview.oid === topic.headRefOid ? line : null,
  originalLine: ({line}) => line,
  outdated: ({topic, pullRequestReview}) =>
    pullRequestReview.oid !== topic.headRefOid,
  startLine: () => null,
};
