import path from 'node:path';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {Client} from 'pg';
import {CONNECT_TIMEOUT_MS} from './db/database';

/** Beside this file in the source, and beside the bundles in a build. */
export const MIGRATIONS_FOLDER = path.join(__dirname, 'migrations');
const MIGRATION_LOCK = 5_263_929;

/** Processes that start together migrate one at a time. */
export async function migrateDatabase(
  url: string,
  migrationsFolder = MIGRATIONS_FOLDER,
): Promise<void> {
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
    await migrate(drizzle(client), {migrationsFolder});
  } finally {
    await client.end();
  }
}
