import pLimit from 'p-limit';
import {fetchProject} from '../../../api/github/project/project';
import {
  type FetchedItems,
  fetchItemsById,
  fetchItemsPage,
} from '../../../api/github/projectItem/items';
import {sweepItems, type Middle} from '../../../api/github/projectItem/sweep';
import {
  createPageSizer,
  LARGEST_PAGE,
} from '../../../api/github/transport/paging';
import {readerWith} from '../../../api/github/transport/reader';
import {READ_LANES} from '../../../api/github/transport/readQueue';
import {throwIfCancelled} from '../../../api/sleep';
import {monotonicNow} from '../../../domain/clock';
import {union} from '../../../domain/lists';
import {memoize} from '../../../domain/memo';
import type {ProjectItem} from '../../../domain/project';
import type {ItemStamp} from '../../../domain/projectItem/syncStrategy';
import {withWithheldParts} from '../../../domain/projectItem/withheld';
import {recordsOf} from '../../records/recordStore';
import type {FetchContext} from '../../resource';
import {perScope, type Account} from '../../scope';
import {withOwnChanges} from './localOrder';

const SWEEP_LANES = 2;
/** While three lanes read the listed rows by id, the fourth has time to page through this much. */
const UNLISTED_SHARE = 1 / 5;

/** What a project's last load learnt about page sizes holds for its next. */
const pageSizersOf = perScope((_: Account) => memoize(() => createPageSizer()));

type Context = Pick<
  FetchContext<unknown>,
  'account' | 'github' | 'signal' | 'put'
> &
  Partial<Pick<FetchContext<unknown>, 'screenful'>>;

export type ItemLoads = ReturnType<typeof itemLoadsOf>;

/** The ways to bring one project's items up to date, for the span of one load. */
export function itemLoadsOf(
  projectId: string,
  {account, github, screenful = github, signal, put}: Context,
) {
  const records = recordsOf(account);
  const startedAt = monotonicNow();
  const sized = pageSizersOf(account)(projectId);
  const goneIds = new Set<string>();
  const requestedIds = new Set<string>();
  const order = () => records.orders.get(projectId) ?? [];
  const unarchivedIds = () =>
    order().filter(id => !records.items.get(id)?.archived);

  function setOrder(ids: string[]): void {
    throwIfCancelled(signal);
    records.setOrder(projectId, ids);
  }

  async function readFields(reader = github) {
    const project = await fetchProject(reader, projectId);
    put({projects: [project]});
    return project;
  }

  function putItems({items, contents, isAnyWithheld}: FetchedItems): void {
    const project = records.projects.get(projectId);
    const filled = (item: ProjectItem) =>
      withWithheldParts(item, records.confirmedItem(item.id), project);
    put({contents, items: isAnyWithheld ? items.map(filled) : items});
  }

  /** Reads full rows by id. */
  async function hydrate(ids: string[], reader = github): Promise<void> {
    for (let done = 0; done < ids.length;) {
      const from = done;
      done += await sized(async size => {
        const part = ids.slice(from, from + size);
        const found = await fetchItemsById(reader, projectId, part);
        putItems(found);
        found.goneIds.forEach(id => goneIds.add(id));
        return size;
      }, ids.length - from);
    }
  }

  /** Reads one page of full rows, and appends those that are new. */
  async function readPage(
    range: {after?: string; query?: string},
    size = LARGEST_PAGE,
    reader = github,
  ) {
    const page = await sized(
      first => fetchItemsPage(reader, projectId, {...range, first}),
      size,
    );
    const ids = page.items.map(({id}) => id);
    putItems({
      ...page,
      items: page.items.filter(({id}) => !records.wasJustAmended(id)),
    });
    setOrder(union(order(), ids));
    await hydrate(ids.filter(records.wasJustAmended), reader);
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
    const unlisted = () => unarchivedIds().filter(id => !listed.has(id));
    await hydrate(unlisted());
    dropGone(
      withOwnChanges(account, projectId, [...listed, ...unlisted()], startedAt),
    );
  }

  function isOutdated(
    {id, updatedAt, content}: ItemStamp,
    listedAs = {archived: false},
  ): boolean {
    const item = records.items.get(id);
    const held = item?.contentId
      ? records.contents.get(item.contentId)
      : undefined;
    return (
      item?.updatedAt !== updatedAt ||
      item.archived !== listedAs.archived ||
      held?.updatedAt !== content?.updatedAt
    );
  }

  /** Picks the rows to reread, each once a load. Recent rows count too, since two changes in one second share a stamp. */
  function pickChanged(stamps: ItemStamp[], rereadFrom: number): string[] {
    const isDoubted = ({updatedAt, content}: ItemStamp) =>
      Date.parse(updatedAt) >= rereadFrom ||
      Date.parse(content?.updatedAt ?? '') >= rereadFrom;
    const ids = stamps
      .filter(stamp => isOutdated(stamp) || isDoubted(stamp))
      .map(({id}) => id)
      .filter(id => !requestedIds.has(id));
    ids.forEach(id => requestedIds.add(id));
    return ids;
  }

  /** Reads the rows that differ, along with other projects', and appends those that are new. */
  async function hydrateChanged(stamps: ItemStamp[], rereadFrom: number) {
    const ids = pickChanged(stamps, rereadFrom);
    if (ids.length > 0) {
      await hydrate(ids, readerWith(screenful, {shareUpTo: LARGEST_PAGE}));
      dropGone(union(order(), ids));
    }
  }

  /** Lists ids and timestamps, and reads in full only the rows that differ. */
  async function sweep(
    expectedCount: number,
    {firstRows, rereadFrom = Infinity}: SweepOptions = {},
  ) {
    const inLane = pLimit(READ_LANES - SWEEP_LANES);
    const hydrations: Promise<void>[] = [];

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
          await hydrate(pickChanged(stamps, rereadFrom));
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

  /** Reads every row in order, on one lane. `onPage` gets the ids so far, and the cursor after them. */
  async function pageThrough(
    from?: {ids: string[]; after: string},
    onPage?: (ids: string[], after: string) => void,
  ) {
    const listed = new Set(from?.ids);
    for (let after = from?.after; ;) {
      const {ids, next, total} = await readPage({after});
      ids.forEach(id => listed.add(id));
      if (!next) {
        // Items that were moved during the walk can slip past it.
        return listed.size === total ? reconcile([...listed]) : sweep(total);
      }
      onPage?.([...listed], next);
      after = next;
    }
  }

  /** Puts rows that came in order ahead of those that came by other ways. */
  const putFirst = (ids: string[]) =>
    setOrder(
      withOwnChanges(account, projectId, union(ids, order()), startedAt),
    );

  return {
    order,
    unarchivedIds,
    putFirst,
    readFields,
    isOutdated,
    hydrate,
    hydrateChanged,
    dropGone,
    readPage,
    reconcile,
    sweep,
    pageThrough,
  };
}

interface SweepOptions {
  /** On a first load: the read of the first screenful, which isn't repeated. */
  firstRows?: Promise<unknown>;
  /** Rows stamped from then on, by GitHub's clock, are read even if their stamps match. */
  rereadFrom?: number;
}
