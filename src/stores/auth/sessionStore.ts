import pLimit from 'p-limit';
import {shallow} from 'zustand/shallow';
import {fetchViewer} from '../../api/github/auth/viewer';
import {accountLabel, type Identity} from '../../domain/auth/identity';
import type {TokenSource} from '../../domain/auth/token';
import {isRecent} from '../../domain/clock';
import {toFailure, type Failure} from '../../domain/failure';
import {outcomeOf} from '../../domain/outcome';
import {unusedCacheFile} from '../../storage/cacheFiles';
import {
  accountKeyOf,
  createSessionVault,
  type Session,
} from '../../storage/sessionVault';
import {useDevice} from '../deviceStore';
import {defineStore, type Account} from '../scope';
import {toastsOf, useToasts} from '../toastStore';
import {isOfAnotherOAuthApp} from './oauthApp';
import {cacheFilesOf, openAccount, type OpenAccount} from './openAccount';

export type NewSession = TokenSource & Pick<Session, 'grant' | 'viewer'>;

export type ListedAccount = Identity & Pick<Account, 'key'>;

interface SessionState {
  /** `locked`: secure storage can't be read now, and `failure` says so. */
  status: 'starting' | 'locked' | 'signedOut' | 'signedIn';
  /** The one on screen. */
  account?: Account;
  /** Those signed in besides, in the order in which they were added. */
  otherAccounts: ListedAccount[];
  failure?: Failure;
  /** GitHub ended the last session; the person didn't. */
  wasRevoked: boolean;
  /** The host of this run's latest session, also after it ended. */
  lastWebUrl?: string;
  /** Opens the stored sessions, if any. Called at launch, and to retry when locked. */
  restore(): Promise<void>;
  /** Adds an account, or replaces its token, and shows it. Rejects if it can't be stored. */
  signIn(session: NewSession): Promise<void>;
  /** What the account on screen has under way goes on, under its own token. */
  switchTo(key: string): Promise<void>;
  /** Signs the account on screen out, and shows the next. */
  signOut(): Promise<void>;
  /** Takes up a new login or picture, since a session can last for years. */
  refreshViewer(): Promise<void>;
}

const VIEWER_TRUSTED_MS = 24 * 60 * 60_000;

export const useSession = defineStore<SessionState>(app => (set, get) => {
  const vault = createSessionVault(app.services);
  const cacheFiles = cacheFilesOf(app);
  const sessions = new Map<string, Session>();
  const opened = new Map<string, OpenAccount>();
  // All share one secret, so each write takes the sessions as they are in its turn.
  const inTurn = pLimit(1);

  useDevice.of(app).subscribe(({isForeground}) => {
    if (isForeground && get().status === 'locked') {
      get().restore();
    }
  });

  const write = (all: typeof sessions, currentKey?: string) =>
    vault.write({sessions: [...all.values()], currentKey});
  const save = () => inTurn(() => write(sessions, get().account?.key));
  const usedFiles = () => [...sessions.values()].map(it => it.cacheFile);
  const isUndecided = () => ['starting', 'locked'].includes(get().status);

  function accountAt(key: string): Account | undefined {
    const session = sessions.get(key);
    if (session && !opened.has(key)) {
      const open = openAccount(app, session, {
        onRevoked: () => revoke(session),
        onRenewed(grant) {
          sessions.set(key, {...session, grant});
          return save();
        },
      });
      opened.set(key, open);
    }
    return opened.get(key)?.account;
  }

  /** Shows Sign-in if no account has the key. */
  function show(currentKey = '', wasRevoked = false): void {
    const account = accountAt(currentKey);
    toastsOf(app).setAccount(account?.key);
    set({
      account,
      wasRevoked,
      status: account ? 'signedIn' : 'signedOut',
      failure: undefined,
      lastWebUrl: account?.webUrl ?? get().lastWebUrl,
      otherAccounts: [...sessions]
        .filter(([key]) => key !== currentKey)
        .map(([key, {viewer, webUrl}]) => ({key, viewer, webUrl})),
    });
  }

  function announceSwitch(): void {
    const {account} = get();
    if (account) {
      const message = `Switched to ${accountLabel(account)}`;
      toastsOf(app).show({message, slot: announceSwitch});
    }
  }

  function endAndErase(session: Session): Promise<void> {
    const key = accountKeyOf(session);
    opened.get(key)?.end();
    opened.delete(key);
    // Their Undo may be the ended account's.
    useToasts.of(app).setState({toasts: []});
    return cacheFiles.erase(session.cacheFile);
  }

  /** It is gone from memory at once. What storage fails to drop goes at the next launch. */
  function remove(session: Session) {
    sessions.delete(accountKeyOf(session));
    return Promise.allSettled([
      endAndErase(session),
      save().catch(() => vault.markSignedOut(session)),
    ]);
  }

  function revoke(session: Session): void {
    const currentKey = get().account?.key ?? '';
    remove(session);
    const isAnotherShown = sessions.has(currentKey);
    show(currentKey, !isAnotherShown);
    if (isAnotherShown) {
      const message = `GitHub ended the session of ${accountLabel(session)}`;
      toastsOf(app).show({message, tone: 'bad'});
    }
  }

  return {
    status: 'starting',
    otherAccounts: [],
    wasRevoked: false,

    async restore() {
      try {
        const stored = await vault.read();
        if (!isUndecided()) {
          return;
        }
        stored.sessions
          .filter(session => !isOfAnotherOAuthApp(app, session))
          .forEach(session => sessions.set(accountKeyOf(session), session));
        show(stored.currentKey);
        const mayHoldLeftovers =
          sessions.size === 0 || sessions.size < stored.sessions.length;
        await Promise.allSettled([
          mayHoldLeftovers && save(),
          cacheFiles.eraseUnused(name => usedFiles().includes(name)),
        ]);
      } catch (error) {
        if (isUndecided()) {
          set({status: 'locked', failure: toFailure(error)});
        }
      }
    },

    signIn: next =>
      inTurn(async () => {
        const key = accountKeyOf(next);
        const earlier = sessions.get(key);
        const session = {
          ...next,
          createdAt: new Date().toISOString(),
          cacheFile: earlier?.cacheFile ?? unusedCacheFile(usedFiles()),
        };
        await write(new Map(sessions).set(key, session), key);
        if (earlier) {
          // What the old token couldn't see would stay hidden, as no timestamp moves.
          endAndErase(earlier);
        }
        sessions.set(key, session);
        show(key);
      }),

    async switchTo(key) {
      if (sessions.has(key)) {
        show(key);
        announceSwitch();
        // At worst, the next launch opens the earlier account.
        await save().catch(() => {});
      }
    },

    async refreshViewer() {
      const {account} = get();
      const signedInAt = sessions.get(account?.key ?? '')?.createdAt ?? '';
      if (!account || isRecent(Date.parse(signedInAt), VIEWER_TRUSTED_MS)) {
        return;
      }
      const found = await outcomeOf(fetchViewer(account.github));
      if (found.ok && !shallow(found.value, account.viewer)) {
        // The account and its session share this object.
        Object.assign(account.viewer, found.value);
        await outcomeOf(save());
      }
    },

    async signOut() {
      const session = sessions.get(get().account?.key ?? '');
      const removal = session && remove(session);
      show([...sessions.keys()][0]);
      announceSwitch();
      await removal;
    },
  };
});
