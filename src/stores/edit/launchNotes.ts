import {forAccount} from '../../storage/preferences';
import {withRetries} from '../../storage/retrying';
import {
  openVersionedStore,
  type StoreFormat,
} from '../../storage/versionedStore';
import {perScope, type Account} from '../scope';

/** Notes on work under way, for the next launch to find. They are kept outside the cache, which may be rebuilt. */
export const defineLaunchNotes = <Note extends object>(
  format: StoreFormat<Note>,
) =>
  perScope(({app, key: accountKey}: Account) => {
    const store = withRetries(
      openVersionedStore(
        app.services.keyValueStore,
        forAccount(accountKey, format),
      ),
      app.signal,
    );
    const keys = new WeakMap<object, string>();
    let count = 0;

    return {
      /** What earlier launches left, oldest first. Each note is its own `work`. */
      left: store.readAll().then(({values}) =>
        [...values]
          .sort(([one], [other]) => (one < other ? -1 : 1))
          .map(([key, note]) => {
            keys.set(note, key);
            return note;
          }),
      ),

      /** Stores or removes the note on some work. Resolves when that is on the disk. */
      async note(work: object, note: Note | undefined): Promise<void> {
        const key = keys.get(work) ?? (note && `${Date.now()}-${(count += 1)}`);
        if (key) {
          keys.set(work, key);
          // A full disk is no reason to stop the work.
          await store.write(key, note).catch(() => {});
        }
      },
    };
  });
