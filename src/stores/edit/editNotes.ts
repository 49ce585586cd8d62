import * as v from 'valibot';
import {ExpectationSchema} from '../../domain/edit/expectation';
import {recordsOf} from '../records/recordStore';
import type {Account} from '../scope';
import {defineLaunchNotes} from './launchNotes';
import type {Step} from './step';

const EditNoteSchema = v.object({
  target: v.object({
    id: v.string(),
    aspect: v.string(),
    sharedValue: v.optional(v.string()),
  }),
  title: v.optional(v.string()),
  expected: v.optional(ExpectationSchema),
  /** The person was told that it is unconfirmed. Otherwise it was still pending. */
  wasReported: v.boolean(),
});

/** A step that has no verdict yet. */
export type EditNote = v.InferOutput<typeof EditNoteSchema>;

export const editNotesOf = defineLaunchNotes({
  name: 'openEdit',
  schema: EditNoteSchema,
});

/** The title of the item, issue or project that a step changes. */
export function subjectOf(account: Account, {target: {id}}: Step) {
  const {items, contents, projects} = recordsOf(account);
  return (contents.get(items.get(id)?.contentId ?? id) ?? projects.get(id))
    ?.title;
}

/** Keeps a note of the step until the returned function is called. */
export function noteOpenStep(
  account: Account,
  step: Step,
  wasReported = false,
): () => void {
  const {note} = editNotesOf(account);
  const {id, aspect, sharedValue} = step.target;
  const target = {id, aspect, sharedValue};
  const title = subjectOf(account, step);
  const expected = step.kind.expected?.(step.data);
  if (expected || (title && wasReported)) {
    note(target, {target, title, expected, wasReported});
  }
  return () => note(target, undefined);
}
