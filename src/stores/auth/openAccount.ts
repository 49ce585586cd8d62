import {
  createCredentials,
  fixedCredentials,
} from '../../api/github/auth/credentials';
import type {Grant} from '../../api/github/auth/oauth';
import {createGitHubClient} from '../../api/github/transport/client';
import {hostAt} from '../../api/github/transport/host';
import {accessOf} from '../../domain/auth/scopes';
import type {TokenSource} from '../../domain/auth/token';
import {createCacheFiles} from '../../storage/cacheFiles';
import {accountKeyOf, type Session} from '../../storage/sessionVault';
import {createRuns, perScope, type Account, type AppScope} from '../scope';

export interface OpenAccount {
  account: Account;
  /** Ends its requests, timers and cache writes. */
  end(): void;
}

/** Neither is called once the account has ended. */
interface TokenEvents {
  onRenewed(grant: Grant): Promise<void>;
  onRevoked(): void;
}

export const cacheFilesOf = perScope((app: AppScope) =>
  createCacheFiles(app.services),
);

const tokenSourceOf = (session: Session): TokenSource =>
  session.tokenKind === 'oauth'
    ? {tokenKind: 'oauth', webUrl: session.webUrl, clientId: session.clientId}
    : {tokenKind: 'personal', webUrl: session.webUrl};

export function openAccount(
  app: AppScope,
  session: Session,
  {onRenewed, onRevoked}: TokenEvents,
): OpenAccount {
  const life = createRuns(app);
  const signal = life.begin();
  const key = accountKeyOf(session);
  const host = hostAt(session.webUrl);

  async function storeGrant(renewed: Grant): Promise<void> {
    if (!signal.aborted) {
      await onRenewed(renewed);
    }
  }

  function onUnauthorized(): void {
    if (!signal.aborted) {
      onRevoked();
    }
  }

  const {grant, viewer, cacheFile} = session;
  const credentials =
    session.tokenKind === 'oauth'
      ? createCredentials({host, clientId: session.clientId}, grant, storeGrant)
      : fixedCredentials(grant.accessToken);
  return {
    end: life.cancel,
    account: {
      app,
      key,
      signal,
      credentials,
      viewer,
      tokenSource: tokenSourceOf(session),
      access: accessOf(grant.scopes),
      webUrl: host.webUrl,
      github: createGitHubClient({host, credentials, signal, onUnauthorized}),
      cache: cacheFilesOf(app).open(cacheFile, key, signal),
    },
  };
}
