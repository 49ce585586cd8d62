import {readsAlike, type Conversation} from '../../domain/conversation';
import {fullThreads} from '../../domain/conversation/threads';
import {arrivalOf, DraftComment} from '../../domain/review/draftComment';
import {unchanged} from '../../storage/format';
import type {Account} from '../scope';
import {defineUnsent, useUnsentList} from '../unsentKind';
import {unsentTextOf} from '../unsentTextStore';

/** By "pull request id/number", so that they list in the order of writing. */
export const draftComments = defineUnsent({
  name: 'lineComment',
  schema: DraftComment,
  migrations: {2: unchanged},
});

export interface KeptDraft {
  id: string;
  value: DraftComment;
}

export const draftsOn = (
  account: Account,
  pullRequestId: string,
): KeptDraft[] => draftComments.list(account, `${pullRequestId}/`);

export const useDrafts = (pullRequestId: string): KeptDraft[] =>
  useUnsentList(draftComments, `${pullRequestId}/`);

export const isInReview = ({value}: KeptDraft) =>
  value.isAdded && value.text.trim() !== '';

export function newDraftId(account: Account, pullRequestId: string): string {
  let number = Date.now();
  while (draftComments.at(account, `${pullRequestId}/${number}`).get()) {
    number += 1;
  }
  return `${pullRequestId}/${number}`;
}

/** Forgets the drafts that GitHub turns out to hold, word for word. */
export async function dropArrivedDrafts(
  account: Account,
  pullRequestId: string,
  read: Pick<Conversation, 'threads' | 'comments'>,
): Promise<void> {
  await unsentTextOf(account).whenLoaded;
  const threads = fullThreads(read);
  await Promise.all(
    draftsOn(account, pullRequestId)
      .filter(({value}) => {
        const arrived = arrivalOf(value, threads);
        return arrived && readsAlike(arrived.body, value.text);
      })
      .map(({id}) => draftComments.at(account, id).discard()),
  );
}
