import type {Position} from '../transport/paging';

/** One page of a project's items. */
export interface ListedPage {
  /** In the project's order. */
  ids: string[];
  /** How many items the project has. */
  total: number;
  /** Where to go on in the same direction. */
  next?: string;
}

type PageReader = (from: Position, size: number) => Promise<ListedPage>;

export type Walk = ReturnType<typeof createWalk>;

/**
 * Passes over a project's items from one of its ends, page by page. Cursors allow
 * no jumping ahead, so reading on several lanes takes several walks.
 */
export function createWalk({
  isBackward = false,
  cursor,
  ids = [],
}: Position & {ids?: string[]} = {}) {
  const walk = {
    /** Those passed so far, in the project's order. */
    ids,
    cursor,
    hasEnded: false,
    /** The project's size, as each page gave it. */
    totals: [] as number[],

    /** Goes on until it has passed `goal()` items, or reached the other end. */
    async advance(goal: () => number, read: PageReader, onPage?: () => void) {
      while (!walk.hasEnded && walk.ids.length < goal()) {
        const page = await read(
          {isBackward, cursor: walk.cursor},
          goal() - walk.ids.length,
        );
        walk.ids = isBackward
          ? page.ids.concat(walk.ids)
          : walk.ids.concat(page.ids);
        walk.totals.push(page.total);
        walk.cursor = page.next;
        walk.hasEnded = !page.next;
        onPage?.();
      }
    },
  };
  return walk;
}
