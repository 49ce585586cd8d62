import {inArray, lte} from 'drizzle-orm';
import {PgBoss} from 'pg-boss';
import {sleep} from '../../src/api/sleep';
import type {Context} from '../context';
import {links} from '../db/schema';
import {saveUnsavedRenewals} from '../github/credentials';
import {takeTurn} from './turn';

const QUEUE = 'turns';
const TICK_MS = 500;
const BATCHES_AT_ONCE = 20;
const TURNS_IN_BATCH = 25;
/** A finished turn sets the time of the next. One that died doesn't, and is queued again after this. */
const REQUEUE_MS = 10_000;
const SHUTDOWN_GRACE_MS = 20_000;

async function queueDueTurns(
  context: Context,
  boss: PgBoss,
  room: number,
): Promise<void> {
  const {db, now} = context;
  await saveUnsavedRenewals(context);
  const due = db
    .select({userId: links.userId})
    .from(links)
    .where(lte(links.nextTurnAt, new Date(now())))
    .orderBy(links.nextTurnAt)
    .limit(room)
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
export async function startWorker(context: Context) {
  const {db, log} = context;
  const boss = new PgBoss({
    db: {executeSql: (text, values) => db.$client.query(text, values)},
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

  let runningTurns = 0;
  await boss.work<{userId: number}>(
    QUEUE,
    {
      localConcurrency: BATCHES_AT_ONCE,
      batchSize: TURNS_IN_BATCH,
      burstWhenBatchFull: true,
      pollingIntervalSeconds: 0.5,
    },
    async jobs => {
      runningTurns += jobs.length;
      await Promise.all(
        jobs.map(({data: {userId}}) =>
          takeTurn(context, userId).catch(error =>
            log.error({error, userId}, 'A turn failed'),
          ),
        ),
      );
      runningTurns -= jobs.length;
    },
  );

  let isStopping = false;
  const scheduling = (async () => {
    while (!isStopping) {
      // A backlog waits in the links table, oldest first, and not in the queue.
      const room = BATCHES_AT_ONCE * TURNS_IN_BATCH - runningTurns;
      await queueDueTurns(context, boss, room).catch(error =>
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
