import * as v from 'valibot';
import type {Person} from '../content';
import {extendsBody} from '../content/itemText';
import {readsAlike, trimBody} from '../conversation';
import {changedParts} from '../textEdit/merge';

/** By GitHub's names for them. */
export const UPDATE_STATUSES = {
  ON_TRACK: {name: 'On track', color: 'GREEN'},
  AT_RISK: {name: 'At risk', color: 'YELLOW'},
  OFF_TRACK: {name: 'Off track', color: 'RED'},
  COMPLETE: {name: 'Complete', color: 'PURPLE'},
  INACTIVE: {name: 'Inactive', color: 'GRAY'},
} as const;

type StatusKey = keyof typeof UPDATE_STATUSES;

export const statusKeyOf = (name: string) =>
  (Object.keys(UPDATE_STATUSES) as StatusKey[]).find(
    key => UPDATE_STATUSES[key].name === name,
  );

/** Every part is text as people read it, and empty when unset, so that edits merge part by part. */
export const UpdateTextSchema = v.object({
  status: v.string(),
  startDate: v.string(),
  targetDate: v.string(),
  body: v.string(),
});
export type UpdateText = v.InferOutput<typeof UpdateTextSchema>;

export interface StatusUpdate {
  id: string;
  author?: Omit<Person, 'id'>;
  createdAt: string;
  isEdited: boolean;
  text: UpdateText;
  /** Only where it has images. */
  bodyHTML?: string;
}

export const trimUpdate = (text: UpdateText): UpdateText => ({
  ...text,
  body: trimBody(text.body),
});

export const isSameUpdate = (one: UpdateText, other: UpdateText): boolean =>
  Object.keys(changedParts(trimUpdate(one), trimUpdate(other))).length === 0;

/** An update that was sent, and may or may not have arrived. */
export const UpdateAttemptSchema = v.object({
  text: UpdateTextSchema,
  login: v.string(),
  /** When the update before it was posted. */
  since: v.string(),
  /** The updates of that very second, which their time can't tell from this one. */
  earlierIds: v.array(v.string()),
});
export type UpdateAttempt = v.InferOutput<typeof UpdateAttemptSchema>;

export function attemptAfter(
  updates: readonly StatusUpdate[],
  text: UpdateText,
  login: string,
): UpdateAttempt {
  const since = updates[0]?.createdAt ?? '';
  const earlierIds = updates
    .filter(({createdAt}) => createdAt === since)
    .map(({id}) => id);
  return {text, login, since, earlierIds};
}

function couldComeOf({text, isEdited}: StatusUpdate, sent: UpdateText) {
  const hasSameStatusAndDates = isSameUpdate({...text, body: sent.body}, sent);
  if (!isEdited) {
    return hasSameStatusAndDates && readsAlike(text.body, sent.body);
  }
  return sent.body ? extendsBody(text.body, sent.body) : hasSameStatusAndDates;
}

/** The update that an attempt made, also if a colleague has since added to it or changed its status or dates. */
export const findPosted = (
  updates: readonly StatusUpdate[],
  attempt: UpdateAttempt,
) =>
  updates.find(
    update =>
      update.author?.login === attempt.login &&
      update.createdAt >= attempt.since &&
      !attempt.earlierIds.includes(update.id) &&
      couldComeOf(update, attempt.text),
  );
