import {isLoopback} from '../../src/domain/address';
import {memoize} from '../../src/domain/memo';
import type {Database} from '../../src/native/database';
import type {Services} from '../../src/native/services';
import {FIRST_CACHE_FILE} from '../../src/storage/cacheFiles';
import {
  markedKeyValueStore as keyValueStore,
  openFileDatabase,
  openMemoryDatabase,
} from './database';

const SECRET_KEY = 'laneway-keychain';

export type Storage = Pick<
  Services,
  'secureStore' | 'keyValueStore' | 'openDatabase'
>;

interface StoredSession {
  webUrl: string;
  cacheFile?: string;
}

/**
 * Any page later served on this port can read what the browser stored. So a
 * real host's token stays in this tab's session storage, and its cache in memory.
 */
export function createStorage(): Storage & {erase(): Promise<void>} {
  const files: Database[] = [];
  const fileNamed = memoize(name => {
    const file = openFileDatabase(name);
    files.push(file);
    return file;
  });
  // A name never leaves it, as the real host's last writes may still be queued.
  const inMemory = new Map<string, Database>();
  const databaseNamed = (name: string) => inMemory.get(name) ?? fileNamed(name);

  function clear(): void {
    localStorage.removeItem(SECRET_KEY);
    sessionStorage.removeItem(SECRET_KEY);
  }

  async function moveToMemory({cacheFile = FIRST_CACHE_FILE}: StoredSession) {
    if (!inMemory.has(cacheFile)) {
      inMemory.set(cacheFile, openMemoryDatabase());
      // It fails while another tab has the file open.
      await fileNamed(cacheFile)
        .erase()
        .catch(() => {});
    }
  }

  async function write(secret: string): Promise<void> {
    const stored = JSON.parse(secret);
    // The secret of 1.0.0 is one session.
    const all: StoredSession[] = stored.sessions ?? [stored];
    const real = all.filter(({webUrl}) => !isLoopback(webUrl));
    const sessions = all.filter(session => !real.includes(session));
    clear();
    if (real.length === 0) {
      localStorage.setItem(SECRET_KEY, secret);
      return;
    }
    sessionStorage.setItem(SECRET_KEY, secret);
    if (sessions.length > 0) {
      localStorage.setItem(SECRET_KEY, JSON.stringify({...stored, sessions}));
    }
    await Promise.all(real.map(moveToMemory));
  }

  return {
    secureStore: {
      write,
      clear: async () => clear(),
      async read() {
        const secret =
          sessionStorage.getItem(SECRET_KEY) ??
          localStorage.getItem(SECRET_KEY);
        // Chooses the caches, and moves a token that 1.0.0 left in local storage.
        if (secret) {
          await write(secret);
        }
        return secret;
      },
    },
    openDatabase: name => ({
      query: (sql, params) => databaseNamed(name).query(sql, params),
      transact: statements => databaseNamed(name).transact(statements),
      erase: () => databaseNamed(name).erase(),
    }),
    keyValueStore,
    async erase() {
      clear();
      const keys = await keyValueStore.getAllKeys();
      await Promise.all([
        ...keys.map(key => keyValueStore.removeItem(key)),
        ...[...files, ...inMemory.values()].map(database => database.erase()),
      ]);
    },
  };
}
