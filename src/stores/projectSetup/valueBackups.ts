import {useEffect} from 'react';
import {
  fetchAllItemIds,
  fetchItemValues,
} from '../../api/github/projectSetup/itemValues';
import {fetchRecentChanges} from '../../api/github/projectItem/recentChanges';
import {sleep} from '../../api/sleep';
import {monotonicNow} from '../../domain/clock';
import {isNoAccess, type Failure} from '../../domain/failure';
import {failureLine} from '../../domain/failureText';
import {lastOfEach, union} from '../../domain/lists';
import {DONE, outcomeOf, type Outcome} from '../../domain/outcome';
import type {Project} from '../../domain/project';
import {
  checkBackupSize,
  ValueBackupSchema,
  type ItemValue,
} from '../../domain/projectSetup/valueBackup';
import {countOf} from '../../domain/text';
import {onResume, useDevice} from '../deviceStore';
import {inTurn} from '../edit/queues';
import {recordsOf} from '../records/recordStore';
import {defineAccountStore, useAccount, type Account} from '../scope';
import {toastsOf} from '../toastStore';
import {defineUnsent} from '../unsentKind';
import {unsentTextOf} from '../unsentTextStore';
import {putBack} from './putBack';

/** By field id. They are kept as unsent text is, since GitHub may no longer have them. */
export const valueBackups = defineUnsent({
  name: 'valueBackup',
  schema: ValueBackupSchema,
});

/** By field id, why its values couldn't be checked or put back. */
export const useRestoreFailures = defineAccountStore<
  Record<string, Failure | undefined>
>(() => () => ({}));

/** One edit of a field's lists at a time, from its backup to its last restored value. */
export const inBackupTurn = <Result>(
  account: Account,
  fieldId: string,
  work: () => Promise<Result>,
) => inTurn(account, {id: `backup ${fieldId}`, aspect: 'values'}, work);

export async function fetchValuesToKeep(
  account: Account,
  {id: projectId, itemCount}: Project,
  fieldId: string,
): Promise<ItemValue[]> {
  checkBackupSize(itemCount);
  const {github} = account;
  const startedAt = github.toGitHubTime(Date.now());
  const read = (itemIds: string[]) =>
    fetchItemValues(github, {projectId, fieldId}, itemIds);
  // The list may still lack items that were just added here.
  const ids = union(
    await fetchAllItemIds(github, projectId),
    recordsOf(account).orders.get(projectId) ?? [],
  );
  checkBackupSize(ids.length);
  const items = await read(ids);

  // That takes minutes in a large project, and the team works on meanwhile.
  const {stamps} = await fetchRecentChanges(github, projectId, startedAt);
  const stampsRead = new Map(items.map(it => [it.id, it.updatedAt]));
  const changed = await read(
    stamps
      .filter(it => it.updatedAt !== stampsRead.get(it.id))
      .map(({id}) => id),
  );
  return lastOfEach([...items, ...changed], ({id}) => id).filter(
    ({value}) => value.length > 0,
  );
}

/**
 * Puts back whatever GitHub dropped of a field's backup, and only then discards it.
 * Call it in the field's turn.
 */
export async function restoreBackup(
  account: Account,
  fieldId: string,
  {isWriteConfirmed = false} = {},
): Promise<Outcome<unknown>> {
  await unsentTextOf(account).whenLoaded;
  const slot = valueBackups.at(account, fieldId);
  const backup = slot.get();
  if (!backup) {
    return DONE;
  }
  const failures = useRestoreFailures.of(account);
  failures.setState({[fieldId]: undefined});
  // A write that got no answer could still drop values after they were checked.
  const wait = isWriteConfirmed
    ? 0
    : account.github.inDoubtUntil() - monotonicNow();
  const outcome = await outcomeOf(
    sleep(Math.max(0, wait), account.signal).then(() =>
      putBack(account, fieldId, backup, slot.keep),
    ),
  );
  if (account.signal.aborted) {
    return outcome;
  }
  const {show} = toastsOf(account);
  if (outcome.ok) {
    await slot.discard();
    if (outcome.value > 0) {
      show({
        message: `Put back ${countOf(outcome.value, `${backup.fieldName} value`)} that GitHub dropped`,
      });
    }
  } else {
    failures.setState({[fieldId]: outcome.failure});
    // A deleted project would be reported at every launch.
    if (!isNoAccess(outcome.failure)) {
      show({
        message: `${backup.fieldName} values are still to be checked. ${failureLine(outcome.failure)}`,
        tone: 'bad',
      });
    }
  }
  return outcome;
}

export const discardBackup = (account: Account, fieldId: string) =>
  inBackupTurn(account, fieldId, valueBackups.at(account, fieldId).discard);

/** Finishes what a lost connection or an earlier run of the app left. */
export async function restoreBackups(account: Account): Promise<void> {
  await unsentTextOf(account).whenLoaded;
  if (useDevice.of(account.app).getState().isOnline) {
    for (const {id} of valueBackups.list(account)) {
      await inBackupTurn(account, id, () => restoreBackup(account, id));
    }
  }
}

/** Restores backups at launch, and whenever the app or the network comes back. */
export function useBackupRestoring(): void {
  const account = useAccount();
  useEffect(() => {
    restoreBackups(account);
    return onResume(account.app, () => restoreBackups(account));
  }, [account]);
}
