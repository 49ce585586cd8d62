import {sleep} from '../../api/sleep';
import {monotonicNow} from '../../domain/clock';
import {isRefusal, toFailure} from '../../domain/failure';
import {valueOrThrow, type Outcome} from '../../domain/outcome';
import {perScope, type Account} from '../scope';

// For writes that must not happen twice, such as creating an item or posting a comment.

const LOOK_AGAIN_MS = 1_500;

/** Makes a function by which a second tap joins the action under way for its key. */
export function singleFlight<Result>() {
  const underWayIn = perScope(
    (_: Account) => new Map<string, Promise<Result>>(),
  );
  return (account: Account, key: string, start: () => Promise<Result>) => {
    const underWay = underWayIn(account);
    const action =
      underWay.get(key) ?? start().finally(() => underWay.delete(key));
    underWay.set(key, action);
    return action;
  };
}

interface NotedWrite<Value> {
  /** Puts the attempt on the disk. */
  note(): Promise<Outcome>;
  send(): Promise<Value>;
  /** Takes the note back, when the write certainly didn't happen. */
  withdraw(): Promise<Outcome>;
}

/** Sends a write only once a later run would know to look for it. */
export async function sendNoted<Value>({
  note,
  send,
  withdraw,
}: NotedWrite<Value>): Promise<Value> {
  try {
    valueOrThrow(await note());
    return await send();
  } catch (error) {
    if (isRefusal(toFailure(error))) {
      await withdraw();
    }
    throw error;
  }
}

/** Looks for what an unanswered write made, for as long as GitHub may be working on it. */
export async function lookForWrite<Found>(
  {github, signal}: Account,
  look: () => Promise<Found | undefined>,
  until = github.inDoubtUntil(),
): Promise<Found | undefined> {
  for (;;) {
    const isLastLook = monotonicNow() >= until;
    const found = await look();
    if (found || isLastLook) {
      return found;
    }
    await sleep(LOOK_AGAIN_MS, signal);
  }
}
