import type {Resource} from './types';

export {restoreRecords} from './recordRefs';
export {
  usePages,
  useResource,
  useResources,
  VisibilityContext,
  type LiveResource,
} from './hooks';
export {loaderOf, watchResource} from './registry';
export type {FetchContext, ResourceState} from './types';

export const defineResource = <Key, Data>(resource: Resource<Key, Data>) =>
  resource;
