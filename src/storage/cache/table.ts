import type {Content} from '../../domain/content';
import type {ProjectItem} from '../../domain/project';
import {compactContents, compactItems} from '../../domain/project/compact';
import {searchTextOf} from '../../domain/search/searchText';
import type {Database, SqlStatement} from '../../native/database';
import type {Cached, Change, Kind, Stamp} from './format';

export const SCHEMA: SqlStatement[] = [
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

const rowOf = (kind: Kind, value: Cached[Kind]) => [
  kind,
  value.id,
  ('contentId' in value && value.contentId) || null,
  JSON.stringify(value),
  ('updatedAt' in value && value.updatedAt) || null,
  kind === 'content' ? searchTextOf(value as Content) : null,
];

/** All rows go in one statement, since each statement is a trip to SQLite. */
export function storeChanges(database: Database, changes: Change[]) {
  const rows = changes.flatMap(({kind, value}) =>
    value ? [rowOf(kind, value)] : [],
  );
  const statements = changes
    .filter(({value}) => !value)
    .map(({kind, id}): SqlStatement => [
      'DELETE FROM entries WHERE kind = ? AND id = ?',
      [kind, id],
    ]);
  if (rows.length > 0) {
    const slots = rows.map(() => '(?, ?, ?, ?, ?, ?)').join();
    statements.push([
      `INSERT OR REPLACE INTO entries VALUES ${slots}`,
      rows.flat(),
    ]);
  }
  return database.transact(statements);
}

/** One string crosses from SQLite, which is much quicker than a row for each entry. */
async function select<Value>(
  database: Database,
  [where, params]: SqlStatement,
  json = 'json',
): Promise<Value[]> {
  const [row] = await database.query(
    `SELECT group_concat(${json}) AS list FROM entries WHERE ${where}`,
    params,
  );
  return JSON.parse(`[${row?.list ?? ''}]`);
}

const withIds = (kind: Kind, ids: string[]): SqlStatement => [
  'kind = ? AND id IN (SELECT value FROM json_each(?))',
  [kind, JSON.stringify(ids)],
];

const COMPACTORS: {[K in Kind]?: (values: Cached[K][]) => Cached[K][]} = {
  item: compactItems,
  content: compactContents,
};

export async function selectByIds<K extends Kind>(
  database: Database,
  kind: K,
  ids: string[],
): Promise<Cached[K][]> {
  const values = await select<Cached[K]>(database, withIds(kind, ids));
  return COMPACTORS[kind]?.(values) ?? values;
}

export const selectStamps = (database: Database, kind: Kind, ids: string[]) =>
  select<Stamp>(
    database,
    withIds(kind, ids),
    "json_object('id', id, 'updatedAt', coalesce(updated_at, ''))",
  );

export const selectItemsOfContent = (database: Database, contentId: string) =>
  select<ProjectItem>(database, ['content_id = ?', [contentId]]);

export async function selectMatchingContents(
  database: Database,
  words: string[],
  limit: number,
): Promise<Content[]> {
  const found = await select<Content>(database, [
    `rowid IN (SELECT rowid FROM entries WHERE search IS NOT NULL
       ${' AND instr(search, ?)'.repeat(words.length)}
       ORDER BY updated_at DESC LIMIT ${limit})`,
    words,
  ]);
  return found.sort(
    (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
  );
}
