import type {Logger} from 'pino';
import type {OAuthApp} from '../src/api/github/auth/oauth';
import type {Database} from './db/database';
import type {Vault} from './vault';

export interface Purchase {
  /** The same for every renewal of one subscription. */
  id: string;
  expiresAt: Date;
}

/** Asks the store. Null for a receipt that it didn't issue; rejects when it can't say. */
export type ReceiptCheck = (receipt: string) => Promise<Purchase | null>;

export interface Renewal {
  userId: number;
  from: string;
  to: string;
}

/** What the routes and the worker of one process share. */
export interface Context {
  db: Database;
  vault: Vault;
  log: Logger;
  /** In epoch milliseconds. */
  now(): number;
  publicUrl: string;
  phoneApp: Required<OAuthApp>;
  serviceApp: Required<OAuthApp>;
  checkReceipt: ReceiptCheck;
  sweepIntervalMs: number;
  /** Sealed token pairs that GitHub issued while the database was unreachable. */
  unsavedRenewals: Set<Renewal>;
}
