import {and, desc, eq, notInArray, sql} from 'drizzle-orm';
import {SetFieldValueDocument} from '../../src/api/github/projectItem/generated/itemChanges';
import type {HandledEvent} from '../../src/domain/automation';
import {isNoAccess, toFailure, type Failure} from '../../src/domain/failure';
import {inTransaction} from '../db/database';
import {items, moves, rules, type TrackedItem} from '../db/schema';
import {fetchMovableItem} from '../github/itemHistory';
import {decide, type ActiveRule, type EventStamp} from './decide';
import {isRestriction} from './restrictions';
import type {Turn} from './types';

const EVENTS_KEPT = 20;
const PARTIAL_HISTORY_RETRY_MS = 5 * 60_000;

/** Matches nothing once another turn has handled an event, as when this one stalled past its lease. */
const rowOf = (item: TrackedItem) =>
  and(
    eq(items.userId, item.userId),
    eq(items.projectId, item.projectId),
    eq(items.itemId, item.itemId),
    sql`${items.handledEvent} is not distinct from ${item.handledEvent}`,
    sql`${items.handledAt} is not distinct from ${item.handledAt}`,
  );

const update = (turn: Turn, item: TrackedItem, changes: Partial<TrackedItem>) =>
  turn.context.db.update(items).set(changes).where(rowOf(item));

const handled = (cause?: EventStamp): Partial<TrackedItem> => ({
  dueAt: null,
  writing: false,
  ...(cause && {handledEvent: cause.event, handledAt: new Date(cause.at)}),
});

/** Trying again would get the same answer. */
const isFinal = (failure: Failure): boolean =>
  isNoAccess(failure) ||
  isRestriction(failure) ||
  (failure.kind === 'rejected' && failure.facts.path !== undefined);

async function activeRules(turn: Turn, projectId: string) {
  const rows = await turn.context.db.query.rules.findMany({
    where: and(eq(rules.userId, turn.userId), eq(rules.projectId, projectId)),
  });
  return rows.map((rule): ActiveRule => ({
    ...rule,
    since: Math.max(turn.since, Number(rule.createdAt)),
  }));
}

async function recordEvent(
  {context, userId}: Turn,
  item: TrackedItem,
  {cause, newest}: {cause: EventStamp; newest: EventStamp},
  facts: Pick<HandledEvent, 'itemTitle' | 'pull' | 'statusName' | 'outcome'>,
) {
  await inTransaction(context.db, async tx => {
    await tx.update(items).set(handled(newest)).where(rowOf(item));
    await tx
      .insert(moves)
      .values({
        ...facts,
        userId,
        itemId: item.itemId,
        event: cause.event,
        eventAt: new Date(cause.at),
        appliedAt: new Date(context.now()),
      })
      .onConflictDoNothing();
    const kept = tx
      .select({id: moves.id})
      .from(moves)
      .where(eq(moves.userId, userId))
      .orderBy(desc(moves.id))
      .limit(EVENTS_KEPT);
    await tx
      .delete(moves)
      .where(and(eq(moves.userId, userId), notInArray(moves.id, kept)));
  });
}

async function applyNewestEvent(turn: Turn, tracked: TrackedItem) {
  const {projectId, itemId, handledEvent, handledAt} = tracked;
  turn.spendPoint();
  const item = await fetchMovableItem(turn.github, itemId);
  if (!item) {
    return update(turn, tracked, {...handled(), hasOpenPull: false});
  }
  const decision = decide(
    item,
    await activeRules(turn, projectId),
    handledEvent ? {event: handledEvent, at: Number(handledAt)} : undefined,
    turn.context.now(),
  );
  if (decision.outcome === 'wait') {
    return postponeItem(turn, tracked, new Date(decision.until));
  }
  if (decision.outcome === 'none') {
    const retryAt = turn.context.now() + PARTIAL_HISTORY_RETRY_MS;
    return retryAt < item.retryUntil
      ? postponeItem(turn, tracked, new Date(retryAt))
      : update(turn, tracked, handled());
  }

  const {outcome, cause, newest, statusOptionId} = decision;
  const option = item.statusField.options.find(({id}) => id === statusOptionId);
  if (!option) {
    return update(turn, tracked, handled(newest));
  }
  if (outcome === 'moved') {
    // Noted first, so that a write whose reply never arrives is recognized later.
    const {rowCount} = await update(turn, tracked, {writing: true});
    if (rowCount === 0) {
      return;
    }
    turn.spendPoint();
    await turn.github.mutate(SetFieldValueDocument, {
      input: {
        projectId,
        itemId,
        fieldId: item.statusField.id,
        value: {singleSelectOptionId: option.id},
      },
    });
    turn.pauseAfterWrite();
  }
  const wasOurWrite = outcome === 'already_there' && tracked.writing;
  await recordEvent(turn, tracked, decision, {
    outcome: wasOurWrite ? 'moved' : outcome,
    itemTitle: item.title,
    pull: cause.pull,
    statusName: option.name,
  });
}

/** Reads a changed item afresh, and moves it if an event calls for that. */
export async function applyRules(turn: Turn, item: TrackedItem): Promise<void> {
  try {
    await applyNewestEvent(turn, item);
  } catch (error) {
    if (!isFinal(toFailure(error))) {
      throw error;
    }
    turn.context.log.info({error, userId: turn.userId}, 'An item was skipped');
    await update(turn, item, handled());
  }
}

export async function postponeItem(turn: Turn, item: TrackedItem, until: Date) {
  await update(turn, item, {dueAt: until});
}
