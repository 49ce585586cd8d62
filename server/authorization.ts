import {hash, randomBytes} from 'node:crypto';
import {and, eq, gt} from 'drizzle-orm';
import {grantOf, requestToken, type Grant} from '../src/api/github/auth/oauth';
import type {Context} from './context';
import {inTransaction, type Database} from './db/database';
import {authorizations, links} from './db/schema';
import {entitlementOf} from './entitlements';
import {sealTokens} from './github/credentials';
import {ownerOfToken, revokeToken} from './github/oauthApp';
import {Refusal} from './refusal';

export const CALLBACK_PATH = '/connect/callback';
const SCOPES = ['repo', 'project'];
const LIFETIME_MS = 10 * 60_000;

type PendingAuthorization = typeof authorizations.$inferSelect;

const randomSecret = () => randomBytes(32).toString('base64url');
const digest = (secret: string) => hash('sha256', secret, 'base64url');
const refuse = (message: string) => new Refusal('invalid_request', message);

/** The GitHub page on which the user authorizes the service. It replaces any earlier one. */
export async function beginAuthorization(context: Context, userId: number) {
  if (!(await entitlementOf(context, userId)).automation) {
    throw new Refusal('not_entitled', 'Automation needs a subscription.');
  }
  const state = randomSecret();
  const verifier = randomSecret();
  const pending = {
    stateHash: digest(state),
    sealedVerifier: context.vault.seal(userId, verifier),
    expiresAt: new Date(context.now() + LIFETIME_MS),
  };
  await context.db
    .insert(authorizations)
    .values({userId, ...pending})
    .onConflictDoUpdate({target: authorizations.userId, set: pending});

  const query = new URLSearchParams({
    client_id: context.serviceApp.clientId,
    redirect_uri: context.publicUrl + CALLBACK_PATH,
    scope: SCOPES.join(' '),
    state,
    code_challenge: digest(verifier),
    code_challenge_method: 'S256',
  });
  return `${context.serviceApp.host.webUrl}/login/oauth/authorize?${query}`;
}

/** Voids the page that `beginAuthorization` gave, even if its callback is under way. */
export async function cancelAuthorization({db}: Context, userId: number) {
  await db.delete(authorizations).where(eq(authorizations.userId, userId));
}

async function reasonToRefuse(context: Context, userId: number, grant: Grant) {
  if ((await ownerOfToken(context.serviceApp, grant.accessToken)) !== userId) {
    return 'This browser is signed in to another GitHub account than Laneway is. Switch accounts on GitHub, then connect again.';
  }
  return SCOPES.every(scope => grant.scopes.includes(scope))
    ? undefined
    : 'Automation needs access to both repositories and projects. Connect again and grant both.';
}

async function exchangeCode(
  context: Context,
  {userId, sealedVerifier}: PendingAuthorization,
  code: string,
): Promise<Grant> {
  const reply = await requestToken(context.serviceApp, {
    code,
    redirect_uri: context.publicUrl + CALLBACK_PATH,
    code_verifier: context.vault.open(userId, sealedVerifier),
  });
  if (reply.error) {
    context.log.warn({userId, reason: reply.error}, 'GitHub refused a code');
    throw refuse('GitHub didn’t confirm the authorization. Connect again.');
  }
  const grant = grantOf(reply, SCOPES);
  const reason = await reasonToRefuse(context, userId, grant);
  if (reason) {
    // Only this token: the other account may have a link of its own.
    await revokeToken(context.serviceApp, grant.accessToken);
    throw refuse(reason);
  }
  return grant;
}

export async function saveLink(
  context: Pick<Context, 'now' | 'vault'> & {db: Pick<Database, 'insert'>},
  userId: number,
  grant: Pick<Grant, 'accessToken' | 'refreshToken'>,
): Promise<void> {
  const now = new Date(context.now());
  const link = {
    sealedTokens: sealTokens(context, userId, grant),
    revoked: false,
    renewingUntil: null,
    connectedAt: now,
    nextTurnAt: now,
  };
  await context.db
    .insert(links)
    .values({userId, allowanceFullAt: now, ...link})
    .onConflictDoUpdate({target: links.userId, set: link});
}

/** GitHub sends no code when the user declines. */
export async function finishAuthorization(
  context: Context,
  {state = '', code}: {state?: string; code?: string},
): Promise<void> {
  const [pending] = await context.db
    .update(authorizations)
    .set({stateHash: null})
    .where(
      and(
        eq(authorizations.stateHash, digest(state)),
        gt(authorizations.expiresAt, new Date(context.now())),
      ),
    )
    .returning();
  if (!pending) {
    throw refuse('This link has expired, was cancelled or was already used.');
  }
  const {userId, sealedVerifier} = pending;
  const isPending = and(
    eq(authorizations.userId, userId),
    eq(authorizations.sealedVerifier, sealedVerifier),
  );
  try {
    if (!code) {
      throw refuse('Access was not granted, so nothing has changed.');
    }
    const grant = await exchangeCode(context, pending, code);
    const isSaved = await inTransaction(context.db, async db => {
      const {rowCount} = await db.delete(authorizations).where(isPending);
      if (rowCount) {
        await saveLink({...context, db}, userId, grant);
      }
      return Boolean(rowCount);
    });
    if (!isSaved) {
      await revokeToken(context.serviceApp, grant.accessToken);
      throw refuse('Connecting was cancelled in Laneway.');
    }
  } catch (error) {
    // The app waits for as long as this row is there.
    await context.db.delete(authorizations).where(isPending);
    throw error;
  }
}
