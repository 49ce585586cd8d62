import * as v from 'valibot';
import {
  findPosted,
  isSameUpdate,
  UpdateAttemptSchema,
  UpdateTextSchema,
  type StatusUpdate,
} from '../../domain/statusUpdate';
import type {Account} from '../scope';
import {defineUnsent} from '../unsentKind';
import {unsentTextOf} from '../unsentTextStore';

/** By project id. */
export const unsentUpdates = defineUnsent({
  name: 'statusUpdate',
  schema: v.object({
    text: UpdateTextSchema,
    attempt: v.optional(UpdateAttemptSchema),
  }),
});

/** By the update's id. */
export const unsavedUpdateEdits = defineUnsent({
  name: 'statusUpdateEdit',
  schema: v.object({base: UpdateTextSchema, edited: UpdateTextSchema}),
});

/** Forgets the unsent update. What was typed since it left becomes an edit of the posted one. */
export async function markUpdatePosted(
  account: Account,
  projectId: string,
  posted: StatusUpdate,
) {
  const slot = unsentUpdates.at(account, projectId);
  const {text, attempt} = slot.get() ?? {};
  if (text && attempt && !isSameUpdate(text, attempt.text)) {
    await unsavedUpdateEdits
      .at(account, posted.id)
      .keep({base: attempt.text, edited: text});
  }
  await slot.discard();
}

/** Looks among the updates for an attempt whose reply never came. */
export async function markArrivedUpdate(
  account: Account,
  projectId: string,
  updates: readonly StatusUpdate[],
) {
  await unsentTextOf(account).whenLoaded;
  const attempt = unsentUpdates.at(account, projectId).get()?.attempt;
  const posted = attempt && findPosted(updates, attempt);
  if (posted) {
    await markUpdatePosted(account, projectId, posted);
  }
}
