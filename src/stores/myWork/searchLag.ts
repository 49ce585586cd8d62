import {fetchContentRows} from '../../api/github/content/contentRows';
import {fetchReviewSummary} from '../../api/github/review/review';
import {union} from '../../domain/lists';
import type {
  Correction,
  Listing,
  MyWorkBucket,
  MyWorkList,
} from '../../domain/myWork';
import {rowsInView, type FetchContext} from '../resource';

// GitHub's search lags and reads by id don't, so these settle what a listing leaves in doubt.

type Context = FetchContext<MyWorkList>;

async function isReviewRequested({account, github}: Context, id: string) {
  const found = await fetchReviewSummary(github, id).catch(() => undefined);
  return found?.summary.reviewers.some(
    ({person, stance}) =>
      stance === 'requested' && person?.login === account.viewer.login,
  );
}

/**
 * Drops the removals that search contradicts. The row itself then shows whether it was
 * reopened or assigned again, but whether its review is wanted again must be asked.
 */
export async function validCorrections(
  bucket: MyWorkBucket,
  corrections: Correction[],
  {ids}: Listing,
  context: Context,
): Promise<Correction[]> {
  const areOvertaken = await Promise.all(
    corrections.map(
      ({contentId, belongs}) =>
        !belongs &&
        ids.includes(contentId) &&
        (bucket !== 'review_requested' ||
          isReviewRequested(context, contentId)),
    ),
  );
  return corrections.filter((_, index) => !areOvertaken[index]);
}

/** Rereads the rows in view and the corrected ones, unless search just gave them. Gives the ids that stay. */
export async function checkById(
  ids: string[],
  readIds: string[],
  corrections: Correction[],
  context: Context,
): Promise<string[]> {
  const {account, github, previous, put} = context;
  const shownIds = previous?.contentIds ?? [];
  const missedIds = context.isAnyWithheld()
    ? shownIds.filter(id => !ids.includes(id))
    : [];
  const doubtedIds = [...rowsInView(account), ...corrections]
    .flatMap(({contentId}) => contentId ?? [])
    .filter(id => ids.includes(id) && !readIds.includes(id));
  const found = await fetchContentRows(github, union(doubtedIds, missedIds));
  put(found);
  // What can't be read by id either is withheld for now, and keeps its row.
  const withheldIds = missedIds.filter(
    id => !found.contents.some(content => content.id === id),
  );
  return union(ids, withheldIds).filter(id => !found.goneIds.includes(id));
}
