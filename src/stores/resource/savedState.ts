import {Failure} from '../../domain/failure';
import {recordsOf} from '../records/recordStore';
import type {Account} from '../scope';
import {idOf} from './stateStore';
import type {Resource, ResourceState} from './types';

/** The part of a resource's state that outlasts a relaunch. */
type SavedState<Data> = {data: Data} & Pick<
  ResourceState<Data>,
  'fetchedAt' | 'isPartial' | 'notice'
>;

export function saveState<Key, Data>(
  account: Account,
  resource: Resource<Key, Data>,
  key: Key,
  {data, fetchedAt, isPartial, notice}: SavedState<Data>,
): void {
  recordsOf(account).refillCache();
  account.cache.write('resource', {
    id: idOf(resource, key),
    holds: resource.holds?.(data, key),
    updatedAt: resource.updatedAt?.(data),
    isPinned: resource.isPinned,
    data,
    fetchedAt,
    isPartial,
    notice: notice && {
      kind: notice.kind,
      message: notice.message,
      facts: notice.facts,
    },
  });
}

export async function readSavedState<Key, Data>(
  {cache}: Account,
  resource: Resource<Key, Data>,
  key: Key,
): Promise<SavedState<Data> | undefined> {
  const [saved] = await cache.read('resource', [idOf(resource, key)]);
  if (!saved) {
    return undefined;
  }
  const {data, fetchedAt, isPartial, notice} = saved;
  return {
    data: data as Data,
    fetchedAt,
    isPartial,
    notice: notice && new Failure(notice.kind, notice.message, notice.facts),
  };
}
