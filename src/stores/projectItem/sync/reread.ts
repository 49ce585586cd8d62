import {required} from '../../../api/github/transport/answer';
import {sleep} from '../../../api/sleep';
import {memoize} from '../../../domain/memo';
import type {ProjectItem} from '../../../domain/project';
import {batchById} from '../../batchById';
import {recordsOf} from '../../records/recordStore';
import {perScope, type Account} from '../../scope';
import {itemLoadsOf} from './itemLoads';

// GitHub's workflows act within five seconds of a change.
export const WORKFLOW_DELAY_MS = 6_000;
/** The steps of a bulk run ask within this time of each other. */
export const GATHER_MS = 10;

/** By project id: reads its items, those asked for together in one request. */
const readerOf = perScope((account: Account) =>
  memoize(projectId =>
    batchById(async ids => {
      const {github, signal} = account;
      const records = recordsOf(account);
      const asOf = records.mark();
      const loads = itemLoadsOf(projectId, {
        account,
        github,
        signal,
        put: found => records.put(found, asOf),
      });
      await loads.hydrate(ids);
      if (records.orders.has(projectId)) {
        loads.dropGone();
      }
      return ids.flatMap(id => records.confirmedItem(id) ?? []);
    }, GATHER_MS),
  ),
);

const rereadItem = (account: Account, {id, projectId}: ProjectItem) =>
  readerOf(account)(projectId)(id);

/** Reads items by id into the record store, and drops those that are gone. */
export async function rereadItems(
  account: Account,
  items: ProjectItem[],
): Promise<void> {
  await Promise.all(items.map(item => rereadItem(account, item)));
}

/** The item as GitHub has it now. Rejects as `notFound` if it is gone. */
export const fetchItem = async (account: Account, item: ProjectItem) =>
  required(await rereadItem(account, item));

const delayedReaderOf = perScope((account: Account) =>
  memoize(projectId =>
    batchById(async ids => {
      await sleep(WORKFLOW_DELAY_MS, account.signal);
      if (!account.github.isBudgetLow()) {
        await Promise.all(ids.map(readerOf(account)(projectId)));
      }
      return [];
    }, GATHER_MS),
  ),
);

/** Picks up what a project's workflows do after a change, such as closing an issue moved to Done. */
export function rereadAfterWorkflows(
  account: Account,
  items: ProjectItem[],
): void {
  for (const {id, projectId} of items) {
    // If this fails, the next refresh brings the same changes.
    delayedReaderOf(account)(projectId)(id).catch(() => {});
  }
}
