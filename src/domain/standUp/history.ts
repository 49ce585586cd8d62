import {isClosed, type Person} from '../content';
import {union} from '../lists';
import {openPullsOf} from '../planning/inProgress';
import {closedAtOf, type Entry, type ProjectField} from '../project';
import {isBlocked} from '../projectItem/attention';

export type Actor = Omit<Person, 'id'>;

interface StatusEvent {
  at: string;
  by?: string;
  /** Names as they were then. Empty for no status. */
  from: string;
  to: string;
  /** GitHub sometimes leaves it out. */
  projectId?: string;
}

/** What a stand-up reads of an issue's or pull request's timeline. */
export interface Timeline {
  /** Oldest first, of all its projects. Some may be missing. */
  statusEvents: StatusEvent[];
  closedBy?: string;
  /** Of a pull request. */
  author?: Actor;
}

export interface ReviewWait {
  /** Logins, or "a team". Empty if no review is requested. */
  reviewers: string[];
  /** The oldest of their requests, where the timeline has it. */
  since?: string;
  author?: Actor;
}

export interface History {
  /** By content id. `changedAt` is the change that it was read for. */
  timelines: Record<string, Timeline & {changedAt: string}>;
  /** By pull request id. */
  waits: Record<string, ReviewWait>;
  /** By issue id, references such as "#418". */
  blockers: Record<string, string[]>;
}

export const NO_HISTORY: History = {timelines: {}, waits: {}, blockers: {}};

export const isSince = (
  time: string | undefined,
  since: number,
): time is string => time !== undefined && Date.parse(time) >= since;

/** The latest time at which it may have moved or closed. A cleared status leaves no time of its own. */
function changedAtOf(entry: Entry, statusField?: ProjectField) {
  const {setAt, updatedAt} = entry.item;
  const movedAt = statusField && (setAt?.[statusField.id] ?? updatedAt);
  const closedAt = closedAtOf(entry);
  return closedAt && (!movedAt || closedAt > movedAt) ? closedAt : movedAt;
}

/** Reading this many pull requests' reviewers costs two points. */
export const MAX_PULLS_READ = 100;

/** The open items' pull requests that aren't drafts, the latest activity first. */
function pullIdsIn(entries: readonly Entry[]): string[] {
  const pulls = entries.flatMap(entry => {
    const {item, content} = entry;
    return content && !item.archived && !isClosed(content)
      ? openPullsOf(entry)
          .filter(({state}) => state === 'open')
          .map(({id}) => ({id, at: Date.parse(content.updatedAt)}))
      : [];
  });
  return union(pulls.sort((one, other) => other.at - one.at).map(({id}) => id));
}

/** Their blockers cost one point. Any others show a count. */
const MAX_BLOCKED_READ = 100;

const blockedIdsIn = (entries: readonly Entry[]): string[] =>
  entries
    .filter(entry => !entry.item.archived && isBlocked(entry))
    .slice(0, MAX_BLOCKED_READ)
    .flatMap(({item}) => item.contentId ?? []);

interface Needed {
  changes: {id: string; changedAt: string}[];
  pullIds: string[];
  blockedIds: string[];
}

/** The timelines, pull requests and blocked issues that a stand-up asks GitHub about. Drafts have no timeline. */
export function historyNeededFor(
  entries: readonly Entry[],
  statusField: ProjectField | undefined,
  since: number,
): Needed & {pullCount: number} {
  const changes = entries.flatMap(entry => {
    const {content} = entry;
    const changedAt = changedAtOf(entry, statusField);
    return content?.repository && isSince(changedAt, since)
      ? {id: content.id, changedAt}
      : [];
  });
  const pullIds = pullIdsIn(entries);
  return {
    changes,
    pullIds: pullIds.slice(0, MAX_PULLS_READ),
    pullCount: pullIds.length,
    blockedIds: blockedIdsIn(entries),
  };
}

export const missingFrom = (
  {timelines, waits, blockers}: History,
  {changes, pullIds, blockedIds}: Needed,
): Needed => ({
  changes: changes.filter(
    ({id, changedAt}) => timelines[id]?.changedAt !== changedAt,
  ),
  pullIds: pullIds.filter(id => !waits[id]),
  blockedIds: blockedIds.filter(id => !blockers[id]),
});
