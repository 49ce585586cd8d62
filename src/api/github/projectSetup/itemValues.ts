import {chunksOf} from '../../../domain/lists';
import {choiceIdsOf} from '../../../domain/project/fieldValues';
import type {ItemValue} from '../../../domain/projectSetup/valueBackup';
import {toItem} from '../projectItem/itemMapping';
import {nodeOfType, nodesOfType, type Answer} from '../transport/answer';
import {allPages, LARGEST_PAGE} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {
  AllItemIdsDocument,
  ValuesOfItemsDocument,
} from './generated/itemValues';

/** Throws on partial data, since a value that wasn't read can't be restored. Deleted items are fine. */
function requireWhole<Data>(answer: Answer<Data>): Answer<Data> {
  const hole =
    answer.omission ?? answer.failures.find(({kind}) => kind !== 'notFound');
  if (hole) {
    throw hole;
  }
  return answer;
}

/** Archived items included. */
export async function fetchAllItemIds(
  github: Reader,
  id: string,
): Promise<string[]> {
  const rows = await allPages(async page => {
    const answer = await github.query(AllItemIdsDocument, {id, ...page});
    return nodeOfType(requireWhole(answer), 'ProjectV2').items;
  });
  return rows.map(row => row.id);
}

/** By id, since lists lag. Deleted items are left out. */
export async function fetchItemValues(
  github: Reader,
  {projectId, fieldId}: {projectId: string; fieldId: string},
  itemIds: readonly string[],
): Promise<ItemValue[]> {
  const pages = await Promise.all(
    chunksOf(itemIds, LARGEST_PAGE).map(async ids => {
      const {data} = requireWhole(
        await github.query(ValuesOfItemsDocument, {ids}),
      );
      return nodesOfType(data.nodes, 'ProjectV2Item').map(row => ({
        id: row.id,
        value: choiceIdsOf(
          toItem(projectId, row, undefined).fieldValues[fieldId],
        ),
        updatedAt: row.updatedAt,
      }));
    }),
  );
  return pages.flat();
}
