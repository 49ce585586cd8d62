import {required} from '../../../api/github/transport/answer';
import {readerWith} from '../../../api/github/transport/reader';
import {sleep} from '../../../api/sleep';
import {union} from '../../../domain/lists';
import type {ProjectItem} from '../../../domain/project';
import {recordsOf} from '../../records/recordStore';
import type {Account} from '../../scope';
import {IN_ONE_REQUEST, projectRowsOf} from './projectRows';

// GitHub's workflows act within five seconds of a change.
export const WORKFLOW_DELAY_MS = 6_000;

/** The steps of a bulk run read by id within moments of each other, and so share a request. */
export const stepReaderOf = ({github}: Account) =>
  readerWith(github, IN_ONE_REQUEST);

async function rereadIn(account: Account, projectId: string, ids: string[]) {
  const records = recordsOf(account);
  const asOf = records.mark();
  const rows = projectRowsOf(projectId, {
    account,
    github: stepReaderOf(account),
    signal: account.signal,
    put: found => records.put(found, asOf),
  });
  await rows.readById(ids);
  if (records.orders.has(projectId)) {
    rows.dropGone();
  }
}

/** Reads items by id into the record store, and drops those that are gone. */
export async function rereadItems(
  account: Account,
  items: ProjectItem[],
): Promise<void> {
  const idsIn = (projectId: string) =>
    union(items.filter(it => it.projectId === projectId).map(({id}) => id));
  await Promise.all(
    union(items.map(({projectId}) => projectId)).map(projectId =>
      rereadIn(account, projectId, idsIn(projectId)),
    ),
  );
}

/** The item as GitHub has it now. Rejects as `notFound` if it is gone. */
export async function fetchItem(account: Account, item: ProjectItem) {
  await rereadItems(account, [item]);
  return required(recordsOf(account).confirmedItem(item.id));
}

/** Picks up what a project's workflows do after a change, such as closing an issue moved to Done. */
export function rereadAfterWorkflows(
  account: Account,
  items: ProjectItem[],
): void {
  sleep(WORKFLOW_DELAY_MS, account.signal)
    .then(() => rereadItems(account, account.github.isBudgetLow() ? [] : items))
    // The next refresh brings the same changes.
    .catch(() => {});
}
