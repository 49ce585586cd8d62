import {useEffect} from 'react';
import {fetchProject} from '../../api/github/project/project';
import {fetchItemsById} from '../../api/github/projectItem/items';
import {
  fetchAllItemIds,
  fetchItemValues,
} from '../../api/github/projectSetup/itemValues';
import {batching} from '../../api/github/transport/batch';
import {sleep} from '../../api/sleep';
import {Failure} from '../../domain/failure';
import {failureLine} from '../../domain/failureText';
import {chunksOf, union} from '../../domain/lists';
import {outcomeOf, valueOrThrow, type Outcome} from '../../domain/outcome';
import type {Project, ProjectField, ProjectItem} from '../../domain/project';
import {pickedIn} from '../../domain/project/fieldValues';
import {
  checkBackupSize,
  droppedValues,
  restoredValue,
  ValueBackupSchema,
  type ItemValue,
  type ValueBackup,
} from '../../domain/projectSetup/valueBackup';
import {countOf} from '../../domain/text';
import {onResume, useDevice} from '../deviceStore';
import type {Intent} from '../edit';
import {enqueue} from '../edit/engine';
import {inTurn} from '../edit/queues';
import {fieldStep} from '../projectItem/fieldEdits';
import {archiveStep} from '../projectItem/itemEdits';
import {recordsOf} from '../records/recordStore';
import {defineAccountStore, useAccount, type Account} from '../scope';
import {toastsOf} from '../toastStore';
import {defineUnsent} from '../unsentKind';
import {unsentTextOf} from '../unsentTextStore';

/** Few enough that each is written within seconds of being read. */
const RESTORED_AT_ONCE = 20;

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
  // The list may still lack items that were just added here.
  const ids = union(
    await fetchAllItemIds(account.github, projectId),
    recordsOf(account).orders.get(projectId) ?? [],
  );
  checkBackupSize(ids.length);
  const items = await fetchItemValues(
    account.github,
    {projectId, fieldId},
    ids,
  );
  return items.filter(({value}) => value.length > 0);
}

/** A value that someone has set since stays. */
function restoreIntent(
  backup: ValueBackup,
  field: ProjectField,
  item: ProjectItem,
): Intent {
  const held = item.fieldValues[field.id];
  const saved = backup.items.find(({id}) => id === item.id);
  const value =
    saved &&
    pickedIn(field, held).length === 0 &&
    restoredValue(backup, saved, field);
  const endsArchived = item.archived
    ? value
    : backup.unarchivedIds.includes(item.id);
  return {
    hasIndependentSteps: true,
    steps: [
      value && item.archived && archiveStep({item, archived: false}),
      value && fieldStep({item, field, value, onlyIf: {value: held}}),
      endsArchived && archiveStep({item, archived: true}),
    ].filter(step => !!step),
  };
}

/** Works through a backup, storing how far it has come. Gives the number of values that were dropped. */
async function putBack(account: Account, fieldId: string, stored: ValueBackup) {
  const {github} = account;
  const {projectId} = stored;
  const records = recordsOf(account);
  let backup = stored;
  async function note(progress: Partial<ValueBackup>) {
    backup = {...backup, ...progress};
    valueOrThrow(await valueBackups.at(account, fieldId).keep(backup));
  }
  const idsOf = (items: readonly {id: string}[]) => items.map(({id}) => id);

  const project = await fetchProject(github, projectId);
  const field = project.fields.find(({id}) => id === fieldId);
  records.put({projects: [project]});
  if (!field) {
    return 0;
  }
  const dropped = backup.isDropped
    ? backup.items
    : droppedValues(
        backup.items,
        await fetchItemValues(
          github,
          {projectId, fieldId},
          idsOf(backup.items),
        ),
        field,
      );

  const writer = batching(github);
  for (const [turn, chunk] of chunksOf(dropped, RESTORED_AT_ONCE).entries()) {
    const asOf = records.mark();
    const found = await fetchItemsById(github, projectId, idsOf(chunk));
    records.put(found, asOf);
    if (found.items.length + found.goneIds.length < chunk.length) {
      throw new Failure('incomplete', 'some items');
    }
    await note({
      isDropped: true,
      items: dropped.slice(turn * RESTORED_AT_ONCE),
      unarchivedIds: idsOf(
        found.items.filter(
          ({id, archived}) => archived || backup.unarchivedIds.includes(id),
        ),
      ),
    });
    const intents = found.items.map(item => restoreIntent(backup, field, item));
    const results = await enqueue(account, intents).run(writer);
    for (const ended of results.flatMap(({steps}) => steps)) {
      if (ended.status !== 'done' && ended.failure.kind !== 'changedSince') {
        throw ended.failure;
      }
    }
  }
  return dropped.length;
}

/**
 * Puts back whatever GitHub dropped of a field's backup, and only then discards it.
 * Call it in the field's turn.
 */
export async function settleBackup(
  account: Account,
  fieldId: string,
  {isWriteConfirmed = false} = {},
): Promise<Outcome<unknown>> {
  await unsentTextOf(account).whenLoaded;
  const slot = valueBackups.at(account, fieldId);
  const backup = slot.get();
  if (!backup) {
    return {ok: true, value: 0};
  }
  const failures = useRestoreFailures.of(account);
  failures.setState({[fieldId]: undefined});
  // A write that got no answer could still drop values after they were checked.
  const wait = isWriteConfirmed
    ? 0
    : account.github.inDoubtUntil() - Date.now();
  const outcome = await outcomeOf(
    sleep(Math.max(0, wait), account.signal).then(() =>
      putBack(account, fieldId, backup),
    ),
  );
  if (account.signal.aborted) {
    return outcome;
  }
  const {show} = toastsOf(account.app);
  if (outcome.ok) {
    await slot.discard();
    if (outcome.value > 0) {
      show({
        message: `Put back ${countOf(outcome.value, `${backup.fieldName} value`)} that GitHub dropped`,
      });
    }
  } else {
    failures.setState({[fieldId]: outcome.failure});
    show({
      message: `${backup.fieldName} values are still to be checked. ${failureLine(outcome.failure)}`,
      tone: 'bad',
    });
  }
  return outcome;
}

/** Finishes what a lost connection or an earlier run of the app left. */
export async function settleBackups(account: Account): Promise<void> {
  await unsentTextOf(account).whenLoaded;
  if (useDevice.of(account.app).getState().isOnline) {
    for (const {id} of valueBackups.list(account)) {
      await inBackupTurn(account, id, () => settleBackup(account, id));
    }
  }
}

/** Settles backups at launch, and whenever the app or the network comes back. */
export function useBackupSettling(): void {
  const account = useAccount();
  useEffect(() => {
    settleBackups(account);
    return onResume(account.app, () => settleBackups(account));
  }, [account]);
}
