import type {Entry} from '../project';
import type {Group} from './grouping';

interface Nesting {
  groups: Group[];
  /** By item id, how many levels a sub-issue is under its topmost parent. */
  depths: Map<string, number>;
}

// Followed lists an issue once for each project that holds it.
const keyIn = ({item}: Entry, contentId?: string) =>
  `${item.projectId}/${contentId}`;

function nest(entries: Entry[], depths: Nesting['depths']): Entry[] {
  const subIssues = entries.filter(({content}) => content?.parent);
  const parentIds = new Set(subIssues.map(({content}) => content?.parent?.id));
  const parents = new Map(
    entries
      .filter(({item}) => parentIds.has(item.contentId))
      .map(entry => [keyIn(entry, entry.item.contentId), entry]),
  );
  if (parents.size === 0) {
    return entries;
  }

  const children = new Map(
    [...parents.values()].map(it => [it, [] as Entry[]]),
  );
  const waiting = new Set<Entry>();
  for (const entry of subIssues) {
    const parent = parents.get(keyIn(entry, entry.content?.parent?.id));
    if (parent) {
      children.get(parent)?.push(entry);
      waiting.add(entry);
    }
  }

  const nested: Entry[] = [];
  function place(entry: Entry, depth: number) {
    nested.push(entry);
    children.get(entry)?.forEach(child => {
      if (waiting.delete(child)) {
        depths.set(child.item.id, depth + 1);
        place(child, depth + 1);
      }
    });
  }
  entries.filter(entry => !waiting.has(entry)).forEach(it => place(it, 0));
  // Issues that were read at different times can each name the other as parent.
  waiting.forEach(entry => waiting.delete(entry) && place(entry, 0));
  return nested;
}

/** Puts each sub-issue under its parent, where one group holds both. */
export function nestSubIssues(groups: readonly Group[]): Nesting {
  const depths = new Map<string, number>();
  return {
    groups: groups.map(group => ({
      ...group,
      entries: nest(group.entries, depths),
    })),
    depths,
  };
}
