import {and, eq, isNotNull, sql} from 'drizzle-orm';
import {weakMemoize} from '../../src/domain/memo';
import type {Database} from '../db/database';
import {items, links, watches} from '../db/schema';

const parameter = (name: string) => sql`${sql.placeholder(name)}`;

/** Prepared once, as turns run these hundreds of times a second. */
export const statementsOf = weakMemoize((db: Database) => ({
  readSchedule: db.query.links
    .findFirst({
      where: eq(links.userId, parameter('userId')),
      with: {
        entitlements: true,
        watches: true,
        items: {where: isNotNull(items.dueAt), orderBy: items.dueAt, limit: 1},
      },
    })
    .prepare('read_schedule'),

  readFingerprints: db
    .select({itemId: items.itemId, fingerprint: items.fingerprint})
    .from(items)
    .where(
      and(
        eq(items.userId, parameter('userId')),
        eq(items.projectId, parameter('projectId')),
        eq(items.itemId, sql`any(${parameter('itemIds')})`),
      ),
    )
    .prepare('read_fingerprints'),

  finishSweep: db
    .update(watches)
    .set({
      sweep: null,
      statusOptionIds: parameter('statusOptionIds'),
      problems: parameter('problemsJson'),
      sweptAt: parameter('sweptAt'),
      dueAt: parameter('dueAt'),
    })
    .where(
      and(
        eq(watches.userId, parameter('userId')),
        eq(watches.projectId, parameter('projectId')),
      ),
    )
    .prepare('finish_sweep'),

  finishTurn: db
    .update(links)
    .set({
      allowanceFullAt: parameter('allowanceFullAt'),
      leasedUntil: null,
      pausedUntil: parameter('pausedUntil'),
      // A turn that was requested since the schedule was read is kept.
      nextTurnAt: sql`case when ${links.nextTurnAt} is distinct from ${parameter('seenTurnAt')}
        then ${links.nextTurnAt} else ${parameter('nextTurnAt')} end`,
    })
    .where(eq(links.userId, parameter('userId')))
    .prepare('finish_turn'),
}));
