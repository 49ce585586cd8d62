import {and, eq} from 'drizzle-orm';
import {renewGrant, type Grant} from '../../src/api/github/auth/oauth';
import {createGitHubClient} from '../../src/api/github/transport/client';
import type {Credentials} from '../../src/api/http';
import type {Context, Renewal} from '../context';
import {inTransaction} from '../db/database';
import {links, type Link} from '../db/schema';

type Tokens = Pick<Grant, 'accessToken' | 'refreshToken'>;

export const sealTokens = (
  {vault}: Pick<Context, 'vault'>,
  userId: number,
  {accessToken, refreshToken}: Tokens,
): string => vault.seal(userId, JSON.stringify({accessToken, refreshToken}));

const holding = (userId: number, sealedTokens: string) =>
  and(eq(links.userId, userId), eq(links.sealedTokens, sealedTokens));

/** Renewing kills the old pair, so a new one that missed the database must still get there. */
export async function saveUnsavedRenewals(context: Context): Promise<void> {
  for (const renewal of context.unsavedRenewals) {
    await context.db
      .update(links)
      .set({
        sealedTokens: renewal.to,
        revoked: false,
        nextTurnAt: new Date(context.now()),
      })
      .where(holding(renewal.userId, renewal.from));
    context.unsavedRenewals.delete(renewal);
  }
}

/** The service's own tokens for a user. The link is marked once they can't be renewed. */
export function credentialsOf(context: Context, link: Link): Credentials {
  const {userId} = link;
  let sealed = link.sealedTokens;
  const tokens = (): Tokens => JSON.parse(context.vault.open(userId, sealed));

  async function renew(refused: string): Promise<string> {
    let renewal: Renewal | undefined;
    try {
      await inTransaction(context.db, async tx => {
        // A refresh token works once: the lock makes other processes wait for the result.
        const [latest] = await tx
          .select()
          .from(links)
          .where(eq(links.userId, userId))
          .for('no key update');
        sealed = latest?.sealedTokens ?? sealed;
        if (!latest || tokens().accessToken !== refused) {
          return;
        }
        const {refreshToken} = tokens();
        const grant =
          refreshToken && (await renewGrant(context.serviceApp, refreshToken));
        if (grant) {
          sealed = sealTokens(context, userId, grant);
          renewal = {userId, from: latest.sealedTokens, to: sealed};
        }
        await tx
          .update(links)
          .set({sealedTokens: sealed, revoked: !grant})
          .where(eq(links.userId, userId));
      });
    } catch (error) {
      if (renewal) {
        context.unsavedRenewals.add(renewal);
      }
      throw error;
    }
    return tokens().accessToken;
  }

  return {accessToken: async () => tokens().accessToken, renew};
}

export const githubAs = (context: Context, link: Link) =>
  createGitHubClient({
    host: context.serviceApp.host,
    credentials: credentialsOf(context, link),
  });
