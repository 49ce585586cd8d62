import {recordsOf} from '../records/recordStore';
import {onEnd, perScope, type Account} from '../scope';
import {refreshInBackground} from './backgroundRefresh';
import {keepCachePruned} from './cachePruning';
import {createLoader, type Loader} from './loader';
import {recordIdsIn, type RecordRefs} from './recordRefs';
import {restoreProcessing} from './savedProcessing';
import {saveState} from './savedState';
import {idOf, useResourceStates} from './stateStore';
import type {LoaderPeers, Resource} from './types';

/** How many unused loaders stay in memory, so that going back is quick. */
const IDLE_KEPT = {bulky: 2, small: 60};

/** An account's loaders: refreshes the ones in use, and frees the ones long unused. */
const registryOf = perScope((account: Account) => {
  // Least recently used first.
  const loaders = new Map<string, Loader<unknown>>();
  const all = () => [...loaders.values()];

  const readsUnderWay = () =>
    all().flatMap(loader => loader.readUnderWay() ?? []);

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
    while (readsUnderWay().length > 0) {
      await Promise.all(readsUnderWay());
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

  restoreProcessing(account);
  refreshInBackground(account, all);
  keepCachePruned(account, id => loaders.has(id));
  onEnd(account, () => all().forEach(loader => loader.close()));

  const visibleOf = (name: string) =>
    all().filter(loader => loader.name === name && loader.watchers.visible > 0);
  const peers: LoaderPeers = {
    release,
    visibleKeysOf: name => visibleOf(name).map(({key}) => key),
    whenRestored: name =>
      Promise.all(visibleOf(name).map(loader => loader.whenRestored())),
  };

  return {loaders, peers, evictIdle};
});

export function loaderOf<Key, Data>(
  account: Account,
  resource: Resource<Key, Data>,
  key: NoInfer<Key>,
): Loader<Data> {
  const {loaders, peers} = registryOf(account);
  const id = idOf(resource, key);
  const loader = loaders.get(id) ?? createLoader(account, resource, key, peers);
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

/**
 * Saves data that was read ahead of need, by a request made at `askedAt` in
 * monotonic time. It takes no memory until its key is opened.
 */
export function prefillResource<Key, Data>(
  account: Account,
  resource: Resource<Key, Data>,
  key: NoInfer<Key>,
  data: NoInfer<Data>,
  askedAt: number,
): void {
  const loader = registryOf(account).loaders.get(idOf(resource, key));
  if (loader) {
    loader.prefill(data, askedAt);
  } else {
    saveState(account, resource, key, {data, fetchedAt: Date.now()});
  }
}
