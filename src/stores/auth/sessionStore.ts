import {createCredentials} from '../../api/github/auth/credentials';
import type {Grant, OAuthApp} from '../../api/github/auth/oauth';
import {createGitHubClient} from '../../api/github/transport/client';
import {hostAt} from '../../api/github/transport/host';
import {accessOf} from '../../domain/auth/scopes';
import type {Person} from '../../domain/content';
import {toFailure, type Failure} from '../../domain/failure';
import {createCacheFile} from '../../storage/cache';
import {createSessionVault, type Session} from '../../storage/sessionVault';
import {useDevice} from '../deviceStore';
import {createRuns, defineStore, type Account, type AppScope} from '../scope';
import {useToasts} from '../toastStore';

interface SessionState {
  /** `locked`: secure storage can't be read now, and `failure` says so. */
  status: 'starting' | 'locked' | 'signedOut' | 'signedIn';
  account?: Account;
  failure?: Failure;
  /** GitHub ended the last session; the person didn't. */
  wasRevoked: boolean;
  /** Opens the stored session, if any. Called at launch, and to retry when locked. */
  restore(): Promise<void>;
  /** Rejects if the session can't be stored. */
  signIn(grant: Grant, viewer: Person): Promise<void>;
  signOut(): Promise<void>;
}

export const oauthAppOf = ({services}: AppScope): OAuthApp => ({
  host: hostAt(services.addresses.githubUrl),
  clientId: services.addresses.clientId,
});

export const useSession = defineStore<SessionState>(app => (set, get) => {
  const oauthApp = oauthAppOf(app);
  const {host, clientId} = oauthApp;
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

  function open(session: Session): void {
    if (get().account) {
      endAccount();
    }
    const signal = sessions.begin();
    const key = `${host.webUrl} ${session.viewer.id}`;
    const credentials = createCredentials(
      oauthApp,
      session.grant,
      async grant => {
        if (!signal.aborted) {
          await vault.write({...session, grant});
        }
      },
    );
    function onUnauthorized(): void {
      if (!signal.aborted) {
        close({wasRevoked: true});
      }
    }
    set({
      status: 'signedIn',
      failure: undefined,
      wasRevoked: false,
      account: {
        app,
        key,
        signal,
        credentials,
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
        // A token never goes to another host than the one that issued it.
        if (session?.webUrl === host.webUrl && session.clientId === clientId) {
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

    async signIn(grant, viewer) {
      const createdAt = new Date().toISOString();
      const session = {webUrl: host.webUrl, clientId, createdAt, grant, viewer};
      await vault.write(session);
      open(session);
    },

    signOut: () => close({wasRevoked: false}),
  };
});
