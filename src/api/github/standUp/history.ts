import {union} from '../../../domain/lists';
import type {ReviewWait, Timeline} from '../../../domain/standUp/history';
import {toAssignee} from '../content/content';
import {nodesOfType} from '../transport/answer';
import {fetchNodes} from '../transport/nodes';
import {nodesOf} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {
  ReviewWaitsDocument,
  StandUpBlockersDocument,
  StandUpTimelinesDocument,
} from './generated/history';

/** By the id of an issue or pull request. */
export async function fetchTimelines(
  github: Reader,
  ids: string[],
): Promise<Map<string, Timeline>> {
  const nodes = await fetchNodes(github, StandUpTimelinesDocument, {ids});
  return new Map(
    nodesOfType(nodes, 'Issue', 'PullRequest').map(node => {
      const isIssue = node.__typename === 'Issue';
      const events = [
        ...(isIssue ? nodesOf(node.timelineItems) : nodesOf(node.pullTimeline)),
      ];
      const statusEvents = nodesOfType(
        events,
        'ProjectV2ItemStatusChangedEvent',
      ).map(event => ({
        at: event.createdAt,
        by: event.actor?.login,
        from: event.previousStatus,
        to: event.status,
        projectId: event.project?.id,
      }));
      const closedBy = nodesOfType(events, 'ClosedEvent').at(-1)?.actor?.login;
      const author =
        !isIssue && node.author ? toAssignee(node.author) : undefined;
      return [node.id, {statusEvents, closedBy, author}];
    }),
  );
}

interface ReviewRequest {
  requestedReviewer: {__typename: string; login?: string} | null;
}

const reviewerOf = ({requestedReviewer}: ReviewRequest) =>
  requestedReviewer?.login ?? 'a team';

/** By the id of a pull request. */
export async function fetchReviewWaits(
  github: Reader,
  ids: string[],
): Promise<Map<string, ReviewWait>> {
  const nodes = await fetchNodes(github, ReviewWaitsDocument, {ids});
  return new Map(
    nodesOfType(nodes, 'PullRequest').map(pull => {
      const reviewers = union(nodesOf(pull.reviewRequests).map(reviewerOf));
      const lastAskedAt = new Map(
        nodesOfType(nodesOf(pull.requestEvents), 'ReviewRequestedEvent').map(
          event => [reviewerOf(event), event.createdAt],
        ),
      );
      const [since] = reviewers
        .flatMap(name => lastAskedAt.get(name) ?? [])
        .sort();
      const author = pull.author ? toAssignee(pull.author) : undefined;
      return [pull.id, {reviewers, since, author}];
    }),
  );
}

/** By the id of an issue, the open ones that block it: "#418", or "orbit/api#95" in another repository. */
export async function fetchBlockerReferences(
  github: Reader,
  ids: string[],
): Promise<Map<string, string[]>> {
  const nodes = await fetchNodes(github, StandUpBlockersDocument, {ids});
  return new Map(
    nodesOfType(nodes, 'Issue').map(issue => [
      issue.id,
      nodesOf(issue.blockedBy)
        .filter(({state}) => state === 'OPEN')
        .map(({number, repository: {nameWithOwner}}) =>
          nameWithOwner === issue.repository.nameWithOwner
            ? `#${number}`
            : `${nameWithOwner}#${number}`,
        ),
    ]),
  );
}
