import {isClosed, type Content} from '../content';
import {union} from '../lists';

export const BUCKETS = ['assigned', 'authored_pr', 'review_requested'] as const;
export type MyWorkBucket = (typeof BUCKETS)[number];

/** GitHub's search lists no more than this. */
export const SEARCH_LIMIT = 1_000;

/** What an edit made here means for a list, before GitHub's search knows of it. */
export interface Correction {
  contentId: string;
  belongs: boolean;
  madeAt: number;
}

/** What GitHub's search gave. */
export interface Listing {
  /** Most recently updated first. */
  ids: string[];
  total: number;
  newestUpdate: string;
}

export type ListingSummary = Omit<Listing, 'ids'>;

export const hasChangedSince = (earlier: Listing, now: ListingSummary) =>
  now.total !== earlier.total || now.newestUpdate > earlier.newestUpdate;

export interface MyWorkList {
  /** The listing with all that is known better. */
  contentIds: string[];
  /** How many more there are than GitHub's search lists. */
  beyondLimit: number;
  corrections: Correction[];
  listing: Listing;
  /** When the listing was last read to its end. */
  readInFullAt?: number;
}

/** Search lags, while the rows that it gives are current. */
export const canBelong = (
  bucket: MyWorkBucket,
  content: Content,
  viewerId: string,
): boolean =>
  !isClosed(content) &&
  (bucket !== 'assigned' || content.assignees.some(({id}) => id === viewerId));

export function corrected(
  ids: string[],
  {contentId, belongs}: Correction,
): string[] {
  if (!belongs) {
    return ids.filter(id => id !== contentId);
  }
  return ids.includes(contentId) ? ids : [contentId, ...ids];
}

/**
 * The ids of a whole listing, from its newest rows and an earlier one. That takes
 * rows that reach back to the earlier one, and account for the change in the total.
 */
export function completedFrom(
  earlier: Listing,
  newest: Content[],
  total: number,
): string[] | undefined {
  const last = newest.at(-1);
  const place = last ? earlier.ids.indexOf(last.id) : -1;
  if (!last || place < 0 || last.updatedAt > earlier.newestUpdate) {
    return undefined;
  }
  const ids = union(
    newest.map(({id}) => id),
    earlier.ids.slice(place + 1),
  );
  return ids.length - earlier.ids.length === total - earlier.total
    ? ids.slice(0, SEARCH_LIMIT)
    : undefined;
}
