import {without} from '../../domain/lists';
import type {ProjectItem, Records} from '../../domain/project';
import type {EditTarget} from '../edit';
import {recordsOf} from '../records/recordStore';
import {restoreRecords} from '../resource';
import type {Account} from '../scope';
import {changeOrder} from './sync/localOrder';
import {rereadAfterWorkflows} from './sync/reread';

/** An item and its content are one queue. */
export const itemTarget = (
  {id, contentId}: ProjectItem,
  aspect: string,
  ...otherIds: string[]
): EditTarget => ({id, aspect, relatedIds: [contentId, ...otherIds]});

export const confirmedItemOf = (account: Account, item: ProjectItem) =>
  recordsOf(account).confirmedItem(item.id) ?? item;

const ensureListed = (account: Account, {id, projectId}: ProjectItem) =>
  changeOrder(account, projectId, ids =>
    ids.includes(id) ? ids : [...ids, id],
  );

export const heldItemsOfContent = (account: Account, contentId: string) =>
  [...recordsOf(account).items.values()].filter(
    item => item.contentId === contentId,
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
  return heldItemsOfContent(account, contentId);
}

/** Shows items that a mutation just added, and keeps them while GitHub's lists lag. */
export async function storeAddedItems(
  account: Account,
  added: Records,
): Promise<void> {
  const {items = []} = added;
  items.forEach(({id}) => recordsOf(account).readmitItem(id));
  recordsOf(account).put(added);
  await Promise.all(items.map(item => ensureListed(account, item)));
  rereadAfterWorkflows(account, items);
}

export function storeRemovedItem(
  account: Account,
  {id, projectId}: ProjectItem,
): Promise<void> {
  recordsOf(account).removeItem(id);
  return changeOrder(account, projectId, ids => without(ids, id));
}
