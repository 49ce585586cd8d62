import * as v from 'valibot';
import type {KeyValueStore} from '../native/keyValueStore';
import {openVersionedStore, type VersionedStore} from './versionedStore';

/** Raise it when any writer changes the shape of what it keeps. */
const FORMAT_VERSION = 1;
const RETRY_MS = 2_000;

/** A write that fails is repeated until it succeeds, is superseded, or `signal` aborts. */
export function openUnsentText(
  store: KeyValueStore,
  accountKey: string,
  signal: AbortSignal,
): VersionedStore<unknown> {
  const versionedStore = openVersionedStore(store, {
    name: `unsent/${encodeURIComponent(accountKey)}`,
    version: FORMAT_VERSION,
    schema: v.unknown(),
  });
  const unwritten = new Map<string, {value: unknown}>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(timer));

  const retry = () =>
    unwritten.forEach(({value}, key) => write(key, value).catch(() => {}));

  async function write(key: string, value: unknown): Promise<void> {
    const latest = {value};
    unwritten.set(key, latest);
    try {
      await versionedStore.write(key, value);
    } catch (error) {
      clearTimeout(timer);
      timer = signal.aborted ? undefined : setTimeout(retry, RETRY_MS);
      throw error;
    }
    if (unwritten.get(key) === latest) {
      unwritten.delete(key);
    }
  }

  async function readAll() {
    const contents = await versionedStore.readAll();
    unwritten.forEach(({value}, key) =>
      value === undefined
        ? contents.values.delete(key)
        : contents.values.set(key, value),
    );
    return contents;
  }

  return {readAll, write};
}
