import {outcomeOf} from '../../domain/outcome';
import {progressOf} from '../../domain/planning/figures';
import type {Sprint} from '../../domain/planning/sprints';
import type {Entry, Iteration} from '../../domain/project';
import {choiceValue, isSameValue} from '../../domain/project/fieldValues';
import {planArchiving, type Plan} from '../../domain/projectItem/plans';
import {askedItem, pendingStepsOf} from '../edit';
import type {BulkOptions, BulkReport} from '../edit/bulkRun';
import {runBulk} from '../edit/bulkStore';
import {ARCHIVING, intentOf} from '../projectItem/bulkIntents';
import {rereadItems} from '../projectItem/sync/reread';
import {MAX_SELECTED} from '../projectView/selectionStore';
import {recordsOf} from '../records/recordStore';
import type {Account} from '../scope';
import {toastsOf} from '../toastStore';

/** Why an item no longer belongs in the list that it was chosen from. */
function changeSince(
  account: Account,
  {field, measure}: Sprint,
  {entry: seen, change}: Plan,
) {
  const {confirmedItem, contents} = recordsOf(account);
  const confirmed = confirmedItem(seen.item.id);
  if (!confirmed) {
    return 'It is no longer in the project.';
  }
  const item = askedItem(pendingStepsOf(account), confirmed);
  const now = {...seen, item, content: contents.get(item.contentId ?? '')};
  const before = seen.item.fieldValues[field.id];
  // A try whose reply was lost may have moved it already.
  const wanted = change && 'field' in change ? change.value : before;
  if (
    ![before, wanted].some(it => isSameValue(it, item.fieldValues[field.id]))
  ) {
    return `Its ${field.name} has been changed since.`;
  }
  const progress = progressOf(now, measure);
  return progress === progressOf(seen, measure)
    ? undefined
    : `It has been ${progress === 'unfinished' ? 'reopened' : progress} since.`;
}

/** One run of at most 50 items. They are read first, so that what a colleague just changed is left alone. */
async function runUnlessChanged(
  account: Account,
  sprint: Sprint,
  allPlans: Plan[],
  options: BulkOptions,
): Promise<BulkReport | undefined> {
  const plans = allPlans.slice(0, MAX_SELECTED);
  const items = plans.map(({entry}) => entry.item);
  const read = await outcomeOf(rereadItems(account, items));
  if (!read.ok) {
    toastsOf(account).showFailure(read.failure);
    return undefined;
  }
  const intents = plans.map(plan =>
    intentOf({...plan, refusal: changeSince(account, sprint, plan)}),
  );
  const retry = (ids: string[]) =>
    runUnlessChanged(
      account,
      sprint,
      plans.filter(({entry}) => ids.includes(entry.item.id)),
      options,
    );
  return runBulk(account, intents, {...options, retry});
}

/** Gives items an iteration of the sprint's field, or none. */
export function moveToIteration(
  account: Account,
  sprint: Sprint,
  entries: readonly Entry[],
  to: Iteration | undefined,
) {
  const {field} = sprint;
  const value = choiceValue('iteration', to ? [to.id] : []);
  return runUnlessChanged(
    account,
    sprint,
    entries.map(entry => ({entry, change: {item: entry.item, field, value}})),
    {detail: `Moved to ${to?.title ?? 'the backlog'}`},
  );
}

export const archivableIn = ({finished}: Sprint): Entry[] =>
  finished.filter(({item}) => !item.archived);

export const archiveFinished = (account: Account, sprint: Sprint) =>
  runUnlessChanged(
    account,
    sprint,
    archivableIn(sprint).map(entry => planArchiving(entry, true)),
    ARCHIVING,
  );
