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

const changeUpdates = (
  account: Account,
  projectId: string,
  change: (updates: StatusUpdate[]) => StatusUpdate[],
) =>
  loaderOf(account, statusUpdates, projectId).update(data => ({
    ...data,
    updates: change(data.updates),
  }));

export const showUpdate = (
  account: Account,
  projectId: string,
  update: StatusUpdate,
) =>
  changeUpdates(account, projectId, updates =>
    updates.some(({id}) => id === update.id)
      ? lastOfEach([...updates, update], ({id}) => id)
      : [update, ...updates],
  );

export const dropUpdate = (
  account: Account,
  projectId: string,
  updateId: string,
) =>
  changeUpdates(account, projectId, updates =>
    updates.filter(({id}) => id !== updateId),
  );
