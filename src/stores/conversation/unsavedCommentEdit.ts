import * as v from 'valibot';
import {readsAlike, type Comment} from '../../domain/conversation';
import type {Account} from '../scope';
import {defineUnsent, useUnsent} from '../unsentKind';

const schema = v.object({
  id: v.string(),
  kind: v.picklist(['comment', 'review', 'line_comment']),
  /** The body that the edit began from. */
  base: v.string(),
  text: v.string(),
});
export type UnsavedCommentEdit = v.InferOutput<typeof schema>;

/** By content id, since a conversation has at most one. */
export const unsavedCommentEdits = defineUnsent({name: 'revision', schema});

export const useCommentEdit = (contentId: string) =>
  useUnsent(unsavedCommentEdits, contentId);

export const hasChanges = ({base, text}: UnsavedCommentEdit) =>
  !readsAlike(base, text);

export const beginCommentEdit = (
  account: Account,
  contentId: string,
  {id, kind, body}: Comment,
) =>
  unsavedCommentEdits
    .at(account, contentId)
    .keep({id, kind, base: body, text: body});
