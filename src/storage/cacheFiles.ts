import {memoize} from '../domain/memo';
import type {Services} from '../native/services';
import {openCache} from './cache';
import {createCacheFile} from './cache/file';

/** Version 1.0.0's only file, so its successor is rebuilt in place. */
export const FIRST_CACHE_FILE = 'cache.sqlite';

// Files can't be listed, so each further one has a mark until it is erased.
const MARK = 'cacheFiles/';

export function unusedCacheFile(usedNames: string[]): string {
  let name = FIRST_CACHE_FILE;
  for (let number = 2; usedNames.includes(name); number += 1) {
    name = `cache-${number}.sqlite`;
  }
  return name;
}

/** One SQLite file for each signed-in account. Nothing here rejects. */
export function createCacheFiles({
  openDatabase,
  keyValueStore,
}: Pick<Services, 'openDatabase' | 'keyValueStore'>) {
  const fileNamed = memoize(name => createCacheFile(openDatabase(name)));

  async function erase(name: string): Promise<void> {
    if ((await fileNamed(name).erase()) && name !== FIRST_CACHE_FILE) {
      await keyValueStore.removeItem(MARK + name).catch(() => {});
    }
  }

  return {
    erase,

    open(name: string, accountKey: string, signal: AbortSignal) {
      const cache = openCache(fileNamed(name), accountKey, signal);
      if (name !== FIRST_CACHE_FILE) {
        // After any erasing under way, which would take the mark with it.
        cache
          .flushed()
          .then(() => keyValueStore.setItem(MARK + name, 'true'))
          .catch(() => {});
      }
      return cache;
    },

    /** Erases what a sign-out failed to. */
    async eraseUnused(isUsed: (name: string) => boolean): Promise<void> {
      const keys = await keyValueStore.getAllKeys().catch(() => []);
      const marked = keys
        .filter(key => key.startsWith(MARK))
        .map(key => key.slice(MARK.length));
      await Promise.all(
        [FIRST_CACHE_FILE, ...marked].filter(name => !isUsed(name)).map(erase),
      );
    },
  };
}
