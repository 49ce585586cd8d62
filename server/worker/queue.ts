import {inArray, lte} from 'drizzle-orm';
import {PgBoss} from 'pg-boss';
import {sleep} from '../../src/api/sleep';
import type {Context} from '../context';
import {links} from '../db/schema';
import {saveUnsavedRenewals} from '../github/credentials';
import {createTurnTaker} from './turn';

const QUEUE = 'turns';
const TICK_MS = 500;
const USERS_PER_TICK = 2000;
/** A finished turn sets the time of the next. One that died doesn't, and is queued again after this. */
const REQUEUE_MS = 10_000;
const SHUTDOWN_GRACE_MS = 20_000;

async function queueDueTurns(context: Context, boss: PgBoss): Promise<void> {
  const {db, now} = context;
  await saveUnsavedRenewals(context);
  const due = db
    .select({userId: links.userId})
    .from(links)
    .where(lte(links.nextTurnAt, new Date(now())))
    .orderBy(links.nextTurnAt)
    .limit(USERS_PER_TICK)
    .for('no key update', {skipLocked: true});
  const users = await db
    .update(links)
    .set({nextTurnAt: new Date(now() + REQUEUE_MS)})
    .where(inArray(links.userId, due))
    .returning({userId: links.userId});
  if (users.length > 0) {
    await boss.insert(
      QUEUE,
      users.map(data => ({data, singletonKey: String(data.userId)})),
    );
  }
}

/** Any number of these can share a database. Resolves to a function that stops this one. */
export async function startWorker(context: Context, databaseUrl: string) {
  const {log} = context;
  const boss = new PgBoss({
    connectionString: databaseUrl,
    schedule: false,
    superviseIntervalSeconds: 5,
    monitorIntervalSeconds: 5,
    maintenanceIntervalSeconds: 60,
  });
  boss.on('error', error => log.error({error}, 'The queue failed'));
  await boss.start();
  await boss.createQueue(QUEUE, {
    // One job for each user, waiting or running.
    policy: 'exclusive',
    heartbeatSeconds: 10,
    retryLimit: 0,
    deleteAfterSeconds: 60,
  });

  const takeTurn = createTurnTaker(context);
  await boss.work<{userId: number}>(
    QUEUE,
    {
      localConcurrency: 20,
      batchSize: 25,
      burstWhenBatchFull: true,
      pollingIntervalSeconds: 0.5,
    },
    async jobs => {
      await Promise.all(
        jobs.map(({data: {userId}}) =>
          takeTurn(userId).catch(error =>
            log.error({error, userId}, 'A turn failed'),
          ),
        ),
      );
    },
  );

  let isStopping = false;
  const scheduling = (async () => {
    while (!isStopping) {
      await queueDueTurns(context, boss).catch(error =>
        log.error({error}, 'Turns could not be queued'),
      );
      await sleep(TICK_MS);
    }
  })();

  return async function stop(): Promise<void> {
    isStopping = true;
    await scheduling;
    await boss.stop({timeout: SHUTDOWN_GRACE_MS});
  };
}
