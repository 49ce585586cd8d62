import {isRecent} from '../../domain/clock';
import type {Cache} from '../../storage/cache';

const CACHE_ID = 'removedItems';

/** The ids of items deleted so lately that GitHub's lists may still show them. They outlast a relaunch. */
export function openRemovedItems(cache: Cache, keptMs: number) {
  const removedAt = new Map<string, number>();
  const has = (id: string) => isRecent(removedAt.get(id), keptMs);
  const whenLoaded = cache.read('resource', [CACHE_ID]).then(([saved]) => {
    const earlier = (saved?.data ?? []) as [id: string, time: number][];
    earlier.forEach(([id, time]) => removedAt.set(id, time));
  });

  async function save() {
    await whenLoaded;
    const data = [...removedAt].filter(([id]) => has(id));
    cache.write('resource', {id: CACHE_ID, data});
  }

  return {
    has,
    add(id: string): void {
      removedAt.set(id, Date.now());
      save();
    },
    delete(id: string): void {
      if (removedAt.delete(id)) {
        save();
      }
    },
  };
}
