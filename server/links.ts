import {eq} from 'drizzle-orm';
import type {Context} from './context';
import {links} from './db/schema';

export const findLink = ({db}: Pick<Context, 'db'>, userId: number) =>
  db.query.links.findFirst({where: eq(links.userId, userId)});

/** Makes the user due for a turn now. */
export async function requestTurn(
  {db, now}: Pick<Context, 'db' | 'now'>,
  userId: number,
): Promise<void> {
  await db
    .update(links)
    .set({nextTurnAt: new Date(now())})
    .where(eq(links.userId, userId));
}
