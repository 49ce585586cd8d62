import {sleep, throwIfCancelled} from '../../api/sleep';
import {pathOnGitHub} from '../../domain/address';
import {isAuthorized} from '../../domain/automation';
import {Failure, toFailure} from '../../domain/failure';
import type {Outcome} from '../../domain/outcome';
import {runEdit} from '../edit/editStore';
import {createRuns, defineAccountStore} from '../scope';
import {adoptLink, linkLoaderOf, serviceOf} from './link';
import {useSubscription} from './subscriptionStore';

const POLL_MS = 2_000;
const PATIENCE_MS = 10 * 60_000;

type ConnectResult = 'connected' | 'needsSubscription';

interface ConnectionState {
  phase: 'idle' | 'starting' | 'authorizing' | 'disconnecting';
  failure?: Failure;
  connect(): Promise<Outcome<ConnectResult>>;
  /** Shows GitHub's page again while authorizing. */
  openPage(): void;
  cancel(): void;
  disconnect(): Promise<Outcome<unknown>>;
}

export const useConnection = defineAccountStore<ConnectionState>(
  account => set => {
    const {browser} = account.app.services;
    const call = serviceOf(account);
    const runs = createRuns(account);
    let pageUrl = '';

    function openPage(): void {
      browser.open(pageUrl).catch(error => set({failure: toFailure(error)}));
    }

    /** Rides out a dropped connection: the person is busy in the browser. */
    async function pollStatus() {
      try {
        return await call('getStatus');
      } catch (error) {
        if (toFailure(error).kind === 'unauthorized') {
          throw error;
        }
        return undefined;
      }
    }

    async function authorize(signal: AbortSignal): Promise<void> {
      const {authorizeUrl} = await call('connect');
      throwIfCancelled(signal);
      if (!pathOnGitHub(authorizeUrl, account.webUrl)) {
        throw new Failure('rejected', 'The service uses another GitHub host.');
      }
      pageUrl = authorizeUrl;
      set({phase: 'authorizing'});
      openPage();

      const deadline = Date.now() + PATIENCE_MS;
      let status;
      do {
        await sleep(POLL_MS, signal);
        status = await pollStatus();
      } while (status ? status.authorizing : Date.now() < deadline);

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
        runs.cancel();
        set({phase: 'idle', failure: undefined});
      },

      async disconnect() {
        runs.cancel();
        set({phase: 'disconnecting', failure: undefined});
        const outcome = await runEdit(account, {
          targets: [],
          send: () => call('disconnect'),
          async readBack() {
            const status = await call('getStatus');
            return status.connected ? undefined : status;
          },
          apply: status =>
            linkLoaderOf(account).update(() => ({...status, rules: []})),
        });
        set({phase: 'idle'});
        return outcome;
      },
    };
  },
);
