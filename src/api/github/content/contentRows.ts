import type {Content} from '../../../domain/content';
import {chunksOf} from '../../../domain/lists';
import {goneIdsIn, nodesOfType} from '../transport/answer';
import type {Reader} from '../transport/reader';
import {toContent} from './content';
import {ContentRowsDocument} from './generated/contentRows';

/** Check rollups time out on longer lists. */
export const ROWS_A_REQUEST = 50;

/** Issues and pull requests by id, which is current even while lists and search lag. */
export async function fetchContentRows(
  github: Reader,
  contentIds: string[],
): Promise<{contents: Content[]; goneIds: string[]}> {
  const parts = await Promise.all(
    chunksOf(contentIds, ROWS_A_REQUEST).map(async ids => {
      const answer = await github.query(
        ContentRowsDocument,
        {ids},
        {shareUpTo: ROWS_A_REQUEST},
      );
      const rows = nodesOfType(answer.data.nodes, 'Issue', 'PullRequest');
      return {contents: rows.map(toContent), goneIds: goneIdsIn(answer, ids)};
    }),
  );
  return {
    contents: parts.flatMap(({contents}) => contents),
    goneIds: parts.flatMap(({goneIds}) => goneIds),
  };
}
