import pLimit from 'p-limit';
import {throwIfCancelled} from '../../api/sleep';
import {Failure, isInconclusive, toFailure} from '../../domain/failure';
import {OFFLINE_HINT} from '../../domain/failureText';
import type {Outcome} from '../../domain/outcome';
import {useDevice} from '../deviceStore';
import {defineAccountStore, perScope, type Account} from '../scope';
import {toastsOf} from '../toastStore';

/** A record, and the part of it that an edit changes: a field's id, "labels", … */
export interface EditTarget {
  id: string;
  aspect: string;
}

interface Edit<Value> {
  /** Shown as pending until the edit ends. */
  targets: EditTarget[];
  send(): Promise<Value>;
  /** After a lost reply: what `send` would have given, or undefined if the write didn't happen. */
  readBack(failure: Failure): Promise<Value | undefined>;
  /** Puts GitHub's word into the stores, and thereby the cache. */
  apply(value: Value): void | Promise<void>;
  /** The caller shows a failure itself, in place of the toast. */
  isQuiet?: boolean;
}

const usePendingEdits = defineAccountStore<{targets: EditTarget[]}>(
  () => () => ({targets: []}),
);

/** Whether GitHub has yet to confirm an edit of that record, or of one aspect of it. */
export const useIsPending = (
  id: string | undefined,
  aspect?: string,
): boolean =>
  usePendingEdits(({targets}) =>
    targets.some(
      target => target.id === id && (!aspect || target.aspect === aspect),
    ),
  );

/** For edits that read a text and write it back: of two that both read first, one would be lost. */
export const rewriteQueueOf = perScope((_: Account) => pLimit(1));

async function sendOrReadBack<Value>(edit: Edit<Value>): Promise<Value> {
  try {
    return await edit.send();
  } catch (error) {
    const failure = toFailure(error);
    const found = isInconclusive(failure)
      ? await edit.readBack(failure).catch(() => undefined)
      : undefined;
    if (found === undefined) {
      throw failure;
    }
    return found;
  }
}

/** The one way to write: send, apply the reply, report. Nothing is queued or sent twice. */
export async function runEdit<Value>(
  account: Account,
  edit: Edit<Value>,
): Promise<Outcome<Value>> {
  const pending = usePendingEdits.of(account);
  pending.setState(({targets}) => ({targets: [...targets, ...edit.targets]}));
  try {
    if (!useDevice.of(account.app).getState().isOnline) {
      throw new Failure('offline', OFFLINE_HINT);
    }
    const value = await sendOrReadBack(edit);
    throwIfCancelled(account.signal);
    await edit.apply(value);
    return {ok: true, value};
  } catch (error) {
    const failure = account.signal.aborted
      ? new Failure('cancelled')
      : toFailure(error);
    if (!edit.isQuiet) {
      toastsOf(account.app).showFailure(failure);
    }
    return {ok: false, failure};
  } finally {
    pending.setState(({targets}) => ({
      targets: targets.filter(target => !edit.targets.includes(target)),
    }));
  }
}
