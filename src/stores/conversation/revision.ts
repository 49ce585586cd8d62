import * as v from 'valibot';
import {readsAlike, trimBody, type Remark} from '../../domain/conversation';
import {Failure} from '../../domain/failure';
import type {Account} from '../scope';
import {unsentTextOf, useUnsentText} from '../unsentTextStore';
import {rewriteRemark} from './remarkEdits';

/** An edit of a remark that isn't saved yet. A conversation has at most one. */
const RemarkRevision = v.object({
  id: v.string(),
  kind: v.picklist(['comment', 'review', 'line_comment']),
  /** The body that the edit began from. */
  base: v.string(),
  text: v.string(),
});
export type RemarkRevision = v.InferOutput<typeof RemarkRevision>;

const keyOf = (contentId: string) => `revision/${contentId}`;

export const useRevision = (contentId: string): RemarkRevision | undefined =>
  useUnsentText(({values}) => {
    const value = values[keyOf(contentId)];
    return v.is(RemarkRevision, value) ? value : undefined;
  });

export const hasChanges = ({base, text}: RemarkRevision) =>
  !readsAlike(base, text);

export const keepRevision = (
  account: Account,
  contentId: string,
  revision: RemarkRevision,
) => unsentTextOf(account).keep(keyOf(contentId), revision);

export const beginRevision = (
  account: Account,
  contentId: string,
  {id, kind, body}: Remark,
) => keepRevision(account, contentId, {id, kind, base: body, text: body});

export const discardRevision = (account: Account, contentId: string) =>
  unsentTextOf(account).discard(keyOf(contentId));

const CONFLICT = 'CHANGED_MEANWHILE';

export const isConflict = ({facts}: Failure) => facts.code === CONFLICT;

export async function saveRemarkRevision(
  account: Account,
  contentId: string,
  revision: RemarkRevision,
  {overwrite = false} = {},
) {
  const outcome = await rewriteRemark(account, contentId, revision, {
    isQuiet: true,
    rewrite(current) {
      const isExpected = [revision.base, revision.text].some(body =>
        readsAlike(body, current),
      );
      if (!isExpected && !overwrite) {
        throw new Failure(
          'rejected',
          'This comment was changed on GitHub after you began editing.',
          {code: CONFLICT},
        );
      }
      return trimBody(revision.text);
    },
  });
  if (outcome.ok) {
    await discardRevision(account, contentId);
  }
  return outcome;
}
