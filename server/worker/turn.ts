import {WRITE_PAUSE_MS} from '../../src/api/github/transport/batch';
import {Failure} from '../../src/domain/failure';
import type {Context} from '../context';
import type {Link, TrackedItem, Watch} from '../db/schema';
import {activeAmong} from '../entitlements';
import {githubAs} from '../github/credentials';
import {Allowance} from './allowance';
import {postponeItem, applyRules} from './applyRules';
import {statementsOf} from './statements';
import {postponeSweep, sweepNextPage} from './sweep';
import type {Turn} from './types';

/** A turn is short, as its spending is saved only at its end. */
const TASKS_PER_TURN = 8;
const TURN_MS = 15_000;
const POINTS_TO_APPLY = 2;
/** Sweeps leave this much for the moves that they turn up. */
const POINTS_TO_SWEEP = 12;
const RETRY_MS = 20_000;
const PAUSE_MS = 60_000;
/** The user's last points of the hour are left to the user. */
const LOW_BUDGET_PAUSE_MS = 5 * 60_000;

interface Task {
  dueAt: number;
  readyAt: number;
  run(turn: Turn): Promise<void>;
  postpone(turn: Turn, until: Date, cause: Failure): Promise<void>;
}

type Schedule = Link & {watches: Watch[]; items: TrackedItem[]};

/** Changed items come before sweeps, and the longest-waiting sweep before the others. */
function tasksOf(schedule: Schedule, allowance: Allowance): Task[] {
  const timing = (dueAt: Date | null, points: number) => ({
    dueAt: Number(dueAt),
    readyAt: Math.max(Number(dueAt), allowance.availableAt(points)),
  });
  const applying = schedule.items.map((item): Task => ({
    ...timing(item.dueAt, POINTS_TO_APPLY),
    run: turn => applyRules(turn, item),
    postpone: (turn, until) => postponeItem(turn, item, until),
  }));
  const sweeping = schedule.watches.map((watch): Task => ({
    ...timing(watch.dueAt, POINTS_TO_SWEEP),
    run: turn => sweepNextPage(turn, watch),
    postpone: (turn, until, cause) => postponeSweep(turn, watch, until, cause),
  }));
  return [...applying, ...sweeping.sort((a, b) => a.dueAt - b.dueAt)];
}

/** Resolves to the time until which calls to GitHub must pause, or 0. */
async function attempt(task: Task, turn: Turn): Promise<number> {
  const {now, log} = turn.context;
  try {
    await task.run(turn);
    return turn.github.isBudgetLow() ? now() + LOW_BUDGET_PAUSE_MS : 0;
  } catch (error) {
    if (!(error instanceof Failure)) {
      throw error;
    }
    log.warn({error, userId: turn.userId}, 'A call to GitHub failed');
    if (error.kind === 'rateLimited' || error.kind === 'throttled') {
      return Math.max(error.facts.retryAt ?? 0, now() + PAUSE_MS);
    }
    await task.postpone(turn, new Date(now() + RETRY_MS), error);
    return 0;
  }
}

async function finish(
  {db}: Context,
  link: Link,
  allowance: Allowance,
  wakeTimes: number[],
) {
  await statementsOf(db).finishTurn.execute({
    userId: link.userId,
    allowanceFullAt: new Date(allowance.fullAt),
    pausedUntil: new Date(allowance.pausedUntil),
    seenTurnAt: link.nextTurnAt,
    nextTurnAt: wakeTimes.length > 0 ? new Date(Math.min(...wakeTimes)) : null,
  });
}

/**
 * Does what is due for a user and sets the time of the next turn. All that it
 * knows is in the database, so a turn that dies or runs twice does no harm.
 */
export async function takeTurn(
  context: Context,
  userId: number,
  stopSignal?: AbortSignal,
): Promise<void> {
  const {db, now} = context;
  const readSchedule = () => statementsOf(db).readSchedule.execute({userId});
  let schedule = await readSchedule();
  if (!schedule) {
    return;
  }
  const github = githubAs(context, schedule);
  const allowance = new Allowance(
    Number(schedule.allowanceFullAt),
    Number(schedule.pausedUntil),
  );
  const spendPoint = () => allowance.spendPoint(now());
  const pauseAfterWrite = () => allowance.pauseUntil(now() + WRITE_PAUSE_MS);
  const endAt = now() + TURN_MS;

  for (let done = 0; schedule; done += 1) {
    const active = await activeAmong(context, schedule.entitlements);
    if (schedule.revoked || active.length === 0) {
      const rechecks = schedule.entitlements.flatMap(
        row => row.recheckAt?.getTime() ?? [],
      );
      return finish(context, schedule, allowance, rechecks);
    }
    const tasks = tasksOf(schedule, allowance);
    const task = tasks.find(({readyAt}) => readyAt <= now());
    if (
      !task ||
      done === TASKS_PER_TURN ||
      now() > endAt ||
      stopSignal?.aborted
    ) {
      const readyTimes = tasks.map(({readyAt}) => readyAt);
      return finish(context, schedule, allowance, readyTimes);
    }
    const since = Math.max(
      Number(schedule.connectedAt),
      Math.min(...active.map(row => Number(row.startedAt))),
    );
    const turn = {context, userId, github, since, spendPoint, pauseAfterWrite};
    allowance.pauseUntil(await attempt(task, turn));
    schedule = await readSchedule();
  }
}
