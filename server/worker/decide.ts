import {
  PULL_EVENTS,
  type EventOutcome,
  type PullEvent,
} from '../../src/domain/automation';

/** GitHub's workflows act within this time of an event, so ours goes after it. */
export const WORKFLOW_GRACE_MS = 15_000;

/** These say that work is under way, so they never move a closed item. */
const PROGRESS_EVENTS: PullEvent[] = [
  'opened',
  'ready_for_review',
  'review_approved',
];

/** Times are epoch milliseconds, cut to whole seconds as GitHub gives them. */
export interface PullHistory {
  /** As owner/name#12. */
  reference: string;
  state: 'OPEN' | 'CLOSED' | 'MERGED';
  /** When it was created or last reopened. */
  openedAt: number;
  linkedAt?: number;
  readyAt?: number;
  approvedAt?: number;
  /** When it was merged or closed. */
  endedAt?: number;
}

export interface StatusChange {
  at: number;
  byWorkflow: boolean;
}

export interface ItemHistory {
  /** The item's own issue or pull request is closed or merged. */
  isClosed: boolean;
  pulls: PullHistory[];
  statusOptionId?: string;
  statusChanges: StatusChange[];
}

export interface EventStamp {
  event: PullEvent;
  at: number;
}

interface Occurrence extends EventStamp {
  pull: string;
}

export interface ActiveRule {
  event: PullEvent;
  statusOptionId: string;
  /** Earlier events don't trigger it. */
  since: number;
}

type Decision =
  | {outcome: 'none'}
  | {outcome: 'wait'; until: number}
  | {
      outcome: EventOutcome;
      cause: Occurrence;
      /** This event and all before it are done with. */
      newest: EventStamp;
      statusOptionId: string;
    };

export const wholeSecond = (time: number): number => time - (time % 1000);

/** Within one second, the further stage counts as the later. */
const compareEvents = (a: EventStamp, b: EventStamp): number =>
  a.at - b.at || PULL_EVENTS.indexOf(a.event) - PULL_EVENTS.indexOf(b.event);

function occurrencesOf(pull: PullHistory, allClosed: boolean): Occurrence[] {
  const times: Record<PullEvent, number | undefined> = {
    opened: pull.openedAt,
    ready_for_review: pull.readyAt,
    review_approved: pull.approvedAt,
    merged: pull.state === 'MERGED' ? pull.endedAt : undefined,
    // Closing one counts only when no other is open or merged.
    closed: allClosed ? pull.endedAt : undefined,
  };
  // For an issue, an open pull request's earlier events count from when they were linked.
  const earliest = pull.state === 'OPEN' ? (pull.linkedAt ?? 0) : 0;

  return PULL_EVENTS.flatMap(event => {
    const at = times[event];
    return at === undefined || at > (pull.endedAt ?? Infinity)
      ? []
      : [{event, at: Math.max(at, earliest), pull: pull.reference}];
  });
}

/** What to do about an item. Only the newest event that has a rule and may move it counts. */
export function decide(
  item: ItemHistory,
  rules: readonly ActiveRule[],
  handled: EventStamp | undefined,
  now: number,
): Decision {
  const allClosed = item.pulls.every(pull => pull.state === 'CLOSED');
  const ruleFor = ({event, at}: EventStamp) =>
    rules.find(rule => rule.event === event && at >= wholeSecond(rule.since));
  const mayMove = ({event}: EventStamp) =>
    !(item.isClosed && PROGRESS_EVENTS.includes(event));

  const unhandled = item.pulls
    .flatMap(pull => occurrencesOf(pull, allClosed))
    .filter(
      one => ruleFor(one) && (!handled || compareEvents(one, handled) > 0),
    )
    .sort(compareEvents);
  const newest = unhandled.at(-1);
  const cause = unhandled.findLast(mayMove) ?? newest;
  const rule = cause && ruleFor(cause);
  if (!newest || !rule) {
    return {outcome: 'none'};
  }
  const graceEndsAt = cause.at + WORKFLOW_GRACE_MS;
  if (now < graceEndsAt) {
    return {outcome: 'wait', until: graceEndsAt};
  }

  const facts = {cause, newest, statusOptionId: rule.statusOptionId};
  if (item.statusOptionId === rule.statusOptionId) {
    return {outcome: 'already_there', ...facts};
  }
  if (!mayMove(cause)) {
    return {outcome: 'item_closed', ...facts};
  }
  const isSetByPerson = item.statusChanges.some(
    change => !change.byWorkflow && change.at > graceEndsAt,
  );
  return {outcome: isSetByPerson ? 'set_by_person' : 'moved', ...facts};
}
