import {sleep} from '../api/sleep';
import type {Failure} from '../domain/failure';
import {outcomeOf, type Outcome} from '../domain/outcome';
import {storageFailure, type Versioned} from '../storage/format';
import {openUnsentText} from '../storage/unsentText';
import type {VersionedStore} from '../storage/versionedStore';
import {
  defineAccountStore,
  perScope,
  type Account,
  type AppScope,
} from './scope';
import {toastsOf} from './toastStore';

export interface UnsentEntries {
  /** As stored, by key. */
  values: Record<string, unknown>;
  versions: Record<string, number>;
}

interface UnsentTextState extends UnsentEntries {
  /** Show no field before this is true, or typing would hide what was kept. */
  isLoaded: boolean;
  whenLoaded: Promise<void>;
  /** For `defineUnsent`, which gives each kind of text its type. Undefined discards. */
  keep(key: string, value: unknown, version?: number): Promise<Outcome>;
  /** Whether the entry came from the disk, and hasn't been written since. */
  isAsRead(key: string): boolean;
}

const READ_TRIES = 10;
const READ_AGAIN_MS = 2_000;

const openStoresOf = perScope<AppScope, Map<string, VersionedStore<Versioned>>>(
  () => new Map(),
);

/** It outlasts a sign-out, since it may hold text that the disk has yet to take. */
function versionedStoreOf({app, key}: Account): VersionedStore<Versioned> {
  const openStores = openStoresOf(app);
  const versionedStore =
    openStores.get(key) ??
    openUnsentText(app.services.keyValueStore, key, app.signal);
  openStores.set(key, versionedStore);
  return versionedStore;
}

/** Retries a failed read, since an entry that wasn't read can't be written. */
async function readWithRetries(account: Account) {
  for (let tries = 1; ; tries += 1) {
    const contents = await versionedStoreOf(account).readAll();
    const isUnread = contents.failure?.facts.code === 'unread';
    if (!isUnread || tries === READ_TRIES || account.signal.aborted) {
      return contents;
    }
    await sleep(READ_AGAIN_MS, account.signal).catch(() => {});
  }
}

/**
 * What someone typed and GitHub doesn't have yet. It outlives the cache and
 * signing out, and comes back only to the same account.
 */
export const useUnsentText = defineAccountStore<UnsentTextState>(
  account => (set, get) => {
    const {app} = account;
    const versionedStore = versionedStoreOf(account);
    const versionsRead: UnsentEntries['versions'] = {};
    const written = new Set<string>();
    let isFailing = false;

    // Every keystroke writes, so a run of failures is reported once.
    function report(failure: Failure) {
      if (!isFailing && !account.signal.aborted) {
        toastsOf(app).showFailure(failure);
      }
    }

    async function load() {
      const {values: entries, failure} = await readWithRetries(account);
      const values: UnsentEntries['values'] = {};
      entries.forEach(({version, value}, key) => {
        values[key] = value;
        versionsRead[key] = version;
      });
      set({
        isLoaded: true,
        values: {...values, ...get().values},
        versions: {...versionsRead, ...get().versions},
      });
      if (failure) {
        report(failure);
      }
    }

    async function write(key: string, value: unknown, version: number) {
      if ((versionsRead[key] ?? 0) > version) {
        throw storageFailure('newer');
      }
      await versionedStore.write(
        key,
        value === undefined ? undefined : {version, value},
      );
    }

    async function keep(
      key: string,
      value: unknown,
      version = get().versions[key] ?? 1,
    ): Promise<Outcome> {
      written.add(key);
      const values = {...get().values, [key]: value};
      if (value === undefined) {
        delete values[key];
      }
      set({values, versions: {...get().versions, [key]: version}});
      const outcome = await outcomeOf(write(key, value, version));
      if (!outcome.ok) {
        report(outcome.failure);
      }
      isFailing = !outcome.ok;
      return outcome;
    }

    return {
      isLoaded: false,
      whenLoaded: load(),
      values: {},
      versions: {},
      keep,
      isAsRead: key => key in versionsRead && !written.has(key),
    };
  },
);

export const unsentTextOf = (account: Account): UnsentTextState =>
  useUnsentText.of(account).getState();
