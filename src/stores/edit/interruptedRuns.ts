import * as v from 'valibot';
import {forAccount} from '../../storage/preferences';
import {withRetries} from '../../storage/retrying';
import {openVersionedStore} from '../../storage/versionedStore';
import {defineAccountStore} from '../scope';

const RunNoteSchema = v.object({
  projectTitles: v.array(v.string()),
  /** Such as "5 of 12 updated". */
  summary: v.string(),
  detail: v.optional(v.string()),
  /** `wasSent` marks those in the request that was under way. */
  unfinished: v.array(
    v.object({id: v.string(), title: v.string(), wasSent: v.boolean()}),
  ),
});

/** How far a bulk run has come. It is stored before each request, outside the cache, which may be rebuilt. */
export type RunNote = v.InferOutput<typeof RunNoteSchema>;

interface InterruptedRunsState {
  /** The runs that were under way when the app last closed, until each is dismissed. */
  interrupted: RunNote[];
  /** Stores a run's note, or removes it. Resolves when that is on the disk. */
  note(run: object, note: RunNote | undefined): Promise<void>;
  dismiss(note: RunNote): void;
}

export const useInterruptedRuns = defineAccountStore<InterruptedRunsState>(
  ({app, key: accountKey}) =>
    (set, get) => {
      const format = forAccount(accountKey, {
        name: 'bulkRun',
        schema: RunNoteSchema,
      });
      const store = withRetries(
        openVersionedStore(app.services.keyValueStore, format),
        app.signal,
      );
      /** Where each run under way, and each interrupted run's note, is stored. */
      const keys = new WeakMap<object, string>();
      let runCount = 0;

      store.readAll().then(({values}) => {
        values.forEach((stored, key) => keys.set(stored, key));
        set({interrupted: [...values.values()]});
      });

      return {
        interrupted: [],

        note(run, note) {
          const key = keys.get(run) ?? `${Date.now()}-${(runCount += 1)}`;
          keys.set(run, key);
          // A full disk is no reason to stop the run.
          return store.write(key, note).catch(() => {});
        },

        dismiss(note) {
          set({interrupted: get().interrupted.filter(other => other !== note)});
          get().note(note, undefined);
        },
      };
    },
);
