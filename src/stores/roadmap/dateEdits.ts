import {shortDay, today} from '../../domain/calendar';
import {Failure} from '../../domain/failure';
import {failureLine} from '../../domain/failureText';
import {withFieldValue, type FieldValue} from '../../domain/project';
import {dateOf, isSameValue, valueText} from '../../domain/project/fieldValues';
import type {FieldChange} from '../../domain/projectItem/itemChange';
import type {DatePlan} from '../../domain/roadmap/shift';
import {spanText} from '../../domain/roadmap/span';
import {defineStep, runIntent, toastWithUndo, type StepMaker} from '../edit';
import type {BulkIntent, BulkOptions} from '../edit/bulkRun';
import {runBulk} from '../edit/bulkStore';
import {entryIntent} from '../projectItem/bulkIntents';
import {
  fetchFieldValue,
  fieldStep,
  storeFieldValue,
} from '../projectItem/fieldEdits';
import type {Account} from '../scope';
import {toastsOf} from '../toastStore';

interface DateChange {
  change: FieldChange;
  /** The value that the new one was worked out from. */
  seen?: FieldValue;
  /** The bar's other end, which must still have this value, or the two could cross. */
  kept?: FieldChange;
  isUndo?: boolean;
}

/** GitHub's value. One that is neither the seen nor the wanted is shown, and refuses the change. */
async function fetchUnchanged(
  account: Account,
  {change, seen, isUndo}: DateChange,
) {
  const {field, value} = change;
  const current = await fetchFieldValue(account, change);
  if (!isSameValue(current, seen) && !isSameValue(current, value)) {
    await storeFieldValue(account, {...change, value: current});
    const day = dateOf(current);
    const text = day ? shortDay(day, today()) : valueText(field, current);
    throw new Failure(
      'changedSince',
      isUndo ? undefined : `${field.name} is ${text || 'empty'} on GitHub now.`,
    );
  }
  return current;
}

/** The changes that were planned while GitHub had the value that they start from. Only those can be undone. */
const reversible = new WeakSet<FieldChange>();

/**
 * A field's step that goes from one value to another, never "a week on". So a retry
 * can't shift twice, and a date that a colleague has changed is left alone.
 */
const dateStep: StepMaker<DateChange, FieldChange> = defineStep({
  target: ({change}) => fieldStep(change).target,

  expected: ({change}) => fieldStep(change).kind.expected?.(change),

  expectItem: (item, {change: {field, value}}) =>
    withFieldValue(item, field.id, value),

  async plan(account, asked) {
    const {change, seen, kept} = asked;
    const [current] = await Promise.all([
      fetchUnchanged(account, asked),
      kept &&
        fetchUnchanged(account, {...asked, change: kept, seen: kept.value}),
    ]);
    if (isSameValue(current, seen)) {
      reversible.add(change);
    }
    return {
      ...(await fieldStep(change).kind.plan(account, change)),
      inverse: reversible.has(change)
        ? dateStep({
            change: {...change, value: seen},
            seen: change.value,
            kept,
            isUndo: true,
          })
        : undefined,
    };
  },
});

function datesIntent({
  entry,
  writes,
  keptField,
  refusal,
}: DatePlan): BulkIntent {
  const {item} = entry;
  const kept = keptField && {
    item,
    field: keptField,
    value: item.fieldValues[keptField.id],
  };
  const steps = writes.map(({field, value}) =>
    dateStep({
      change: {item, field, value},
      seen: item.fieldValues[field.id],
      kept,
    }),
  );
  return {...entryIntent(entry, steps, refusal), isOneRequest: true};
}

/** Writes one item's dates, and toasts how it went, with Undo. */
export async function saveDates(
  account: Account,
  plan: DatePlan,
): Promise<void> {
  const {after, refusal, writes} = plan;
  const toasts = toastsOf(account);
  if (refusal) {
    toasts.show({message: refusal, tone: 'bad'});
  }
  if (writes.length === 0) {
    return;
  }
  const result = await runIntent(account, datesIntent(plan), {isQuiet: true});
  const {failure, steps} = result;
  const saved = writes.find((_, index) => steps[index]?.status === 'done');
  if (!failure) {
    toastWithUndo(account, result, {
      message: after ? `Moved to ${spanText(after, today())}` : 'Dates cleared',
      slot: 'move',
    });
  } else if (saved) {
    toastWithUndo(account, result, {
      message: `Only ${saved.field.name} was saved`,
      detail: failureLine(failure),
      tone: 'bad',
    });
  } else {
    toasts.showFailure(failure);
  }
}

export const saveAllDates = (
  account: Account,
  plans: DatePlan[],
  options?: BulkOptions,
) => runBulk(account, plans.map(datesIntent), options);
