import path from 'node:path';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {Client, Pool} from 'pg';
import * as schema from './schema';

const MIGRATION_LOCK = 5_263_929;
const CONNECT_TIMEOUT_MS = 5_000;
// Longer than a token renewal, which holds a row that others wait for.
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

/** Drizzle's own way never returns a connection on which BEGIN failed, so outages would drain the pool. */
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

/** Processes that start together take turns. */
export async function migrateDatabase(url: string): Promise<void> {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect().catch(({message, code}) => {
    throw new Error(
      `The database at DATABASE_URL can’t be used: ${message || code}`,
    );
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), {
      migrationsFolder: path.join(__dirname, '../migrations'),
    });
  } finally {
    await client.end();
  }
}
