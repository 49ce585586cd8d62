import pLimit from 'p-limit';
import type {Content} from '../domain/content';
import {chunksOf} from '../domain/lists';
import type {Project, ProjectItem} from '../domain/project';
import type {Database, SqlStatement} from '../native/database';

/** Raise it when a cached shape changes: a cache of another format is started afresh. */
const CACHE_FORMAT = 2;
const ROWS_PER_TRANSACTION = 400;
const ROWS_PER_QUERY = 1_000;

export interface Cached {
  project: Project;
  item: ProjectItem;
  content: Content;
  /** A project's item ids, by position. */
  order: {id: string; itemIds: string[]};
  resource: {id: string; data: unknown; fetchedAt?: number};
}

type Kind = keyof Cached;

interface Change {
  kind: Kind;
  id: string;
  /** Missing for a removal. */
  value?: Cached[Kind];
}

/** One account's view of the cache. Nothing here rejects: a fault reads as a miss. */
export interface Cache {
  read<K extends Kind>(kind: K, ids: readonly string[]): Promise<Cached[K][]>;
  itemsOfContent(contentId: string): Promise<ProjectItem[]>;
  write<K extends Kind>(kind: K, value: Cached[K]): void;
  remove(kind: Kind, id: string): void;
  /** Rises each time a fault has emptied the cache. */
  generation(): number;
  /** Resolves once everything written so far is stored. */
  flushed(): Promise<void>;
}

const SCHEMA: SqlStatement[] = [
  ['CREATE TABLE IF NOT EXISTS owner (name TEXT NOT NULL)'],
  [
    `CREATE TABLE IF NOT EXISTS entries (
       kind TEXT NOT NULL, id TEXT NOT NULL, content_id TEXT, json TEXT NOT NULL,
       PRIMARY KEY (kind, id))`,
  ],
  [
    `CREATE INDEX IF NOT EXISTS entries_by_content ON entries (content_id)
     WHERE content_id IS NOT NULL`,
  ],
];

/** All rows go in one statement, since each statement is a trip to SQLite. */
function statementsFor(changes: Change[]): SqlStatement[] {
  const statements: SqlStatement[] = [];
  const rows = [];
  for (const {kind, id, value} of changes) {
    if (value) {
      const contentId = ('contentId' in value && value.contentId) || null;
      rows.push([kind, id, contentId, JSON.stringify(value)]);
    } else {
      statements.push([
        'DELETE FROM entries WHERE kind = ? AND id = ?',
        [kind, id],
      ]);
    }
  }
  if (rows.length > 0) {
    const slots = rows.map(() => '(?, ?, ?, ?)').join();
    statements.push([
      `INSERT OR REPLACE INTO entries VALUES ${slots}`,
      rows.flat(),
    ]);
  }
  return statements;
}

/** The SQLite file behind the cache. It holds one account's data at a time. */
export function createCacheFile(database: Database) {
  const inTurn = pLimit(1);
  // If even erasing fails, the owner check still keeps other accounts out.
  const erase = () => database.erase().catch(() => {});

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
    let generation = 0;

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
        } catch {
          // Corrupt or full. GitHub has all of it, so the cure is to start afresh.
          isClaimed = false;
          generation += 1;
          unsaved.clear();
          await erase();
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
      return found;
    }

    async function save(): Promise<void> {
      const changes = [...unsaved.values()];
      unsaved.clear();
      for (const chunk of chunksOf(changes, ROWS_PER_TRANSACTION)) {
        if (!signal.aborted) {
          await database.transact(statementsFor(chunk));
        }
      }
    }

    function note(change: Change): void {
      const isSaveQueued = unsaved.size > 0;
      const key = `${change.kind} ${change.id}`;
      // Moved to the end, so that a list is never stored ahead of what it names.
      unsaved.delete(key);
      unsaved.set(key, change);
      if (!isSaveQueued) {
        guarded(save);
      }
    }

    return {
      read,
      itemsOfContent: contentId => select('content_id = ?', [contentId]),
      write: (kind, value) => note({kind, id: value.id, value}),
      remove: (kind, id) => note({kind, id}),
      generation: () => generation,
      flushed: () => inTurn(() => {}),
    };
  }

  return {openFor, erase: () => inTurn(erase)};
}
