import {sleep} from '../../api/sleep';
import {monotonicNow} from '../../domain/clock';
import {perScope, type Account} from '../scope';
import {targetKey, type Step} from './step';

/** By value: until when a write whose connection was cut may still land. */
const deadlinesOf = perScope((_: Account) => new Map<string, number>());

const keyOf = ({target}: Step) => target.sharedValue ?? targetKey(target);

/** Holds even if a read-back finds the value, which may have been there before. */
export const noteCutWrite = (account: Account, step: Step) =>
  deadlinesOf(account).set(keyOf(step), account.github.inDoubtUntil());

/** Waits until a cut write of the same value can't land on top of this one. */
export async function waitOutCutWrite(account: Account, step: Step) {
  const wait = (deadlinesOf(account).get(keyOf(step)) ?? 0) - monotonicNow();
  if (wait > 0) {
    await sleep(wait, account.signal);
  }
}
