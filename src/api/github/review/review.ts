import {parseWebAddress} from '../../../domain/address';
import type {Content} from '../../../domain/content';
import {lastOfEach} from '../../../domain/lists';
import type {Check, Reviewer, ReviewSummary} from '../../../domain/review';
import {CHECK_STATES, lowerCased, toContent} from '../content/content';
import {conversationLockOf} from '../conversation/conversation';
import {nodeOfType, nodesOfType} from '../transport/answer';
import {allPages, NO_NODES, nodesOf} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {
  ChecksPageDocument,
  PullRequestStandingDocument,
  type CheckConclusionState,
  type ReviewerPageFragment,
} from './generated/review';

const CONCLUSIONS: Record<CheckConclusionState, Check['state']> = {
  SUCCESS: 'passed',
  NEUTRAL: 'skipped',
  SKIPPED: 'skipped',
  STALE: 'skipped',
  ACTION_REQUIRED: 'failed',
  CANCELLED: 'failed',
  FAILURE: 'failed',
  STARTUP_FAILURE: 'failed',
  TIMED_OUT: 'failed',
};

/** Whoever runs a check chooses its address. */
const openable = (url: string | null) =>
  url && parseWebAddress(url) ? url : undefined;

async function readChecks(github: Reader, id: string): Promise<Check[]> {
  const checks = await allPages(async page => {
    const answer = await github.query(ChecksPageDocument, {id, ...page});
    const {statusCheckRollup} = nodeOfType(answer, 'PullRequest');
    return statusCheckRollup?.contexts ?? NO_NODES;
  });
  return checks.map(check =>
    check.__typename === 'CheckRun'
      ? {
          id: check.id,
          name: check.name,
          state: check.conclusion ? CONCLUSIONS[check.conclusion] : 'running',
          url: openable(check.detailsUrl),
        }
      : {
          id: check.id,
          name: check.context,
          state: CHECK_STATES[check.state],
          url: openable(check.targetUrl),
        },
  );
}

const reviewersIn = (reviews?: ReviewerPageFragment | null): Reviewer[] =>
  nodesOf(reviews).flatMap(({author, state}) =>
    state === 'PENDING'
      ? []
      : {person: author ?? undefined, stance: lowerCased(state)},
  );

export async function fetchReviewSummary(
  github: Reader,
  id: string,
): Promise<{summary: ReviewSummary; content: Content}> {
  const [answer, checks] = await Promise.all([
    github.query(PullRequestStandingDocument, {id}),
    readChecks(github, id),
  ]);
  const pull = nodeOfType(answer, 'PullRequest');
  const requested = nodesOf(pull.reviewRequests).map(
    one => one.requestedReviewer,
  );
  // Later entries win: a verdict outlasts comments, and a new request outdates both.
  const stances: Reviewer[] = [
    ...reviewersIn(pull.latestReviews),
    ...reviewersIn(pull.latestOpinionatedReviews),
    ...nodesOfType(requested, 'User', 'Bot', 'Mannequin').map(person => ({
      person,
      stance: 'requested' as const,
    })),
  ];
  return {
    content: toContent(pull),
    summary: {
      headCommit: pull.headRefOid,
      headBranch: pull.headRefName,
      baseBranch: pull.baseRefName,
      additions: pull.additions,
      deletions: pull.deletions,
      fileCount: pull.changedFiles,
      checks,
      reviewers: lastOfEach(stances, ({person}) => person?.login),
      requestedTeams: nodesOfType(requested, 'Team', 'EnterpriseTeam').length,
      isOwn: pull.viewerDidAuthor,
      disabledReason: conversationLockOf(pull),
    },
  };
}
