import {nodeOfType} from '../transport/answer';
import {allPages} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {MatchingItemsDocument} from './generated/matchingItems';

/** The ids of the items that GitHub finds for a project filter. */
export async function fetchMatchingItemIds(
  github: Reader,
  projectId: string,
  query: string,
): Promise<string[]> {
  const items = await allPages(async page => {
    const variables = {projectId, query, ...page};
    const answer = await github.query(MatchingItemsDocument, variables);
    return nodeOfType(answer, 'ProjectV2').items;
  });
  return items.map(({id}) => id);
}
