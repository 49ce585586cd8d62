import {fetchStatusUpdates} from '../../api/github/statusUpdate/updates';
import {lastOfEach} from '../../domain/lists';
import type {StatusUpdate} from '../../domain/statusUpdate';
import {defineResource, loaderOf} from '../resource';
import type {Account} from '../scope';
import {markArrivedUpdate} from './unsentUpdates';

export interface StatusUpdates {
  /** Newest first. */
  updates: StatusUpdate[];
  /** The host is an Enterprise Server without them. */
  isUnsupported: boolean;
}

/** By project id. */
export const statusUpdates = defineResource<string, StatusUpdates>({
  name: 'statusUpdates',

  async fetch(projectId, {account, github}) {
    const updates = await fetchStatusUpdates(github, projectId);
    const data = {updates: updates ?? [], isUnsupported: !updates};
    await markArrivedUpdate(account, projectId, data.updates);
    return data;
  },
});

export const showUpdate = (
  account: Account,
  projectId: string,
  update: StatusUpdate,
) =>
  loaderOf(account, statusUpdates, projectId).updatePart('updates', updates =>
    updates.some(({id}) => id === update.id)
      ? lastOfEach([...updates, update], ({id}) => id)
      : [update, ...updates],
  );

export const dropUpdate = (
  account: Account,
  projectId: string,
  updateId: string,
) =>
  loaderOf(account, statusUpdates, projectId).updatePart('updates', updates =>
    updates.filter(({id}) => id !== updateId),
  );
