import * as v from 'valibot';
import {fetchMergeMessage} from '../../api/github/merge/status';
import type {Content} from '../../domain/content';
import {
  takesMessage,
  type CommitMessage,
  type MergeMethod,
  type MergeStatus,
} from '../../domain/merge';
import {defineResource, useResource} from '../resource';
import {useAccount, type Account} from '../scope';
import {defineUnsent, useUnsent} from '../unsentKind';

/** GitHub composes it from the title and the commits, so they are part of the key. */
const proposedMessage = defineResource<
  {id: string; method: MergeMethod; title: string; commit: string},
  CommitMessage
>({
  name: 'proposedMergeMessage',
  isCached: false,
  fetch: ({id, method}, {github}) => fetchMergeMessage(github, id, method),
});

export const unsentMessages = defineUnsent({
  name: 'mergeMessage',
  schema: v.partial(v.object({title: v.string(), body: v.string()})),
});

const slotId = (id: string, method: MergeMethod) => `${id}/${method}`;

export const discardMessage = (
  account: Account,
  id: string,
  method: MergeMethod,
) => unsentMessages.at(account, slotId(id, method)).discard();

/** GitHub's proposal, under what the person has typed. No message where the method takes none. */
export function useCommitMessage(
  {id, title}: Content,
  merge: MergeStatus,
  method: MergeMethod,
) {
  const slot = unsentMessages.at(useAccount(), slotId(id, method));
  const typed = useUnsent(unsentMessages, slotId(id, method));
  const isNeeded = takesMessage(merge, method);
  const {data, failure, refresh} = useResource(
    proposedMessage,
    isNeeded ? {id, method, title, commit: merge.headCommit} : undefined,
  );
  return {
    message: data && {...data, ...typed},
    isMissing: isNeeded && !data,
    failure,
    refresh,
    change: (part: Partial<CommitMessage>) =>
      slot.keep({...slot.get(), ...part}),
  };
}
