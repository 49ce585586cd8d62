import {assertUsable, readBuildSettings} from '../scripts/buildSettings';
import type {Addresses} from '../src/native/services';
import {hosting} from './browser/hosting';
import {VITE_CONFIG} from './browser/preview';
import {startGitHub} from './github';
import {offerPreviewService} from './service/previewService';

const DEFAULT_PORT = 8080;

async function startStandIns(): Promise<Addresses> {
  // A little slow, and behind on its lists, as GitHub is.
  const github = await startGitHub({
    largeProject: true,
    history: true,
    logSize: 0,
    latency: 120,
    listLag: 2000,
    searchLag: 2000,
  });
  console.log(`GitHub stand-in: ${github.url}`);
  console.log(
    '  For your own account, tap “Use a token” and set Host to github.com',
  );
  const serviceUrl = await offerPreviewService(github.url);
  return {clientId: github.clientId, githubUrl: github.url, serviceUrl};
}

async function findAddresses(): Promise<Addresses> {
  const settings = readBuildSettings();
  if (!settings.LANEWAY_CLIENT_ID) {
    return startStandIns();
  }
  assertUsable(settings, {isRelease: false});
  console.log(`GitHub: ${settings.LANEWAY_GITHUB_URL}`);
  return {
    clientId: settings.LANEWAY_CLIENT_ID,
    githubUrl: settings.LANEWAY_GITHUB_URL,
    serviceUrl: settings.LANEWAY_SERVICE_URL,
  };
}

async function main() {
  const port = Number(process.env.PORT || DEFAULT_PORT);
  const {createServer} = await import('vite');
  const server = await createServer({
    configFile: VITE_CONFIG,
    plugins: [hosting(await findAddresses(), port)],
    server: {warmup: {clientFiles: ['main.tsx']}},
  });
  await server.listen();
  console.log(`\nLaneway is at ${server.resolvedUrls?.local[0]}\n`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
