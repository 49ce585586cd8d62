import {sleep} from '../../../api/sleep';
import {union} from '../../../domain/lists';
import type {ProjectItem} from '../../../domain/project';
import {recordsOf} from '../../records/recordStore';
import type {Account} from '../../scope';
import {itemLoadsOf} from './itemLoads';

// GitHub's workflows act within five seconds of a change.
const WORKFLOW_DELAY_MS = 6_000;

/** Reads items by id into the record store, and drops those that are gone. */
export async function rereadItems(
  account: Account,
  items: ProjectItem[],
): Promise<void> {
  const {github, signal} = account;
  const records = recordsOf(account);
  const asOf = records.mark();
  for (const projectId of union(items.map(item => item.projectId))) {
    const loads = itemLoadsOf(projectId, {
      account,
      github,
      signal,
      put: found => records.put(found, asOf),
    });
    await loads.hydrate(
      items.filter(item => item.projectId === projectId).map(({id}) => id),
    );
    if (records.orders.has(projectId)) {
      loads.dropGone();
    }
  }
}

/** Picks up what a project's workflows do after a change, such as closing an issue moved to Done. */
export async function rereadAfterWorkflows(
  account: Account,
  items: ProjectItem[],
): Promise<void> {
  try {
    await sleep(WORKFLOW_DELAY_MS, account.signal);
    if (!account.github.isBudgetLow()) {
      await rereadItems(account, items);
    }
  } catch {
    // The next refresh brings the same news.
  }
}
