import {isLoopback} from '../../src/domain/address';
import type {Services} from '../../src/native/services';
import {fileDatabase, memoryDatabase} from './database';

const SECRET_KEY = 'laneway-keychain';

function isForLoopbackOnly(secret: string): boolean {
  const hosts = [...secret.matchAll(/"webUrl":"([^"]*)"/g)];
  return hosts.length > 0 && hosts.every(([, url = '']) => isLoopback(url));
}

/**
 * Any page later served on this port can read what the browser stored. So a
 * real host's token stays in this tab's session storage, and its cache in memory.
 */
export function createStorage(): Pick<Services, 'secureStore' | 'database'> {
  // It never changes back, as the real host's last writes may still be queued.
  let cache = fileDatabase;

  function clear(): void {
    localStorage.removeItem(SECRET_KEY);
    sessionStorage.removeItem(SECRET_KEY);
  }

  async function write(secret: string): Promise<void> {
    clear();
    if (isForLoopbackOnly(secret)) {
      localStorage.setItem(SECRET_KEY, secret);
      return;
    }
    sessionStorage.setItem(SECRET_KEY, secret);
    if (cache === fileDatabase) {
      cache = memoryDatabase;
      // It fails while another tab has the file open.
      await fileDatabase.erase().catch(() => {});
    }
  }

  return {
    secureStore: {
      write,
      clear: async () => clear(),
      async read() {
        const secret =
          sessionStorage.getItem(SECRET_KEY) ??
          localStorage.getItem(SECRET_KEY);
        // Chooses the cache, and moves a token that 1.0.0 left in local storage.
        if (secret) {
          await write(secret);
        }
        return secret;
      },
    },
    database: {
      query: (sql, params) => cache.query(sql, params),
      transact: statements => cache.transact(statements),
      erase: () => cache.erase(),
    },
  };
}
