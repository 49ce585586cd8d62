import pLimit from 'p-limit';
import {
  fetchItemsById,
  fetchItemsPage,
} from '../../../api/github/projectItem/items';
import {
  sweepItems,
  type ItemStamp,
  type Middle,
} from '../../../api/github/projectItem/sweep';
import {
  createPageSizer,
  LARGEST_PAGE,
} from '../../../api/github/transport/paging';
import {READ_LANES} from '../../../api/github/transport/readQueue';
import {throwIfCancelled} from '../../../api/sleep';
import {union} from '../../../domain/lists';
import {recordsOf} from '../../records/recordStore';
import type {FetchContext} from '../../resource';
import {withOwnChanges} from './localOrder';

const SWEEP_LANES = 2;
/** While three lanes read the listed rows by id, the fourth has time to page through this much. */
const UNLISTED_SHARE = 1 / 5;

export type ItemLoads = ReturnType<typeof itemLoadsOf>;

/** The ways to bring one project's items up to date, for the span of one load. */
export function itemLoadsOf(
  projectId: string,
  {
    account,
    github,
    signal,
    put,
  }: Pick<FetchContext<unknown>, 'account' | 'github' | 'signal' | 'put'>,
) {
  const records = recordsOf(account);
  const startedAt = Date.now();
  const sized = createPageSizer();
  const goneIds = new Set<string>();
  const order = () => records.orders.get(projectId) ?? [];

  function setOrder(ids: string[]): void {
    throwIfCancelled(signal);
    records.setOrder(projectId, ids);
  }

  /** Reads full rows by id. */
  async function hydrate(ids: string[]): Promise<void> {
    for (let done = 0; done < ids.length;) {
      const from = done;
      done += await sized(async size => {
        const found = await fetchItemsById(
          github,
          projectId,
          ids.slice(from, from + size),
        );
        put(found);
        found.goneIds.forEach(id => goneIds.add(id));
        return size;
      }, ids.length - from);
    }
  }

  /** Reads one page of full rows, and appends those that are new. */
  async function readPage(
    range: {after?: string; query?: string},
    size = LARGEST_PAGE,
  ) {
    const page = await sized(
      first => fetchItemsPage(github, projectId, {...range, first}),
      size,
    );
    const ids = page.items.map(({id}) => id);
    put({
      ...page,
      items: page.items.filter(({id}) => !records.wasJustAmended(id)),
    });
    const fresh = new Set(ids);
    order().forEach(id => fresh.delete(id));
    setOrder([...order(), ...fresh]);
    await hydrate(ids.filter(records.wasJustAmended));
    return {ids, next: page.next, total: page.total};
  }

  function dropGone(ids = order()): void {
    setOrder(ids.filter(id => !goneIds.has(id)));
    goneIds.forEach(id => account.cache.remove('item', id));
    records.release(goneIds);
  }

  /** Takes a complete listing as the order. Lists lag, so what it lacks is checked by id. */
  async function reconcile(listedIds: string[]): Promise<void> {
    const listed = new Set(listedIds);
    const unlisted = () =>
      order().filter(id => !listed.has(id) && !records.items.get(id)?.archived);
    await hydrate(unlisted());
    dropGone(
      withOwnChanges(account, projectId, [...listed, ...unlisted()], startedAt),
    );
  }

  function isOutdated({id, updatedAt, content}: ItemStamp): boolean {
    const item = records.items.get(id);
    const held = item?.contentId
      ? records.contents.get(item.contentId)
      : undefined;
    return (
      item?.updatedAt !== updatedAt ||
      item.archived ||
      held?.updatedAt !== content?.updatedAt
    );
  }

  /** Lists ids and timestamps, and reads in full only the rows that differ. */
  async function sweep(
    expectedCount: number,
    {firstRows, doubtedFrom = Infinity}: SweepOptions = {},
  ) {
    const inLane = pLimit(READ_LANES - SWEEP_LANES);
    const hydrations: Promise<void>[] = [];
    const since = account.github.toGitHubTime(doubtedFrom);
    const isDoubted = ({updatedAt, content}: ItemStamp) =>
      Date.parse(updatedAt) >= since ||
      Date.parse(content?.updatedAt ?? '') >= since;

    const middle: Middle = {
      count: Math.floor(expectedCount * UNLISTED_SHARE),
      read(after, size) {
        inLane.concurrency = READ_LANES - 1;
        return readPage({after}, size);
      },
    };

    const listed = await sweepItems(
      github,
      projectId,
      expectedCount,
      (stamps, listedSoFar) => {
        if (firstRows) {
          setOrder(union(listedSoFar(), order()));
        }
        const hydration = inLane(async () => {
          await firstRows;
          await hydrate(
            stamps
              .filter(stamp => isOutdated(stamp) || isDoubted(stamp))
              .map(({id}) => id),
          );
        });
        // Awaited below, unless the sweep fails first.
        hydration.catch(() => {});
        hydrations.push(hydration);
      },
      firstRows && middle,
    );
    inLane.concurrency = READ_LANES;
    await Promise.all(hydrations);
    await reconcile(listed);
  }

  /** Reads every row in order, on one lane. `onPage` gets the cursor to resume from. */
  async function pageThrough(
    from?: {listedIds: string[]; after?: string},
    onPage?: (next: string) => void,
  ) {
    const listed = new Set(from?.listedIds);
    for (let after = from?.after; ;) {
      const {ids, next, total} = await readPage({after});
      ids.forEach(id => listed.add(id));
      if (!next) {
        // Items that were moved during the walk can slip past it.
        return listed.size === total ? reconcile([...listed]) : sweep(total);
      }
      onPage?.(next);
      after = next;
    }
  }

  return {order, hydrate, dropGone, readPage, reconcile, sweep, pageThrough};
}

interface SweepOptions {
  /** On a first load: the read of the first screenful, which isn't repeated. */
  firstRows?: Promise<unknown>;
  /** Rows stamped from then on are read even if their stamps match. */
  doubtedFrom?: number;
}
