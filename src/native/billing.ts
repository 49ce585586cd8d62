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
