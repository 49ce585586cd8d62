import {chunksOf} from '../../domain/lists';
import type {Database} from '../../native/database';
import type {WithDatabase} from './file';
import type {Cached, Change, Kind} from './format';
import {storeChanges} from './table';

const ROWS_PER_TRANSACTION = 400;
const SAVE_AGAIN_MS = 5_000;

const keyOf = (kind: Kind, id: string) => `${kind} ${id}`;

/** Stores changes in order, in the background. What fails is tried again, with everything after it. */
export function createWriteQueue(
  withDatabase: WithDatabase,
  signal: AbortSignal,
) {
  const unsaved = new Map<string, Change>();
  let isSaveQueued = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  async function save(database: Database): Promise<true> {
    while (unsaved.size > 0 && !signal.aborted) {
      for (const chunk of chunksOf([...unsaved], ROWS_PER_TRANSACTION)) {
        if (!signal.aborted) {
          await storeChanges(
            database,
            chunk.map(([, change]) => change),
          );
          chunk
            .filter(([key, change]) => unsaved.get(key) === change)
            .forEach(([key]) => unsaved.delete(key));
        }
      }
    }
    isSaveQueued = false;
    return true;
  }

  async function queueSave(): Promise<void> {
    if (isSaveQueued) {
      return;
    }
    isSaveQueued = true;
    clearTimeout(retryTimer);
    if (!(await withDatabase(save)) && !signal.aborted) {
      isSaveQueued = false;
      retryTimer = setTimeout(queueSave, SAVE_AGAIN_MS);
    }
  }

  return {
    add(change: Change): void {
      const key = keyOf(change.kind, change.id);
      // Moved to the end, so that a list is never stored ahead of what it names.
      unsaved.delete(key);
      unsaved.set(key, change);
      queueSave();
    },

    /** What the file has for the ids, with the changes that haven't reached it yet. */
    withUnsaved<K extends Kind, Stored extends {id: string}>(
      kind: K,
      ids: readonly string[],
      stored: Stored[],
    ): (Stored | Cached[K])[] {
      const valueOf = (id: string) =>
        unsaved.get(keyOf(kind, id))?.value as Cached[K] | undefined;
      return unsaved.size === 0
        ? stored
        : [
            ...stored.filter(({id}) => !unsaved.has(keyOf(kind, id))),
            ...ids.map(valueOf).filter(value => value !== undefined),
          ];
    },
  };
}
