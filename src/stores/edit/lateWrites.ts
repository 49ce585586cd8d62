import {MAX_WORK_MS} from '../../api/github/transport/processingMeter';
import {sleep} from '../../api/sleep';
import {monotonicNow} from '../../domain/clock';
import {perScope, type Account, type AppScope} from '../scope';
import {targetKey, type EditTarget} from './step';

/** By value: until when a write whose connection was cut may still land. A sign-out cuts it too. */
const deadlinesOf = perScope((_: AppScope) => new Map<string, number>());

const keyOf = (target: EditTarget) => target.sharedValue ?? targetKey(target);

/** Holds even if a read-back finds the value, which may have been there before. */
export const noteCutWrite = (
  {app, github, signal}: Account,
  target: EditTarget,
) =>
  deadlinesOf(app).set(
    keyOf(target),
    signal.aborted ? monotonicNow() + MAX_WORK_MS : github.inDoubtUntil(),
  );

/** Waits until a cut write of the same value can't land on top of this one. */
export async function waitOutCutWrite(
  {app, signal}: Account,
  target: EditTarget,
) {
  const wait = (deadlinesOf(app).get(keyOf(target)) ?? 0) - monotonicNow();
  if (wait > 0) {
    await sleep(wait, signal);
  }
}
