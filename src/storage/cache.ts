import pLimit from 'p-limit';
import type {Content} from '../domain/content';
import {toFailure, type Failure} from '../domain/failure';
import {chunksOf} from '../domain/lists';
import type {Project, ProjectItem} from '../domain/project';
import {searchTextOf} from '../domain/search/searchText';
import type {Database, SqlStatement} from '../native/database';
import {
  CACHE_CAP,
  evictOldest,
  projectRemoval,
  type EvictionCandidate,
} from './cacheEviction';

/** Raise it when a cached shape changes: a cache of another format is started afresh. */
const CACHE_FORMAT = 2;
const ROWS_PER_TRANSACTION = 400;
const ROWS_PER_QUERY = 1_000;
const SAVE_AGAIN_MS = 5_000;

/** The records that a resource's data names. An item brings its content and project. */
export interface RecordRefs {
  contentIds?: readonly string[];
  itemIds?: readonly string[];
  /** Projects without their items. */
  projectIds?: readonly string[];
  /** A project with all of its items. */
  wholeProjectId?: string;
}

export interface SavedResource {
  id: string;
  data: unknown;
  holds?: RecordRefs;
  fetchedAt?: number;
  isPartial?: boolean;
  isPinned?: boolean;
  notice?: Pick<Failure, 'kind' | 'message' | 'facts'>;
}

export interface Cached {
  project: Project;
  item: ProjectItem;
  content: Content;
  /** A project's item ids, by position. */
  order: {id: string; itemIds: string[]};
  resource: SavedResource;
}

type Kind = keyof Cached;

interface Change {
  kind: Kind;
  id: string;
  /** Missing for a removal. */
  value?: Cached[Kind];
}

const keyOf = (kind: Kind, id: string) => `${kind} ${id}`;

/** One account's view of the cache. Nothing here rejects: a fault reads as a miss. */
export interface Cache {
  read<K extends Kind>(kind: K, ids: readonly string[]): Promise<Cached[K][]>;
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

const SCHEMA: SqlStatement[] = [
  ['CREATE TABLE IF NOT EXISTS owner (name TEXT NOT NULL)'],
  [
    `CREATE TABLE IF NOT EXISTS entries (
       kind TEXT NOT NULL, id TEXT NOT NULL, content_id TEXT, json TEXT NOT NULL,
       updated_at TEXT, search TEXT, PRIMARY KEY (kind, id))`,
  ],
  [
    `CREATE INDEX IF NOT EXISTS entries_by_content ON entries (content_id)
     WHERE content_id IS NOT NULL`,
  ],
  // Search scans this alone. FTS5 is off in the native builds, and sql.js lacks it.
  [
    `CREATE INDEX IF NOT EXISTS entries_by_update ON entries (updated_at, search)
     WHERE search IS NOT NULL`,
  ],
];

/** All rows go in one statement, since each statement is a trip to SQLite. */
function statementsFor(changes: Change[]): SqlStatement[] {
  const statements: SqlStatement[] = [];
  const rows = [];
  for (const {kind, id, value} of changes) {
    if (value) {
      const contentId = ('contentId' in value && value.contentId) || null;
      const content = kind === 'content' ? (value as Content) : null;
      rows.push([
        kind,
        id,
        contentId,
        JSON.stringify(value),
        content?.updatedAt ?? null,
        content && searchTextOf(content),
      ]);
    } else {
      statements.push([
        'DELETE FROM entries WHERE kind = ? AND id = ?',
        [kind, id],
      ]);
    }
  }
  if (rows.length > 0) {
    const slots = rows.map(() => '(?, ?, ?, ?, ?, ?)').join();
    statements.push([
      `INSERT OR REPLACE INTO entries VALUES ${slots}`,
      rows.flat(),
    ]);
  }
  return statements;
}

/** By SQLite's own words for it, or an entry that isn't JSON. */
const isDamage = (error: unknown): boolean =>
  error instanceof SyntaxError ||
  /malformed|corrupt|not a database|no such (table|column)/i.test(
    toFailure(error).message,
  );

/** The SQLite file behind a cache. It holds one account's data at a time. */
export function createCacheFile(database: Database) {
  const inTurn = pLimit(1);
  // If even erasing fails, the owner check still keeps other accounts out.
  const erase = () =>
    database.erase().then(
      () => true,
      () => false,
    );

  async function claimFor(owner: string): Promise<void> {
    await database.transact(SCHEMA);
    const [row] = await database.query('SELECT name FROM owner');
    if (row?.name === owner) {
      return;
    }
    if (row) {
      await database.erase();
    }
    await database.transact([
      ...SCHEMA,
      ['INSERT INTO owner VALUES (?)', [owner]],
    ]);
  }

  function openFor(accountKey: string, signal: AbortSignal): Cache {
    const unsaved = new Map<string, Change>();
    let isClaimed = false;
    let isSaveQueued = false;
    let generation = 0;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    signal.addEventListener('abort', () => clearTimeout(retryTimer));

    const guarded = <Result>(work: () => Promise<Result>) =>
      inTurn(async () => {
        if (signal.aborted) {
          return undefined;
        }
        try {
          if (!isClaimed) {
            await claimFor(`${CACHE_FORMAT} ${accountKey}`);
            isClaimed = true;
          }
          return await work();
        } catch (error) {
          // A full or locked disk is temporary, so only a damaged file is erased.
          if (isDamage(error)) {
            isClaimed = false;
            generation += 1;
            await erase();
          }
          return undefined;
        }
      });

    // One string crosses from SQLite, which is much quicker than a row for each entry.
    const select = async <Value>(where: string, params: string[]) =>
      (await guarded(async () => {
        const [row] = await database.query(
          `SELECT group_concat(json) AS list FROM entries WHERE ${where}`,
          params,
        );
        return JSON.parse(`[${row?.list ?? ''}]`) as Value[];
      })) ?? [];

    async function read<K extends Kind>(kind: K, ids: readonly string[]) {
      const found: Cached[K][] = [];
      for (const chunk of chunksOf(ids, ROWS_PER_QUERY)) {
        found.push(
          ...(await select<Cached[K]>(
            'kind = ? AND id IN (SELECT value FROM json_each(?))',
            [kind, JSON.stringify(chunk)],
          )),
        );
      }
      if (unsaved.size === 0) {
        return found;
      }
      return [
        ...found.filter(({id}) => !unsaved.has(keyOf(kind, id))),
        ...ids.flatMap(id => unsaved.get(keyOf(kind, id))?.value ?? []),
      ] as Cached[K][];
    }

    async function searchContents(words: string[], limit: number) {
      const found = await select<Content>(
        `rowid IN (SELECT rowid FROM entries WHERE search IS NOT NULL
           ${' AND instr(search, ?)'.repeat(words.length)}
           ORDER BY updated_at DESC LIMIT ${limit})`,
        words,
      );
      return found.sort(
        (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
      );
    }

    /** What fails to be stored stays unsaved, with everything after it. */
    async function save(): Promise<void> {
      while (unsaved.size > 0 && !signal.aborted) {
        for (const chunk of chunksOf([...unsaved], ROWS_PER_TRANSACTION)) {
          if (!signal.aborted) {
            await database.transact(statementsFor(chunk.map(([, it]) => it)));
            chunk
              .filter(([key, change]) => unsaved.get(key) === change)
              .forEach(([key]) => unsaved.delete(key));
          }
        }
      }
      isSaveQueued = false;
    }

    async function queueSave(): Promise<void> {
      if (isSaveQueued) {
        return;
      }
      isSaveQueued = true;
      clearTimeout(retryTimer);
      const isSaved = await guarded(() => save().then(() => true));
      if (!isSaved && !signal.aborted) {
        isSaveQueued = false;
        retryTimer = setTimeout(queueSave, SAVE_AGAIN_MS);
      }
    }

    function note(change: Change): void {
      const key = keyOf(change.kind, change.id);
      // Moved to the end, so that a list is never stored ahead of what it names.
      unsaved.delete(key);
      unsaved.set(key, change);
      queueSave();
    }

    return {
      read,
      searchContents,
      itemsOfContent: contentId => select('content_id = ?', [contentId]),
      write: (kind, value) => note({kind, id: value.id, value}),
      remove: (kind, id) => note({kind, id}),
      removeItemsOf: projectId =>
        guarded(async () => {
          await database.transact(projectRemoval(projectId));
          generation += 1;
        }),
      prune: isSpared =>
        guarded(async () => {
          if (await evictOldest(database, CACHE_CAP, isSpared)) {
            generation += 1;
          }
        }),
      generation: () => generation,
      flushed: () => inTurn(() => {}),
    };
  }

  return {openFor, erase: () => inTurn(erase)};
}
