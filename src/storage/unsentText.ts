import type {KeyValueStore} from '../native/keyValueStore';
import type {Versioned} from './format';
import {withRetries} from './retrying';
import {openEntries, type VersionedStore} from './versionedStore';

/** Entries come with their version, since each kind of text has its own format. */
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
  return withRetries(versionedStore, signal);
}
