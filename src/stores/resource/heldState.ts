import type {Account} from '../scope';
import {restoreRecords, type RecordRefs} from './recordRefs';
import {readSavedState, saveState} from './savedState';
import {AT_REST, idOf, stateIn, useResourceStates} from './stateStore';
import type {LoaderPeers, Resource, ResourceState} from './types';

/** The state of one key of a resource, in memory and in the cache. */
export function createHeldState<Key, Data>(
  account: Account,
  resource: Resource<Key, Data>,
  key: Key,
  peers: LoaderPeers,
) {
  type Changes = Partial<ResourceState<Data>>;
  const {isCached = true, isCachedOnce} = resource;
  const id = idOf(resource, key);
  const states = useResourceStates.of(account);
  let isClosed = false;

  const state = () => stateIn<Data>(states.getState(), id);
  const recordRefs = ({data}: Changes = state()): RecordRefs =>
    (data !== undefined && resource.holds?.(data, key)) || {};

  function show(changes: Changes): void {
    if (!isClosed) {
      states.setState({[id]: {...state(), ...changes}});
    }
  }

  return {
    state,
    recordRefs,
    show,
    isClosed: () => isClosed,

    /** Shows the data and caches it. */
    store(data: Data, changes: Changes = {}): void {
      const next = {fetchedAt: Date.now(), ...state(), ...changes, data};
      const isWholeAndNew = !next.isPartial && data !== state().data;
      show(next);
      if (isCached && (isWholeAndNew || !isCachedOnce)) {
        saveState(account, resource, key, next);
      }
    },

    /** Shows what the cache has, once the first of its records are in memory. */
    async restore(): Promise<void> {
      const saved = isCached && (await readSavedState(account, resource, key));
      if (saved) {
        await restoreRecords(account, recordRefs(saved), () => show(saved));
      }
    },

    forget(): void {
      const held = recordRefs();
      states.setState({[id]: AT_REST});
      account.cache.remove('resource', id);
      if (held.wholeProjectId) {
        peers.release(held);
        account.cache.removeItemsOf(held.wholeProjectId);
      }
    },

    close(): void {
      isClosed = true;
    },
  };
}
