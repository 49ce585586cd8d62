import {throwIfCancelled} from '../../api/sleep';
import {pathOnGitHub} from '../../domain/address';
import {isAuthorized, type AutomationStatus} from '../../domain/automation';
import {Failure, toFailure} from '../../domain/failure';
import type {Outcome} from '../../domain/outcome';
import {defineStep, runStep, type PlannedStep} from '../edit';
import {createRuns, defineAccountStore} from '../scope';
import {createAuthorizationPoller} from './authorizationPoller';
import {
  adoptLink,
  linkLoaderOf,
  mayCallService,
  offerDeviceCode,
  serviceOf,
} from './link';
import {useSubscription} from './subscriptionStore';

type ConnectResult = 'connected' | 'needsSubscription';

interface ConnectionState {
  phase: 'idle' | 'starting' | 'authorizing' | 'disconnecting';
  failure?: Failure;
  connect(): Promise<Outcome<ConnectResult>>;
  /** Shows GitHub's page again while authorizing. */
  openPage(): void;
  /** Also has the service void GitHub's page, which may still be open. */
  cancel(): void;
  disconnect(): Promise<Outcome<unknown>>;
}

const disconnectionStep = defineStep({
  target: () => ({id: 'automation', aspect: 'connection'}),
  plan(account): PlannedStep<AutomationStatus> {
    const call = serviceOf(account);
    return {
      send: () => call('disconnect'),
      async readBack() {
        const status = await call('getStatus');
        return status.connected ? undefined : status;
      },
      apply: status =>
        linkLoaderOf(account).update(() => ({...status, rules: []})),
    };
  },
});

export const useConnection = defineAccountStore<ConnectionState>(
  account => set => {
    const {browser} = account.app.services;
    const call = serviceOf(account);
    const runs = createRuns(account);
    const poller = createAuthorizationPoller(account);
    let pageUrl = '';
    let cancelling: Promise<unknown> | undefined;

    function openPage(): void {
      browser
        .open(pageUrl)
        .then(poller.pollNow, error => set({failure: toFailure(error)}));
    }

    async function authorize(signal: AbortSignal): Promise<void> {
      // A Cancel that arrived after this call would void the new page.
      await cancelling?.catch(() => {});
      const {authorizeUrl} = await call('connect');
      throwIfCancelled(signal);
      if (!pathOnGitHub(authorizeUrl, account.webUrl)) {
        throw new Failure('rejected', 'The service uses another GitHub host.');
      }
      pageUrl = authorizeUrl;
      set({phase: 'authorizing'});
      openPage();
      const status = await poller.untilEnded(signal);

      // After a failure the page stays open, as it gives the reason.
      if (!status || !isAuthorized(status)) {
        throw new Failure(
          'rejected',
          'The authorization on GitHub wasn’t completed.',
        );
      }
      browser.close();
    }

    async function connect(signal: AbortSignal): Promise<ConnectResult> {
      await useSubscription.of(account).getState().deliverReceipt();
      const status = await call('getStatus');
      if (!status.entitlement.automation) {
        // A lapsed subscriber must still be able to see the link and disconnect.
        if (status.connected) {
          await adoptLink(account);
        }
        return 'needsSubscription';
      }
      await adoptLink(account);
      if (!isAuthorized(status)) {
        await authorize(signal);
        await adoptLink(account);
      }
      return 'connected';
    }

    return {
      phase: 'idle',
      openPage,

      async connect() {
        if (!mayCallService(account)) {
          return offerDeviceCode(account);
        }
        const signal = runs.begin();
        set({phase: 'starting', failure: undefined});
        try {
          const value = await connect(signal);
          throwIfCancelled(signal);
          set({phase: 'idle'});
          return {ok: true, value};
        } catch (error) {
          const failure = toFailure(error);
          if (!signal.aborted) {
            set({phase: 'idle', failure});
          }
          return {ok: false, failure};
        }
      },

      cancel() {
        const signal = runs.begin();
        set({phase: 'idle', failure: undefined});
        browser.close();
        cancelling = call('cancelConnect');
        cancelling
          // The service didn't hear of it, so the page can still connect.
          .catch(() => poller.untilEnded(signal))
          .then(() => linkLoaderOf(account).load('changed'))
          .catch(() => {});
      },

      async disconnect() {
        runs.cancel();
        set({phase: 'disconnecting', failure: undefined});
        const outcome = await runStep(account, disconnectionStep(null));
        set({phase: 'idle'});
        return outcome;
      },
    };
  },
);
