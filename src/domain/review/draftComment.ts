import * as v from 'valibot';
import {readsAlike, type Comment} from '../conversation';
import type {FullThread} from '../conversation/threads';
import type {ChangedFile} from './diff';
import {findAgain, Place, placeOf} from './place';

/** A line comment that is still on the device. */
export const DraftComment = v.object({
  place: Place,
  text: v.string(),
  /** False while it is only begun. Such a draft isn't sent with the review. */
  isAdded: v.boolean(),
  /** The text as it was sent, if that may have reached GitHub. */
  sentText: v.optional(v.string()),
  /** The comment that it became, once a correction may have changed that one's text. */
  commentId: v.optional(v.string()),
});
export type DraftComment = v.InferOutput<typeof DraftComment>;

/** The person's comments with a sent draft's words and line number, each with its commit. */
const copiesOf = (
  {place, sentText, commentId}: DraftComment,
  threads: FullThread[],
) =>
  threads.flatMap(({thread, comments: [comment]}) =>
    sentText &&
    comment?.isOwn &&
    thread.path === place.path &&
    thread.side === place.side &&
    thread.line === place.line &&
    (comment.id === commentId || readsAlike(comment.body, sentText))
      ? {comment, commit: thread.commit}
      : [],
  );

/** The comment that a sent draft became. */
export const arrivalOf = (
  draft: DraftComment,
  threads: FullThread[],
): Comment | undefined =>
  copiesOf(draft, threads).find(({commit}) => commit === draft.place.commit)
    ?.comment;

/** What a draft became if a push overtook it: GitHub counted its line in the newer commit. */
export const misplacedCopyOf = (
  draft: DraftComment,
  threads: FullThread[],
): Comment | undefined =>
  copiesOf(draft, threads).find(
    ({comment, commit}) => comment.isPending && commit !== draft.place.commit,
  )?.comment;

/** Where a draft from another commit can move to in this one. */
export function newPlaceFor(
  {place, sentText}: DraftComment,
  {commit, files}: {commit: string; files: ChangedFile[]},
): Place | undefined {
  // One that may have reached GitHub is looked for where it was sent.
  if (place.commit === commit || sentText) {
    return undefined;
  }
  const file = files.find(({path}) => path === place.path);
  const range = file && findAgain(file, place);
  return range && placeOf(range, commit);
}
