import {fetchProject} from '../../api/github/project/project';
import {fetchItemsById} from '../../api/github/projectItem/items';
import {fetchItemValues} from '../../api/github/projectSetup/itemValues';
import {batching} from '../../api/github/transport/batch';
import {Failure} from '../../domain/failure';
import {chunksOf, except, union} from '../../domain/lists';
import {valueOrThrow, type Outcome} from '../../domain/outcome';
import type {ProjectField, ProjectItem} from '../../domain/project';
import {pickedIn} from '../../domain/project/fieldValues';
import {
  droppedValues,
  restoredValue,
  type ItemValue,
  type ValueBackup,
} from '../../domain/projectSetup/valueBackup';
import type {Intent, IntentResult} from '../edit';
import {enqueue} from '../edit/engine';
import {fieldStep} from '../projectItem/fieldEdits';
import {archiveStep} from '../projectItem/itemEdits';
import {recordsOf} from '../records/recordStore';
import type {Account} from '../scope';

/** Few enough that each is written within seconds of being read. */
const RESTORED_AT_ONCE = 20;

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

const failureIn = ({steps}: IntentResult) =>
  steps
    .flatMap(ended => (ended.status === 'done' ? [] : ended.failure))
    .find(({kind}) => kind !== 'changedSince');

/** Works through a backup, storing how far it has come. Gives the number of values that were dropped. */
export async function putBack(
  account: Account,
  fieldId: string,
  stored: ValueBackup,
  keep: (backup: ValueBackup) => Promise<Outcome>,
) {
  const {github} = account;
  const {projectId} = stored;
  const records = recordsOf(account);
  let backup = stored;
  async function note(progress: Partial<ValueBackup>) {
    backup = {...backup, ...progress};
    valueOrThrow(await keep(backup));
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
        backup,
        await fetchItemValues(
          github,
          {projectId, fieldId},
          idsOf(backup.items),
        ),
        field,
      );

  const writer = batching(github);

  /** Gives those that couldn't be read or written. */
  const restore = async (chunk: ItemValue[]) => {
    const asOf = records.mark();
    const found = await fetchItemsById(github, projectId, idsOf(chunk));
    records.put(found, asOf);
    await note({
      unarchivedIds: union(
        backup.unarchivedIds,
        idsOf(found.items.filter(({archived}) => archived)),
      ),
    });
    const intents = found.items.map(item => restoreIntent(backup, field, item));
    const results = await enqueue(account, intents).run(writer);
    return chunk
      .filter(({id}) => !found.goneIds.includes(id))
      .flatMap(item => {
        const result = results[idsOf(found.items).indexOf(item.id)];
        const failure = result
          ? failureIn(result)
          : new Failure('incomplete', 'some items');
        return failure ? {item, failure} : [];
      });
  };

  let lastFailure: Failure | undefined;
  if (dropped.length > 0) {
    await note({isDropped: true, items: dropped});
  }
  for (const chunk of chunksOf(dropped, RESTORED_AT_ONCE)) {
    const failed = await restore(chunk);
    // They go last, so that a few items that GitHub refuses never hold up the rest.
    const items = [
      ...except(backup.items, chunk),
      ...failed.map(it => it.item),
    ];
    await note({
      items,
      unarchivedIds: backup.unarchivedIds.filter(id =>
        items.some(item => item.id === id),
      ),
    });
    lastFailure = failed[0]?.failure ?? lastFailure;
    if (failed.length === chunk.length) {
      break;
    }
  }
  if (lastFailure) {
    throw lastFailure;
  }
  return dropped.length;
}
