import {chunksOf, union} from '../../domain/lists';
import type {RecordRefs} from '../../storage/cache/format';
import {recordsOf, type RecordState} from '../records/recordStore';
import type {Account} from '../scope';

export type {RecordRefs};

// A screenful comes first, so that rows show as soon at 10,000 items as at 100.
const FIRST_CHUNK = 100;
// Each step regroups all before it, so even steps would cost the square of the size.
const GROWTH = 3;
// Each has its shared names checked, which for thousands would make a long task.
const CONTENTS_AT_ONCE = 1_000;

const itemIdsIn = (
  {orders}: RecordState,
  {itemIds = [], wholeProjectId}: RecordRefs,
) => (wholeProjectId ? (orders.get(wholeProjectId) ?? []) : itemIds);

const projectIdsIn = ({projectIds = [], wholeProjectId}: RecordRefs) =>
  wholeProjectId ? [wholeProjectId] : projectIds;

export function recordIdsIn(
  records: RecordState,
  recordRefs: RecordRefs,
): Set<string> {
  const ids = new Set([
    ...projectIdsIn(recordRefs),
    ...(recordRefs.contentIds ?? []),
  ]);
  for (const id of itemIdsIn(records, recordRefs)) {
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

export async function restoreRecords(
  account: Account,
  recordRefs: RecordRefs,
  onFirstChunk: () => void = () => {},
): Promise<void> {
  const {cache} = account;
  const records = recordsOf(account);
  const absent = (
    held: ReadonlyMap<string, unknown>,
    ...lists: (readonly string[])[]
  ) => union(...lists).filter(id => !held.has(id));

  async function restoreContents(ids: readonly string[]) {
    for (const chunk of chunksOf(ids, CONTENTS_AT_ONCE)) {
      records.adopt({contents: await cache.read('content', chunk)});
    }
  }

  async function restore(itemIds: readonly string[], more: RecordRefs = {}) {
    const items = await cache.read('item', absent(records.items, itemIds));
    const all = [
      ...items,
      ...itemIds.flatMap(id => records.items.get(id) ?? []),
    ];
    const contentIds = all.flatMap(item => item.contentId ?? []);
    const projectIds = all.map(item => item.projectId);
    const [projects] = await Promise.all([
      cache.read(
        'project',
        absent(records.projects, projectIds, projectIdsIn(more)),
      ),
      restoreContents(
        absent(records.contents, contentIds, more.contentIds ?? []),
      ),
    ]);
    records.adopt({items, projects});
  }

  if (recordRefs.wholeProjectId) {
    records.adopt({}, await cache.read('order', [recordRefs.wholeProjectId]));
  }
  const itemIds = itemIdsIn(records, recordRefs);
  await restore(itemIds.slice(0, FIRST_CHUNK), recordRefs);
  onFirstChunk();
  for (let done = FIRST_CHUNK; done < itemIds.length; done *= GROWTH) {
    await restore(itemIds.slice(done, done * GROWTH));
  }
}
