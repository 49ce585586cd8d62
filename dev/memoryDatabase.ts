import type {Database as Connection, SqlJsStatic} from 'sql.js';
import type {Database} from '../src/native/database';

// sql.js otherwise journals and locks through an emulated file system.
const WITHOUT_FILES =
  'PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE';

/** SQLite that writes no file. */
export function createMemoryDatabase(
  loadEngine: () => Promise<SqlJsStatic>,
): Database {
  let current: Promise<Connection> | undefined;
  const open = () =>
    (current ??= loadEngine().then(SQL =>
      new SQL.Database().run(WITHOUT_FILES),
    ));
  return {
    async query(sql, params) {
      const [{columns = [], values = []} = {}] = (await open()).exec(
        sql,
        params,
      );
      return values.map(row =>
        Object.fromEntries(columns.map((name, index) => [name, row[index]])),
      );
    },
    async transact(statements) {
      const connection = await open();
      connection.run('BEGIN');
      try {
        statements.forEach(([sql, params]) => connection.run(sql, params));
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
    },
    async erase() {
      const erased = current;
      current = undefined;
      (await erased)?.close();
    },
  };
}
