import {perScope, type Account} from '../scope';
import type {EditTarget} from './step';

/** By record id: resolves when everything now in its queue has left. */
const tailsOf = perScope((_: Account) => new Map<string, Promise<unknown>>());

const queueIdsOf = (targets: EditTarget[]) =>
  new Set(
    targets
      .flatMap(({id, relatedIds = []}) => [id, ...relatedIds])
      .filter(id => id !== undefined),
  );

/** A place in any number of records' queues, held until `leave`. */
export function createTicket(account: Account) {
  const tails = tailsOf(account);
  let leave = () => {};
  const hasLeft = new Promise<void>(resolve => {
    leave = resolve;
  });

  function joinQueue(id: string) {
    const ahead = tails.get(id);
    const tail: Promise<unknown> = Promise.all([ahead, hasLeft]).then(
      () => tails.get(id) === tail && tails.delete(id),
    );
    tails.set(id, tail);
    return ahead;
  }

  return {
    leave,
    /** Resolves when those ahead in the targets' queues have left. */
    join: (targets: EditTarget[]) =>
      Promise.all([...queueIdsOf(targets)].map(joinQueue)),
  };
}

/** For a read whose answer must not be stored over a newer edit's. */
export async function inTurn<Result>(
  account: Account,
  target: EditTarget,
  work: () => Promise<Result>,
): Promise<Result> {
  const ticket = createTicket(account);
  await ticket.join([target]);
  return work().finally(ticket.leave);
}
