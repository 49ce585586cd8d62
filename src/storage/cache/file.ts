import pLimit from 'p-limit';
import {toFailure} from '../../domain/failure';
import type {Database} from '../../native/database';
import {CACHE_FORMAT} from './format';
import {SCHEMA} from './table';

/** Runs work on the file, in its turn. Gives undefined if that fails, or the account has signed out. */
export type WithDatabase = <Result>(
  work: (database: Database) => Promise<Result>,
) => Promise<Result | undefined>;

export type CacheFile = ReturnType<typeof createCacheFile>;

/** By SQLite's own words for it, or an entry that isn't JSON. */
const isDamage = (error: unknown): boolean =>
  error instanceof SyntaxError ||
  /malformed|corrupt|not a database|no such (table|column)/i.test(
    toFailure(error).message,
  );

/** The SQLite file behind a cache. It is erased if it is damaged, or holds another account's data. */
export function createCacheFile(database: Database) {
  const inTurn = pLimit(1);
  // If even erasing fails, the owner check still keeps other accounts out.
  const erase = () =>
    database.erase().then(
      () => true,
      () => false,
    );

  async function claimFor(owner: string): Promise<void> {
    await database.transact(SCHEMA);
    const [row] = await database.query('SELECT name FROM owner');
    if (row?.name === owner) {
      return;
    }
    if (row) {
      await database.erase();
    }
    await database.transact([
      ...SCHEMA,
      ['INSERT INTO owner VALUES (?)', [owner]],
    ]);
  }

  function openFor(
    accountKey: string,
    signal: AbortSignal,
    onDamage: () => void,
  ): WithDatabase {
    let isClaimed = false;
    return work =>
      inTurn(async () => {
        if (signal.aborted) {
          return undefined;
        }
        try {
          if (!isClaimed) {
            await claimFor(`${CACHE_FORMAT} ${accountKey}`);
            isClaimed = true;
          }
          return await work(database);
        } catch (error) {
          // A full or locked disk is temporary, so only a damaged file is erased.
          if (isDamage(error)) {
            isClaimed = false;
            onDamage();
            await erase();
          }
          return undefined;
        }
      });
  }

  return {
    openFor,
    erase: () => inTurn(erase),
    whenIdle: () => inTurn(() => {}),
  };
}
