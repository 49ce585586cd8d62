import {and, eq, isNotNull, sql} from 'drizzle-orm';
import {weakMemoize} from '../../src/domain/memo';
import type {Database} from '../db/database';
import {items, links, watches} from '../db/schema';

const given = (name: string) => sql`${sql.placeholder(name)}`;

/** What every turn runs, hundreds of times a second, is built and planned once. */
export const statementsOf = weakMemoize((db: Database) => ({
  readAgenda: db.query.links
    .findFirst({
      where: eq(links.userId, given('userId')),
      with: {
        entitlements: true,
        watches: true,
        items: {where: isNotNull(items.dueAt), orderBy: items.dueAt, limit: 1},
      },
    })
    .prepare('read_agenda'),

  readFingerprints: db
    .select({itemId: items.itemId, fingerprint: items.fingerprint})
    .from(items)
    .where(
      and(
        eq(items.userId, given('userId')),
        eq(items.projectId, given('projectId')),
        eq(items.itemId, sql`any(${given('itemIds')})`),
      ),
    )
    .prepare('read_fingerprints'),

  finishSweep: db
    .update(watches)
    .set({
      sweep: null,
      statusOptionIds: given('statusOptionIds'),
      problems: given('problemsJson'),
      sweptAt: given('sweptAt'),
      dueAt: given('dueAt'),
    })
    .where(
      and(
        eq(watches.userId, given('userId')),
        eq(watches.projectId, given('projectId')),
      ),
    )
    .prepare('finish_sweep'),

  finishTurn: db
    .update(links)
    .set({
      allowanceFullAt: given('allowanceFullAt'),
      pausedUntil: given('pausedUntil'),
      // If someone has asked for a turn since the agenda was read, that stands.
      nextTurnAt: sql`case when ${links.nextTurnAt} is distinct from ${given('seenTurnAt')}
        then ${links.nextTurnAt} else ${given('nextTurnAt')} end`,
    })
    .where(eq(links.userId, given('userId')))
    .prepare('finish_turn'),
}));
