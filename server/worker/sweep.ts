import {and, eq, sql} from 'drizzle-orm';
import {
  LARGEST_PAGE,
  mayBeTooLarge,
} from '../../src/api/github/transport/paging';
import {isNoAccess, type Failure} from '../../src/domain/failure';
import {items, watches, type SweepProgress, type Watch} from '../db/schema';
import {
  fetchSnapshots,
  fetchSweepPage,
  type ItemSnapshot,
} from '../github/projects';
import {WORKFLOW_GRACE_MS, wholeSecond} from './decide';
import {isRestriction, withRestrictions} from './restrictions';
import {statementsOf} from './statements';
import type {Turn} from './types';

const SMALLEST_PAGE = 25;

async function update({context}: Turn, watch: Watch, changes: Partial<Watch>) {
  await context.db
    .update(watches)
    .set(changes)
    .where(
      and(
        eq(watches.userId, watch.userId),
        eq(watches.projectId, watch.projectId),
      ),
    );
}

const progressOf = (watch: Watch, now: number): SweepProgress =>
  watch.sweep ?? {
    startedAt: now,
    openPullsReadAt: now,
    pageSize: LARGEST_PAGE,
    problems: [],
  };

/** Marks the items whose pull requests differ from the last snapshot. */
async function markChangedItems(
  turn: Turn,
  watch: Watch,
  snapshots: ItemSnapshot[],
) {
  const {db, now} = turn.context;
  const itemIds = snapshots.map(({itemId}) => itemId);
  const rows = await statementsOf(db).readFingerprints.execute({
    ...watch,
    itemIds,
  });
  const known = new Map(rows.map(row => [row.itemId, row.fingerprint]));

  // The first sweep finds everything changed. What predates it isn't worth a point.
  const since = Math.max(turn.since, Number(watch.createdAt));
  const ignoredBefore = Number(watch.sweptAt) < since ? wholeSecond(since) : 0;

  const changed = snapshots
    .filter(
      ({itemId, fingerprint}) => fingerprint !== (known.get(itemId) ?? ''),
    )
    .map(({changedAt, ...snapshot}) => ({
      ...snapshot,
      userId: watch.userId,
      projectId: watch.projectId,
      dueAt:
        changedAt >= ignoredBefore
          ? new Date(Math.min(changedAt, now()) + WORKFLOW_GRACE_MS)
          : null,
    }));
  if (changed.length > 0) {
    await db
      .insert(items)
      .values(changed)
      .onConflictDoUpdate({
        target: [items.userId, items.projectId, items.itemId],
        set: {
          fingerprint: sql`excluded.fingerprint`,
          hasOpenPull: sql`excluded.has_open_pull`,
          dueAt: sql`least(${items.dueAt}, excluded.due_at)`,
        },
      });
  }
}

/** A long sweep would be slow to notice reviews and merges, so open pull requests are read in between. */
async function rereadOpenPulls(turn: Turn, watch: Watch) {
  const open = await turn.context.db
    .select({itemId: items.itemId})
    .from(items)
    .where(
      and(
        eq(items.userId, watch.userId),
        eq(items.projectId, watch.projectId),
        items.hasOpenPull,
      ),
    )
    .orderBy(sql`random()`)
    .limit(LARGEST_PAGE);
  if (open.length > 0) {
    turn.spendPoint();
    const ids = open.map(({itemId}) => itemId);
    await markChangedItems(turn, watch, await fetchSnapshots(turn.github, ids));
  }
}

/** Reads one page, so that a sweep can stop anywhere and projects share the allowance. */
export async function sweepNextPage(turn: Turn, watch: Watch): Promise<void> {
  const {db, now, sweepIntervalMs} = turn.context;
  const sweep = progressOf(watch, now());
  if (sweep.cursor && now() >= sweep.openPullsReadAt + sweepIntervalMs) {
    sweep.openPullsReadAt = now();
    await rereadOpenPulls(turn, watch);
  }

  turn.spendPoint();
  const {statusOptionIds, snapshots, cursor, failures} = await fetchSweepPage(
    turn.github,
    {projectId: watch.projectId, first: sweep.pageSize, after: sweep.cursor},
  );
  await markChangedItems(turn, watch, snapshots);

  const problems = withRestrictions(sweep.problems, failures);
  if (cursor) {
    return update(turn, watch, {
      statusOptionIds,
      sweep: {...sweep, cursor, problems},
      dueAt: new Date(now()),
    });
  }
  await statementsOf(db).finishSweep.execute({
    ...watch,
    statusOptionIds,
    problemsJson: JSON.stringify(problems),
    sweptAt: new Date(sweep.startedAt),
    dueAt: new Date(sweep.startedAt + sweepIntervalMs),
  });
}

function changesAfterFailure(
  cause: Failure,
  watch: Watch,
  now: number,
): Partial<Watch> {
  if (isRestriction(cause)) {
    return {sweep: null, problems: withRestrictions([], [cause])};
  }
  if (isNoAccess(cause) || cause.kind === 'missingScope') {
    return {sweep: null, problems: [{kind: 'project_unavailable'}]};
  }
  if (mayBeTooLarge(cause)) {
    const sweep = progressOf(watch, now);
    const pageSize = Math.max(SMALLEST_PAGE, sweep.pageSize / 2);
    return {sweep: {...sweep, pageSize}};
  }
  // All that GitHub can reject in a sweep is its cursor.
  return cause.kind === 'rejected' ? {sweep: null} : {};
}

export const postponeSweep = (
  turn: Turn,
  watch: Watch,
  until: Date,
  cause: Failure,
): Promise<void> =>
  update(turn, watch, {
    ...changesAfterFailure(cause, watch, until.getTime()),
    dueAt: until,
  });
