import type {Billing} from '../../src/native/billing';
import type {KeyValueStore} from '../../src/native/keyValueStore';
import {readReceipt, writeReceipt} from './receipt';

export const STORE_BEHAVIOURS = ['succeed', 'cancel', 'fail', 'hang'] as const;
type StoreBehaviour = (typeof STORE_BEHAVIOURS)[number];

interface FakeBilling extends Billing {
  /** Sets how purchases and restores end from now on. */
  behave(behaviour: StoreBehaviour): void;
}

const PURCHASE_KEY = 'fake-store/purchase';
const MONTH_MS = 30 * 24 * 60 * 60 * 1000;

/** An app store that charges nothing. It remembers its one purchase in `storage`. */
export function createFakeBilling(
  storage: Pick<KeyValueStore, 'getItem' | 'setItem'>,
  initialBehaviour?: string | null,
): FakeBilling {
  let behaviour =
    STORE_BEHAVIOURS.find(known => known === initialBehaviour) ?? 'succeed';

  async function reachStore(): Promise<void> {
    if (behaviour === 'hang') {
      await new Promise(() => {});
    }
    if (behaviour === 'fail') {
      throw new Error('The store declined the request.');
    }
  }

  return {
    behave(next) {
      behaviour = next;
    },

    getOffer: async () => ({price: '$2.99', period: 'month'}),

    async purchase() {
      await reachStore();
      if (behaviour === 'cancel') {
        return null;
      }
      const receipt = writeReceipt({
        id: Math.random().toString(36).slice(2),
        expiresAt: Date.now() + MONTH_MS,
      });
      await storage.setItem(PURCHASE_KEY, receipt);
      return receipt;
    },

    async restore() {
      await reachStore();
      return storage.getItem(PURCHASE_KEY);
    },

    async getEntitlement() {
      const receipt = (await storage.getItem(PURCHASE_KEY)) ?? '';
      const purchase = readReceipt(receipt);
      // An earlier purchase would keep Subscribe from showing the other behaviours.
      return purchase && behaviour === 'succeed'
        ? {
            automation: purchase.expiresAt > Date.now(),
            expiresAt: new Date(purchase.expiresAt).toISOString(),
            receipt,
          }
        : {automation: false};
    },
  };
}
