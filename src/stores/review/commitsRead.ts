import * as v from 'valibot';
import {defineAccountPreference} from '../preferences/preference';
import type {Account} from '../scope';

/** By pull request, the commit whose diff was last on screen. */
export const useCommitsRead = defineAccountPreference({
  name: 'commitsRead',
  schema: v.string(),
});

/** Nothing if the diff was never opened on this device. */
export const useCommitRead = (pullRequestId: string): string | undefined =>
  useCommitsRead(state => state.values[pullRequestId]);

export function noteCommitRead(
  account: Account,
  pullRequestId: string,
  commit: string,
): void {
  const {values, save} = useCommitsRead.of(account).getState();
  if (values[pullRequestId] !== commit) {
    save(pullRequestId, commit);
  }
}
