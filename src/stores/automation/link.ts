import {
  createAutomationClient,
  type AutomationClient,
} from '../../api/automation/client';
import type {AutomationLink} from '../../domain/automation';
import {Failure, toFailure} from '../../domain/failure';
import type {Outcome} from '../../domain/outcome';
import {openServiceUse, type ServiceUse} from '../../storage/serviceUse';
import {useSignIn} from '../auth/signInStore';
import {useDevice} from '../deviceStore';
import {defineResource, loaderOf, useResource} from '../resource';
import {defineAccountStore, useServices, type Account} from '../scope';
import {toastsOf} from '../toastStore';

interface ServiceUseState extends ServiceUse {
  whenLoaded: Promise<void>;
  remember(changes: Partial<ServiceUse>): Promise<void>;
}

export const useServiceUse = defineAccountStore<ServiceUseState>(
  ({app, key}) =>
    (set, get) => {
      const versionedStore = openServiceUse(app.services.keyValueStore);
      return {
        isInUse: false,
        whenLoaded: versionedStore
          .readAll()
          .then(({values}) => set({...values.get(key)})),

        async remember(changes) {
          await get().whenLoaded;
          set(changes);
          const {isInUse, unsentReceipt} = get();
          // A failed write is ignored, since Connect and Restore can recover this state.
          await versionedStore
            .write(key, {isInUse, unsentReceipt})
            .catch(() => {});
        },
      };
    },
);

/** The session stays: only GitHub's own refusal signs anyone out. */
async function clearLink(account: Account): Promise<void> {
  const {isInUse, remember} = useServiceUse.of(account).getState();
  if (isInUse) {
    toastsOf(account).show({
      tone: 'bad',
      message: 'Automation has to be connected again on this device.',
    });
    await remember({isInUse: false});
    await linkLoaderOf(account).update(() => null);
  }
}

/** A personal token may be worth far more than Laneway's scopes, so the service never sees one. */
export const mayCallService = ({tokenSource}: Account): boolean =>
  tokenSource.tokenKind === 'oauth';

/** How Connect, Subscribe and Restore end for an account that may not call the service. */
export function offerDeviceCode({app}: Account): Outcome<never> {
  useSignIn.of(app).getState().offerCode();
  return {ok: false, failure: new Failure('cancelled')};
}

export const serviceOf =
  (account: Account): AutomationClient =>
  async (...call) => {
    const {app, credentials, signal} = account;
    const {serviceUrl} = app.services.addresses;
    if (!serviceUrl) {
      throw new Failure('rejected', 'This build has no automation service.');
    }
    if (!mayCallService(account)) {
      throw new Failure('forbidden', 'Automation needs a device code.');
    }
    if (!useDevice.of(app).getState().isOnline) {
      throw new Failure('offline');
    }
    try {
      const client = createAutomationClient({serviceUrl, credentials, signal});
      return await client(...call);
    } catch (error) {
      if (toFailure(error).kind === 'unauthorized') {
        await clearLink(account);
      }
      throw error;
    }
  };

const automationLink = defineResource<null, AutomationLink | null>({
  name: 'automationLink',
  staleAfterMs: 2_000,
  async fetch(_, {account}): Promise<AutomationLink | null> {
    const serviceUse = useServiceUse.of(account);
    await serviceUse.getState().whenLoaded;
    if (!serviceUse.getState().isInUse || !mayCallService(account)) {
      return null;
    }
    const call = serviceOf(account);
    const status = await call('getStatus');
    const {rules} = status.connected ? await call('getRules') : {rules: []};
    return {...status, rules};
  },
});

export const linkLoaderOf = (account: Account) =>
  loaderOf(account, automationLink, null);

/** Reads the link now, and lets screens keep it current from here on. */
export async function adoptLink(account: Account): Promise<void> {
  await useServiceUse.of(account).getState().remember({isInUse: true});
  await linkLoaderOf(account).load('changed');
}

export const useHasService = (): boolean =>
  Boolean(useServices().addresses.serviceUrl);

export function useAutomationLink() {
  const isInUse = useServiceUse(state => state.isInUse);
  const isWanted = useHasService() && isInUse;
  return useResource(automationLink, isWanted ? null : undefined);
}
