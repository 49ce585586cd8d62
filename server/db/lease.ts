import {isNull, lte, or, type Column} from 'drizzle-orm';

/**
 * A lease is a time in a row, until which one process has the work. Unlike a
 * lock, it holds no connection. It lasts longer than a call to GitHub can.
 */
export const LEASE_MS = 30_000;

export const isLeaseFree = (endsAt: Column, now: number) =>
  or(isNull(endsAt), lte(endsAt, new Date(now)));
