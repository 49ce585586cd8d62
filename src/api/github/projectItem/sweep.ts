import {union} from '../../../domain/lists';
import type {ItemStamp} from '../../../domain/projectItem/syncStrategy';
import {
  createPageSizer,
  LARGEST_PAGE,
  nextCursor,
  nodesOf,
} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {fetchStampsPage} from './items';

/** Items between the two walks that the caller would rather read in full. */
export interface Middle {
  count: number;
  read(
    after: string | undefined,
    size: number,
  ): Promise<{ids: string[]; next?: string; total: number}>;
}

/**
 * Lists a project's item ids in order. Cursors allow no jumping ahead, so two
 * walks start from its ends and meet in the middle.
 */
export async function sweepItems(
  github: Reader,
  projectId: string,
  expectedCount: number,
  onPage: (stamps: ItemStamp[], listedSoFar: () => string[]) => void,
  middle?: Middle,
): Promise<string[]> {
  const sized = createPageSizer();
  const seen = new Set<string>();
  const front = {
    ids: [] as string[],
    claimed: 0,
    cursor: undefined as string | undefined,
  };
  const back = {...front, ids: [] as string[]};
  // Where the front walk has gone past the other, it knows the later order.
  const listed = () => union(front.ids, back.ids);
  let total = expectedCount;
  let hasEnded = false;

  function advanceFront(ids: string[], next: string | undefined): void {
    ids.forEach(id => seen.add(id));
    front.ids.push(...ids);
    front.cursor = next;
    hasEnded = !next;
  }

  async function step(walk: typeof front, wanted: number): Promise<void> {
    const claimedBefore = walk.claimed;
    const page = await sized(size => {
      walk.claimed = claimedBefore + size;
      return fetchStampsPage(
        github,
        projectId,
        walk === front
          ? {first: size, after: walk.cursor}
          : {last: size, before: walk.cursor},
      );
    }, wanted);
    const stamps = nodesOf(page).filter(({id}) => !seen.has(id));
    const ids = nodesOf(page).map(({id}) => id);
    total = page.totalCount;
    if (walk === front) {
      advanceFront(ids, nextCursor(page));
    } else {
      const {hasPreviousPage, startCursor} = page.pageInfo;
      ids.forEach(id => seen.add(id));
      walk.ids.unshift(...stamps.map(({id}) => id));
      walk.cursor = (hasPreviousPage && startCursor) || undefined;
    }
    onPage(stamps, listed);
  }

  const unclaimed = () => total - front.claimed - back.claimed;
  const leftToWalk = () => unclaimed() - (middle?.count ?? 0);

  async function walkOn(walk: typeof front): Promise<void> {
    while (!hasEnded && leftToWalk() > 0 && (walk.cursor || !walk.claimed)) {
      await step(walk, leftToWalk());
    }
  }

  await Promise.all([
    step(front, LARGEST_PAGE).then(() => walkOn(front)),
    walkOn(back),
  ]);
  while (middle && !hasEnded && unclaimed() > 0) {
    const page = await middle.read(front.cursor, unclaimed());
    total = page.total;
    advanceFront(page.ids, page.next);
    front.claimed += page.ids.length;
    onPage([], listed);
  }
  // Items that came or went meanwhile can leave a gap between the walks.
  while (!hasEnded && seen.size !== total) {
    await step(front, LARGEST_PAGE);
  }
  return listed();
}
