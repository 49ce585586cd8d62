/// <reference types="vite/client" />
import type {DB} from '@op-engineering/op-sqlite';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import {createDatabase, type Database} from '../../src/native/database';
import {keyValueStore} from '../../src/native/keyValueStore';
import {createMemoryDatabase} from '../memoryDatabase';
import {aroundCalls} from './aroundCalls';

// The library's web build cannot delete its file.
async function dropTables(connection: DB) {
  const {rows} = await connection.execute(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  for (const {name} of rows) {
    await connection.execute(`DROP TABLE "${name}"`);
  }
  // Dropped rows stay readable in the file until it is rebuilt.
  await connection.execute('VACUUM');
  await connection.closeAsync();
}

let callsUnderWay = 0;

/** Marks the page while a database works, so that a test can let it finish before quitting. */
function marked<Result>(call: () => Promise<Result>): Promise<Result> {
  const count = (step: number) => {
    callsUnderWay += step;
    document.body.toggleAttribute('data-database-busy', callsUnderWay > 0);
  };
  count(1);
  return call().finally(() => count(-1));
}

export const openFileDatabase = (name: string): Database =>
  aroundCalls(createDatabase(name, dropTables), marked);

/** It is in IndexedDB, whose open transactions a reload aborts. */
export const markedKeyValueStore = aroundCalls(keyValueStore, marked);

export const openMemoryDatabase = () =>
  createMemoryDatabase(async () => {
    const {default: initSqlJs} = await import('sql.js');
    return initSqlJs({locateFile: () => wasmUrl});
  });
