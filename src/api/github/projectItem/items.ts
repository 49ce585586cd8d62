import {isAccessBlocked} from '../../../domain/failure';
import {chunksOf} from '../../../domain/lists';
import {toContent} from '../content/content';
import {ROWS_A_REQUEST} from '../content/contentRows';
import {
  goneIdsIn,
  isAnyWithheld,
  nodeOfType,
  nodesOfType,
} from '../transport/answer';
import {nextCursor, nodesOf, rangeAt, type Position} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {
  FilteredItemsPageDocument,
  HydrateDocument,
  ItemContentsDocument,
  ItemsPageDocument,
  SweepDocument,
  type ItemPagingFragment,
} from './generated/items';
import {toItemRecords, type ItemRecords} from './itemMapping';
import type {ListedPage} from './walk';

export interface FetchedItems extends ItemRecords {
  isAnyWithheld: boolean;
}

function toListedPage(
  page: ItemPagingFragment & {nodes?: ({id: string} | null)[] | null},
  {isBackward}: Position,
): ListedPage {
  const {hasPreviousPage, startCursor} = page.pageInfo;
  const previousCursor = (hasPreviousPage && startCursor) || undefined;
  return {
    ids: nodesOf(page).map(({id}) => id),
    total: page.totalCount,
    next: isBackward ? previousCursor : nextCursor(page),
  };
}

export async function fetchItemsPage(
  github: Reader,
  projectId: string,
  {query, ...from}: Position & {query?: string},
  size: number,
): Promise<ListedPage & FetchedItems> {
  const page = {id: projectId, ...rangeAt(from, size)};
  const answer = await (query
    ? github.query(FilteredItemsPageDocument, {...page, query})
    : github.query(ItemsPageDocument, page));
  const {items} = nodeOfType(answer, 'ProjectV2');
  return {
    ...toListedPage(items, from),
    ...toItemRecords(projectId, nodesOf(items)),
    isAnyWithheld: isAnyWithheld(answer),
  };
}

/** Reads by id are current even while lists lag. At most a hundred ids. */
export async function fetchItemsById(
  github: Reader,
  projectId: string,
  ids: string[],
): Promise<FetchedItems & {goneIds: string[]}> {
  const answer = await github.query(HydrateDocument, {ids});
  const {data, failures} = answer;
  // A hole left by a fault says nothing about whether the item exists.
  const fault = failures.find(failure => {
    const {path = []} = failure.facts;
    const hasEmptiedItem = !data.nodes[Number(path[1])];
    return (
      failure.kind === 'server' ||
      (hasEmptiedItem && (path.length > 2 || isAccessBlocked(failure)))
    );
  });
  if (fault && data.nodes.includes(null)) {
    throw fault;
  }
  return {
    ...toItemRecords(projectId, nodesOfType(data.nodes, 'ProjectV2Item')),
    isAnyWithheld: isAnyWithheld(answer),
    goneIds: goneIdsIn(answer, ids),
  };
}

/** Items' stamps and contents by id, without the field values that make a read slow. */
export async function fetchItemContents(github: Reader, itemIds: string[]) {
  const answers = await Promise.all(
    chunksOf(itemIds, ROWS_A_REQUEST).map(ids =>
      github.query(ItemContentsDocument, {ids}, {shareUpTo: ROWS_A_REQUEST}),
    ),
  );
  return answers
    .flatMap(({data}) => nodesOfType(data.nodes, 'ProjectV2Item'))
    .map(row => ({...row, content: row.content && toContent(row.content)}));
}

/** A page of ids and timestamps: a quarter of the time and points of full rows. */
export async function fetchStampsPage(
  github: Reader,
  projectId: string,
  from: Position,
  size: number,
) {
  const page = {id: projectId, ...rangeAt(from, size)};
  const answer = await github.query(SweepDocument, page);
  const {items} = nodeOfType(answer, 'ProjectV2');
  return {...toListedPage(items, from), stamps: nodesOf(items)};
}
