import {batching} from '../../api/github/transport/batch';
import {DONE, type Outcome} from '../../domain/outcome';
import {conflictOf} from '../../domain/textEdit/merge';
import type {Account} from '../scope';
import {toastsOf} from '../toastStore';
import {noteOpenStep} from './editNotes';
import {enqueue} from './engine';
import type {Intent, IntentResult, Step} from './step';
import {announceVerdict} from './unconfirmed';

interface RunOptions {
  /** The caller shows a failure itself, in place of the toast. */
  isQuiet?: boolean;
}

/** The one way to write. Toasts a failure, and later what became of an unconfirmed step. */
export async function runIntent(
  account: Account,
  intent: Intent,
  {isQuiet}: RunOptions = {},
): Promise<IntentResult> {
  const github = intent.isOneRequest ? batching(account.github) : undefined;
  const noted = intent.steps.map(step => noteOpenStep(account, step));
  const [result = {steps: []}] = await enqueue(account, [intent]).run(github);
  noted.forEach(removeNote => removeNote());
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
