import {
  commentsOf,
  latestReviews,
  reviewDecision,
  reviewsOf,
} from '../../world/conversations';
import type * as Model from '../../world/model';
import {hasRole} from '../../world/roles';
import {canSee} from '../access';
import type {Resolvers} from '../context';
import {mergeFields} from './merging';
import {rollupOf, issuableFields} from './shared';

const total = (side: 'additions' | 'deletions') => (pull: Model.PullRequest) =>
  pull.files.reduce((sum, file) => sum + file[side], 0);

const requestFor = (
  pullRequest: Model.PullRequest,
  requestedReviewer: Model.Actor | Model.Team,
) => ({
  id: `RR_${pullRequest.databaseId}_${requestedReviewer.databaseId}`,
  asCodeOwner: false,
  pullRequest,
  requestedReviewer,
});

export const PullRequest: Resolvers<Model.PullRequest> = {
  ...issuableFields,
  ...mergeFields,
  merged: ({state}) => state === 'MERGED',
  isCrossRepository: () => false,
  additions: total('additions'),
  deletions: total('deletions'),
  changedFiles: ({reportedFileCount, files}) =>
    reportedFileCount ?? files.length,
  commits: pull =>
    pull.oids.map(oid => ({id: `PRC_${oid}`, commit: {pull, oid}})),
  statusCheckRollup: rollupOf,
  closingIssuesReferences: ({closes}) => closes,
  totalCommentsCount: pull =>
    commentsOf(pull).length +
    reviewsOf(pull).flatMap(({comments}) => comments).length,
  reviewDecision,
  files: ({files, viewedFiles}, _, {viewer}) =>
    files.map(file => ({
      ...file,
      viewed: viewedFiles.get(`${viewer.login}:${file.path}`),
    })),
  reviewThreads: ({threads}, _, call) =>
    threads.filter(({comments}) => comments.some(one => canSee(call, one))),
  reviews: (pull, {author}: {author?: string}) =>
    reviewsOf(pull).filter(
      review => !author || review.author?.login === author,
    ),
  latestReviews: pull =>
    latestReviews(pull, [
      'APPROVED',
      'CHANGES_REQUESTED',
      'COMMENTED',
      'DISMISSED',
    ]),
  latestOpinionatedReviews: (pull, {writersOnly}: {writersOnly: boolean}) =>
    latestReviews(pull, ['APPROVED', 'CHANGES_REQUESTED']).filter(
      ({author}) =>
        !writersOnly ||
        (author?.__typename === 'User' &&
          hasRole(author, pull.repository, 'WRITE')),
    ),
  reviewRequests: pull =>
    pull.reviewers.map(reviewer => requestFor(pull, reviewer)),
  viewerLatestReview: (pull, _, {viewer}) =>
    reviewsOf(pull).findLast(({author}) => author === viewer),
  viewerLatestReviewRequest: (pull, _, {viewer}) =>
    pull.reviewers.includes(viewer) ? requestFor(pull, viewer) : null,
};

export const PullRequestChangedFile: Resolvers<
  Model.ChangedFile & {viewed?: Model.ChangedFile}
> = {
  viewerViewedState: ({viewed, patch}) =>
    !viewed ? 'UNVIEWED' : viewed.patch === patch ? 'VIEWED' : 'DISMISSED',
  changeType: ({status}) =>
    status === 'removed' ? 'DELETED' : status.toUpperCase(),
};
