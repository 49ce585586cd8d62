import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {useAccount} from '../scope';
import {loaderOf, watchResource} from './registry';
import {AT_REST, idOf, stateIn, useResourceStates} from './stateStore';
import type {LoadReason, Resource, ResourceState} from './types';

/** Whether the surrounding screen is the one in view. The navigators provide it. */
export const VisibilityContext = createContext(true);

export interface LiveResource<Data> extends ResourceState<Data> {
  refresh(): void;
}

/** Several keys of one resource, each loading by itself. Keys are compared by value. */
export function useResources<Key, Data>(
  resource: Resource<Key, Data>,
  givenKeys: readonly NoInfer<Key>[],
): {states: ResourceState<Data>[]; refresh(): void} {
  const account = useAccount();
  const isVisible = useContext(VisibilityContext);
  const keysText = JSON.stringify(givenKeys);
  const keys = useMemo(() => JSON.parse(keysText) as Key[], [keysText]);

  useEffect(() => {
    const stops = keys.map(key =>
      watchResource(account, resource, key, {isVisible}),
    );
    return () => stops.forEach(stop => stop());
  }, [account, resource, keys, isVisible]);

  const states = useResourceStates(
    useShallow(all => keys.map(key => stateIn<Data>(all, idOf(resource, key)))),
  );
  const refresh = useCallback(
    () => keys.forEach(key => loaderOf(account, resource, key).load('pull')),
    [account, resource, keys],
  );
  return {states, refresh};
}

/** Loads keys whenever the screen comes into view, but not on the timer. Keep `keys` stable. Gives their `refresh`. */
export function usePrefetch<Key, Data>(
  resource: Resource<Key, Data>,
  keys: readonly NoInfer<Key>[],
): () => void {
  const account = useAccount();
  const isVisible = useContext(VisibilityContext);
  const loadAll = useCallback(
    (reason: LoadReason) =>
      keys.forEach(key => loaderOf(account, resource, key).load(reason)),
    [account, resource, keys],
  );

  useEffect(() => {
    const stops = keys.map(key =>
      watchResource(account, resource, key, {isVisible: false}),
    );
    if (isVisible) {
      loadAll('open');
    }
    return () => stops.forEach(stop => stop());
  }, [account, resource, keys, isVisible, loadAll]);

  return useCallback(() => loadAll('pull'), [loadAll]);
}

/** The cache at once, then GitHub's answer. An undefined key loads nothing. */
export function useResource<Key, Data>(
  resource: Resource<Key, Data>,
  key: NoInfer<Key> | undefined,
): LiveResource<Data> {
  const {states, refresh} = useResources(
    resource,
    key === undefined ? [] : [key],
  );
  const state = states[0] ?? AT_REST;
  return useMemo(() => ({...state, refresh}), [state, refresh]);
}

/** A screen's resource, whose pull and Retry also reach a second one that it can do without. */
export function useWithCompanion<Data>(
  main: LiveResource<Data>,
  {failure, refresh: refreshCompanion}: LiveResource<unknown>,
): LiveResource<Data> {
  const {data, refresh} = main;
  return {
    ...main,
    failure:
      main.failure ??
      (data && failure?.kind !== 'offline' ? failure : undefined),
    refresh: useCallback(() => {
      refresh();
      refreshCompanion();
    }, [refresh, refreshCompanion]),
  };
}

/** What is in memory, without loading anything. */
export const useHeldState = <Key, Data>(
  resource: Resource<Key, Data>,
  key: NoInfer<Key>,
) => useResourceStates(all => stateIn<Data>(all, idOf(resource, key)));

/** The pages of a list that were asked for so far. Another key starts again from the first. */
export function usePages<
  Key extends {after?: string},
  Page extends {next?: string},
>(resource: Resource<Key, Page>, key: NoInfer<Key> | undefined) {
  const list = JSON.stringify(key);
  const [reached, setReached] = useState({list, cursors: [] as string[]});
  const cursors = reached.list === list ? reached.cursors : [];
  const {states: pages, refresh} = useResources(
    resource,
    key ? [key, ...cursors.map(after => ({...key, after}))] : [],
  );
  const next = pages.at(-1)?.data?.next;

  function loadMore(): void {
    if (next) {
      setReached({list, cursors: [...cursors, next]});
    }
  }

  return {pages, refresh, loadMore};
}
