import {randomBytes} from 'node:crypto';
import {config} from 'dotenv';
import {Client} from 'pg';

const LOCAL_SERVER = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';
const HOUR_MS = 3_600_000;

/** Left by runs that were killed: ours by name, made before $1, and not in use. */
const LEFTOVERS = `
  select datname from pg_database
  where substring(datname from '^laneway_scratch_([0-9]{13})_[0-9a-f]{8}$')::bigint < $1
  except select datname from pg_stat_activity`;

async function onServer(
  url: string,
  work: (client: Client) => Promise<unknown>,
) {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await work(client);
  } catch (error) {
    const {message, code} = Object(error);
    const reason = `PostgreSQL at ${client.host}:${client.port} can’t be used (${message || code}). Start it, or set DATABASE_URL.`;
    throw Object.assign(new Error(reason), {stack: reason});
  } finally {
    await client.end();
  }
}

const drop = (client: Client, name: string) =>
  client.query(`drop database if exists ${name} with (force)`);

/** An empty database of its own on the server that DATABASE_URL names. */
export async function createScratchDatabase() {
  const {parsed} = config({processEnv: {}, quiet: true});
  const serverUrl =
    process.env.DATABASE_URL || parsed?.DATABASE_URL || LOCAL_SERVER;
  const name = `laneway_scratch_${Date.now()}_${randomBytes(4).toString('hex')}`;

  await onServer(serverUrl, async client => {
    const {rows} = await client.query(LEFTOVERS, [Date.now() - HOUR_MS]);
    for (const {datname} of rows) {
      await drop(client, datname);
    }
    await client.query(`create database ${name}`);
  });
  return {
    url: Object.assign(new URL(serverUrl), {pathname: name}).href,
    drop: () => onServer(serverUrl, client => drop(client, name)),
  };
}
