import {nodesOf} from '../../src/api/github/transport/paging';
import type {Reader} from '../../src/api/github/transport/reader';
import {WORKFLOW_LOGIN} from '../../src/domain/content';
import {isInconclusive} from '../../src/domain/failure';
import type {ProjectField} from '../../src/domain/project';
import type {ItemHistory, PullHistory, StatusChange} from '../worker/decide';
import {
  AutomationItemDocument,
  type LinkedPullsFragment,
  type PullProgressFragment,
  type StatusEventFragment,
} from './generated/itemHistory';
import {statusFieldIn} from './projects';

// A value and its timeline entry are stamped separately.
const STAMP_DRIFT_MS = 10_000;
const PARTIAL_HISTORY_WINDOW_MS = 60 * 60_000;

interface MovableItem extends ItemHistory {
  title: string;
  statusField: ProjectField;
  /** If GitHub left out part of the history, the item is read again until then. Else 0. */
  retryUntil: number;
}

function latest(stamps: (string | null)[]): number | undefined {
  const times = stamps.filter(stamp => stamp !== null).map(Date.parse);
  return times.length > 0 ? Math.max(...times) : undefined;
}

function pullHistoryOf(pull: PullProgressFragment): PullHistory {
  const steps = nodesOf(pull.steps).filter(step => 'createdAt' in step);
  const lastStep = (type: (typeof steps)[number]['__typename']) =>
    latest(
      steps.map(step => (step.__typename === type ? step.createdAt : null)),
    );
  const approvals = nodesOf(pull.latestOpinionatedReviews).filter(
    review => review.state === 'APPROVED',
  );
  return {
    reference: `${pull.repository.nameWithOwner}#${pull.number}`,
    state: pull.pullState,
    openedAt: lastStep('ReopenedEvent') ?? Date.parse(pull.createdAt),
    readyAt: pull.isDraft ? undefined : lastStep('ReadyForReviewEvent'),
    approvedAt: latest(approvals.map(review => review.submittedAt)),
    endedAt:
      pull.pullState === 'OPEN'
        ? undefined
        : latest([pull.mergedAt ?? pull.closedAt]),
  };
}

/** When it was linked by hand, or else first named the issue. Later mentions link nothing. */
function linkTimeOf(issue: LinkedPullsFragment, pullId: string) {
  const events = nodesOf(issue.linkEvents)
    .filter(event => 'source' in event)
    .filter(({source, subject}) =>
      [source, subject].some(end => 'id' in end && end.id === pullId),
    );
  const linking =
    events.findLast(event => event.__typename === 'ConnectedEvent') ??
    events[0];
  return linking && Date.parse(linking.createdAt);
}

const linkedPullsOf = (issue: LinkedPullsFragment): PullHistory[] =>
  nodesOf(issue.closedByPullRequestsReferences).map(pull => ({
    ...pullHistoryOf(pull),
    linkedAt: linkTimeOf(issue, pull.id),
  }));

/** The timeline can miss a change. A value that it doesn't explain counts as a person's. */
function statusChangesOf(
  events: StatusEventFragment[],
  value: {name: string | null; updatedAt: string} | undefined,
): StatusChange[] {
  const changes = events.map(event => ({
    at: Date.parse(event.createdAt),
    // GitHub is reported to leave `wasAutomated` false, so the actor counts too.
    byWorkflow: event.wasAutomated || event.actor?.login === WORKFLOW_LOGIN,
  }));
  if (!value) {
    return changes;
  }
  const writtenAt = Date.parse(value.updatedAt);
  const last = events.at(-1);
  const isExplained =
    last?.status === value.name &&
    writtenAt <= Date.parse(last.createdAt) + STAMP_DRIFT_MS;
  return isExplained
    ? changes
    : [...changes, {at: writtenAt, byWorkflow: false}];
}

/** Read by id, which doesn't lag as lists do. Nothing for an item that can't be moved. */
export async function fetchMovableItem(
  github: Reader,
  itemId: string,
): Promise<MovableItem | undefined> {
  const {data, failures} = await github.query(AutomationItemDocument, {itemId});
  const transientFailure = failures.find(isInconclusive);
  if (transientFailure) {
    throw transientFailure;
  }
  const item = data.node;
  if (item?.__typename !== 'ProjectV2Item' || item.isArchived) {
    return undefined;
  }
  const {content, project} = item;
  const statusField = statusFieldIn(project);
  if (!statusField || !content || content.__typename === 'DraftIssue') {
    return undefined;
  }
  const value = nodesOf(item.fieldValues)
    .filter(node => node.__typename === 'ProjectV2ItemFieldSingleSelectValue')
    .find(({field}) => 'id' in field && field.id === statusField.id);
  const statusEvents = nodesOf<{__typename: string} | StatusEventFragment>(
    content.statusEvents,
  )
    .filter(event => 'wasAutomated' in event)
    .filter(event => event.project?.id === project.id);

  const pulls =
    content.__typename === 'Issue'
      ? nodesOf(content.closedByPullRequestsReferences)
      : [content];
  const changedAt = latest(pulls.map(pull => pull.updatedAt)) ?? 0;
  const isPartial = failures.some(({kind}) => kind === 'incomplete');

  return {
    title: content.title,
    isClosed: content.closed,
    retryUntil: isPartial ? changedAt + PARTIAL_HISTORY_WINDOW_MS : 0,
    statusField,
    statusOptionId: value?.optionId ?? undefined,
    statusChanges: statusChangesOf(statusEvents, value),
    pulls:
      content.__typename === 'Issue'
        ? linkedPullsOf(content)
        : [pullHistoryOf(content)],
  };
}
