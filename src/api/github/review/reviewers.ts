import type {Content} from '../../../domain/content';
import type {ReviewerNames} from '../../../domain/review';
import {nodeOfType, nodesOfType, required} from '../transport/answer';
import type {GitHubClient} from '../transport/client';
import {nodesOf} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {
  RequestedTeamsDocument,
  TeamChoicesDocument,
} from './generated/reviewers';

export async function fetchRequestedTeams(
  github: Reader,
  id: string,
): Promise<string[]> {
  const answer = await github.query(RequestedTeamsDocument, {id});
  const requests = nodesOf(nodeOfType(answer, 'PullRequest').reviewRequests);
  const reviewers = requests.map(request => request.requestedReviewer);
  return nodesOfType(reviewers, 'Team').map(({slug}) => slug);
}

/** The first hundred matching teams of the repository's organization. */
export async function fetchTeamChoices(
  github: Reader,
  id: string,
  query?: string,
): Promise<string[]> {
  const answer = await github.query(TeamChoicesDocument, {id, query});
  const {owner} = nodeOfType(answer, 'Repository');
  return owner.__typename === 'Organization'
    ? nodesOf(owner.teams).map(({slug}) => slug)
    : [];
}

/** REST touches only those named. In GraphQL, removing one means replacing the whole set. */
export const sendReviewRequests = (
  github: GitHubClient,
  {repository, number}: Content,
  {logins, teams}: ReviewerNames,
  isRequested: boolean,
) =>
  github.restWrite(
    isRequested ? 'POST' : 'DELETE',
    `/repos/${required(repository).nameWithOwner}/pulls/${number}/requested_reviewers`,
    {reviewers: logins, team_reviewers: teams},
  );
