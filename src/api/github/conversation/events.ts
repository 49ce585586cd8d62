import {loginOf, WORKFLOW_LOGIN} from '../../../domain/content';
import type {
  ActivityEvent,
  Happening,
} from '../../../domain/conversation/activity';
import {lowerCased} from '../../../domain/text';
import type {
  EventRowFragment,
  EventTargetFragment,
  StatusChangeRowFragment,
} from './generated/events';

const linkTo = ({number, title, url}: EventTargetFragment) => ({
  text: `#${number} ${title}`,
  url,
});

function happeningOf(row: EventRowFragment): Happening | undefined {
  switch (row.__typename) {
    case 'AssignedEvent':
      return {type: 'assigned', names: [loginOf(row.assignee)]};
    case 'UnassignedEvent':
      return {type: 'unassigned', names: [loginOf(row.assignee)]};
    case 'LabeledEvent':
      return {type: 'labeled', names: [row.label.name]};
    case 'UnlabeledEvent':
      return {type: 'unlabeled', names: [row.label.name]};
    case 'ClosedEvent':
      return {
        type: 'closed',
        reason: row.stateReason ? lowerCased(row.stateReason) : undefined,
        link: row.duplicateOf ? linkTo(row.duplicateOf) : undefined,
      };
    case 'CrossReferencedEvent':
      return {type: 'referenced', link: linkTo(row.source)};
    case 'ReferencedEvent':
      return row.mention
        ? {
            type: 'referenced',
            link: {
              text: `commit ${row.mention.abbreviatedOid}`,
              url: row.mention.url,
            },
          }
        : undefined;
    case 'ReopenedEvent':
      return {type: 'reopened'};
    case 'MergedEvent':
      return {type: 'merged'};
    case 'ReadyForReviewEvent':
      return {type: 'readyForReview'};
    case 'HeadRefForcePushedEvent':
      return {type: 'forcePushed'};
    default:
      return undefined;
  }
}

export const toEvents = (rows: EventRowFragment[]): ActivityEvent[] =>
  rows.flatMap((row): ActivityEvent | [] => {
    // GitHub keeps neither the time of a push nor who made it.
    if (row.__typename === 'PullRequestCommit') {
      const {author, committedDate, abbreviatedOid} = row.commit;
      const actor = author?.user?.login ?? author?.name ?? loginOf(null);
      return {
        id: row.id,
        type: 'pushed',
        actor,
        createdAt: committedDate,
        names: [abbreviatedOid],
      };
    }
    const happening = happeningOf(row);
    return happening && 'actor' in row
      ? {
          ...happening,
          id: row.id,
          actor: loginOf(row.actor),
          createdAt: row.createdAt,
        }
      : [];
  });

export const toStatusEvent = (row: StatusChangeRowFragment): ActivityEvent => ({
  type: 'status',
  id: row.id,
  actor:
    row.actor?.login === WORKFLOW_LOGIN ? 'A workflow' : loginOf(row.actor),
  createdAt: row.createdAt,
  from: row.previousStatus,
  to: row.status,
  project: row.project?.title,
});
