import {predecessorIn} from '../../../domain/lists';
import type {ProjectItem} from '../../../domain/project';
import {LARGEST_PAGE, nextCursor, nodesOf} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {fetchStampsPage} from './items';

const MAX_PAGES = 10;

/**
 * The id that GitHub lists before the item's, or null at the top. Only the
 * lagging list shows a position. It is read from the end to which `expectedOrder`
 * has the item nearer, and undefined means that the item wasn't within reach.
 */
export async function fetchPredecessor(
  github: Reader,
  {id, projectId}: ProjectItem,
  expectedOrder: readonly string[],
): Promise<string | null | undefined> {
  const isFromEnd = expectedOrder.indexOf(id) > expectedOrder.length / 2;
  let listed: string[] = [];
  let cursor: string | undefined;

  for (let count = 0; count < MAX_PAGES; count += 1) {
    const page = await fetchStampsPage(
      github,
      projectId,
      isFromEnd
        ? {last: LARGEST_PAGE, before: cursor}
        : {first: LARGEST_PAGE, after: cursor},
    );
    const ids = nodesOf(page).map(stamp => stamp.id);
    const {hasPreviousPage, startCursor} = page.pageInfo;
    listed = isFromEnd ? [...ids, ...listed] : [...listed, ...ids];
    cursor = isFromEnd
      ? (hasPreviousPage && startCursor) || undefined
      : nextCursor(page);
    const found = predecessorIn(listed, id);
    if (!cursor || (isFromEnd ? found : found !== undefined)) {
      return found;
    }
  }
  return undefined;
}
