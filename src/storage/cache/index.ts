import type {Content} from '../../domain/content';
import {chunksOf} from '../../domain/lists';
import type {ProjectItem} from '../../domain/project';
import type {Database} from '../../native/database';
import {
  CACHE_CAP,
  evictOldest,
  projectRemoval,
  type EvictionCandidate,
} from './eviction';
import type {CacheFile} from './file';
import type {Cached, Kind, Stamp} from './format';
import {
  selectByIds,
  selectItemsOfContent,
  selectMatchingContents,
  selectStamps,
} from './table';
import {createWriteQueue} from './writeQueue';

/** One task parses and compacts this many. */
const ROWS_PER_QUERY = 500;

/** One account's cache. Nothing here rejects: a fault reads as a miss. */
export interface Cache {
  read<K extends Kind>(kind: K, ids: readonly string[]): Promise<Cached[K][]>;
  /** Tells which entries are there and how new, without reading them. */
  readStamps(kind: Kind, ids: readonly string[]): Promise<Stamp[]>;
  itemsOfContent(contentId: string): Promise<ProjectItem[]>;
  /** The most lately updated contents whose search text holds every word. */
  searchContents(words: string[], limit: number): Promise<Content[]>;
  write<K extends Kind>(kind: K, value: Cached[K]): void;
  remove(kind: Kind, id: string): void;
  /** Removes a project's items, and the contents that nothing else names. */
  removeItemsOf(projectId: string): void;
  /** Evicts the oldest resources if the cache is over its cap. */
  prune(isSpared: (resource: EvictionCandidate) => boolean): Promise<void>;
  /** Rises each time records were lost, to damage or to eviction. */
  generation(): number;
  /** Resolves once everything written so far is stored, or has failed to be. */
  flushed(): Promise<void>;
}

export function openCache(
  file: CacheFile,
  accountKey: string,
  signal: AbortSignal,
): Cache {
  let generation = 0;
  const noteLoss = () => (generation += 1);
  const withDatabase = file.openFor(accountKey, signal, noteLoss);
  const writes = createWriteQueue(withDatabase, signal);

  const find = async <Value>(
    select: (database: Database) => Promise<Value[]>,
  ) => (await withDatabase(select)) ?? [];

  async function findByIds<K extends Kind, Value extends {id: string}>(
    kind: K,
    ids: readonly string[],
    select: (database: Database, kind: K, ids: string[]) => Promise<Value[]>,
  ) {
    const stored: Value[] = [];
    for (const chunk of chunksOf(ids, ROWS_PER_QUERY)) {
      stored.push(...(await find(database => select(database, kind, chunk))));
    }
    return writes.withUnsaved(kind, ids, stored);
  }

  return {
    read: (kind, ids) => findByIds(kind, ids, selectByIds),
    readStamps: (kind, ids) => findByIds(kind, ids, selectStamps),
    itemsOfContent: contentId =>
      find(database => selectItemsOfContent(database, contentId)),
    searchContents: (words, limit) =>
      find(database => selectMatchingContents(database, words, limit)),
    write: (kind, value) => writes.add({kind, id: value.id, value}),
    remove: (kind, id) => writes.add({kind, id}),
    removeItemsOf: projectId =>
      withDatabase(async database => {
        await database.transact(projectRemoval(projectId));
        noteLoss();
      }),
    prune: isSpared =>
      withDatabase(async database => {
        if (await evictOldest(database, CACHE_CAP, isSpared)) {
          noteLoss();
        }
      }),
    generation: () => generation,
    flushed: file.whenIdle,
  };
}
