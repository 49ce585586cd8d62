import type {StateCreator} from 'zustand';
import type {Failure} from '../../domain/failure';
import {outcomeOf, type Outcome} from '../../domain/outcome';
import {forAccount, forDevice} from '../../storage/preferences';
import {
  openVersionedStore,
  type StoreFormat,
} from '../../storage/versionedStore';
import {
  defineAccountStore,
  defineStore,
  perScope,
  type AppScope,
} from '../scope';
import {toastsOf} from '../toastStore';

export interface PreferenceStatus {
  /** False until the first read has ended, well or not. */
  isLoaded: boolean;
  whenLoaded: Promise<void>;
  /** Why some stored values are missing here. */
  failure?: Failure;
  reload(): Promise<void>;
}

export interface Preference<Value> extends PreferenceStatus {
  values: Record<string, Value>;
  /** Stores the value, then shows it, so what is shown is kept. Undefined removes it. */
  save(key: string, value: Value | undefined): Promise<Outcome>;
}

type Shown<Value> = Pick<Preference<Value>, 'isLoaded' | 'failure' | 'values'>;

/** The reloads of the preferences that couldn't be read. Any change tries them all again. */
const unreadOf = perScope<AppScope, Set<() => Promise<void>>>(() => new Set());

/** Values that stay on the device, also after signing out. Failures are toasted here. */
export function openPreference<Value>(
  app: AppScope,
  format: StoreFormat<Value>,
  show: (shown: Shown<Value>) => void,
): Omit<Preference<Value>, 'values'> {
  const store = openVersionedStore(app.services.keyValueStore, format);
  const report = toastsOf(app).showFailure;
  const unread = unreadOf(app);
  let values = new Map<string, Value>();
  let failure: Failure | undefined;

  const showValues = () =>
    show({isLoaded: true, failure, values: Object.fromEntries(values)});

  async function reload() {
    ({values, failure} = await store.readAll());
    showValues();
    if (failure?.facts.code === 'unread') {
      unread.add(reload);
    } else {
      unread.delete(reload);
    }
    if (failure) {
      report(failure);
    }
  }

  const whenLoaded = reload();

  async function save(key: string, value: Value | undefined) {
    await whenLoaded;
    await Promise.all([...unread].map(readAgain => readAgain()));
    const outcome = await outcomeOf(store.write(key, value));
    if (!outcome.ok) {
      report(outcome.failure);
      return outcome;
    }
    if (value === undefined) {
      values.delete(key);
    } else {
      values.set(key, value);
    }
    showValues();
    return outcome;
  }

  return {isLoaded: false, whenLoaded, reload, save};
}

const preferenceState =
  <Value>(
    app: AppScope,
    format: StoreFormat<Value>,
  ): StateCreator<Preference<Value>> =>
  set => ({values: {}, ...openPreference(app, format, set)});

/** A store of values that only this account (host and user id) ever sees. */
export const defineAccountPreference = <Value>(format: StoreFormat<Value>) =>
  defineAccountStore(({app, key}) =>
    preferenceState(app, forAccount(key, format)),
  );

/** A store of values that every account on the device shares. */
export const defineDevicePreference = <Value>(format: StoreFormat<Value>) =>
  defineStore(app => preferenceState(app, forDevice(format)));
