import {and, inArray, isNotNull, lte} from 'drizzle-orm';
import {sleep} from '../../src/api/sleep';
import type {Context} from '../context';
import {isLeaseFree, LEASE_MS} from '../db/lease';
import {links} from '../db/schema';
import {saveUnsavedRenewals} from '../github/credentials';
import {takeTurn} from './turn';

const POLL_MS = 250;
/** A turn mostly waits for GitHub, and holds no database connection meanwhile. */
const MAX_RUNNING_TURNS = 2_000;
/** Each claim queues for a connection behind the last one's turns, which paces a backlog. */
const USERS_PER_CLAIM = 50;

/** Leases the users who are due, longest waiting first. */
async function claimDueUsers({db, now}: Context, limit: number) {
  const due = db
    .select({userId: links.userId})
    .from(links)
    .where(
      and(
        lte(links.nextTurnAt, new Date(now())),
        isLeaseFree(links.leasedUntil, now()),
      ),
    )
    .orderBy(links.nextTurnAt)
    .limit(limit)
    .for('no key update', {skipLocked: true});
  return db
    .update(links)
    .set({leasedUntil: new Date(now() + LEASE_MS)})
    .where(inArray(links.userId, due))
    .returning({userId: links.userId});
}

async function extendLeases({db, now}: Context, userIds: number[]) {
  await db
    .update(links)
    .set({leasedUntil: new Date(now() + LEASE_MS)})
    .where(and(inArray(links.userId, userIds), isNotNull(links.leasedUntil)));
}

/**
 * Runs each due user's turn by itself, so that no user waits for another. Any
 * number of workers can share a database. A turn that fails or is killed is
 * taken again when its lease ends. Returns a function that stops this worker.
 */
export function startWorker(context: Context): () => Promise<void> {
  const {log} = context;
  const stopping = new AbortController();
  const {signal} = stopping;
  const usersByTurn = new Map<Promise<unknown>, number>();

  function startTurn({userId}: {userId: number}): void {
    const turn: Promise<unknown> = takeTurn(context, userId, signal)
      .catch(error => log.error({error, userId}, 'A turn failed'))
      .finally(() => usersByTurn.delete(turn));
    usersByTurn.set(turn, userId);
  }

  /** Resolves to whether more users may be due. */
  async function startDueTurns(): Promise<boolean> {
    try {
      await saveUnsavedRenewals(context);
      const room = MAX_RUNNING_TURNS - usersByTurn.size;
      const users = await claimDueUsers(
        context,
        Math.min(room, USERS_PER_CLAIM),
      );
      users.forEach(startTurn);
      return users.length === USERS_PER_CLAIM;
    } catch (error) {
      log.error({error}, 'Turns could not be started');
      return false;
    }
  }

  async function schedule(): Promise<void> {
    while (!signal.aborted) {
      if (!(await startDueTurns())) {
        await sleep(POLL_MS, signal).catch(() => {});
      }
    }
  }

  const scheduling = schedule();
  const heartbeat = setInterval(
    () =>
      extendLeases(context, [...usersByTurn.values()]).catch(error =>
        log.error({error}, 'Leases could not be extended'),
      ),
    LEASE_MS / 3,
  );

  return async () => {
    stopping.abort();
    await scheduling;
    await Promise.all(usersByTurn.keys());
    clearInterval(heartbeat);
  };
}
