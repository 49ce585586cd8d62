import type {KeyValueStore} from '../native/keyValueStore';
import type {Versioned} from './format';
import {openEntries, type VersionedStore} from './versionedStore';

const RETRY_MS = 2_000;

/**
 * Entries come with their version, since each kind of text has its own format.
 * A write that fails is repeated until it succeeds, is superseded, or `signal` aborts.
 */
export function openUnsentText(
  store: KeyValueStore,
  accountKey: string,
  signal: AbortSignal,
): VersionedStore<Versioned> {
  const versionedStore = openEntries<Versioned>(
    store,
    `unsent/${encodeURIComponent(accountKey)}`,
    {decode: stored => ({value: stored}), encode: stored => stored},
  );
  const unwritten = new Map<string, {value?: Versioned}>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(timer));

  const retry = () =>
    unwritten.forEach(({value}, key) => write(key, value).catch(() => {}));

  async function write(key: string, value?: Versioned): Promise<void> {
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
