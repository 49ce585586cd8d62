import {defineAccountStore} from '../scope';

const CACHE_ID = 'bulkRuns';

/** How far a bulk run has come. It is stored before each request. */
export interface RunNote {
  projectTitles: string[];
  /** Such as "5 of 12 updated". */
  summary: string;
  detail?: string;
  /** `wasSent` marks those in the request that was under way. */
  unfinished: {id: string; title: string; wasSent: boolean}[];
}

interface InterruptedRunsState {
  /** The runs that were under way when the app last closed, until each is dismissed. */
  interrupted: RunNote[];
  /** Stores a run's note, or removes it. Resolves when that is on the disk. */
  note(run: object, note: RunNote | undefined): Promise<void>;
  dismiss(note: RunNote): void;
}

export const useInterruptedRuns = defineAccountStore<InterruptedRunsState>(
  ({cache}) =>
    (set, get) => {
      const underWay = new Map<object, RunNote>();
      const whenLoaded = cache
        .read('resource', [CACHE_ID])
        .then(([saved]) =>
          set({interrupted: (saved?.data ?? []) as RunNote[]}),
        );

      async function save() {
        await whenLoaded;
        const data = [...get().interrupted, ...underWay.values()];
        cache.write('resource', {id: CACHE_ID, data});
        await cache.flushed();
      }

      return {
        interrupted: [],

        note(run, note) {
          if (note) {
            underWay.set(run, note);
          } else {
            underWay.delete(run);
          }
          return save();
        },

        dismiss(note) {
          set({interrupted: get().interrupted.filter(other => other !== note)});
          save();
        },
      };
    },
);
