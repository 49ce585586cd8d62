import {joinIds} from '../../domain/lists';
import {recordsOf, type RecordState} from '../records/recordStore';
import type {Account} from '../scope';

/** The records that a resource's data names. An item brings its content and project. */
export interface Holdings {
  contentIds?: readonly string[];
  itemIds?: readonly string[];
  /** Projects without their items. */
  projectIds?: readonly string[];
  /** A project with all of its items. */
  wholeProjectId?: string;
}

// A screenful comes first, so that rows show as soon at 10,000 items as at 100.
const FIRST_CHUNK = 100;
// Each step regroups all before it, so even steps would cost the square of the size.
const GROWTH = 3;

const itemIdsIn = (
  {orders}: RecordState,
  {itemIds = [], wholeProjectId}: Holdings,
) => (wholeProjectId ? (orders.get(wholeProjectId) ?? []) : itemIds);

const projectIdsIn = ({projectIds = [], wholeProjectId}: Holdings) =>
  wholeProjectId ? [wholeProjectId] : projectIds;

export function recordIdsIn(
  records: RecordState,
  holdings: Holdings,
): Set<string> {
  const ids = new Set([
    ...projectIdsIn(holdings),
    ...(holdings.contentIds ?? []),
  ]);
  for (const id of itemIdsIn(records, holdings)) {
    const item = records.items.get(id);
    if (item) {
      ids
        .add(id)
        .add(item.projectId)
        .add(item.contentId ?? id);
    }
  }
  return ids;
}

export async function restoreHoldings(
  account: Account,
  holdings: Holdings,
  onFirstChunk: () => void = () => {},
): Promise<void> {
  const {cache} = account;
  const records = recordsOf(account);
  const absent = (
    held: ReadonlyMap<string, unknown>,
    ...lists: (readonly string[])[]
  ) => joinIds(...lists).filter(id => !held.has(id));

  async function restore(itemIds: readonly string[], more: Holdings = {}) {
    const items = await cache.read('item', absent(records.items, itemIds));
    const all = [
      ...items,
      ...itemIds.flatMap(id => records.items.get(id) ?? []),
    ];
    const contentIds = all.flatMap(item => item.contentId ?? []);
    const projectIds = all.map(item => item.projectId);
    const [contents, projects] = await Promise.all([
      cache.read(
        'content',
        absent(records.contents, contentIds, more.contentIds ?? []),
      ),
      cache.read(
        'project',
        absent(records.projects, projectIds, projectIdsIn(more)),
      ),
    ]);
    records.adopt({items, contents, projects});
  }

  if (holdings.wholeProjectId) {
    records.adopt({}, await cache.read('order', [holdings.wholeProjectId]));
  }
  const itemIds = itemIdsIn(records, holdings);
  await restore(itemIds.slice(0, FIRST_CHUNK), holdings);
  onFirstChunk();
  for (let done = FIRST_CHUNK; done < itemIds.length; done *= GROWTH) {
    await restore(itemIds.slice(done, done * GROWTH));
  }
}
