import {
  createCredentials,
  fixedCredentials,
} from '../../api/github/auth/credentials';
import {createGitHubClient} from '../../api/github/transport/client';
import {hostAt} from '../../api/github/transport/host';
import type {Credentials} from '../../api/http';
import {accessOf} from '../../domain/auth/scopes';
import type {TokenSource} from '../../domain/auth/token';
import {toFailure, type Failure} from '../../domain/failure';
import {createCacheFile} from '../../storage/cache';
import {createSessionVault, type Session} from '../../storage/sessionVault';
import {useDevice} from '../deviceStore';
import {createRuns, defineStore, type Account} from '../scope';
import {useToasts} from '../toastStore';
import {oauthAppOf} from './oauthApp';

export type NewSession = TokenSource & Pick<Session, 'grant' | 'viewer'>;

interface SessionState {
  /** `locked`: secure storage can't be read now, and `failure` says so. */
  status: 'starting' | 'locked' | 'signedOut' | 'signedIn';
  account?: Account;
  failure?: Failure;
  /** GitHub ended the last session; the person didn't. */
  wasRevoked: boolean;
  /** The host of this run's latest session, also after it ended. */
  lastWebUrl?: string;
  /** Opens the stored session, if any. Called at launch, and to retry when locked. */
  restore(): Promise<void>;
  /** Rejects if the session can't be stored. */
  signIn(session: NewSession): Promise<void>;
  signOut(): Promise<void>;
}

export const accountKeyOf = ({webUrl, viewer}: NewSession): string =>
  `${webUrl} ${viewer.id}`;

const tokenSourceOf = (session: Session): TokenSource =>
  session.tokenKind === 'oauth'
    ? {tokenKind: 'oauth', webUrl: session.webUrl, clientId: session.clientId}
    : {tokenKind: 'personal', webUrl: session.webUrl};

export const useSession = defineStore<SessionState>(app => (set, get) => {
  const vault = createSessionVault(app.services);
  const cacheFile = createCacheFile(app.services.database);
  const sessions = createRuns(app);

  useDevice.of(app).subscribe(({isForeground}) => {
    if (isForeground && get().status === 'locked') {
      get().restore();
    }
  });

  function endAccount(): void {
    sessions.cancel();
    useToasts.of(app).setState({toasts: []});
  }

  function credentialsOf(session: Session, signal: AbortSignal): Credentials {
    if (session.tokenKind === 'personal') {
      return fixedCredentials(session.grant.accessToken);
    }
    const issuer = {host: hostAt(session.webUrl), clientId: session.clientId};
    return createCredentials(issuer, session.grant, async grant => {
      if (!signal.aborted) {
        await vault.write({...session, grant});
      }
    });
  }

  /** Such a token would be shown to an automation service that it wasn't meant for. */
  function isOfAnotherOAuthApp(session: Session): boolean {
    const {host, clientId} = oauthAppOf(app);
    return (
      session.tokenKind === 'oauth' &&
      (session.webUrl !== host.webUrl || session.clientId !== clientId)
    );
  }

  function open(session: Session): void {
    if (get().account) {
      endAccount();
      // What the old token couldn't see would stay hidden, as no timestamp moves.
      cacheFile.erase();
    }
    const signal = sessions.begin();
    const key = accountKeyOf(session);
    const host = hostAt(session.webUrl);
    const credentials = credentialsOf(session, signal);
    function onUnauthorized(): void {
      if (!signal.aborted) {
        close({wasRevoked: true});
      }
    }
    set({
      status: 'signedIn',
      failure: undefined,
      wasRevoked: false,
      lastWebUrl: host.webUrl,
      account: {
        app,
        key,
        signal,
        credentials,
        tokenSource: tokenSourceOf(session),
        viewer: session.viewer,
        access: accessOf(session.grant.scopes),
        webUrl: host.webUrl,
        github: createGitHubClient({host, credentials, signal, onUnauthorized}),
        cache: cacheFile.openFor(key, signal),
      },
    });
  }

  async function close({wasRevoked}: {wasRevoked: boolean}): Promise<void> {
    endAccount();
    set({
      status: 'signedOut',
      account: undefined,
      failure: undefined,
      wasRevoked,
    });
    // Whatever fails here is cleared again at the next launch.
    await Promise.allSettled([vault.clear(), cacheFile.erase()]);
  }

  const isUndecided = () => ['starting', 'locked'].includes(get().status);

  return {
    status: 'starting',
    wasRevoked: false,

    async restore() {
      try {
        const session = await vault.read();
        if (!isUndecided()) {
          return;
        }
        if (session && !isOfAnotherOAuthApp(session)) {
          open(session);
        } else {
          await close({wasRevoked: false});
        }
      } catch (error) {
        if (isUndecided()) {
          set({status: 'locked', failure: toFailure(error)});
        }
      }
    },

    async signIn(next) {
      const session = {...next, createdAt: new Date().toISOString()};
      await vault.write(session);
      open(session);
    },

    signOut: () => close({wasRevoked: false}),
  };
});
