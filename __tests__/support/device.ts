import {readFileSync} from 'node:fs';
import initSqlJs from 'sql.js';
import {createFakeBilling} from '../../dev/billing/fakeBilling';
import {createMemoryDatabase} from '../../dev/memoryDatabase';
import {memoize} from '../../src/domain/memo';
import {FIRST_CACHE_FILE} from '../../src/storage/cacheFiles';

let engine;
export const loadSqlite = () =>
  (engine ??= initSqlJs({
    wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')),
  }));

/** Makes the methods asynchronous, and lets a test break them by setting `fault`. */
function breakable(methods, contents) {
  const part = {...contents, fault: undefined};
  for (const [name, method] of Object.entries(methods)) {
    part[name] = async (...args) => {
      if (part.fault?.(name, ...args)) {
        throw new Error(`${name} failed`);
      }
      return method(...args);
    };
  }
  return part;
}

function createKeyValueStore() {
  const values = new Map();
  return breakable(
    {
      getItem: key => values.get(key) ?? null,
      setItem: (key, value) => values.set(key, value),
      removeItem: key => values.delete(key),
      getAllKeys: () => [...values.keys()],
    },
    {values},
  );
}

function createSecureStore() {
  let secret = null;
  return breakable({
    read: () => secret,
    write: value => (secret = value),
    clear: () => (secret = null),
  });
}

function createSwitch() {
  const listeners = new Set();
  let isOn = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOn);
      return () => listeners.delete(listener);
    },
    set(value) {
      isOn = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

/** A phone's services, in memory. What it stores outlives the apps launched on it. */
export function createDevice(github, {serviceUrl} = {}) {
  const keyValueStore = createKeyValueStore();
  const openDatabase = memoize(() =>
    breakable(createMemoryDatabase(loadSqlite)),
  );
  return {
    addresses: {clientId: github.clientId, githubUrl: github.url, serviceUrl},
    keyValueStore,
    secureStore: createSecureStore(),
    openDatabase,
    /** The first account's cache. */
    database: openDatabase(FIRST_CACHE_FILE),
    connectivity: createSwitch(),
    lifecycle: createSwitch(),
    links: {subscribe: () => () => {}},
    clipboard: {copy: jest.fn()},
    browser: {open: jest.fn(async () => {}), close: jest.fn()},
    sharing: {share: jest.fn(async () => {})},
    haptics: {play: jest.fn()},
    DatePicker: () => null,
    billing: createFakeBilling(keyValueStore),
  };
}
