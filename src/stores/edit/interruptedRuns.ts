import * as v from 'valibot';
import {without} from '../../domain/lists';
import {defineAccountStore} from '../scope';
import {defineLaunchNotes} from './launchNotes';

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

/** How far a bulk run has come. It is stored before each request. */
export type RunNote = v.InferOutput<typeof RunNoteSchema>;

export const runNotesOf = defineLaunchNotes({
  name: 'bulkRun',
  schema: RunNoteSchema,
});

interface InterruptedRunsState {
  /** The runs that were under way when the app last closed, until each is dismissed. */
  interrupted: RunNote[];
  dismiss(note: RunNote): void;
}

export const useInterruptedRuns = defineAccountStore<InterruptedRunsState>(
  account => (set, get) => {
    const notes = runNotesOf(account);
    notes.left.then(interrupted => set({interrupted}));
    return {
      interrupted: [],
      dismiss(note) {
        set({interrupted: without(get().interrupted, note)});
        notes.note(note, undefined);
      },
    };
  },
);
