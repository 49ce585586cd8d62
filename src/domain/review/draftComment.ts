import * as v from 'valibot';
import {readsAlike, type Comment} from '../conversation';
import type {FullThread} from '../conversation/threads';
import {Place} from './place';

/** A line comment that is still on the device. */
export const DraftComment = v.object({
  place: Place,
  text: v.string(),
  /** False while it is only begun. Such a draft isn't sent with the review. */
  isAdded: v.boolean(),
  /** The text as it was sent, if that may have reached GitHub. */
  sentText: v.optional(v.string()),
});
export type DraftComment = v.InferOutput<typeof DraftComment>;

/** The comment that a sent draft became. */
export function arrivalOf(
  {place, sentText}: DraftComment,
  threads: FullThread[],
): Comment | undefined {
  return threads
    .filter(
      ({thread}) =>
        thread.commit === place.commit &&
        thread.path === place.path &&
        thread.side === place.side &&
        thread.line === place.line,
    )
    .flatMap(({comments}) => comments.slice(0, 1))
    .find(({isOwn, body}) => isOwn && sentText && readsAlike(body, sentText));
}
