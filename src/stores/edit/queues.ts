import {perScope, type Account} from '../scope';
import type {EditTarget} from './step';

interface Ticket {
  number: number;
  hasLeft: Promise<void>;
}

/** By record id: the tickets that haven't left its queue. */
const queuesOf = perScope((_: Account) => new Map<string, Set<Ticket>>());

let lastNumber = 0;

const queueIdsOf = (targets: EditTarget[]) =>
  new Set(
    targets
      .flatMap(({id, relatedIds = []}) => [id, ...relatedIds])
      .filter(id => id !== undefined),
  );

/** A place in any number of records' queues, held until `leave`. */
export function createTicket(account: Account) {
  const queues = queuesOf(account);
  const joined = new Map<string, Set<Ticket>>();
  let release = () => {};
  const ticket: Ticket = {
    number: (lastNumber += 1),
    hasLeft: new Promise(resolve => {
      release = resolve;
    }),
  };

  function joinQueue(id: string) {
    const queue = queues.get(id) ?? new Set();
    queues.set(id, queue.add(ticket));
    joined.set(id, queue);
    return [...queue]
      .filter(({number}) => number < ticket.number)
      .map(({hasLeft}) => hasLeft);
  }

  return {
    leave() {
      joined.forEach((queue, id) => {
        if (queue.delete(ticket) && queue.size === 0) {
          queues.delete(id);
        }
      });
      release();
    },
    /** Resolves when older tickets have left the targets' queues. A newer one may be waiting for this one. */
    join: (targets: EditTarget[]) =>
      Promise.all([...queueIdsOf(targets)].flatMap(joinQueue)),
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
