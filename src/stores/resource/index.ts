import type {Resource} from './types';

export {restoreRecords} from './recordRefs';
export {
  useHeldState,
  usePages,
  usePrefetch,
  useResource,
  useResources,
  useWithCompanion,
  VisibilityContext,
  type LiveResource,
} from './hooks';
export {loaderOf, prefillResource, watchResource} from './registry';
export {rowsInView, useRowInView, watchRow} from './rowsInView';
export {idOf, onLoaded} from './stateStore';
export type {FetchContext, ResourceState} from './types';

export const defineResource = <Key, Data>(resource: Resource<Key, Data>) =>
  resource;
