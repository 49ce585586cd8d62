import {readSnapshot, type Snapshot} from '../../api/github/content/detail';
import type {Reader} from '../../api/github/transport/reader';
import type {Detail} from '../../domain/content/detail';
import {toFailure} from '../../domain/failure';
import {knownItemsHolding} from '../items/heldItems';
import {recordsOf} from '../records/recordStore';
import {defineResource, loaderOf} from '../resource';
import type {Account} from '../scope';
import {rereadItems} from '../sync/reread';

export function readPresent(
  account: Account,
  contentId: string,
  github: Reader = account.github,
): Promise<Snapshot> {
  const known = recordsOf(account).contents.get(contentId);
  return readSnapshot(github, contentId, known?.kind);
}

/** Body, author and rights, by content id. Loading it renews the row as well. */
export const contentDetail = defineResource<string, Detail>({
  name: 'contentDetail',
  holds: (_, contentId) => ({contentIds: [contentId]}),
  async fetch(contentId, {account, github, put}) {
    try {
      const {content, detail} = await readPresent(account, contentId, github);
      put({contents: [content]});
      return detail;
    } catch (error) {
      if (toFailure(error).kind === 'notFound') {
        // Its items went with it or, if it was a draft, may now hold an issue.
        await rereadItems(
          account,
          await knownItemsHolding(account, contentId),
        ).catch(() => {});
      }
      throw error;
    }
  },
});

/** Shows GitHub's word on every screen, and caches it. */
export function acceptSnapshot(
  account: Account,
  {content, detail}: Snapshot,
): Promise<void> {
  recordsOf(account).put({contents: [content]});
  return loaderOf(account, contentDetail, content.id).update(() => detail);
}
