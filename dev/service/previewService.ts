import {toFailure} from '../../src/domain/failure';
import {STORE_BEHAVIOURS} from '../billing/fakeBilling';
import {startLocalService} from './localService';
import {createScratchDatabase} from './scratchDatabase';

// Quicker than when deployed, and still within one project's allowance of points.
const SWEEP_INTERVAL_MS = 10_000;

/** The service and its worker, on a database that lasts as long as they do. */
export async function startPreviewService(githubUrl: string, now = Date.now) {
  const database = await createScratchDatabase();
  const service = await startLocalService({
    databaseUrl: database.url,
    githubUrl,
    now,
    sweepIntervalMs: SWEEP_INTERVAL_MS,
  });
  service.startWorker();
  return {
    ...service,
    async stop() {
      await service.stop();
      await database.drop();
    },
  };
}

/** For `npm run dev`: gives the address and says how to try it, or says why automation is off. */
export async function offerPreviewService(githubUrl: string) {
  try {
    const service = await startPreviewService(githubUrl);
    console.log(`Automation service: ${service.url}`);
    console.log(
      `  Open, approve and merge pull requests at ${githubUrl}/pulls`,
    );
    console.log(
      `  Steer the fake store with /?store=${STORE_BEHAVIOURS.join('|')}`,
    );
    process.once('SIGINT', () => service.stop().finally(() => process.exit()));
    return service.url;
  } catch (error) {
    console.log(`Automation is off: ${toFailure(error).message}`);
    return undefined;
  }
}
