import {monotonicNow} from '../../domain/clock';
import {isNoAccess} from '../../domain/failure';
import {outcomeOf} from '../../domain/outcome';
import {MAX_LAG_MS} from '../../domain/projectItem/syncStrategy';
import {onResume, useDevice} from '../deviceStore';
import {useResourceStates} from '../resource/stateStore';
import {perScope, type Account} from '../scope';
import {toastsOf} from '../toastStore';
import {noteOpenStep, subjectOf} from './editNotes';
import {inTurn} from './queues';
import {targetKey, type PlannedStep, type Step, type StepResult} from './step';

const FIRST_RECHECK_MS = 2_000;
const SLOWEST_RECHECK_MS = 120_000;

/** By target: the last step, if it is unconfirmed. */
const unconfirmedStepsOf = perScope(
  (_: Account) => new Map<string, {step: Step; removeNote(): void}>(),
);

const keyOf = ({target}: Step) => targetKey(target);

/** Once a step is done, an earlier unconfirmed one on the same target is no longer looked for. */
export function forgetUnconfirmed(account: Account, step: Step) {
  const unconfirmed = unconfirmedStepsOf(account);
  unconfirmed.get(keyOf(step))?.removeNote();
  unconfirmed.delete(keyOf(step));
}

/** Waits longer with each try, but only until a reconnect, a pull to refresh or a sign-out. */
export async function waitForRecheck(account: Account, tries: number) {
  const ms = Math.min(FIRST_RECHECK_MS * 2 ** tries, SLOWEST_RECHECK_MS);
  const stops: (() => void)[] = [];
  await new Promise<unknown>(resolve => {
    const timer = setTimeout(() => resolve(undefined), ms);
    account.signal.addEventListener('abort', resolve);
    stops.push(
      () => clearTimeout(timer),
      () => account.signal.removeEventListener('abort', resolve),
      onResume(account.app, () => resolve(undefined)),
      useResourceStates.of(account).subscribe((now, before) => {
        const isPulled = (id: string) =>
          now[id]?.isRefreshing && !before[id]?.isRefreshing;
        if (Object.keys(now).some(isPulled)) {
          resolve(undefined);
        }
      }),
    );
  });
  stops.forEach(stop => stop());
}

/** Looks for an unconfirmed write until it is found, and applied, or can't have happened. */
export async function recheck(
  account: Account,
  step: Step,
  planned: PlannedStep<unknown>,
): Promise<boolean | undefined> {
  const unconfirmed = unconfirmedStepsOf(account);
  const showsBy =
    account.github.inDoubtUntil() + (planned.readBackLags ? MAX_LAG_MS : 0);
  const isWanted = () =>
    !account.signal.aborted && unconfirmed.get(keyOf(step))?.step === step;
  const removeNote = noteOpenStep(account, step, true);
  forgetUnconfirmed(account, step);
  unconfirmed.set(keyOf(step), {step, removeNote});

  async function look(): Promise<boolean | undefined> {
    if (!isWanted() || !useDevice.of(account.app).getState().isOnline) {
      return undefined;
    }
    const isLastLook = monotonicNow() >= showsBy;
    const found = await outcomeOf(planned.readBack());
    const hasHappened = found.ok && found.value !== undefined;
    const isRuledOut = found.ok ? isLastLook : isNoAccess(found.failure);
    if (!hasHappened && !isRuledOut) {
      return undefined;
    }
    forgetUnconfirmed(account, step);
    if (hasHappened) {
      await planned.apply(found.value, true);
    }
    return hasHappened;
  }

  for (let tries = 0; isWanted(); tries += 1) {
    await waitForRecheck(account, tries);
    const verdict = await inTurn(account, step.target, look);
    if (verdict !== undefined) {
      return verdict;
    }
  }
  removeNote();
  return undefined;
}

export const showVerdict = (
  account: Account,
  isSaved: boolean,
  title?: string,
) =>
  toastsOf(account).show({
    message: isSaved
      ? 'The unconfirmed change was saved after all'
      : 'The unconfirmed change wasn’t saved',
    detail: title,
    tone: isSaved ? 'plain' : 'bad',
  });

/** Toasts what became of a step that ended unconfirmed, once that is known. */
export async function announceVerdict(
  account: Account,
  ended: StepResult,
  {onlyIfUnsaved = false} = {},
) {
  const isSaved =
    ended.status === 'unconfirmed' ? await ended.verdict : undefined;
  if (isSaved === undefined || account.signal.aborted) {
    return;
  }
  if (!isSaved || !onlyIfUnsaved) {
    showVerdict(account, isSaved, subjectOf(account, ended.step));
  }
}
