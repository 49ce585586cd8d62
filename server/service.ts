import type {Logger} from 'pino';
import {hostAt} from '../src/api/github/transport/host';
import type {Context, ReceiptCheck} from './context';
import {openDatabase} from './db/database';
import {saveUnsavedRenewals} from './github/credentials';
import {createHttpApp} from './http/app';
import {migrateDatabase} from './migrate';
import {createVault} from './vault';
import {startWorker} from './worker/scheduler';

/** With the wait for GitHub's workflows and the requests themselves, a move takes under a minute. */
const SWEEP_INTERVAL_MS = 40_000;

interface OAuthClient {
  clientId: string;
  clientSecret: string;
}

export interface ServiceParts {
  databaseUrl: string;
  githubUrl: string;
  /** Where browsers reach the service. */
  publicUrl: string;
  phoneApp: OAuthClient;
  serviceApp: OAuthClient;
  encryptionKey: Buffer;
  checkReceipt: ReceiptCheck;
  log: Logger;
  trustedProxies?: number;
  sweepIntervalMs?: number;
  now?(): number;
}

/** Brings the database up to date and puts the service together. The caller serves `fetch`. */
export async function createService(parts: ServiceParts) {
  const {databaseUrl, log} = parts;
  const host = hostAt(parts.githubUrl);
  await migrateDatabase(databaseUrl);

  const context: Context = {
    db: openDatabase(databaseUrl, error =>
      log.warn({error}, 'A database connection was lost'),
    ),
    vault: createVault(parts.encryptionKey),
    log,
    now: parts.now ?? Date.now,
    publicUrl: parts.publicUrl,
    phoneApp: {host, ...parts.phoneApp},
    serviceApp: {host, ...parts.serviceApp},
    checkReceipt: parts.checkReceipt,
    sweepIntervalMs: parts.sweepIntervalMs ?? SWEEP_INTERVAL_MS,
    unsavedRenewals: new Set(),
  };
  let stopWorker: (() => Promise<void>) | undefined;

  return {
    context,
    fetch: createHttpApp(context, parts.trustedProxies ?? 0).fetch,

    startWorker(): void {
      stopWorker = startWorker(context);
    },

    /** Lets running turns end first. */
    async stop(): Promise<void> {
      await stopWorker?.();
      await saveUnsavedRenewals(context).catch(error =>
        log.error({error}, 'Renewed tokens were lost'),
      );
      await context.db.$client.end();
    },
  };
}
