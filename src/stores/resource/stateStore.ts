import {defineAccountStore} from '../scope';
import type {Resource, ResourceState} from './types';

const NOT_LOADED: ResourceState<never> = {
  isLoading: true,
  isRefreshing: false,
};

type States = Record<string, ResourceState<unknown>>;

export const useResourceStates = defineAccountStore<States>(() => () => ({}));

export const idOf = <Key, Data>(
  {name}: Resource<Key, Data>,
  key: Key,
): string => `${name} ${JSON.stringify(key)}`;

export const stateIn = <Data>(states: States, id: string) =>
  (states[id] ?? NOT_LOADED) as ResourceState<Data>;
