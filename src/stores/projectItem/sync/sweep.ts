import pLimit from 'p-limit';
import {createWalk} from '../../../api/github/projectItem/walk';
import {
  LARGEST_PAGE,
  type Position,
} from '../../../api/github/transport/paging';
import {READ_LANES} from '../../../api/github/transport/readQueue';
import {chunksOf, union} from '../../../domain/lists';
import type {ItemStamp} from '../../../domain/projectItem/syncStrategy';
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
  const stamps: ItemStamp[] = [];
  let total = expectedCount;

  function readSoon(ids: string[]): void {
    const read = inSpareLane(() => rows.readById(ids));
    // Awaited below, unless the listing fails first.
    read.catch(() => {});
    reads.push(read);
  }

  async function list(from: Position, size: number) {
    const page = await rows.listPage(from, size);
    total = page.total;
    stamps.push(...page.stamps);
    readSoon(rows.pickChanged(page.stamps));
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
  // Rows that are only in doubt seldom differ, so those of all pages share requests.
  const doubted = rows.pickChanged(stamps, rereadFrom);
  chunksOf(doubted, LARGEST_PAGE).forEach(readSoon);
  await Promise.all(reads);
  await rows.reconcile(listed());
}
