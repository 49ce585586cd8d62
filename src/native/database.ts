import {openAsync, type DB} from '@op-engineering/op-sqlite';
import pLimit from 'p-limit';

export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;
export type SqlStatement = [sql: string, params?: SqlValue[]];

/** One SQLite file, opened on first use. */
export interface Database {
  query(sql: string, params?: SqlValue[]): Promise<SqlRow[]>;
  /** Runs the statements in one transaction. */
  transact(statements: SqlStatement[]): Promise<void>;
  /** Discards the file, however damaged. The next call starts an empty one. */
  erase(): Promise<void>;
}

/** `discard` closes a connection and leaves none of its data behind. */
export function createDatabase(
  name: string,
  discard: (connection: DB) => void | Promise<void>,
): Database {
  // The library defers batches, so a later read could overtake a write.
  const inTurn = pLimit(1);
  let current: DB | undefined;

  const withConnection = <Result>(work: (connection: DB) => Promise<Result>) =>
    inTurn(async () => {
      current ??= await openAsync({name, location: 'Laneway'});
      return work(current);
    });

  return {
    query: (sql, params) =>
      withConnection(
        async connection => (await connection.execute(sql, params)).rows,
      ),
    transact: statements =>
      withConnection(async connection => {
        // The library refuses an empty batch.
        if (statements.length > 0) {
          await connection.executeBatch(
            statements.map(([sql, params]) =>
              params?.length ? [sql, params] : [sql],
            ),
          );
        }
      }),
    erase: () =>
      withConnection(async connection => {
        current = undefined;
        await discard(connection);
      }),
  };
}

export const openDatabase = (name: string): Database =>
  createDatabase(name, connection => connection.delete());
