import {monotonicNow} from '../../domain/clock';
import {isNoAccess} from '../../domain/failure';
import {outcomeOf} from '../../domain/outcome';
import {onResume, useDevice} from '../deviceStore';
import {MAX_LAG_MS} from '../../domain/projectItem/syncStrategy';
import {useResourceStates} from '../resource/stateStore';
import {perScope, type Account} from '../scope';
import {inTurn} from './queues';
import {targetKey, type PlannedStep, type Step} from './step';

const FIRST_RECHECK_MS = 2_000;
const SLOWEST_RECHECK_MS = 120_000;

/** By target: the last step, if it is unconfirmed. */
const unconfirmedStepsOf = perScope((_: Account) => new Map<string, Step>());

const keyOf = ({target}: Step) => targetKey(target);

/** Once a step is done, an earlier unconfirmed one on the same target is no longer looked for. */
export const forgetUnconfirmed = (account: Account, step: Step) =>
  unconfirmedStepsOf(account).delete(keyOf(step));

/** Resolves after the time, or sooner on a reconnect, a pull to refresh or a sign-out. */
async function waitForRecheck(account: Account, ms: number) {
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
    !account.signal.aborted && unconfirmed.get(keyOf(step)) === step;
  unconfirmed.set(keyOf(step), step);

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

  for (let wait = FIRST_RECHECK_MS; isWanted(); wait *= 2) {
    await waitForRecheck(account, Math.min(wait, SLOWEST_RECHECK_MS));
    const verdict = await inTurn(account, step.target, look);
    if (verdict !== undefined) {
      return verdict;
    }
  }
  return undefined;
}
