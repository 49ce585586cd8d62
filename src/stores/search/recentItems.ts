import type {Content} from '../../domain/content';
import {union} from '../../domain/lists';
import type {Account} from '../scope';

const CACHE_ID = 'recents';
const MAX_KEPT = 20;

async function recentIds({cache}: Account): Promise<readonly string[]> {
  const [saved] = await cache.read('resource', [CACHE_ID]);
  return saved?.holds?.contentIds ?? [];
}

export async function noteRecent(account: Account, contentId: string) {
  const contentIds = union([contentId], await recentIds(account));
  account.cache.write('resource', {
    id: CACHE_ID,
    data: null,
    holds: {contentIds: contentIds.slice(0, MAX_KEPT)},
    isPinned: true,
  });
}

/** The items last opened, newest first. */
export async function recentItems(account: Account): Promise<Content[]> {
  const ids = await recentIds(account);
  const contents = await account.cache.read('content', ids);
  return contents.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}
