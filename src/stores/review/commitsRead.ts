import * as v from 'valibot';
import {defineAccountPreference} from '../preferences/preference';
import type {Account} from '../scope';

export const MAX_COMMITS_READ = 300;

/** By pull request, the commit whose diff was last on screen. */
export const useCommitsRead = defineAccountPreference({
  name: 'commitsRead',
  schema: v.object({commit: v.string(), readAt: v.number()}),
});

/** Nothing if the diff was never opened on this device. */
export const useCommitRead = (pullRequestId: string): string | undefined =>
  useCommitsRead(state => state.values[pullRequestId]?.commit);

/** Makes room by forgetting the pull requests that were read longest ago. */
export async function noteCommitRead(
  account: Account,
  pullRequestId: string,
  commit: string,
): Promise<void> {
  const {values, save} = useCommitsRead.of(account).getState();
  const oldest = Object.entries(values)
    .filter(([id]) => id !== pullRequestId)
    .sort(([, a], [, b]) => b.readAt - a.readAt)
    .slice(MAX_COMMITS_READ - 1);
  await save(pullRequestId, {commit, readAt: Date.now()});
  await Promise.all(oldest.map(([id]) => save(id, undefined)));
}
