import {once} from 'node:events';
import {serve} from '@hono/node-server';
import {runCommand} from './command';
import type {ReceiptCheck} from './context';
import {createLog} from './log';
import {Refusal} from './refusal';
import {createService} from './service';

/** No store is wired in, so entitlements come from the operator's command. */
const checkReceipt: ReceiptCheck = async () => {
  throw new Refusal(
    'invalid_receipt',
    'This service takes no store purchases. Ask whoever runs it for access.',
  );
};

runCommand(async settings => {
  const log = createLog(settings.LOG_LEVEL);
  const service = await createService({
    databaseUrl: settings.DATABASE_URL,
    githubUrl: settings.LANEWAY_GITHUB_URL,
    publicUrl: settings.LANEWAY_SERVICE_URL,
    phoneApp: {
      clientId: settings.LANEWAY_CLIENT_ID,
      clientSecret: settings.PHONE_CLIENT_SECRET,
    },
    serviceApp: {
      clientId: settings.SERVICE_CLIENT_ID,
      clientSecret: settings.SERVICE_CLIENT_SECRET,
    },
    encryptionKey: Buffer.from(settings.ENCRYPTION_KEY, 'hex'),
    trustedProxies: settings.TRUSTED_PROXIES,
    checkReceipt,
    log,
  });
  const stopSignal = Promise.race([
    once(process, 'SIGTERM'),
    once(process, 'SIGINT'),
  ]);
  const server = serve({
    fetch: service.fetch,
    hostname: settings.SERVICE_HOST,
    port: settings.SERVICE_PORT,
  });
  await once(server, 'listening');
  await service.startWorker();
  log.info({address: server.address()}, 'Listening');

  await stopSignal;
  await once(server.close(), 'close');
  await service.stop();
  log.info('Stopped');
});
