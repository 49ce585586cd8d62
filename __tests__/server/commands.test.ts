import {execFile} from 'node:child_process';
import {writeReceipt} from '../../dev/billing/receipt';
import {DAY} from '../../dev/github/world/time';
import {localEnvironment} from '../../dev/service/localService';
import {startServerProcess} from '../../dev/service/serverProcess';
import {readSettings} from '../../server/settings';
import {billingWithoutStore} from '../../src/native/billing';
import {useConnection} from '../../src/stores/automation';
import {serviceOf} from '../../src/stores/automation/link';
import {launch, stopAfterTest} from '../support/app';
import {createDevice} from '../support/device';
import {databaseUrl, setUpService} from '../support/service';

async function deployed() {
  const setUp = await setUpService();
  const env = localEnvironment({
    databaseUrl: databaseUrl(),
    githubUrl: setUp.github.url,
  });
  const operator = (...words) =>
    new Promise(resolve =>
      execFile(
        process.execPath,
        ['--import', 'tsx', 'server/operator.ts', ...words],
        {env},
        (error, stdout, stderr) =>
          resolve(error ? `failed: ${stderr}` : stdout),
      ),
    );
  return {...setUp, env, operator};
}

test('an operator’s grant connects a release build to the deployed server', async () => {
  const {github, env, operator} = await deployed();
  const server = stopAfterTest(await startServerProcess(env));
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
  const {mira, operator} = await deployed();
  await operator('grant', `id:${mira.id}`, '--until', '2099-01-31');
  expect((await mira.status()).entitlement).toEqual({
    automation: true,
    expiresAt: '2099-01-31T23:59:59.999Z',
  });

  const [list, unknown, undated] = await Promise.all([
    operator('list'),
    operator('grant', 'nobody'),
    operator('grant', 'mira', '--until', '01/02/2099'),
  ]);
  expect(list).toContain(`id:${mira.id}\tgrant\tuntil 2099-01-31`);
  expect(unknown).toMatch(/^failed: GitHub has no user “nobody”/);
  expect(undated).toMatch(/^failed: .*YYYY-MM-DD/);

  await operator('revoke', 'mira');
  expect((await mira.status()).entitlement).toEqual({automation: false});
});

describe('settings', () => {
  const valid = localEnvironment({
    databaseUrl: 'postgres://db.test/laneway',
    githubUrl: '',
  });

  test('each one at fault is named, and no secret is repeated', () => {
    const read = () =>
      readSettings({
        ...valid,
        DATABASE_URL: ' ',
        ENCRYPTION_KEY: 'hunter2',
        LANEWAY_SERVICE_URL: 'http://laneway.test',
        SERVICE_PORT: '80a',
      });
    expect(read).toThrow(
      /DATABASE_URL is not set\n.*LANEWAY_SERVICE_URL .*https.*\n.*ENCRYPTION_KEY .*\n.*SERVICE_PORT must/,
    );
    expect(read).not.toThrow('hunter2');
  });

  test('the two OAuth apps must differ', () => {
    expect(() =>
      readSettings({...valid, SERVICE_CLIENT_ID: valid.LANEWAY_CLIENT_ID}),
    ).toThrow('SERVICE_CLIENT_ID must be a second OAuth app');
  });

  test('pasted values are tidied, and blank ones take their defaults', () => {
    expect(
      readSettings({
        ...valid,
        LANEWAY_SERVICE_URL: ' https://Laneway.test/\r',
        SERVICE_PORT: '',
      }),
    ).toMatchObject({
      LANEWAY_SERVICE_URL: 'https://laneway.test',
      LANEWAY_GITHUB_URL: 'https://github.com',
      SERVICE_PORT: 8787,
    });
  });
});
