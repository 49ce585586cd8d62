import {WORKFLOW_LOGIN, type Content} from '../content';
import type {Measure} from '../planning/figures';
import {closedAtOf, type Entry} from '../project';
import {statusOf} from '../project/fieldValues';
import {isSince, type Timeline} from './history';

/** What happened to an item. A part that GitHub has no record of is absent. */
export interface Change {
  from?: string;
  /** A status, or how it was closed. */
  to: string;
  at: string;
  by?: string;
  isClosing?: boolean;
}

const NO_STATUS = 'No status';

/** An event and the value that it set are stamped apart. */
const SAME_MOMENT_MS = 60_000;

/** The item's own value says what and when. Events only add where from, and who. */
function moveOf(
  entry: Entry,
  measure: Measure,
  since: number,
  timeline?: Timeline,
): Change | undefined {
  const status = statusOf(entry, measure.statusField)?.name ?? '';
  const recent =
    timeline?.statusEvents.filter(it => isSince(it.at, since)) ?? [];
  const own = recent.filter(({projectId}) => projectId === entry.project.id);
  const cleared = own.at(-1)?.to === '' ? own.at(-1) : undefined;
  const at = status
    ? entry.item.setAt?.[measure.statusField?.id ?? '']
    : cleared?.at;
  if (!isSince(at, since)) {
    return undefined;
  }
  const last = [...own.slice(-1), ...recent.filter(it => !it.projectId)].find(
    event =>
      event.to === status &&
      Math.abs(Date.parse(event.at) - Date.parse(at)) <= SAME_MOMENT_MS,
  );
  // For an item that came back to where it began, the last move tells more.
  const first = [own[0], last].find(event => event && event.from !== status);
  return {
    from: first && (first.from || NO_STATUS),
    to: status || NO_STATUS,
    at,
    by: last?.by,
  };
}

function closingName({state, stateReason}: Content): string {
  if (state === 'merged') {
    return 'Merged';
  }
  return stateReason === 'not_planned' || stateReason === 'duplicate'
    ? `Closed as ${stateReason.replace('_', ' ')}`
    : 'Closed';
}

/** Closing and moving to Done set each other off, so of the two this gives the one that a person did. */
export function changeOf(
  entry: Entry,
  measure: Measure,
  since: number,
  timeline?: Timeline,
): Change | undefined {
  const move = moveOf(entry, measure, since, timeline);
  const at = closedAtOf(entry);
  if (!entry.content || !isSince(at, since)) {
    return move;
  }
  const to = closingName(entry.content);
  const isMovedToDone =
    move?.by &&
    move.by !== WORKFLOW_LOGIN &&
    move.to === measure.doneOption?.name;
  return isMovedToDone && to === 'Closed' && entry.content.kind === 'issue'
    ? move
    : {to, at, by: timeline?.closedBy, isClosing: true};
}
