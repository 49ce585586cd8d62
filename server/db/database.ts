import {drizzle} from 'drizzle-orm/node-postgres';
import {Pool} from 'pg';
import * as schema from './schema';

export const CONNECT_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 30_000;
const CONFIG = {schema, casing: 'snake_case'} as const;

export type Database = ReturnType<typeof openDatabase>;
type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export function openDatabase(url: string, onLost: (error: Error) => void) {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });
  pool.on('error', onLost);
  // The pool listens only to idle connections; one in use fails its next query.
  pool.on('connect', client => client.on('error', () => {}));
  return drizzle(pool, CONFIG);
}

/** `db.transaction` never releases a connection on which BEGIN failed, so outages would drain the pool. */
export async function inTransaction<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  let hasFailed = true;
  try {
    const result = await drizzle(client, CONFIG).transaction(work);
    hasFailed = false;
    return result;
  } finally {
    client.release(hasFailed);
  }
}
