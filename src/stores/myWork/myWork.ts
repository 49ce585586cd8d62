import {useShallow} from 'zustand/react/shallow';
import {isRecent} from '../../domain/clock';
import {lastOfEach, union} from '../../domain/lists';
import {
  canBelong,
  corrected,
  hasChangedSince,
  SEARCH_LIMIT,
  type Correction,
  type Listing,
  type ListingSummary,
  type MyWorkBucket,
  type MyWorkList,
} from '../../domain/myWork';
import {recordsOf, useRecords} from '../records/recordStore';
import {defineResource, loaderOf, useHeldState} from '../resource';
import {useAccount, type Account} from '../scope';
import {readListing} from './listing';
import {checkById, validCorrections} from './searchLag';

const SEARCH_LAG_MS = 120_000;

/** Leaves out what has been seen closed or reassigned, on any screen. */
function stillBelonging(account: Account, bucket: MyWorkBucket, ids: string[]) {
  const {contents} = recordsOf(account);
  return ids.filter(id => {
    const content = contents.get(id);
    return !content || canBelong(bucket, content, account.viewer.id);
  });
}

export function useMyWorkIds(bucket: MyWorkBucket, list?: MyWorkList) {
  const account = useAccount();
  return useRecords(
    useShallow(() => stillBelonging(account, bucket, list?.contentIds ?? [])),
  );
}

/** Also counts what hasn't loaded, or never will. Undefined until the list is known. */
export function useMyWorkCount(bucket: MyWorkBucket): number | undefined {
  const {data, isPartial} = useHeldState(myWork, bucket);
  const {length} = useMyWorkIds(bucket, data);
  return data && (isPartial ? data.listing.total : length + data.beyondLimit);
}

export const myWork = defineResource<MyWorkBucket, MyWorkList>({
  name: 'myWork',
  isPinned: true,
  holds: ({contentIds, listing}) => ({
    contentIds: union(contentIds, listing.ids),
  }),

  async fetch(bucket, context) {
    const {account, previous, publish} = context;
    const shownIds = previous?.contentIds ?? [];
    const recent = (previous?.corrections ?? []).filter(({madeAt}) =>
      isRecent(madeAt, SEARCH_LAG_MS),
    );
    const listOf = (listing: Listing, ids: string[], corrections = recent) => ({
      listing,
      corrections,
      beyondLimit: Math.max(0, listing.total - SEARCH_LIMIT),
      contentIds: stillBelonging(account, bucket, ids),
    });

    const {listing, readIds, readInFullAt} = await readListing(
      bucket,
      context,
      // A list that is already on screen must not shrink to its first page.
      soFar =>
        soFar.ids.length > shownIds.length &&
        publish(listOf(soFar, recent.reduce(corrected, soFar.ids))),
      (other, summary) => reloadIfChanged(account, other, summary),
    );
    const corrections = await validCorrections(
      bucket,
      recent,
      listing,
      context,
    );
    const ids = corrections.reduce(corrected, listing.ids);
    const keptIds = await checkById(ids, readIds, corrections, context);
    return {...listOf(listing, keptIds, corrections), readInFullAt};
  },
});

function reloadIfChanged(
  account: Account,
  bucket: MyWorkBucket,
  summary?: ListingSummary,
): void {
  const {watchers, state, load} = loaderOf(account, myWork, bucket);
  const listing = state().data?.listing;
  const isCurrent = listing && summary && !hasChangedSince(listing, summary);
  if (watchers.mounted > 0 && !isCurrent) {
    load('background');
  }
}

/** Adds or removes an entry after an edit, and holds to that while GitHub's search lags. */
export function correctMyWork(
  account: Account,
  {bucket, ...change}: {bucket: MyWorkBucket} & Omit<Correction, 'madeAt'>,
): Promise<void> {
  const correction = {...change, madeAt: Date.now()};
  return loaderOf(account, myWork, bucket).update(list => ({
    ...list,
    corrections: lastOfEach(
      [...list.corrections, correction],
      ({contentId}) => contentId,
    ),
    contentIds: corrected(list.contentIds, correction),
  }));
}
