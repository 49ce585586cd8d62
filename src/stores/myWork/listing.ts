import {searchContent} from '../../api/github/search/search';
import {createPageSizer, nextCursor} from '../../api/github/transport/paging';
import {isRecent} from '../../domain/clock';
import type {Content} from '../../domain/content';
import {union} from '../../domain/lists';
import {
  BUCKETS,
  completedFrom,
  type Listing,
  type ListingSummary,
  type MyWorkBucket,
  type MyWorkList,
} from '../../domain/myWork';
import {recordsOf} from '../records/recordStore';
import type {FetchContext} from '../resource';

type Context = FetchContext<MyWorkList>;

const QUALIFIERS: Record<MyWorkBucket, string> = {
  assigned: 'is:issue is:open assignee:@me',
  authored_pr: 'is:pr is:open author:@me',
  review_requested: 'is:pr is:open review-requested:@me',
};
const PAGE_SIZE = 50;
/** The most rows that cost one point. */
export const NEWEST_ROWS = 30;
const REREAD_AFTER_MS = 6 * 60 * 60_000;

const queryOf = (bucket: MyWorkBucket) =>
  `${QUALIFIERS[bucket]} archived:false sort:updated-desc`;

/** Only the list on screen refreshes by itself, so it looks out for changes in the others. */
const bucketsToCheck = (bucket: MyWorkBucket, context: Context) =>
  context.reason === 'background' && context.visibleKeys().includes(bucket)
    ? BUCKETS.filter(other => other !== bucket)
    : [];

/** The earlier listing, if this load may reuse its older rows without reading them. */
function trustedListing(context: Context): Listing | undefined {
  const {account, reason, previous, previousNotice, notice} = context;
  const {contents} = recordsOf(account);
  const isTrusted =
    reason !== 'pull' &&
    isRecent(previous?.readInFullAt, REREAD_AFTER_MS) &&
    previousNotice?.kind === notice()?.kind &&
    previous?.listing.ids.every(id => contents.has(id));
  return isTrusted ? previous?.listing : undefined;
}

/** Reads from the newest row on, until the rest is known or the list ends. */
export async function readListing(
  bucket: MyWorkBucket,
  context: Context,
  onProgress: (soFar: Listing) => void,
  onOther: (other: MyWorkBucket, summary?: ListingSummary) => void,
) {
  const {github, previous, put} = context;
  const sized = createPageSizer(PAGE_SIZE);
  const rows: Content[] = [];
  for (let after: string | undefined; ;) {
    const others = after ? [] : bucketsToCheck(bucket, context);
    const page = await sized(
      first =>
        searchContent(
          github,
          queryOf(bucket),
          {first, after},
          others.map(queryOf),
        ),
      !after && trustedListing(context) ? NEWEST_ROWS : PAGE_SIZE,
    );
    put({contents: page.nodes});
    others.forEach((other, index) => onOther(other, page.others[index]));
    rows.push(...page.nodes);
    const readIds = union(rows.map(({id}) => id));
    const newestUpdate = rows[0]?.updatedAt ?? '';
    const listing = {ids: readIds, total: page.total, newestUpdate};
    after = nextCursor(page);
    if (!after) {
      return {listing, readIds, readInFullAt: Date.now()};
    }
    const earlier = trustedListing(context);
    const ids = earlier && completedFrom(earlier, rows, page.total);
    if (ids) {
      const readInFullAt = previous?.readInFullAt;
      return {listing: {...listing, ids}, readIds, readInFullAt};
    }
    onProgress(listing);
  }
}
