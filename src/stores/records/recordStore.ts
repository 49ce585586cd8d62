import {isRecent} from '../../domain/clock';
import type {Content} from '../../domain/content';
import {
  createNameRenewer,
  type CurrentName,
} from '../../domain/content/sharedNames';
import {isSameList, union} from '../../domain/lists';
import {memoizeLast, weakMemoize} from '../../domain/memo';
import type {Project, ProjectItem, Records} from '../../domain/project';
import {
  compactContents,
  compactItems,
  isSameRecord,
} from '../../domain/project/compact';
import {MAX_LAG_MS} from '../../domain/projectItem/syncStrategy';
import {defineAccountStore, type Account} from '../scope';
import {openRemovedItems} from './removedItems';
import {createSharedNames} from './sharedNames';

type ItemEffect = (item: ProjectItem) => ProjectItem;

/**
 * Every project, item and content, each held once. Records never change, so
 * selectors can compare them. The maps do change in place, since copying
 * 50,000 entries for each edit would be felt; `revision` rises when they do.
 */
export interface RecordState {
  revision: number;
  projects: ReadonlyMap<string, Project>;
  items: ReadonlyMap<string, ProjectItem>;
  contents: ReadonlyMap<string, Content>;
  /** Each project's item ids, by position. */
  orders: ReadonlyMap<string, string[]>;
  /** A point in the order of events, to take before a read and give to `put`. */
  mark(): number;
  /** Stores and caches records from GitHub, unless something later than `asOf` is known. */
  put(records: Records, asOf?: number): void;
  /** Gives every held row the names of labels and the like that a read shows. `put` does so by itself. */
  learnNames<Result>(asOf: number, read: (note: CurrentName) => Result): Result;
  /** Stores and caches what GitHub confirmed without sending the item back. */
  amendItem(item: ProjectItem, effect: ItemEffect): void;
  /** Whether GitHub's lists may still show the item as it was before an edit. */
  wasJustAmended(itemId: string): boolean;
  /** Forgets a deleted item. No slower read or lagging list brings it back. */
  removeItem(id: string): void;
  /** Lets `put` take the item again, should GitHub reuse its id. */
  readmitItem(id: string): void;
  /** Shows these items through an effect, in place of any earlier one. For the edit store alone. */
  overlay(itemIds: string[], effect: ItemEffect): void;
  /** The item without its overlay. */
  confirmedItem(id: string): ProjectItem | undefined;
  setOrder(projectId: string, itemIds: string[]): void;
  /** Fills gaps from the cache. */
  adopt(records: Records, orders?: {id: string; itemIds: string[]}[]): void;
  /** Writes every record again if the cache has lost some. */
  refillCache(): void;
  /** Frees memory. The cache keeps the records. */
  release(recordIds: ReadonlySet<string>, orderIds?: string[]): void;
}

export const useRecords = defineAccountStore<RecordState>(({cache}) => set => {
  const projects = new Map<string, Project>();
  const items = new Map<string, ProjectItem>();
  const contents = new Map<string, Content>();
  const orders = new Map<string, string[]>();
  const removed = openRemovedItems(cache, MAX_LAG_MS);
  /** The confirmed state of each item that is overlaid. */
  const beneath = new Map<string, ProjectItem>();
  let overlays = new Map<string, ItemEffect>();
  const knownAsOf = new Map<string, number>();
  const amendedAt = new Map<string, number>();
  let clock = 0;
  let cacheGeneration = cache.generation();

  const mark = () => (clock += 1);
  const announce = () => set(({revision}) => ({revision: revision + 1}));
  const confirmedItem = (id: string) => beneath.get(id) ?? items.get(id);
  const names = createSharedNames(mark);

  function showItem(confirmed: ProjectItem): void {
    const {id} = confirmed;
    const effect = overlays.get(id);
    if (effect) {
      beneath.set(id, confirmed);
    } else {
      beneath.delete(id);
    }
    items.set(id, effect?.(confirmed) ?? confirmed);
  }

  /** Those of the records that are neither outdated nor already held. */
  function changedRecords<Fresh extends {id: string; updatedAt: string}>(
    records: Fresh[],
    held: (id: string) => Fresh | undefined,
    asOf: number,
    isSurelyNewer?: (record: Fresh, known: Fresh) => boolean,
  ): Fresh[] {
    return records.filter(record => {
      const known = held(record.id);
      const latest = knownAsOf.get(record.id) ?? 0;
      const isOutdated =
        (asOf < latest && !(known && isSurelyNewer?.(record, known))) ||
        (known && Date.parse(record.updatedAt) < Date.parse(known.updatedAt));
      if (isOutdated) {
        return false;
      }
      knownAsOf.set(record.id, Math.max(asOf, latest));
      return !known || !isSameRecord(known, record);
    });
  }

  function storeContent(content: Content): void {
    contents.set(content.id, content);
    cache.write('content', content);
  }

  const learnNames: RecordState['learnNames'] = (asOf, read) => {
    let isAnyRenamed = false;
    const result = read(names.ofRead(asOf, () => (isAnyRenamed = true)));
    if (isAnyRenamed) {
      const renew = createNameRenewer(names.ofHeld);
      for (const held of contents.values()) {
        const renewed = renew(held);
        if (renewed !== held) {
          storeContent(renewed);
        }
      }
      announce();
    }
    return result;
  };

  const changedContents = (read: Content[], asOf: number) =>
    learnNames(asOf, note => {
      const renewed = read.map(createNameRenewer(note));
      const changed = changedRecords(renewed, id => contents.get(id), asOf);
      changed.forEach(it => it.subIssues && note(it.id, 'title', it.title));
      return changed;
    });

  // Any edit of an item stamps its project, whose new record would renew every entry and row.
  const changedProjects = (read: Project[], asOf: number) =>
    changedRecords(read, id => projects.get(id), asOf).filter(project => {
      const held = projects.get(project.id);
      return !isSameRecord(held, {...project, updatedAt: held?.updatedAt});
    });

  function put(records: Records, asOf = mark()): void {
    const fresh = {
      projects: changedProjects(records.projects ?? [], asOf),
      contents: changedContents(compactContents(records.contents ?? []), asOf),
      items: changedRecords(
        compactItems(records.items?.filter(({id}) => !removed.has(id)) ?? []),
        confirmedItem,
        asOf,
        // A list read later may lag behind this read. An amended item's stamp is out of date.
        (item, known) =>
          !known.amendedAt &&
          Date.parse(item.updatedAt) > Date.parse(known.updatedAt),
      ),
    };
    for (const project of fresh.projects) {
      projects.set(project.id, project);
      cache.write('project', project);
    }
    fresh.contents.forEach(storeContent);
    for (const item of fresh.items) {
      showItem(item);
      cache.write('item', item);
    }
    if (Object.values(fresh).some(list => list.length > 0)) {
      announce();
    }
  }

  function fillGaps<Held extends {id: string}>(
    held: Map<string, Held>,
    records: Held[] = [],
  ) {
    records
      .filter(({id}) => !held.has(id))
      .forEach(record => held.set(record.id, record));
  }

  return {
    revision: 0,
    projects,
    items,
    contents,
    orders,
    mark,
    put,
    learnNames,
    confirmedItem,

    amendItem(item, effect) {
      const amended = effect(confirmedItem(item.id) ?? item);
      amendedAt.set(item.id, Date.now());
      put({items: [{...amended, amendedAt: Date.now()}]});
    },

    wasJustAmended: id =>
      removed.has(id) ||
      isRecent(amendedAt.get(id) ?? items.get(id)?.amendedAt, MAX_LAG_MS),

    removeItem(id) {
      removed.add(id);
      items.delete(id);
      beneath.delete(id);
      cache.remove('item', id);
      announce();
    },

    readmitItem: removed.delete,

    overlay(itemIds, effect) {
      const affected = union([...overlays.keys()], itemIds).flatMap(
        id => confirmedItem(id) ?? [],
      );
      overlays = new Map(itemIds.map(id => [id, effect]));
      affected.forEach(showItem);
      if (affected.length > 0) {
        announce();
      }
    },

    setOrder(id, itemIds) {
      const known = orders.get(id);
      if (!known || !isSameList(known, itemIds)) {
        orders.set(id, itemIds);
        cache.write('order', {id, itemIds});
        announce();
      }
    },

    adopt(records, cachedOrders = []) {
      fillGaps(projects, records.projects);
      fillGaps(
        contents,
        records.contents?.map(createNameRenewer(names.ofHeld)),
      );
      fillGaps(items, records.items);
      cachedOrders
        .filter(({id}) => !orders.has(id))
        .forEach(({id, itemIds}) => orders.set(id, itemIds));
      announce();
    },

    refillCache() {
      if (cacheGeneration !== cache.generation()) {
        cacheGeneration = cache.generation();
        projects.forEach(project => cache.write('project', project));
        contents.forEach(content => cache.write('content', content));
        items.forEach(item =>
          cache.write('item', confirmedItem(item.id) ?? item),
        );
        orders.forEach((itemIds, id) => cache.write('order', {id, itemIds}));
      }
    },

    release(recordIds, orderIds = []) {
      if (recordIds.size + orderIds.length === 0) {
        return;
      }
      for (const id of recordIds) {
        [projects, items, beneath, contents, knownAsOf].forEach(held =>
          held.delete(id),
        );
      }
      for (const id of orderIds) {
        orders.delete(id);
      }
      announce();
    },
  };
});

export const recordsOf = (account: Account): RecordState =>
  useRecords.of(account).getState();

/** Computes once for each state of an account's records. */
export function perRevision<Value>(compute: (records: RecordState) => Value) {
  const forAccount = weakMemoize(() => memoizeLast(compute));
  return (records: RecordState) => forAccount(records.items)(records);
}

export const useProject = (id?: string) =>
  useRecords(({projects}) => (id ? projects.get(id) : undefined));

export const useItem = (id?: string) =>
  useRecords(({items}) => (id ? items.get(id) : undefined));

export const useContent = (id?: string) =>
  useRecords(({contents}) => (id ? contents.get(id) : undefined));
