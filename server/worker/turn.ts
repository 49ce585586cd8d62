import {eq, isNotNull, sql} from 'drizzle-orm';
import type {GitHubClient} from '../../src/api/github/client';
import {Failure} from '../../src/domain/failure';
import type {Context} from '../context';
import {items, links} from '../db/schema';
import {activeAmong} from '../entitlements';
import {githubAs} from '../github/credentials';
import {Allowance} from './allowance';
import {postponeItem, settleItem} from './settle';
import {postponeSweep, sweepNextPage} from './sweep';

/** A turn is short, so that a large project keeps no other user waiting. */
const TASKS_PER_TURN = 8;
const TURN_MS = 15_000;
const POINTS_TO_SETTLE = 2;
/** Sweeps leave this much for the moves that they turn up. */
const POINTS_TO_SWEEP = 12;
const RETRY_MS = 20_000;
const PAUSE_MS = 60_000;
/** The user's last points of the hour are left to the user. */
const LOW_BUDGET_PAUSE_MS = 5 * 60_000;

/** One worker's go at one user's projects. */
export interface Turn {
  context: Context;
  userId: number;
  github: GitHubClient;
  /** Connected and entitled without a break since then. */
  since: number;
  /** Each of our requests costs one point. Call this before sending it. */
  spendPoint(): void;
}

interface Task {
  dueAt: number;
  readyAt: number;
  run(turn: Turn): Promise<void>;
  postpone(turn: Turn, until: Date, cause: Failure): Promise<void>;
}

const prepareAgenda = ({db}: Context) =>
  db.query.links
    .findFirst({
      where: eq(links.userId, sql.placeholder('userId')),
      with: {
        entitlements: true,
        watches: true,
        items: {where: isNotNull(items.dueAt), orderBy: items.dueAt, limit: 1},
      },
    })
    .prepare('agenda');

type Agenda = NonNullable<
  Awaited<ReturnType<ReturnType<typeof prepareAgenda>['execute']>>
>;

/** Changed items come before sweeps, and the longest-waiting sweep before the others. */
function tasksOf(agenda: Agenda, allowance: Allowance): Task[] {
  const timing = (dueAt: Date | null, points: number) => ({
    dueAt: Number(dueAt),
    readyAt: Math.max(Number(dueAt), allowance.availableAt(points)),
  });
  const settling = agenda.items.map((item): Task => ({
    ...timing(item.dueAt, POINTS_TO_SETTLE),
    run: turn => settleItem(turn, item),
    postpone: (turn, until) => postponeItem(turn, item, until),
  }));
  const sweeping = agenda.watches.map((watch): Task => ({
    ...timing(watch.dueAt, POINTS_TO_SWEEP),
    run: turn => sweepNextPage(turn, watch),
    postpone: (turn, until, cause) => postponeSweep(turn, watch, until, cause),
  }));
  return [...settling, ...sweeping.sort((a, b) => a.dueAt - b.dueAt)];
}

/** Resolves to the time until which GitHub should be left alone; 0 if it needn't be. */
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

/**
 * A turn does what is due for a user and sets the time of the next. All that it
 * knows is in the database, so one that dies or runs twice does no harm.
 */
export function createTurnTaker(context: Context) {
  const {db, now} = context;
  const agendaQuery = prepareAgenda(context);

  async function finish(
    {userId, nextTurnAt}: Agenda,
    allowance: Allowance,
    wakeAt: number,
  ) {
    const next = Number.isFinite(wakeAt) ? new Date(wakeAt) : null;
    await db
      .update(links)
      .set({
        allowanceFullAt: new Date(allowance.fullAt),
        pausedUntil: new Date(allowance.pausedUntil),
        // If someone has asked for a turn since the agenda was read, that stands.
        nextTurnAt: sql`case when ${links.nextTurnAt} is distinct from ${nextTurnAt}
          then ${links.nextTurnAt} else ${next} end`,
      })
      .where(eq(links.userId, userId));
  }

  return async function takeTurn(userId: number): Promise<void> {
    let agenda = await agendaQuery.execute({userId});
    if (!agenda) {
      return;
    }
    const github = githubAs(context, agenda);
    const allowance = new Allowance(
      Number(agenda.allowanceFullAt),
      Number(agenda.pausedUntil),
    );
    const endAt = now() + TURN_MS;
    const spendPoint = () => allowance.spendPoint(now());

    for (let done = 0; agenda; done += 1) {
      const active = await activeAmong(context, agenda.entitlements);
      if (agenda.revoked || active.length === 0) {
        const rechecks = agenda.entitlements.map(
          row => row.recheckAt?.getTime() ?? Infinity,
        );
        return finish(agenda, allowance, Math.min(...rechecks));
      }
      const tasks = tasksOf(agenda, allowance);
      const task = tasks.find(({readyAt}) => readyAt <= now());
      if (!task || done === TASKS_PER_TURN || now() > endAt) {
        const readyTimes = tasks.map(({readyAt}) => readyAt);
        return finish(agenda, allowance, Math.min(...readyTimes));
      }
      const since = Math.max(
        Number(agenda.connectedAt),
        Math.min(...active.map(row => Number(row.startedAt))),
      );
      const turn = {context, userId, github, since, spendPoint};
      allowance.pausedUntil = await attempt(task, turn);
      agenda = await agendaQuery.execute({userId});
    }
  };
}
