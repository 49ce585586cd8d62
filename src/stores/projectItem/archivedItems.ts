import {fetchArchivedStamps} from '../../api/github/projectItem/archivedItems';
import {createPageSizer} from '../../api/github/transport/paging';
import {isRecent} from '../../domain/clock';
import {union} from '../../domain/lists';
import {useArchivedEntries} from '../records/entries';
import {recordsOf} from '../records/recordStore';
import {defineResource, loaderOf, useResource} from '../resource';
import type {Account} from '../scope';
import {projectRowsOf} from './sync/projectRows';
import {rereadItems} from './sync/reread';

export interface ArchivedItems {
  itemIds: string[];
  /** When the last complete listing ended. */
  listedAt?: number;
  /** The host can't list them, so only those seen being archived are known. */
  isUnsupported?: boolean;
}

/** Archived items seldom change, so an unchanged count is trusted for this long. */
const LIST_AGAIN_AFTER_MS = 24 * 60 * 60_000;

/** A project's archived items, by its id. Their stamps are listed, and only rows that differ are read. */
export const archivedItems = defineResource<string, ArchivedItems>({
  name: 'archivedItems',
  isBulky: true,
  holds: ({itemIds}) => ({itemIds}),

  async fetch(projectId, context) {
    const {account, github, previous, reason, publish} = context;
    const rows = projectRowsOf(projectId, context);
    const sized = createPageSizer();
    const held = () =>
      [...recordsOf(account).items.values()].filter(
        item => item.archived && item.projectId === projectId,
      );
    const heldIds = () => held().map(({id}) => id);
    const trustsCount =
      reason !== 'pull' && isRecent(previous?.listedAt, LIST_AGAIN_AFTER_MS);

    const listed = new Set<string>();
    let after: string | undefined;
    do {
      const range = {after};
      const page = await sized(first =>
        fetchArchivedStamps(github, projectId, {...range, first}),
      );
      if (!page) {
        return {itemIds: heldIds(), isUnsupported: true};
      }
      page.stamps.forEach(({id}) => listed.add(id));
      await rows.readById(
        page.stamps
          .filter(stamp => rows.isOutdated(stamp, {archived: true}))
          .map(({id}) => id),
      );
      if (trustsCount && page.total === held().length) {
        return {itemIds: heldIds(), listedAt: previous?.listedAt};
      }
      after = page.next;
      if (after && held().length < page.total) {
        publish({itemIds: heldIds()});
      }
    } while (after);

    // The list lags, so what it lacks is checked by id.
    await rereadItems(
      account,
      held().filter(({id}) => !listed.has(id)),
    );
    return {itemIds: heldIds(), listedAt: Date.now()};
  },
});

/** Archived items that a refresh dropped from the order join the saved archive, so that they still count offline. */
export function keepArchived(
  account: Account,
  projectId: string,
  formerOrder: readonly string[] = [],
): void {
  const {items, orders} = recordsOf(account);
  const dropped = formerOrder.filter(
    id => items.get(id)?.archived && !orders.get(projectId)?.includes(id),
  );
  if (dropped.length > 0) {
    loaderOf(account, archivedItems, projectId).update(saved => ({
      ...saved,
      itemIds: union(saved.itemIds, dropped),
    }));
  }
}

/** The entries follow the record store, so archiving and restoring show at once. */
export function useArchivedItems(projectId: string) {
  return {
    resource: useResource(archivedItems, projectId),
    entries: useArchivedEntries(projectId),
  };
}
