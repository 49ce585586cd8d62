import type {Resource} from './types';

export {restoreHoldings, type Holdings} from './holdings';
export {
  useResource,
  useResources,
  VisibilityContext,
  type LiveResource,
} from './hooks';
export {loaderOf, watchResource} from './registry';
export type {FetchContext, Resource, ResourceState} from './types';

export const defineResource = <Key, Data>(resource: Resource<Key, Data>) =>
  resource;
