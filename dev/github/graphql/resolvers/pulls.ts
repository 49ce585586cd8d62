import {
  commentsOf,
  latestReviews,
  reviewDecision,
  reviewsOf,
} from '../../world/conversations';
import type * as Model from '../../world/model';
import {hasRole} from '../../world/roles';
import type {Resolvers} from '../context';
import {topicFields, topicPath} from './shared';

interface PullCommit {
  pull: Model.PullRequest;
  oid: string;
}

const commitOf = (pull: Model.PullRequest, oid: string): PullCommit => ({
  pull,
  oid,
});

const total = (side: 'additions' | 'deletions') => (pull: Model.PullRequest) =>
  pull.files.reduce((sum, file) => sum + file[side], 0);

const rollupOf = (pull: Model.PullRequest) =>
  Object.keys(pull.checks).length > 0 ? commitOf(pull, pull.headRefOid) : null;

const requestFor = (
  pullRequest: Model.PullRequest,
  requestedReviewer: Model.User | Model.Team,
) => ({
  id: `RR_${pullRequest.databaseId}_${requestedReviewer.databaseId}`,
  asCodeOwner: false,
  pullRequest,
  requestedReviewer,
});

export const PullRequest: Resolvers<Model.PullRequest> = {
  ...topicFields,
  merged: ({state}) => state === 'MERGED',
  mergeable: ({state}) => (state === 'OPEN' ? 'MERGEABLE' : 'UNKNOWN'),
  baseRefName: () => 'main',
  isCrossRepository: () => false,
  additions: total('additions'),
  deletions: total('deletions'),
  changedFiles: ({files}) => files.length,
  commits: pull =>
    pull.oids.map(oid => ({id: `PRC_${oid}`, commit: commitOf(pull, oid)})),
  statusCheckRollup: rollupOf,
  closingIssuesReferences: ({closes}) => closes,
  totalCommentsCount: pull =>
    commentsOf(pull).length +
    reviewsOf(pull).flatMap(({comments}) => comments).length,
  reviewDecision,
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

export const PullRequestChangedFile: Resolvers<Model.ChangedFile> = {
  changeType: ({status}) =>
    status === 'removed' ? 'DELETED' : status.toUpperCase(),
};

export const Commit: Resolvers<PullCommit> = {
  id: ({oid}) => `C_${oid}`,
  abbreviatedOid: ({oid}) => oid.slice(0, 7),
  statusCheckRollup: ({pull, oid}) =>
    oid === pull.headRefOid ? rollupOf(pull) : null,
};

export const StatusCheckRollup: Resolvers<PullCommit> = {
  id: ({oid}) => `SCR_${oid}`,
  commit: commit => commit,
  state: ({pull}) => {
    const results = Object.values(pull.checks);
    if (results.includes('FAILURE')) {
      return 'FAILURE';
    }
    return results.includes('IN_PROGRESS') ? 'PENDING' : 'SUCCESS';
  },
  contexts: ({pull, oid}, _, {world}) => {
    const results = Object.values(pull.checks);
    const url = `${world.origin}${topicPath(pull)}/checks`;
    return {
      rows: Object.entries(pull.checks).map(([name, result], index) => ({
        __typename: 'CheckRun',
        id: `CR_${oid}_${index}`,
        name,
        status: result === 'IN_PROGRESS' ? result : 'COMPLETED',
        conclusion: result === 'IN_PROGRESS' ? null : result,
        url,
        detailsUrl: url,
      })),
      checkRunCount: results.length,
      checkRunCountsByState: [...new Set(results)].map(state => ({
        state,
        count: results.filter(result => result === state).length,
      })),
      statusContextCount: 0,
      statusContextCountsByState: [],
    };
  },
};
