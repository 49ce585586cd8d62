import {batching} from '../../api/github/transport/batch';
import {DONE, type Outcome} from '../../domain/outcome';
import {conflictOf} from '../../domain/textEdit/merge';
import {recordsOf} from '../records/recordStore';
import type {Account} from '../scope';
import {toastsOf} from '../toastStore';
import {enqueue} from './engine';
import type {Intent, IntentResult, Step, StepResult} from './step';

interface RunOptions {
  /** The caller shows a failure itself, in place of the toast. */
  isQuiet?: boolean;
}

async function announceVerdict(account: Account, ended: StepResult) {
  const hasHappened =
    ended.status === 'unconfirmed' ? await ended.verdict : undefined;
  if (hasHappened === undefined || account.signal.aborted) {
    return;
  }
  const {items, contents} = recordsOf(account);
  const {id} = ended.step.target;
  toastsOf(account).show({
    message: hasHappened
      ? 'The unconfirmed change was saved after all'
      : 'The unconfirmed change wasn’t saved',
    detail: contents.get(items.get(id)?.contentId ?? id)?.title,
    tone: hasHappened ? 'plain' : 'bad',
  });
}

/** The one way to write. Toasts a failure, and later what became of an unconfirmed step. */
export async function runIntent(
  account: Account,
  intent: Intent,
  {isQuiet}: RunOptions = {},
): Promise<IntentResult> {
  const github = intent.isOneRequest ? batching(account.github) : undefined;
  const [result = {steps: []}] = await enqueue(account, [intent]).run(github);
  // A text conflict is a question, which the form asks.
  if (result.failure && !isQuiet && !conflictOf(result.failure)) {
    toastsOf(account).showFailure(result.failure);
  }
  result.steps.forEach(ended => announceVerdict(account, ended));
  return result;
}

export const toOutcome = ({failure}: IntentResult): Outcome =>
  failure ? {ok: false, failure} : DONE;

/** An intent of one step, with its follow-ups. Gives that step's value. */
export async function runStep<Value>(
  account: Account,
  step: Step<Value>,
  options?: RunOptions,
): Promise<Outcome<Value>> {
  const {steps, failure} = await runIntent(account, {steps: [step]}, options);
  const done = steps.find(ended => ended.status === 'done');
  return failure
    ? {ok: false, failure}
    : {ok: true, value: done?.value as Value};
}
