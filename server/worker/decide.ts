import {PULL_EVENTS, type PullEvent} from '../../src/domain/automation';

/** GitHub's workflows act within this time of an event, so ours goes after it. */
export const WORKFLOW_GRACE_MS = 15_000;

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
  /** Anything earlier is history. */
  since: number;
}

type Decision =
  | {action: 'none'}
  | {action: 'wait'; until: number}
  | {
      action: 'move' | 'alreadyThere' | 'overruled';
      cause: Occurrence;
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
    // An abandoned attempt says nothing while another is open or merged.
    closed: allClosed ? pull.endedAt : undefined,
  };
  // What an open pull request has reached happens to an issue when they are linked.
  const earliest = pull.state === 'OPEN' ? (pull.linkedAt ?? 0) : 0;

  return PULL_EVENTS.flatMap(event => {
    const at = times[event];
    return at === undefined || at > (pull.endedAt ?? Infinity)
      ? []
      : [{event, at: Math.max(at, earliest), pull: pull.reference}];
  });
}

/** What to do about an item. Only its newest event that has a rule counts. */
export function decide(
  item: ItemHistory,
  rules: readonly ActiveRule[],
  handled: EventStamp | undefined,
  now: number,
): Decision {
  const allClosed = item.pulls.every(pull => pull.state === 'CLOSED');
  const ruleFor = ({event, at}: EventStamp) =>
    rules.find(rule => rule.event === event && at >= wholeSecond(rule.since));

  const cause = item.pulls
    .flatMap(pull => occurrencesOf(pull, allClosed))
    .sort(compareEvents)
    .findLast(ruleFor);
  const rule = cause && ruleFor(cause);

  if (!rule || (handled && compareEvents(cause, handled) <= 0)) {
    return {action: 'none'};
  }
  const graceEndsAt = cause.at + WORKFLOW_GRACE_MS;
  if (now < graceEndsAt) {
    return {action: 'wait', until: graceEndsAt};
  }
  const {statusOptionId} = rule;
  if (item.statusOptionId === statusOptionId) {
    return {action: 'alreadyThere', cause, statusOptionId};
  }
  const movedByPerson = item.statusChanges.some(
    change => !change.byWorkflow && change.at > graceEndsAt,
  );
  return {action: movedByPerson ? 'overruled' : 'move', cause, statusOptionId};
}
