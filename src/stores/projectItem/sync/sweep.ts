import pLimit from 'p-limit';
import {createWalk} from '../../../api/github/projectItem/walk';
import {
  LARGEST_PAGE,
  type Position,
} from '../../../api/github/transport/paging';
import {READ_LANES} from '../../../api/github/transport/readQueue';
import {union} from '../../../domain/lists';
import type {ProjectRows} from './projectRows';

/** Lists every id and stamp, from both ends at once, and reads in full only the rows that changed. */
export async function sweep(
  rows: ProjectRows,
  expectedCount: number,
  rereadFrom?: number,
): Promise<void> {
  const front = createWalk();
  const back = createWalk({isBackward: true});
  const inSpareLane = pLimit(READ_LANES - 2);
  const reads: Promise<void>[] = [];
  let total = expectedCount;

  async function list(from: Position, size: number) {
    const page = await rows.listPage(from, size);
    total = page.total;
    const read = inSpareLane(() =>
      rows.readById(rows.pickChanged(page.stamps, rereadFrom)),
    );
    // Awaited below, unless the listing fails first.
    read.catch(() => {});
    reads.push(read);
    return page;
  }

  const pagesInFront = Math.ceil(expectedCount / LARGEST_PAGE / 2) || 1;
  const inFront = pagesInFront * LARGEST_PAGE;
  await Promise.all([
    front.advance(() => inFront, list),
    back.advance(() => total - inFront, list),
  ]);

  // Items that came or went meanwhile can leave a gap between the walks.
  const listed = () => union(front.ids, back.ids);
  await front.advance(() => (listed().length === total ? 0 : Infinity), list);

  inSpareLane.concurrency = READ_LANES;
  await Promise.all(reads);
  await rows.reconcile(listed());
}
