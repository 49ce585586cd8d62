import {once} from 'node:events';
import {createServer} from 'node:http';
import {getRequestListener} from '@hono/node-server';
import {runCommand} from './command';
import type {ReceiptCheck} from './context';
import {createLog} from './log';
import {Refusal} from './refusal';
import {createService} from './service';

/** The app gives up on a call after this long. */
const REQUEST_GRACE_MS = 15_000;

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
  // The listeners stay: npm repeats a signal that was sent to the whole process group.
  const stopSignal = new Promise(resolve =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  const server = createServer(getRequestListener(service.fetch));
  await once(
    server.listen(settings.SERVICE_PORT, settings.SERVICE_HOST),
    'listening',
  );
  service.startWorker();
  log.info({address: server.address()}, 'Listening');

  await stopSignal;
  log.info('Stopping');
  const cutOff = setTimeout(
    () => server.closeAllConnections(),
    REQUEST_GRACE_MS,
  );
  await once(server.close(), 'close');
  clearTimeout(cutOff);
  await service.stop();
  log.info('Stopped');
});
