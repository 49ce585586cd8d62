import type {Entry} from '../project';

/** The places, among a group's other entries, that one entry can take. */
export interface Slots {
  entry: Entry;
  others: Entry[];
  /** Where the view's order puts it, if its position stays as it is. */
  natural: number;
  first: number;
  last: number;
}

/** A view's entries in their order, and the rules that made that order. */
export interface Ordering {
  entries: readonly Entry[];
  sort: readonly unknown[];
}

/** A sorted view leaves no choice, and a position holds only within one project. */
export function slotsFor(
  entry: Entry,
  members: readonly Entry[],
  {entries, sort}: Ordering,
): Slots {
  const {id, projectId} = entry.item;
  const others = members.filter(({item}) => item.id !== id);
  const earlier = new Set(
    entries.slice(
      0,
      entries.findIndex(({item}) => item.id === id),
    ),
  );
  const natural = others.filter(other => earlier.has(other)).length;

  const canPass = (index: number) =>
    sort.length === 0 && others[index]?.item.projectId === projectId;
  let first = natural;
  let last = natural;
  while (canPass(first - 1)) {
    first -= 1;
  }
  while (canPass(last)) {
    last += 1;
  }
  return {entry, others, natural, first, last};
}

export const nearestSlot = ({first, last}: Slots, wanted: number): number =>
  Math.min(last, Math.max(first, wanted));

/** The item to follow, or null for the top of the project. */
export interface Position {
  afterId: string | null;
}

/** What puts the entry in a slot. Nothing, if it lands there anyway. */
export function positionFor(
  slots: Slots,
  wanted: number,
): Position | undefined {
  const index = nearestSlot(slots, wanted);
  if (index === slots.natural) {
    return undefined;
  }
  const previous = index > slots.first ? slots.others[index - 1] : undefined;
  return {afterId: previous?.item.id ?? null};
}
