import type {StateReason} from '../content';
import {countOf} from '../text';

export interface EventLink {
  text: string;
  url: string;
}

export type Happening =
  | {type: 'status'; from: string; to: string; project?: string}
  /** The names are logins, labels or commits' hashes. */
  | {
      type: 'assigned' | 'unassigned' | 'labeled' | 'unlabeled' | 'pushed';
      names: string[];
    }
  | {type: 'closed'; reason?: StateReason; link?: EventLink}
  | {type: 'referenced'; link: EventLink}
  | {type: 'reopened' | 'merged' | 'forcePushed' | 'readyForReview'};

/** Something that was done to an issue or pull request, rather than said about it. */
export type ActivityEvent = Happening & {
  id: string;
  actor: string;
  createdAt: string;
};

const RUN_GAP_MS = 60 * 60_000;

/** One event for two that read as one, such as labels added together. */
function combined(
  one: ActivityEvent,
  next: ActivityEvent,
): ActivityEvent | undefined {
  if (one.type === 'merged' && next.type === 'closed') {
    return one;
  }
  const isRun =
    one.type === next.type &&
    one.actor === next.actor &&
    (one.type === 'pushed' ||
      Date.parse(next.createdAt) - Date.parse(one.createdAt) < RUN_GAP_MS);
  return isRun && 'names' in one && 'names' in next
    ? {...next, id: one.id, names: [...one.names, ...next.names]}
    : undefined;
}

function combineRuns(events: ActivityEvent[]): ActivityEvent[] {
  const runs: ActivityEvent[] = [];
  for (const event of events) {
    const last = runs.at(-1);
    const both = last && combined(last, event);
    if (both) {
      runs.pop();
    }
    runs.push(both ?? event);
  }
  return runs;
}

/** A status change names its project only where there are several. */
function withoutObviousProject(events: readonly ActivityEvent[]) {
  const projects = new Set(
    events.flatMap(event => (event.type === 'status' && event.project) || []),
  );
  return events.map(event =>
    event.type === 'status' && projects.size < 2
      ? {...event, project: undefined}
      : event,
  );
}

/**
 * The events that go before each comment, given the comments' times, and then those after the last.
 * In the same second a comment comes first, as when someone closes with one.
 */
export function eventsBetween(
  times: readonly string[],
  events: readonly ActivityEvent[],
): ActivityEvent[][] {
  const waiting = withoutObviousProject(events).sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );
  return [...times.map(time => Date.parse(time)), Infinity].map(until => {
    const later = waiting.findIndex(
      ({createdAt}) => Date.parse(createdAt) >= until,
    );
    return combineRuns(waiting.splice(0, later < 0 ? waiting.length : later));
  });
}

const CLOSINGS: Partial<Record<StateReason, string>> = {
  completed: 'closed this as completed',
  not_planned: 'closed this as not planned',
  duplicate: 'closed this as a duplicate',
};

const listed = (names: string[]) =>
  [names.slice(0, -1).join(', '), ...names.slice(-1)]
    .filter(Boolean)
    .join(' and ');

const labelsText = (names: string[]) =>
  `the ${names.length > 1 ? 'labels' : 'label'} ${listed(names)}`;

/** What the actor did. An event's link follows these words. */
export function eventText(event: ActivityEvent): string {
  switch (event.type) {
    case 'status': {
      const {from, to, project} = event;
      const move = to
        ? `moved this ${from && `from ${from} `}to ${to}`
        : `took this out of ${from}`;
      return project ? `${move} in ${project}` : move;
    }
    case 'assigned':
    case 'unassigned':
      return `${event.type} ${listed(event.names.map(name => (name === event.actor ? 'themselves' : name)))}`;
    case 'labeled':
      return `added ${labelsText(event.names)}`;
    case 'unlabeled':
      return `removed ${labelsText(event.names)}`;
    case 'pushed':
      return `pushed ${countOf(event.names.length, 'commit')}`;
    case 'closed':
      return event.link
        ? `${CLOSINGS.duplicate} of`
        : (event.reason && CLOSINGS[event.reason]) || 'closed this';
    case 'referenced':
      return 'mentioned this in';
    case 'reopened':
    case 'merged':
      return `${event.type} this`;
    case 'forcePushed':
      return 'force-pushed the branch';
    case 'readyForReview':
      return 'marked this as ready for review';
  }
}
