import {toFailure} from '../../../domain/failure';
import type {ItemStamp} from '../../../domain/projectItem/syncStrategy';
import {nodeOfType} from '../transport/answer';
import {nextCursor, nodesOf} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {ArchivedItemsDocument} from './generated/archivedItems';

/** Undefined on an Enterprise Server that can't list archived items. */
export async function fetchArchivedStamps(
  github: Reader,
  id: string,
  page: {first: number; after?: string},
): Promise<{stamps: ItemStamp[]; total: number; next?: string} | undefined> {
  try {
    const answer = await github.query(ArchivedItemsDocument, {id, ...page});
    const {items} = nodeOfType(answer, 'ProjectV2');
    return {
      stamps: nodesOf(items),
      total: items.totalCount,
      next: nextCursor(items),
    };
  } catch (error) {
    const {kind, facts} = toFailure(error);
    if (kind === 'rejected' && facts.refusedLine) {
      return undefined;
    }
    throw error;
  }
}
