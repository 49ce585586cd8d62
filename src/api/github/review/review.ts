import type {Content} from '../../../domain/content';
import {lastOfEach} from '../../../domain/lists';
import type {Reviewer, ReviewSummary} from '../../../domain/review';
import {lowerCased} from '../../../domain/text';
import {toContent} from '../content/content';
import {toMergeStatus} from '../merge/status';
import {hasTriageRole, hasWriteRole} from '../repository/roles';
import {nodeOfType, nodesOfType} from '../transport/answer';
import {nodesOf} from '../transport/paging';
import type {Reader} from '../transport/reader';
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

/** Without the checks, which are slow to read. */
export async function fetchReviewSummary(
  github: Reader,
  id: string,
): Promise<{summary: ReviewSummary; content: Content}> {
  const answer = await github.query(PullRequestStandingDocument, {id});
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
  const {repository} = pull;
  return {
    content: toContent(pull),
    summary: {
      merge: toMergeStatus(pull),
      additions: pull.additions,
      deletions: pull.deletions,
      fileCount: pull.changedFiles,
      reviewers: lastOfEach(stances, ({person}) => person?.login),
      requestedTeams: nodesOfType(requested, 'Team', 'EnterpriseTeam').length,
      isOwn: pull.viewerDidAuthor,
      mayRequestReviews: !repository.isArchived && hasTriageRole(repository),
      mayRerun: !repository.isArchived && hasWriteRole(repository),
    },
  };
}
