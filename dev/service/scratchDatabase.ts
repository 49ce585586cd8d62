import {randomBytes} from 'node:crypto';
import {config} from 'dotenv';
import {Client} from 'pg';

const LOCAL_SERVER = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

async function runOn(serverUrl: string, statement: string): Promise<void> {
  const client = new Client({
    connectionString: serverUrl,
    connectionTimeoutMillis: 5_000,
  });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    const {message, code} = Object(error);
    const reason = `PostgreSQL at ${client.host}:${client.port} can’t be used (${message || code}). Start it, or set DATABASE_URL.`;
    throw Object.assign(new Error(reason), {stack: reason});
  } finally {
    await client.end();
  }
}

/** An empty database of its own on the server that DATABASE_URL names. */
export async function createScratchDatabase(purpose: string) {
  const {parsed} = config({processEnv: {}, quiet: true});
  const serverUrl =
    process.env.DATABASE_URL || parsed?.DATABASE_URL || LOCAL_SERVER;
  const name = `laneway_${purpose}_${randomBytes(6).toString('hex')}`;
  await runOn(serverUrl, `create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), {pathname: name}).href,
    drop: () =>
      runOn(serverUrl, `drop database if exists ${name} with (force)`),
  };
}
