export interface Offer {
  /** As the store words it, in the buyer's currency. */
  price: string;
  period: 'month' | 'year';
}

export interface StoreEntitlement {
  automation: boolean;
  expiresAt?: string;
  receipt?: string;
}

export interface Billing {
  /** Null when there is nothing to buy. */
  getOffer(): Promise<Offer | null>;
  /** The receipt, or null when the buyer cancels. Rejects when the store refuses. */
  purchase(): Promise<string | null>;
  /** The receipt of an earlier purchase, or null when there is none. */
  restore(): Promise<string | null>;
  getEntitlement(): Promise<StoreEntitlement>;
}

const refuse = () =>
  Promise.reject(new Error('This build of Laneway has no store.'));

/** What a release hands in until a store is wired up: nothing to buy, and nobody entitled. */
export const billingWithoutStore: Billing = {
  getOffer: async () => null,
  purchase: refuse,
  restore: refuse,
  getEntitlement: async () => ({automation: false}),
};
