import {and, eq} from 'drizzle-orm';
import {renewGrant, type Grant} from '../../src/api/github/auth/oauth';
import {createGitHubClient} from '../../src/api/github/transport/client';
import type {Credentials} from '../../src/api/http';
import {sleep} from '../../src/api/sleep';
import type {Context} from '../context';
import {isLeaseFree, LEASE_MS} from '../db/lease';
import {links, type Link} from '../db/schema';
import {findLink} from '../links';

const RENEWAL_POLL_MS = 200;

type Tokens = Pick<Grant, 'accessToken' | 'refreshToken'>;

export const sealTokens = (
  {vault}: Pick<Context, 'vault'>,
  userId: number,
  {accessToken, refreshToken}: Tokens,
): string => vault.seal(userId, JSON.stringify({accessToken, refreshToken}));

const openTokens = ({vault}: Context, {userId, sealedTokens}: Link): Tokens =>
  JSON.parse(vault.open(userId, sealedTokens));

const linkWithTokens = (userId: number, sealedTokens: string) =>
  and(eq(links.userId, userId), eq(links.sealedTokens, sealedTokens));

/** Renewing ends the old pair, so a new one that could not be saved is saved later. */
export async function saveUnsavedRenewals(context: Context): Promise<void> {
  for (const renewal of context.unsavedRenewals) {
    await context.db
      .update(links)
      .set({
        sealedTokens: renewal.to,
        revoked: false,
        renewingUntil: null,
        nextTurnAt: new Date(context.now()),
      })
      .where(linkWithTokens(renewal.userId, renewal.from));
    context.unsavedRenewals.delete(renewal);
  }
}

/** Renews the link's tokens, or marks it revoked. False when another process is at it, or has done it. */
async function tryRenewal(context: Context, link: Link): Promise<boolean> {
  const {db, now} = context;
  const {userId, sealedTokens: from} = link;
  const isUnchanged = linkWithTokens(userId, from);
  const release = (changes?: Partial<Link>) =>
    db
      .update(links)
      .set({...changes, renewingUntil: null})
      .where(isUnchanged);

  // A refresh token works once, so only the holder of the lease may use it.
  const {rowCount} = await db
    .update(links)
    .set({renewingUntil: new Date(now() + LEASE_MS)})
    .where(and(isUnchanged, isLeaseFree(links.renewingUntil, now())));
  if (!rowCount) {
    return false;
  }
  const {refreshToken} = openTokens(context, link);
  const grant =
    refreshToken &&
    (await renewGrant(context.serviceApp, refreshToken).catch(async error => {
      await release();
      throw error;
    }));
  const to = grant ? sealTokens(context, userId, grant) : from;
  await release({sealedTokens: to, revoked: !grant}).catch(error => {
    if (grant) {
      context.unsavedRenewals.add({userId, from, to});
    }
    throw error;
  });
  return true;
}

/** The service's own tokens for a user. */
export function credentialsOf(context: Context, initial: Link): Credentials {
  let link = initial;
  const currentToken = () => openTokens(context, link).accessToken;

  async function renew(refused: string): Promise<string> {
    let hasTried = false;
    for (;;) {
      const latest = await findLink(context, link.userId);
      link = latest ?? link;
      if (!latest || hasTried || currentToken() !== refused) {
        return currentToken();
      }
      hasTried = await tryRenewal(context, link);
      if (!hasTried) {
        await sleep(RENEWAL_POLL_MS);
      }
    }
  }

  return {accessToken: async () => currentToken(), renew};
}

export const githubAs = (context: Context, link: Link) =>
  createGitHubClient({
    host: context.serviceApp.host,
    credentials: credentialsOf(context, link),
  });
