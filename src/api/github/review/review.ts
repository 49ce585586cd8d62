import type {Content} from '../../../domain/content';
import {lastOfEach} from '../../../domain/lists';
import type {Reviewer, ReviewSummary} from '../../../domain/review';
import {lowerCased, toContent, WRITING_ROLES} from '../content/content';
import {toMergeStatus} from '../merge/status';
import {nodeOfType, nodesOfType} from '../transport/answer';
import {nodesOf} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {fetchLatestChecks} from './checks';
import {
  PullRequestStandingDocument,
  type ReviewerPageFragment,
} from './generated/review';

const reviewersIn = (reviews?: ReviewerPageFragment | null): Reviewer[] =>
  nodesOf(reviews).flatMap(({author, state}) =>
    state === 'PENDING'
      ? []
      : {
          person: author ?? undefined,
          stance: lowerCased(state),
          isBot: author?.__typename === 'Bot',
        },
  );

export async function fetchReviewSummary(
  github: Reader,
  id: string,
): Promise<{summary: ReviewSummary; content: Content}> {
  const [answer, [latest]] = await Promise.all([
    github.query(PullRequestStandingDocument, {id}),
    // Checks are the likeliest to time out, and the rest is of use without them.
    fetchLatestChecks(github, [id]).catch(() => []),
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
      isBot: person.__typename === 'Bot',
    })),
  ];
  const content = toContent(pull);
  const {viewerPermission, isArchived} = pull.repository;
  const role = (!isArchived && viewerPermission) || 'READ';
  return {
    content: {...content, checks: latest?.state ?? content.checks},
    summary: {
      merge: toMergeStatus(pull),
      additions: pull.additions,
      deletions: pull.deletions,
      fileCount: pull.changedFiles,
      checks: latest?.checks,
      reviewers: lastOfEach(stances, ({person}) => person?.login),
      requestedTeams: nodesOfType(requested, 'Team', 'EnterpriseTeam').length,
      isOwn: pull.viewerDidAuthor,
      mayRequestReviews: ['TRIAGE', ...WRITING_ROLES].includes(role),
      mayRerun: WRITING_ROLES.includes(role),
    },
  };
}
