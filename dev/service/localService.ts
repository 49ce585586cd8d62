import {createLog} from '../../server/log';
import {createService, type ServiceParts} from '../../server/service';
import {fakeReceiptCheck} from '../billing/fakeReceiptCheck';
import {APPS} from '../github';
import {listenOnLoopback} from '../loopback';

const ENCRYPTION_KEY = '0123456789abcdef'.repeat(4);

type Needs = Pick<ServiceParts, 'databaseUrl' | 'githubUrl'>;

/** The real service on a free port, with the stand-in's OAuth apps and the fake store. */
export async function startLocalService(parts: Needs & Partial<ServiceParts>) {
  const listener = await listenOnLoopback();
  const service = await createService({
    publicUrl: listener.url,
    phoneApp: APPS.phone,
    serviceApp: APPS.automation,
    encryptionKey: Buffer.from(ENCRYPTION_KEY, 'hex'),
    checkReceipt: fakeReceiptCheck,
    log: createLog('error'),
    ...parts,
  });
  listener.serve(service.fetch);
  return {
    ...service,
    url: listener.url,
    async stop() {
      await listener.stop();
      await service.stop();
    },
  };
}

/** The settings with which `npm run server` matches `startLocalService`. */
export const localEnvironment = ({databaseUrl, githubUrl}: Needs) => ({
  ...process.env,
  DATABASE_URL: databaseUrl,
  LANEWAY_GITHUB_URL: githubUrl,
  LANEWAY_SERVICE_URL: 'https://laneway.test',
  LANEWAY_CLIENT_ID: APPS.phone.clientId,
  PHONE_CLIENT_SECRET: APPS.phone.clientSecret,
  SERVICE_CLIENT_ID: APPS.automation.clientId,
  SERVICE_CLIENT_SECRET: APPS.automation.clientSecret,
  ENCRYPTION_KEY,
  SERVICE_HOST: '127.0.0.1',
  SERVICE_PORT: '0',
  LOG_LEVEL: 'info',
});
