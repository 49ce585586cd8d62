import {isSameList} from '../lists';
import type {Entry} from '../project';
import type {Group} from './grouping';

/** With more changed entries than this, all are grouped anew. */
const MAX_CHANGES = 100;

/** Entries, and the groups that they make. */
export interface Grouped {
  entries: readonly Entry[];
  groups: Group[];
}

type Grouper = (entries: readonly Entry[]) => Group[];

/** What to take from the former list and add to it, to get the other. A moved entry is in both. */
function changesBetween(former: readonly Entry[], entries: readonly Entry[]) {
  const removed: Entry[] = [];
  const added: Entry[] = [];
  let next = 0;
  const areFew = entries.every(entry => {
    if (entry === former[next]) {
      next += 1;
      return true;
    }
    const ahead = former.slice(next, next + MAX_CHANGES / 2);
    const skipped = ahead.indexOf(entry);
    if (skipped < 0) {
      added.push(entry);
    } else {
      removed.push(...ahead.slice(0, skipped));
      next += skipped + 1;
    }
    return added.length + removed.length <= MAX_CHANGES;
  });
  return areFew && former.length - next <= MAX_CHANGES
    ? {removed: removed.concat(former.slice(next)), added}
    : undefined;
}

/** Joins two parts of a list, which are each in its order. */
function interleave(a: Entry[], b: Entry[], list: readonly Entry[]): Entry[] {
  let inA = 0;
  let inB = 0;
  return list.filter(entry => {
    if (entry === a[inA]) {
      inA += 1;
    } else if (entry === b[inB]) {
      inB += 1;
    } else {
      return false;
    }
    return true;
  });
}

function amendGroups(
  former: Grouped,
  entries: readonly Entry[],
  group: Grouper,
): Group[] | undefined {
  const changes = changesBetween(former.entries, entries);
  if (!changes) {
    return undefined;
  }
  const members = new Map(former.groups.map(it => [it.key, it.entries]));
  const membersOf = (key: string) => members.get(key) ?? [];
  const groupsOf = (some: Entry[]) =>
    group(some).filter(it => it.entries.length > 0);
  for (const {key, entries: gone} of groupsOf(changes.removed)) {
    const staying = membersOf(key).filter(entry => !gone.includes(entry));
    members.set(key, staying);
  }
  for (const {key, entries: arrived} of groupsOf(changes.added)) {
    members.set(key, interleave(membersOf(key), arrived, entries));
  }
  // Which groups there are, their titles and their order follow from the first entry of each.
  const firsts = [...members.values()].flatMap(list => list.slice(0, 1));
  return group(firsts).map(it => ({...it, entries: membersOf(it.key)}));
}

/**
 * What `group` makes of the entries, reading only those that changed. A group whose
 * entries stay keeps its identity, so that it isn't summed or drawn again.
 */
export function regroup(
  former: Grouped,
  entries: readonly Entry[],
  group: Grouper,
): Group[] {
  const byKey = new Map(former.groups.map(it => [it.key, it]));
  return (amendGroups(former, entries, group) ?? group(entries)).map(it => {
    const old = byKey.get(it.key);
    return old && isSameList(old.entries, it.entries) ? old : it;
  });
}
