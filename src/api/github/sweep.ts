import {readStampsPage} from './items';
import {createPageSizer, LARGEST_PAGE, nextCursor, nodesOf} from './paging';
import type {Reader} from './reader';

export interface ItemStamp {
  id: string;
  updatedAt: string;
  content: {updatedAt: string} | null;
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
): Promise<string[]> {
  const sized = createPageSizer();
  const seen = new Set<string>();
  const front = {
    ids: [] as string[],
    claimed: 0,
    cursor: undefined as string | undefined,
  };
  const back = {...front, ids: [] as string[]};
  const listed = () => [...front.ids, ...back.ids];
  let total = expectedCount;
  let hasEnded = false;

  async function step(walk: typeof front, wanted: number): Promise<void> {
    const claimedBefore = walk.claimed;
    const page = await sized(size => {
      walk.claimed = claimedBefore + size;
      return readStampsPage(
        github,
        projectId,
        walk === front
          ? {first: size, after: walk.cursor}
          : {last: size, before: walk.cursor},
      );
    }, wanted);
    const stamps = nodesOf(page).filter(({id}) => !seen.has(id));
    const ids = stamps.map(({id}) => id);
    ids.forEach(id => seen.add(id));
    total = page.totalCount;
    if (walk === front) {
      walk.ids.push(...ids);
      walk.cursor = nextCursor(page);
      hasEnded = !walk.cursor;
    } else {
      const {hasPreviousPage, startCursor} = page.pageInfo;
      walk.ids.unshift(...ids);
      walk.cursor = (hasPreviousPage && startCursor) || undefined;
    }
    onPage(stamps, listed);
  }

  const unclaimed = () => total - front.claimed - back.claimed;

  async function walkOn(walk: typeof front): Promise<void> {
    while (!hasEnded && unclaimed() > 0 && (walk.cursor || !walk.claimed)) {
      await step(walk, unclaimed());
    }
  }

  await Promise.all([
    step(front, LARGEST_PAGE).then(() => walkOn(front)),
    walkOn(back),
  ]);
  // Items that came or went meanwhile can leave a gap between the walks.
  while (!hasEnded && seen.size !== total) {
    await step(front, LARGEST_PAGE);
  }
  return listed();
}
