import {throwIfCancelled} from '../../api/sleep';
import {Failure, toFailure} from '../../domain/failure';
import {DONE, type Outcome} from '../../domain/outcome';
import type {Offer} from '../../native/billing';
import {onResume} from '../deviceStore';
import {defineResource} from '../resource';
import {createRuns, defineAccountStore, onEnd} from '../scope';
import {
  adoptLink,
  mayCallService,
  offerDeviceCode,
  serviceOf,
  useServiceUse,
} from './link';

const FIRST_RETRY_MS = 3_000;
const MAX_RETRY_MS = 5 * 60_000;

/** Null when the store has nothing to sell. Its only key is null. */
export const subscriptionOffer = defineResource<null, Offer | null>({
  name: 'subscriptionOffer',
  isCached: false,
  fetch: (_, {account}) => account.app.services.billing.getOffer(),
});

interface SubscriptionState {
  waitingFor?: 'entitlement' | 'store' | 'service';
  failure?: Failure;
  subscribe(): Promise<Outcome>;
  restore(): Promise<Outcome>;
  /** Stops waiting. A purchase that goes through later still counts. */
  cancel(): void;
  /** Posts a receipt that the service has not acknowledged, if there is one. Rejects if that fails. */
  deliverReceipt(): Promise<void>;
}

export const useSubscription = defineAccountStore<SubscriptionState>(
  account => set => {
    const {billing} = account.app.services;
    const serviceUse = useServiceUse.of(account);
    const {remember, whenLoaded} = serviceUse.getState();
    const runs = createRuns(account);
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let retryMs = FIRST_RETRY_MS;

    async function deliverReceipt(): Promise<void> {
      await whenLoaded;
      const receipt = serviceUse.getState().unsentReceipt;
      if (!receipt || !mayCallService(account)) {
        return;
      }
      try {
        await serviceOf(account)('redeemReceipt', {receipt});
      } catch (error) {
        if (toFailure(error).kind === 'rejected') {
          await remember({unsentReceipt: undefined});
        } else if (!account.signal.aborted) {
          clearTimeout(retryTimer);
          retryTimer = setTimeout(deliverQuietly, retryMs);
          retryMs = Math.min(retryMs * 2, MAX_RETRY_MS);
        }
        throw error;
      }
      await adoptLink(account);
      await remember({unsentReceipt: undefined});
      set({failure: undefined});
    }

    function deliverQuietly(): void {
      deliverReceipt().catch(error => set({failure: toFailure(error)}));
    }

    async function obtain(askStore: () => Promise<string>): Promise<Outcome> {
      if (!mayCallService(account)) {
        return offerDeviceCode(account);
      }
      const signal = runs.begin();
      function show(changes: Partial<SubscriptionState>): void {
        if (!signal.aborted) {
          set(changes);
        }
      }

      show({waitingFor: 'entitlement', failure: undefined});
      try {
        // This store doesn't know of a purchase in another, or of an operator's grant.
        if ((await serviceOf(account)('getEntitlement')).automation) {
          await adoptLink(account);
          return DONE;
        }
        throwIfCancelled(signal);
        show({waitingFor: 'store'});
        await remember({unsentReceipt: await askStore()});
        show({waitingFor: 'service'});
        await deliverReceipt();
        return DONE;
      } catch (error) {
        const failure = toFailure(error);
        show({failure: failure.kind === 'cancelled' ? undefined : failure});
        return {ok: false, failure};
      } finally {
        show({waitingFor: undefined});
      }
    }

    async function receiptFrom(request: Promise<string | null>, none: Failure) {
      const receipt = await request.catch(error => {
        throw new Failure('rejected', toFailure(error).message);
      });
      if (!receipt) {
        throw none;
      }
      return receipt;
    }

    /** Someone who already pays is not sent to pay again. */
    async function purchaseUnlessOwned(): Promise<string | null> {
      const owned = await billing.getEntitlement();
      return (owned.automation && owned.receipt) || billing.purchase();
    }

    deliverQuietly();
    onEnd(account, onResume(account.app, deliverQuietly));
    onEnd(account, () => clearTimeout(retryTimer));

    return {
      deliverReceipt,
      subscribe: () =>
        obtain(() =>
          receiptFrom(purchaseUnlessOwned(), new Failure('cancelled')),
        ),
      restore: () =>
        obtain(() =>
          receiptFrom(
            billing.restore(),
            new Failure('rejected', 'The store has no purchase to restore.'),
          ),
        ),
      cancel() {
        runs.cancel();
        set({waitingFor: undefined, failure: undefined});
      },
    };
  },
);

/** Starts the store, so that a receipt left over from the last run is delivered. */
export function useReceiptDelivery(): void {
  useSubscription(() => undefined);
}
