import {defineAccountStore, type Account} from '../scope';
import type {Resource, ResourceState} from './types';

export const AT_REST = {isLoading: false, isRefreshing: false};
const NOT_LOADED: ResourceState<never> = {...AT_REST, isLoading: true};

type States = Record<string, ResourceState<unknown>>;

export const useResourceStates = defineAccountStore<States>(() => () => ({}));

export const idOf = <Key, Data>(
  {name}: Resource<Key, Data>,
  key: Key,
): string => `${name} ${JSON.stringify(key)}`;

export const stateIn = <Data>(states: States, id: string) =>
  (states[id] ?? NOT_LOADED) as ResourceState<Data>;

/** Tells of each load of the keys that ends without a failure, until the returned function is called. */
export function onLoaded<Key, Data>(
  account: Account,
  resource: Resource<Key, Data>,
  keys: readonly NoInfer<Key>[],
  listener: () => void,
): () => void {
  const ids = keys.map(key => idOf(resource, key));
  return useResourceStates.of(account).subscribe((states, before) => {
    const hasLoaded = (id: string) =>
      before[id]?.isLoading &&
      states[id]?.isLoading === false &&
      !states[id].failure;
    if (ids.some(hasLoaded)) {
      listener();
    }
  });
}
