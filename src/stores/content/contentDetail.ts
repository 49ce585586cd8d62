import {
  fetchContentSnapshot,
  type ContentSnapshot,
} from '../../api/github/content/detail';
import type {Reader} from '../../api/github/transport/reader';
import type {Detail} from '../../domain/content/detail';
import {toFailure} from '../../domain/failure';
import {dropFromMyWork} from '../myWork/corrections';
import {knownItemsOfContent} from '../projectItem/heldItems';
import {rereadItems} from '../projectItem/sync/reread';
import {recordsOf} from '../records/recordStore';
import {defineResource, loaderOf} from '../resource';
import type {Account} from '../scope';

export function fetchContent(
  account: Account,
  contentId: string,
  github: Reader = account.github,
): Promise<ContentSnapshot> {
  const known = recordsOf(account).contents.get(contentId);
  return fetchContentSnapshot(github, contentId, known?.kind);
}

/**
 * A write's reply, or the content read afresh if a read changed it meanwhile under
 * the reply's stamp. Stamps count whole seconds, so either may be the later.
 */
export async function replyOrNewer(
  account: Account,
  contentId: string,
  sending: Promise<ContentSnapshot>,
): Promise<ContentSnapshot> {
  const {contents} = recordsOf(account);
  const before = contents.get(contentId);
  const reply = await sending;
  const held = contents.get(contentId);
  return held !== before && held?.updatedAt === reply.content.updatedAt
    ? fetchContent(account, contentId).catch(() => reply)
    : reply;
}

/** Body, author and rights, by content id. Loading it renews the row as well. */
export const contentDetail = defineResource<string, Detail>({
  name: 'contentDetail',
  holds: (_, contentId) => ({contentIds: [contentId]}),
  updatedAt: ({updatedAt}) => updatedAt,
  async fetch(contentId, {account, github, put}) {
    try {
      const {content, detail} = await fetchContent(account, contentId, github);
      put({contents: [content]});
      return detail;
    } catch (error) {
      if (toFailure(error).kind === 'notFound') {
        await dropFromMyWork(account, contentId);
        // Its items went with it or, if it was a draft, may now hold an issue.
        await rereadItems(
          account,
          await knownItemsOfContent(account, contentId),
        ).catch(() => {});
      }
      throw error;
    }
  },
});

/** Shows GitHub's answer on every screen, and caches it. */
export function storeContentSnapshot(
  account: Account,
  {content, detail}: ContentSnapshot,
): Promise<void> {
  recordsOf(account).put({contents: [content]});
  return loaderOf(account, contentDetail, content.id).update(() => detail);
}
