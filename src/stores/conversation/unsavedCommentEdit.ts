import * as v from 'valibot';
import {readsAlike, trimBody, type Comment} from '../../domain/conversation';
import {Failure} from '../../domain/failure';
import type {Account} from '../scope';
import {unsentTextOf, useUnsentText} from '../unsentTextStore';
import {rewriteComment} from './commentEdits';

/** An edit of a comment that isn't saved yet. A conversation has at most one. */
const UnsavedCommentEdit = v.object({
  id: v.string(),
  kind: v.picklist(['comment', 'review', 'line_comment']),
  /** The body that the edit began from. */
  base: v.string(),
  text: v.string(),
});
export type UnsavedCommentEdit = v.InferOutput<typeof UnsavedCommentEdit>;

const keyOf = (contentId: string) => `revision/${contentId}`;

export const useCommentEdit = (
  contentId: string,
): UnsavedCommentEdit | undefined =>
  useUnsentText(({values}) => {
    const value = values[keyOf(contentId)];
    return v.is(UnsavedCommentEdit, value) ? value : undefined;
  });

export const hasChanges = ({base, text}: UnsavedCommentEdit) =>
  !readsAlike(base, text);

export const keepCommentEdit = (
  account: Account,
  contentId: string,
  unsavedEdit: UnsavedCommentEdit,
) => unsentTextOf(account).keep(keyOf(contentId), unsavedEdit);

export const beginCommentEdit = (
  account: Account,
  contentId: string,
  {id, kind, body}: Comment,
) => keepCommentEdit(account, contentId, {id, kind, base: body, text: body});

export const discardCommentEdit = (account: Account, contentId: string) =>
  unsentTextOf(account).discard(keyOf(contentId));

const CONFLICT = 'CHANGED_MEANWHILE';

export const isConflict = ({facts}: Failure) => facts.code === CONFLICT;

export async function saveCommentEdit(
  account: Account,
  contentId: string,
  unsavedEdit: UnsavedCommentEdit,
  {overwrite = false} = {},
) {
  const outcome = await rewriteComment(account, contentId, unsavedEdit, {
    isQuiet: true,
    rewrite(current) {
      const isExpected = [unsavedEdit.base, unsavedEdit.text].some(body =>
        readsAlike(body, current),
      );
      if (!isExpected && !overwrite) {
        throw new Failure(
          'rejected',
          'This comment was changed on GitHub after you began editing.',
          {code: CONFLICT},
        );
      }
      return trimBody(unsavedEdit.text);
    },
  });
  if (outcome.ok) {
    await discardCommentEdit(account, contentId);
  }
  return outcome;
}
