import {awaitAnswer, requestDeviceCode} from '../../api/github/auth/deviceFlow';
import type {Grant} from '../../api/github/auth/oauth';
import {fetchViewer, readerForToken} from '../../api/github/auth/viewer';
import {sleep, throwIfCancelled} from '../../api/sleep';
import {hostLabel} from '../../domain/address';
import {
  parseHost,
  parseToken,
  type TokenForm,
} from '../../domain/auth/tokenForm';
import {isInconclusive, toFailure, type Failure} from '../../domain/failure';
import {accountKeyOf} from '../../storage/sessionVault';
import {createRuns, defineStore} from '../scope';
import {oauthAppOf} from './oauthApp';
import {checkPersonalToken, type TokenProblems} from './personalToken';
import {useSession, type NewSession} from './sessionStore';

type SignInStep =
  | {
      name:
        | 'welcome'
        | 'adding'
        | 'offeringCode'
        | 'requesting'
        | 'finishing'
        | 'denied';
    }
  | {
      name: 'waiting';
      userCode: string;
      verificationUrl: string;
      expiresAt: number;
      /** Why the last poll failed. */
      failure?: Failure;
    }
  | {name: 'expired'; failure?: Failure}
  | {name: 'failed'; failure: Failure; retry(): Promise<void>}
  | {
      name: 'token';
      form: TokenForm;
      isChecking?: boolean;
      problems?: TokenProblems;
    }
  | ({name: 'otherAccount'; confirm(): Promise<void>} & Pick<
      NewSession,
      'viewer' | 'webUrl'
    >);

export type StepNamed<Name> = Extract<SignInStep, {name: Name}>;

/** A present session lasts until a new one of the same account replaces it. */
interface SignInState {
  step: SignInStep;
  /** Another account is wanted, not more access for the one on screen. */
  isAdding: boolean;
  /** The one host that a device code can sign in to. */
  codeWebUrl: string;
  /** Asks for a device code and polls until it is answered. */
  start(): Promise<void>;
  addAccount(): void;
  /** Says why a device code is needed before asking for one. */
  offerCode(): void;
  openTokenForm(token?: string): void;
  /** A token that lacks scopes is taken only with `acceptsFewerScopes`. */
  submitToken(
    form: TokenForm,
    options?: {acceptsFewerScopes: boolean},
  ): Promise<void>;
  /** Signs in again, in the way that the present session began. */
  grantAccess(): Promise<void>;
  cancel(): void;
}

const SECOND_TRY_MS = 1_000;

export const useSignIn = defineStore<SignInState>(app => (set, get) => {
  const oauthApp = oauthAppOf(app);
  const session = useSession.of(app);
  const runs = createRuns(app);

  /** Shows one step while working out the next. */
  async function run(
    meanwhile: SignInStep,
    work: (signal: AbortSignal) => Promise<SignInStep>,
  ): Promise<void> {
    const signal = runs.begin();
    set({step: meanwhile});
    const step = await work(signal).catch((error): SignInStep => ({
      name: 'failed',
      failure: toFailure(error),
      retry: () => run(meanwhile, work),
    }));
    if (!signal.aborted) {
      set({step});
    }
  }

  async function signIn(next: NewSession): Promise<SignInStep> {
    await session.getState().signIn(next);
    set({isAdding: false});
    return {name: 'welcome'};
  }

  async function signInOrAsk(
    next: NewSession,
    signal: AbortSignal,
  ): Promise<SignInStep> {
    throwIfCancelled(signal);
    const {account} = session.getState();
    if (get().isAdding || !account || account.key === accountKeyOf(next)) {
      return signIn(next);
    }
    return {
      name: 'otherAccount',
      viewer: next.viewer,
      webUrl: next.webUrl,
      confirm: () => run({name: 'finishing'}, () => signIn(next)),
    };
  }

  async function finishWith(grant: Grant, signal: AbortSignal) {
    set({step: {name: 'finishing'}});
    const {webUrl} = oauthApp.host;
    const github = readerForToken(webUrl, grant.accessToken, signal);
    const viewer = await fetchViewer(github).catch(async error => {
      if (!isInconclusive(toFailure(error))) {
        throw error;
      }
      await sleep(SECOND_TRY_MS, signal);
      return fetchViewer(github);
    });
    return signInOrAsk(
      {tokenKind: 'oauth', webUrl, clientId: oauthApp.clientId, grant, viewer},
      signal,
    );
  }

  async function showCode(signal: AbortSignal) {
    const code = await requestDeviceCode(oauthApp, signal);
    const {userCode, verificationUrl, expiresAt} = code;
    const show = (failure?: Failure) =>
      set({
        step: {name: 'waiting', userCode, verificationUrl, expiresAt, failure},
      });
    show();
    return awaitAnswer(oauthApp, code, signal, show);
  }

  /** More access fills in the session's token, which must stay with its host. */
  async function wrongHostProblem({token, host}: TokenForm) {
    const {account} = session.getState();
    return account?.tokenSource.tokenKind === 'personal' &&
      parseHost(host).value !== account.webUrl &&
      parseToken(token).value?.includes(await account.credentials.accessToken())
      ? {
          problems: {
            host: `This token belongs to ${hostLabel(account.webUrl)}.`,
          },
        }
      : undefined;
  }

  function goTo(step: SignInStep, isAdding = get().isAdding): void {
    runs.cancel();
    set({step, isAdding});
  }

  return {
    step: {name: 'welcome'},
    codeWebUrl: oauthApp.host.webUrl,
    isAdding: false,
    cancel: () => goTo({name: 'welcome'}, false),
    addAccount: () => goTo({name: 'adding'}, true),
    offerCode: () => goTo({name: 'offeringCode'}),

    start() {
      // A code yields its token once, so Retry goes on from the grant.
      let grant: Grant | undefined;
      return run({name: 'requesting'}, async signal => {
        if (!grant) {
          const answer = await showCode(signal);
          if (answer.state !== 'granted') {
            const {state: name, ...cause} = answer;
            return {name, ...cause};
          }
          grant = answer.grant;
          app.services.browser.close();
        }
        return finishWith(grant, signal);
      });
    },

    openTokenForm(token = '') {
      const {lastWebUrl = get().codeWebUrl} = session.getState();
      goTo({name: 'token', form: {token, host: hostLabel(lastWebUrl)}});
    },

    submitToken: (form, options) =>
      run({name: 'token', form, isChecking: true}, async signal => {
        const result =
          (await wrongHostProblem(form)) ??
          (await checkPersonalToken(form, {...options, signal}));
        return 'problems' in result
          ? {name: 'token', form, problems: result.problems}
          : signInOrAsk(result, signal);
      }),

    async grantAccess() {
      const {account} = session.getState();
      // GitHub shows a token only once, but lets its scopes be changed later.
      return account?.tokenSource.tokenKind === 'personal'
        ? get().openTokenForm(await account.credentials.accessToken())
        : get().start();
    },
  };
});
