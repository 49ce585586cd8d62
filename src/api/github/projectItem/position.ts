import {predecessorIn} from '../../../domain/lists';
import type {ProjectItem} from '../../../domain/project';
import {LARGEST_PAGE} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {fetchStampsPage} from './items';
import {createWalk} from './walk';

const REACH = 10 * LARGEST_PAGE;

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
  const isBackward = expectedOrder.indexOf(id) > expectedOrder.length / 2;
  const walk = createWalk({isBackward});

  function predecessor() {
    const found = predecessorIn(walk.ids, id);
    const isOnNextPage = found === null && isBackward && !walk.hasEnded;
    return isOnNextPage ? undefined : found;
  }

  await walk.advance(
    () => (predecessor() === undefined ? REACH : 0),
    from => fetchStampsPage(github, projectId, from, LARGEST_PAGE),
  );
  return predecessor();
}
