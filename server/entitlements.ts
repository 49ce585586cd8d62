import {and, eq, lte, sql} from 'drizzle-orm';
import type {Entitlement} from '../src/domain/automation';
import type {Context} from './context';
import {entitlements, type EntitlementRow} from './db/schema';
import {requestTurn} from './links';
import {Refusal} from './refusal';

const STORE_RETRY_MS = 60_000;
// A store goes on trying a failed payment for weeks.
const LAPSED_RECHECK_MS = 24 * 60 * 60_000;

type Storage = Pick<Context, 'db' | 'now'>;

const endOf = (row: EntitlementRow) => row.expiresAt?.getTime() ?? Infinity;
const operatorGrantId = (userId: number) => `operator:${userId}`;

async function askStoreAgain(
  {checkReceipt, vault, log, now}: Context,
  {userId, lapsed, startedAt}: EntitlementRow,
  sealedReceipt: string,
): Promise<Partial<EntitlementRow>> {
  try {
    const purchase = await checkReceipt(vault.open(userId, sealedReceipt));
    return purchase && purchase.expiresAt.getTime() > now()
      ? {
          startedAt: lapsed ? new Date(now()) : startedAt,
          expiresAt: purchase.expiresAt,
          recheckAt: purchase.expiresAt,
          lapsed: false,
        }
      : {recheckAt: new Date(now() + LAPSED_RECHECK_MS), lapsed: true};
  } catch (error) {
    log.warn({error, userId}, 'The store did not answer about a receipt');
    return {recheckAt: new Date(now() + STORE_RETRY_MS)};
  }
}

async function recheckedIfDue(context: Context, row: EntitlementRow) {
  if (!row.sealedReceipt || Number(row.recheckAt) > context.now()) {
    return row;
  }
  const changes = await askStoreAgain(context, row, row.sealedReceipt);
  await context.db
    .update(entitlements)
    .set(changes)
    // A newer receipt may have arrived meanwhile.
    .where(
      and(
        eq(entitlements.id, row.id),
        eq(entitlements.sealedReceipt, row.sealedReceipt),
      ),
    );
  return {...row, ...changes};
}

/** Those of a user's rows that hold now, after asking the store about expired ones. */
export async function activeAmong(context: Context, rows: EntitlementRow[]) {
  const current = await Promise.all(
    rows.map(row => recheckedIfDue(context, row)),
  );
  return current.filter(row => endOf(row) > context.now());
}

export async function entitlementOf(
  context: Context,
  userId: number,
): Promise<Entitlement> {
  const rows = await context.db.query.entitlements.findMany({
    where: eq(entitlements.userId, userId),
  });
  const active = await activeAmong(context, rows);
  const end = Math.max(...active.map(endOf));
  return {
    automation: active.length > 0,
    expiresAt: Number.isFinite(end) ? new Date(end).toISOString() : undefined,
  };
}

/** False when the row is another user's. One that was running keeps its start. */
async function save(
  storage: Storage,
  row: Omit<typeof entitlements.$inferInsert, 'startedAt'>,
): Promise<boolean> {
  const now = new Date(storage.now());
  const saved = await storage.db
    .insert(entitlements)
    .values({...row, startedAt: now})
    .onConflictDoUpdate({
      target: entitlements.id,
      setWhere: eq(entitlements.userId, row.userId),
      set: {
        ...row,
        lapsed: false,
        startedAt: sql`case when ${lte(entitlements.expiresAt, now)}
          then excluded.started_at else ${entitlements.startedAt} end`,
      },
    })
    .returning({id: entitlements.id});
  await requestTurn(storage, row.userId);
  return saved.length > 0;
}

export async function redeemReceipt(
  context: Context,
  userId: number,
  receipt: string,
): Promise<void> {
  const purchase = await context.checkReceipt(receipt);
  if (!purchase) {
    throw new Refusal(
      'invalid_receipt',
      'The store doesn’t know this purchase.',
    );
  }
  if (purchase.expiresAt.getTime() <= context.now()) {
    throw new Refusal('invalid_receipt', 'This subscription has ended.');
  }
  const isOwn = await save(context, {
    id: `purchase:${purchase.id}`,
    userId,
    expiresAt: purchase.expiresAt,
    recheckAt: purchase.expiresAt,
    sealedReceipt: context.vault.seal(userId, receipt),
  });
  if (!isOwn) {
    throw new Refusal(
      'receipt_taken',
      'This subscription belongs to another GitHub account.',
    );
  }
}

export async function grantByOperator(
  storage: Storage,
  userId: number,
  expiresAt: Date | null,
): Promise<void> {
  await save(storage, {id: operatorGrantId(userId), userId, expiresAt});
}

/** False when there was no such grant. A purchase is left alone. */
export async function revokeByOperator({db}: Storage, userId: number) {
  const {rowCount} = await db
    .delete(entitlements)
    .where(eq(entitlements.id, operatorGrantId(userId)));
  return Boolean(rowCount);
}
