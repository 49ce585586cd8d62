import {toFailure, type Failure, type Outcome} from '../domain/failure';
import {openUnsentText} from '../storage/unsentText';
import {defineAccountStore} from './scope';
import {useToasts} from './toastStore';

interface UnsentTextState {
  /** Show no field before this is true, or typing would hide what was kept. */
  isLoaded: boolean;
  whenLoaded: Promise<void>;
  /** Anything that JSON can hold, by a key of its writer's choosing. */
  values: Record<string, unknown>;
  /** Shows the value at once, and resolves when it is on the disk. */
  keep(key: string, value: unknown): Promise<Outcome>;
  discard(key: string): Promise<Outcome>;
}

/**
 * What someone typed and GitHub doesn't have yet. It outlives the cache and
 * signing out, and comes back only to the same account.
 */
export const useUnsentText = defineAccountStore<UnsentTextState>(
  account => (set, get) => {
    const {app} = account;
    const shelf = openUnsentText(app.services.keyValueStore, account.key);
    let isFailing = false;

    // Every keystroke writes, so a run of failures is reported once.
    function report(failure: Failure) {
      if (!isFailing) {
        useToasts.of(app).getState().showFailure(failure);
      }
    }

    async function load() {
      const {values, failure} = await shelf.readAll();
      set({
        isLoaded: true,
        values: {...Object.fromEntries(values), ...get().values},
      });
      if (failure) {
        report(failure);
      }
    }

    async function keep(key: string, value: unknown): Promise<Outcome> {
      const values = {...get().values, [key]: value};
      if (value === undefined) {
        delete values[key];
      }
      set({values});
      try {
        await shelf.write(key, value);
        isFailing = false;
        return {ok: true, value: undefined};
      } catch (error) {
        const failure = toFailure(error);
        report(failure);
        isFailing = true;
        return {ok: false, failure};
      }
    }

    return {
      isLoaded: false,
      whenLoaded: load(),
      values: {},
      keep,
      discard: key => keep(key, undefined),
    };
  },
);
