import {eq} from 'drizzle-orm';
import {cancelAuthorization} from './authorization';
import type {Context} from './context';
import {links} from './db/schema';
import {credentialsOf} from './github/credentials';
import {revokeGrant} from './github/oauthApp';
import {findLink} from './links';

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
