import type {Account} from '../scope';
import {toastsOf, type Toast} from '../toastStore';
import {runIntent} from './runIntent';
import type {Intent, IntentResult} from './step';

/** Takes back the steps that were done, last first. It has no steps if nothing changed. */
export const undoOf = ({steps, isOneRequest}: IntentResult): Intent => ({
  steps: steps
    .flatMap(ended => (ended.status === 'done' && ended.inverse) || [])
    .reverse(),
  hasIndependentSteps: true,
  isOneRequest,
});

/** Shows a toast about an intent, with Undo if the intent changed anything. */
export function toastWithUndo(
  account: Account,
  result: IntentResult,
  toast: Omit<Toast, 'id' | 'action'>,
): void {
  const undo = undoOf(result);
  async function run() {
    const undone = await runIntent(account, undo);
    result.afterUndo?.(account, undone);
    return undone;
  }
  toastsOf(account).show({
    ...toast,
    action: undo.steps.length > 0 ? {label: 'Undo', run} : undefined,
  });
}
