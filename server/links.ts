import {eq} from 'drizzle-orm';
import {cancelAuthorization} from './authorization';
import type {Context} from './context';
import {links} from './db/schema';
import {credentialsOf} from './github/credentials';
import {revokeGrant} from './github/oauthApp';

export const findLink = ({db}: Pick<Context, 'db'>, userId: number) =>
  db.query.links.findFirst({where: eq(links.userId, userId)});

/** Has a worker look at this user soon. */
export async function requestTurn(
  {db, now}: Pick<Context, 'db' | 'now'>,
  userId: number,
): Promise<void> {
  await db
    .update(links)
    .set({nextTurnAt: new Date(now())})
    .where(eq(links.userId, userId));
}

/** Revokes first: once the tokens are deleted, nothing could end the grant. */
export async function disconnect(context: Context, userId: number) {
  const {db, serviceApp} = context;
  await cancelAuthorization(context, userId);
  const link = await findLink(context, userId);
  if (link) {
    const credentials = credentialsOf(context, link);
    const token = await credentials.accessToken();
    if (!(await revokeGrant(serviceApp, token))) {
      // The token may only have expired, with the grant alive behind it.
      await revokeGrant(serviceApp, await credentials.renew(token));
    }
  }
  await db.delete(links).where(eq(links.userId, userId));
}
