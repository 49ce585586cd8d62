import {fetchItemContents} from '../../../api/github/projectItem/items';
import {readerWith} from '../../../api/github/transport/reader';
import {union} from '../../../domain/lists';
import type {ItemStamp} from '../../../domain/projectItem/syncStrategy';
import {recordsOf} from '../../records/recordStore';
import {rowsInView, type FetchContext} from '../../resource';
import type {Account} from '../../scope';
import {IN_ONE_REQUEST, type ProjectRows} from './projectRows';

type Context = Pick<FetchContext<unknown>, 'account' | 'screenful' | 'put'>;

const FEW_PROJECTS = 5;
const PROMINENT_SHARE = 1 / 4;

export function isProminent(
  account: Account,
  projectId: string,
  shownIds: unknown[],
): boolean {
  const rows = rowsInView(account);
  const rowCountIn = (ids: unknown[]) =>
    rows.filter(row => ids.includes(row.projectId)).length;
  return (
    shownIds.includes(projectId) &&
    (shownIds.length <= FEW_PROJECTS ||
      rowCountIn([projectId]) / rowCountIn(shownIds) >= PROMINENT_SHARE)
  );
}

export const itemIdsInView = (account: Account, projectId: string): string[] =>
  union(
    rowsInView(account).flatMap(
      row => (row.projectId === projectId && row.id) || [],
    ),
  );

/**
 * Rereads contents, whose checks, blockers and linked pull requests change without
 * a stamp, and then the items that differ. Neither waits for a list of the project.
 */
export async function rereadRowsInView(
  projectId: string,
  rows: ProjectRows,
  {account, screenful, put}: Context,
): Promise<void> {
  const {items} = recordsOf(account);
  const ids = itemIdsInView(account, projectId);
  const found = await fetchItemContents(screenful, ids);
  // Archived rows can be in view too, so each is taken to be listed as it is held.
  const differs = (row: ItemStamp) => rows.isOutdated(row, items.get(row.id));
  // The others' contents come with their values: an issue field's edit moves only the content's stamp.
  put({contents: found.flatMap(row => (!differs(row) && row.content) || [])});
  await rows.readById(
    rows.pickChanged(found.filter(differs)),
    readerWith(screenful, IN_ONE_REQUEST),
  );
}
