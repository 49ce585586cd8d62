import {and, desc, eq, gt} from 'drizzle-orm';
import type {
  AutomationProblem,
  AutomationStatus,
  HandledEvent,
  Rule,
} from '../src/domain/automation';
import type {Context} from './context';
import {authorizations, moves, watches, type Watch} from './db/schema';
import {entitlementOf} from './entitlements';
import {findLink} from './links';
import {rulesOf} from './rules';

function problemsOf(watch: Watch, rules: Rule[]): AutomationProblem[] {
  const {projectId, statusOptionIds} = watch;
  const orphaned = rules
    .filter(rule => rule.projectId === projectId)
    .filter(rule => !statusOptionIds.includes(rule.statusOptionId))
    .map(({event}): AutomationProblem => ({kind: 'option_deleted', event}));
  return [...watch.problems, ...orphaned].map(problem => ({
    ...problem,
    projectId,
  }));
}

export async function statusOf(
  context: Context,
  userId: number,
): Promise<AutomationStatus & {recentMoves: HandledEvent[]}> {
  const {db} = context;
  // Read before the link, so that an authorization never seems to have ended without one.
  const pendingCount = await db.$count(
    authorizations,
    and(
      eq(authorizations.userId, userId),
      gt(authorizations.expiresAt, new Date(context.now())),
    ),
  );
  const [link, entitlement, rules, watched, handled] = await Promise.all([
    findLink(context, userId),
    entitlementOf(context, userId),
    rulesOf(context, userId),
    db.query.watches.findMany({where: eq(watches.userId, userId)}),
    db.query.moves.findMany({
      columns: {userId: false, itemId: false, eventAt: false},
      where: eq(moves.userId, userId),
      orderBy: desc(moves.id),
    }),
  ]);
  const recentEvents = handled.map(row => ({
    ...row,
    appliedAt: row.appliedAt.toISOString(),
  }));

  return {
    serviceUserId: String(userId),
    connected: link !== undefined,
    authorizing: pendingCount > 0,
    entitlement,
    lastAppliedAt: recentEvents[0]?.appliedAt,
    recentEvents,
    // Version 1.0.0 of the app requires this list, and words each entry as a move.
    recentMoves: recentEvents.filter(({outcome}) => outcome === 'moved'),
    problems: link?.revoked
      ? [{kind: 'grant_revoked'}]
      : watched.flatMap(watch => problemsOf(watch, rules)),
  };
}
