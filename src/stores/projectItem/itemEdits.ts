import {
  updateItems,
  updateItemPosition,
} from '../../api/github/projectItem/itemChanges';
import {Failure, isInconclusive} from '../../domain/failure';
import {union, placeAfter} from '../../domain/lists';
import {DONE, type Outcome} from '../../domain/outcome';
import type {ProjectItem} from '../../domain/project';
import {statusFieldOf} from '../../domain/project/fields';
import {
  applyChange,
  isChangeApplied,
  whatIsGone,
  type FieldChange,
  type ItemChange,
} from '../../domain/projectItem/itemChange';
import {runEdit} from '../edit/editStore';
import {projectFields} from '../project/projectFields';
import {recordsOf} from '../records/recordStore';
import {loaderOf} from '../resource';
import type {Account} from '../scope';
import {toastsOf} from '../toastStore';
import {ensureListed, knownItemsOfContent} from './heldItems';
import {changeOrder} from './sync/localOrder';
import {rereadAfterWorkflows, rereadItems} from './sync/reread';

/** An issue field's value lives on the issue, so it changes in every project that shows it. */
async function echoesOf(
  account: Account,
  change: ItemChange,
): Promise<FieldChange[]> {
  if (
    !('field' in change) ||
    !change.field.issueFieldId ||
    !change.item.contentId
  ) {
    return [];
  }
  const items = await knownItemsOfContent(account, change.item.contentId);
  return items.flatMap(item =>
    (recordsOf(account).projects.get(item.projectId)?.fields ?? [])
      .filter(field => field.issueFieldId === change.field.issueFieldId)
      .map(field => ({...change, item, field})),
  );
}

async function applyConfirmed(account: Account, change: ItemChange) {
  const amend = (made: ItemChange) =>
    recordsOf(account).amendItem(made.item, item => applyChange(item, made));
  amend(change);
  if ('archived' in change && !change.archived) {
    await ensureListed(account, change.item);
  }
  (await echoesOf(account, change)).forEach(amend);
}

/** A refusal usually means that an option or a right is gone, so the fields are read again. */
async function explainedOutcomes(
  account: Account,
  changes: ItemChange[],
  failures: (Failure | undefined)[],
): Promise<Outcome[]> {
  const refused = changes.filter((_, index) =>
    ['rejected', 'notFound', 'forbidden'].includes(failures[index]?.kind ?? ''),
  );
  await Promise.all(
    union(refused.map(({item}) => item.projectId)).map(id =>
      loaderOf(account, projectFields, id).load('changed'),
    ),
  );
  return changes.map((change, index) => {
    const failure = failures[index];
    if (!failure) {
      return DONE;
    }
    const project = recordsOf(account).projects.get(change.item.projectId);
    const loss = project && 'field' in change && whatIsGone(change, project);
    return {ok: false, failure: loss ? new Failure('rejected', loss) : failure};
  });
}

/**
 * Sends up to WRITES_A_REQUEST changes in one request, with an outcome for each
 * and no toast. Status moves show at once and roll back if they fail.
 */
export async function changeItems(
  account: Account,
  changes: ItemChange[],
): Promise<Outcome[]> {
  const records = recordsOf(account);
  const items = changes.map(({item}) => item);
  const isStatusMove = (change: ItemChange) => {
    const project = records.projects.get(change.item.projectId);
    return (
      project &&
      'field' in change &&
      statusFieldOf(project)?.id === change.field.id
    );
  };
  const endPreviews = changes
    .filter(isStatusMove)
    .map(change =>
      records.preview(change.item, item => applyChange(item, change)),
    );

  /** Clears each inconclusive failure whose change did happen. */
  async function verified(failures: (Failure | undefined)[]) {
    if (!failures.some(failure => failure && isInconclusive(failure))) {
      return failures;
    }
    try {
      await rereadItems(account, items);
    } catch {
      return failures;
    }
    return changes.map((change, index) => {
      const item = records.confirmedItem(change.item.id);
      return item && isChangeApplied(item, change)
        ? undefined
        : failures[index];
    });
  }

  const outcome = await runEdit(account, {
    isQuiet: true,
    targets: changes.map(change => ({
      id: change.item.id,
      aspect: 'field' in change ? change.field.id : 'archived',
    })),
    send: async () => verified(await updateItems(account.github, changes)),
    readBack: failure => verified(changes.map(() => failure)),
    async apply(failures) {
      const confirmed = changes.filter((_, index) => !failures[index]);
      await Promise.all(
        confirmed.map(change => applyConfirmed(account, change)),
      );
    },
  });
  endPreviews.forEach(end => end());
  rereadAfterWorkflows(account, items);

  const failures = outcome.ok
    ? outcome.value
    : changes.map(() => outcome.failure);
  return explainedOutcomes(account, changes, failures);
}

/** Sets a field, archives or unarchives, and toasts a failure. */
export async function changeItem(
  account: Account,
  change: ItemChange,
): Promise<Outcome> {
  const refusal = (await changeItems(account, [change])).find(
    outcome => !outcome.ok,
  );
  if (refusal) {
    toastsOf(account.app).showFailure(refusal.failure);
  }
  return refusal ?? DONE;
}

/** Moves an item behind another, or to the top by null. Pending, as "position", until confirmed. */
export const placeItem = (
  account: Account,
  item: ProjectItem,
  afterId: string | null,
): Promise<Outcome> =>
  runEdit(account, {
    targets: [{id: item.id, aspect: 'position'}],
    send: () => updateItemPosition(account.github, item, afterId),
    // Only the lagging list shows a position, so the next refresh has to tell.
    readBack: async () => undefined,
    apply: () =>
      changeOrder(account, item.projectId, ids =>
        placeAfter(ids, item.id, afterId),
      ),
  });
