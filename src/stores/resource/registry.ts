import {onResume, useDevice} from '../deviceStore';
import {recordsOf} from '../records/recordStore';
import {onEnd, perScope, type Account} from '../scope';
import {createLoader, type Loader} from './loader';
import {recordIdsIn, type RecordRefs} from './recordRefs';
import {idOf, useResourceStates} from './stateStore';
import type {Resource} from './types';

const BACKGROUND_REFRESH_MS = 120_000;
/** How many that no screen shows stay in memory, for a quick return. */
const IDLE_KEPT = {bulky: 2, small: 60};

const isMounted = ({watchers}: Loader<unknown>) => watchers.mounted > 0;

const isDueOnTimer = ({watchers, restsUntil}: Loader<unknown>) =>
  watchers.visible > 0 && restsUntil() < Date.now() + BACKGROUND_REFRESH_MS;

/** An account's loaders: refreshes the ones in use, and frees the ones long unused. */
const registryOf = perScope((account: Account) => {
  // Least recently used first.
  const loaders = new Map<string, Loader<unknown>>();
  const all = () => [...loaders.values()];

  function refreshInBackground(isDue: (loader: Loader<unknown>) => boolean) {
    all()
      .filter(isDue)
      .forEach(async loader => {
        await loader.finished();
        if (isDue(loader)) {
          loader.load('background');
        }
      });
  }

  const workUnderWay = () => all().flatMap(loader => loader.work() ?? []);

  function release(recordRefs: RecordRefs): void {
    const records = recordsOf(account);
    const kept = all().map(loader => loader.recordRefs());
    const unused = recordIdsIn(records, recordRefs);
    for (const others of unused.size > 0 ? kept : []) {
      recordIdsIn(records, others).forEach(id => unused.delete(id));
    }
    const {wholeProjectId: listId} = recordRefs;
    const isReopened = kept.some(others => others.wholeProjectId === listId);
    records.release(unused, listId && !isReopened ? [listId] : []);
  }

  async function evict(loader: Loader<unknown>): Promise<void> {
    const recordRefs = loader.recordRefs();
    loader.close();
    loaders.delete(loader.id);
    const states = useResourceStates.of(account);
    const remaining = {...states.getState()};
    delete remaining[loader.id];
    states.setState(remaining, true);
    while (workUnderWay().length > 0) {
      await Promise.all(workUnderWay());
    }
    release(recordRefs);
  }

  function evictIdle(): void {
    const idle = all().filter(({watchers}) => watchers.mounted === 0);
    [
      ...idle.filter(({isBulky}) => isBulky).slice(0, -IDLE_KEPT.bulky),
      ...idle.filter(({isBulky}) => !isBulky).slice(0, -IDLE_KEPT.small),
    ].forEach(evict);
  }

  const stopListening = onResume(account.app, () =>
    refreshInBackground(isMounted),
  );
  const timer = setInterval(() => {
    if (useDevice.of(account.app).getState().isForeground) {
      refreshInBackground(isDueOnTimer);
    }
  }, BACKGROUND_REFRESH_MS);
  onEnd(account, () => {
    stopListening();
    clearInterval(timer);
    all().forEach(loader => loader.close());
  });

  return {loaders, evictIdle};
});

export function loaderOf<Key, Data>(
  account: Account,
  resource: Resource<Key, Data>,
  key: NoInfer<Key>,
): Loader<Data> {
  const {loaders} = registryOf(account);
  const id = idOf(resource, key);
  const loader = loaders.get(id) ?? createLoader(account, resource, key);
  loaders.delete(id);
  loaders.set(id, loader);
  if (account.signal.aborted) {
    loader.close();
  }
  return loader as Loader<Data>;
}

/** Loads the data and keeps it in memory and current, until the returned function is called. */
export function watchResource<Key, Data>(
  account: Account,
  resource: Resource<Key, Data>,
  key: NoInfer<Key>,
  {isVisible = true} = {},
): () => void {
  const {watchers, load} = loaderOf(account, resource, key);
  const count = (step: number) => {
    watchers.mounted += step;
    watchers.visible += isVisible ? step : 0;
  };
  count(1);
  if (isVisible) {
    load('open');
  }
  return () => {
    count(-1);
    // A screen that only changed its visibility is watching again by then.
    Promise.resolve().then(registryOf(account).evictIdle);
  };
}
