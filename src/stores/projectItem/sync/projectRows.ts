import {fetchProject} from '../../../api/github/project/project';
import {
  type FetchedItems,
  fetchItemsById,
  fetchItemsPage,
  fetchStampsPage,
} from '../../../api/github/projectItem/items';
import type {ListedPage} from '../../../api/github/projectItem/walk';
import {
  createPageSizer,
  inChunks,
  LARGEST_PAGE,
  type Position,
} from '../../../api/github/transport/paging';
import {throwIfCancelled} from '../../../api/sleep';
import {monotonicNow} from '../../../domain/clock';
import {union} from '../../../domain/lists';
import {memoize} from '../../../domain/memo';
import type {ProjectItem} from '../../../domain/project';
import {compactItems, isSameRecord} from '../../../domain/project/compact';
import type {ItemStamp} from '../../../domain/projectItem/syncStrategy';
import {withWithheldParts} from '../../../domain/projectItem/withheld';
import {recordsOf} from '../../records/recordStore';
import type {FetchContext} from '../../resource';
import {perScope, type Account} from '../../scope';
import {rereadFrom} from './checkpoints';
import {withOwnChanges} from './localOrder';

/** What a project's last load learnt about page sizes holds for its next. */
const pageSizersOf = perScope((_: Account) => memoize(() => createPageSizer()));

/** For reads by id that come moments apart. */
export const IN_ONE_REQUEST = {shareUpTo: LARGEST_PAGE, gatherMs: 10};

type Context = Pick<
  FetchContext<unknown>,
  'account' | 'github' | 'signal' | 'put'
>;

export type ProjectRows = ReturnType<typeof projectRowsOf>;

/** Reads a project's rows into the record store and keeps their order, for the span of one load. */
export function projectRowsOf(
  projectId: string,
  {account, github, signal, put}: Context,
) {
  const records = recordsOf(account);
  const startedAt = monotonicNow();
  const sizedForRows = pageSizersOf(account)(projectId);
  const sizedForStamps = createPageSizer();
  const pickedIds = new Set<string>();
  const goneIds = new Set<string>();
  const order = () => records.orders.get(projectId) ?? [];
  const unarchivedIds = () =>
    order().filter(id => !records.items.get(id)?.archived);

  /** Also drops the items that were found to be gone. */
  function setOrder(ids: string[]): void {
    throwIfCancelled(signal);
    records.setOrder(
      projectId,
      ids.filter(id => !goneIds.has(id)),
    );
    if (goneIds.size > 0) {
      goneIds.forEach(id => account.cache.remove('item', id));
      records.release(goneIds);
    }
  }

  const setListedOrder = (ids: string[]) =>
    setOrder(withOwnChanges(account, projectId, ids, startedAt));

  function putItems({items, contents, isAnyWithheld}: FetchedItems): void {
    const project = records.projects.get(projectId);
    const filled = (item: ProjectItem) =>
      withWithheldParts(item, records.confirmedItem(item.id), project);
    put({contents, items: isAnyWithheld ? items.map(filled) : items});
  }

  function readById(ids: string[], reader = github): Promise<void> {
    return inChunks(ids, sizedForRows, async chunk => {
      const found = await fetchItemsById(reader, projectId, chunk);
      putItems(found);
      found.goneIds.forEach(id => goneIds.add(id));
    });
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

  /** Two changes in one second share a stamp, so a lagging list can show the first after a read by id showed the second. */
  function contradictingIds(listed: ProjectItem[]): string[] {
    const since = rereadFrom(account);
    const tied = listed.filter(
      ({id, updatedAt}) =>
        records.confirmedItem(id)?.updatedAt === updatedAt &&
        Date.parse(updatedAt) >= since,
    );
    return compactItems(tied)
      .filter(it => !isSameRecord(it, records.confirmedItem(it.id)))
      .map(({id}) => id);
  }

  return {
    order,
    unarchivedIds,
    isOutdated,
    readById,
    putFirst: (ids: string[]) => setListedOrder(union(ids, order())),
    append: (ids: string[]) => setOrder(union(order(), ids)),
    dropGone: () => setOrder(order()),

    async readFields(reader = github) {
      const project = await fetchProject(reader, projectId);
      put({projects: [project]});
      return project;
    },

    listPage: (from: Position, wanted: number) =>
      sizedForStamps(
        size => fetchStampsPage(github, projectId, from, size),
        wanted,
      ),

    async readPage(
      from: Position & {query?: string},
      wanted: number,
      reader = github,
    ): Promise<ListedPage> {
      const {ids, total, next, ...read} = await sizedForRows(
        size => fetchItemsPage(reader, projectId, from, size),
        wanted,
      );
      const doubted = new Set([
        // The list may not show an edit made here yet.
        ...ids.filter(records.wasJustAmended),
        ...contradictingIds(read.items),
      ]);
      putItems({...read, items: read.items.filter(({id}) => !doubted.has(id))});
      await readById([...doubted], reader);
      return {ids, total, next};
    },

    /**
     * Picks the rows whose stamps differ, each once a load. Those stamped since
     * `doubtFrom` count too, as two changes in one second share a stamp.
     */
    pickChanged(stamps: ItemStamp[], doubtFrom = Infinity): string[] {
      const isRecent = ({updatedAt, content}: ItemStamp) =>
        Date.parse(updatedAt) >= doubtFrom ||
        Date.parse(content?.updatedAt ?? '') >= doubtFrom;
      const ids = stamps
        .filter(it => !pickedIds.has(it.id) && (isOutdated(it) || isRecent(it)))
        .map(({id}) => id);
      ids.forEach(id => pickedIds.add(id));
      return ids;
    },

    /** Takes a complete listing as the order. Lists lag, so what it lacks is checked by id. */
    async reconcile(listedIds: string[]): Promise<void> {
      const listed = new Set(listedIds);
      const unlisted = () => unarchivedIds().filter(id => !listed.has(id));
      await readById(unlisted());
      setListedOrder([...listed, ...unlisted()]);
    },
  };
}
