import {isAccessBlocked} from '../../../domain/failure';
import {
  goneIdsIn,
  isAnyWithheld,
  nodeOfType,
  nodesOfType,
} from '../transport/answer';
import {nextCursor, nodesOf} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {
  FilteredItemsPageDocument,
  HydrateDocument,
  ItemsPageDocument,
  SweepDocument,
} from './generated/items';
import {toItemRecords, type ItemRecords} from './itemMapping';

export interface FetchedItems extends ItemRecords {
  isAnyWithheld: boolean;
}

interface ItemsPage extends FetchedItems {
  total: number;
  next?: string;
}

export async function fetchItemsPage(
  github: Reader,
  projectId: string,
  {query, ...range}: {first: number; after?: string; query?: string},
): Promise<ItemsPage> {
  const page = {id: projectId, ...range};
  const answer = await (query
    ? github.query(FilteredItemsPageDocument, {...page, query})
    : github.query(ItemsPageDocument, page));
  const {items} = nodeOfType(answer, 'ProjectV2');
  return {
    ...toItemRecords(projectId, nodesOf(items)),
    isAnyWithheld: isAnyWithheld(answer),
    total: items.totalCount,
    next: nextCursor(items),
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

type StampRange =
  {first: number; after?: string} | {last: number; before?: string};

/** A page of ids and timestamps: a quarter of the time and points of full rows. */
export async function fetchStampsPage(
  github: Reader,
  projectId: string,
  range: StampRange,
) {
  const answer = await github.query(SweepDocument, {id: projectId, ...range});
  return nodeOfType(answer, 'ProjectV2').items;
}
