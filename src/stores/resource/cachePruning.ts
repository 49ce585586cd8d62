import {sleep} from '../../api/sleep';
import {followedIdsOf} from '../preferences/followsStore';
import {recordsOf} from '../records/recordStore';
import type {Account} from '../scope';

const AFTER_LAUNCH_MS = 20_000;
const EVERY_MS = 60 * 60_000;

/** Holds the cache to its cap, sparing My Work, followed projects and what is in memory. */
export async function keepCachePruned(
  account: Account,
  isInMemory: (resourceId: string) => boolean,
): Promise<void> {
  const {cache, signal} = account;
  for (let wait = AFTER_LAUNCH_MS; !signal.aborted; wait = EVERY_MS) {
    await sleep(wait, signal).catch(() => {});
    const followedIds = await followedIdsOf(account);
    await cache.prune(
      ({id, isPinned, wholeProjectId = ''}) =>
        isPinned || isInMemory(id) || followedIds.includes(wholeProjectId),
    );
    recordsOf(account).refillCache();
  }
}
