import {sleep} from '../api/sleep';
import type {Failure} from '../domain/failure';
import {outcomeOf, type Outcome} from '../domain/outcome';
import {openUnsentText} from '../storage/unsentText';
import type {VersionedStore} from '../storage/versionedStore';
import {
  defineAccountStore,
  perScope,
  type Account,
  type AppScope,
} from './scope';
import {toastsOf} from './toastStore';

interface UnsentTextState {
  /** Show no field before this is true, or typing would hide what was kept. */
  isLoaded: boolean;
  whenLoaded: Promise<void>;
  /** Anything that JSON can hold, by a key of its writer's choosing. */
  values: Record<string, unknown>;
  /** Shows the value at once, and resolves when it is on the disk. */
  keep(key: string, value: unknown): Promise<Outcome>;
  discard(key: string): Promise<Outcome>;
}

const READ_TRIES = 10;
const READ_AGAIN_MS = 2_000;

const shelvesOf = perScope<AppScope, Map<string, VersionedStore<unknown>>>(
  () => new Map(),
);

/** It outlasts a sign-out, since it may hold text that the disk has yet to take. */
function versionedStoreOf({app, key}: Account): VersionedStore<unknown> {
  const shelves = shelvesOf(app);
  const versionedStore =
    shelves.get(key) ??
    openUnsentText(app.services.keyValueStore, key, app.signal);
  shelves.set(key, versionedStore);
  return versionedStore;
}

/** A field whose kept text is unread can store nothing new, so reading is worth a wait. */
async function readPatiently(account: Account) {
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
    let isFailing = false;

    // Every keystroke writes, so a run of failures is reported once.
    function report(failure: Failure) {
      if (!isFailing && !account.signal.aborted) {
        toastsOf(app).showFailure(failure);
      }
    }

    async function load() {
      const {values, failure} = await readPatiently(account);
      set({
        isLoaded: true,
        values: {...Object.fromEntries(values), ...get().values},
      });
      if (failure) {
        report(failure);
      }
    }

    async function keep(key: string, value: unknown): Promise<Outcome> {
      const values = {...get().values, [key]: value};
      if (value === undefined) {
        delete values[key];
      }
      set({values});
      const outcome = await outcomeOf(versionedStore.write(key, value));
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
      keep,
      discard: key => keep(key, undefined),
    };
  },
);

export const unsentTextOf = (account: Account): UnsentTextState =>
  useUnsentText.of(account).getState();
