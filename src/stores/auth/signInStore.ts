import {
  pollDeviceCode,
  requestDeviceCode,
  type DeviceCode,
} from '../../api/github/auth/deviceFlow';
import type {Grant} from '../../api/github/auth/oauth';
import {fetchTokenOwner} from '../../api/github/auth/viewer';
import {sleep, throwIfCancelled} from '../../api/sleep';
import {isInconclusive, toFailure, type Failure} from '../../domain/failure';
import {createRuns, defineStore} from '../scope';
import {oauthAppOf, useSession} from './sessionStore';

type SignInStep =
  | {name: 'welcome' | 'requesting' | 'finishing' | 'expired' | 'denied'}
  | {
      name: 'waiting';
      userCode: string;
      verificationUrl: string;
      expiresAt: number;
    }
  | {name: 'failed'; failure: Failure};

interface SignInState {
  step: SignInStep;
  /** Asks for a code and polls until it is answered. A present session lasts until a new one replaces it. */
  start(): Promise<void>;
  cancel(): void;
}

// Android pauses timers behind the in-app browser. Short naps against the
// clock make a poll that fell due there go out right after the return.
const NAP_MS = 250;

export const useSignIn = defineStore<SignInState>(app => set => {
  const oauthApp = oauthAppOf(app);
  const session = useSession.of(app);
  const runs = createRuns(app);

  async function napUntil(time: number, signal: AbortSignal): Promise<void> {
    while (Date.now() <= time) {
      await sleep(Math.min(NAP_MS, time - Date.now() + 1), signal);
    }
  }

  async function awaitAnswer(
    code: DeviceCode,
    signal: AbortSignal,
  ): Promise<SignInStep> {
    let {intervalSeconds} = code;
    // A code yields its token once, so the grant outlives a fault that follows.
    let grant: Grant | undefined;
    for (;;) {
      const nextPoll = Date.now() + intervalSeconds * 1000;
      await napUntil(Math.min(nextPoll, code.expiresAt), signal);
      if (Date.now() > code.expiresAt) {
        return {name: 'expired'};
      }
      try {
        if (!grant) {
          const result = await pollDeviceCode(
            oauthApp,
            {...code, intervalSeconds},
            signal,
          );
          if (result.state === 'pending') {
            intervalSeconds = result.intervalSeconds;
            continue;
          }
          if (result.state !== 'granted') {
            return {name: result.state};
          }
          grant = result.grant;
          set({step: {name: 'finishing'}});
          app.services.browser.close();
        }
        const viewer = await fetchTokenOwner(
          oauthApp.host,
          grant.accessToken,
          signal,
        );
        await session.getState().signIn(grant, viewer);
        return {name: 'welcome'};
      } catch (error) {
        const failure = toFailure(error);
        if (!isInconclusive(failure) && failure.kind !== 'throttled') {
          throw failure;
        }
      }
    }
  }

  return {
    step: {name: 'welcome'},

    async start() {
      const signal = runs.begin();
      set({step: {name: 'requesting'}});
      try {
        const code = await requestDeviceCode(oauthApp, signal);
        const {userCode, verificationUrl, expiresAt} = code;
        set({step: {name: 'waiting', userCode, verificationUrl, expiresAt}});
        const step = await awaitAnswer(code, signal);
        throwIfCancelled(signal);
        set({step});
      } catch (error) {
        if (!signal.aborted) {
          set({step: {name: 'failed', failure: toFailure(error)}});
        }
      }
    },

    cancel() {
      runs.cancel();
      set({step: {name: 'welcome'}});
    },
  };
});
