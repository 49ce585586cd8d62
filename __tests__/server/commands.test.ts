import {execFile} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {writeReceipt} from '../../dev/billing/receipt';
import {DAY, MINUTE} from '../../dev/github/world/time';
import {localEnvironment} from '../../dev/service/localService';
import {createScratchDatabase} from '../../dev/service/scratchDatabase';
import {startServerProcess} from '../../dev/service/serverProcess';
import {bundleService} from '../../scripts/service/bundle';
import {billingWithoutStore} from '../../src/native/billing';
import {useConnection} from '../../src/stores/automation';
import {serviceOf} from '../../src/stores/automation/link';
import {eventually, launch, stopAfterTest} from '../support/app';
import {createDevice} from '../support/device';
import {databaseUrl, setUpService} from '../support/service';

// Outside the project, where no node_modules can be found.
const build = {};
beforeAll(() => {
  build.folder = mkdtempSync(path.join(tmpdir(), 'laneway-service-'));
  build.bytes = bundleService(build.folder);
});
afterAll(() => rmSync(build.folder, {recursive: true}));

const startBuild = async env =>
  stopAfterTest(
    await startServerProcess(env, [
      process.execPath,
      path.join(build.folder, 'server.cjs'),
    ]),
  );

async function deployed() {
  const setUp = await setUpService();
  const env = localEnvironment({
    databaseUrl: databaseUrl(),
    githubUrl: setUp.github.url,
  });
  const operatorAt =
    script =>
    (...words) =>
      new Promise(resolve =>
        execFile(
          process.execPath,
          [...script, ...words],
          {env},
          (error, stdout, stderr) =>
            resolve(error ? `failed: ${stderr}` : stdout),
        ),
      );
  const operator = operatorAt([path.join(build.folder, 'operator.cjs')]);
  return {...setUp, env, operator, operatorAt};
}

test('an operator’s grant connects a release build to the deployed server', async () => {
  const {github, env, operator} = await deployed();
  const server = await startBuild(env);
  const device = {
    ...createDevice(github, {serviceUrl: server.url}),
    billing: billingWithoutStore,
  };
  device.browser.open.mockImplementation(url =>
    fetch(github.authorize(url).replace(env.LANEWAY_SERVICE_URL, server.url)),
  );
  const phone = await launch(github, device);
  await phone.signIn();
  const {connect} = useConnection.of(phone.account).getState();

  const receipt = writeReceipt({id: 'fake', expiresAt: Date.now() + DAY});
  await expect(
    serviceOf(phone.account)('redeemReceipt', {receipt}),
  ).rejects.toThrow('takes no store purchases');
  expect((await connect()).value).toBe('needsSubscription');

  expect(await operator('grant', '@Mira')).toContain('without an end');
  expect((await connect()).value).toBe('connected');
  expect(await server.stop('SIGTERM')).toBe(0);
});

test('the operator limits, lists and revokes grants', async () => {
  const {mira, operator, operatorAt} = await deployed();
  await operator('grant', `id:${mira.id}`, '--until', '2099-01-31');
  expect((await mira.status()).entitlement).toEqual({
    automation: true,
    expiresAt: '2099-01-31T23:59:59.999Z',
  });

  const [list, unknown, undated] = await Promise.all([
    operatorAt(['--import', 'tsx', 'server/operator.ts'])('list'),
    operator('grant', 'nobody'),
    operator('grant', 'mira', '--until', '01/02/2099'),
  ]);
  expect(list).toContain(`id:${mira.id}\tgrant\tuntil 2099-01-31`);
  expect(unknown).toMatch(/^failed: GitHub has no user “nobody”/);
  expect(undated).toMatch(/^failed: .*YYYY-MM-DD/);

  await operator('revoke', 'mira');
  expect((await mira.status()).entitlement).toEqual({automation: false});
});

test('the build is under 20 MB, and sets up an empty database', async () => {
  const database = await createScratchDatabase();
  stopAfterTest({stop: database.drop});
  const {env, mira} = await deployed();
  const server = await startBuild({...env, DATABASE_URL: database.url});

  const reply = await fetch(`${server.url}/v1/status`, {
    headers: {Authorization: `Bearer ${mira.token}`},
  });
  expect(await reply.json()).toMatchObject({
    connected: false,
    recentEvents: [],
  });
  expect(build.bytes).toBeLessThan(20e6);
});

test('SIGTERM to `npm run server` lets a move finish, even when repeated, and frees the port', async () => {
  const {github, env, mira, query} = await deployed();
  github.advance(-MINUTE);
  await mira.automate();
  mira.addIssue().openPull();
  github.advance(MINUTE);
  const write = github.hold('updateProjectV2ItemFieldValue');
  const server = stopAfterTest(
    await startServerProcess(env, ['npm', 'run', '--silent', 'server']),
  );
  await write.arrived;

  const exitCode = server.stop('SIGTERM');
  // A connection that is kept alive would be served until the grace runs out.
  const headers = {Connection: 'close'};
  await eventually(() =>
    expect(fetch(`${server.url}/health`, {headers})).rejects.toThrow(),
  );
  process.kill(server.pid, 'SIGTERM');
  write.release();

  expect(await exitCode).toBe(0);
  expect(await query('table moves')).toHaveLength(1);
  expect(await query('table links')).toMatchObject([{leased_until: null}]);
  const restarted = await startBuild({
    ...env,
    SERVICE_PORT: new URL(server.url).port,
  });
  expect(restarted.url).toBe(server.url);
});

test('by default, each client behind the proxy has its own limit, whatever it claims', async () => {
  const server = await startBuild((await deployed()).env);
  const from = hops =>
    fetch(`${server.url}/v1/status`, {
      method: 'HEAD',
      headers: {'X-Forwarded-For': hops},
    });
  for (let count = 0; count < 600; count += 1) {
    await from(`claim-${count}, 192.0.2.1`);
  }
  const refused = await from('another-claim, 192.0.2.1');
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0);
  expect((await from('192.0.2.1, 192.0.2.2')).status).toBe(401);
});
