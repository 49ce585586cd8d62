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
