import type {ProjectItem, Records} from '../../domain/project';
import {recordsOf} from '../records/recordStore';
import {restoreRecords} from '../resource';
import type {Account} from '../scope';
import {changeOrder} from './sync/localOrder';
import {rereadAfterWorkflows} from './sync/reread';

export const ensureListed = (account: Account, {id, projectId}: ProjectItem) =>
  changeOrder(account, projectId, ids =>
    ids.includes(id) ? ids : [...ids, id],
  );

/** The content's items in every project that this device has seen. */
export async function knownItemsOfContent(
  account: Account,
  contentId: string,
): Promise<ProjectItem[]> {
  const itemIds = (await account.cache.itemsOfContent(contentId)).map(
    ({id}) => id,
  );
  await restoreRecords(account, {itemIds});
  return [...recordsOf(account).items.values()].filter(
    item => item.contentId === contentId,
  );
}

/** Shows items that a mutation just added, and keeps them while GitHub's lists lag. */
export async function storeAddedItems(
  account: Account,
  added: Records,
): Promise<void> {
  const {items = []} = added;
  recordsOf(account).put(added);
  await Promise.all(items.map(item => ensureListed(account, item)));
  rereadAfterWorkflows(account, items);
}

/** Hides an item that a mutation just removed. Marked as archived, no slower read brings it back. */
export function storeRemovedItem(account: Account, removed: ProjectItem): void {
  recordsOf(account).amendItem(removed, item => ({...item, archived: true}));
}
