import {monotonicNow} from '../../../domain/clock';
import {USUAL_LAG_MS} from '../../../domain/projectItem/syncStrategy';
import {projectDirectory} from '../../project/projectDirectory';
import {recordsOf} from '../../records/recordStore';
import {loaderOf} from '../../resource';
import {perScope, type Account} from '../../scope';

type Reordering = (ids: string[]) => string[];

const historyOf = perScope<
  Account,
  {projectId: string; madeAt: number; reorder: Reordering}[]
>(() => []);

/** Applies an addition, removal or move that GitHub confirmed, also to a project that is only cached. */
export async function changeOrder(
  account: Account,
  projectId: string,
  reorder: Reordering,
): Promise<void> {
  const records = recordsOf(account);
  historyOf(account).push({projectId, madeAt: monotonicNow(), reorder});
  loaderOf(account, projectDirectory, null).expire();
  if (!records.orders.has(projectId)) {
    records.adopt({}, await account.cache.read('order', [projectId]));
  }
  records.setOrder(projectId, reorder(records.orders.get(projectId) ?? []));
}

/** Replays the changes that a listing begun at that time may have missed. */
export const withOwnChanges = (
  account: Account,
  projectId: string,
  ids: string[],
  listedAt: number,
): string[] =>
  historyOf(account)
    .filter(
      made =>
        made.projectId === projectId && made.madeAt > listedAt - USUAL_LAG_MS,
    )
    .reduce((order, {reorder}) => reorder(order), ids);
